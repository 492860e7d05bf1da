import type { Deduction } from '../contract/payStatement'
import type { PayMonth } from './payMonth'

const PER_MILLE = { withholding3_3: 33, insurance: 94 }

/** By the deduction type of the month's last day, rounded down. */
export function flatDeductions(month: PayMonth, gross: number): Deduction[] {
    const kind = month.termsOn(month.calendar.last).deductionType
    if (kind === 'none') return []
    const perMille = PER_MILLE[kind]
    const thousandths = Math.max(0, gross) * perMille
    return [
        { kind, perMille, amount: (thousandths - (thousandths % 1000)) / 1000 },
    ]
}
