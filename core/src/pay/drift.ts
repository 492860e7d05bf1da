// Whether a sent stub is out of date.
import { draftOf, fingerprintOf, type Draft, type Drafting } from './draft'
import type { PayFacts } from './facts'
import { payMonthOf, type PayMonth } from './payMonth'

export interface SentFigures extends Omit<Drafting, 'keepsAdded'> {
    readonly fingerprint: string
    readonly net: number
    /** What was paid beyond its net, outside the app. */
    readonly settled: number
}

export interface Drift {
    readonly fingerprint: string
    /** The net now, less the net that was sent. */
    readonly difference: number
}

/** What a sent stub would come to now. */
export const redraftOf = (
    month: PayMonth,
    { choices, payDate }: Omit<Drafting, 'keepsAdded'>,
): Draft => draftOf(month, { choices, payDate, keepsAdded: true })

/** Null while a month still comes to what was sent. Anything else may be a new rule or rate, which `isOutOfDate` tells. */
export function driftOf(month: PayMonth, stub: SentFigures): Drift | null {
    const draft = redraftOf(month, stub)
    const fingerprint = fingerprintOf(draft)
    return fingerprint === stub.fingerprint && stub.settled === 0
        ? null
        : { fingerprint, difference: draft.net - stub.net }
}

/**
 * Only a change of facts counts. Today's rules and rates price both the facts as they are and
 * as they were when the stub was sent or settled, so a new rule or rate alters neither side alone.
 * `factsThen` is null for a stub that was already out of date when facts began to be kept.
 */
export const isOutOfDate = (
    { calendar, rates }: PayMonth,
    stub: SentFigures,
    drift: Drift,
    factsThen: PayFacts | null,
): boolean =>
    factsThen === null ||
    fingerprintOf(redraftOf(payMonthOf(calendar, factsThen, rates), stub)) !==
        drift.fingerprint
