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
    /** Sends a short text to every process on this database, this one included. All hear the texts in one order. */
    readonly broadcast: (text: string) => Promise<void>
    /** Resolves once broadcasts are heard. After `onLost`, none is until this is called again. */
    readonly listen: (
        onText: (text: string) => void,
        onLost: () => void,
    ) => Promise<void>
    readonly close: () => Promise<void>
}
