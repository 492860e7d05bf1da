import { expect, test } from '@jest/globals'
import { samplePdf } from '@staff/server/harness/sampleFiles'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { accountPlaces, drawerPlaces, tabs } from '@/screens/shell/places'
import type { Role } from '@/state/workspace'
import {
    expectNoText,
    expectText,
    openApp,
    passTime,
    press,
    restartApp,
    startStore,
    type,
} from '@/test/app'
import { queryClient } from './queryClient'

const LABEL = /^Offline/

async function busyStore() {
    const place = await startStore()
    const { owner, worker, storeId } = place
    await owner.call('saveSales', {
        storeId,
        date: '2027-03-07',
        gross: 123_000,
    })
    await owner.call('postAnnouncement', {
        storeId,
        title: 'New menu',
        body: 'Sample',
    })
    await worker.call(
        'uploadDocument',
        {
            membershipId: worker.membershipId,
            type: 'contract',
            fileName: 'signed.pdf',
        },
        { upload: samplePdf() },
    )
    return place
}

test.each<['owner' | 'worker', string, string | RegExp, string[]]>([
    ['owner', '/owner/sales', '₩123,000', ['Enter today’s sales']],
    [
        'owner',
        '/owner/announcements',
        'New menu',
        ['Write an announcement', 'Delete New menu'],
    ],
    ['owner', '/owner/staff', 'Mina', []],
    [
        'owner',
        '/owner/member/:id',
        'signed.pdf',
        ['Edit employment', 'Add document', 'End employment'],
    ],
    ['owner', '/owner/invite', /Store code of Sample Cafe/, ['Get a new code']],
    [
        'owner',
        '/owner/store',
        '123-45-67891',
        ['Edit store', 'Create another store'],
    ],
    ['worker', '/employee/announcements', 'New menu', []],
    [
        'worker',
        '/employee/documents',
        'signed.pdf',
        ['Add document', 'Delete signed.pdf'],
    ],
    ['worker', '/profile', 'Sample Cafe', ['Edit profile']],
])(
    'the %s’s %s keeps its data across an offline restart, with writes off until it recovers',
    async (who, route, data, writes) => {
        const place = await busyStore()
        const { network } = place.server
        const path = route.replace(':id', place.worker.membershipId)
        const usable = () =>
            writes.filter((name) =>
                screen.queryByRole('button', { name, disabled: false }),
            )
        await openApp(place[who], path)
        await expectText(data)

        network.failure = 'offline'
        // Twice, since a failed refresh must not drop what was stored.
        await restartApp(path)
        await restartApp(path)
        await expectText(LABEL)
        await expectText(data)
        expect(usable()).toEqual([])

        network.failure = null
        await passTime(3000)
        await expectNoText(LABEL)
        expect(usable()).toEqual(writes)
    },
)

test.each<Role>(['owner', 'employee'])(
    'every place in the %s’s bar and drawer opens offline with what it last loaded',
    async (role) => {
        const { server, owner, worker } = await busyStore()
        const paths = [
            ...tabs[role].map(
                ({ path }) => `/${role}/${path.replace('index', '')}`,
            ),
            ...[...drawerPlaces[role], ...accountPlaces].map(
                ({ path }) => path,
            ),
        ]
        await openApp(role === 'owner' ? owner : worker)
        for (const path of paths) {
            await restartApp(path)
            await passTime(1000)
            await waitFor(() => {
                expect(queryClient.isFetching()).toBe(0)
            })
        }

        server.network.failure = 'offline'
        const unloaded = []
        for (const path of paths) {
            await restartApp(path)
            await passTime(1000)
            await expectText(LABEL)
            if (
                screen.queryAllByText(/There is no (connection|such page)/)
                    .length +
                    screen.queryAllByLabelText('Loading').length >
                0
            )
                unloaded.push(path)
        }
        expect(unloaded).toEqual([])
    },
)

test('a write that finds no connection is not queued, and what was typed stays for a retry', async () => {
    const { server, owner, storeId } = await startStore()
    const posted = async () =>
        (await owner.call('announcements', { storeId })).announcements
    await openApp(owner, '/owner/new-announcement')
    await type('Title', 'New menu')
    await type('Message', 'From Monday.')
    server.network.failure = 'offline'
    await press('Post')
    await expectText(/There is no connection/)
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled()

    server.network.failure = null
    await passTime(10_000)
    expect(await posted()).toEqual([])
    await press('Try again')
    await expectText('Posted')
    expect(await posted()).toMatchObject([
        { title: 'New menu', body: 'From Monday.' },
    ])
})

test('a screen that was never loaded says so offline, and fills by itself', async () => {
    const { server, owner } = await busyStore()
    await openApp(owner, '/owner/staff')
    await expectText('Mina')
    server.network.failure = 'offline'
    act(() => {
        router.push('/owner/announcements')
    })
    await expectText(/There is no connection/)
    server.network.failure = null
    await passTime(3000)
    await expectText('New menu')
})
