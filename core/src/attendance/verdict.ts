// What a press is worth, judged by its reading and its code alone.
import type { ClockRecord } from '../contract/attendance'
import type { FlagReason, Mark, Press, RejectReason } from '../contract/clock'

export const WORST_GOOD_ACCURACY_M = 100
const EARTH_RADIUS_M = 6_371_000

interface Point {
    readonly lat: number
    readonly lng: number
}

export interface Fence extends Point {
    readonly radiusM: number
}

export type Reading = Omit<Press, 'platform'>

export type Verdict =
    | { readonly status: 'accepted'; readonly mark?: Mark }
    | { readonly status: 'flagged'; readonly reason: FlagReason }
    | { readonly status: 'rejected'; readonly reason: RejectReason }

export const flagged = (reason: FlagReason): Verdict => ({
    status: 'flagged',
    reason,
})

export const rejected = (reason: RejectReason): Verdict => ({
    status: 'rejected',
    reason,
})

const radians = (degrees: number): number => (degrees * Math.PI) / 180

/** To the millimetre, so that floating-point noise cannot push someone on the fence outside it. */
export function distanceFrom(
    store: Point,
    { lat, lng }: Reading,
): number | null {
    if (lat === null || lng === null) return null
    const haversine =
        Math.sin(radians(lat - store.lat) / 2) ** 2 +
        Math.cos(radians(lat)) *
            Math.cos(radians(store.lat)) *
            Math.sin(radians(lng - store.lng) / 2) ** 2
    const angle = 2 * Math.asin(Math.min(1, Math.sqrt(haversine)))
    return Math.round(angle * EARTH_RADIUS_M * 1000) / 1000
}

const isPoor = ({ accuracyM }: Reading): boolean =>
    accuracyM === null || accuracyM > WORST_GOOD_ACCURACY_M

/** `unverifiable`: the reading comes from where a fake cannot be detected. */
export function judgeGps(
    fence: Fence,
    reading: Reading,
    unverifiable: boolean,
): Verdict {
    if (reading.mock) return flagged('mock_location')
    const distance = distanceFrom(fence, reading)
    if (distance === null) return flagged('no_fix')
    if (distance > fence.radiusM + (reading.accuracyM ?? Infinity))
        return rejected('outside')
    if (isPoor(reading)) return flagged('low_accuracy')
    if (distance > fence.radiusM) return rejected('outside')
    return { status: 'accepted', mark: unverifiable ? 'browser' : undefined }
}

/** A poster can be photographed, so a good reading overrules it, and the lack of one is marked. */
export function judgePoster(
    fence: Fence,
    reading: Reading,
    unverifiable: boolean,
): Verdict {
    const isUnconfirmed = reading.lat === null || isPoor(reading)
    return isUnconfirmed && !reading.mock
        ? { status: 'accepted', mark: 'poster_unconfirmed' }
        : judgeGps(fence, reading, unverifiable)
}

/** A flag or a rejection for the location comes before any other reason. */
export const orFlagged = (verdict: Verdict, reason: FlagReason): Verdict =>
    verdict.status === 'accepted' ? flagged(reason) : verdict

/** Why a record was flagged, rejected or marked. */
export const causeOf = (
    record: ClockRecord,
): FlagReason | RejectReason | Mark | null =>
    record.flagReason ?? record.rejectReason ?? record.mark
