import { execFileSync, spawn } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { expect, test } from '@jest/globals'

test('npm start serves the app from the packed package', async () => {
    // Inside the project, where the package finds its dependencies.
    mkdirSync('node_modules/.cache', { recursive: true })
    const folder = mkdtempSync(resolve('node_modules/.cache/pack-'))
    const npm = process.env.npm_execpath ?? 'npm'
    const file = execFileSync(
        npm,
        ['pack', '-s', '--ignore-scripts', '--pack-destination', folder],
        { encoding: 'utf8' },
    )
    execFileSync('/usr/bin/tar', ['xzf', file.trim()], { cwd: folder })
    const child = spawn(npm, ['start', '--', '--port', '0'], {
        cwd: join(folder, 'package'),
        env: { ...process.env, DATABASE_URL: '' },
        stdio: ['ignore', 'pipe', 'inherit'],
        detached: true,
    })
    let page = ''
    try {
        for await (const line of createInterface(child.stdout)) {
            const origin = /running at (\S+)/.exec(line)?.[1]
            if (!origin) continue
            page = await (await fetch(`${origin}/app/`)).text()
            break
        }
    } finally {
        if (child.pid && child.exitCode === null)
            process.kill(-child.pid, 'SIGKILL')
        rmSync(folder, { recursive: true })
    }
    expect(page).toContain('/app/_expo/static/js/web/entry-')
})
