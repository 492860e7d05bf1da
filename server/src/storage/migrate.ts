import { Migrator, sql, type Migration } from 'kysely'
import type { Database, Db } from '../db/database'
import { isPostgres } from '../db/postgres'
import { firstFormat } from './format1/index'
import { toSecondFormat } from './format2'
import { recordStubFacts } from './format2/stubFacts'
import { runScript } from './runScript'

/** One for each format. Released ones never change. */
const formats: ((db: Db) => Promise<void>)[] = [
    (db) => runScript(db, firstFormat),
    toSecondFormat,
]

export const FORMAT = formats.length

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

/**
 * Format 1 was written before the migrator kept its own list, and an older release reads only
 * `formats`, so that table says which formats a database has.
 */
const formatMigration = (
    format: number,
    change: (db: Db) => Promise<void>,
): Migration => ({
    up: async (db: Db) => {
        if ((await storedFormat(db)) >= format) return
        await change(db)
        await sql`insert into formats values (${sql.lit(format)})`.execute(db)
    },
})

/** They run in the order of their names. A step that calls today's code needs today's tables, so it comes after every format. */
const migrations: Record<string, Migration> = {
    ...Object.fromEntries(
        formats.map((change, index) => [
            `format-${String(index + 1).padStart(3, '0')}`,
            formatMigration(index + 1, change),
        ]),
    ),
    'then-stub-facts': { up: recordStubFacts },
}

async function runMigrator(db: Db): Promise<void> {
    const stored = await storedFormat(db)
    if (stored > FORMAT) {
        throw new Error(
            `The database is in format ${stored}, from a newer release; this one reads up to format ${FORMAT}. Nothing was changed. Upgrade part-time-staff.`,
        )
    }
    const schema = isPostgres(db)
        ? await sql<{ name: string }>`select current_schema() as name`.execute(
              db,
          )
        : undefined
    const { error } = await new Migrator({
        db,
        provider: { getMigrations: () => Promise.resolve(migrations) },
        migrationTableSchema: schema?.rows[0]?.name,
        allowUnorderedMigrations: true,
    }).migrateToLatest()
    if (error)
        throw new Error(
            `The database could not be migrated. Nothing was changed. ${error instanceof Error ? error.message : ''}`,
            { cause: error },
        )
}

/** The migrator reads the catalogue before it takes its own lock, and that fails while another process changes a table. */
const runMigratorAlone = (pool: Db): Promise<void> =>
    pool.connection().execute(async (db) => {
        const key = sql`hashtext('migrate ' || current_schema())`
        await sql`select pg_advisory_lock(${key})`.execute(db)
        try {
            await runMigrator(db)
        } finally {
            await sql`select pg_advisory_unlock(${key})`.execute(db)
        }
    })

/** The migrator's last step commits with the newest format, or not at all. */
const isCurrent = async (db: Db): Promise<boolean> =>
    (await storedFormat(db)) === FORMAT

/** All or nothing. The migrator opens its own transaction on PostgreSQL, and none on SQLite. */
export async function migrate({ read, write }: Database): Promise<void> {
    if (await isCurrent(read)) return
    await (isPostgres(read) ? runMigratorAlone(read) : write(runMigrator))
}
