import { expect, test } from '@jest/globals'
import { MAX_STRAY_PRESSES_A_DAY } from '@staff/core/contract/clock'
import { CALLS_A_MINUTE } from '@staff/core/contract/route'
import { routes } from '@staff/core/contract/routes'
import { newId } from '../db/values'
import { readingFrom } from '../harness/clockSetUp'
import { hire } from '../harness/setUp'
import { testServer, testStore } from '../test/testServer'

const USUAL_RATES = { rateLimitFactor: 1 }

async function statusesOf(
    count: number,
    attempt: () => Promise<{ status: number }>,
) {
    const statuses = []
    for (let made = 0; made < count; made++)
        statuses.push((await attempt()).status)
    return statuses
}

test('twenty staff on one address sign in, look up the code, join and scan within a minute', async () => {
    const place = await testStore(undefined, USUAL_RATES)
    const { server, owner, store, storeId } = place
    await owner.call('setQrEnabled', { storeId, enabled: true })
    const { live: code } = await owner.call('qrCodes', { storeId })
    for (let number = 0; number < 20; number++) {
        const person = await server.signIn(`Worker ${number}`)
        for (const typed of ['AAAAAAAA', store.inviteCode])
            await person.attempt('findInvitation', { code: typed })
        const worker = await hire(place, person)
        expect(await worker.call('clockByQr', { storeId, code })).toMatchObject(
            { status: 'accepted' },
        )
    }
})

test('guessing store codes stops the guesser, and nobody beside them', async () => {
    const { owner, worker, store } = await testStore(undefined, USUAL_RATES)
    const limit = routes.findInvitation.perMinute
    const statuses = await statusesOf(limit + 1, () =>
        worker.attempt('findInvitation', { code: 'AAAAAAAA' }),
    )
    expect(statuses.slice(limit - 1)).toEqual([404, 429])
    expect(
        (await owner.attempt('findInvitation', { code: store.inviteCode }))
            .status,
    ).toBe(200)
})

test('guessing QR codes is stopped, and the button still works', async () => {
    const { worker, storeId } = await testStore(undefined, USUAL_RATES)
    const limit = MAX_STRAY_PRESSES_A_DAY
    const statuses = await statusesOf(limit + 1, () =>
        worker.attempt('clockByQr', { storeId, code: 'P.guess' }),
    )
    expect(statuses.slice(limit - 1)).toEqual([200, 429])
    expect(
        await worker.call('clock', { kind: 'in', ...readingFrom() }),
    ).toMatchObject({ status: 'accepted' })
})

test('a flood of sign-ins is told to wait', async () => {
    const { signedOut } = await testServer(undefined, USUAL_RATES)
    const signIn = () =>
        signedOut.attempt('signInWithKakao', { token: 'Sample' })
    expect(
        await statusesOf(routes.signInWithKakao.perMinute, signIn),
    ).not.toContain(429)
    expect(await signIn()).toMatchObject({
        status: 429,
        error: { message: 'Too many tries. Wait a minute, then try again.' },
    })
})

test.each([1, 2])(
    'reads and writes with no limit of their own stop at the usual rate, times a factor of %i',
    async (rateLimitFactor) => {
        const person = await (
            await testServer(undefined, {
                rateLimitFactor: rateLimitFactor / 10,
            })
        ).signIn('Mina')
        for (const [perMinute, attempt] of [
            [CALLS_A_MINUTE.read, () => person.attempt('unreadNotices', {})],
            [
                CALLS_A_MINUTE.write,
                () => person.attempt('markInboxRead', { upTo: newId() }),
            ],
        ] as const) {
            const limit = (perMinute * rateLimitFactor) / 10
            expect(
                (await statusesOf(limit + 1, attempt)).slice(limit - 1),
            ).toEqual([200, 429])
        }
    },
)

test('sign-ins from one IPv6 network count together', async () => {
    const { app } = await testServer(undefined, { rateLimitFactor: 0.05 })
    const signIn = async (remoteAddress: string) => ({
        status: (
            await app.inject({
                method: 'POST',
                url: '/auth/kakao',
                payload: { token: 'Sample' },
                remoteAddress,
            })
        ).statusCode,
    })
    let host = 0
    expect(
        await statusesOf(routes.signInWithKakao.perMinute, () =>
            signIn(`2001:db8::${++host}`),
        ),
    ).toContain(429)
    expect((await signIn('2001:db8:0:1::1')).status).toBe(200)
})
