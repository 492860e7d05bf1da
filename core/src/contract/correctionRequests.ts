import { z } from 'zod'
import { ClockRecord, Reason, Whose } from './attendance'
import { Id, InstantField, orBlank } from './fields'
import { Done, type RouteTable } from './route'
import { Shift } from './schedule'

/** Of one member. */
export const MAX_WAITING_CORRECTIONS = 20
export const CORRECTIONS_LISTED = 20

/** A worker asks to add work, or to change the time of one record. */
export const CorrectionRequest = Whose.extend({
    id: Id,
    /** The record to change, as it is now; null to add work. */
    record: ClockRecord.nullable(),
    /** The record's new time, or the start of the work. */
    time: z.number(),
    end: z.number().nullable(),
    reason: z.string(),
    state: z.enum(['pending', 'accepted', 'changed', 'rejected', 'cancelled']),
    createdAt: z.number(),
    shift: Shift.nullable(),
    /** Presses that were refused around that time. */
    attempts: z.array(ClockRecord),
})
export type CorrectionRequest = z.infer<typeof CorrectionRequest>

const asks = {
    method: 'POST',
    access: 'self',
    perMinute: 20,
    reply: z.object({ correctionRequestId: Id }),
} as const

export const correctionRequestRoutes = {
    askToAddWork: {
        ...asks,
        path: '/members/:membershipId/correction-requests',
        summary: 'Ask the owner to add work that was not clocked',
        input: z.object({
            start: InstantField,
            end: InstantField,
            reason: Reason,
        }),
    },
    askToChangeTime: {
        ...asks,
        path: '/records/:recordId/correction-requests',
        summary: "Ask the owner to change a record's time",
        input: z.object({ time: InstantField, reason: Reason }),
    },
    correctionRequests: {
        method: 'GET',
        path: '/members/:membershipId/correction-requests',
        access: 'ownerOrSelf',
        summary: "A member's waiting correction requests, oldest first",
        reply: z.array(CorrectionRequest),
    },
    cancelCorrectionRequest: {
        method: 'POST',
        path: '/correction-requests/:correctionRequestId/cancel',
        access: 'self',
        summary: 'Take back a correction request that waits',
        reply: Done,
    },
    acceptCorrectionRequest: {
        method: 'POST',
        path: '/correction-requests/:correctionRequestId/accept',
        access: 'owner',
        summary:
            'Make the correction as it was asked, or with other times and a reason',
        input: z.object({
            time: InstantField.optional(),
            end: InstantField.optional(),
            reason: orBlank(Reason),
        }),
        reply: Done,
    },
    rejectCorrectionRequest: {
        method: 'POST',
        path: '/correction-requests/:correctionRequestId/reject',
        access: 'owner',
        summary: 'Turn a correction request down',
        input: z.object({ reason: orBlank(Reason) }),
        reply: Done,
    },
} as const satisfies RouteTable
