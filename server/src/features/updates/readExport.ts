// Reads what `expo export` wrote, and the app's config beside it.
import { readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { z } from 'zod'
import type { AppUpdateRow } from '../../db/tables/signIn'
import { platforms } from './protocol'

export const CONFIG_FILE = 'expoConfig.json'

const PathInside = z
    .string()
    .refine((path) => !path.includes('..'), 'must stay inside the export')

const Files = z.object({
    bundle: PathInside,
    assets: z.array(z.object({ path: PathInside, ext: z.string() })),
})

const Metadata = z.object({
    bundler: z.literal('metro'),
    fileMetadata: z.object({ android: Files, ios: Files }).partial(),
})

/** The running app reads its whole config, our server's address included, from the manifest. */
const AppConfig = z.looseObject({
    runtimeVersion: z.string(),
    updates: z.looseObject({ url: z.url() }),
})

export interface ExportedAsset {
    /** The name by which the bundle asks for it. */
    readonly key: string
    readonly ext: string
    readonly bytes: Buffer
}

export interface ExportedApp {
    readonly platform: AppUpdateRow['platform']
    readonly config: z.infer<typeof AppConfig>
    readonly bundle: Buffer
    readonly assets: readonly ExportedAsset[]
}

function readJson<Value>(
    file: string,
    schema: z.ZodType<Value>,
    advice: string,
): Value {
    try {
        return schema.parse(JSON.parse(readFileSync(file, 'utf8')))
    } catch (error) {
        const cause =
            error instanceof z.ZodError ? z.prettifyError(error) : String(error)
        throw new Error(`${file} cannot be used. ${advice}\n${cause}`, {
            cause: error,
        })
    }
}

export function readExport(folder: string): ExportedApp[] {
    const { fileMetadata } = readJson(
        join(folder, 'metadata.json'),
        Metadata,
        'Give the folder that `expo export` wrote.',
    )
    const config = readJson(
        join(folder, CONFIG_FILE),
        AppConfig,
        'Write it with `expo config --json --type public`, with PUBLIC_URL and UPDATE_CERTIFICATE set.',
    )
    const read = (path: string): Buffer => readFileSync(join(folder, path))
    const apps = platforms.flatMap((platform) => {
        const files = fileMetadata[platform]
        if (!files) return []
        const assets = new Map(files.assets.map(({ path, ext }) => [path, ext]))
        return [
            {
                platform,
                config,
                bundle: read(files.bundle),
                assets: Array.from(assets, ([path, ext]) => ({
                    key: basename(path),
                    ext,
                    bytes: read(path),
                })),
            },
        ]
    })
    if (apps.length === 0)
        throw new Error(`${folder} holds no Android or iOS export.`)
    return apps
}
