import type { Provider } from '@staff/core/contract/account'
import type { Destination } from '@staff/core/contract/inbox'
import type { Instant } from '@staff/core/time/seoul'
import type { Flag } from '../values'

export interface UserRow {
    id: string
    /** `kakao:<id>`, `naver:<id>` or `local:<hash>`, so that a stand-in never collides with a provider's user. */
    identity: string
    provider: Provider
    displayName: string
    phone: string | null
    pushToken: string | null
    createdAt: Instant
}

export interface IdempotencyKeyRow {
    userId: string
    route: string
    key: string
    inputHash: string
    /** JSON. */
    reply: string
    createdAt: Instant
}

export interface NoticeRow {
    id: string
    /** Names the event, so that it is told once. */
    key: string
    userId: string
    storeId: string
    kind: string
    /** JSON. Put into words when read, in the reader's language. */
    params: string
    opens: Destination
    subject: string | null
    createdAt: Instant
    read: Flag
}

export interface AccountTables {
    /** How much of a daily quota was used. Deleting what was made gives none back. */
    usage: { holder: string; kind: string; since: Instant; amount: number }
    users: UserRow
    idempotencyKeys: IdempotencyKeyRow
    notices: NoticeRow
}
