import type { PayTerms } from '../contract/terms'
import { inForceOn } from '../time/dated'
import type { Day } from '../time/seoul'
import { HOURS_IN_SALARY } from './rates'

/** Won an hour. The last entry holds until the next year's is added; earlier years are not checked. */
const MINIMUM_WAGES = [
    { from: '1990-01-01', won: 0 },
    { from: '2024-01-01', won: 9860 },
    { from: '2025-01-01', won: 10_030 },
    { from: '2026-01-01', won: 10_320 },
    { from: '2027-01-01', won: 10_700 },
]

type Pay = Pick<PayTerms, 'payType' | 'hourlyWage' | 'monthlySalary'>

export const minimumWageOn = (day: Day): number =>
    inForceOn(MINIMUM_WAGES, day)?.won ?? 0

/** How far the wage, or the salary taken as a full-timer's, lies below the minimum; 0 when it does not. */
export function belowMinimumBy(
    { payType, hourlyWage, monthlySalary }: Pay,
    day: Day,
): number {
    const minimum = minimumWageOn(day)
    return Math.max(
        0,
        payType === 'hourly'
            ? minimum - hourlyWage
            : minimum * HOURS_IN_SALARY - (monthlySalary ?? 0),
    )
}

export function raisedToMinimum(terms: PayTerms, day: Day): PayTerms {
    const gap = belowMinimumBy(terms, day)
    return terms.payType === 'hourly'
        ? { ...terms, hourlyWage: terms.hourlyWage + gap }
        : { ...terms, monthlySalary: (terms.monthlySalary ?? 0) + gap }
}
