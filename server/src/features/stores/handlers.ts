import {
    MAX_STORES_PER_OWNER,
    type Store,
    type storeRoutes,
} from '@staff/core/contract/stores'
import { FROM_THE_START } from '@staff/core/time/dated'
import type { Db } from '../../db/database'
import type { StoreRow } from '../../db/tables/staff'
import { flag, newId } from '../../db/values'
import type { Context, Handlers } from '../../http/context'
import { Refusal, refuseAtLimit } from '../../http/refusal'
import { ownedStores, presentStore, storeById } from '../../queries/stores'
import { newInviteCode, newQrSecret } from './secrets'

export async function changeStore(
    context: Context,
    id: string,
    changes: Partial<StoreRow>,
): Promise<Store> {
    const store = await context.db
        .updateTable('stores')
        // A call may change nothing, and SQL needs something to set.
        .set((row) => ({ name: row.ref('name'), ...changes }))
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow()
    return presentStore(context, store)
}

/** Moving the week after a stub is sent could pay a week twice, or not at all. */
async function checkWeekCanMove(
    db: Db,
    storeId: string,
    weekStartDay: number,
): Promise<void> {
    if ((await storeById(db, storeId)).weekStartDay === weekStartDay) return
    const sent = await db
        .selectFrom('payStubs')
        .select('id')
        .where('storeId', '=', storeId)
        .where('sentAt', 'is not', null)
        .limit(1)
        .executeTakeFirst()
    if (sent)
        throw new Refusal(409, 'weekStartLocked', {}, { field: 'weekStartDay' })
}

export const storeHandlers: Handlers<typeof storeRoutes> = {
    createStore: async (
        { fivePlusStaff, graceBeforeMin, graceAfterMin, ...details },
        context,
    ) => {
        const { db, now, today, caller } = context
        refuseAtLimit((await ownedStores(context)).length, MAX_STORES_PER_OWNER)
        const store: StoreRow = {
            ...details,
            id: newId(),
            ownerId: caller.id,
            qrEnabled: 0,
            qrSecret: newQrSecret(),
            inviteCode: await newInviteCode(db),
            createdAt: now,
        }
        await db.insertInto('stores').values(store).execute()
        await db
            .insertInto('storeSizes')
            .values({
                storeId: store.id,
                from: today,
                fivePlusStaff: flag(fivePlusStaff),
            })
            .execute()
        if (graceBeforeMin + graceAfterMin > 0)
            await db
                .insertInto('storeGraces')
                .values({
                    storeId: store.id,
                    from: FROM_THE_START,
                    graceBeforeMin,
                    graceAfterMin,
                })
                .execute()
        return presentStore(context, store)
    },

    updateStore: async ({ storeId, ...changes }, context) => {
        if (changes.weekStartDay !== undefined)
            await checkWeekCanMove(context.db, storeId, changes.weekStartDay)
        return changeStore(context, storeId, changes)
    },

    renewInviteCode: async ({ storeId }, context) =>
        changeStore(context, storeId, {
            inviteCode: await newInviteCode(context.db),
        }),
}
