import { fromWallTime, type Instant } from '@staff/core/time/seoul'
import type { FastifyInstance } from 'fastify'
import { createApp } from '../api/app'
import { runTimers } from '../api/timers'
import type { Database } from '../db/database'
import { ChangeFeed } from '../http/changeFeed'
import type { Services } from '../http/services'
import type { Settings } from '../settings'
import {
    createClient,
    inProcess,
    signIn,
    type Client,
    type Person,
} from './client'

/** The real server in this process, on a clock that moves only when told. */
export interface Harness extends Services {
    readonly app: FastifyInstance
    readonly signedOut: Client
    readonly signIn: (name: string) => Promise<Person>
    /** Sets the clock, to an instant or to Seoul wall time, and runs the timers. */
    readonly moveTo: (time: Instant | string) => Promise<void>
    readonly close: () => Promise<void>
}

const toInstant = (time: Instant | string): Instant =>
    typeof time === 'string' ? fromWallTime(time) : time

export async function createHarness(
    database: Database,
    start: Instant | string,
    settings: Partial<Settings> = {},
): Promise<Harness> {
    let now = toInstant(start)
    const services: Services = {
        database,
        feed: new ChangeFeed(database),
        clock: () => now,
        // Its clock runs through months in a second of real time, by which the rates are counted.
        settings: {
            local: true,
            host: '127.0.0.1',
            rateLimitFactor: 1000,
            ...settings,
        },
    }
    const app = await createApp(services, {
        logger: { level: 'error', stream: process.stderr },
    })
    return {
        ...services,
        app,
        signedOut: createClient(inProcess(app)),
        signIn: (name) => signIn(inProcess(app), name),
        moveTo: (time) => {
            now = toInstant(time)
            return runTimers(services)
        },
        close: async () => {
            await app.close()
            await database.close()
        },
    }
}
