import { z } from 'zod'
import { daysBetween } from '../time/seoul'
import {
    ClockKind,
    ClockPlatform,
    FlagReason,
    Mark,
    RejectReason,
} from './clock'
import { DayField, Id, InstantField, orBlank, problem, text } from './fields'
import { Done, FileReply, type RouteTable } from './route'
import { Shift } from './schedule'

export const MAX_LOG_DAYS = 31
/** How many records are shown for review, and so can be settled, at once. */
export const REVIEW_PAGE = 50

export const RecordStatus = z.enum([
    'accepted',
    'flagged',
    'rejected',
    'acceptedByOwner',
    'rejectedByOwner',
])
export type RecordStatus = z.infer<typeof RecordStatus>

/**
 * `paid`: both records are accepted. `doubtful`: closed, and a record awaits a decision.
 * `unpaid`: its out was rejected. `void`: its in was rejected, so it occupies no time.
 */
export const SessionState = z.enum([
    'open',
    'paid',
    'doubtful',
    'unpaid',
    'void',
])
export type SessionState = z.infer<typeof SessionState>

export const ShiftStatus = z.enum(['pending', 'onTime', 'late', 'absent'])
export type ShiftStatus = z.infer<typeof ShiftStatus>

export const ClockRecord = z.object({
    id: Id,
    kind: ClockKind,
    /** When the record was first made. Never changes. */
    serverTime: z.number(),
    /** The time that counts, after any edit. */
    time: z.number(),
    method: z.enum(['gps', 'qr', 'manual']),
    platform: ClockPlatform.nullable(),
    status: RecordStatus,
    flagReason: FlagReason.nullable(),
    rejectReason: RejectReason.nullable(),
    mark: Mark.nullable(),
    distanceM: z.number().nullable(),
    accuracyM: z.number().nullable(),
    /** The reason that the owner last gave for changing it. */
    editReason: z.string().nullable(),
})
export type ClockRecord = z.infer<typeof ClockRecord>

export const Whose = z.object({
    membershipId: Id,
    storeId: Id,
    name: z.string(),
})

/** A record with all that the owner needs to decide on it. */
export const RecordInContext = ClockRecord.extend({
    ...Whose.shape,
    awaitsReview: z.boolean(),
    shift: Shift.nullable(),
    /** The other half of its session. */
    partner: ClockRecord.nullable(),
    /** Whether "Accept all" covers it. */
    poorReception: z.boolean(),
    /** For a shared phone: the colleague who pressed with it first. */
    sharedWith: z.string().nullable(),
    /** This person's records with the same cause in the 30 days up to this one, itself included. */
    sameCauseCount: z.number(),
})
export type RecordInContext = z.infer<typeof RecordInContext>

export const RecordChange = z.object({
    id: Id,
    action: z.enum(['added', 'edited', 'accepted', 'rejected', 'undone']),
    byName: z.string(),
    at: z.number(),
    fromTime: z.number().nullable(),
    toTime: z.number(),
    fromStatus: RecordStatus.nullable(),
    toStatus: RecordStatus,
    reason: z.string().nullable(),
})
export type RecordChange = z.infer<typeof RecordChange>

/** A session, or a record that belongs to none: an out with no in, or a rejected attempt. */
export const LogEntry = Whose.extend({
    state: SessionState.nullable(),
    in: ClockRecord.nullable(),
    out: ClockRecord.nullable(),
    /** Null for unscheduled work. */
    shift: Shift.nullable(),
    overdue: z.boolean(),
    /** How late its in was, when that is a shift's arrival. */
    lateMin: z.number(),
    /** What payroll pays for it; 0 unless it is paid. */
    workedMin: z.number(),
    breakMin: z.number(),
})
export type LogEntry = z.infer<typeof LogEntry>

export const LogShift = Whose.extend({
    shift: Shift,
    status: ShiftStatus,
})
export type LogShift = z.infer<typeof LogShift>

export const LogDay = z.object({
    date: z.string(),
    workedMin: z.number(),
    entries: z.array(LogEntry),
    shifts: z.array(LogShift),
})
export type LogDay = z.infer<typeof LogDay>

export const DayTotals = z.object({
    date: z.string(),
    workedMin: z.number(),
    sessions: z.number(),
    late: z.number(),
    absent: z.number(),
    flagged: z.number(),
})
export type DayTotals = z.infer<typeof DayTotals>

