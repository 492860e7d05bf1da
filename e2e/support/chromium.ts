import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import {
    chromium,
    type Browser,
    type BrowserContextOptions,
} from 'playwright-core'

// The headless shell is the same engine as the whole browser, which takes far longer to start.
const PROGRAMS = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
]

function findChromium(): string {
    const onPath = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => PROGRAMS.map((name) => join(folder, name)))
    const program =
        process.env.CHROMIUM ?? onPath.find((path) => existsSync(path))
    if (!program)
        throw new Error('Install Chromium, or set CHROMIUM to its path.')
    return program
}

export const launchChromium = (
    args: readonly string[] = [],
): Promise<Browser> =>
    chromium.launch({
        executablePath: findChromium(),
        args: ['--disable-gpu', '--disable-quic', ...args],
    })

/** A browser's storage as the app leaves it after signing in. */
export function signedInState(
    origin: string,
    token: string,
): BrowserContextOptions['storageState'] {
    const value = JSON.stringify({ state: { token }, version: 0 })
    return {
        cookies: [],
        origins: [{ origin, localStorage: [{ name: 'signIn', value }] }],
    }
}
