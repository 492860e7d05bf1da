// A typed caller of the API, for tests, scenarios, the demo's data and the benchmark.
import { request, type IncomingMessage } from 'node:http'
import {
    FileReply,
    toHttpRequest,
    type ErrorReply,
    type HttpRequest,
} from '@staff/core/contract/route'
import {
    routes,
    type InputOf,
    type ReplyOf,
    type RouteName,
} from '@staff/core/contract/routes'
import type { FastifyInstance } from 'fastify'

export type Transport = (
    request: HttpRequest,
    headers: Record<string, string>,
) => Promise<{ status: number; type: string; bytes: Buffer }>

export const inProcess =
    (app: FastifyInstance): Transport =>
    async ({ method, url, body }, headers) => {
        const reply = await app.inject({ method, url, headers, payload: body })
        return {
            status: reply.statusCode,
            type: String(reply.headers['content-type']),
            bytes: reply.rawPayload,
        }
    }

/** Over node:http, since fetch would cost the benchmark's client more than a press costs the server. */
export const overHttp =
    (origin: string): Transport =>
    async ({ method, url, body }, headers) => {
        const type = body && { 'content-type': 'application/json' }
        const sent = request(origin + url, {
            method,
            headers: { ...type, ...headers },
        })
        const reply = await new Promise<IncomingMessage>((resolve, reject) => {
            sent.on('response', resolve).on('error', reject)
            sent.end(Buffer.isBuffer(body) ? body : JSON.stringify(body))
        })
        return {
            status: reply.statusCode ?? 0,
            type: String(reply.headers['content-type']),
            bytes: Buffer.concat((await reply.toArray()) as Buffer[]),
        }
    }

export interface CallOptions {
    readonly headers?: Record<string, string>
    readonly upload?: Buffer
}

export type Outcome<Name extends RouteName> =
    | { status: 200; reply: ReplyOf<Name>; error?: undefined }
    | { status: number; reply?: undefined; error: ErrorReply }

export interface Client {
    /** Answers with the reply or the refusal. */
    readonly attempt: <Name extends RouteName>(
        name: Name,
        input: InputOf<Name>,
        options?: CallOptions,
    ) => Promise<Outcome<Name>>
    /** Throws on a refusal. */
    readonly call: <Name extends RouteName>(
        name: Name,
        input: InputOf<Name>,
        options?: CallOptions,
    ) => Promise<ReplyOf<Name>>
}

export function createClient(transport: Transport, token?: string): Client {
    const attempt: Client['attempt'] = async (
        name,
        input,
        { headers, upload } = {},
    ) => {
        const request = toHttpRequest(routes[name], input)
        const { status, type, bytes } = await transport(
            { ...request, body: upload ?? request.body },
            {
                'accept-language': 'en',
                ...(token && { authorization: `Bearer ${token}` }),
                ...(upload && { 'content-type': 'application/octet-stream' }),
                ...headers,
            },
        )
        if (status !== 200)
            return { status, error: JSON.parse(bytes.toString()) as ErrorReply }
        const schema: unknown = routes[name].reply
        const reply: unknown =
            schema === FileReply
                ? { name: '', type, bytes }
                : JSON.parse(bytes.toString())
        return { status, reply: reply as ReplyOf<typeof name> }
    }
    const call: Client['call'] = async (name, input, options) => {
        const outcome = await attempt(name, input, options)
        if (outcome.error)
            throw new Error(
                `${name}: ${outcome.status} ${outcome.error.message}`,
            )
        return outcome.reply
    }
    return { attempt, call }
}

export interface Person extends Client {
    readonly userId: string
    readonly name: string
    readonly token: string
}

/** Signs in through the local stand-in, where a name is a token. */
export async function signIn(
    transport: Transport,
    name: string,
): Promise<Person> {
    const { sessionToken, user } = await createClient(transport).call(
        'signInWithKakao',
        { token: name },
    )
    return {
        ...createClient(transport, sessionToken),
        userId: user.id,
        name,
        token: sessionToken,
    }
}
