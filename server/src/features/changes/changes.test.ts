import { setTimeout as sleep } from 'node:timers/promises'
import { describe, expect, jest, test } from '@jest/globals'
import type { Route } from '@staff/core/contract/route'
import { routeNames, routes, type RouteName } from '@staff/core/contract/routes'
import type { Client } from '../../harness/client'
import { press } from '../../harness/clockSetUp'
import { hire, openStore } from '../../harness/setUp'
import { ownerOf } from '../../http/changeFeed'
import { prepareCall, sharedServer } from '../../test/sampleCall'
import { testStore } from '../../test/testServer'
import { MAX_OPEN_APPS_PER_USER } from './handlers'

async function cursorOf(person: Client): Promise<number> {
    // Set-up changes go out on the next turn.
    await person.call('changes', {})
    await sleep(50)
    return (await person.call('changes', {})).cursor
}

test('a waiting app hears what changed, and only what concerns it', async () => {
    const store = await testStore()
    const { server, owner, worker, storeId } = store
    const rival = await openStore(await server.signIn('Rival'))
    const listeners = [owner, worker, rival.owner]
    const cursors = await Promise.all(listeners.map(cursorOf))
    const [toOwner, toWorker, toRival] = listeners.map((person, index) =>
        person.call('changes', { after: cursors[index] }),
    )
    await owner.call('saveSales', { storeId, date: '2027-03-01', gross: 1000 })
    expect((await toOwner)?.topics).toEqual(['sales'])
    await owner.call('postAnnouncement', {
        storeId,
        title: 'Sample',
        body: 'Sample',
    })
    expect((await toWorker)?.topics.toSorted()).toEqual([
        'announcements',
        'inbox',
    ])
    server.feed.close()
    expect((await toRival)?.topics).toEqual([])
})

test('a change between two polls is not missed, and a cursor that the server cannot place loads everything', async () => {
    const { owner, worker } = await testStore()
    const after = await cursorOf(owner)
    await press(worker, 'in')
    expect((await owner.call('changes', { after })).topics).toEqual([
        'attendance',
    ])
    expect((await owner.call('changes', { after: 1 })).topics).toEqual([
        'store',
    ])
})

test("a colleague's press wakes no other employee", async () => {
    const store = await testStore()
    const colleague = await hire(store, await store.server.signIn('Jun'))
    const waiting = colleague.call('changes', {
        after: await cursorOf(colleague),
    })
    await press(store.worker, 'in')
    await sleep(50)
    store.server.feed.close()
    expect((await waiting).topics).toEqual([])
})

test.each([
    ['the server holds', { maxOpenApps: 3 }, 3, 503],
    [
        'one person can open',
        { rateLimitFactor: 1 },
        MAX_OPEN_APPS_PER_USER,
        429,
    ],
])(
    'past as many apps as %s, the next is refused at once and presses go on',
    async (_name, settings, limit, status) => {
        const { server, worker } = await testStore(undefined, settings)
        const after = await cursorOf(worker)
        const polls = Array.from({ length: limit + 1 }, () =>
            worker.attempt('changes', { after }),
        )
        expect((await Promise.race(polls)).status).toBe(status)
        expect((await press(worker, 'in')).status).toBe('accepted')
        server.feed.close()
        expect(
            (await Promise.all(polls)).filter(({ reply }) => reply),
        ).toHaveLength(limit)
    },
)

describe('every write', () => {
    const serverOf = sharedServer()
    /** They concern nobody but the caller, or nothing that a screen shows. */
    const PERSONAL: RouteName[] = [
        'markInboxRead',
        'markNoticeRead',
        'createStore',
        'deleteAccount',
    ]
    const writes = routeNames.filter((name) => {
        const { method, changes }: Route = routes[name]
        return method !== 'GET' && changes !== null && !PERSONAL.includes(name)
    })

    test.each(writes)("%s is told to its store's owner", async (name) => {
        const server = serverOf()
        const call = await prepareCall(server, name, 'Sample')
        const publish = jest.spyOn(server.feed, 'publish')
        await call.attemptAs(call.caller)
        const told = publish.mock.calls
            .flatMap(([changes]) => changes)
            .map(([audience]) => audience)
        publish.mockRestore()
        expect(told).toContain(ownerOf(call.storeId))
    })
})
