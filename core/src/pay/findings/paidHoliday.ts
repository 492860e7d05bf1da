import type { Line, LineRow, Part } from '../../contract/payStatement'
import { isEmployedOn } from '../../staff/employment'
import { addDays, weekdayOf, type Day } from '../../time/seoul'
import { sumOf } from '../../utils/lists'
import { lineOf } from '../formula'
import type { PayMonth } from '../payMonth'
import { paidDayPart, type MeanWeek } from '../rates'
import { agreedMinutes, QUALIFYING_WEEK_MIN } from '../timesheet'

export const USUAL_WEEKS = 4

export const isLabourDay = (day: Day): boolean => day.endsWith('-05-01')

function usualWeek({ timesheet }: PayMonth, holiday: Day): MeanWeek {
    const agreed = (weeksBack: number): number =>
        agreedMinutes(timesheet.weekOf(addDays(holiday, -7 * weeksBack)))
    const before = Array.from({ length: USUAL_WEEKS }, (_, index) =>
        agreed(index + 1),
    ).filter((minutes) => minutes > 0)
    return before.length > 0
        ? { minutes: sumOf(before, Number), weeks: before.length }
        : { minutes: agreed(0), weeks: 1 }
}

const isUsualWorkday = (
    { conditions, timesheet }: PayMonth,
    date: Day,
): boolean =>
    conditions.fixedWeekdays.includes(weekdayOf(date)) ||
    (timesheet.weekOf(date)?.counted.some((shift) => shift.countsOn === date) ??
        false)

/** A paid day off for hourly staff, worked or not: 1 May for all, other public holidays from five staff. */
export function paidHoliday(month: PayMonth): Line & { kind: 'paidHoliday' } {
    const parts: Part[] = []
    const rows: LineRow[] = []
    for (const date of month.calendar.dates) {
        const mayBePaid =
            isLabourDay(date) ||
            (month.isHoliday(date) &&
                month.isFivePlusOn(date) &&
                isUsualWorkday(month, date))
        if (
            !mayBePaid ||
            !month.isHourlyOn(date) ||
            !isEmployedOn(month.conditions, date)
        )
            continue
        const usual = usualWeek(month, date)
        if (
            !isLabourDay(date) &&
            usual.minutes < QUALIFYING_WEEK_MIN * usual.weeks
        )
            continue
        parts.push(paidDayPart(usual, month.termsOn(date)))
        rows.push({ date, minutes: Math.floor(usual.minutes / usual.weeks) })
    }
    return lineOf('paidHoliday', parts, rows)
}
