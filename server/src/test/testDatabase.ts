import { performance } from 'node:perf_hooks'
import { afterAll } from '@jest/globals'
import { sql } from 'kysely'
import type { Database, Db } from '../db/database'
import { postgresDatabase } from '../db/postgres'
import { openSqliteFile, sqliteDatabase } from '../db/sqlite'
import { newId } from '../db/values'
import { migrate } from '../storage/migrate'
import { openDatabase } from '../storage/open'

/** Set by `npm run test:postgres`. */
export const postgresUrl = process.env.TEST_DATABASE_URL

/** The URL of a database in the test cluster, which is made if it is not there. */
async function databaseUrl(clusterUrl: string, name: string): Promise<string> {
    const cluster = postgresDatabase(clusterUrl)
    const { rows } =
        await sql`select 1 from pg_database where datname = ${name}`.execute(
            cluster.read,
        )
    if (rows.length === 0)
        await sql`create database ${sql.id(name)} template template0`.execute(
            cluster.read,
        )
    await cluster.close()
    const url = new URL(clusterUrl)
    url.pathname = name
    return url.href
}

export const newPostgresUrl = (clusterUrl: string): Promise<string> =>
    databaseUrl(clusterUrl, `test_${newId().replaceAll('-', '')}`)

/** In one statement, since foreign keys are checked at its end. */
async function deleteAllRows(db: Db): Promise<void> {
    const { rows } = await sql<{ name: string }>`
        select tablename as name from pg_tables
        where schemaname = current_schema() and tablename !~ '^(formats|kysely)'
    `.execute(db)
    const deletions = rows.map(
        ({ name }) =>
            sql`${sql.id(name + 'Rows')} as (delete from ${sql.id(name)})`,
    )
    await sql`with ${sql.join(deletions)} select 1`.execute(db)
}

const unused: { url: string; pool: Database }[] = []
const worker = `test_${process.pid}_${performance.timeOrigin.toFixed()}`
let opened = 0

afterAll(async () => {
    for (const { pool } of unused.splice(0)) await pool.close()
})

/** A new database with new connections costs more than most tests, so a worker's tests take turns on one. */
async function emptyPostgres(clusterUrl: string): Promise<Database> {
    const reused = unused.pop()
    const url =
        reused?.url ?? (await databaseUrl(clusterUrl, `${worker}_${opened++}`))
    const pool = reused?.pool ?? (await openDatabase({ url }))
    const listener = postgresDatabase(url)
    return {
        ...pool,
        listen: listener.listen,
        close: async () => {
            await listener.close()
            await deleteAllRows(pool.read)
            unused.push({ url, pool })
        },
    }
}

let migratedFile: Buffer | undefined

/** Migrates once, and then makes copies. */
async function emptySqlite(): Promise<Database> {
    if (!migratedFile) {
        const file = openSqliteFile(':memory:')
        await migrate(sqliteDatabase(file))
        migratedFile = file.serialize()
    }
    return sqliteDatabase(openSqliteFile(migratedFile))
}

export const openTestDatabase = (): Promise<Database> =>
    postgresUrl ? emptyPostgres(postgresUrl) : emptySqlite()
