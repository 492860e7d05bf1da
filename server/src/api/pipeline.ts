// The way of every API call: sign-in, validation, access, locks, idempotency, handler, reply.
import {
    CALLS_A_MINUTE,
    FileReply,
    SERVER_TIME_HEADER,
    type FileContent,
    type Route,
    type StreamedFile,
    type Topic,
} from '@staff/core/contract/route'
import { routeNames, routes, type RouteName } from '@staff/core/contract/routes'
import { dayOf, type Instant } from '@staff/core/time/seoul'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Db } from '../db/database'
import { isPostgres, lock } from '../db/postgres'
import { authorize } from '../http/access'
import { ownerOf, staffOf, type Change } from '../http/changeFeed'
import {
    transact,
    type Caller,
    type Context,
    type PublicContext,
} from '../http/context'
import { languageOf } from '../http/errors'
import { limitHeavyCalls, type HeavyCalls } from '../http/heavyCalls'
import { storeKey, withIdempotency } from '../http/idempotency'
import { inputReader } from '../http/input'
import { callsAMinute } from '../http/rateLimit'
import { Refusal } from '../http/refusal'
import { sendFile, toJson, toJsonInSteps } from '../http/replies'
import type { Services } from '../http/services'
import { identifyCaller } from '../http/signIns'
import { aheadOfSteps } from '../http/steps'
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
    readonly services: Services
}

/** What the whole staff sees. Other topics concern only the owner and the workers in question. */
const STORE_WIDE: readonly Topic[] = ['store', 'schedule', 'announcements']

const callerOf = (request: FastifyRequest): Caller =>
    request.getDecorator<Caller>('caller')

const hasCaller = ({ access }: Route): boolean =>
    access !== 'public' && access !== 'display'

async function contextOf(
    call: Call,
    db: Db,
    now: Instant,
    changed: Change[],
): Promise<Context> {
    const { route, input, request, services } = call
    const caller = callerOf(request)
    return {
        db,
        now,
        changed,
        caller,
        request,
        today: dayOf(now),
        scope: await authorize({ db, now }, caller.id, route.access, input),
        language: languageOf(request),
        settings: services.settings,
        feed: services.feed,
        write: (work) => locked(call, (...args) => run(call, work, ...args)),
    }
}

function noteChanges(
    { changes: topic = 'store' }: Route,
    { changed, caller, scope }: Context,
): void {
    if (topic === null) return
    changed.push([caller.id, topic])
    if (!scope) return
    changed.push([ownerOf(scope.storeId), topic])
    if (STORE_WIDE.includes(topic))
        changed.push([staffOf(scope.storeId), topic])
    for (const userId of scope.userIds) changed.push([userId, topic])
}

async function run<Result>(
    call: Call,
    work: (context: Context) => Promise<Result>,
    db: Db,
    now: Instant,
    changed: Change[],
): Promise<Result> {
    const context = await contextOf(call, db, now, changed)
    const result = await work(context)
    noteChanges(call.route, context)
    return result
}

/** An owner's write locks the store; any write locks its caller and the workers whom it is about. */
async function takeLocks(
    { route, input, request, services }: Call,
    db: Db,
): Promise<void> {
    if (!isPostgres(db)) return
    const userId = callerOf(request).id
    // A refusal waits for `run`, since a retry of a deletion must get its first reply.
    const scope = await authorize(
        { db, now: services.clock() },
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

const locked = <Result>(
    call: Call,
    work: (db: Db, now: Instant, changed: Change[]) => Promise<Result>,
): Promise<Result> =>
    transact(call.services, async (db, changed) => {
        await takeLocks(call, db)
        // The clock is read under the locks, so that records are in the order of their times.
        return work(db, call.services.clock(), changed)
    })

function write(call: Call): Promise<string> {
    const { name, route, handler, input, request } = call
    return locked(call, (db, now, changed) =>
        withIdempotency(
            { db, now, request, caller: callerOf(request) },
            name,
            input,
            async () =>
                toJson(
                    route,
                    await run(
                        call,
                        (context) => handler(input, context),
                        db,
                        now,
                        changed,
                    ),
                ),
        ),
    )
}

async function read(call: Call): Promise<unknown> {
    const { database, clock } = call.services
    return call.handler(
        call.input,
        await contextOf(call, database.read, clock(), []),
    )
}

/** Its steps commit one by one. Each can be repeated safely, so its key is stored after the last. */
function writeInSteps(call: Call): Promise<string> {
    const {
        name,
        route,
        input,
        request,
        services: { database, clock },
    } = call
    return withIdempotency(
        { db: database.read, now: clock(), request, caller: callerOf(request) },
        name,
        input,
        async () => toJson(route, await read(call)),
        (row) => database.write((db) => storeKey(db, row)),
    )
}

async function answer(
    call: Call,
): Promise<string | FileContent | StreamedFile> {
    const { route, handler, input, request, services } = call
    if (!hasCaller(route))
        return toJson(
            route,
            await handler(input, {
                ...services,
                request,
                language: languageOf(request),
            }),
        )
    if (route.method !== 'GET')
        return route.heavy ? writeInSteps(call) : write(call)
    const result = await read(call)
    if (route.reply === FileReply) return result as FileContent | StreamedFile
    return route.heavy ? toJsonInSteps(route, result) : toJson(route, result)
}

/** These go through when all else is turned away. */
const PRESSES: readonly RouteName[] = ['clock', 'clockByQr', 'reportClockOut']

function register(
    api: FastifyInstance,
    name: RouteName,
    services: Services,
    heavyCalls: HeavyCalls,
): void {
    const route: Route = routes[name]
    const handler = handlers[name] as AnyHandler
    const readInput = inputReader(route)
    const isPress = PRESSES.includes(name)
    const calls =
        route.perMinute ??
        CALLS_A_MINUTE[route.method === 'GET' ? 'read' : 'write']
    api.route({
        method: route.method,
        url: route.path,
        bodyLimit: route.uploadLimit,
        ...(isPress && { compress: false }),
        config: {
            isPress,
            rateLimit: {
                ...callsAMinute(calls, services.settings),
                hook: 'preParsing',
                ...(hasCaller(route) && {
                    keyGenerator: (request: FastifyRequest) =>
                        callerOf(request).id,
                }),
            },
        },
        // Before the body is read, so that a signed-out caller learns nothing from validation.
        onRequest: async (request) => {
            if (hasCaller(route))
                request.setDecorator(
                    'caller',
                    await identifyCaller(
                        services,
                        request.headers.authorization,
                    ),
                )
        },
        handler: async (request, reply) => {
            const call = {
                name,
                route,
                handler,
                request,
                services,
                input: readInput(request),
            }
            const answering = route.heavy
                ? heavyCalls(callerOf(request).id, () => answer(call))
                : answer(call)
            const body = await (isPress ? aheadOfSteps(answering) : answering)
            void reply.headers({
                'cache-control': 'no-store',
                'x-content-type-options': 'nosniff',
                [SERVER_TIME_HEADER]: services.clock(),
            })
            return typeof body === 'string'
                ? reply.type('application/json').send(body)
                : sendFile(reply, body)
        },
    })
}

export async function registerApi(
    app: FastifyInstance,
    services: Services,
): Promise<void> {
    app.decorateRequest('caller', null)
    const heavyCalls = limitHeavyCalls()
    const isUpload = (route: Route): boolean => route.uploadLimit !== undefined
    for (const name of routeNames)
        if (!isUpload(routes[name])) register(app, name, services, heavyCalls)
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
            if (isUpload(routes[name]))
                register(uploads, name, services, heavyCalls)
        done()
    })
}
