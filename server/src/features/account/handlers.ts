import type { accountRoutes } from '@staff/core/contract/account'
import { ownerOf } from '../../http/changeFeed'
import type { Handlers } from '../../http/context'
import { membershipsOfUser, presentMembership } from '../../queries/members'
import { ownedStores, presentStore } from '../../queries/stores'
import { currentRates, withTerms } from '../../queries/terms'
import { deleteAccount } from './deletion'

export const accountHandlers: Handlers<typeof accountRoutes> = {
    deleteAccount,

    me: async (_input, context) => {
        const { db, caller, today } = context
        const user = await db
            .selectFrom('users')
            .selectAll()
            .where('id', '=', caller.id)
            .executeTakeFirstOrThrow()
        const stores = []
        for (const store of await ownedStores(context))
            stores.push(await presentStore(context, store))
        const memberships = await db
            .selectFrom('memberships')
            .innerJoin('stores', 'stores.id', 'memberships.storeId')
            .selectAll('memberships')
            .select(['stores.name as storeName', 'weekStartDay', 'qrEnabled'])
            .where('userId', '=', caller.id)
            .orderBy('memberships.id')
            .execute()
        return {
            user,
            stores,
            minimumWages: [...(await currentRates(db)).minimumWage],
            memberships: (await withTerms(db, memberships)).map((row) => ({
                ...presentMembership(row, row.terms, today),
                qrEnabled: Boolean(row.qrEnabled),
            })),
        }
    },

    updateMe: async (changes, { db, caller, changed }) => {
        // Every launch sends the push token, which no screen shows.
        if (changes.displayName !== undefined || changes.phone !== undefined) {
            changed.push([caller.id, 'store'])
            for (const { storeId } of await membershipsOfUser(db, caller.id))
                changed.push([ownerOf(storeId), 'store'])
        }
        return (
            db
                .updateTable('users')
                // A call may change nothing, and SQL needs something to set.
                .set((row) => ({ phone: row.ref('phone'), ...changes }))
                .where('id', '=', caller.id)
                .returningAll()
                .executeTakeFirstOrThrow()
        )
    },
}
