import { afterEach } from '@jest/globals'
import { sql } from 'kysely'
import type { Database } from '../db/database'
import { openDatabase } from '../storage/open'
import { postgresDatabase } from '../db/postgres'
import { newId } from '../db/values'
import { createHarness, type Harness } from '../harness/server'
import { hire, openStore, type Worker, type Workplace } from '../harness/setUp'
import type { Settings } from '../settings'
import { TEST_START } from './samples/sample'

/** Set by `npm run test:postgres`. */
export const postgresUrl = process.env.TEST_DATABASE_URL

/** The URL of a new, empty schema in the test cluster. */
export async function newPostgresUrl(clusterUrl: string): Promise<string> {
    const schema = `test_${newId().replaceAll('-', '')}`
    const cluster = postgresDatabase(clusterUrl)
    await sql`create schema ${sql.id(schema)}`.execute(cluster.read)
    await cluster.close()
    const url = new URL(clusterUrl)
    url.searchParams.set('options', `-c search_path=${schema}`)
    return url.href
}

export const openTestDatabase = async (): Promise<Database> =>
    openDatabase(
        postgresUrl ? { url: await newPostgresUrl(postgresUrl) } : 'memory',
    )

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
export async function testStore(start?: number | string): Promise<TestStore> {
    const server = await testServer(start)
    const workplace = await openStore(await server.signIn('Owner'))
    return {
        ...workplace,
        server,
        worker: await hire(workplace, await server.signIn('Mina')),
    }
}
