import type { Compilable, CompiledQuery } from 'kysely'
import type { Db } from './database'
import { isPostgres } from './postgres'

const SLOT = '\0slot:'

/** Stands in for the arguments while a query is built: each reads as a marker of its own name. */
const slots = new Proxy({}, { get: (_, name) => SLOT + String(name) })

const isSlot = (value: unknown): value is string =>
    typeof value === 'string' && value.startsWith(SLOT)

/**
 * A query that is built once for each dialect. Building costs Kysely more than
 * running costs SQLite, which matters on the path of every request and press.
 * `build` may only hand its arguments on as values: no arithmetic, branching or spreading.
 */
export function precompiled<Args extends object, Row>(
    build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
    const byDialect = new Map<boolean, CompiledQuery<Row>>()
    return async (db, args) => {
        const dialect = isPostgres(db)
        let query = byDialect.get(dialect)
        if (!query) {
            query = build(db, slots as Args).compile()
            byDialect.set(dialect, query)
        }
        const parameters = query.parameters.map((value) =>
            isSlot(value)
                ? args[value.slice(SLOT.length) as keyof Args]
                : value,
        )
        return (await db.executeQuery<Row>({ ...query, parameters })).rows
    }
}
