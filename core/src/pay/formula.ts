// Amounts come only from their parts, so the formula on a stub is the calculation itself.
import type { Line, LineRow, Part } from '../contract/payStatement'
import { DAYS_IN_PAID_WEEK } from '../staff/agreedWeek'
import { sumOf } from '../utils/lists'

type Fraction = readonly [numerator: bigint, denominator: bigint]

function valueOf(part: Part): Fraction {
    const won = BigInt(part.won)
    switch (part.type) {
        case 'work':
            return [
                won * BigInt(part.minutes * (part.percent ?? 100)),
                BigInt(60 * 100 * part.perHours * (part.premium ? 2 : 1)),
            ]
        case 'paidDay':
            return [
                won * BigInt(part.minutes * part.count),
                BigInt(
                    60 * DAYS_IN_PAID_WEEK * part.weeks * (part.perHours ?? 1),
                ),
            ]
        case 'salary':
            return [won * BigInt(part.days), BigInt(part.monthDays)]
        case 'sum':
            return [won, BigInt(1)]
    }
}

/** The exact sum, rounded toward zero once. */
export function amountOf(parts: readonly Part[]): number {
    if (parts.length === 0) return 0
    const [numerator, denominator] = parts
        .map(valueOf)
        .reduce(
            ([a, b], [c, d]) => [a * d + c * b, b * d],
            [BigInt(0), BigInt(1)],
        )
    return Number(numerator / denominator)
}

/** Adds a part to an earlier one, if the two differ only in how much of the same thing they pay for. */
function absorb(earlier: Part, part: Part): boolean {
    if (earlier.won !== part.won) return false
    if (
        earlier.type === 'work' &&
        part.type === 'work' &&
        earlier.perHours === part.perHours &&
        earlier.premium === part.premium &&
        earlier.percent === part.percent
    )
        earlier.minutes += part.minutes
    else if (
        earlier.type === 'paidDay' &&
        part.type === 'paidDay' &&
        earlier.minutes === part.minutes &&
        earlier.weeks === part.weeks &&
        earlier.perHours === part.perHours
    )
        earlier.count += part.count
    else if (earlier.type === 'salary' && part.type === 'salary')
        earlier.days += part.days
    else return false
    return true
}

function shortened(parts: readonly Part[]): Part[] {
    const result: Part[] = []
    for (const part of parts)
        if (!result.some((earlier) => absorb(earlier, part)))
            result.push({ ...part })
    return result
}

export type LineOf<Kind extends Line['kind']> = Line & { kind: Kind }

export const totalOf = (
    items: readonly { readonly amount: number }[],
): number => sumOf(items, (item) => item.amount)

export function lineOf<Kind extends Line['kind']>(
    kind: Kind,
    parts: readonly Part[],
    rows: LineRow[] = [],
): LineOf<Kind> {
    const short = shortened(parts)
    return { kind, amount: amountOf(short), parts: short, rows }
}
