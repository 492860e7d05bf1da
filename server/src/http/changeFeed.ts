// Tells open apps what has changed. A change is stamped as it is heard, and every process hears
// the changes in one order, so a cursor from one process holds on the others.
import type { Topic } from '@staff/core/contract/route'
import type { ReplyOf } from '@staff/core/contract/routes'
import { MINUTE, SECOND } from '@staff/core/time/seoul'
import { inChunks } from '@staff/core/utils/lists'
import type { Database } from '../db/database'

/** A user, or all who have one role at a store. */
export type Audience = string

export const ownerOf = (storeId: string): Audience => `owner:${storeId}`

export const staffOf = (storeId: string): Audience => `staff:${storeId}`

export type Change = readonly [Audience, Topic]

type News = ReplyOf<'changes'>

/** An app that has been away for longer loads everything again. */
const REMEMBERED_FOR = 5 * MINUTE
/** An app that has just started loaded its screens within this time. */
const STARTING_TIME = 10 * SECOND
/** A PostgreSQL notification holds 8,000 bytes. */
const CHANGES_PER_BROADCAST = 100

export class ChangeFeed {
    readonly #database: Database
    /** Audiences are in the order of their last change. */
    readonly #stamps = new Map<
        Audience,
        { last: number; topics: Map<Topic, number> }
    >()
    readonly #waiters = new Map<Audience, Set<() => void>>()
    readonly #unsent = new Map<string, Change>()
    #isSending = false
    #isClosed = false
    #listening: Promise<void> | undefined
    /** What changed up to this stamp is not known. */
    #floor = 0
    #latest = 0

    constructor(database: Database) {
        this.#database = database
    }

    /** Call it after the commit. Changes that come together go out together. */
    publish(changes: readonly Change[]): void {
        for (const change of changes)
            this.#unsent.set(change[0] + change[1], change)
        if (this.#isSending || this.#unsent.size === 0) return
        this.#isSending = true
        void this.#send()
    }

    /** Resolves once something has changed for the audiences since the cursor, or `hold` is over. */
    async wait(
        audiences: readonly Audience[],
        after: number | undefined,
        hold: Promise<void>,
    ): Promise<News> {
        await this.#listen()
        const news = this.#since(audiences, after)
        if (news.topics.length > 0 || after === undefined || this.#isClosed)
            return news
        let wake = (): void => undefined
        const woken = new Promise<void>((resolve) => (wake = resolve))
        for (const audience of audiences)
            this.#waiters.set(
                audience,
                (this.#waiters.get(audience) ?? new Set<() => void>()).add(
                    wake,
                ),
            )
        await Promise.race([woken, hold])
        for (const audience of audiences) {
            const waiters = this.#waiters.get(audience)
            waiters?.delete(wake)
            if (waiters?.size === 0) this.#waiters.delete(audience)
        }
        return this.#since(audiences, news.cursor)
    }

    /** Answers all who wait, so that the server can stop. */
    close(): void {
        this.#isClosed = true
        this.#wakeAll()
    }

    async #send(): Promise<void> {
        await new Promise(setImmediate)
        while (this.#unsent.size > 0) {
            const changes = [...this.#unsent.values()]
            this.#unsent.clear()
            for (const some of inChunks(changes, CHANGES_PER_BROADCAST))
                // The listeners lose an unreachable database too, and then have every app load afresh.
                await this.#database
                    .broadcast(JSON.stringify([Date.now(), some]))
                    .catch(() => undefined)
        }
        this.#isSending = false
    }

    #listen(): Promise<void> {
        const lose = (): void => {
            this.#listening = undefined
            this.#wakeAll()
        }
        this.#listening ??= this.#database
            .listen((text) => {
                this.#hear(text)
            }, lose)
            .then(
                () => {
                    this.#floor = this.#latest = Math.max(
                        this.#latest + 1,
                        Date.now(),
                    )
                },
                (error: unknown) => {
                    lose()
                    throw error
                },
            )
        return this.#listening
    }

    #hear(text: string): void {
        const [sentAt, changes] = JSON.parse(text) as [number, Change[]]
        const last = Math.max(this.#latest + 1, sentAt)
        this.#latest = last
        for (const [audience, topic] of changes) {
            const topics =
                this.#stamps.get(audience)?.topics ?? new Map<Topic, number>()
            this.#stamps.delete(audience)
            this.#stamps.set(audience, {
                last,
                topics: topics.set(topic, last),
            })
            for (const wake of this.#waiters.get(audience) ?? []) wake()
        }
        for (const [audience, stamps] of this.#stamps) {
            if (stamps.last > last - REMEMBERED_FOR) break
            this.#floor = Math.max(this.#floor, stamps.last)
            this.#stamps.delete(audience)
        }
    }

    #since(audiences: readonly Audience[], after: number | undefined): News {
        // A cursor from the future was given before the machine's clock was set back.
        const isUnknown =
            after !== undefined &&
            (after < this.#floor ||
                after > Math.max(this.#latest, Date.now()) + STARTING_TIME)
        if (isUnknown) return { topics: ['store'], cursor: this.#latest }
        const since = after ?? Date.now() - STARTING_TIME
        const topics = new Set<Topic>()
        for (const audience of audiences)
            for (const [topic, stamp] of this.#stamps.get(audience)?.topics ??
                [])
                if (stamp > since) topics.add(topic)
        return {
            topics: [...topics],
            cursor: Math.max(this.#latest, after ?? 0),
        }
    }

    #wakeAll(): void {
        for (const waiters of this.#waiters.values())
            for (const wake of waiters) wake()
    }
}
