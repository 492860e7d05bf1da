import { sql } from 'kysely'
import type { Database, Db } from '../db/database'
import { firstFormat } from './format1/index'
import { isPostgres, lock } from '../db/postgres'

/** One script for each format, in SQL that both databases read alike. Released ones never change. */
const migrations = [firstFormat]

export const FORMAT = migrations.length

export async function storedFormat(db: Db): Promise<number> {
    const found = await (
        isPostgres(db)
            ? sql`select 1 where to_regclass('formats') is not null`
            : sql`select 1 from sqlite_schema where name = 'formats'`
    ).execute(db)
    if (found.rows.length === 0) return 0
    const { rows } = await sql<{
        version: number
    }>`select max(version) as version from formats`.execute(db)
    return rows[0]?.version ?? 0
}

export async function migrate(database: Database): Promise<void> {
    await database.write(async (db) => {
        await lock(db, ['migration'])
        const stored = await storedFormat(db)
        if (stored > FORMAT) {
            throw new Error(
                `The database is in format ${stored}, from a newer release; this one reads up to format ${FORMAT}. Nothing was changed. Upgrade part-time-staff.`,
            )
        }
        for (const [index, script] of migrations.slice(stored).entries()) {
            for (const statement of script
                .split(';')
                .filter((part) => part.trim())) {
                await sql.raw(statement).execute(db)
            }
            await sql`insert into formats values (${sql.lit(stored + index + 1)})`.execute(
                db,
            )
        }
    })
}
