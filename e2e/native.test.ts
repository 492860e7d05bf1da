// Runs Expo's own tools, which write files and need no Android or iOS SDK.
import { execFile } from 'node:child_process'
import { X509Certificate } from 'node:crypto'
import * as fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals'
import { APP_SCHEME } from '@staff/core/contract/signIn'
import { addPublishUpdateCommand } from '@staff/server/cli/publishUpdate'
import { openDatabase } from '@staff/server/storage/open'
import { createHarness } from '@staff/server/harness/server'
import {
    askForUpdate,
    downloadAssets,
    type Manifest,
} from '@staff/server/test/updateClient'
import { Command } from 'commander'

const EXPORT_TIMEOUT = 600_000
// Hermes' compiler has no build for Linux on Arm.
const BYTECODE = process.arch === 'x64' ? '' : '--no-bytecode '

const scratch = fs.mkdtempSync(join(tmpdir(), 'staff-native-'))
const project = join(scratch, 'mobile')
const certificateFile = join(scratch, 'certificate/certificate.pem')

const BUILD_SETTINGS = {
    PUBLIC_URL: 'https://staff.example',
    APP_ID: 'com.example.staff',
    KAKAO_NATIVE_APP_KEY: 'samplekey',
    UPDATE_CERTIFICATE: certificateFile,
}

async function run(
    tool: string,
    args: string,
    cwd = project,
    ...paths: string[]
) {
    const { stdout } = await promisify(execFile)(
        resolve('node_modules/.bin', tool),
        [...args.split(' '), ...paths],
        {
            cwd,
            env: {
                ...process.env,
                ...BUILD_SETTINGS,
                NODE_ENV: 'production',
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                CI: '1',
            },
        },
    )
    return stdout
}

const read = (path: string): string =>
    fs.readFileSync(resolve(project, path), 'utf8')

const captures = (text: string, pattern: RegExp): Set<string | undefined> =>
    new Set(Array.from(text.matchAll(pattern), (match) => match[1]))

// Prebuild writes into its project, so it gets a copy.
beforeAll(async () => {
    for (const part of [
        'app.config.ts',
        'package.json',
        'assets',
        'src/plugins',
    ])
        fs.cpSync(join('mobile', part), join(project, part), {
            recursive: true,
        })
    fs.symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'))
    await run(
        'expo-updates',
        'codesigning:generate --key-output-directory ../keys --certificate-output-directory ../certificate --certificate-validity-duration-years 1 --certificate-common-name Sample',
    )
})

afterAll(() => {
    fs.rmSync(scratch, { recursive: true })
})

