// Deleting an account removes the person, and keeps the labour records that a store must hold.
import type { accountRoutes } from '@staff/core/contract/account'
import { stateOn } from '@staff/core/staff/employment'
import type { Db } from '../../db/database'
import { lock } from '../../db/postgres'
import type { MembershipRow, StoreRow } from '../../db/tables/staff'
import { ownerOf, staffOf } from '../../http/changeFeed'
import type { Context, Handler } from '../../http/context'
import { Refusal } from '../../http/refusal'
import {
    DELETED_PREFIX,
    membershipsOfUser,
    membersOf,
} from '../../queries/members'
import { closedCode, ownedStores, storeById } from '../../queries/stores'
import { notify } from '../inbox/notify'
import { workWithNoStub } from '../payroll/unsentWork'
import { queueUnlink } from '../signIn/unlink'
import { declineApplicant, dropMembership } from '../staff/joining'

/** The store stays, so that its former staff can still read their records and stubs. */
async function closeStore(context: Context, store: StoreRow): Promise<void> {
    const { db, today, caller } = context
    await lock(db, [store.id])
    const members = await membersOf(db, store.id)
    // With no owner, nobody could review their clock-ins or pay them.
    const isStaffed = members.some(
        ({ userId, joinedAt, leftAt }) =>
            userId !== caller.id &&
            joinedAt !== null &&
            (leftAt === null || leftAt > today),
    )
    if (isStaffed)
        throw new Refusal(409, 'staffStillEmployed', { storeName: store.name })
    const unpaid = await workWithNoStub(
        context,
        store.id,
        members.filter(({ userId }) => userId !== caller.id),
    )
    if (unpaid)
        throw new Refusal(409, 'stubsNotSent', {
            storeName: store.name,
            ...unpaid,
        })
    context.changed.push([staffOf(store.id), 'store'])
    await db.deleteFrom('displays').where('storeId', '=', store.id).execute()
    for (const member of members.filter(({ joinedAt }) => joinedAt === null))
        await declineApplicant(context, member)
    await db
        .deleteFrom('salesEntries')
        .where('storeId', '=', store.id)
        .execute()
    await db
        .updateTable('stores')
        .set({ inviteCode: closedCode(store.id), qrEnabled: 0 })
        .where('id', '=', store.id)
        .execute()
}

async function forgetPrivateData(db: Db, membershipId: string): Promise<void> {
    const erase = db.updateTable('clockRecords').set({ lat: null, lng: null })
    const sessions = db
        .selectFrom('workSessions')
        .where('membershipId', '=', membershipId)
    for (const half of ['inRecordId', 'outRecordId'] as const) {
        await erase
            .where('id', 'in', sessions.select(half).$castTo<{ id: string }>())
            .execute()
    }
    await erase
        .where('membershipId', '=', membershipId)
        .where('sessionId', 'is', null)
        .execute()
    // A contract is a labour record. The other documents are the worker's own.
    await db
        .deleteFrom('documents')
        .where('membershipId', '=', membershipId)
        .where('type', '!=', 'contract')
        .execute()
}

/** Deleting an account is no resignation, and the last day changes the pay. So the owner sets that. */
async function leave(context: Context, member: MembershipRow): Promise<void> {
    const { db, today } = context
    const { ownerId } = await storeById(db, member.storeId)
    const state = stateOn(member, today)
    context.changed.push([ownerOf(member.storeId), 'store'])
    if (state === 'pending') return dropMembership(db, member)
    await forgetPrivateData(db, member.id)
    if (state === 'left') return
    await notify(context, {
        userId: ownerId,
        storeId: member.storeId,
        kind: 'accountDeleted',
        params: { name: member.name },
        opens: 'member',
        subject: member.id,
    })
}

export const deleteAccount: Handler<
    typeof accountRoutes.deleteAccount
> = async (_input, context) => {
    const { db, caller } = context
    for (const store of await ownedStores(context))
        await closeStore(context, store)
    for (const member of await membershipsOfUser(db, caller.id))
        await leave(context, member)

    for (const table of [
        'signIns',
        'notices',
        'idempotencyKeys',
        'phones',
    ] as const)
        await db.deleteFrom(table).where('userId', '=', caller.id).execute()
    const { identity } = await db
        .selectFrom('users')
        .select('identity')
        .where('id', '=', caller.id)
        .executeTakeFirstOrThrow()
    await queueUnlink(context, identity)
    // Records still refer to the row. Signing in again makes a new one.
    await db
        .updateTable('users')
        .set({
            identity: DELETED_PREFIX + caller.id,
            displayName: '',
            phone: null,
            pushToken: null,
        })
        .where('id', '=', caller.id)
        .execute()
    return {}
}
