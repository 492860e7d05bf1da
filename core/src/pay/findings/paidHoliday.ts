import type { LineRow, Part } from '../../contract/payStatement'
import {
    agreedWeekMinutes,
    hasAgreedWeek,
    QUALIFYING_WEEK_MIN,
    workdaysOf,
} from '../../staff/agreedWeek'
import { addDays, weekdayOf, type Day } from '../../time/seoul'
import { sumOf } from '../../utils/lists'
import { agreedMinutes, hasOwnShift, isWhole } from '../agreedTime'
import { lineOf, type LineOf } from '../formula'
import { isLabourDay } from '../holidays'
import { paidDayPart, type MeanWeek } from '../parts'
import type { PayMonth } from '../payMonth'
import type { Week } from '../timesheet'

export const USUAL_WEEKS = 4

/** The mean of the whole weeks that had any agreed time, among the four before a day's own; else its own. */
export function recentWeek(month: PayMonth, date: Day): MeanWeek {
    const weekBack = (count: number): Week =>
        month.timesheet.weekOf(addDays(date, -7 * count))
    const before = Array.from({ length: USUAL_WEEKS }, (_, index) =>
        weekBack(index + 1),
    )
        .filter((week) => isWhole(month, week))
        .map((week) => agreedMinutes(month, week.days))
        .filter((minutes) => minutes > 0)
    return before.length > 0
        ? { minutes: sumOf(before, Number), weeks: before.length }
        : { minutes: agreedMinutes(month, weekBack(0).days), weeks: 1 }
}

export function usualWeek(month: PayMonth, date: Day): MeanWeek {
    const terms = month.termsOn(date)
    return hasAgreedWeek(terms)
        ? { minutes: agreedWeekMinutes(terms), weeks: 1 }
        : recentWeek(month, date)
}

function isUsualWorkday(month: PayMonth, date: Day): boolean {
    const day = month.timesheet.dayOn(date)
    return (
        hasOwnShift(day) ||
        day.released.length > 0 ||
        workdaysOf(month.termsOn(date), month.facts.fixedWeekdays).includes(
            weekdayOf(date),
        )
    )
}

/** A paid day off for hourly staff, worked or not: 1 May for all, other public holidays from five staff. */
export function paidHoliday(month: PayMonth): LineOf<'paidHoliday'> {
    const parts: Part[] = []
    const rows: LineRow[] = []
    for (const date of month.paidDates) {
        const mayBePaid =
            isLabourDay(date) ||
            (month.isHoliday(date) &&
                month.isFivePlusOn(date) &&
                isUsualWorkday(month, date))
        if (!mayBePaid || !month.isHourlyOn(date) || !month.isEmployedOn(date))
            continue
        const usual = usualWeek(month, date)
        if (
            usual.minutes <
            (isLabourDay(date) ? 1 : QUALIFYING_WEEK_MIN * usual.weeks)
        )
            continue
        parts.push(paidDayPart(usual, month.termsOn(date)))
        rows.push({ date, minutes: Math.floor(usual.minutes / usual.weeks) })
    }
    return lineOf('paidHoliday', parts, rows)
}
