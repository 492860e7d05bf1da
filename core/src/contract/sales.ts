import { z } from 'zod'
import { DayField, Id, MonthField, orBlank, wholeNumber } from './fields'
import { Done, type RouteTable } from './route'

const Amount = wholeNumber(0, 10_000_000_000)
const AmountOrZero = orBlank(Amount).transform((amount) => amount ?? 0)

/** Card and cash need not add up to net: delivery apps and vouchers pay in other ways. */
export const SalesInput = z.object({
    gross: Amount,
    refunds: AmountOrZero,
    card: AmountOrZero,
    cash: AmountOrZero,
})

export const SalesFigures = z.object({
    gross: z.number(),
    refunds: z.number(),
    card: z.number(),
    cash: z.number(),
    net: z.number(),
})
export type SalesFigures = z.infer<typeof SalesFigures>

export const SalesEntry = SalesFigures.extend({ storeId: Id, date: z.string() })
export type SalesEntry = z.infer<typeof SalesEntry>

export const MonthSales = z.object({
    total: SalesFigures,
    /** The dates that have an entry, oldest first, with the stores combined. */
    byDate: z.array(SalesFigures.extend({ date: z.string() })),
    byStore: z.array(SalesFigures.extend({ storeId: Id, name: z.string() })),
    entries: z.array(SalesEntry),
})
export type MonthSales = z.infer<typeof MonthSales>

const entryKey = { storeId: Id, date: DayField }

export const salesRoutes = {
    sales: {
        method: 'GET',
        path: '/sales',
        access: 'owner',
        summary: "A month's sales at one store, or at all of the caller's",
        input: z.object({ month: MonthField, storeId: Id.optional() }),
        reply: MonthSales,
    },
    saveSales: {
        method: 'POST',
        path: '/sales',
        access: 'owner',
        summary:
            "Enter a store's sales for a date, replacing any earlier entry",
        input: SalesInput.extend({
            ...entryKey,
            /** The entry that the form began from, or null for none. If it has changed since, nothing is saved. */
            seen: SalesInput.nullable().optional(),
        }),
        reply: SalesEntry,
    },
    deleteSales: {
        method: 'DELETE',
        path: '/sales',
        access: 'owner',
        summary: "Delete a store's sales for a date",
        input: z.object(entryKey),
        reply: Done,
    },
} as const satisfies RouteTable
