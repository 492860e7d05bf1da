import { afterEach, describe, expect, test } from '@jest/globals'
import { Provider } from '@staff/core/contract/account'
import { DAY } from '@staff/core/time/seoul'
import { createApp } from '../../api/app'
import { createClient, inProcess } from '../../harness/client'
import { createHarness, type Harness } from '../../harness/server'
import {
    createMockProviders,
    naverDisconnection,
    providerSettings,
    type MockProviders,
} from '../../test/mockProviders'
import { TEST_START } from '../../test/samples/sample'
import { testServer } from '../../test/testServer'

const PUBLIC_URL = 'https://staff.example'

let mock: MockProviders

afterEach(() => mock.app.close())

async function start(): Promise<Harness> {
    mock = createMockProviders()
    const url = await mock.app.listen({ host: '127.0.0.1', port: 0 })
    return testServer(TEST_START, {
        ...providerSettings(url),
        publicUrl: PUBLIC_URL,
    })
}

const routeOf = (provider: Provider) =>
    provider === 'kakao' ? 'signInWithKakao' : 'signInWithNaver'

async function consent({ signedOut }: Harness, provider: Provider) {
    const { url, secret } = await signedOut.call('startBrowserSignIn', {
        provider,
        returnTo: 'app',
    })
    return { secret, callback: mock.agree(url).replace(PUBLIC_URL, '') }
}

async function comeBack({ app }: Harness, callback: string): Promise<string> {
    const { location } = (await app.inject(callback)).headers
    return new URL(String(location)).searchParams.get('ticket') ?? ''
}

async function getTicket(server: Harness, provider: Provider) {
    const { secret, callback } = await consent(server, provider)
    return { secret, ticket: await comeBack(server, callback) }
}

async function getToken(server: Harness, provider: Provider) {
    const { token } = await server.signedOut.call(
        'redeemTicket',
        await getTicket(server, provider),
    )
    return { token }
}

async function signIn(server: Harness, provider: Provider) {
    const { user, sessionToken } = await server.signedOut.call(
        routeOf(provider),
        await getToken(server, provider),
    )
    return { user, ...createClient(inProcess(server.app), sessionToken) }
}

describe.each(Provider.options)('%s', (provider) => {
    const route = routeOf(provider)

    test('signs the same person in to the same account, whichever process serves each step', async () => {
        const one = await start()
        const other = await createHarness(
            one.database,
            TEST_START,
            one.settings,
        )
        const { secret, callback } = await consent(one, provider)
        const ticket = await comeBack(other, callback)
        const { token } = await one.signedOut.call('redeemTicket', {
            ticket,
            secret,
        })
        const { user } = await other.signedOut.call(route, { token })
        expect(user).toMatchObject({ provider, displayName: 'Sample Person' })
        const again = await signIn(one, provider)
        expect((await again.call('me', {})).user.id).toBe(user.id)
    })

    test('tells apart 19-digit ids that a double would not', async () => {
        const server = await start()
        mock.account = { id: '9223372036854775806' }
        const first = await signIn(server, provider)
        mock.account = {
            id: '9223372036854775807',
            name: `${'가'.repeat(39)}😀\0`,
        }
        const second = await signIn(server, provider)
        expect(second.user.id).not.toBe(first.user.id)
        expect(first.user.displayName).toBe('New user')
        expect(second.user.displayName).toBe('가'.repeat(39))
    })

    test("refuses another app's token, and one that the provider refuses", async () => {
        const { signedOut } = await start()
        for (const token of [mock.issueToken('9999'), 'made-up', '이름\n2']) {
            expect(await signedOut.attempt(route, { token })).toMatchObject({
                status: 401,
                error: { code: 'providerRefused' },
            })
        }
    })

    test('an outage can be retried, and signs nobody out', async () => {
        const server = await start()
        const earlier = await signIn(server, provider)
        const token = await getToken(server, provider)
        const ticket = await getTicket(server, provider)
        const outage = { status: 503, error: { code: 'providerDown' } }
        mock.down = true
        expect(await server.signedOut.attempt(route, token)).toMatchObject(
            outage,
        )
        expect(
            await server.signedOut.attempt('redeemTicket', ticket),
        ).toMatchObject(outage)
        expect((await earlier.attempt('me', {})).status).toBe(200)
        mock.down = false
        expect((await server.signedOut.attempt(route, token)).status).toBe(200)
        await mock.app.close()
        expect(await server.signedOut.attempt(route, token)).toMatchObject(
            outage,
        )
    })

    test('a ticket works once, with its own secret, while it is fresh', async () => {
        const server = await start()
        const redeem = async (input: { ticket: string; secret: string }) =>
            (await server.signedOut.attempt('redeemTicket', input)).status
        const ours = await getTicket(server, provider)
        const theirs = await getTicket(server, provider)
        expect(await redeem({ ...ours, secret: theirs.secret })).toBe(401)
        const race = await Promise.all([ours, ours, ours].map(redeem))
        expect(race.toSorted((a, b) => a - b)).toEqual([200, 401, 401])
        await server.moveTo('2027-03-08T08:16')
        expect(await redeem(theirs)).toBe(401)
    })

    test('a wrong or spent state gets no ticket, and a wrong code no token', async () => {
        const server = await start()
        const { secret, callback } = await consent(server, provider)
        const rival = provider === 'kakao' ? 'naver' : 'kakao'
        for (const url of [
            callback.replace('state=', 'state=x'),
            callback.replace('state=', 'state=%00'),
            callback.replace('state=', 'other='),
            callback.replace(provider, rival),
        ]) {
            expect((await server.app.inject(url)).statusCode).toBe(400)
        }
        const ticket = await comeBack(
            server,
            callback.replace('code=', 'code=x'),
        )
        expect((await server.app.inject(callback)).statusCode).toBe(400)
        expect(
            (await server.signedOut.attempt('redeemTicket', { ticket, secret }))
                .error?.code,
        ).toBe('providerRefused')
    })

    test('a deleted account is unlinked once, after an outage if need be', async () => {
        const server = await start()
        mock.account = { id: '9223372036854775807' }
        await (await signIn(server, provider)).call('deleteAccount', {})
        mock.down = true
        await expect(server.moveTo('2027-03-08T08:01')).rejects.toThrow()
        mock.down = false
        await Promise.all([1, 2].map(() => server.moveTo('2027-03-08T09:01')))
        await server.moveTo('2027-03-09T09:01')
        expect(mock.unlinked).toEqual(['9223372036854775807'])
        expect(
            await server.database.read
                .selectFrom('providerLinks')
                .selectAll()
                .execute(),
        ).toEqual([])
    })

    test('signing up again makes a new account, and calls off the unlink', async () => {
        const server = await start()
        const first = await signIn(server, provider)
        await first.call('deleteAccount', {})
        expect((await signIn(server, provider)).user.id).not.toBe(first.user.id)
        await server.moveTo('2027-03-08T08:01')
        expect(mock.unlinked).toEqual([])
    })
})

