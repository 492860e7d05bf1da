import type {
    SalesEntry,
    SalesFigures,
    salesRoutes,
} from '@staff/core/contract/sales'
import { netSales } from '@staff/core/stores/sales'
import { firstDayOf, lastDayOf } from '@staff/core/time/seoul'
import { sumOf } from '@staff/core/utils/lists'
import type { SalesEntryRow } from '../../db/tables/sales'
import type { Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { ownedStores } from '../../queries/stores'

const withNet = (row: SalesEntryRow): SalesEntry => ({
    ...row,
    net: netSales(row),
})

function totalOf(entries: readonly SalesEntry[]): SalesFigures {
    const sum = (figure: keyof SalesFigures): number =>
        sumOf(entries, (entry) => entry[figure])
    return {
        gross: sum('gross'),
        refunds: sum('refunds'),
        card: sum('card'),
        cash: sum('cash'),
        net: sum('net'),
    }
}

export const salesHandlers: Handlers<typeof salesRoutes> = {
    sales: async ({ month }, context) => {
        const stores = await ownedStores(context)
        const storeIds = stores.map(({ id }) => id)
        const rows =
            storeIds.length === 0
                ? []
                : await context.db
                      .selectFrom('salesEntries')
                      .selectAll()
                      .where('storeId', 'in', storeIds)
                      .where('date', '>=', firstDayOf(month))
                      .where('date', '<=', lastDayOf(month))
                      .orderBy('date')
                      .orderBy('storeId')
                      .execute()
        const entries = rows.map(withNet)
        const dates = new Set(entries.map(({ date }) => date))
        return {
            entries,
            total: totalOf(entries),
            byDate: Array.from(dates, (date) => ({
                date,
                ...totalOf(entries.filter((entry) => entry.date === date)),
            })),
            byStore: stores.map(({ id, name }) => ({
                storeId: id,
                name,
                ...totalOf(entries.filter((entry) => entry.storeId === id)),
            })),
        }
    },

    saveSales: async (entry, { db, today }) => {
        if (entry.date > today)
            throw new Refusal(409, 'salesInFuture', {}, { field: 'date' })
        await db
            .insertInto('salesEntries')
            .values(entry)
            .onConflict((conflict) =>
                conflict.columns(['storeId', 'date']).doUpdateSet(entry),
            )
            .execute()
        return withNet(entry)
    },

    deleteSales: async ({ storeId, date }, { db }) => {
        await db
            .deleteFrom('salesEntries')
            .where('storeId', '=', storeId)
            .where('date', '=', date)
            .execute()
        return {}
    },
}
