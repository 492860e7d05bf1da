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
import axios, {
    AxiosError,
    type AxiosRequestConfig,
    type AxiosResponse,
} from 'axios'
import { i18n } from '@/i18n/i18n'
import { serverUrl } from '@/services/serverUrl'
import { noteServerTime, useConnection } from '@/state/connection'
import { useSignIn } from '@/state/signIn'
import { ApiError } from './apiError'
import { forgetUser } from './forgetUser'

const TIMEOUT = 10 * SECOND
const FILE_TIMEOUT = 120 * SECOND

export const http = axios.create({
    baseURL: serverUrl,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
})

export interface CallOptions {
    readonly idempotencyKey?: string
    readonly upload?: Uint8Array
}

async function exchange(
    config: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
    try {
        const response = await http.request<unknown>(config)
        useConnection.setState({ offline: false })
        noteServerTime(Number(response.headers[SERVER_TIME_HEADER]))
        return response
    } catch (error) {
        if (error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT)
            throw new ApiError('timeout')
        useConnection.setState({ offline: true })
        throw new ApiError('offline')
    }
}

function failureOf({
    status,
    data,
    headers,
    config,
}: AxiosResponse<unknown>): ApiError {
    const isJsonInBytes =
        config.responseType === 'arraybuffer' &&
        String(headers['content-type']).includes('json')
    const body: unknown = isJsonInBytes
        ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
        : data
    // A proxy's error page is not ours to show.
    return new ApiError(
        status < 500 ? 'refused' : 'server',
        ErrorReply.safeParse(body).data,
    )
}

const fileOf = ({ headers, data }: AxiosResponse<unknown>): FileContent => ({
    name: decodeURIComponent(
        String(headers['content-disposition']).split("''")[1] ?? '',
    ),
    type: String(headers['content-type']),
    bytes: new Uint8Array(data as ArrayBuffer),
})

/** Calls a route of the contract. Any failure is an ApiError. */
export async function call<Name extends RouteName>(
    name: Name,
    input: InputOf<Name>,
    { idempotencyKey, upload }: CallOptions = {},
): Promise<ReplyOf<Name>> {
    const route: Route = routes[name]
    const { method, url, body } = toHttpRequest(route, input)
    const { token } = useSignIn.getState()
    const isDownload = route.reply === FileReply
    const response = await exchange({
        method,
        url,
        // axios sends a view's whole buffer, so the view gets one of its own.
        data: upload ? new Uint8Array(upload).buffer : body,
        timeout: upload || isDownload ? FILE_TIMEOUT : TIMEOUT,
        responseType: isDownload ? 'arraybuffer' : undefined,
        headers: {
            'Accept-Language': i18n.language,
            Authorization: token ? `Bearer ${token}` : undefined,
            'Idempotency-Key': idempotencyKey,
            ...(upload && { 'Content-Type': 'application/octet-stream' }),
        },
    })
    if (response.status === 200)
        return (isDownload ? fileOf(response) : response.data) as ReplyOf<Name>
    // A late answer to an earlier user's call must not sign the next one out.
    if (
        response.status === 401 &&
        route.access !== 'public' &&
        token === useSignIn.getState().token
    )
        await forgetUser()
    throw failureOf(response)
}
