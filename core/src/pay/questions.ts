// What a draft asks because neither the contract nor the clock can say.
import type { AskedSlot, ComparedWeek } from '../contract/payDraft'
import {
    agreedSlotOn,
    FULL_WEEK_MIN,
    hasAgreedWeek,
    QUALIFYING_WEEK_MIN,
} from '../staff/agreedWeek'
import { HOUR, type Day, type Instant } from '../time/seoul'
import type { Slot } from '../time/shiftTimes'
import { sumOf } from '../utils/lists'
import { isAbsence, stubWeeks, uncappedAgreedMinutes } from './agreedTime'
import { isOrdinaryDayInLargeStore, type PayMonth } from './payMonth'
import {
    hasPaidWork,
    isPlanned,
    workedMinutes,
    type SheetDay,
    type Timesheet,
    type Week,
} from './timesheet'

const LEFT_EARLY_BY = HOUR
const WEEKS_TO_OUTGROW = 3

export const asked = (month: PayMonth, slot: Slot): AskedSlot => ({
    ...slot,
    answer: month.answerFor(slot) ?? null,
})

const isEmpty = (day: SheetDay): boolean => !hasPaidWork(day) && !isPlanned(day)

/** The month's agreed days with no work and no shift. */
export const emptyAgreedSlots = (month: PayMonth): Slot[] =>
    month.days.flatMap(
        (day) => (isEmpty(day) && agreedSlotOn(month.facts, day.date)) || [],
    )

/** A day that was swapped for another within its week is no question. */
export function emptyAgreedDays(
    month: PayMonth,
    today: Day,
    firstDayInApp: Day,
): AskedSlot[] {
    function fellShort({ days, last }: Week): boolean {
        const open = days.filter(({ date }) => !month.isHoliday(date))
        return (
            last < today &&
            open.filter((day) => !isEmpty(day)).length <
                open.filter(({ date }) => agreedSlotOn(month.facts, date))
                    .length
        )
    }
    return emptyAgreedSlots(month)
        .map((slot) => asked(month, slot))
        .filter(
            ({ date, answer }) =>
                answer !== null ||
                (date >= firstDayInApp &&
                    !month.isHoliday(date) &&
                    fellShort(month.timesheet.weekOf(date))),
        )
}

/** Someone who is sent home is owed shutdown pay; someone who chose to leave is not. */
export const earlyLeaves = (
    month: PayMonth,
    now: Instant,
): (AskedSlot & { leftAt: Instant })[] =>
    month.days.flatMap(({ date, shifts }) =>
        shifts.flatMap(({ shift, sessions }) => {
            const last = sessions.at(-1)
            const isAsked =
                last &&
                shift.end - last.end >= LEFT_EARLY_BY &&
                shift.end <= now &&
                last.session.endStatedBy !== 'owner' &&
                isOrdinaryDayInLargeStore(month, date)
            return isAsked ? { ...asked(month, shift), leftAt: last.end } : []
        }),
    )

const isQualifying = (minutes: number): boolean =>
    minutes >= QUALIFYING_WEEK_MIN

/** The weeks that were worked far from the agreed week, if there are enough to suggest that it has changed. */
export function outgrownWeeks(
    month: PayMonth,
    today: Day,
    firstDayInApp: Day,
): ComparedWeek[] {
    const isExcused = (day: SheetDay): boolean =>
        day.released.length > 0 ||
        isAbsence(month, day) ||
        ((month.isHoliday(day.date) ||
            (day.date < firstDayInApp && !hasPaidWork(day))) &&
            agreedSlotOn(month.facts, day.date) !== undefined)
    const weeks = stubWeeks(month)
        .filter(
            ({ week, terms }) =>
                hasAgreedWeek(terms) &&
                week.last < today &&
                !week.days.some(isExcused),
        )
        // Uncapped, or six days of 9 hours worked to the minute would be asked about every month.
        .map(({ week }) => ({
            first: week.first,
            workedMin: workedMinutes(week.days),
            comparedMin: sumOf(week.days, (day) =>
                uncappedAgreedMinutes(month, day),
            ),
        }))
        .filter(
            ({ workedMin, comparedMin }) =>
                5 * Math.abs(workedMin - comparedMin) > comparedMin ||
                isQualifying(workedMin) !== isQualifying(comparedMin),
        )
    return weeks.length >= WEEKS_TO_OUTGROW ? weeks : []
}

/** The weeks that the same person's work at the owner's other stores takes past 15 hours or 40. */
export const weeksWithOtherStores = (
    month: PayMonth,
    elsewhere: readonly Timesheet[],
): ComparedWeek[] =>
    elsewhere.length === 0
        ? []
        : stubWeeks(month)
              .map(({ week }) => ({
                  first: week.first,
                  workedMin: workedMinutes(week.days),
                  comparedMin: sumOf(elsewhere, (sheet) =>
                      workedMinutes(
                          week.days.map(({ date }) => sheet.dayOn(date)),
                      ),
                  ),
              }))
              .filter(({ workedMin, comparedMin }) => {
                  const total = workedMin + comparedMin
                  return (
                      workedMin > 0 &&
                      comparedMin > 0 &&
                      (isQualifying(total) !== isQualifying(workedMin) ||
                          total > FULL_WEEK_MIN)
                  )
              })
