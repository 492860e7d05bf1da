import type { staffRoutes } from '@staff/core/contract/staff'
import { needsNewHealthCert } from '@staff/core/staff/documents'
import { listedName } from '@staff/core/staff/listedName'
import { termsFrom } from '@staff/core/staff/payTerms'
import { groupBy } from '@staff/core/utils/lists'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import type { Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import {
    activatedMember,
    byMember,
    changeMember,
    memberById,
    membersOf,
    presentMembership,
} from '../../queries/members'
import { savePayTerms, withTerms } from '../../queries/terms'
import { notify } from '../inbox/notify'
import { hasStarted, memberDetail } from './detail'
import { checkEmployment, dropShiftsAfter, otherSpells } from './employment'
import {
    declineApplicant,
    dropHire,
    dropMembership,
    joinStore,
    storeByInviteCode,
} from './joining'

const weekdaysJson = (weekdays: number[]): string =>
    JSON.stringify([...new Set(weekdays)].sort((a, b) => a - b))

/** Call it when a name or a staff number has changed. */
async function updateListedNames(db: Db, storeId: string): Promise<void> {
    for (const namesakes of groupBy(
        await membersOf(db, storeId),
        ({ name }) => name,
    ).values())
        for (const member of namesakes) {
            const name = listedName(member, namesakes)
            if (name !== member.listedName)
                await changeMember(db, member.id, { listedName: name })
        }
}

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
        const certificates = byMember(
            await db
                .selectFrom('memberships')
                .innerJoin('documents', 'membershipId', 'memberships.id')
                .select(['membershipId', 'type', 'expiresOn'])
                .where('storeId', '=', storeId)
                .where('type', '=', 'health_cert')
                .execute(),
        )
        return (await withTerms(db, await membersOf(db, storeId))).map(
            (row) => ({
                healthCertExpired: needsNewHealthCert(
                    certificates.get(row.id) ?? [],
                    row.deletedExpiredCert === 1,
                    today,
                ),
                ...presentMembership(row, row.terms, today),
            }),
        )
    },

    member: ({ membershipId }, context) => memberDetail(context, membershipId),

    activateMember: async (
        { membershipId, legalName, duties, joinedAt, fixedWeekdays, ...pay },
        context,
    ) => {
        const { db } = context
        const member = await pendingMember(db, membershipId)
        await checkEmployment(db, { ...member, joinedAt }, 'joinedAt')
        await changeMember(db, membershipId, {
            name: legalName,
            duties,
            joinedAt,
            fixedWeekdays: weekdaysJson(fixedWeekdays),
            staffNumber: await staffNumberFor(db, member),
        })
        await updateListedNames(db, member.storeId)
        await savePayTerms(db, membershipId, [
            termsFrom({ ...pay, from: joinedAt }, []),
        ])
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

    withdrawApplication: async ({ membershipId }, { db }) => {
        await dropMembership(db, await pendingMember(db, membershipId))
        return {}
    },

    removeMember: async ({ membershipId }, context) => {
        const { db } = context
        const member = await activatedMember(db, membershipId)
        if (await hasStarted(db, membershipId))
            throw new Refusal(409, 'hasStarted')
        await dropHire(db, member)
        await updateListedNames(db, member.storeId)
        await notify(context, {
            ...member,
            kind: 'memberRemoved',
            opens: 'employeeHome',
        })
        return {}
    },

    updateMember: async (
        { membershipId, legalName, duties, joinedAt, fixedWeekdays },
        context,
    ) => {
        const member = await activatedMember(context.db, membershipId)
        if (joinedAt && joinedAt !== member.joinedAt)
            await checkEmployment(
                context.db,
                { ...member, joinedAt },
                'joinedAt',
            )
        await changeMember(context.db, membershipId, {
            name: legalName ?? member.name,
            duties,
            joinedAt,
            fixedWeekdays: fixedWeekdays && weekdaysJson(fixedWeekdays),
        })
        await updateListedNames(context.db, member.storeId)
        return memberDetail(context, membershipId)
    },

    endMembership: async ({ membershipId, leftAt }, context) => {
        const { db } = context
        const member = await activatedMember(db, membershipId)
        await checkEmployment(db, { ...member, leftAt }, 'leftAt')
        await changeMember(db, membershipId, {
            leftAt,
            severance: leftAt === member.leftAt ? member.severance : null,
        })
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
            await changeMember(db, membershipId, {
                leftAt: null,
                severance: null,
            })
            await notify(context, {
                ...member,
                kind: 'membershipResumed',
                opens: 'employeeHome',
            })
        }
        return memberDetail(context, membershipId)
    },
}
