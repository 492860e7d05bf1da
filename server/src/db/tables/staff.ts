import type { Store } from '@staff/core/contract/stores'
import type { PayTerms } from '@staff/core/contract/terms'
import type { Day, Instant } from '@staff/core/time/seoul'
import type { Flag } from '../values'

export interface StoreRow extends Omit<Store, 'fivePlusStaff' | 'qrEnabled'> {
    ownerId: string
    qrEnabled: Flag
    /** 32 bytes, in hex. */
    qrSecret: string
}

export interface StoreSizeRow {
    storeId: string
    from: Day
    fivePlusStaff: Flag
}

/** One spell of employment. Someone who rejoins gets a new row. */
export interface MembershipRow {
    id: string
    storeId: string
    userId: string
    /** The legal name once activated; the display name until then. */
    name: string
    staffNumber: number | null
    /** Null while pending. */
    joinedAt: Day | null
    leftAt: Day | null
    /** JSON array; 0 is Sunday. */
    fixedWeekdays: string
    createdAt: Instant
}

export interface PayTermsRow extends PayTerms {
    membershipId: string
}

export interface StaffTables {
    stores: StoreRow
    storeSizes: StoreSizeRow
    memberships: MembershipRow
    payTerms: PayTermsRow
}
