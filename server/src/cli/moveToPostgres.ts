import type { Command } from 'commander'
import { existingSqliteFile, openDatabase } from '../storage/open'
import { openSqliteFile } from '../db/sqlite'
import { loadIntoPostgres } from '../storage/transfer'
import { databaseLocation, dataOption } from './options'

async function move(folder: string): Promise<number> {
    const target = databaseLocation(folder)
    if (!('url' in target))
        throw new Error(
            'Set DATABASE_URL to the PostgreSQL database to move to.',
        )
    const path = existingSqliteFile(folder)
    // Opening it brings an older file up to this release's format.
    await (await openDatabase({ folder })).close()
    const postgres = await openDatabase(target)
    const file = openSqliteFile(path)
    try {
        return await loadIntoPostgres(file, postgres)
    } finally {
        file.close()
        await postgres.close()
    }
}

export function addMoveToPostgresCommand(program: Command): void {
    program
        .command('move-to-postgres')
        .description(
            'copy the SQLite database, whole, into the empty database at DATABASE_URL; stop the server first',
        )
        .addOption(dataOption('the folder of the SQLite database'))
        .action(async ({ data }: { data: string }) => {
            console.log(
                `Copied ${await move(data)} rows. Start the server with DATABASE_URL set.`,
            )
        })
}
