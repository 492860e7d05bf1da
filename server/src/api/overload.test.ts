import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from '@jest/globals'
import { press } from '../harness/clockSetUp'
import { testServer, testStore } from '../test/testServer'

function stall(milliseconds: number): void {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds)
}

test('one stall turns nobody away', async () => {
    const server = await testServer(undefined, { maxWaitMs: 250 })
    stall(700)
    await sleep(1)
    expect(await server.signIn('Mina')).toHaveProperty('token')
})

test('while stalls go on, all but presses are turned away, and afterwards all are served', async () => {
    const { worker } = await testStore(undefined, { maxWaitMs: 250 })
    const statusOfRead = async () => (await worker.attempt('me', {})).status
    const stalling = setInterval(() => {
        stall(300)
    }, 1)
    try {
        while ((await statusOfRead()) !== 503) await sleep(1)
        expect(await press(worker, 'in')).toMatchObject({ status: 'accepted' })
    } finally {
        clearInterval(stalling)
    }
    while ((await statusOfRead()) !== 200) await sleep(50)
})
