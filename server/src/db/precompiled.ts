import type { Compilable, CompiledQuery } from 'kysely'
import type { Db } from './database'
import { isPostgres } from './postgres'

const SLOT = '\0slot:'

/** Stands in for the arguments while a query is built: each reads as a marker of its own name. */
const slots = new Proxy({}, { get: (_, name) => SLOT + String(name) })

const isSlot = (value: unknown): value is string =>
    typeof value === 'string' && value.startsWith(SLOT)

interface Plan<Args, Row> {
    readonly compiled: CompiledQuery<Row>
    /** One for each bound value. */
    readonly readers: readonly ((args: Args) => unknown)[]
}

const planOf = <Args, Row>(compiled: CompiledQuery<Row>): Plan<Args, Row> => ({
    compiled,
    readers: compiled.parameters.map((value) => {
        if (!isSlot(value)) return () => value
        const name = value.slice(SLOT.length) as keyof Args
        return (args) => args[name]
    }),
})

/**
 * A query that is built once for each dialect. Building costs Kysely more than
 * running costs SQLite, which matters on the path of every request and press.
 * `build` may only hand its arguments on as values: no arithmetic, branching or spreading.
 */
export function precompiled<Args extends object, Row>(
    build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
    const byDialect = new Map<boolean, Plan<Args, Row>>()
    return async (db, args) => {
        const dialect = isPostgres(db)
        let plan = byDialect.get(dialect)
        if (!plan) {
            plan = planOf(build(db, slots as Args).compile())
            byDialect.set(dialect, plan)
        }
        const { query, sql, queryId } = plan.compiled
        const parameters = plan.readers.map((read) => read(args))
        return (await db.executeQuery<Row>({ query, sql, queryId, parameters }))
            .rows
    }
}
