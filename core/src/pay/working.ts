// Amounts come only from their parts, so the formula on a stub is the calculation itself.
import type { Line, LineRow, Part } from '../contract/payStatement'

/** A paid day is a fifth of the week. */
export const DAYS_IN_PAID_WEEK = 5

type Fraction = readonly [numerator: bigint, denominator: bigint]

function valueOf(part: Part): Fraction {
    const won = BigInt(part.won)
    switch (part.type) {
        case 'work':
            return [
                won * BigInt(part.minutes),
                BigInt(60 * part.perHours * (part.premium ? 2 : 1)),
            ]
        case 'paidDay':
            return [
                won * BigInt(part.minutes * part.count),
                BigInt(60 * DAYS_IN_PAID_WEEK * part.weeks),
            ]
        case 'salary':
            return [won * BigInt(part.days), BigInt(part.monthDays)]
        case 'sum':
            return [won, BigInt(1)]
    }
}

/** The exact sum, rounded toward zero once. */
function amountOf(parts: readonly Part[]): number {
    if (parts.length === 0) return 0
    const [numerator, denominator] = parts
        .map(valueOf)
        .reduce(
            ([a, b], [c, d]) => [a * d + c * b, b * d],
            [BigInt(0), BigInt(1)],
        )
    return Number(numerator / denominator)
}

/** Two parts as one, when they differ only in how much of the same thing they pay for. */
function joined(a: Part, b: Part): Part | undefined {
    if (a.won !== b.won) return undefined
    if (
        a.type === 'work' &&
        b.type === 'work' &&
        a.perHours === b.perHours &&
        a.premium === b.premium
    )
        return { ...a, minutes: a.minutes + b.minutes }
    if (
        a.type === 'paidDay' &&
        b.type === 'paidDay' &&
        a.minutes === b.minutes &&
        a.weeks === b.weeks
    )
        return { ...a, count: a.count + b.count }
    if (a.type === 'salary' && b.type === 'salary')
        return { ...a, days: a.days + b.days }
    return undefined
}

function shortened(parts: readonly Part[]): Part[] {
    const result: Part[] = []
    for (const part of parts) {
        const isMerged = result.some((earlier, index) => {
            const both = joined(earlier, part)
            if (both) result[index] = both
            return both !== undefined
        })
        if (!isMerged) result.push(part)
    }
    return result
}

export function lineOf<Kind extends Line['kind']>(
    kind: Kind,
    parts: readonly Part[],
    rows: LineRow[] = [],
): Line & { kind: Kind } {
    const short = shortened(parts)
    return { kind, amount: amountOf(short), parts: short, rows }
}