describe('what prebuild writes', () => {
    const manifest = () => read('android/app/src/main/AndroidManifest.xml')
    const ios = (file: string) => read(`ios/PartTimeStaff/${file}`)

    beforeAll(() => run('expo', 'prebuild --no-install'))

    test('Android asks only for what the app uses, its libraries included', () => {
        const { dependencies } = JSON.parse(read('package.json')) as {
            dependencies: object
        }
        const libraries = Object.keys(dependencies)
            .map((name) =>
                resolve(
                    'node_modules',
                    name,
                    'android/src/main/AndroidManifest.xml',
                ),
            )
            .filter((file) => fs.existsSync(file))
        const merged = [manifest(), ...libraries.map(read)].join('\n')
        const asked = captures(
            merged,
            /<uses-permission\s[^>]*?permission\.(\w+)"/g,
        )
        for (const name of captures(merged, /permission\.(\w+)"[^>]*"remove"/g))
            asked.delete(name)
        expect(asked).toEqual(
            new Set([
                'ACCESS_COARSE_LOCATION',
                'ACCESS_FINE_LOCATION',
                'ACCESS_NETWORK_STATE',
                'CAMERA',
                'INTERNET',
                'POST_NOTIFICATIONS',
                'READ_CALENDAR',
                'READ_CONTACTS',
                'RECEIVE_BOOT_COMPLETED',
                'WRITE_CALENDAR',
            ]),
        )
    })

    test('iOS asks only for what the app uses, in Korean and English', () => {
        const asked = captures(
            ios('Info.plist'),
            /<key>NS(\w+)UsageDescription</g,
        )
        expect(asked).toEqual(
            new Set([
                'Calendars',
                'CalendarsFullAccess',
                'Camera',
                'Contacts',
                'LocationWhenInUse',
                'Motion',
                'PhotoLibrary',
            ]),
        )
        expect(ios('Info.plist')).not.toContain('Allow $(PRODUCT_NAME)')
        expect(
            captures(
                ios('Supporting/ko.lproj/InfoPlist.strings'),
                /NS(\w+)UsageDescription"? = "[가-힣]/g,
            ),
        ).toEqual(asked)
        expect(ios('Info.plist')).toMatch(
            /UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/,
        )
        expect(ios('PartTimeStaff.entitlements')).not.toContain(
            'aps-environment',
        )
    })

    test('iOS starts through a scene, and KakaoTalk still returns to it', () => {
        expect(ios('Info.plist')).toMatch(
            /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
        )
        expect(ios('AppDelegate.swift')).toContain(
            'ExpoReactNativeFactoryProvider',
        )
        expect(ios('AppDelegate.swift')).toMatch(/Kakao\w+\.handleOpen/)
    })

    test('both open invitation links, our scheme and the return from KakaoTalk', () => {
        expect(manifest()).toMatch(
            /autoVerify="true"[^]{0,200}scheme="https" android:host="staff.example" android:pathPrefix="\/join\/"/,
        )
        expect(ios('PartTimeStaff.entitlements')).toContain(
            'applinks:staff.example',
        )
        for (const scheme of [APP_SCHEME, 'kakaosamplekey']) {
            expect(manifest()).toContain(`android:scheme="${scheme}"`)
            expect(ios('Info.plist')).toContain(`<string>${scheme}</string>`)
        }
        expect(ios('AppDelegate.swift')).toContain('isKakaoTalkLoginUrl')
        expect(read('android/gradle.properties')).toContain('devrepo.kakao.com')
    })

    test('both take updates from our server, signed with our certificate', () => {
        const certificateLine = read(certificateFile).split(/\r?\n/)[2]
        for (const settings of [manifest(), ios('Supporting/Expo.plist')]) {
            expect(settings).toContain('https://staff.example/updates/manifest')
            expect(settings).toContain(certificateLine)
        }
    })
})

async function realExport() {
    const folder = join(scratch, 'export')
    const { NATIVE_EXPORT } = process.env
    if (NATIVE_EXPORT) fs.cpSync(NATIVE_EXPORT, folder, { recursive: true })
    else
        await run(
            'expo',
            `export -p android -p ios ${BYTECODE}--output-dir`,
            'mobile',
            folder,
        )
    const config = await run('expo', 'config --json --type public')
    fs.writeFileSync(join(folder, 'expoConfig.json'), config)
    return { folder, ...(JSON.parse(config) as { runtimeVersion: string }) }
}

test(
    "a real export is published, and a client verifies its signature and every asset's hash",
    async () => {
        const { folder, runtimeVersion } = await realExport()
        const data = join(scratch, 'data')
        const server = await createHarness(
            await openDatabase({ folder: data }),
            0,
        )
        try {
            const origin = await server.app.listen({
                host: '127.0.0.1',
                port: 0,
            })
            // The command would prefer a developer's own database to ours.
            delete process.env.DATABASE_URL
            const program = new Command()
            addPublishUpdateCommand(program)
            const key = join(scratch, 'keys/private-key.pem')
            await program.parseAsync(
                ['publish-update', folder, '--key', key, '--data', data],
                { from: 'user' },
            )

            const { publicKey } = new X509Certificate(read(certificateFile))
            for (const platform of ['android', 'ios']) {
                const answer = await askForUpdate(origin, publicKey, {
                    'expo-platform': platform,
                    'expo-runtime-version': runtimeVersion,
                })
                const manifest = answer.manifest as Manifest
                const files = await downloadAssets(origin, manifest)
                const bundle = files.get(manifest.launchAsset.key)
                const fonts = manifest.assets.filter(
                    ({ fileExtension }) => fileExtension === '.ttf',
                )
                expect(fonts).not.toEqual([])
                expect(
                    fonts.filter(({ key }) => !bundle?.includes(key)),
                ).toEqual([])
                expect(manifest.extra.expoClient).toMatchObject({
                    extra: { serverUrl: BUILD_SETTINGS.PUBLIC_URL },
                })
            }
        } finally {
            await server.close()
        }
    },
    EXPORT_TIMEOUT,
)
