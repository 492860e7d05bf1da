// The three ways in which time is priced.
import type { Line, LineRow, Part } from '../contract/payStatement'
import type { PayTerms } from '../contract/terms'
import { FULL_WEEK_MIN, salaryHours } from '../staff/agreedWeek'
import { monthlyPay } from '../staff/payTerms'
import type { Day } from '../time/seoul'
import { lineOf, type LineOf } from './formula'
import type { PayMonth } from './payMonth'
import type { SheetDay } from './timesheet'

/** The hourly rate, as won for some hours, so that a salary's stays unrounded. */
function rateOf(terms: PayTerms): { won: number; perHours: number } {
    if (terms.payType === 'monthly') {
        const [won, perHours] = [monthlyPay(terms), salaryHours(terms)]
        if (won > terms.hourlyWage * perHours) return { won, perHours }
    }
    return { won: terms.hourlyWage, perHours: 1 }
}

const SHARES = {
    plain: { premium: false },
    premium: { premium: true },
    /** Labor Standards Act, article 46. */
    shutdown: { premium: false, percent: 70 },
}

const workPart = (
    terms: PayTerms,
    minutes: number,
    share: keyof typeof SHARES,
): Part => ({ type: 'work', minutes, ...rateOf(terms), ...SHARES[share] })

/** A line that pays some minutes of each day, by that day's terms. */
export function dailyLine<Kind extends Line['kind']>(
    kind: Kind,
    month: PayMonth,
    share: keyof typeof SHARES,
    minutesOn: (day: SheetDay) => number,
): LineOf<Kind> {
    const rows: LineRow[] = []
    for (const day of month.days) {
        const minutes = minutesOn(day)
        if (minutes > 0) rows.push({ date: day.date, minutes })
    }
    return lineOf(
        kind,
        rows.map(({ date, minutes }) =>
            workPart(month.termsOn(date), minutes, share),
        ),
        rows,
    )
}

/** The mean of some weeks' agreed minutes, kept as a fraction. */
export interface MeanWeek {
    readonly minutes: number
    readonly weeks: number
}

export function paidDayPart(
    { minutes, weeks }: MeanWeek,
    terms: PayTerms,
): Part {
    const isWhole = minutes % weeks === 0 || minutes >= FULL_WEEK_MIN * weeks
    const week = isWhole
        ? { minutes: Math.min(minutes / weeks, FULL_WEEK_MIN), weeks: 1 }
        : { minutes, weeks }
    const { won, perHours } = rateOf(terms)
    return {
        type: 'paidDay',
        ...week,
        won,
        ...(perHours > 1 && { perHours }),
        count: 1,
    }
}

/** A monthly amount, for each of these days on which a salary holds. */
export const salaryParts = (
    month: PayMonth,
    dates: readonly Day[],
    amountIn: (terms: PayTerms) => number,
): Part[] =>
    dates
        .filter((date) => !month.isHourlyOn(date))
        .map((date): Part => ({
            type: 'salary',
            won: amountIn(month.termsOn(date)),
            days: 1,
            monthDays: month.calendar.dates.length,
        }))
        .filter(({ won }) => won !== 0)

export const negated = (parts: readonly Part[]): Part[] =>
    parts.map((part) => ({ ...part, won: -part.won }))
