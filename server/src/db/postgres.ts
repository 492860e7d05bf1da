import { Kysely, PostgresAdapter, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import type { Database, Db } from './database'
import type { Tables } from './tables/index'

const DEADLOCK = '40P01'
const MAX_ATTEMPTS = 3
const CONNECT_TIMEOUT = 5000

export function postgresDatabase(connectionString: string): Database {
    const types = new pg.TypeOverrides()
    // Times, won and sums all fit a double; pg would return them as text.
    types.setTypeParser(pg.types.builtins.INT8, Number)
    types.setTypeParser(pg.types.builtins.NUMERIC, Number)
    const pool = new pg.Pool({
        connectionString,
        types,
        connectionTimeoutMillis: CONNECT_TIMEOUT,
    })
    // Unheard, a dropped connection ends the process. The query on it fails by itself.
    const ignore = (): void => undefined
    pool.on('error', ignore).on('connect', (client) =>
        client.on('error', ignore),
    )
    const read = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) })

    async function write<Result>(
        work: (db: Db) => Promise<Result>,
        attempt = 1,
    ): Promise<Result> {
        try {
            return await read.transaction().execute(work)
        } catch (error) {
            const isDeadlock =
                error instanceof pg.DatabaseError && error.code === DEADLOCK
            if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error
            return write(work, attempt + 1)
        }
    }

    let listening: pg.Client | undefined
    // A channel belongs to the database, which several installations can share by schema.
    const channel = "'staff_' || md5(current_schema())"

    async function listen(
        onText: (text: string) => void,
        onLost: () => void,
    ): Promise<void> {
        const client = new pg.Client({
            connectionString,
            connectionTimeoutMillis: CONNECT_TIMEOUT,
            keepAlive: true,
        })
        listening = client
        client
            .on('error', ignore)
            .on('end', onLost)
            .on('notification', ({ payload = '' }) => {
                onText(payload)
            })
        await client.connect()
        const { rows } = await client.query<{ name: string }>(
            `select ${channel} as name`,
        )
        await client.query(
            `listen ${client.escapeIdentifier(rows[0]?.name ?? '')}`,
        )
    }

    return {
        read,
        write,
        listen,
        broadcast: async (text) => {
            await sql`select pg_notify(${sql.raw(channel)}, ${text})`.execute(
                read,
            )
        },
        close: async () => {
            await listening?.end()
            await read.destroy()
        },
    }
}

export const isPostgres = (db: Db): boolean =>
    db.getExecutor().adapter instanceof PostgresAdapter

/**
 * Holds a lock on each id until the transaction ends, across processes.
 * SQLite has one writer at a time, so it needs none.
 */
export async function lock(db: Db, ids: readonly string[]): Promise<void> {
    if (!isPostgres(db)) return
    await sql`select pg_advisory_xact_lock(hashtextextended(id, 0)) from unnest(${ids}::text[]) as id`.execute(
        db,
    )
}
