import { describe, expect, test } from '@jest/globals'
import { MINUTE, SECOND } from '@staff/core/time/seoul'
import { press as pressAs } from '@staff/server/harness/clockSetUp'
import {
    hire,
    northOfStore,
    openStore,
    publishShift,
} from '@staff/server/harness/setUp'
import { act, screen } from '@testing-library/react-native'
import { useWorkspace } from '@/state/workspace'
import {
    expectNoText,
    expectText,
    go,
    openApp,
    passTime,
    press,
    startStore,
    type,
} from '@/test/app'
import { gps } from '@/test/devices/clock'
import { phone } from '@/test/devices/phone'

const MORNING = { date: '2027-03-08', start: '09:00', end: '14:00' }

describe('an owner of two stores', () => {
    async function twoStores() {
        const alpha = await startStore()
        const delta = await openStore(alpha.owner, {
            name: 'Delta',
            bizRegNo: '220-81-62517',
        })
        phone.push = 'polling'
        /** Someone asks to join Delta, and the owner taps View on the notice and comes back. */
        async function visitDelta(): Promise<void> {
            await passTime(SECOND)
            await (
                await alpha.server.signIn('Jun')
            ).call('joinStore', { code: delta.store.inviteCode })
            await press('View')
            await expectText('Jun asked to join Delta.')
            await press('Back')
        }
        return { ...alpha, delta, visitDelta }
    }

    test('a form saves to the store that it was opened for, and View marks its notice read', async () => {
        const { owner, visitDelta } = await twoStores()
        await openApp(owner, '/owner/edit-store')
        await type('Store name', 'Alpha')
        await visitDelta()
        await press('Save')
        await expectText('Saved')
        expect(
            (await owner.call('me', {})).stores.map(({ name }) => name),
        ).toEqual(['Alpha', 'Delta'])
        expect(await owner.call('unreadNotices', {})).toMatchObject([
            { title: 'Mina asked to join' },
        ])
    })

    test('so does an announcement', async () => {
        const { owner, storeId, visitDelta } = await twoStores()
        await openApp(owner, '/owner/new-announcement')
        await type('Title', 'New menu')
        await type('Message', 'From Monday.')
        await visitDelta()
        await press('Post')
        await expectText('Posted')
        expect(
            (await owner.call('announcements', { storeId })).announcements,
        ).toHaveLength(1)
    })

    test('and so does a dialog', async () => {
        const { owner, storeId, visitDelta } = await twoStores()
        await openApp(owner, '/owner/sales')
        await press('Enter today’s sales')
        await type('Gross sales', '1000')
        await visitDelta()
        await press('Save')
        await expectText('Saved')
        expect(
            (await owner.call('sales', { month: '2027-03' })).entries,
        ).toMatchObject([{ storeId }])
    })
})

describe('a worker', () => {
    test('with two jobs has one selection for the estimate, the announcement and the button', async () => {
        const alpha = await startStore()
        const { server, worker } = alpha
        const bravo = await openStore(await server.signIn('Baker'), {
            name: 'Bravo',
        })
        await publishShift(
            bravo,
            await hire(bravo, worker, { hourlyWage: 12_000 }),
            { ...MORNING, date: '2027-03-10' },
        )
        for (const { owner, storeId, store } of [bravo, alpha])
            await owner.call('postAnnouncement', {
                storeId,
                title: `News of ${store.name}`,
                body: 'Sample',
            })
        gps.position = northOfStore(900)
        useWorkspace.setState({ locationConsentAt: 0 })
        await openApp(worker)
        await expectText('News of Sample Cafe')
        await go('/profile')
        await press('Bravo')
        await expectText('News of Bravo')
        await expectText('₩0 earned · ₩60,000 to come')
        await press('Clock In')
        await expectText(/900 m from Bravo|901 m from Bravo/)
        expect(screen.queryByText('News of Sample Cafe')).toBeNull()
    })

    test('who rejoins moves to the new employment, and can tell the two apart', async () => {
        const place = await startStore()
        const { owner, worker } = place
        await hire(await openStore(owner, { name: 'Bravo' }), worker)
        await owner.call('endMembership', {
            membershipId: worker.membershipId,
            leftAt: '2027-02-28',
        })
        await openApp(worker)
        await press('Sample Cafe (–Feb 28, 2027)')
        await expectNoText('Clock In')
        await hire(place, worker, { joinedAt: '2027-03-08' })
        await expectText('Clock In')
        expect(screen.getByText('Sample Cafe')).toBeOnTheScreen()
    })
})