const Period = z
    .object({ from: DayField, to: DayField })
    .refine(({ from, to }) => from <= to, problem('endBeforeStart', 'to'))
    .refine(
        ({ from, to }) => daysBetween(from, to) < MAX_LOG_DAYS,
        problem('rangeTooLong', 'to'),
    )

const LogFilter = Period.safeExtend({
    storeId: Id.optional(),
    membershipId: Id.optional(),
})

export const Reason = text(200)
const TimeWithReason = z.object({ time: InstantField, reason: Reason })
const RecordIds = z.object({ recordIds: z.array(Id).min(1).max(REVIEW_PAGE) })

export const attendanceRoutes = {
    attendanceLog: {
        method: 'GET',
        path: '/attendance',
        access: 'owner',
        summary: "The work of a member, a store or all the caller's stores",
        heavy: true,
        input: LogFilter,
        reply: z.array(LogDay),
    },
    attendanceTotals: {
        method: 'GET',
        path: '/attendance/totals',
        access: 'owner',
        heavy: true,
        summary: 'The attendance log, summed by day',
        input: LogFilter,
        reply: z.array(DayTotals),
    },
    attendanceCsv: {
        method: 'GET',
        path: '/attendance/csv',
        access: 'owner',
        summary: 'The attendance log, for a spreadsheet',
        heavy: true,
        input: LogFilter,
        reply: FileReply,
    },
    myAttendance: {
        method: 'GET',
        path: '/members/:membershipId/attendance',
        access: 'self',
        summary: "A worker's own attendance log",
        input: Period,
        reply: z.array(LogDay),
    },
    myAttendanceCsv: {
        method: 'GET',
        path: '/members/:membershipId/attendance/csv',
        access: 'self',
        summary: "A worker's own attendance log, for a spreadsheet",
        input: Period,
        reply: FileReply,
    },
    clockRecord: {
        method: 'GET',
        path: '/records/:recordId',
        access: 'ownerOrSelf',
        summary: 'A record, with every change to it, oldest first',
        reply: RecordInContext.extend({ history: z.array(RecordChange) }),
    },
    acceptRecord: {
        method: 'POST',
        path: '/records/:recordId/accept',
        access: 'owner',
        summary: 'Accept a record, or clear its mark',
        input: z.object({
            /** For a shared phone: this worker may use it from now on. */
            allowPhone: z.boolean().optional(),
        }),
        reply: Done,
    },
    rejectRecord: {
        method: 'POST',
        path: '/records/:recordId/reject',
        access: 'owner',
        summary: 'Reject a record; one that was never flagged takes a reason',
        input: z.object({ reason: orBlank(Reason) }),
        reply: Done,
    },
    undoDecision: {
        method: 'POST',
        path: '/records/:recordId/undo',
        access: 'owner',
        summary:
            'Take back the last change to a record, if it was to accept or reject it',
        reply: Done,
    },
    editRecord: {
        method: 'PATCH',
        path: '/records/:recordId',
        access: 'owner',
        summary: "Correct a record's time",
        input: TimeWithReason,
        reply: Done,
    },
    addMissingRecord: {
        method: 'POST',
        path: '/records/:recordId/partner',
        access: 'owner',
        summary: 'Add the out of an open in, or the in of a lone out',
        input: TimeWithReason,
        reply: z.object({ recordId: Id }),
    },
    addSession: {
        method: 'POST',
        path: '/members/:membershipId/sessions',
        access: 'owner',
        summary: 'Add work that was not clocked',
        input: z.object({
            start: InstantField,
            end: InstantField,
            reason: Reason,
        }),
        reply: z.object({ inRecordId: Id, outRecordId: Id }),
    },
    acceptPoorReception: {
        method: 'POST',
        path: '/records/accept-all',
        access: 'owner',
        summary:
            'Accept those of the records that are flagged only for a poor or missing reading',
        input: RecordIds,
        reply: z.object({ accepted: z.number() }),
    },
    clearMarks: {
        method: 'POST',
        path: '/records/clear-marks',
        access: 'owner',
        summary:
            'Clear those of the marks that are only for poor reception or a browser',
        input: RecordIds,
        reply: Done,
    },
} as const satisfies RouteTable
