import { fromWallTime, type Instant } from '@staff/core/time/seoul'
import type { FastifyInstance } from 'fastify'
import type { Database } from '../db/database'
import { createApp } from '../api/app'
import type { Services } from '../http/services'
import type { Settings } from '../settings'
import { runTimers } from '../api/timers'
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
        clock: () => now,
        settings: { local: true, host: '127.0.0.1', ...settings },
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
