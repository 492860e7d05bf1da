import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import { MINUTE } from '@staff/core/time/seoul'
import fastify, {
    type FastifyInstance,
    type FastifyServerOptions,
} from 'fastify'
import { registerPages } from './pages'
import type { Services } from '../http/services'
import { drainOnClose } from '../http/drain'
import { replyWithError } from '../http/errors'
import { guardLocalMode } from '../http/localGuard'
import { openApiDocument } from '../http/openapi'
import { registerApi } from './pipeline'
import { notFound } from '../http/refusal'
import { serveWebApp } from '../http/webApp'

const JSON_BODY_LIMIT = 64 * 1024

const contentSecurityPolicy = {
    directives: {
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: null,
    },
}

export async function createApp(
    services: Services,
    options: FastifyServerOptions = {},
): Promise<FastifyInstance> {
    const { settings, database } = services
    const app = fastify({
        bodyLimit: JSON_BODY_LIMIT,
        // Long enough for a 10 MB upload on a poor connection.
        requestTimeout: 3 * MINUTE,
        frameworkErrors: replyWithError,
        ...options,
    })
    app.removeContentTypeParser('text/plain')
    app.setErrorHandler(replyWithError)
    app.setNotFoundHandler(() => {
        throw notFound()
    })
    drainOnClose(app)
    if (settings.local) guardLocalMode(app, settings.host)
    await app.register(rateLimit, { global: false })

    app.get('/health', async () => {
        await database.read.selectFrom('stores').select('id').limit(1).execute()
        return { status: 'ok' }
    })
    let openApi: object | undefined
    app.get('/openapi.json', () => (openApi ??= openApiDocument()))
    await registerApi(app, services)

    // Only what a browser shows pays for these headers.
    await app.register(async (pages) => {
        await pages.register(helmet, { contentSecurityPolicy })
        await registerPages(pages, services)
        if (settings.webFolder) await serveWebApp(pages, settings.webFolder)
    })
    return app
}
