import { sql } from 'kysely'
import type { Db } from '../db/database'

/** Runs statements in SQL that both databases read alike. None may hold a semicolon of its own. */
export async function runScript(db: Db, script: string): Promise<void> {
    for (const statement of script.split(';'))
        if (statement.trim()) await sql.raw(statement).execute(db)
}
