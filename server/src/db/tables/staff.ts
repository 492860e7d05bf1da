import type { Store } from '@staff/core/contract/stores'
import type { Grace, PayTerms } from '@staff/core/contract/terms'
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
    /** The name as lists show it, which tells two staff of one name apart. */
    listedName: string
    duties: string | null
    /** JSON of what the owner entered for a leaver's severance. */
    severance: string | null
    /** The owner said that their other stores are separate businesses, whose hours do not add up with these. */
    separateBusiness: Flag
    deletedExpiredCert: Flag
    staffNumber: number | null
    /** Null while pending. */
    joinedAt: Day | null
    leftAt: Day | null
    /** JSON array; 0 is Sunday. */
    fixedWeekdays: string
    createdAt: Instant
}

export interface PayTermsRow extends Omit<
    PayTerms,
    'agreedWeek' | 'allowances' | 'withholding'
> {
    membershipId: string
    /** These three are JSON. Without a withholding, the usual one holds. */
    agreedWeek: string | null
    allowances: string
    withholding: string | null
}

export interface StaffTables {
    stores: StoreRow
    storeSizes: StoreSizeRow
    storeGraces: Grace & { storeId: string }
    memberships: MembershipRow
    payTerms: PayTermsRow
}
