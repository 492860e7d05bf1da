import { sign, type KeyObject } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import type { Instant } from '@staff/core/time/seoul'
import type { Database, Db } from '../../db/database'
import type { AppUpdateRow, UpdateAssetRow } from '../../db/tables/signIn'
import { newId } from '../../db/values'
import { digest } from '../../http/signIns'
import { ASSETS_PATH, NO_UPDATE } from './protocol'
import type { ExportedApp } from './readExport'

// The one before the newest stays, for phones that are half way through it.
const UPDATES_KEPT = 2

const CONTENT_TYPES: Readonly<Record<string, string>> = {
    png: 'image/png',
    jpg: 'image/jpeg',
    ttf: 'font/ttf',
    xml: 'application/xml',
}

interface Prepared {
    readonly update: AppUpdateRow
    readonly files: readonly UpdateAssetRow[]
}

function prepare(
    { platform, config, bundle, assets }: ExportedApp,
    privateKey: KeyObject,
    now: Instant,
): Prepared {
    const id = newId()
    const { runtimeVersion } = config
    const files = new Map<string, UpdateAssetRow>()

    function addFile(bytes: Buffer, contentType: string) {
        const hash = digest(bytes)
        const gzipped = gzipSync(bytes)
        files.set(hash, { hash, updateId: id, contentType, gzipped })
        const url = new URL(`${ASSETS_PATH}/${hash}`, config.updates.url).href
        return { hash, contentType, url }
    }
    const signature = (json: string): string =>
        sign('sha256', Buffer.from(json), privateKey).toString('base64')

    const launchAsset = addFile(bundle, 'application/javascript')
    const manifest = JSON.stringify({
        id,
        createdAt: new Date(now).toISOString(),
        runtimeVersion,
        launchAsset: { ...launchAsset, key: launchAsset.hash },
        assets: assets.map(({ key, ext, bytes }) => ({
            ...addFile(bytes, CONTENT_TYPES[ext] ?? 'application/octet-stream'),
            key,
            fileExtension: `.${ext}`,
        })),
        metadata: {},
        extra: { expoClient: config },
    })
    return {
        files: [...files.values()],
        update: {
            id,
            platform,
            runtimeVersion,
            manifest,
            manifestSignature: signature(manifest),
            directiveSignature: signature(NO_UPDATE),
            createdAt: now,
        },
    }
}

async function store(db: Db, { update, files }: Prepared): Promise<void> {
    await db.insertInto('appUpdates').values(update).execute()
    for (const file of files)
        await db.insertInto('updateAssets').values(file).execute()
    const published = await db
        .selectFrom('appUpdates')
        .select('id')
        .where('platform', '=', update.platform)
        .where('runtimeVersion', '=', update.runtimeVersion)
        .orderBy('id', 'desc')
        .execute()
    for (const { id } of published.slice(UPDATES_KEPT)) {
        await db.deleteFrom('updateAssets').where('updateId', '=', id).execute()
        await db.deleteFrom('appUpdates').where('id', '=', id).execute()
    }
}

/** Signs an export and stores it whole or not at all. Every server on the database then offers it. */
export async function publishUpdate(
    database: Database,
    apps: readonly ExportedApp[],
    privateKey: KeyObject,
    now: Instant,
): Promise<AppUpdateRow[]> {
    const prepared = apps.map((app) => prepare(app, privateKey, now))
    await database.write(async (db) => {
        for (const one of prepared) await store(db, one)
    })
    return prepared.map(({ update }) => update)
}
