import { z } from 'zod'
import { Id, orBlank, text } from './fields'
import type { RouteTable } from './route'
import { confirmation } from './schedule'

export const EARLIER_REQUESTS_PAGE = 20
export const MAX_PENDING_LISTED = 100

/** Of one member, in 24 hours. Each one notifies the owner. */
export const MAX_REQUESTS_A_DAY = 60

export const RequestType = z.enum(['day_off', 'substitute'])

export const RequestInput = z.object({
    type: RequestType,
    shiftId: Id,
    /** Ignored for a day off. */
    substituteMembershipId: orBlank(Id),
    reason: text(200),
    /** Only for a day off. */
    paidLeave: z.boolean().default(false),
})

export const ApprovalInput = RequestInput.pick({
    substituteMembershipId: true,
}).extend({
    ...confirmation,
    /** As it was asked, unless this says otherwise. */
    paidLeave: z.boolean().optional(),
})

/** Carries its own copy of the shift, which approval removes or hands over. */
export const ShiftRequest = z.object({
    id: Id,
    storeId: Id,
    membershipId: Id,
    memberName: z.string(),
    type: RequestType,
    substituteMembershipId: Id.nullable(),
    substituteName: z.string().nullable(),
    reason: z.string(),
    state: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
    paidLeave: z.boolean(),
    /** `schedule`: a change by the owner left nothing to ask for, or undid it. Null if that was not kept. */
    cancelledBy: z.enum(['employee', 'schedule']).nullable(),
    shiftId: Id,
    shiftName: z.string(),
    date: z.string(),
    start: z.number(),
    end: z.number(),
    breakMin: z.number(),
    createdAt: z.number(),
    decidedAt: z.number().nullable(),
})
export type ShiftRequest = z.infer<typeof ShiftRequest>

export const RequestPage = z.object({
    /** The soonest shift first. Only the first page has them. */
    pending: z.array(ShiftRequest),
    /** Decided and cancelled ones, newest first. */
    earlier: z.array(ShiftRequest),
    more: z.boolean(),
})
export type RequestPage = z.infer<typeof RequestPage>

const Paging = z.object({ before: Id.optional() })

export const requestRoutes = {
    createRequest: {
        method: 'POST',
        path: '/requests',
        access: 'self',
        summary: 'Ask for a day off or a substitute',
        input: RequestInput,
        perMinute: 20,
        reply: ShiftRequest,
    },
    listRequests: {
        method: 'GET',
        path: '/requests',
        access: 'owner',
        summary: "The requests at one of the caller's stores, or at all",
        input: Paging.extend({ storeId: Id.optional() }),
        reply: RequestPage,
    },
    memberRequests: {
        method: 'GET',
        path: '/members/:membershipId/requests',
        access: 'ownerOrSelf',
        summary: "One member's requests",
        input: Paging,
        reply: RequestPage,
    },
    cancelRequest: {
        method: 'POST',
        path: '/requests/:requestId/cancel',
        access: 'self',
        summary: 'Take back a pending request',
        reply: ShiftRequest,
    },
    approveRequest: {
        method: 'POST',
        path: '/requests/:requestId/approve',
        access: 'owner',
        summary:
            'Remove the shift, or hand it to the colleague named here or in the request',
        input: ApprovalInput,
        reply: ShiftRequest,
    },
    rejectRequest: {
        method: 'POST',
        path: '/requests/:requestId/reject',
        access: 'owner',
        summary: 'Turn a request down',
        reply: ShiftRequest,
    },
} as const satisfies RouteTable
