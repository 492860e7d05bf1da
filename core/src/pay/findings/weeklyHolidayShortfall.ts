import type { Line, LineRow, Part } from '../../contract/payStatement'
import type { Day } from '../../time/seoul'
import { sumOf } from '../../utils/lists'
import { lineOf } from '../formula'
import type { PayMonth } from '../payMonth'
import { paidDayPart } from '../rates'
import { agreedMinutes, QUALIFYING_WEEK_MIN, type Week } from '../timesheet'

/**
 * The day that gives a week its month and its terms. A shift's own date decides, as it does
 * for weekly holiday pay: otherwise a session over a month's last midnight would pay a week twice.
 */
const closingDay = ({ counted, days, last }: Week): Day | undefined =>
    counted.filter(({ shift }) => shift.date <= last).at(-1)?.shift.date ??
    days.at(-1)?.date

function attendanceOf(
    month: PayMonth,
    { counted, days }: Week,
): Pick<LineRow, 'unpaid' | 'missedOn'> {
    const missed =
        counted.find(
            ({ countsOn }) =>
                !month.isHoliday(countsOn) &&
                !days.some(({ date }) => date === countsOn),
        ) ?? (days.length === 0 ? counted[0] : undefined)
    return missed ? { unpaid: 'missedShift', missedOn: missed.countsOn } : {}
}

/** The law goes by the hours agreed on average, which leave and an unpublished schedule do not lower. */
export function weeklyHolidayShortfall(
    month: PayMonth,
    alreadyPaid: number,
): Line & { kind: 'weeklyHolidayShortfall' } {
    const weeks = month.weeks.flatMap((week) => {
        const day = closingDay(week)
        if (day === undefined || !month.has(day) || !month.isHourlyOn(day))
            return []
        const row: LineRow = {
            date: week.first,
            minutes: agreedMinutes(week),
            ...attendanceOf(month, week),
        }
        return [{ row, terms: month.termsOn(day) }]
    })
    const mean = {
        minutes: sumOf(weeks, ({ row }) => row.minutes),
        weeks: weeks.length,
    }
    const owed =
        mean.minutes < QUALIFYING_WEEK_MIN * mean.weeks
            ? []
            : weeks.filter(({ row }) => !row.unpaid)
    const parts: Part[] = owed.map(({ terms }) => paidDayPart(mean, terms))
    if (alreadyPaid > 0) parts.push({ type: 'sum', won: -alreadyPaid })
    const line = lineOf(
        'weeklyHolidayShortfall',
        parts,
        weeks.map(({ row }) => row),
    )
    return line.amount > 0 ? line : lineOf('weeklyHolidayShortfall', [])
}
