import { fileURLToPath } from 'node:url'
import { createApp } from '../api/app'
import type { Services } from '../http/services'
import { startTimers } from '../api/timers'

/** The build puts the web app beside the bundled command. */
export const webFolder = fileURLToPath(new URL('web', import.meta.url))

/** Serves until SIGINT or SIGTERM, then finishes what is under way. */
export async function listen(services: Services, port: number): Promise<void> {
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
