// The test double: the real server on an in-memory database, behind an axios adapter.
import { openDatabase } from '@staff/server/storage/open'
import { createHarness, type Harness } from '@staff/server/harness/server'
import type { Settings } from '@staff/server/settings'
import {
    CanceledError,
    type AxiosResponse,
    AxiosError,
    type AxiosAdapter,
    type InternalAxiosRequestConfig,
} from 'axios'
import { http } from '@/api/client'

export interface Network {
    /** Milliseconds before each answer. Past the call's timeout the server acts, but its answer is lost. */
    delay: number
    /** `offline` reaches no server; a number is the status with which a proxy answers, with a web page. */
    failure: 'offline' | number | null
    /** Spoils the first answer to each write, which the server has carried out. */
    firstAnswer: 'dropped' | 'webPage' | null
    /** Every request that reached the server, as `POST /clock`. */
    readonly log: string[]
}

export interface Double extends Harness {
    readonly network: Network
}

const wait = (milliseconds: number): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, milliseconds))

function payloadOf({
    data,
}: InternalAxiosRequestConfig): string | Buffer | undefined {
    return typeof data === 'object'
        ? Buffer.from(data as ArrayBuffer)
        : (data as string | undefined)
}

const webPage = (
    status: number,
    config: InternalAxiosRequestConfig,
): AxiosResponse => ({
    status,
    statusText: '',
    headers: { 'content-type': 'text/html' },
    data: '<html>Sign in to the Wi-Fi</html>',
    config,
})

const lostConnection = (): AxiosError =>
    new AxiosError('Network Error', AxiosError.ERR_NETWORK)

function adapterFor({ app }: Harness, network: Network): AxiosAdapter {
    const answered = new Set<string>()
    const exchange: AxiosAdapter = async (config) => {
        const { failure, delay } = network
        const { url = '' } = config
        if (failure === 'offline') throw lostConnection()
        if (failure !== null) return webPage(failure, config)
        const method = config.method?.toUpperCase() as 'GET'
        network.log.push(`${method} ${url}`)
        const headers = config.headers.toJSON(true)
        const reply = await app.inject({
            method,
            url,
            headers,
            payload: payloadOf(config),
        })
        if (delay > 0) await wait(delay)
        // An answer that the server held back is lost with the line.
        if (url.startsWith('/changes') && network.failure !== null)
            throw lostConnection()
        const key = headers['Idempotency-Key']
        if (key && network.firstAnswer && !answered.has(key)) {
            answered.add(key)
            if (network.firstAnswer === 'dropped') throw lostConnection()
            return webPage(200, config)
        }
        return {
            status: reply.statusCode,
            statusText: reply.statusMessage,
            headers: reply.headers as Record<string, string>,
            data:
                config.responseType === 'arraybuffer'
                    ? new Uint8Array(reply.rawPayload).buffer
                    : reply.body,
            config,
        }
    }
    // As on Android, only the caller's own signal ends a call that hangs.
    return (config) =>
        new Promise((resolve, reject) => {
            config.signal?.addEventListener?.('abort', () => {
                reject(new CanceledError())
            })
            exchange(config).then(resolve, reject)
        })
}

export async function createDouble(
    start: string,
    settings?: Partial<Settings>,
): Promise<Double> {
    const server = await createHarness(
        await openDatabase('memory'),
        start,
        settings,
    )
    const network: Network = {
        delay: 0,
        failure: null,
        firstAnswer: null,
        log: [],
    }
    http.defaults.adapter = adapterFor(server, network)
    return { ...server, network }
}
