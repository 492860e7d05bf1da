import type { Instant } from '@staff/core/time/seoul'
import type { Flag } from '../values'

export interface ClockRecordRow {
    id: string
    storeId: string
    membershipId: string
    shiftId: string | null
    kind: 'in' | 'out'
    /** When the record was first made. Never changes. */
    serverTime: Instant
    /** The time that counts, after any edit. */
    time: Instant
    lat: number | null
    lng: number | null
    accuracyM: number | null
    distanceM: number | null
    method: 'gps' | 'qr' | 'manual'
    platform: string | null
    status:
        | 'accepted'
        | 'flagged'
        | 'rejected'
        | 'acceptedByOwner'
        | 'rejectedByOwner'
    flagReason: string | null
    mark: string | null
    /** Flagged and undecided, or marked and not yet seen. */
    awaitsReview: Flag
}

/** A stretch of work. Its times and state follow its two records, in the same transaction. */
export interface WorkSessionRow {
    id: string
    storeId: string
    membershipId: string
    userId: string
    inRecordId: string
    outRecordId: string | null
    start: Instant
    end: Instant | null
    /**
     * `paid`: both records are accepted. `doubtful`: closed, and a record awaits a decision.
     * `unpaid`: its out was rejected. `void`: its in was rejected, so it occupies no time.
     */
    state: 'open' | 'paid' | 'doubtful' | 'unpaid' | 'void'
}

export interface AttendanceTables {
    clockRecords: ClockRecordRow
    workSessions: WorkSessionRow
}
