// Bundles the command: node scripts/buildServer.mjs OUTFILE
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { buildSync } from 'esbuild'
import { root } from './run.mjs'

const manifest = JSON.parse(readFileSync(join(root, 'package.json')))

buildSync({
    absWorkingDir: root,
    entryPoints: ['server/src/cli/main.ts'],
    outfile: process.argv[2],
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
})
