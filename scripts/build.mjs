import { isPacked, run, whenChanged } from './run.mjs'

// Tests and scenarios run from the source, so their install skips the build.
if (!isPacked && !process.env.STAFF_SKIP_BUILD) {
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
            'mobile/metro.config.js',
        ],
        async () => (await import('./buildWebApp.mjs')).buildWebApp(),
    )
}
