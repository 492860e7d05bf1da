import type { ParsedInput, Route, RouteTable } from '@staff/core/contract/route'
import type { Language } from '@staff/core/i18n/language'
import type { Day, Instant } from '@staff/core/time/seoul'
import type { FastifyRequest } from 'fastify'
import type { z } from 'zod'
import type { Db } from '../db/database'
import type { Settings } from '../settings'
import type { Change, ChangeFeed } from './changeFeed'
import type { Services } from './services'

export interface Caller {
    readonly id: string
    readonly tokenHash: string
}

export interface Scope {
    readonly storeId: string
    readonly isOwner: boolean
    /** The workers whom the call's ids are about. */
    readonly userIds: readonly string[]
}

/** A transaction, or the read connection, and the time at which it acts. */
export interface ReadContext {
    readonly db: Db
    readonly now: Instant
}

export interface TxContext extends ReadContext {
    /** What open apps are told once the transaction is committed. */
    readonly changed: Change[]
}

/** Runs work in a transaction, and then publishes what it changed. */
export async function transact<Result>(
    { database, feed }: Services,
    work: (db: Db, changed: Change[]) => Promise<Result>,
): Promise<Result> {
    const changed: Change[] = []
    const result = await database.write((db) => work(db, changed))
    feed.publish(changed)
    return result
}

export interface Context extends TxContext {
    readonly today: Day
    readonly caller: Caller
    /** The store that the call's ids belong to; null when it has no ids. */
    readonly scope: Scope | null
    readonly language: Language
    readonly settings: Settings
    /** For headers, and for an upload's bytes in `body`. */
    readonly request: FastifyRequest
    readonly feed: ChangeFeed
    /** For a heavy route, whose own `db` only reads: one transaction, with the call's locks held. */
    readonly write: <Result>(
        work: (context: Context) => Promise<Result>,
    ) => Promise<Result>
}

/** A public or a display's route has no caller and no transaction, so it may wait on the network. */
export interface PublicContext extends Services {
    readonly language: Language
    readonly request: FastifyRequest
}

/** Every route but those, a GET or a heavy one runs in one transaction, with its locks held. */
export type Handler<R extends Route> = (
    input: ParsedInput<R>,
    context: R['access'] extends 'public' | 'display' ? PublicContext : Context,
) => Promise<z.input<R['reply']>>

export type Handlers<Table extends RouteTable> = {
    readonly [Name in keyof Table]: Handler<Table[Name]>
}
