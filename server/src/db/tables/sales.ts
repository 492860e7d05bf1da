import type { Day } from '@staff/core/time/seoul'

export interface SalesEntryRow {
    storeId: string
    date: Day
    gross: number
    refunds: number
    card: number
    cash: number
}

export interface SalesTables {
    salesEntries: SalesEntryRow
}