test("KakaoTalk's own token signs in, and a Naver token only once", async () => {
    const server = await start()
    const { attempt } = server.signedOut
    const talk = { token: mock.issueToken() }
    expect((await attempt('signInWithKakao', talk)).status).toBe(200)
    const naver = await getToken(server, 'naver')
    expect((await attempt('signInWithNaver', naver)).status).toBe(200)
    expect((await attempt('signInWithNaver', naver)).status).toBe(401)
})

test('cancelling returns to the app with nothing, and a fault with a flag', async () => {
    const server = await start()
    const returnFrom = async (error: string) => {
        const { callback } = await consent(server, 'kakao')
        const url = callback.replace(/code=[^&]*/, `error=${error}`)
        return (await server.app.inject(url)).headers.location
    }
    expect(await returnFrom('access_denied')).toBe('parttimestaff://welcome')
    expect(await returnFrom('server_error')).toBe(
        'parttimestaff://welcome?failed=1',
    )
})

test('twenty staff on one address can each sign in twice within a minute', async () => {
    const server = await start()
    const ids = new Set<string>()
    for (let turn = 0; turn < 40; turn++) {
        mock.account = { id: String(1 + (turn % 20)) }
        ids.add((await signIn(server, 'kakao')).user.id)
    }
    expect(ids.size).toBe(20)
})

describe('disconnecting the app at the provider', () => {
    async function signedIn(provider: Provider) {
        const server = await start()
        const person = await signIn(server, provider)
        const { identity } = await server.database.read
            .selectFrom('users')
            .select('identity')
            .executeTakeFirstOrThrow()
        const tell = async (
            fields: Record<string, string>,
            authorization = '',
        ) => {
            const { statusCode } = await server.app.inject({
                method: 'POST',
                url: `/auth/${provider}/disconnected`,
                headers: {
                    authorization,
                    'content-type': 'application/x-www-form-urlencoded',
                },
                payload: new URLSearchParams(fields).toString(),
            })
            return [statusCode, (await person.attempt('me', {})).status]
        }
        return {
            server,
            person,
            tell,
            subject: identity.slice(provider.length + 1),
        }
    }

    test("Kakao's word signs the person out, with our key and our app's id only", async () => {
        const { server, person, tell, subject } = await signedIn('kakao')
        const { adminKey = '', appId = '' } = server.settings.kakao ?? {}
        const notice = {
            app_id: appId,
            user_id: subject,
            referrer_type: 'UNLINK_FROM_APPS',
        }
        expect(await tell(notice, 'KakaoAK guess')).toEqual([403, 200])
        expect(
            await tell({ ...notice, app_id: '1' }, `KakaoAK ${adminKey}`),
        ).toEqual([403, 200])
        expect(
            await tell({ ...notice, user_id: '1' }, `KakaoAK ${adminKey}`),
        ).toEqual([200, 200])
        expect(await tell(notice, `KakaoAK ${adminKey}`)).toEqual([200, 401])
        expect((await signIn(server, 'kakao')).user.id).toBe(person.user.id)
    })

    test("so does Naver's, when it is signed and fresh", async () => {
        const { server, tell, subject } = await signedIn('naver')
        const notice = naverDisconnection(subject, server.clock())
        expect(await tell({ ...notice, signature: 'guess' })).toEqual([
            403, 200,
        ])
        expect(
            await tell(naverDisconnection(subject, server.clock() - DAY)),
        ).toEqual([403, 200])
        expect(await tell(notice)).toEqual([204, 401])
    })
})

test("a wrong secret is logged with the provider's status and code, and no secret", async () => {
    const server = await start()
    const lines: string[] = []
    const kakao = server.settings.kakao && {
        ...server.settings.kakao,
        clientSecret: 'mistyped',
    }
    const app = await createApp(
        { ...server, settings: { ...server.settings, kakao } },
        {
            logger: {
                level: 'warn',
                stream: { write: (line: string) => lines.push(line) },
            },
        },
    )
    await createClient(inProcess(app)).attempt(
        'redeemTicket',
        await getTicket(server, 'kakao'),
    )
    expect(lines).toEqual([
        expect.stringMatching(
            /"provider":"kakao","status":4\d\d,"error":"invalid_/,
        ),
    ])
    expect(lines.join()).not.toContain('mistyped')
})
