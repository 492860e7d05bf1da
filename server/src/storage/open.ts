import { existsSync, mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import type { Database } from '../db/database'
import { migrate } from './migrate'
import { isPostgres, postgresDatabase } from '../db/postgres'
import { openSqliteFile, sqliteDatabase } from '../db/sqlite'

export const sqliteFileIn = (folder: string): string =>
    join(folder, 'staff.sqlite')

export function existingSqliteFile(folder: string): string {
    const file = sqliteFileIn(folder)
    if (!existsSync(file))
        throw new Error(`There is no database at ${file}. Check --data.`)
    return file
}

export type DatabaseLocation =
    { readonly url: string } | { readonly folder: string }

function connect(location: DatabaseLocation | 'memory'): Database {
    if (location === 'memory') return sqliteDatabase(openSqliteFile(':memory:'))
    if ('url' in location) return postgresDatabase(location.url)
    // Wages and documents are for this account's eyes only.
    mkdirSync(location.folder, { recursive: true, mode: 0o700 })
    return sqliteDatabase(openSqliteFile(sqliteFileIn(location.folder)))
}

export async function openDatabase(
    location: DatabaseLocation | 'memory',
): Promise<Database> {
    const database = connect(location)
    try {
        await migrate(database)
        // Only now, since it rewrites the header of a file that may have been refused.
        if (!isPostgres(database.read))
            await sql`pragma journal_mode = WAL`.execute(database.read)
        return database
    } catch (error) {
        await database.close()
        throw error
    }
}
