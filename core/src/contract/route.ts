import { z } from 'zod'

/**
 * Who may call a route. Every input field named like an id is checked against it.
 * - `public`: anyone.
 * - `signedIn`: any user; the route takes no id of a store's object.
 * - `owner`: the store's owner.
 * - `self`: the present or former member whom the ids are about.
 * - `ownerOrSelf`: either of those.
 * - `staff`: the owner or an active member, for what a whole store may read.
 */
export type Access =
    'public' | 'signedIn' | 'owner' | 'self' | 'ownerOrSelf' | 'staff'

export interface Route {
    readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
    readonly path: string
    readonly access: Access
    readonly summary: string
    /** The JSON body, or the query of a GET, a DELETE or an upload. */
    readonly input?: z.ZodObject
    /** Fields that it does not list never leave the server. */
    readonly reply: z.ZodType
    /** Makes the body a file's raw bytes, at most this many. */
    readonly uploadLimit?: number
    /** Calls a minute, counted by user, or by address when signed out. */
    readonly perMinute?: number
}

export type RouteTable = Readonly<Record<string, Route>>

export interface FileContent {
    readonly name: string
    readonly type: string
    readonly bytes: Uint8Array
}

/** The reply of a route that sends a download instead of JSON. */
export const FileReply = z.custom<FileContent>()

/** Every reply carries the server's clock here, since a phone's may be wrong. */
export const SERVER_TIME_HEADER = 'server-time'

export const Done = z.object({})

export const ErrorReply = z.object({
    code: z.string(),
    message: z.string(),
    /** Messages for the fields at fault, by dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    details: z.unknown().optional(),
})
export type ErrorReply = z.infer<typeof ErrorReply>

type PathParams<Path> = Path extends `${string}:${infer Rest}`
    ? Rest extends `${infer Name}/${infer Tail}`
        ? Record<Name, string> & PathParams<Tail>
        : Record<Rest, string>
    : object

/** What a caller passes: the path's parameters and the input, as one object. */
export type RawInput<R extends Route> = PathParams<R['path']> &
    (R['input'] extends z.ZodType ? z.input<R['input']> : object)

export type ParsedInput<R extends Route> = PathParams<R['path']> &
    (R['input'] extends z.ZodType ? z.output<R['input']> : object)

export const pathParamsOf = (route: Route): string[] =>
    route.path
        .split('/')
        .filter((part) => part.startsWith(':'))
        .map((part) => part.slice(1))

export const takesQuery = (route: Route): boolean =>
    route.method === 'GET' ||
    route.method === 'DELETE' ||
    route.uploadLimit !== undefined

export interface HttpRequest {
    readonly method: Route['method']
    readonly url: string
    readonly body?: object
}

export function toHttpRequest(route: Route, input: object): HttpRequest {
    const rest = new Map<string, unknown>(
        Object.entries(input).filter(([, value]) => value !== undefined),
    )
    let path = route.path
    for (const name of pathParamsOf(route)) {
        path = path.replace(
            `:${name}`,
            encodeURIComponent(String(rest.get(name))),
        )
        rest.delete(name)
    }
    if (!takesQuery(route)) {
        return {
            method: route.method,
            url: path,
            body: Object.fromEntries(rest),
        }
    }
    const query = new URLSearchParams(
        [...rest].map(([name, value]) => [name, String(value)]),
    ).toString()
    return { method: route.method, url: query ? `${path}?${query}` : path }
}
