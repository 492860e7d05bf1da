// The test double: the real server on an in-memory database, behind an axios adapter.
import { openDatabase } from '@staff/server/storage/open'
import { createHarness, type Harness } from '@staff/server/harness/server'
import type { Settings } from '@staff/server/settings'
import {
    AxiosError,
    type AxiosAdapter,
    type InternalAxiosRequestConfig,
} from 'axios'
import { http } from '@/api/client'

export interface Network {
    /** Milliseconds before each answer. Past the call's timeout the server acts, but its answer is lost. */
    delay: number
    /** `offline` reaches no server; a number is the status with which a proxy answers. */
    failure: 'offline' | number | null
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

const adapterFor =
    ({ app }: Harness, network: Network): AxiosAdapter =>
    async (config) => {
        const { failure, delay } = network
        const { url = '', timeout = Infinity } = config
        if (failure === 'offline')
            throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
        if (failure !== null)
            return {
                status: failure,
                statusText: '',
                headers: {},
                data: '',
                config,
            }
        const method = config.method?.toUpperCase() as 'GET'
        network.log.push(`${method} ${url}`)
        const headers = config.headers.toJSON(true)
        const reply = await app.inject({
            method,
            url,
            headers,
            payload: payloadOf(config),
        })
        if (delay > 0) await wait(Math.min(delay, timeout))
        if (delay >= timeout)
            throw new AxiosError('timeout', AxiosError.ETIMEDOUT)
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

export async function createDouble(
    start: string,
    settings?: Partial<Settings>,
): Promise<Double> {
    const server = await createHarness(
        await openDatabase('memory'),
        start,
        settings,
    )
    const network: Network = { delay: 0, failure: null, log: [] }
    http.defaults.adapter = adapterFor(server, network)
    return { ...server, network }
}
