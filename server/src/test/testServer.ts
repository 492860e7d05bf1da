import { afterEach } from '@jest/globals'
import { sql } from 'kysely'
import type { Database } from '../db/database'
import { postgresDatabase } from '../db/postgres'
import { openSqliteFile, sqliteDatabase } from '../db/sqlite'
import { newId } from '../db/values'
import { createHarness, type Harness } from '../harness/server'
import { hire, openStore, type Worker, type Workplace } from '../harness/setUp'
import type { Settings } from '../settings'
import { migrate } from '../storage/migrate'
import { openDatabase } from '../storage/open'
import { TEST_START } from './samples/sample'

/** Set by `npm run test:postgres`. */
export const postgresUrl = process.env.TEST_DATABASE_URL

async function onCluster(clusterUrl: string, statement: string): Promise<void> {
    const cluster = postgresDatabase(clusterUrl)
    await sql.raw(statement).execute(cluster.read)
    await cluster.close()
}

/** The URL of a new database in the test cluster. */
export async function newPostgresUrl(
    clusterUrl: string,
    template = 'template0',
): Promise<string> {
    const url = new URL(clusterUrl)
    url.pathname = `test_${newId().replaceAll('-', '')}`
    await onCluster(
        clusterUrl,
        `create database ${nameIn(url.href)} template ${template}`,
    )
    return url.href
}

const nameIn = (url: string): string => new URL(url).pathname.slice(1)

/** Migrates once, and then makes copies, which is many times quicker. */
async function emptyDatabases(): Promise<() => Promise<Database>> {
    if (!postgresUrl) {
        const file = openSqliteFile(':memory:')
        await migrate(sqliteDatabase(file))
        const bytes = file.serialize()
        return () => Promise.resolve(sqliteDatabase(openSqliteFile(bytes)))
    }
    const template = await newPostgresUrl(postgresUrl)
    await (await openDatabase({ url: template })).close()
    return async () => {
        const url = await newPostgresUrl(postgresUrl, nameIn(template))
        const database = await openDatabase({ url })
        return {
            ...database,
            close: async () => {
                await database.close()
                await onCluster(
                    postgresUrl,
                    `drop database if exists ${nameIn(url)} with (force)`,
                )
            },
        }
    }
}

let opener: ReturnType<typeof emptyDatabases> | undefined

export async function openTestDatabase(): Promise<Database> {
    opener ??= emptyDatabases()
    return (await opener)()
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
