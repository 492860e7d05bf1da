import type { StatedBy } from '@staff/core/attendance/sessions'
import type {
    ClockRecord,
    RecordChange,
    SessionState,
} from '@staff/core/contract/attendance'
import type { CorrectionRequest } from '@staff/core/contract/correctionRequests'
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
    statedBy: StatedBy
    /** For a shared phone: its hash, and the membership of the colleague who pressed with it first. */
    sharedPhone: string | null
    sharedWithId: string | null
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
    startStatedBy: StatedBy
    endStatedBy: StatedBy
}

export interface RecordChangeRow extends Omit<RecordChange, 'byName'> {
    recordId: string
    byUserId: string
}

export interface CorrectionRequestRow extends Pick<
    CorrectionRequest,
    | 'id'
    | 'storeId'
    | 'membershipId'
    | 'time'
    | 'end'
    | 'reason'
    | 'state'
    | 'createdAt'
> {
    recordId: string | null
}

/** It waits to be paired until it has a token. */
export interface DisplayRow {
    id: string
    storeId: string
    codeHash: string | null
    tokenHash: string | null
    /** When its code was made, and then when it was paired. */
    pairedAt: Instant
    lastSeenAt: Instant
}

export interface AttendanceTables {
    correctionRequests: CorrectionRequestRow
    displays: DisplayRow
    /** Who has pressed with which install of the app. The ids are in the order of their first presses. */
    phones: { hash: string; userId: string; id: string }
    allowedPhones: { membershipId: string; hash: string }
    clockRecords: ClockRecordRow
    workSessions: WorkSessionRow
    recordChanges: RecordChangeRow
    /** How far each timer has got, so that it catches up after a restart. */
    timerProgress: { name: string; doneUntil: Instant }
}
