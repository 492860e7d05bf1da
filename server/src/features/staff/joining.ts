import {
    MAX_JOINS_A_DAY,
    MAX_MEMBERS_PER_STORE,
    MAX_MEMBERSHIPS_PER_USER,
    type staffRoutes,
} from '@staff/core/contract/staff'
import type { Db } from '../../db/database'
import type { MembershipRow, StoreRow } from '../../db/tables/staff'
import { newId } from '../../db/values'
import { ownerOf } from '../../http/changeFeed'
import type { Handler, TxContext } from '../../http/context'
import { spendQuota } from '../../http/quota'
import { Refusal, refuseAtLimit } from '../../http/refusal'
import {
    memberById,
    membershipsOfUser,
    presentMembership,
} from '../../queries/members'
import { storeById } from '../../queries/stores'
import { notify } from '../inbox/notify'

export async function storeByInviteCode(
    db: Db,
    code: string,
): Promise<StoreRow> {
    const store = await db
        .selectFrom('stores')
        .selectAll()
        .where('inviteCode', '=', code)
        .executeTakeFirst()
    if (!store)
        throw new Refusal(404, 'unknownInviteCode', {}, { field: 'code' })
    return store
}

export const joinStore: Handler<typeof staffRoutes.joinStore> = async (
    { code },
    context,
) => {
    const { db, now, today, caller } = context
    const store = await storeByInviteCode(db, code)
    context.changed.push([ownerOf(store.id), 'store'])
    const own = await membershipsOfUser(db, caller.id)
    if (
        own.some(
            ({ storeId, leftAt }) =>
                storeId === store.id && (leftAt === null || leftAt >= today),
        )
    ) {
        throw new Refusal(409, 'alreadyMember')
    }
    refuseAtLimit(own.length, MAX_MEMBERSHIPS_PER_USER)
    const { count } = await db
        .selectFrom('memberships')
        .select(db.fn.countAll<number>().as('count'))
        .where('storeId', '=', store.id)
        .executeTakeFirstOrThrow()
    refuseAtLimit(count, MAX_MEMBERS_PER_STORE)

    await spendQuota(context, {
        kind: 'join',
        holder: caller.id,
        limit: MAX_JOINS_A_DAY,
    })
    const { displayName } = await db
        .selectFrom('users')
        .select('displayName')
        .where('id', '=', caller.id)
        .executeTakeFirstOrThrow()
    // Someone who rejoins is known to the owner by their legal name.
    const name =
        own.findLast(({ storeId }) => storeId === store.id)?.name ?? displayName
    const id = newId()
    await db
        .insertInto('memberships')
        .values({
            id,
            storeId: store.id,
            userId: caller.id,
            name,
            listedName: name,
            fixedWeekdays: '[]',
            separateBusiness: 0,
            deletedExpiredCert: 0,
            createdAt: now,
        })
        .execute()
    await notify(context, {
        userId: store.ownerId,
        storeId: store.id,
        kind: 'joinRequested',
        params: { name },
        opens: 'member',
        subject: id,
    })
    return presentMembership(await memberById(db, id), [], today)
}

/** Removes a membership that holds no labour record, with the notices that lead to it. */
export async function dropMembership(
    db: Db,
    { id, storeId }: MembershipRow,
): Promise<void> {
    const { ownerId } = await storeById(db, storeId)
    await db
        .deleteFrom('notices')
        .where('userId', '=', ownerId)
        .where('subject', '=', id)
        .execute()
    await db.deleteFrom('memberships').where('id', '=', id).execute()
}

export async function declineApplicant(
    context: TxContext,
    member: MembershipRow,
): Promise<void> {
    await dropMembership(context.db, member)
    await notify(context, {
        ...member,
        kind: 'declined',
        opens: 'employeeHome',
    })
}

/** Takes back a hire who has no work and no sent stub. */
export async function dropHire(db: Db, member: MembershipRow): Promise<void> {
    const { id } = member
    await db
        .deleteFrom('recordChanges')
        .where(
            'recordId',
            'in',
            db
                .selectFrom('clockRecords')
                .select('id')
                .where('membershipId', '=', id)
                .where('sessionId', 'is', null),
        )
        .execute()
    await db
        .updateTable('requests')
        .set({ substituteMembershipId: null })
        .where('storeId', '=', member.storeId)
        .where('substituteMembershipId', '=', id)
        .execute()
    for (const table of [
        'correctionRequests',
        'allowedPhones',
        'slotAnswers',
        'payStubs',
        'releasedShifts',
        'requests',
        'shifts',
        'documents',
        'payTerms',
    ] as const)
        await db.deleteFrom(table).where('membershipId', '=', id).execute()
    await db
        .deleteFrom('clockRecords')
        .where('membershipId', '=', id)
        .where('sessionId', 'is', null)
        .execute()
    await dropMembership(db, member)
}
