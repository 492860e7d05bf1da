import * as fs from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { root, run, whenChanged } from './run.mjs'

function buildWebApp() {
    const folder = join(root, 'dist/web')
    fs.rmSync(folder, { recursive: true, force: true })
    run('npx expo export --platform web --output-dir ../dist/web', {
        cwd: 'mobile',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE: '/app' },
    })
    for (const name of fs.readdirSync(folder, { recursive: true })) {
        if (!/\.(js|ttf|wasm)$/.test(name)) continue
        const file = join(folder, name)
        fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file)))
    }
}

// Tests and scenarios run from the source, so their install skips the build.
if (!process.env.STAFF_SKIP_BUILD) {
    run('node scripts/buildServer.mjs dist/cli.mjs')
    await whenChanged(
        'dist/.web-inputs',
        [
            'package-lock.json',
            'core/src',
            'mobile/src',
            'mobile/assets',
            'mobile/public',
            'mobile/app.config.ts',
        ],
        buildWebApp,
    )
}
