import { afterAll, beforeAll } from '@jest/globals'
import type { RouteName } from '@staff/core/contract/routes'
import {
    createClient,
    inProcess,
    type Client,
    type Outcome,
    type Person,
} from '../harness/client'
import { createHarness, type Harness } from '../harness/server'
import { hire, openStore } from '../harness/setUp'
import { samples } from './samples'
import { TEST_START, type SampleStore } from './samples/sample'
import { openTestDatabase } from './testDatabase'
import { whoMayCall } from './whoMayCall'

export interface PreparedCall extends SampleStore {
    readonly input: object
    readonly upload?: Buffer
    readonly applicant?: Person
    readonly displayToken?: string
    /** The token of someone for whom the call succeeds. */
    readonly token: string
    readonly caller: Client
    /** Makes the call as anyone, with the sample's input or another. */
    readonly attemptAs: (
        client: Client,
        input?: object,
    ) => Promise<Outcome<RouteName>>
}

/** A new store with all that one good call of the route needs. */
export async function prepareCall(
    server: Harness,
    name: RouteName,
    label: string,
): Promise<PreparedCall> {
    await server.moveTo(TEST_START)
    const signIn = (role: string): Promise<Person> =>
        server.signIn(`${role} ${label} ${name}`)
    const workplace = await openStore(await signIn('Owner'), {
        name: `${label} store`,
    })
    const store: SampleStore = {
        ...workplace,
        server,
        worker: await hire(workplace, await signIn('Worker'), {
            legalName: 'Worker',
            hourlyWage: 12_345,
        }),
        colleague: await hire(workplace, await signIn('Colleague'), {
            legalName: 'Colleague',
        }),
    }
    const sample = await samples[name](store)
    const [role] = whoMayCall[name]
    const usual =
        role === 'worker' ? (sample.applicant ?? store.worker) : store.owner
    const token = role === 'display' ? (sample.displayToken ?? '') : usual.token
    return {
        ...store,
        ...sample,
        token,
        caller: createClient(inProcess(server.app), token),
        attemptAs: (client, input = sample.input) =>
            client.attempt(name, input, { upload: sample.upload }),
    }
}

/** One server for all the tests of a file, whose stores do not meet. */
export function sharedServer(): () => Harness {
    let server: Harness
    beforeAll(async () => {
        server = await createHarness(await openTestDatabase(), TEST_START)
    })
    afterAll(() => server.close())
    return () => server
}
