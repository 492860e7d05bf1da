import { z } from 'zod'
import { DayField, Id, text, TimeField, wholeNumber } from './fields'
import { Done, type RouteTable } from './route'

export const ShiftTypeInput = z.object({
    name: text(20),
    start: TimeField,
    end: TimeField,
    breakMin: wholeNumber(0, 1439).default(0),
    color: z.string().regex(/^#[\da-fA-F]{6}$/),
})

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
})
export type Shift = z.infer<typeof Shift>

export const scheduleRoutes = {
    createShiftType: {
        method: 'POST',
        path: '/stores/:storeId/shift-types',
        access: 'owner',
        summary: 'Add a shift type',
        input: ShiftTypeInput,
        reply: ShiftType,
    },
    assignShift: {
        method: 'POST',
        path: '/shifts',
        access: 'owner',
        summary: 'Give a member a shift, as a draft',
        input: z.object({ membershipId: Id, shiftTypeId: Id, date: DayField }),
        reply: Shift,
    },
    publishWeek: {
        method: 'POST',
        path: '/schedule/publish',
        access: 'owner',
        summary: 'Publish the draft shifts of the week that holds a date',
        input: z.object({ storeId: Id, week: DayField }),
        reply: Done,
    },
} as const satisfies RouteTable
