// What was agreed for each day and week, and whether it was kept.
import type { PayTerms } from '../contract/terms'
import {
    agreedDayMinutes,
    agreedDayOn,
    agreedSlotOn,
    cappedMinutes,
    hasAgreedWeek,
} from '../staff/agreedWeek'
import type { DayRange } from '../time/interval'
import type { Day } from '../time/seoul'
import { scheduledMinutes, type Slot } from '../time/shiftTimes'
import { sumOf } from '../utils/lists'
import type { PayMonth } from './payMonth'
import {
    hasPaidWork,
    isPlanned,
    minutesOf,
    type SheetDay,
    type Week,
} from './timesheet'

/** By the contract; else by the schedule, released shifts included; else by what was worked. */
export function uncappedAgreedMinutes(month: PayMonth, day: SheetDay): number {
    if (!month.isEmployedOn(day.date)) return 0
    const terms = month.termsOn(day.date)
    if (hasAgreedWeek(terms)) {
        const agreed = agreedDayOn(terms, day.date)
        return agreed ? agreedDayMinutes(agreed) : 0
    }
    return day.week.days.some(isPlanned)
        ? minutesOf(day.shifts.filter(({ shift }) => !shift.cover)) +
              sumOf(day.released, scheduledMinutes)
        : day.workedMin
}

/** Of one day, or of the days of one week. */
export const agreedMinutes = (
    month: PayMonth,
    days: readonly SheetDay[],
): number => cappedMinutes(days.map((day) => uncappedAgreedMinutes(month, day)))

export const isWhole = (month: PayMonth, { first, last }: DayRange): boolean =>
    month.isEmployedOn(first) && month.isEmployedOn(last)

export const hasOwnShift = (day: SheetDay): boolean =>
    day.shifts.some(({ shift }) => !shift.cover)

const isUnworked = (month: PayMonth, day: SheetDay): boolean =>
    !hasPaidWork(day) && !month.isHoliday(day.date)

/** The agreed times of a day that has no published or released shift. */
const unplannedSlotOf = (month: PayMonth, day: SheetDay): Slot | undefined =>
    isPlanned(day) ? undefined : agreedSlotOn(month.facts, day.date)

export function isConfirmedAbsence(month: PayMonth, day: SheetDay): boolean {
    if (month.facts.answers.length === 0 || !isUnworked(month, day))
        return false
    const slots = [
        ...day.shifts.map(({ shift }) => shift),
        unplannedSlotOf(month, day),
    ]
    return slots.some((slot) => slot && month.answerFor(slot) === 'absent')
}

export const isAbsence = (month: PayMonth, day: SheetDay): boolean =>
    (isUnworked(month, day) && hasOwnShift(day)) ||
    isConfirmedAbsence(month, day)

/**
 * The day that gives a week its month and its terms. A shift's own date decides, as it does
 * for weekly holiday pay: otherwise a session over a month's last midnight would pay a week twice.
 */
const dayOfWeek = (
    { facts }: PayMonth,
    { days, last }: Week,
): Day | undefined =>
    days
        .flatMap((day) => day.shifts)
        .findLast(({ shift }) => shift.date <= last)?.shift.date ??
    (
        days.findLast(hasPaidWork) ??
        days.findLast(({ date }) => agreedSlotOn(facts, date))
    )?.date

export interface StubWeek {
    readonly week: Week
    readonly terms: PayTerms
}

/** The weeks that this month's stub pays as a whole. */
export const stubWeeks = (month: PayMonth): StubWeek[] =>
    month.weeks.flatMap((week) => {
        const day = dayOfWeek(month, week)
        return day !== undefined && month.has(day)
            ? [{ week, terms: month.termsOn(day) }]
            : []
    })
