import { createPrivateKey, type KeyObject } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import type { Command } from 'commander'
import { openDatabase, sqliteFileIn } from '../storage/open'
import { publishUpdate } from '../features/updates/publish'
import { CONFIG_FILE, readExport } from '../features/updates/readExport'
import { databaseLocation, dataOption } from './options'

interface PublishOptions {
    readonly key: string
    readonly data: string
}

function readSigningKey(file: string): KeyObject {
    const pem = readFileSync(file)
    try {
        const key = createPrivateKey(pem)
        if (key.asymmetricKeyType === 'rsa') return key
    } catch {
        // OpenSSL's own message names neither the file nor what it should hold.
    }
    throw new Error(
        `${file} is not an RSA private key. Give the private-key.pem that \`expo-updates codesigning:generate\` wrote.`,
    )
}

async function publish(
    folder: string,
    { key, data }: PublishOptions,
): Promise<void> {
    const privateKey = readSigningKey(key)
    const apps = readExport(folder)
    const location = databaseLocation(data)
    // A mistyped folder would take the update, and no phone would ever see it.
    if (!process.env.DATABASE_URL && !existsSync(sqliteFileIn(data)))
        throw new Error(`${data} holds no database. Give the server's --data.`)
    const database = await openDatabase(location)
    try {
        const updates = await publishUpdate(
            database,
            apps,
            privateKey,
            Date.now(),
        )
        for (const { id, platform, runtimeVersion } of updates)
            console.log(
                `Published ${id} for ${platform}, runtime ${runtimeVersion}`,
            )
    } finally {
        await database.close()
    }
}

export function addPublishUpdateCommand(program: Command): void {
    program
        .command('publish-update')
        .description('sign an export of the phone app, and offer it to phones')
        .argument('<folder>', `what \`expo export\` wrote, with ${CONFIG_FILE}`)
        .requiredOption('--key <file>', 'the private key that signs updates')
        .addOption(dataOption())
        .action(publish)
}
