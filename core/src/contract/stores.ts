import { z } from 'zod'
import {
    BizRegNo,
    coordinate,
    Id,
    nameField,
    text,
    Weekday,
    wholeNumber,
} from './fields'
import type { RouteTable } from './route'
import { GraceInput } from './terms'

export const MAX_STORES_PER_OWNER = 50
export const RADIUS_M = { min: 50, max: 300, usual: 100 }

export const Industry = z.enum([
    'cafe',
    'restaurant',
    'convenience',
    'clothing',
    'salon',
    'academy',
    'other',
])

const StoreDetails = z.object({
    name: nameField(40),
    bizRegNo: BizRegNo,
    industry: Industry,
    address: text(200),
    lat: coordinate(0, 90),
    lng: coordinate(1, 180),
    radiusM: wholeNumber(RADIUS_M.min, RADIUS_M.max),
    weekStartDay: Weekday,
    /** The day of the next month on which a month is paid; a short month pays on its last. */
    payday: wholeNumber(1, 31),
})

export const NewStore = StoreDetails.extend({
    radiusM: StoreDetails.shape.radiusM.default(RADIUS_M.usual),
    weekStartDay: Weekday.default(1),
    payday: StoreDetails.shape.payday.default(10),
    fivePlusStaff: z.boolean().default(false),
    graceBeforeMin: GraceInput.shape.graceBeforeMin.default(0),
    graceAfterMin: GraceInput.shape.graceAfterMin.default(0),
})

export const Store = z.object({
    id: Id,
    name: z.string(),
    bizRegNo: z.string(),
    industry: Industry,
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    radiusM: z.number(),
    weekStartDay: z.number(),
    payday: z.number(),
    /** As it holds today. */
    fivePlusStaff: z.boolean(),
    qrEnabled: z.boolean(),
    inviteCode: z.string(),
    createdAt: z.number(),
})
export type Store = z.infer<typeof Store>

export const storeRoutes = {
    createStore: {
        method: 'POST',
        path: '/stores',
        access: 'signedIn',
        summary: 'Create a store that the caller owns',
        input: NewStore,
        reply: Store,
    },
    updateStore: {
        method: 'PATCH',
        path: '/stores/:storeId',
        access: 'owner',
        summary: "Change a store's details",
        input: StoreDetails.partial(),
        reply: Store,
    },
    renewInviteCode: {
        method: 'POST',
        path: '/stores/:storeId/invite-code',
        access: 'owner',
        summary: 'Replace the store code; old invitations stop working',
        reply: Store,
    },
} as const satisfies RouteTable
