import { SECOND } from '@staff/core/time/seoul'
import type { FastifyInstance } from 'fastify'

const GRACE = 20 * SECOND
const SWEEP_EVERY = 50

/**
 * Fastify closes only the connections that are idle when it begins to stop. One that is
 * answered afterwards would hold the process for as long as its phone keeps it alive.
 */
export function drainOnClose(app: FastifyInstance): void {
    const { server } = app
    app.addHook('preClose', (done) => {
        if (server.listening) {
            const sweep = setInterval(() => {
                server.closeIdleConnections()
            }, SWEEP_EVERY)
            const deadline = setTimeout(() => {
                server.closeAllConnections()
            }, GRACE)
            server.once('close', () => {
                clearInterval(sweep)
                clearTimeout(deadline)
            })
        }
        done()
    })
}
