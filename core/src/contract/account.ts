import { z } from 'zod'
import { Id, clearable, Phone, text } from './fields'
import { Done, type RouteTable } from './route'
import { MembershipState } from './staff'
import { Store } from './stores'

export const Provider = z.enum(['kakao', 'naver'])
export type Provider = z.infer<typeof Provider>

export const User = z.object({
    id: Id,
    displayName: z.string(),
    provider: Provider,
    phone: z.string().nullable(),
    createdAt: z.number(),
})
export type User = z.infer<typeof User>

export const MyMembership = z.object({
    id: Id,
    storeId: Id,
    storeName: z.string(),
    state: MembershipState,
    joinedAt: z.string().nullable(),
    leftAt: z.string().nullable(),
    fixedWeekdays: z.array(z.number()),
    weekStartDay: z.number(),
    qrEnabled: z.boolean(),
})
export type MyMembership = z.infer<typeof MyMembership>

export const Me = z.object({
    user: User,
    /** The stores that the user owns. */
    stores: z.array(Store),
    memberships: z.array(MyMembership),
})
export type Me = z.infer<typeof Me>

export const ProfileInput = z.object({
    displayName: text(40).optional(),
    phone: clearable(Phone).optional(),
    pushToken: clearable(text(500)).optional(),
})

export const accountRoutes = {
    me: {
        method: 'GET',
        path: '/me',
        access: 'signedIn',
        summary: 'The caller, their stores and their memberships',
        reply: Me,
    },
    updateMe: {
        method: 'PATCH',
        path: '/me',
        access: 'signedIn',
        summary: 'Change the name, phone or push token',
        input: ProfileInput,
        reply: User,
    },
    deleteAccount: {
        method: 'DELETE',
        path: '/me',
        access: 'signedIn',
        summary: 'Remove the sign-in and personal data; labour records stay',
        reply: Done,
    },
} as const satisfies RouteTable
