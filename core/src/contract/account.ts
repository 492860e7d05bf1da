import { z } from 'zod'
import { clearable, Id, nameField, Phone, text } from './fields'
import { Done, type RouteTable } from './route'
import { MembershipState } from './staff'
import { Store } from './stores'
import { AgreedDay } from './terms'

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
    agreedWeek: z.array(AgreedDay),
    weekStartDay: z.number(),
    qrEnabled: z.boolean(),
})
export type MyMembership = z.infer<typeof MyMembership>

export const Me = z.object({
    user: User,
    /** The stores that the user owns. */
    stores: z.array(Store),
    memberships: z.array(MyMembership),
    /** Oldest first, with those that the operator added. */
    minimumWages: z.array(z.object({ from: z.string(), value: z.number() })),
})
export type Me = z.infer<typeof Me>

export const ProfileInput = z.object({
    displayName: nameField(40).optional(),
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
        perMinute: 30,
        changes: null,
        reply: User,
    },
    deleteAccount: {
        method: 'DELETE',
        path: '/me',
        access: 'signedIn',
        perMinute: 10,
        summary: 'Remove the sign-in and personal data; labour records stay',
        reply: Done,
    },
} as const satisfies RouteTable
