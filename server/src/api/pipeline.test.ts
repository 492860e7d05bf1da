import { expect, test } from '@jest/globals'
import { routeNames } from '@staff/core/contract/routes'
import { createHarness } from '../harness/server'
import { createClient, inProcess } from '../harness/client'
import { SAMPLE_STORE } from '../harness/setUp'
import { TEST_START } from '../test/samples/sample'
import { testServer, testStore } from '../test/testServer'

const withKey = { headers: { 'idempotency-key': 'k1' } }

test('a write that is sent many times with one key happens once', async () => {
    const owner = await (await testServer()).signIn('Owner')
    const stores = await Promise.all(
        Array.from({ length: 5 }, () =>
            owner.call('createStore', SAMPLE_STORE, withKey),
        ),
    )
    expect(new Set(stores.map((store) => store.id)).size).toBe(1)
    expect((await owner.call('me', {})).stores).toHaveLength(1)
})

test("a key is its user's own, and is refused with another body", async () => {
    const { owner, worker } = await testStore()
    const first = await owner.call('createStore', SAMPLE_STORE, withKey)
    expect(
        (await worker.call('createStore', SAMPLE_STORE, withKey)).id,
    ).not.toBe(first.id)
    expect(
        (
            await owner.attempt(
                'createStore',
                { ...SAMPLE_STORE, name: 'Other' },
                withKey,
            )
        ).status,
    ).toBe(422)
})

test('the retry of a deletion gets its first answer', async () => {
    const { server, owner, store } = await testStore()
    const { id: membershipId } = await (
        await server.signIn('Jun')
    ).call('joinStore', { code: store.inviteCode })
    await owner.call('declineMember', { membershipId }, withKey)
    expect(
        (await owner.attempt('declineMember', { membershipId }, withKey))
            .status,
    ).toBe(200)
    expect(
        (await owner.attempt('declineMember', { membershipId })).status,
    ).toBe(404)
})

test("bad input names each field and its cause, in the caller's language", async () => {
    const owner = await (await testServer()).signIn('Owner')
    const input = { ...SAMPLE_STORE, bizRegNo: '12', radiusM: 301 }
    expect((await owner.attempt('createStore', input)).error).toEqual({
        code: 'invalidInput',
        message: 'bizRegNo: A business registration number has 10 digits.',
        fields: {
            bizRegNo: 'A business registration number has 10 digits.',
            radiusM: 'Enter 300 or less.',
        },
    })
    const korean = await owner.attempt('createStore', input, {
        headers: { 'accept-language': 'ko-KR,en;q=0.8' },
    })
    expect(korean.error?.fields?.radiusM).toBe('300 이하로 입력해 주세요.')
})

test('a sign-in lasts while it is used, and ends when long idle or signed out', async () => {
    const { server, owner, worker } = await testStore()
    await server.moveTo('2027-05-08T08:00')
    await owner.call('me', {})
    await server.moveTo('2027-07-08T08:00')
    expect((await worker.attempt('me', {})).status).toBe(401)
    await owner.call('signOut', {})
    expect((await owner.attempt('me', {})).status).toBe(401)
})

test('outside local mode the stand-in signs nobody in, and its sign-ins are refused', async () => {
    const { server, owner } = await testStore()
    const real = await createHarness(server.database, TEST_START, {
        local: false,
    })
    expect(
        (await real.signedOut.attempt('signInWithKakao', { token: 'Owner' }))
            .reply,
    ).toBeUndefined()
    expect(
        (await createClient(inProcess(real.app), owner.token).attempt('me', {}))
            .status,
    ).toBe(401)
})

test.each([
    { host: 'rebound.example' },
    { 'x-forwarded-for': '127.0.0.1' },
    { forwarded: 'for=127.0.0.1' },
])('local mode refuses a request with %p', async (headers) => {
    const { app } = await testServer()
    expect((await app.inject({ url: '/health', headers })).statusCode).toBe(403)
})

test('health and the API description answer without a sign-in', async () => {
    const { app } = await testServer()
    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' })
    const { paths } = (await app.inject('/openapi.json')).json<{
        paths: Record<string, object>
    }>()
    expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
        routeNames.length,
    )
})
