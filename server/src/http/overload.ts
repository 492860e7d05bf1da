import underPressure from '@fastify/under-pressure'
import type { FastifyInstance } from 'fastify'
import { Refusal } from './refusal'

declare module 'fastify' {
    interface FastifyContextConfig {
        readonly isPress?: boolean
    }
}

const SAMPLE_EVERY_MS = 250
/** One stall, as at start-up or on a slow disk, is no overload. */
const SAMPLES_TO_SHED = 4

/** While requests keep waiting this long for their turn, all but presses are turned away at once. */
export async function shedLoad(
    app: FastifyInstance,
    maxWaitMs: number,
): Promise<void> {
    let slowSamples = 0
    await app.register(underPressure, {
        maxEventLoopDelay: maxWaitMs,
        sampleInterval: SAMPLE_EVERY_MS,
        pressureHandler: (request) => {
            if (
                slowSamples >= SAMPLES_TO_SHED &&
                !request.routeOptions.config.isPress
            )
                throw new Refusal(503, 'serverFull')
        },
    })
    const timer = setInterval(() => {
        slowSamples = app.isUnderPressure() ? slowSamples + 1 : 0
    }, SAMPLE_EVERY_MS).unref()
    app.addHook('onClose', () => {
        clearInterval(timer)
    })
}
