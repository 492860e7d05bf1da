import * as fs from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { subsetIcons } from './subsetIcons.mjs'
import { root, run } from './run.mjs'

async function compress(file) {
    const bytes = fs.readFileSync(file)
    await Promise.all(
        Object.entries({ gz: gzip, br: brotliCompress }).map(
            async ([ending, method]) => {
                fs.writeFileSync(
                    `${file}.${ending}`,
                    await promisify(method)(bytes),
                )
            },
        ),
    )
}

export async function buildWebApp() {
    const icons = join(root, 'mobile/generated')
    await subsetIcons(icons)
    const folder = join(root, 'dist/web')
    fs.rmSync(folder, { recursive: true, force: true })
    run('npx expo export --platform web --output-dir ../dist/web', {
        cwd: 'mobile',
        env: {
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            WEB_BASE: '/app',
            WEB_ICONS: icons,
        },
    })
    await Promise.all(
        fs
            .readdirSync(folder, { recursive: true })
            .filter((name) => /\.(js|ttf|wasm)$/.test(name))
            .map((name) => compress(join(folder, name))),
    )
}
