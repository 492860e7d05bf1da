import type { LineRow, Part } from '../../contract/payStatement'
import type { PayTerms } from '../../contract/terms'
import { hasAgreedWeek, QUALIFYING_WEEK_MIN } from '../../staff/agreedWeek'
import { stateOn } from '../../staff/employment'
import type { DayRange } from '../../time/interval'
import { addDays, daysBetween, eachDay, type Day } from '../../time/seoul'
import { sumOf } from '../../utils/lists'
import { agreedMinutes, isAbsence, isWhole, stubWeeks } from '../agreedTime'
import { lineOf, type LineOf } from '../formula'
import { paidDayPart } from '../parts'
import type { PayMonth } from '../payMonth'
import { hasPaidWork, type SheetDay } from '../timesheet'

interface JudgedWeek {
    readonly row: LineRow
    readonly terms: PayTerms
    /** A whole week whose terms have no agreed week. */
    readonly isAveraged: boolean
}

function obstacleIn(
    month: PayMonth,
    days: readonly SheetDay[],
    last: Day,
): Pick<LineRow, 'unpaid' | 'missedOn'> {
    const absence = days.find((day) => isAbsence(month, day))
    if (absence) return { unpaid: 'missedShift', missedOn: absence.date }
    if (!days.some(hasPaidWork)) return { unpaid: 'noWork' }
    return stateOn(month.facts, last) === 'left'
        ? { unpaid: 'leftMidweek' }
        : {}
}

function rowOf(month: PayMonth, { first, last }: DayRange): LineRow {
    const days = eachDay(first, last).map(month.timesheet.dayOn)
    return {
        date: first,
        minutes: agreedMinutes(month, days),
        ...obstacleIn(month, days, last),
    }
}

/** Two part weeks that earned nothing, of joining and of leaving, make one: the last seven days. */
function leaversWeek(month: PayMonth): JudgedWeek[] {
    const { joinedAt, leftAt } = month.facts
    if (joinedAt === null || leftAt === null || !month.has(leftAt)) return []
    const [joining, leaving] = [
        month.timesheet.weekOf(joinedAt),
        month.timesheet.weekOf(leftAt),
    ]
    const partDays = (from: Day, to: Day): number =>
        (daysBetween(from, to) + 1) % 7
    const counts =
        joining !== leaving &&
        partDays(joinedAt, joining.last) + partDays(leaving.first, leftAt) >=
            7 &&
        joining.days.some(hasPaidWork) &&
        agreedMinutes(month, joining.days) < QUALIFYING_WEEK_MIN
    return counts
        ? [
              {
                  row: rowOf(month, {
                      first: addDays(leftAt, -6),
                      last: leftAt,
                  }),
                  terms: month.termsOn(leftAt),
                  isAveraged: false,
              },
          ]
        : []
}

const isShort = ({ row }: JudgedWeek): boolean =>
    row.minutes < QUALIFYING_WEEK_MIN

const eachByItself = (weeks: readonly JudgedWeek[]): Part[] =>
    weeks
        .filter((week) => !week.row.unpaid && !isShort(week))
        .map(({ row, terms }) =>
            paidDayPart({ minutes: row.minutes, weeks: 1 }, terms),
        )

function byTheirMean(weeks: readonly JudgedWeek[]): Part[] {
    const mean = {
        minutes: sumOf(weeks, ({ row }) => row.minutes),
        weeks: weeks.length,
    }
    if (mean.minutes < QUALIFYING_WEEK_MIN * mean.weeks) return []
    return weeks
        .filter(({ row }) => !row.unpaid)
        .map(({ terms }) => paidDayPart(mean, terms))
}

/** The law's weekly holiday pay, which goes by the hours agreed, less the line that goes by the schedule. */
export function weeklyHolidayByLaw(
    month: PayMonth,
    alreadyPaid: number,
): LineOf<'weeklyHolidayShortfall' | 'weeklyHolidayExcess'> {
    const weeks = [
        ...stubWeeks(month).map(({ week, terms }) => ({
            row: rowOf(month, week),
            terms,
            isAveraged: isWhole(month, week) && !hasAgreedWeek(terms),
        })),
        ...leaversWeek(month),
    ].filter(({ terms }) => terms.payType === 'hourly')
    const plain = lineOf('weeklyHolidayShortfall', eachByItself(weeks))
    const averaged = lineOf('weeklyHolidayShortfall', [
        ...eachByItself(weeks.filter((week) => !week.isAveraged)),
        ...byTheirMean(weeks.filter((week) => week.isAveraged)),
    ])
    const owed = averaged.amount > plain.amount ? averaged : plain
    const amount = owed.amount - alreadyPaid
    return {
        kind: amount < 0 ? 'weeklyHolidayExcess' : 'weeklyHolidayShortfall',
        amount,
        parts:
            alreadyPaid > 0
                ? [...owed.parts, { type: 'sum', won: -alreadyPaid }]
                : owed.parts,
        rows: weeks.map((week) =>
            isShort(week) && !(owed === averaged && week.isAveraged)
                ? { unpaid: 'under15Agreed', ...week.row }
                : week.row,
        ),
    }
}
