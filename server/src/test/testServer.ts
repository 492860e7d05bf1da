import { afterEach } from '@jest/globals'
import { createHarness, type Harness } from '../harness/server'
import { hire, openStore, type Worker, type Workplace } from '../harness/setUp'
import type { Settings } from '../settings'
import { TEST_START } from './samples/sample'
import { openTestDatabase } from './testDatabase'

const running: Harness[] = []

afterEach(async () => {
    for (const server of running.splice(0)) await server.close()
})

/** A server on an empty database, closed after the test. */
export async function testServer(
    start: number | string = TEST_START,
    settings?: Partial<Settings>,
): Promise<Harness> {
    const server = await createHarness(
        await openTestDatabase(),
        start,
        settings,
    )
    running.push(server)
    return server
}

export interface TestStore extends Workplace {
    readonly server: Harness
    readonly worker: Worker
}

/** A server with one store and one active member on 10,000 won an hour. */
export async function testStore(
    start?: number | string,
    settings?: Partial<Settings>,
): Promise<TestStore> {
    const server = await testServer(start, settings)
    const workplace = await openStore(await server.signIn('Owner'))
    return {
        ...workplace,
        server,
        worker: await hire(workplace, await server.signIn('Mina')),
    }
}
