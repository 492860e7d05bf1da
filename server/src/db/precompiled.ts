import type { Compilable, CompiledQuery } from 'kysely'
import type { Db } from './database'
import { isPostgres } from './postgres'

/** Stands in for the arguments while a query is built. Each reads as a symbol, on which arithmetic throws. */
const slots = new Proxy({}, { get: (_, name) => Symbol(String(name)) })

interface Plan<Args, Row> {
    readonly compiled: CompiledQuery<Row>
    /** One for each bound value. */
    readonly readers: readonly ((args: Args) => unknown)[]
}

const planOf = <Args, Row>(compiled: CompiledQuery<Row>): Plan<Args, Row> => ({
    compiled,
    readers: compiled.parameters.map((value) => {
        if (typeof value !== 'symbol') return () => value
        const name = value.description as keyof Args
        return (args) => args[name]
    }),
})

/**
 * A query that is built once for each dialect. Building costs Kysely more than
 * running costs SQLite, which matters in signing in and clocking, and nowhere else.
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
