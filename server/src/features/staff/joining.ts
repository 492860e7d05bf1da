import {
    MAX_MEMBERS_PER_STORE,
    MAX_MEMBERSHIPS_PER_USER,
    type staffRoutes,
} from '@staff/core/contract/staff'
import type { Db } from '../../db/database'
import type { MembershipRow, StoreRow } from '../../db/tables/staff'
import { newId } from '../../db/values'
import type { Handler, TxContext } from '../../http/context'
import { Refusal, refuseAtLimit } from '../../http/refusal'
import { notify } from '../inbox/notify'
import { memberById, presentMembership } from '../../queries/members'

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
    const own = await db
        .selectFrom('memberships')
        .select(['storeId', 'leftAt'])
        .where('userId', '=', caller.id)
        .execute()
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

    const { name } = await db
        .selectFrom('users')
        .select('displayName as name')
        .where('id', '=', caller.id)
        .executeTakeFirstOrThrow()
    const id = newId()
    await db
        .insertInto('memberships')
        .values({
            id,
            storeId: store.id,
            userId: caller.id,
            name,
            fixedWeekdays: '[]',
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
    return presentMembership(await memberById(db, id), today)
}

export const dropApplicant = (db: Db, id: string): Promise<unknown> =>
    db.deleteFrom('memberships').where('id', '=', id).execute()

export async function declineApplicant(
    context: TxContext,
    member: MembershipRow,
): Promise<void> {
    await dropApplicant(context.db, member.id)
    await notify(context, {
        ...member,
        kind: 'declined',
        opens: 'employeeHome',
    })
}
