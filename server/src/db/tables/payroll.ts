import type { Instant, Month } from '@staff/core/time/seoul'

export interface PayStubRow {
    id: string
    storeId: string
    membershipId: string
    month: Month
    /** Null for a draft. */
    sentAt: Instant | null
}

export interface PayrollTables {
    payStubs: PayStubRow
}
