import { createClient, overHttp, signIn, type Client } from '../harness/client'
import { hire, openStore, type Worker, type Workplace } from '../harness/setUp'

export interface Crowd extends Workplace {
    readonly workers: Worker[]
}

/** A store with some staff, set up over HTTP. */
export async function crowdAt(origin: string, size: number): Promise<Crowd> {
    const workplace = await openStore(await signIn(overHttp(origin), 'Owner'))
    const workers = []
    for (let index = 0; index < size; index++) {
        workers.push(
            await hire(
                workplace,
                await signIn(overHttp(origin), `Worker ${index}`),
            ),
        )
    }
    return { ...workplace, workers }
}

/** The same person, calling another process. */
export const via = (origin: string, { token }: { token: string }): Client =>
    createClient(overHttp(origin), token)
