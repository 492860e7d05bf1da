import { expect, test } from '@jest/globals'
import { openStore } from '../../harness/setUp'
import { createApp } from '../../api/app'
import { readSettings } from '../../settings'
import { TEST_START } from '../../test/samples/sample'
import { testServer, testStore } from '../../test/testServer'

const FINGERPRINT = Array.from({ length: 32 }, () => 'AB').join(':')

const withApps = readSettings(
    { local: true, host: '127.0.0.1' },
    {
        APP_ID: 'com.example.staff',
        ANDROID_CERT_SHA256: FINGERPRINT,
        APPLE_TEAM_ID: 'ABCDE12345',
        APP_STORE_URL: 'https://apps.example/id1',
    },
)

test('the landing page shows the store as text, and carries the code to the app and to Play', async () => {
    const server = await testServer(TEST_START, withApps)
    const { store } = await openStore(await server.signIn('Owner'), {
        name: '<b>=1+1"',
    })
    const code = store.inviteCode
    const { body, headers } = await server.app.inject(
        `/join/${code.toLowerCase()}`,
    )
    expect(body).toContain('<h1>&lt;b&gt;=1+1&quot;</h1>')
    expect(body).not.toContain('<b>')
    expect(body).toContain('앱에서 열기')
    expect(body).toContain(`href="parttimestaff://join/${code}"`)
    expect(body).toContain(
        `details?id=com.example.staff&amp;referrer=storeCode%3D${code}"`,
    )
    expect(headers['content-security-policy']).toContain(
        "script-src 'self' 'wasm-unsafe-eval';",
    )
})

test('a replaced or malformed code gets a page that says what to do', async () => {
    const { server, owner, store, storeId } = await testStore()
    await owner.call('renewInviteCode', { storeId })
    for (const code of [store.inviteCode, '%3Cscript%3E', '%00']) {
        const { statusCode, body } = await server.app.inject({
            url: `/join/${code}`,
            headers: { 'accept-language': 'en' },
        })
        expect(statusCode).toBe(404)
        expect(body).toContain('Check it with the owner.')
    }
})

test('look-ups are limited by address, as told by a trusted proxy only', async () => {
    const server = await testServer(TEST_START, {
        local: false,
        rateLimitFactor: 1,
    })
    const app = await createApp(server, { trustProxy: ['127.0.0.1'] })
    const lookUp = async (forwardedFor: string, remoteAddress?: string) =>
        (
            await app.inject({
                url: '/join/AAAAAAAA',
                headers: { 'x-forwarded-for': forwardedFor },
                remoteAddress,
            })
        ).statusCode
    for (let count = 0; count < 60; count++) await lookUp('192.0.2.1')
    expect(await lookUp('192.0.2.1')).toBe(429)
    expect(await lookUp('192.0.2.2')).toBe(404)
    expect(await lookUp('192.0.2.3', '192.0.2.1')).toBe(429)
})

test("the phones' systems are told which app owns the links, when there is one", async () => {
    const { app } = await testServer(TEST_START, withApps)
    expect(
        (await app.inject('/.well-known/assetlinks.json')).json(),
    ).toMatchObject([
        {
            target: {
                package_name: 'com.example.staff',
                sha256_cert_fingerprints: [FINGERPRINT],
            },
        },
    ])
    const apple = '/.well-known/apple-app-site-association'
    expect((await app.inject(apple)).json()).toEqual({
        applinks: {
            details: [
                {
                    appIDs: ['ABCDE12345.com.example.staff'],
                    components: [{ '/': '/join/*' }],
                },
            ],
        },
    })
    expect((await (await testServer()).app.inject(apple)).statusCode).toBe(404)
})
