// One member's month as the rules see it: its days and weeks, and what holds on each day.
import type { SlotAnswer } from '../contract/payDraft'
import type { PayTerms } from '../contract/terms'
import { isEmployedOn, lastEmployedBy } from '../staff/employment'
import { inForceOn } from '../time/dated'
import type { DayRange, Interval } from '../time/interval'
import {
    eachDay,
    firstDayOf,
    lastDayOf,
    type Day,
    type Month,
} from '../time/seoul'
import type { PayFacts } from './facts'
import { isPublicHoliday } from './holidays'
import type { Rates } from './rates'
import {
    timesheetOf,
    type SheetDay,
    type Timesheet,
    type Week,
} from './timesheet'

export interface Calendar extends DayRange {
    readonly month: Month
    readonly dates: readonly Day[]
}

export function calendarOf(month: Month): Calendar {
    const [first, last] = [firstDayOf(month), lastDayOf(month)]
    return { month, first, last, dates: eachDay(first, last) }
}

export interface PayMonth {
    readonly calendar: Calendar
    readonly facts: PayFacts
    readonly rates: Rates
    readonly timesheet: Timesheet
    /** The days for which salary, leave and holidays are paid: all of the month's, unless it is cut short. */
    readonly paidDates: readonly Day[]
    /** The weeks that touch the month, whole. */
    readonly weeks: readonly Week[]
    /** Every day of the month. */
    readonly days: readonly SheetDay[]
    readonly has: (day: Day) => boolean
    readonly termsOn: (day: Day) => PayTerms
    readonly isEmployedOn: (day: Day) => boolean
    readonly isHourlyOn: (day: Day) => boolean
    readonly isFivePlusOn: (day: Day) => boolean
    readonly isHoliday: (day: Day) => boolean
    readonly answerFor: (slot: Interval) => SlotAnswer | undefined
}

export function payMonthOf(
    calendar: Calendar,
    facts: PayFacts,
    rates: Rates,
    timesheet = timesheetOf(facts),
): PayMonth {
    const days = calendar.dates.map(timesheet.dayOn)

    function termsOn(day: Day): PayTerms {
        const terms = inForceOn(facts.terms, day)
        if (!terms) throw new Error('A member who was taken on has pay terms')
        return terms
    }

    return {
        calendar,
        facts,
        rates,
        timesheet,
        paidDates: calendar.dates,
        weeks: [...new Set(days.map(({ week }) => week))],
        days,
        has: (day) => calendar.first <= day && day <= calendar.last,
        termsOn,
        isEmployedOn: (day) => isEmployedOn(facts, day),
        isHourlyOn: (day) => termsOn(day).payType === 'hourly',
        isFivePlusOn: (day) =>
            inForceOn(facts.sizes, day)?.fivePlusStaff ?? false,
        isHoliday: (day) => isPublicHoliday(day, facts.addedHolidays),
        answerFor: ({ start }) =>
            facts.answers.find((given) => given.start === start)?.answer,
    }
}

/** The terms of the month's last day employed. */
export const closingTerms = ({
    termsOn,
    facts,
    calendar,
}: PayMonth): PayTerms => termsOn(lastEmployedBy(facts, calendar.last))

/** Hourly staff in a store of five or more, on a day that is no public holiday. */
export const isOrdinaryDayInLargeStore = (
    month: PayMonth,
    date: Day,
): boolean =>
    month.isFivePlusOn(date) && month.isHourlyOn(date) && !month.isHoliday(date)
