import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import type { Database } from './database'
import { migrate } from './migrate'
import { postgresDatabase } from './postgres'
import { openSqliteFile, sqliteDatabase } from './sqlite'

export const sqliteFileIn = (folder: string): string =>
    join(folder, 'staff.sqlite')

export type DatabaseLocation =
    { readonly url: string } | { readonly folder: string } | 'memory'

function connect(location: DatabaseLocation): Database {
    if (location === 'memory') return sqliteDatabase(openSqliteFile(':memory:'))
    if ('url' in location) return postgresDatabase(location.url)
    // Wages and documents are for this account's eyes only.
    mkdirSync(location.folder, { recursive: true, mode: 0o700 })
    return sqliteDatabase(openSqliteFile(sqliteFileIn(location.folder)))
}

export async function openDatabase(
    location: DatabaseLocation,
): Promise<Database> {
    const database = connect(location)
    try {
        await migrate(database)
        return database
    } catch (error) {
        await database.close()
        throw error
    }
}
