import { z } from 'zod'

/**
 * Who may call a route. Every input field named like an id is checked against it.
 * - `public`: anyone.
 * - `signedIn`: any user; the route takes no id of a store's object.
 * - `owner`: the store's owner.
 * - `self`: the present or former member whom the ids are about.
 * - `ownerOrSelf`: either of those.
 * - `staff`: the owner or an active member, for what a whole store may read.
 * - `applicant`: someone who has asked to join, about their own request.
 * - `display`: a paired counter display, which is no user.
 */
export type Access =
    | 'public'
    | 'signedIn'
    | 'owner'
    | 'self'
    | 'ownerOrSelf'
    | 'staff'
    | 'applicant'
    | 'display'

/** What a write can change, as the change feed names it. `store` is anything at all. */
export const Topic = z.enum([
    'store',
    'schedule',
    'attendance',
    'payroll',
    'sales',
    'announcements',
    'documents',
    'inbox',
])
export type Topic = z.infer<typeof Topic>

export const CALLS_A_MINUTE = { read: 600, write: 300 }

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
    /** In place of `CALLS_A_MINUTE`. Counted by user, or by address when signed out. */
    readonly perMinute?: number
    /** What open apps are told has changed: `store` unless this says less, and with null nothing. */
    readonly changes?: Topic | null
    /**
     * Its work grows with the staff. Few such calls run at once, and they work in short steps,
     * so a write among them opens its own transactions.
     */
    readonly heavy?: true
}

export type RouteTable = Readonly<Record<string, Route>>

/** Gives a topic to each route of a table that names none of its own. */
export const changing = <Table extends RouteTable>(
    changes: Topic | null,
    table: Table,
): Table =>
    Object.fromEntries(
        Object.entries(table).map(([name, route]) => [
            name,
            { changes, ...route },
        ]),
    ) as unknown as Table

export interface FileContent {
    readonly name: string
    readonly type: string
    readonly bytes: Uint8Array
}

/** A file that the server reads only as fast as its caller does. */
export interface StreamedFile extends Omit<FileContent, 'bytes'> {
    readonly size: number
    readonly chunks: AsyncIterable<Uint8Array>
}

/** The reply of a route that sends a download instead of JSON. */
export const FileReply: z.ZodType<FileContent, FileContent | StreamedFile> =
    z.custom<FileContent>()

/** Every reply carries the server's clock here, since a phone's may be wrong. */
export const SERVER_TIME_HEADER = 'server-time'

export const Done = z.object({})

export const ErrorReply = z.object({
    code: z.string(),
    message: z.string(),
    /** Messages for the fields at fault, by dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    details: z.unknown().optional(),
    /** The same call goes through once the user has read the message, and sends `confirmed: true`. */
    confirmable: z.boolean().optional(),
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
