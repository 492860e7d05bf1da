// The way of every API call: sign-in, validation, access, locks, idempotency, handler, reply.
import {
    FileReply,
    SERVER_TIME_HEADER,
    type FileContent,
    type Route,
} from '@staff/core/contract/route'
import { routeNames, routes } from '@staff/core/contract/routes'
import { dayOf, MINUTE } from '@staff/core/time/seoul'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { Db } from '../db/database'
import { isPostgres, lock } from '../db/postgres'
import { authorize } from '../http/access'
import type { Caller, Context, PublicContext } from '../http/context'
import { languageOf } from '../http/errors'
import { withIdempotency } from '../http/idempotency'
import { inputReader } from '../http/input'
import { Refusal } from '../http/refusal'
import type { Services } from '../http/services'
import { identifyCaller } from '../http/signIns'
import { handlers } from './handlers'

type AnyHandler = (
    input: object,
    context: Context | PublicContext,
) => Promise<unknown>

interface Call {
    readonly name: string
    readonly route: Route
    readonly handler: AnyHandler
    readonly input: object
    readonly request: FastifyRequest
}

const callerOf = (request: FastifyRequest): Caller =>
    request.getDecorator<Caller>('caller')

const toJson = (route: Route, result: unknown): string =>
    JSON.stringify(route.reply.parse(result))

function contextOf(
    { request }: Call,
    db: Db,
    { clock, settings }: Services,
): Omit<Context, 'scope'> {
    const now = clock()
    return {
        db,
        now,
        today: dayOf(now),
        caller: callerOf(request),
        language: languageOf(request),
        settings,
        request,
    }
}

async function handle(
    call: Call,
    context: Omit<Context, 'scope'>,
): Promise<unknown> {
    const scope = await authorize(
        context,
        context.caller.id,
        call.route.access,
        call.input,
    )
    return call.handler(call.input, { scope, ...context })
}

/** An owner's write locks the store; any write locks its caller and the workers whom it is about. */
async function takeLocks(
    { route, input, request }: Call,
    db: Db,
    { clock }: Services,
): Promise<void> {
    if (!isPostgres(db)) return
    const userId = callerOf(request).id
    // A refusal waits for `handle`, since a retry of a deletion must get its first reply.
    const scope = await authorize(
        { db, now: clock() },
        userId,
        route.access,
        input,
    ).catch((error: unknown) => {
        if (error instanceof Refusal) return null
        throw error
    })
    const users = [userId, ...(scope?.userIds ?? [])].toSorted((a, b) =>
        a.localeCompare(b),
    )
    await lock(db, scope?.isOwner ? [scope.storeId, ...users] : users)
}

const write = (call: Call, services: Services): Promise<string> =>
    services.database.write(async (db) => {
        await takeLocks(call, db, services)
        // The clock is read under the locks, so that records are in the order of their times.
        const context = contextOf(call, db, services)
        return withIdempotency(context, call.name, call.input, async () =>
            toJson(call.route, await handle(call, context)),
        )
    })

function sendFile(
    reply: FastifyReply,
    { name, type, bytes }: FileContent,
): FastifyReply {
    const encoded = encodeURIComponent(name).replace(/['()*]/g, '_')
    return reply
        .type(type)
        .header(
            'content-disposition',
            `attachment; filename*=UTF-8''${encoded}`,
        )
        .send(bytes)
}

async function answer(
    call: Call,
    reply: FastifyReply,
    services: Services,
): Promise<FastifyReply> {
    const { route, handler, input, request } = call
    const sendJson = (json: string): FastifyReply =>
        reply.type('application/json').send(json)
    void reply.headers({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        [SERVER_TIME_HEADER]: services.clock(),
    })
    if (route.access === 'public') {
        return sendJson(
            toJson(
                route,
                await handler(input, {
                    ...services,
                    language: languageOf(request),
                }),
            ),
        )
    }
    if (route.method !== 'GET') return sendJson(await write(call, services))
    const result = await handle(
        call,
        contextOf(call, services.database.read, services),
    )
    return route.reply === FileReply
        ? sendFile(reply, result as FileContent)
        : sendJson(toJson(route, result))
}

function register(
    api: FastifyInstance,
    name: keyof typeof routes,
    services: Services,
): void {
    const route: Route = routes[name]
    const handler = handlers[name] as AnyHandler
    const readInput = inputReader(route)
    const isPublic = route.access === 'public'
    api.route({
        method: route.method,
        url: route.path,
        bodyLimit: route.uploadLimit,
        config: {
            rateLimit: route.perMinute && {
                max: route.perMinute,
                timeWindow: MINUTE,
                hook: 'preParsing',
                keyGenerator: (request: FastifyRequest) =>
                    isPublic ? request.ip : callerOf(request).id,
            },
        },
        // Before the body is read, so that a signed-out caller learns nothing from validation.
        onRequest: async (request) => {
            if (isPublic) return
            request.setDecorator(
                'caller',
                await identifyCaller(services, request.headers.authorization),
            )
        },
        handler: (request, reply) =>
            answer(
                { name, route, handler, request, input: readInput(request) },
                reply,
                services,
            ),
    })
}

export async function registerApi(
    app: FastifyInstance,
    services: Services,
): Promise<void> {
    app.decorateRequest('caller', null)
    const isUpload = (route: Route): boolean => route.uploadLimit !== undefined
    for (const name of routeNames)
        if (!isUpload(routes[name])) register(app, name, services)
    await app.register((uploads, _options, done) => {
        uploads.removeAllContentTypeParsers()
        uploads.addContentTypeParser(
            '*',
            { parseAs: 'buffer' },
            (_request, body, parsed) => {
                parsed(null, body)
            },
        )
        for (const name of routeNames)
            if (isUpload(routes[name])) register(uploads, name, services)
        done()
    })
}
