import {
    SalesInput,
    type SalesEntry,
    type SalesFigures,
    type salesRoutes,
} from '@staff/core/contract/sales'
import { netSales } from '@staff/core/stores/sales'
import type { DayRange } from '@staff/core/time/interval'
import { firstDayOf, lastDayOf } from '@staff/core/time/seoul'
import { sumOf } from '@staff/core/utils/lists'
import type { z } from 'zod'
import type { Db } from '../../db/database'
import type { SalesEntryRow } from '../../db/tables/sales'
import type { Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { ownedStores } from '../../queries/stores'

const withNet = (row: SalesEntryRow): SalesEntry => ({
    ...row,
    net: netSales(row),
})

export async function salesIn(
    db: Db,
    storeIds: readonly string[],
    { first, last }: DayRange,
): Promise<SalesEntry[]> {
    if (storeIds.length === 0) return []
    const rows = await db
        .selectFrom('salesEntries')
        .selectAll()
        .where('storeId', 'in', storeIds)
        .where('date', '>=', first)
        .where('date', '<=', last)
        .orderBy('date')
        .orderBy('storeId')
        .execute()
    return rows.map(withNet)
}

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

async function checkUnchanged(
    db: Db,
    { storeId, date }: SalesEntryRow,
    seen: z.output<typeof SalesInput> | null,
): Promise<void> {
    const stored = await db
        .selectFrom('salesEntries')
        .selectAll()
        .where('storeId', '=', storeId)
        .where('date', '=', date)
        .executeTakeFirst()
    if (
        SalesInput.keyof().options.some(
            (amount) => stored?.[amount] !== seen?.[amount],
        )
    )
        throw new Refusal(409, 'salesChanged')
}

export const salesHandlers: Handlers<typeof salesRoutes> = {
    sales: async ({ month }, context) => {
        const stores = await ownedStores(context)
        const storeIds = stores.map(({ id }) => id)
        const entries = await salesIn(context.db, storeIds, {
            first: firstDayOf(month),
            last: lastDayOf(month),
        })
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

    saveSales: async ({ seen, ...entry }, { db, today }) => {
        if (seen !== undefined) await checkUnchanged(db, entry, seen)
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