describe('an open screen', () => {
    test("of a worker follows the owner's changes within a second", async () => {
        const { owner, worker, storeId } = await startStore()
        const { membershipId } = worker
        await owner.call('updateMember', {
            membershipId,
            joinedAt: '2027-03-20',
        })
        const { id: announcementId } = await owner.call('postAnnouncement', {
            storeId,
            title: 'New menu',
            body: 'Sample',
        })
        await openApp(worker)
        await expectText(/You can clock in at Sample Cafe from/)
        const shownAfter = async (change: Promise<unknown>, text: string) => {
            await change
            await passTime(SECOND)
            return screen.queryByText(text) !== null
        }
        expect([
            await shownAfter(
                owner.call('updateMember', {
                    membershipId,
                    joinedAt: '2027-03-01',
                }),
                'Clock In',
            ),
            await shownAfter(
                owner.call('setQrEnabled', { storeId, enabled: true }),
                'Scan QR',
            ),
            await shownAfter(
                owner.call('deleteAnnouncement', { announcementId }),
                'New menu',
            ),
        ]).toEqual([true, true, false])
    })

    test("of an owner names their one store, and follows a cancelled request and a month's attendance", async () => {
        const store = await startStore()
        const { server, owner, worker } = store
        const { id: shiftId } = await publishShift(store, worker, {
            ...MORNING,
            date: '2027-03-10',
        })
        const { id: requestId } = await worker.call('createRequest', {
            type: 'day_off',
            shiftId,
            reason: 'Exam',
        })
        await openApp(owner)
        await expectText('Sample Cafe')
        await go('/owner/requests')
        await expectText('Waiting for a decision')
        await worker.call('cancelRequest', { requestId })
        await expectText(/Cancelled by the employee/)

        await go('/owner/attendance')
        await press('Day')
        await press('Month')
        await act(async () => {
            await pressAs(worker, 'in')
            await server.moveTo('2027-03-08T10:30')
            await pressAs(worker, 'out')
        })
        await expectText('2h 30m')
    })

    test('asks the server nothing but the feed while nothing changes', async () => {
        const { server, owner } = await startStore()
        await openApp(owner)
        await expectText("Today's roster")
        await passTime(5 * SECOND)
        server.network.log.length = 0
        await passTime(2 * MINUTE)
        expect(
            new Set(server.network.log.map((line) => line.replace(/\?.*/, ''))),
        ).toEqual(new Set(['GET /changes']))
    })

    test('shows the day of a notice again after paging away, with the absent person first', async () => {
        const store = await startStore()
        const { server, owner, worker } = store
        const jun = await hire(store, await server.signIn('Jun'))
        for (const person of [worker, jun])
            await publishShift(store, person, MORNING)
        phone.push = 'polling'
        await openApp(owner)
        await passTime(SECOND)
        await server.moveTo('2027-03-08T09:10')
        await pressAs(worker, 'in')
        await expectText('Mina was 10m late')
        await press('View')
        await press('Previous day')
        await expectText('Sun, Mar 7')
        await server.moveTo('2027-03-08T10:00')
        await expectText('Jun has not clocked in')
        await press('View')
        await expectText('They worked')
        expect(
            screen
                .getAllByText(/· Sample 09:00/)
                .map((node) => String(node.props.children).slice(0, 3)),
        ).toEqual(['Jun', 'Min'])
    })

    test("of sales takes another device's figures, and never overwrites them unseen", async () => {
        const { owner, storeId } = await startStore()
        const elsewhere = (gross: number) =>
            owner.call('saveSales', { storeId, date: '2027-03-08', gross })
        await openApp(owner, '/owner/sales')
        await press('Enter today’s sales')
        await elsewhere(5000)
        await screen.findByDisplayValue('5,000')
        await type('Cash', '100')
        await elsewhere(7000)
        await press('Save')
        await expectText(/were changed elsewhere/)
        await press('Show the new figures')
        expect(screen.getByDisplayValue('7,000')).toBeOnTheScreen()
    })

    test('leaves no snackbar for the next user', async () => {
        const { owner } = await startStore()
        await openApp(owner, '/profile')
        await press('Edit profile')
        await press('Save')
        await expectText('Saved')
        await press('Sign out')
        await press('Sign out')
        await expectText(/Kakao/)
        expect(screen.queryByText('Saved')).toBeNull()
    })
})
