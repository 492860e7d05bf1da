import type { Instant } from '@staff/core/time/seoul'

export interface SignInRow {
    tokenHash: string
    userId: string
    lastUsedAt: Instant
}

export interface SignInTables {
    signIns: SignInRow
}
