import { inChunks } from '@staff/core/utils/lists'
import type { InsertObject } from 'kysely'
import { v7 } from 'uuid'
import type { Db } from './database'
import type { Tables } from './tables'

/** SQLite cannot bind a boolean. */
export type Flag = 0 | 1

export const flag = (value: boolean): Flag => (value ? 1 : 0)

/** Ordered by time, so that inserts land at the end of an index however long history grows. */
export const newId = (): string => v7()

// Well under the number of values that either database binds in one statement.
export const ROWS_PER_STATEMENT = 500

export async function insertRows<Table extends keyof Tables>(
    db: Db,
    table: Table,
    rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
    for (const chunk of inChunks(rows, ROWS_PER_STATEMENT))
        await db.insertInto(table).values(chunk).execute()
}
