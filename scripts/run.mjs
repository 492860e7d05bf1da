import { execSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import * as fs from 'node:fs'
import { join } from 'node:path'

export const root = join(import.meta.dirname, '..')

/** The packed package comes built, and has no source. */
export const isPacked = !fs.existsSync(join(root, 'server'))

/**
 * Output goes to standard error: `npm pack` and `npm run -s` own standard output.
 * @param {string} command
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 */
export function run(command, { cwd = '.', env } = {}) {
    execSync(command, {
        cwd: join(root, cwd),
        env: { ...process.env, ...env },
        stdio: ['ignore', process.stderr, process.stderr],
    })
}

/** @param {string} path @returns {string[]} */
function filesUnder(path) {
    if (!fs.statSync(path).isDirectory()) return [path]
    return fs.readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
}

/**
 * Runs a step unless its inputs are what they were when it last succeeded.
 * @param {string} stampFile
 * @param {string[]} inputs
 * @param {() => void | Promise<void>} step
 */
export async function whenChanged(stampFile, inputs, step) {
    const hash = createHash('sha256').update(process.versions.modules)
    for (const file of inputs.flatMap((path) => filesUnder(join(root, path)))) {
        if (!file.includes('.test.')) hash.update(fs.readFileSync(file))
    }
    const stamp = join(root, stampFile)
    const digest = hash.digest('hex')
    if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) {
        return
    }
    await step()
    fs.writeFileSync(stamp, digest)
}
