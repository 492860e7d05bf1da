import type { PayTerms } from '../contract/terms'
import { salaryHours, type Contract } from '../staff/agreedWeek'
import { stateOn } from '../staff/employment'
import { monthlyPay } from '../staff/payTerms'
import { inForceOn } from '../time/dated'
import { laterOf, type Day } from '../time/seoul'
import { rateOn, type Rate } from './rates'

export type Pay = Pick<
    PayTerms,
    'payType' | 'hourlyWage' | 'monthlySalary' | 'allowances' | 'agreedWeek'
>

/** How far the wage or the salary lies below a minimum hourly wage; 0 when it does not. */
export const belowMinimumBy = (pay: Pay, minimum: number): number =>
    Math.max(
        0,
        pay.payType === 'hourly'
            ? minimum - pay.hourlyWage
            : minimum * salaryHours(pay) - monthlyPay(pay),
    )

/** The same terms, if they meet it. */
export function raisedToMinimum(terms: PayTerms, minimum: number): PayTerms {
    const gap = belowMinimumBy(terms, minimum)
    if (gap === 0) return terms
    return terms.payType === 'hourly'
        ? { ...terms, hourlyWage: terms.hourlyWage + gap }
        : { ...terms, monthlySalary: (terms.monthlySalary ?? 0) + gap }
}

/** Whether someone will be paid less than a year's minimum, from today or from its first day. */
export function staysBelowMinimum(
    contract: Contract,
    minimumWages: readonly Rate[],
    year: number,
    today: Day,
): boolean {
    const from = laterOf(today, `${year}-01-01`)
    const minimum = rateOn(minimumWages, from).value
    const held = inForceOn(contract.terms, from)
    return (
        stateOn(contract, from) === 'active' &&
        contract.terms.some(
            (terms) =>
                (terms === held || terms.from > from) &&
                belowMinimumBy(terms, minimum) > 0,
        )
    )
}

/** This year, and in December the next one too. */
export function yearsToCheck(today: Day): number[] {
    const year = Number(today.slice(0, 4))
    return today.slice(5, 7) === '12' ? [year, year + 1] : [year]
}
