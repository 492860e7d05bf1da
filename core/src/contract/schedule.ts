import { z } from 'zod'
import { spanOn } from '../time/interval'
import { MINUTE } from '../time/seoul'
import {
    DayField,
    Id,
    orBlank,
    problem,
    text,
    TimeField,
    wholeNumber,
} from './fields'
import { Done, type RouteTable } from './route'

export const MAX_SHIFT_TYPES = 50
/** For one member. */
export const MAX_SHIFTS_PER_DAY = 12
/** How far ahead a member's own list reaches, this week included. */
export const UPCOMING_WEEKS = 26

const ANY_DAY = '2000-01-01'

/** An end that is not after the start falls on the next day. */
const ShiftTimes = z
    .object({
        start: TimeField,
        end: TimeField,
        breakMin: wholeNumber(0, 1439).default(0),
    })
    .refine(
        ({ start, end, breakMin }) => {
            const span = spanOn(ANY_DAY, start, end)
            return breakMin * MINUTE < span.end - span.start
        },
        {
            ...problem('breakTooLong', 'breakMin'),
            when: ({ issues }) => issues.length === 0,
        },
    )

export const ShiftTypeInput = ShiftTimes.safeExtend({
    name: text(20),
    color: z.string().regex(/^#[\da-fA-F]{6}$/),
})

/** A published shift needs the reason; a draft does not. */
export const RetimeInput = ShiftTimes.safeExtend({ reason: orBlank(text(200)) })

export const ReassignInput = z.object({ membershipId: Id })

export const ShiftType = z.object({
    id: Id,
    name: z.string(),
    start: z.string(),
    end: z.string(),
    breakMin: z.number(),
    color: z.string(),
})
export type ShiftType = z.infer<typeof ShiftType>

/** Keeps its own name, colour, times and break, so that editing its type never changes it. */
export const Shift = z.object({
    id: Id,
    storeId: Id,
    membershipId: Id,
    name: z.string(),
    color: z.string(),
    date: z.string(),
    start: z.number(),
    end: z.number(),
    breakMin: z.number(),
    published: z.boolean(),
    /** Why its times were last changed. Colleagues are not told. */
    changeReason: z.string().nullish(),
})
export type Shift = z.infer<typeof Shift>

/** All that one employee learns of another. */
export const Colleague = z.object({ id: Id, name: z.string() })
export type Colleague = z.infer<typeof Colleague>

const ScheduledMember = Colleague.extend({
    /** The days of this week that can take a shift. Empty unless the owner asks. */
    employedDays: z.array(z.string()),
})
export type ScheduledMember = z.infer<typeof ScheduledMember>

export const WeekSchedule = z.object({
    storeId: Id,
    /** Its first day. */
    week: z.string(),
    members: z.array(ScheduledMember),
    /** In order of their starts. */
    shifts: z.array(Shift),
})
export type WeekSchedule = z.infer<typeof WeekSchedule>

const StoreWeek = z.object({ storeId: Id, week: DayField })

export const scheduleRoutes = {
    listShiftTypes: {
        method: 'GET',
        path: '/stores/:storeId/shift-types',
        access: 'owner',
        summary: "A store's shift types, earliest first",
        reply: z.array(ShiftType),
    },
    createShiftType: {
        method: 'POST',
        path: '/stores/:storeId/shift-types',
        access: 'owner',
        summary: 'Add a shift type',
        input: ShiftTypeInput,
        reply: ShiftType,
    },
    updateShiftType: {
        method: 'PUT',
        path: '/shift-types/:shiftTypeId',
        access: 'owner',
        summary: 'Change a shift type; shifts made from it stay as they are',
        input: ShiftTypeInput,
        reply: ShiftType,
    },
    deleteShiftType: {
        method: 'DELETE',
        path: '/shift-types/:shiftTypeId',
        access: 'owner',
        summary: 'Delete a shift type; shifts made from it stay',
        reply: Done,
    },
    schedule: {
        method: 'GET',
        path: '/schedule',
        access: 'staff',
        summary:
            'The week that holds a date; only the owner gets drafts. Someone with one store need not name it',
        input: StoreWeek.partial(),
        reply: WeekSchedule,
    },
    upcomingShifts: {
        method: 'GET',
        path: '/members/:membershipId/shifts',
        access: 'ownerOrSelf',
        summary: "A member's published shifts, from the start of this week",
        reply: z.object({
            from: z.string(),
            through: z.string(),
            shifts: z.array(Shift),
        }),
    },
    copyLastWeek: {
        method: 'POST',
        path: '/schedule/copy',
        access: 'owner',
        summary:
            'Fill the week that holds a date with drafts of the one before',
        input: StoreWeek,
        reply: z.object({ copied: z.number(), skipped: z.number() }),
    },
    publishWeek: {
        method: 'POST',
        path: '/schedule/publish',
        access: 'owner',
        summary: 'Publish the draft shifts of the week that holds a date',
        input: StoreWeek,
        reply: z.object({ published: z.number() }),
    },
    assignShift: {
        method: 'POST',
        path: '/shifts',
        access: 'owner',
        summary: 'Give a member a shift, as a draft',
        input: z.object({ membershipId: Id, shiftTypeId: Id, date: DayField }),
        reply: Shift,
    },
    retimeShift: {
        method: 'POST',
        path: '/shifts/:shiftId/retime',
        access: 'owner',
        summary: "Change one shift's times and break",
        input: RetimeInput,
        reply: Shift,
    },
    shiftColleagues: {
        method: 'GET',
        path: '/shifts/:shiftId/colleagues',
        access: 'ownerOrSelf',
        summary: "The other members employed on a shift's date, by name",
        reply: z.array(Colleague),
    },
    reassignShift: {
        method: 'POST',
        path: '/shifts/:shiftId/reassign',
        access: 'owner',
        summary: 'Move a shift to another member',
        input: ReassignInput,
        reply: Shift,
    },
    removeShift: {
        method: 'DELETE',
        path: '/shifts/:shiftId',
        access: 'owner',
        summary: 'Remove a shift',
        reply: Done,
    },
} as const satisfies RouteTable
