import {
    ErrorReply,
    FileReply,
    SERVER_TIME_HEADER,
    toHttpRequest,
    type FileContent,
    type Route,
} from '@staff/core/contract/route'
import {
    routes,
    type InputOf,
    type ReplyOf,
    type RouteName,
} from '@staff/core/contract/routes'
import { SECOND } from '@staff/core/time/seoul'
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { i18n } from '@/i18n/i18n'
import { serverUrl } from '@/services/serverUrl'
import { noteServerTime, useConnection } from '@/state/connection'
import { useSignIn } from '@/state/signIn'
import { ApiError } from './apiError'
import { forgetUser } from './forgetUser'

const TIMEOUT = 10 * SECOND
const FILE_TIMEOUT = 120 * SECOND

export const http = axios.create({ baseURL: serverUrl, validateStatus: null })

export interface CallOptions {
    readonly idempotencyKey?: string
    readonly upload?: Uint8Array
    /** How long the server may hold its answer back on purpose. */
    readonly heldFor?: number
    readonly signal?: AbortSignal
}

/** On a timer of our own, since Android reports its timeout as a lost connection. */
async function exchange(
    config: AxiosRequestConfig,
    timeout: number,
    signal?: AbortSignal,
): Promise<AxiosResponse<unknown>> {
    const attempt = new AbortController()
    const abort = (): void => {
        attempt.abort()
    }
    const timer = setTimeout(abort, timeout)
    signal?.addEventListener('abort', abort)
    try {
        const response = await http.request<unknown>({
            ...config,
            signal: attempt.signal,
        })
        useConnection.setState({ offline: false })
        return response
    } catch {
        if (!signal?.aborted) useConnection.setState({ offline: true })
        throw new ApiError(attempt.signal.aborted ? 'timeout' : 'offline')
    } finally {
        clearTimeout(timer)
        signal?.removeEventListener('abort', abort)
    }
}

/** A page from a proxy says nothing of the request, and neither does being told to wait. */
function failureOf(
    { status, data, headers }: AxiosResponse<unknown>,
    isDownload: boolean,
): ApiError {
    const isJsonInBytes = isDownload && SERVER_TIME_HEADER in headers
    const body: unknown = isJsonInBytes
        ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
        : data
    const reply = ErrorReply.safeParse(body).data
    return new ApiError(
        reply && status < 500 && status !== 429 ? 'refused' : 'server',
        reply,
    )
}

const fileOf = ({ headers, data }: AxiosResponse<unknown>): FileContent => ({
    name: decodeURIComponent(
        String(headers['content-disposition']).split("''")[1] ?? '',
    ),
    type: String(headers['content-type']),
    bytes: new Uint8Array(data as ArrayBuffer),
})

/** Calls a route of the contract, and checks its reply. Any failure is an ApiError. */
export async function call<Name extends RouteName>(
    name: Name,
    input: InputOf<Name>,
    { idempotencyKey, upload, heldFor = 0, signal }: CallOptions = {},
): Promise<ReplyOf<Name>> {
    const route: Route = routes[name]
    const { method, url, body } = toHttpRequest(route, input)
    const { token } = useSignIn.getState()
    const isDownload = route.reply === FileReply
    const response = await exchange(
        {
            method,
            url,
            // axios sends a view's whole buffer, so the view gets one of its own.
            data: upload ? new Uint8Array(upload).buffer : body,
            responseType: isDownload ? 'arraybuffer' : undefined,
            headers: {
                'Accept-Language': i18n.language,
                Authorization: token ? `Bearer ${token}` : undefined,
                'Idempotency-Key': idempotencyKey,
                ...(upload && { 'Content-Type': 'application/octet-stream' }),
            },
        },
        heldFor + (upload || isDownload ? FILE_TIMEOUT : TIMEOUT),
        signal,
    )
    if (heldFor === 0)
        noteServerTime(Number(response.headers[SERVER_TIME_HEADER]))
    if (response.status === 200) {
        // A Wi-Fi's sign-in page answers any address with 200.
        const reply = route.reply.safeParse(
            isDownload ? fileOf(response) : response.data,
        )
        if (!reply.success || !(SERVER_TIME_HEADER in response.headers))
            throw new ApiError('server')
        return reply.data as ReplyOf<Name>
    }
    const failure = failureOf(response, isDownload)
    // A late answer to an earlier user's call must not sign the next one out.
    if (
        failure.reply?.code === 'signedOut' &&
        token === useSignIn.getState().token
    )
        await forgetUser()
    throw failure
}
