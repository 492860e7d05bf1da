import { expect, test } from '@jest/globals'
import { PAIRING_LIFETIME } from '@staff/core/contract/displays'
import { routes } from '@staff/core/contract/routes'
import { HOUR } from '@staff/core/time/seoul'
import { createClient, inProcess } from '../../harness/client'
import { pairedDisplay } from '../../test/samples/clock'
import { testStore } from '../../test/testServer'

async function withQr() {
    const store = await testStore(undefined, { rateLimitFactor: 1 })
    const { owner, storeId, server } = store
    await owner.call('setQrEnabled', { storeId, enabled: true })
    return {
        ...store,
        newCode: async () =>
            (await owner.call('startPairing', { storeId })).code,
        pair: (code: string) =>
            server.signedOut.attempt('pairDisplay', { code }),
    }
}

test('a pairing code works once, and only for ten minutes', async () => {
    const { server, newCode, pair } = await withQr()
    const used = await newCode()
    expect([(await pair(used)).status, (await pair(used)).status]).toEqual([
        200, 404,
    ])
    const late = await newCode()
    await server.moveTo(server.clock() + PAIRING_LIFETIME)
    expect((await pair(late)).status).toBe(404)
})

test('guessing pairing codes is stopped', async () => {
    const { newCode, pair } = await withQr()
    const code = await newCode()
    for (let guess = 0; guess < routes.pairDisplay.perMinute; guess++)
        expect((await pair('AAAAAAAA')).status).toBe(404)
    expect((await pair(code)).status).toBe(429)
})

test('a display shows a code that clocks in, is seen, and ends with QR for good', async () => {
    const store = await withQr()
    const { server, owner, worker, storeId } = store
    const display = createClient(
        inProcess(server.app),
        await pairedDisplay(store),
    )
    await server.moveTo(server.clock() + HOUR)
    const { live: code } = await display.call('displayCode', {})
    expect(await worker.call('clockByQr', { storeId, code })).toMatchObject({
        status: 'accepted',
        marked: false,
    })
    expect(await owner.call('displays', { storeId })).toMatchObject([
        { lastSeenAt: server.clock() },
    ])
    for (const enabled of [false, true])
        await owner.call('setQrEnabled', { storeId, enabled })
    expect((await display.attempt('displayCode', {})).status).toBe(401)
})
