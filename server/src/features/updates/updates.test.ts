import { generateKeyPairSync } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from '@jest/globals'
import type { Harness } from '../../harness/server'
import { testServer } from '../../test/testServer'
import {
    askForUpdate,
    downloadAssets,
    type Manifest,
} from '../../test/updateClient'
import { publishUpdate } from './publish'
import { readExport } from './readExport'

const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 })
const { publicKey, privateKey } = newKeys()
const ANDROID = { 'expo-platform': 'android', 'expo-runtime-version': '1' }
const CONFIG = {
    name: '알바 관리',
    runtimeVersion: '1',
    updates: { url: 'https://staff.example/updates/manifest' },
}

const folder = mkdtempSync(join(tmpdir(), 'staff-update-'))

afterAll(() => {
    rmSync(folder, { recursive: true })
})

function writeExport(code: string, config: object = CONFIG): string {
    const icon = { path: 'icon', ext: 'png' }
    const android = { bundle: 'bundle.hbc', assets: [icon, icon] }
    for (const [name, content] of Object.entries({
        'metadata.json': { bundler: 'metro', fileMetadata: { android } },
        'expoConfig.json': config,
        'bundle.hbc': code,
        icon: 'picture',
    })) {
        writeFileSync(join(folder, name), JSON.stringify(content))
    }
    return folder
}

async function start() {
    const server = await testServer()
    const origin = await server.app.listen({ host: '127.0.0.1', port: 0 })
    const ask = (headers?: Record<string, string>) =>
        askForUpdate(origin, publicKey, { ...ANDROID, ...headers })
    return { server, origin, ask }
}

async function publish({ database, clock }: Harness, code: string) {
    const apps = readExport(writeExport(code))
    const [update] = await publishUpdate(database, apps, privateKey, clock())
    return JSON.parse(update?.manifest ?? '') as Manifest
}

test('a phone gets the newest signed update for its platform and runtime, then hears that there is none', async () => {
    const { server, origin, ask } = await start()
    expect(await ask()).toEqual({})
    const first = await publish(server, 'first')
    const second = await publish(server, 'second')

    expect(await ask({ 'expo-current-update-id': first.id })).toEqual({
        manifest: second,
    })
    expect(second).toMatchObject({
        assets: [{ key: 'icon', fileExtension: '.png' }],
        extra: { expoClient: CONFIG },
    })
    for (const encoding of ['gzip', 'identity']) {
        const files = await downloadAssets(origin, second, encoding)
        expect([...files.values()].map(String)).toEqual([
            '"second"',
            '"picture"',
        ])
    }
    expect(
        await ask({ 'expo-current-update-id': second.id.toUpperCase() }),
    ).toEqual({ directive: { type: 'noUpdateAvailable' } })
    expect(await ask({ 'expo-platform': 'ios' })).toEqual({})
    expect(await ask({ 'expo-runtime-version': '2' })).toEqual({})
    await expect(
        askForUpdate(origin, newKeys().publicKey, ANDROID),
    ).rejects.toThrow('signature')
    await expect(ask({ 'expo-platform': 'web' })).rejects.toThrow('400')
    await expect(ask({ 'expo-protocol-version': '0' })).rejects.toThrow('406')
})

test('the update before the newest can still be downloaded, and older ones are dropped', async () => {
    const { server, origin } = await start()
    const first = await publish(server, 'first')
    const second = await publish(server, 'second')
    await publish(server, 'third')
    expect((await downloadAssets(origin, second)).size).toBe(2)
    await expect(downloadAssets(origin, first)).rejects.toThrow('hash')
})

test('a folder that is no export for updates is refused, with what to do', () => {
    expect(() => readExport(join(folder, 'missing'))).toThrow(
        /metadata.json cannot be used. Give the folder/,
    )
    const config = { ...CONFIG, updates: { enabled: false } }
    expect(() => readExport(writeExport('code', config))).toThrow(
        /UPDATE_CERTIFICATE set/,
    )
})
