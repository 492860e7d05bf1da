// One member's month as the rules see it: its days and weeks, and what holds on each day.
import type { PayTerms, StoreSize } from '../contract/terms'
import type { Employment } from '../staff/employment'
import { inForceOn } from '../time/dated'
import {
    eachDay,
    firstDayOf,
    lastDayOf,
    type Day,
    type Month,
} from '../time/seoul'
import type { Timesheet, Week, WorkDay } from './timesheet'

export interface Conditions extends Employment {
    readonly fixedWeekdays: readonly number[]
    /** Oldest first. */
    readonly terms: readonly PayTerms[]
    readonly sizes: readonly StoreSize[]
    readonly holidays: ReadonlySet<Day>
}

export interface Calendar {
    readonly month: Month
    readonly first: Day
    readonly last: Day
    readonly dates: readonly Day[]
}

export function calendarOf(month: Month): Calendar {
    const [first, last] = [firstDayOf(month), lastDayOf(month)]
    return { month, first, last, dates: eachDay(first, last) }
}

export interface PayMonth {
    readonly calendar: Calendar
    readonly conditions: Conditions
    readonly timesheet: Timesheet
    /** The weeks that touch the month, whole. */
    readonly weeks: readonly Week[]
    /** The month's work days. */
    readonly days: readonly WorkDay[]
    readonly has: (day: Day) => boolean
    readonly termsOn: (day: Day) => PayTerms
    readonly isHourlyOn: (day: Day) => boolean
    readonly isFivePlusOn: (day: Day) => boolean
    readonly isHoliday: (day: Day) => boolean
}

export function payMonthOf(
    calendar: Calendar,
    conditions: Conditions,
    timesheet: Timesheet,
): PayMonth {
    const { first, last } = calendar
    const has = (day: Day): boolean => first <= day && day <= last
    const weeks = timesheet.weeks.filter(
        (week) => week.first <= last && first <= week.last,
    )
    function termsOn(day: Day): PayTerms {
        const terms = inForceOn(conditions.terms, day)
        if (!terms) throw new Error('A member who was taken on has pay terms')
        return terms
    }
    return {
        calendar,
        conditions,
        timesheet,
        weeks,
        days: weeks.flatMap((week) => week.days.filter((day) => has(day.date))),
        has,
        termsOn,
        isHourlyOn: (day) => termsOn(day).payType === 'hourly',
        isFivePlusOn: (day) =>
            inForceOn(conditions.sizes, day)?.fivePlusStaff ?? false,
        isHoliday: (day) => conditions.holidays.has(day),
    }
}
