// The bundled command, run as real processes on a database of the test's own.
import { execFile, execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { afterAll, afterEach, beforeAll } from '@jest/globals'
import type { Database } from '../db/database'
import { openDatabase } from '../storage/open'
import { newId } from '../db/values'
import { startProcess, type ServerProcess } from '../harness/process'
import { newPostgresUrl, postgresUrl } from './testDatabase'

// Inside the project, where the bundle finds its packages.
const command = resolve(`node_modules/.cache/cli-${newId()}.mjs`)
const cleanUps: (() => unknown)[] = []

beforeAll(() => {
    execFileSync(process.execPath, ['scripts/buildServer.mjs', command])
})
afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp()
})
afterAll(() => {
    rmSync(command, { force: true })
})

export interface Installation {
    readonly folder: string
    readonly url?: string
    readonly serve: (port?: number | string) => Promise<ServerProcess>
    readonly run: (
        ...args: string[]
    ) => Promise<{ failed: boolean; output: string }>
    readonly open: () => Promise<Database>
}

export function newFolder(): string {
    const folder = mkdtempSync(join(tmpdir(), 'staff-test-'))
    cleanUps.push(() => {
        rmSync(folder, { recursive: true })
    })
    return folder
}

export function installationAt(folder: string, url?: string): Installation {
    const env = { DATABASE_URL: url ?? '', RATE_LIMIT_FACTOR: '1000' }
    return {
        folder,
        url,
        serve: async (port = 0) => {
            const server = await startProcess(
                command,
                ['serve', '--local', '--port', String(port), '--data', folder],
                env,
            )
            cleanUps.push(() => server.stop('SIGKILL'))
            return server
        },
        run: (...args) =>
            new Promise((done) => {
                execFile(
                    process.execPath,
                    [command, ...args, '--data', folder],
                    { env: { ...process.env, ...env } },
                    (error, stdout, stderr) => {
                        done({
                            failed: error !== null,
                            output: stdout + stderr,
                        })
                    },
                )
            }),
        open: async () => {
            const database = await openDatabase(url ? { url } : { folder })
            cleanUps.push(database.close)
            return database
        },
    }
}

/** On PostgreSQL under `npm run test:postgres`, otherwise on a SQLite file. */
export const newInstallation = async (): Promise<Installation> =>
    installationAt(
        newFolder(),
        postgresUrl && (await newPostgresUrl(postgresUrl)),
    )
