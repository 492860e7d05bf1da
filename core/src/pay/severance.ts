// Employee Retirement Benefit Security Act, articles 4 and 8; Labor Standards Act, article 2.
import type { Severance } from '../contract/severance'
import type { PayTerms } from '../contract/terms'
import {
    agreedWeekMinutes,
    FULL_WEEK_MIN,
    hasAgreedWeek,
} from '../staff/agreedWeek'
import type { Employment } from '../staff/employment'
import type { DayRange } from '../time/interval'
import {
    addDays,
    addMonths,
    daysBetween,
    firstDayOf,
    lastDayOf,
    laterOf,
    monthOf,
    sameDayIn,
    type Day,
    type Month,
} from '../time/seoul'
import { sumOf } from '../utils/lists'
import { amountOf } from './formula'
import { paidDayPart, type MeanWeek } from './parts'
import { finalPayDeadline } from './payday'

interface Ended {
    readonly joinedAt: Day
    readonly leftAt: Day
}

export const hasYearOfService = (
    employment: Employment,
): employment is Ended => {
    const { joinedAt, leftAt } = employment
    return (
        joinedAt !== null &&
        leftAt !== null &&
        addDays(leftAt, 1) >=
            sameDayIn(addMonths(monthOf(joinedAt), 12), joinedAt)
    )
}

/** The three months that end on the last day. */
export function lastThreeMonths(leftAt: Day): Severance['period'] {
    const after = addDays(leftAt, 1)
    const first = sameDayIn(addMonths(monthOf(after), -3), after)
    return { first, last: leftAt, days: daysBetween(first, after) }
}

/** The period's share of each month's gross, by calendar days. The last month's gross is all for days within it. */
export const wagesIn = (
    { first }: DayRange,
    months: readonly { readonly month: Month; readonly gross: number }[],
): number =>
    sumOf(months, ({ month, gross }) => {
        const last = lastDayOf(month)
        const daysFrom = (day: Day): number => daysBetween(day, last) + 1
        return Math.round(
            (gross * daysFrom(laterOf(first, firstDayOf(month)))) /
                daysFrom(firstDayOf(month)),
        )
    })

const roundedUp = (top: bigint, bottom: bigint): bigint =>
    (top + bottom - 1n) / bottom

const toNearest = (top: bigint, bottom: bigint): bigint =>
    (2n * top + bottom) / (2n * bottom)

interface SeveranceBasis extends Ended {
    readonly terms: PayTerms
    readonly usualWeek: MeanWeek
    readonly wages: number | null
    readonly bonuses: number | null
    readonly leavePay: number | null
}

export function severanceOf({
    joinedAt,
    leftAt,
    terms,
    usualWeek,
    wages,
    bonuses,
    leavePay,
}: SeveranceBasis): Omit<Severance, 'entered' | 'recentWeekMin'> {
    const period = lastThreeMonths(leftAt)
    const serviceDays = daysBetween(joinedAt, leftAt) + 1
    const ordinaryPart = paidDayPart(usualWeek, terms)
    // Both daily wages are in hundredths of a won.
    const ordinary = BigInt(
        amountOf([{ ...ordinaryPart, won: 100 * ordinaryPart.won }]),
    )
    const average =
        wages === null
            ? null
            : roundedUp(
                  25n * BigInt(4 * wages + (bonuses ?? 0) + (leavePay ?? 0)),
                  BigInt(period.days),
              )
    const amountAt = (daily: bigint): number =>
        Number(toNearest(daily * BigInt(30 * serviceDays), 36_500n))
    return {
        serviceDays,
        period,
        wages,
        averageDailyWage: average === null ? null : Number(average) / 100,
        ordinaryDailyWage: Number(ordinary) / 100,
        ordinaryPart,
        amount:
            average === null
                ? null
                : Math.max(amountAt(average), amountAt(ordinary)),
        deadline: finalPayDeadline(leftAt),
    }
}

/** The agreed week. Without one, a salary is a full-timer's, and an hourly worker's week is their recent one. */
export function ordinaryWeek(terms: PayTerms, recent: MeanWeek): MeanWeek {
    if (hasAgreedWeek(terms))
        return { minutes: agreedWeekMinutes(terms), weeks: 1 }
    return terms.payType === 'monthly'
        ? { minutes: FULL_WEEK_MIN, weeks: 1 }
        : recent
}
