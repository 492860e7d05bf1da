import { fileURLToPath } from 'node:url'
import { createApp } from '../api/app'
import { startTimers } from '../api/timers'
import type { Database } from '../db/database'
import { ChangeFeed } from '../http/changeFeed'
import type { Services } from '../http/services'
import type { Settings } from '../settings'

/** The build puts the web app beside the bundled command. */
export const webFolder = fileURLToPath(new URL('web', import.meta.url))

const MAX_WAIT_MS = 250

/** Serves until SIGINT or SIGTERM, then finishes what is under way. */
export async function listen(
    database: Database,
    settings: Settings,
    port: number,
): Promise<void> {
    const services: Services = {
        database,
        feed: new ChangeFeed(database),
        clock: Date.now,
        settings: { maxWaitMs: MAX_WAIT_MS, ...settings },
    }
    // At this level no request is logged, so no token or coordinate is.
    const app = await createApp(services, {
        logger: { level: 'warn', stream: process.stderr },
        trustProxy: services.settings.trustProxy,
    })
    const address = await app.listen({ port, host: services.settings.host })
    const stopTimers = startTimers(services, (error) => {
        app.log.error(error)
    })
    const stopped = new Promise((resolve) =>
        process.once('SIGINT', resolve).once('SIGTERM', resolve),
    )
    console.log(`Part Time Staff is running at ${address}`)
    await stopped
    await app.close()
    await stopTimers()
    await services.database.close()
}
