import { z } from 'zod'
import { DayField, Id, nameField, orBlank, text } from './fields'
import { Done, type RouteTable } from './route'
import { ShiftTimesInput, StoredTimes } from './shiftTimes'

export const MAX_SHIFT_TYPES = 50
/** For one member. */
export const MAX_SHIFTS_PER_DAY = 12
/** How far ahead a member's own list reaches, this week included. */
export const UPCOMING_WEEKS = 26

export const ShiftTypeInput = ShiftTimesInput.safeExtend({
    name: nameField(20),
    color: z.string().regex(/^#[\da-fA-F]{6}$/),
})

/** Lets a shift lie over an approved day off, which it then cancels. */
export const confirmation = { confirmed: z.boolean().optional() }

/** A published shift needs the reason; a draft does not. */
export const RetimeInput = ShiftTimesInput.safeExtend({
    ...confirmation,
    reason: orBlank(text(200)),
})

export const ReassignInput = z.object({
    ...confirmation,
    membershipId: Id,
    /** The holder is let off and the taker covers for them. Otherwise the plan changed. */
    cover: z.boolean().default(false),
})

/** Why a member no longer works a shift that was theirs. */
export const ReleaseCause = z.enum([
    'dayOff',
    'substitute',
    'paidLeave',
    'closed',
])
export type ReleaseCause = z.infer<typeof ReleaseCause>

export const ShiftType = StoredTimes.extend({
    id: Id,
    name: z.string(),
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
    breakStart: z.string().nullable(),
    published: z.boolean(),
    /** Taken over from a colleague, and so no part of the holder's agreed hours. */
    cover: z.boolean(),
    /** Why its times were last changed. Colleagues are not told. */
    changeReason: z.string().nullish(),
})
export type Shift = z.infer<typeof Shift>

/** The copy of a shift that was taken away. Its minutes stay agreed. */
export const ReleasedShift = Shift.pick({
    id: true,
    membershipId: true,
    name: true,
    date: true,
    start: true,
    end: true,
    breakMin: true,
}).extend({ cause: ReleaseCause })
export type ReleasedShift = z.infer<typeof ReleasedShift>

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
    /** An employee gets only their own of these two. */
    released: z.array(ReleasedShift),
    requestedShiftIds: z.array(Id),
})
export type WeekSchedule = z.infer<typeof WeekSchedule>

const StoreWeek = z.object({ storeId: Id, week: DayField })

const AddedDrafts = z.object({
    copied: z.number(),
    skipped: z.number(),
    /** How many shifts each person got. */
    byMember: z.array(z.object({ name: z.string(), count: z.number() })),
    /** Names these drafts, to take them back. */
    batch: Id,
})
export type AddedDrafts = z.infer<typeof AddedDrafts>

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
        perMinute: 30,
        reply: AddedDrafts,
    },
    fillFromAgreedWeeks: {
        method: 'POST',
        path: '/schedule/fill',
        access: 'owner',
        summary:
            "Fill the week that holds a date with drafts of everyone's agreed days",
        input: StoreWeek,
        perMinute: 30,
        reply: AddedDrafts,
    },
    removeAddedDrafts: {
        method: 'DELETE',
        path: '/schedule/drafts',
        access: 'owner',
        summary:
            'Take back what one copy or fill added, where it is still a draft',
        input: StoreWeek.extend({ batch: Id }),
        reply: z.object({ removed: z.number() }),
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
        input: z.object({
            ...confirmation,
            membershipId: Id,
            shiftTypeId: Id,
            date: DayField,
        }),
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
        reply: z.array(
            Colleague.extend({
                /** Has a shift or a day off at that time. */
                busy: z.boolean(),
            }),
        ),
    },
    reassignShift: {
        method: 'POST',
        path: '/shifts/:shiftId/reassign',
        access: 'owner',
        summary: 'Move a shift to another member',
        input: ReassignInput,
        reply: Shift,
    },
    setCover: {
        method: 'PUT',
        path: '/shifts/:shiftId/cover',
        access: 'owner',
        summary: 'Say whether a shift is cover for a colleague',
        input: z.object({ cover: z.boolean() }),
        reply: Shift,
    },
    removeShift: {
        method: 'DELETE',
        path: '/shifts/:shiftId',
        access: 'owner',
        summary:
            'Remove a shift. With a cause, a published one is kept as released; without, it leaves no trace',
        input: z.object({
            cause: ReleaseCause.exclude(['substitute']).optional(),
        }),
        reply: Done,
    },
    changeRelease: {
        method: 'PUT',
        path: '/released-shifts/:releaseId',
        access: 'owner',
        summary:
            'Correct why a shift was released; with no cause, the plan changed and it leaves no trace',
        input: z.object({
            cause: ReleaseCause.exclude(['substitute']).nullable(),
        }),
        reply: Done,
    },
} as const satisfies RouteTable
