interface Takings {
    readonly gross: number
    readonly refunds: number
}

/** Below zero on a day whose refunds, of earlier days' sales, exceed its own. */
export const netSales = ({ gross, refunds }: Takings): number => gross - refunds
