import type { accountRoutes } from '@staff/core/contract/account'
import type { Handlers } from '../../http/context'
import { presentMembership } from '../../queries/members'
import { ownedStores, presentStore } from '../../queries/stores'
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
            memberships: memberships.map((row) => ({
                ...presentMembership(row, today),
                qrEnabled: Boolean(row.qrEnabled),
            })),
        }
    },

    updateMe: (changes, { db, caller }) =>
        db
            .updateTable('users')
            // A call may change nothing, and SQL needs something to set.
            .set((row) => ({ phone: row.ref('phone'), ...changes }))
            .where('id', '=', caller.id)
            .returningAll()
            .executeTakeFirstOrThrow(),
}
