import type { staffRoutes } from '@staff/core/contract/staff'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import type { Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { withExpiredHealthCert } from '../documents/expiry'
import { notify } from '../inbox/notify'
import { addPayTerms } from '../../queries/terms'
import { checkEmployment, dropShiftsAfter, otherSpells } from './employment'
import { declineApplicant, joinStore, storeByInviteCode } from './joining'
import {
    activatedMember,
    memberById,
    memberDetail,
    membersOf,
    presentMembership,
} from '../../queries/members'

const weekdaysJson = (weekdays: number[]): string =>
    JSON.stringify([...new Set(weekdays)].sort((a, b) => a - b))

const change = (
    db: Db,
    id: string,
    changes: Partial<MembershipRow>,
): Promise<unknown> =>
    db.updateTable('memberships').set(changes).where('id', '=', id).execute()

async function pendingMember(db: Db, id: string): Promise<MembershipRow> {
    const member = await memberById(db, id)
    if (member.joinedAt !== null) throw new Refusal(409, 'notPending')
    return member
}

/** Someone who rejoins keeps their number. */
async function staffNumberFor(db: Db, member: MembershipRow): Promise<number> {
    const [earlier] = await otherSpells(db, member)
    if (earlier?.staffNumber) return earlier.staffNumber
    const { highest } = await db
        .selectFrom('memberships')
        .select(db.fn.max<number | null>('staffNumber').as('highest'))
        .where('storeId', '=', member.storeId)
        .executeTakeFirstOrThrow()
    return (highest ?? 0) + 1
}

export const staffHandlers: Handlers<typeof staffRoutes> = {
    joinStore,

    findInvitation: async ({ code }, { db }) => {
        const store = await storeByInviteCode(db, code)
        return { storeName: store.name, address: store.address }
    },

    listMembers: async ({ storeId }, { db, today }) => {
        const expired = await withExpiredHealthCert(db, storeId, today)
        return (await membersOf(db, storeId)).map((row) => ({
            ...presentMembership(row, today),
            healthCertExpired: expired.has(row.id),
        }))
    },

    member: ({ membershipId }, context) => memberDetail(context, membershipId),

    activateMember: async (
        { membershipId, legalName, joinedAt, fixedWeekdays, ...pay },
        context,
    ) => {
        const { db } = context
        const member = await pendingMember(db, membershipId)
        await checkEmployment(db, { ...member, joinedAt }, 'joinedAt')
        await change(db, membershipId, {
            name: legalName,
            joinedAt,
            fixedWeekdays: weekdaysJson(fixedWeekdays),
            staffNumber: await staffNumberFor(db, member),
        })
        await addPayTerms(db, membershipId, joinedAt, pay)
        await notify(context, {
            ...member,
            kind: 'activated',
            params: { joinedAt },
            opens: 'employeeHome',
        })
        return memberDetail(context, membershipId)
    },

    declineMember: async ({ membershipId }, context) => {
        const member = await pendingMember(context.db, membershipId)
        await declineApplicant(context, member)
        return {}
    },

    updateMember: async (
        { membershipId, legalName, joinedAt, fixedWeekdays },
        context,
    ) => {
        const member = await activatedMember(context.db, membershipId)
        if (joinedAt && joinedAt !== member.joinedAt)
            await checkEmployment(
                context.db,
                { ...member, joinedAt },
                'joinedAt',
            )
        await change(context.db, membershipId, {
            name: legalName ?? member.name,
            joinedAt,
            fixedWeekdays: fixedWeekdays && weekdaysJson(fixedWeekdays),
        })
        return memberDetail(context, membershipId)
    },

    endMembership: async ({ membershipId, leftAt }, context) => {
        const { db } = context
        const member = await activatedMember(db, membershipId)
        await checkEmployment(db, { ...member, leftAt }, 'leftAt')
        await change(db, membershipId, { leftAt })
        await dropShiftsAfter(db, membershipId, leftAt)
        await notify(context, {
            ...member,
            kind: 'membershipEnded',
            params: { leftAt },
            opens: 'employeeHome',
        })
        return memberDetail(context, membershipId)
    },

    resumeMembership: async ({ membershipId }, context) => {
        const { db } = context
        const member = await activatedMember(db, membershipId)
        if (member.leftAt !== null) {
            const others = await otherSpells(db, member)
            if (
                others.some(
                    ({ joinedAt }) =>
                        joinedAt === null || joinedAt > member.joinedAt,
                )
            )
                throw new Refusal(409, 'alreadyRejoined')
            await change(db, membershipId, { leftAt: null })
            await notify(context, {
                ...member,
                kind: 'membershipResumed',
                opens: 'employeeHome',
            })
        }
        return memberDetail(context, membershipId)
    },
}
