import { constants } from 'node:zlib'
import compress from '@fastify/compress'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import { MINUTE } from '@staff/core/time/seoul'
import fastify, {
    type FastifyInstance,
    type FastifyServerOptions,
} from 'fastify'
import { drainOnClose } from '../http/drain'
import { replyWithError } from '../http/errors'
import { guardLocalMode } from '../http/localGuard'
import { openApiDocument } from '../http/openapi'
import { shedLoad } from '../http/overload'
import { callsAMinute } from '../http/rateLimit'
import { notFound } from '../http/refusal'
import type { Services } from '../http/services'
import { serveWebApp } from '../http/webApp'
import { registerPages } from './pages'
import { registerApi } from './pipeline'

const JSON_BODY_LIMIT = 64 * 1024

const PAGE_CALLS_A_MINUTE = 1200
const REMEMBERED_CALLERS = 20_000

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
    const { settings, database, feed } = services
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
    app.addHook('preClose', (done) => {
        feed.close()
        done()
    })
    if (settings.maxWaitMs) await shedLoad(app, settings.maxWaitMs)
    // Pages and files count by address. Twenty phones on one Wi-Fi load a dozen files each.
    await app.register(rateLimit, {
        ...callsAMinute(PAGE_CALLS_A_MINUTE, settings),
        cache: REMEMBERED_CALLERS,
    })
    await app.register(compress, {
        globalDecompression: false,
        encodings: ['br', 'gzip'],
        // The default, 11, takes a hundred times as long.
        brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } },
    })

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
