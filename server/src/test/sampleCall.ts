import type { Route } from '@staff/core/contract/route'
import { routes, type RouteName } from '@staff/core/contract/routes'
import type { Client, Outcome, Person } from '../harness/client'
import type { Harness } from '../harness/server'
import { hire, openStore } from '../harness/setUp'
import { samples } from './samples/index'
import { TEST_START, type SampleStore } from './samples/sample'

export interface PreparedCall extends SampleStore {
    readonly input: object
    readonly upload?: Buffer
    readonly caller: Person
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
    const workplace = await openStore(await server.signIn(`${label} owner`), {
        name: `${label} store`,
    })
    const store: SampleStore = {
        ...workplace,
        server,
        worker: await hire(workplace, await server.signIn(`${label} worker`), {
            hourlyWage: 12_345,
        }),
        colleague: await hire(
            workplace,
            await server.signIn(`${label} colleague`),
        ),
    }
    const route: Route = routes[name]
    const sample = await samples[name](store)
    return {
        ...store,
        ...sample,
        caller:
            sample.caller ??
            (route.access === 'self' ? store.worker : store.owner),
        attemptAs: (client, input = sample.input) =>
            client.attempt(name, input, { upload: sample.upload }),
    }
}
