// Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster. It syncs to disk only with FSYNC=on.
import { execFileSync, spawnSync } from 'node:child_process'
import * as fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const output = (program: string, ...args: string[]): string =>
    execFileSync(program, args, { encoding: 'utf8' }).trim()

function runCommand(url: string): void {
    const [program = '', ...args] = process.argv.slice(2)
    const env = { ...process.env, TEST_DATABASE_URL: url }
    process.exitCode =
        spawnSync(program, args, { stdio: 'inherit', env }).status ?? 1
}

function runOnNewCluster(): void {
    const programs = output('pg_config', '--bindir')
    const folder = fs.mkdtempSync(join(tmpdir(), 'staff-pg-'))
    // PostgreSQL refuses to run as root.
    const uid =
        process.getuid?.() === 0
            ? Number(output('id', '-u', 'postgres'))
            : undefined
    if (uid !== undefined) fs.chownSync(folder, uid, 0)
    const postgres = (program: string, ...args: string[]): void => {
        execFileSync(join(programs, program), ['-D', 'data', ...args], {
            cwd: folder,
            uid,
            stdio: ['ignore', 'ignore', 'inherit'],
        })
    }
    postgres('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '-N')
    const shortcuts =
        process.env.FSYNC === 'on'
            ? ''
            : '-c fsync=off -c full_page_writes=off -c synchronous_commit=off -c autovacuum=off'
    const options = `-k ${folder} -c listen_addresses= -c max_connections=300 ${shortcuts}`
    postgres('pg_ctl', '-l', 'log', '-o', options, 'start')
    try {
        runCommand(`postgres://postgres@localhost/postgres?host=${folder}`)
    } finally {
        postgres('pg_ctl', '-m', 'immediate', 'stop')
        fs.rmSync(folder, { recursive: true })
    }
}

if (process.env.TEST_DATABASE_URL) runCommand(process.env.TEST_DATABASE_URL)
else runOnNewCluster()
