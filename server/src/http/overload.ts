import underPressure from '@fastify/under-pressure'
import type { FastifyInstance } from 'fastify'
import { Refusal } from './refusal'

declare module 'fastify' {
    interface FastifyContextConfig {
        readonly isPress?: boolean
    }
}

/** While requests wait this long for their turn, all but presses are turned away at once. */
export async function shedLoad(
    app: FastifyInstance,
    maxWaitMs: number,
): Promise<void> {
    await app.register(underPressure, {
        maxEventLoopDelay: maxWaitMs,
        sampleInterval: 250,
        pressureHandler: (request) => {
            if (!request.routeOptions.config.isPress)
                throw new Refusal(503, 'serverFull')
        },
    })
}
