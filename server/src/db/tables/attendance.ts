import type {
    ClockRecord,
    RecordChange,
    SessionState,
} from '@staff/core/contract/attendance'
import type { Instant } from '@staff/core/time/seoul'
import type { Flag } from '../values'

export interface ClockRecordRow extends ClockRecord {
    storeId: string
    membershipId: string
    /** Null for a rejected attempt, and for an out with no in. */
    sessionId: string | null
    /** The link when the record was made or last changed. Screens work it out afresh. */
    shiftId: string | null
    /** Erased after 90 days, and never kept for a rejected attempt. */
    lat: number | null
    lng: number | null
    editedBy: string | null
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
    state: SessionState
}

export interface RecordChangeRow extends Omit<RecordChange, 'byName'> {
    recordId: string
    byUserId: string
}

export interface AttendanceTables {
    clockRecords: ClockRecordRow
    workSessions: WorkSessionRow
    recordChanges: RecordChangeRow
    /** How far each timer has got, so that it catches up after a restart. */
    timerProgress: { name: string; doneUntil: Instant }
}
