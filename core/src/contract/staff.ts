import { z } from 'zod'
import {
    clearable,
    DayField,
    Id,
    InviteCode,
    nameField,
    Weekday,
} from './fields'
import { Done, type RouteTable } from './route'
import { AgreedDay, PayInput, PayTerms } from './terms'

/** Pending, active and former members together. */
export const MAX_MEMBERS_PER_STORE = 2000
export const MAX_MEMBERSHIPS_PER_USER = 100
/** Of one person, in 24 hours. Each one notifies an owner. */
export const MAX_JOINS_A_DAY = 100

export const MembershipState = z.enum(['pending', 'active', 'left'])

export const Member = z.object({
    id: Id,
    storeId: Id,
    name: z.string(),
    /** The name, with the staff number where a colleague has the same. Other replies give this as `name`. */
    listedName: z.string(),
    duties: z.string().nullable(),
    accountDeleted: z.boolean(),
    phone: z.string().nullable(),
    state: MembershipState,
    staffNumber: z.number().nullable(),
    joinedAt: z.string().nullable(),
    leftAt: z.string().nullable(),
    fixedWeekdays: z.array(z.number()),
})
export type Member = z.infer<typeof Member>

export const ListedMember = Member.extend({ healthCertExpired: z.boolean() })
export type ListedMember = z.infer<typeof ListedMember>

export const MemberDetail = Member.extend({
    terms: z.array(PayTerms),
    /** From when new terms hold unless the owner says otherwise. */
    newTermsFrom: z.string().nullable(),
    /** From their recent weeks, until the terms have an agreed week or say that it varies. */
    proposedWeek: z.array(AgreedDay),
    paidLeaveDays: z.object({ thisYear: z.number(), total: z.number() }),
    /** The last day of an earlier employment at this store. */
    workedUntil: z.string().nullable(),
    /** No work is recorded and no stub sent, so the hire can be taken back. */
    removable: z.boolean(),
})
export type MemberDetail = z.infer<typeof MemberDetail>

export const MemberInput = z.object({
    legalName: nameField(40),
    duties: clearable(nameField(40)).optional(),
    joinedAt: DayField,
    fixedWeekdays: z.array(Weekday).max(7),
})

export const ActivationInput = PayInput.safeExtend({
    ...MemberInput.shape,
    fixedWeekdays: MemberInput.shape.fixedWeekdays.default([]),
})

export const LeavingInput = z.object({ leftAt: DayField })

export const JoinInput = z.object({ code: InviteCode })

const byStoreCode = {
    access: 'signedIn',
    perMinute: 20,
    input: JoinInput,
} as const

export const staffRoutes = {
    findInvitation: {
        ...byStoreCode,
        method: 'GET',
        path: '/invitation',
        summary: 'The store behind a store code',
        reply: z.object({ storeName: z.string(), address: z.string() }),
    },
    joinStore: {
        ...byStoreCode,
        method: 'POST',
        path: '/members',
        summary: 'Ask to join a store',
        reply: Member,
    },
    listMembers: {
        method: 'GET',
        path: '/stores/:storeId/members',
        access: 'owner',
        summary: "A store's pending, active and former members",
        reply: z.array(ListedMember),
    },
    member: {
        method: 'GET',
        path: '/members/:membershipId',
        access: 'ownerOrSelf',
        summary: 'A member, with their pay history',
        reply: MemberDetail,
    },
    activateMember: {
        method: 'POST',
        path: '/members/:membershipId/activate',
        access: 'owner',
        summary: 'Take on a pending member',
        input: ActivationInput,
        reply: MemberDetail,
    },
    declineMember: {
        method: 'POST',
        path: '/members/:membershipId/decline',
        access: 'owner',
        summary: 'Turn down a pending member',
        reply: Done,
    },
    withdrawApplication: {
        method: 'POST',
        path: '/members/:membershipId/withdraw',
        access: 'applicant',
        summary: "Take back one's own request to join",
        reply: Done,
    },
    removeMember: {
        method: 'DELETE',
        path: '/members/:membershipId',
        access: 'owner',
        summary:
            'Remove a hire who never started, with their shifts and documents',
        reply: Done,
    },
    updateMember: {
        method: 'PATCH',
        path: '/members/:membershipId',
        access: 'owner',
        summary: 'Change the legal name, duties, hire date or fixed weekdays',
        input: MemberInput.partial(),
        reply: MemberDetail,
    },
    endMembership: {
        method: 'POST',
        path: '/members/:membershipId/end',
        access: 'owner',
        summary: 'Set the last day employed, and drop the shifts after it',
        input: LeavingInput,
        reply: MemberDetail,
    },
    resumeMembership: {
        method: 'DELETE',
        path: '/members/:membershipId/end',
        access: 'owner',
        summary: 'Take back a last day; dropped shifts do not return',
        reply: MemberDetail,
    },
} as const satisfies RouteTable
