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

export type Reading = Omit<Press, 'platform' | 'phone'>

export type Verdict =
    | { readonly status: 'accepted'; readonly mark?: Mark }
    | {
          readonly status: 'flagged'
          readonly reason: FlagReason
          readonly mark?: Mark
      }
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

/** However poor a reading is, the store may lie beyond all that it allows. */
const rulesStoreOut = (fence: Fence, reading: Reading): boolean =>
    (distanceFrom(fence, reading) ?? 0) >
    fence.radiusM + (reading.accuracyM ?? Infinity)

const isWithheld = ({ lat, withheld }: Reading): boolean =>
    lat === null && withheld === true

/** `unverifiable`: the reading comes from where a fake cannot be detected. */
export function judgeGps(
    fence: Fence,
    reading: Reading,
    unverifiable: boolean,
): Verdict {
    if (reading.mock) return flagged('mock_location')
    const distance = distanceFrom(fence, reading)
    if (distance === null)
        return flagged(isWithheld(reading) ? 'location_withheld' : 'no_fix')
    if (rulesStoreOut(fence, reading)) return rejected('outside')
    if (isPoor(reading)) return flagged('low_accuracy')
    if (distance > fence.radiusM) return rejected('outside')
    return { status: 'accepted', mark: unverifiable ? 'browser' : undefined }
}

/** A poster can be photographed, so a reading overrules it, and the lack of a good one is marked. */
export function judgePoster(
    fence: Fence,
    reading: Reading,
    unverifiable: boolean,
): Verdict {
    const verdict = judgeGps(fence, reading, unverifiable)
    if (verdict.status !== 'flagged' || reading.mock) return verdict
    return {
        status: 'accepted',
        mark: isWithheld(reading) ? 'location_withheld' : 'poster_unconfirmed',
    }
}

/** A live code counts anywhere. One that was passed on by video call shows by its mark. */
export function judgeLive(fence: Fence, reading: Reading): Verdict {
    if (rulesStoreOut(fence, reading))
        return { status: 'accepted', mark: 'live_far' }
    return {
        status: 'accepted',
        mark: isWithheld(reading) ? 'location_withheld' : undefined,
    }
}

/** `shared`: a present colleague pressed with it first. `new`: the worker has pressed with another, and not with this one. */
export type PhoneStanding = 'usual' | 'new' | 'shared'

/** A refusal comes first, then a faked location, then the shared phone. A new phone outranks the other marks. */
export function withPhone(verdict: Verdict, phone: PhoneStanding): Verdict {
    if (verdict.status === 'rejected' || phone === 'usual') return verdict
    if (phone === 'new') return { ...verdict, mark: 'new_phone' }
    return verdict.status === 'flagged' && verdict.reason === 'mock_location'
        ? verdict
        : flagged('shared_phone')
}

/** A flag or a rejection for the location comes before any other reason. */
export const orFlagged = (verdict: Verdict, reason: FlagReason): Verdict =>
    verdict.status === 'accepted'
        ? {
              status: 'flagged',
              reason,
              mark: verdict.mark === 'new_phone' ? verdict.mark : undefined,
          }
        : verdict

/** Why a record was flagged, rejected or marked. */
export const causeOf = (
    record: Pick<ClockRecord, 'flagReason' | 'rejectReason' | 'mark'>,
): FlagReason | RejectReason | Mark | null =>
    record.flagReason ?? record.rejectReason ?? record.mark
