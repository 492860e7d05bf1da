import { sql } from 'kysely'
import type { Database } from '../db/database'
import { openDatabase } from '../storage/open'

/** Every row of every table, in a form that is equal on SQLite and PostgreSQL. */
export async function contentsOf({
    read,
}: Database): Promise<Record<string, Set<string>>> {
    const empty = await openDatabase('memory')
    const tables = await empty.read.introspection.getTables()
    await empty.close()
    const contents: Record<string, Set<string>> = {}
    for (const { name } of tables) {
        const { rows } = await sql`select * from ${sql.id(name)}`.execute(read)
        contents[name] = new Set(rows.map((row) => JSON.stringify(row)))
    }
    return contents
}
