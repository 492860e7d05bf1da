import { expect, test } from '@jest/globals'
import type { Destination } from '@staff/core/contract/inbox'
import { HOUR } from '@staff/core/time/seoul'
import { hire, openStore } from '@staff/server/harness/setUp'
import { act, screen } from '@testing-library/react-native'
import type { renderRouter } from 'expo-router/testing-library'
import { forgetUser } from '@/api/forgetUser'
import { cancelReminder, setReminder } from '@/push/reminders'
import { serverNow } from '@/state/connection'
import { useWorkspace } from '@/state/workspace'
import {
    expectNoText,
    expectText,
    openApp,
    passTime,
    press,
    restartApp,
    startStore,
} from '@/test/app'
import {
    localPush,
    phone,
    runBackgroundTasks,
    tray,
} from '@/test/devices/phone'

/** renderRouter adds these readers to the screen. */
const route = () => screen as ReturnType<typeof renderRouter>

test('each kind of message is announced, and leads to its screen in its own store and role', async () => {
    const { server, owner, worker } = await startStore()
    const branch = await openStore(owner, { name: 'Sample Branch' })
    const bakery = await openStore(await server.signIn('Other Owner'))
    const { membershipId } = await hire(bakery, owner)
    await openApp(owner)
    await screen.findByLabelText('Payroll')
    expect(
        await server.database.read
            .selectFrom('users')
            .select('id')
            .where('pushToken', '=', 'local-push-token')
            .execute(),
    ).toEqual([{ id: owner.userId }])

    const stubId = crypto.randomUUID()
    const journeys: [Destination, string | null, string][] = [
        ['attendance', '2027-03-05', '/owner/attendance?date=2027-03-05'],
        ['requests', null, '/owner/requests'],
        ['mySchedule', '2027-03-15', '/employee/schedule?week=2027-03-15'],
        ['myStub', stubId, `/employee/stub/${stubId}`],
        ['announcements', null, '/employee/announcements'],
        ['myRequests', null, '/employee/requests'],
        ['myRecords', '2027-02-03', '/employee/records?date=2027-02-03'],
        ['ownerHome', null, '/owner'],
        ['member', worker.membershipId, `/owner/member/${worker.membershipId}`],
        ['employeeHome', null, '/employee'],
    ]
    for (const [opens, subject, path] of journeys) {
        const { storeId } = path.startsWith('/owner') ? branch : bakery
        const words = { id: opens, kind: opens, title: opens, body: '' }
        act(() => {
            localPush.emit({
                ...words,
                opens,
                storeId,
                subject,
                createdAt: 0,
                read: false,
            })
        })
        await expectText(opens)
        await press('View')
        expect(
            route()
                .getPathnameWithParams()
                .replace(/&?visit=\d+/, '')
                .replace(/\?$/, ''),
        ).toBe(path)
        expect(route().getSegments()).not.toContain('+not-found')
    }
    expect(useWorkspace.getState()).toMatchObject({
        storeId: branch.storeId,
        membership: { id: membershipId },
    })
})

test('the feed announces a notice once, catches up after an outage, and the list clears the badge', async () => {
    const { server, owner, store } = await startStore()
    phone.push = 'polling'
    await openApp(owner)
    await screen.findByLabelText('Notifications, 1 unread')
    await expectNoText('Mina asked to join')
    expect(tray.granted).toBe(true)

    server.network.failure = 'offline'
    await (
        await server.signIn('Jun')
    ).call('joinStore', { code: store.inviteCode })
    await passTime(6000)
    server.network.failure = null
    await passTime(3000)
    await expectText('Jun asked to join')
    await restartApp()
    await passTime(10_000)
    await restartApp()
    await passTime(3000)
    expect(screen.queryByText('Jun asked to join')).toBeNull()

    await press('Notifications, 2 unread')
    await expectText('Mina asked to join')
    expect(screen.getAllByText('New')).toHaveLength(2)
    await press('Back')
    await screen.findByLabelText('Notifications')
})

test('with the app closed, the background poll raises a notification whose tap opens its screen', async () => {
    const { owner, worker, storeId } = await startStore()
    phone.push = 'polling'
    await openApp(worker)
    await screen.findByLabelText('Pay')
    await passTime(3000)
    screen.unmount()

    await owner.call('postAnnouncement', {
        storeId,
        title: 'Closed on Friday',
        body: 'Rest well',
    })
    await runBackgroundTasks()
    await runBackgroundTasks()
    const [content, ...others] = tray.notifications.values()
    expect(JSON.stringify(content)).toContain('Closed on Friday')
    expect(others).toEqual([])

    tray.lastTap = { notification: { request: { content } } }
    await openApp(worker)
    await expectText('Rest well')
    expect(route().getPathname()).toBe('/employee/announcements')
    await press('Back')
    await screen.findByLabelText('Pay')

    await act(forgetUser)
    await expectText(/Kakao/)
    expect(tray.notifications.size + phone.backgroundTasks.size).toBe(0)
})

test("a reminder is set by the server's clock, however wrong the phone's is", async () => {
    await openApp((await startStore()).worker)
    await screen.findByLabelText('Pay')
    const words = { title: 'Clock out', body: '' }
    await setReminder({ ...words, id: 'past', at: serverNow() - HOUR })
    await setReminder({ ...words, id: 'soon', at: serverNow() + HOUR })
    expect([...tray.notifications.values()]).toMatchObject([
        { date: Date.now() + HOUR },
    ])
    await cancelReminder('soon')
    expect(tray.notifications.size).toBe(0)
})
