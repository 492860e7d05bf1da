import * as fs from 'node:fs'
import { dirname } from 'node:path'
import type { Command } from 'commander'
import { FORMAT, migrate, storedFormat } from '../storage/migrate'
import { existingSqliteFile } from '../storage/open'
import { postgresDatabase } from '../db/postgres'
import { openSqliteFile, sqliteDatabase } from '../db/sqlite'
import { dumpFromPostgres } from '../storage/transfer'
import { databaseLocation, dataOption } from './options'

function copySqlite(folder: string, target: string): void {
    const source = openSqliteFile(existingSqliteFile(folder))
    try {
        // The backup API restarts at every write by another process, and so may never end.
        source.prepare('vacuum into ?').run(target)
    } finally {
        source.close()
    }
}

async function copyPostgres(url: string, target: string): Promise<void> {
    const source = postgresDatabase(url)
    const file = openSqliteFile(target)
    const copy = sqliteDatabase(file)
    try {
        const format = await storedFormat(source.read)
        if (format !== FORMAT) {
            throw new Error(
                `The database is in format ${format}, and this release backs up format ${FORMAT}.`,
            )
        }
        await migrate(copy)
        await dumpFromPostgres(source, file, copy)
    } finally {
        await copy.close()
        await source.close()
    }
}

async function backUp(target: string, folder: string): Promise<void> {
    if (fs.existsSync(target))
        throw new Error(`${target} already exists. Give a new file name.`)
    fs.mkdirSync(dirname(target), { recursive: true, mode: 0o700 })
    // Renamed once whole, so that a broken-off backup is never taken for a good one.
    const partial = `${target}.${process.pid}.partial`
    const handle = fs.openSync(partial, 'wx', 0o600)
    try {
        const location = databaseLocation(folder)
        if ('url' in location) await copyPostgres(location.url, partial)
        else copySqlite(folder, partial)
        fs.fsyncSync(handle)
        fs.renameSync(partial, target)
    } finally {
        fs.closeSync(handle)
        fs.rmSync(partial, { force: true })
    }
}

export function addBackupCommand(program: Command): void {
    program
        .command('backup')
        .description(
            'copy the whole database to one SQLite file; the server can keep running',
        )
        .argument('<file>', 'the new file')
        .addOption(dataOption())
        .action(async (file: string, { data }: { data: string }) => {
            await backUp(file, data)
            console.log(`Backed up to ${file}`)
        })
}
