import { z } from 'zod'
import { RecordInContext, ShiftStatus, Whose } from './attendance'
import { CorrectionRequest } from './correctionRequests'
import { Id } from './fields'
import { RequestType } from './requests'
import type { RouteTable } from './route'
import { Shift } from './schedule'

export const RosterState = z.enum([
    'notStarted',
    'working',
    'late',
    'absent',
    'done',
])
export type RosterState = z.infer<typeof RosterState>

export const RosterEntry = Whose.extend({
    /** Null for unscheduled work. */
    shift: Shift.nullable(),
    state: RosterState,
    arrival: z.number().nullable(),
    leftAt: z.number().nullable(),
    /** How late they came or, until they do, how long they are overdue. */
    lateMin: z.number(),
    /** Still clocked in, long after the work should have ended. */
    overlong: z.boolean(),
})
export type RosterEntry = z.infer<typeof RosterEntry>

/** The oldest records that wait, those that need a look of their own first, and how many wait in all. */
const ReviewQueue = z.object({
    records: z.array(RecordInContext),
    total: z.number(),
})

export const OwnerHome = z.object({
    roster: z.array(RosterEntry),
    /** When the roster next changes with nobody doing anything. */
    staleAt: z.number(),
    correctionRequests: z.array(CorrectionRequest),
    belowMinimum: z.array(
        z.object({
            storeId: Id,
            year: z.number(),
            minimum: z.number(),
            names: z.array(z.string()),
        }),
    ),
    flagged: ReviewQueue,
    marked: ReviewQueue,
    requests: z.object({
        soonest: z.array(
            Whose.extend({
                id: Id,
                type: RequestType,
                shiftName: z.string(),
                date: z.string(),
            }),
        ),
        total: z.number(),
    }),
    applicants: z.array(Whose),
    /** The ids of the stores that still lack each. */
    withoutShiftTypes: z.array(Id),
    withoutStaff: z.array(Id),
})
export type OwnerHome = z.infer<typeof OwnerHome>

export const OpenSession = z.object({
    storeId: Id,
    inRecordId: Id,
    start: z.number(),
    flagged: z.boolean(),
    scheduledEnd: z.number().nullable(),
    /** After this, Home asks when they left. */
    overdueAt: z.number(),
    /** From then on a press more likely means a new arrival than a clock-out. */
    newArrivalFrom: z.number(),
})
export type OpenSession = z.infer<typeof OpenSession>

export const EmployeeHome = z.object({
    openSession: OpenSession.nullable(),
    /** The memberships under which the caller can clock in now. */
    clockableIds: z.array(Id),
    /** The clock-out of the last work of the past day. */
    lastOut: z
        .object({ recordId: Id, storeId: Id, time: z.number() })
        .nullable(),
    /** When this next changes with nobody doing anything. */
    staleAt: z.number(),
    /** The shift under way or next to come. */
    nextShift: Shift.nullable(),
    week: z.array(z.object({ shift: Shift, status: ShiftStatus })),
    announcement: z
        .object({
            storeId: Id,
            title: z.string(),
            body: z.string(),
            createdAt: z.number(),
        })
        .nullable(),
})
export type EmployeeHome = z.infer<typeof EmployeeHome>

export const homeRoutes = {
    ownerHome: {
        method: 'GET',
        path: '/home/owner',
        access: 'owner',
        summary: "Today's roster and all that waits, for one store or all",
        input: z.object({ storeId: Id.optional() }),
        reply: OwnerHome,
    },
    employeeHome: {
        method: 'GET',
        path: '/home/employee',
        access: 'self',
        summary:
            "The caller's open session and week, and the next shift and latest announcement at one store or any",
        input: z.object({ storeId: Id.optional() }),
        reply: EmployeeHome,
    },
} as const satisfies RouteTable
