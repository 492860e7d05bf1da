import type { ParsedInput, Route, RouteTable } from '@staff/core/contract/route'
import type { Language } from '@staff/core/i18n/language'
import type { Day, Instant } from '@staff/core/time/seoul'
import type { FastifyRequest } from 'fastify'
import type { z } from 'zod'
import type { Db } from '../db/database'
import type { Settings } from '../settings'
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
export interface TxContext {
    readonly db: Db
    readonly now: Instant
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
}

/** A public route has no caller and no transaction, so it may wait on the network. */
export interface PublicContext extends Services {
    readonly language: Language
}

/** Every route but a GET or a public one runs in one transaction, with its locks held. */
export type Handler<R extends Route> = (
    input: ParsedInput<R>,
    context: R['access'] extends 'public' ? PublicContext : Context,
) => Promise<z.input<R['reply']>>

export type Handlers<Table extends RouteTable> = {
    readonly [Name in keyof Table]: Handler<Table[Name]>
}
