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

async function onCluster(clusterUrl: string, statement: string): Promise<void> {
    const cluster = postgresDatabase(clusterUrl)
    await sql.raw(statement).execute(cluster.read)
    await cluster.close()
}

const newSchemaName = (): string => `test_${newId().replaceAll('-', '')}`

let ownDatabase: Promise<string> | undefined

/** One for each test file: the migrator reads every schema of a database, and fails if another file drops one meanwhile. */
async function newDatabaseUrl(clusterUrl: string): Promise<string> {
    const url = new URL(clusterUrl)
    const name = newSchemaName()
    await onCluster(clusterUrl, `create database ${name}`)
    url.pathname = name
    return url.href
}

/** The URL of a new, empty schema in the test cluster. */
export async function newPostgresUrl(
    clusterUrl: string,
    schema = newSchemaName(),
): Promise<string> {
    ownDatabase ??= newDatabaseUrl(clusterUrl)
    const url = new URL(await ownDatabase)
    await onCluster(url.href, `create schema ${schema}`)
    url.searchParams.set('options', `-c search_path=${schema}`)
    return url.href
}

export async function openTestDatabase(): Promise<Database> {
    if (!postgresUrl) return openDatabase('memory')
    const schema = newSchemaName()
    const url = await newPostgresUrl(postgresUrl, schema)
    const database = await openDatabase({ url })
    return {
        ...database,
        close: async () => {
            await database.close()
            // The migrator lists every table of the database, so each one left would slow every later test.
            await onCluster(url, `drop schema if exists ${schema} cascade`)
        },
    }
}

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
