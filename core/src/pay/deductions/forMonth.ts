import type { Deduction, Line } from '../../contract/payStatement'
import type { DeductionType } from '../../contract/terms'
import type { Day } from '../../time/seoul'
import { daysNotEmployed } from '../findings/partMonth'
import { amountOf, totalOf } from '../formula'
import { salaryParts } from '../parts'
import type { PayMonth } from '../payMonth'
import { flatDeduction } from './flat'
import { itemisedDeductions } from './itemised'

/** Income Tax Act, article 12. */
const MAX_TAX_FREE_MEALS = 200_000

/** The meal allowances, after their share of any part-month cut. */
export function taxFreePay(month: PayMonth, lines: readonly Line[]): number {
    const isCut = lines.some(({ kind }) => kind === 'partMonth')
    const cut = salaryParts(
        month,
        isCut ? daysNotEmployed(month) : [],
        (terms) => totalOf(terms.allowances.filter(({ meal }) => meal)),
    )
    const meals = totalOf(lines.filter(({ meal }) => meal)) - amountOf(cut)
    return Math.max(0, Math.min(meals, MAX_TAX_FREE_MEALS, totalOf(lines)))
}

/** A month has one deduction type: that of its last day. */
export const deductionTypeOf = ({
    termsOn,
    calendar,
}: PayMonth): DeductionType => termsOn(calendar.last).deductionType

export function deductionsOf(
    month: PayMonth,
    lines: readonly Line[],
    payDate: Day,
    billed: readonly Deduction[] | null,
    type = deductionTypeOf(month),
): Deduction[] {
    const gross = totalOf(lines)
    if (type !== 'itemised') {
        if (billed) return [...billed]
        return type === 'none' ? [] : [flatDeduction(type, gross)]
    }
    const { first, last } = month.calendar
    return itemisedDeductions(
        {
            taxable: Math.max(0, gross - taxFreePay(month, lines)),
            withholding: month.termsOn(last).withholding,
            rates: month.rates,
            firstDay: first,
            isEmployedOnFirst: month.isEmployedOn(first),
            payDate,
        },
        billed ?? [],
    )
}
