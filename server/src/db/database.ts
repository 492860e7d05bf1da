import type { Kysely } from 'kysely'
import type { Tables } from './tables/index'

export type Db = Kysely<Tables>

export interface Database {
    /** For reads. Using it inside `write` would hang on SQLite's one connection. */
    readonly read: Db
    /**
     * Runs work in a transaction, and resolves once that is on disk.
     * The work may run again after a deadlock, and must not wait on the network.
     */
    readonly write: <Result>(
        work: (db: Db) => Promise<Result>,
    ) => Promise<Result>
    readonly close: () => Promise<void>
}
