import type { Deduction } from '../../contract/payStatement'

const PER_MILLE = { withholding3_3: 33, insurance: 94 }

const shareOf = (gross: number, perMille: number): number =>
    Math.floor((Math.max(0, gross) * perMille) / 1000)

/** Of the 3.3%, this is income tax, and the rest is local income tax. */
export const businessIncomeTax = (gross: number): number => shareOf(gross, 30)

export const flatDeduction = (
    kind: keyof typeof PER_MILLE,
    gross: number,
): Deduction => ({
    kind,
    perMille: PER_MILLE[kind],
    ...(kind === 'withholding3_3' && { incomeTax: businessIncomeTax(gross) }),
    amount: shareOf(gross, PER_MILLE[kind]),
})
