import { createHmac } from 'node:crypto'
import type { RejectReason } from '@staff/core/contract/clock'
import type { ReplyOf } from '@staff/core/contract/routes'
import { SECOND, type Instant } from '@staff/core/time/seoul'
import type { StoreRow } from '../../db/tables/staff'
import { isSameSecret } from '../../http/signIns'

const LIVE_LIFETIME = 60 * SECOND
/** Another server process, whose clock runs a little ahead, may have drawn the code. */
const CLOCK_SKEW = 5 * SECOND
const MAC_BYTES = 16

type Keys = Pick<StoreRow, 'id' | 'qrSecret'>

const mac = ({ qrSecret }: Keys, message: string): string =>
    createHmac('sha256', Buffer.from(qrSecret, 'hex'))
        .update(message)
        .digest()
        .subarray(0, MAC_BYTES)
        .toString('base64url')

const liveCode = (store: Keys, seconds: number): string =>
    ['L', seconds, mac(store, `live:${store.id}:${seconds}`)].join('.')

const posterCode = (store: Keys): string =>
    ['P', mac(store, `poster:${store.id}`)].join('.')

export function drawCodes(store: Keys, now: Instant): ReplyOf<'qrCodes'> {
    const seconds = Math.floor(now / SECOND)
    return {
        live: liveCode(store, seconds),
        liveUntil: seconds * SECOND + LIVE_LIFETIME,
        poster: posterCode(store),
    }
}

/** Which of the store's codes this is, or why it is neither. */
export function identifyCode(
    store: Keys & Pick<StoreRow, 'qrEnabled'>,
    code: string,
    now: Instant,
): 'live' | 'poster' | RejectReason {
    if (!store.qrEnabled) return 'qr_off'
    if (isSameSecret(code, posterCode(store))) return 'poster'
    const seconds = Number(code.split('.')[1])
    if (!isSameSecret(code, liveCode(store, seconds))) return 'qr_unknown'
    const age = now - seconds * SECOND
    return age >= -CLOCK_SKEW && age <= LIVE_LIFETIME ? 'live' : 'qr_expired'
}
