// The three ways in which time is priced.
import type { Line, Part } from '../contract/payStatement'
import type { PayTerms } from '../contract/terms'
import type { Day } from '../time/seoul'
import type { PayMonth } from './payMonth'
import { FULL_WEEK_MIN, type WorkDay } from './timesheet'
import { lineOf } from './formula'

/** The paid hours in a full-timer's month, weekly holidays included. */
export const HOURS_IN_SALARY = 209

export function workPart(
    { payType, hourlyWage, monthlySalary }: PayTerms,
    minutes: number,
    premium: boolean,
): Part {
    const salary = payType === 'monthly' ? (monthlySalary ?? 0) : 0
    return salary > hourlyWage * HOURS_IN_SALARY
        ? {
              type: 'work',
              minutes,
              won: salary,
              perHours: HOURS_IN_SALARY,
              premium,
          }
        : { type: 'work', minutes, won: hourlyWage, perHours: 1, premium }
}

/** A line that pays some minutes of each work day, at the plain rate or at the premium's half. */
export function dailyLine<Kind extends Line['kind']>(
    kind: Kind,
    month: PayMonth,
    rate: 'plain' | 'premium',
    minutesOn: (day: WorkDay) => number,
): Line & { kind: Kind } {
    const rows = month.days
        .map((day) => ({ date: day.date, minutes: minutesOn(day) }))
        .filter(({ minutes }) => minutes > 0)
    const parts = rows.map(({ date, minutes }) =>
        workPart(month.termsOn(date), minutes, rate === 'premium'),
    )
    return lineOf(kind, parts, rows)
}

/** The mean of some weeks, kept as a fraction. */
export interface MeanWeek {
    readonly minutes: number
    readonly weeks: number
}

export function paidDayPart(
    { minutes, weeks }: MeanWeek,
    { hourlyWage }: PayTerms,
): Part {
    const isWhole = minutes % weeks === 0 || minutes >= FULL_WEEK_MIN * weeks
    const week = isWhole
        ? { minutes: Math.min(minutes / weeks, FULL_WEEK_MIN), weeks: 1 }
        : { minutes, weeks }
    return { type: 'paidDay', ...week, won: hourlyWage, count: 1 }
}

/** The salary of each of these days on which one holds. */
export function salaryParts(
    month: PayMonth,
    dates: readonly Day[],
    sign: 1 | -1,
): Part[] {
    const monthDays = month.calendar.dates.length
    return dates
        .filter((date) => !month.isHourlyOn(date))
        .map((date) => ({
            type: 'salary',
            won: sign * (month.termsOn(date).monthlySalary ?? 0),
            days: 1,
            monthDays,
        }))
}
