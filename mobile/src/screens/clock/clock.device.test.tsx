import { describe, expect, test } from '@jest/globals'
import { qrText } from '@staff/core/attendance/qrText'
import { fromWallTime, MINUTE, SECOND } from '@staff/core/time/seoul'
import { press as pressAs } from '@staff/server/harness/clockSetUp'
import {
    hire,
    northOfStore,
    openStore,
    publishShift,
} from '@staff/server/harness/setUp'
import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { forgetUser } from '@/api/forgetUser'
import { WAIT_FOR_FIX } from '@/services/reading'
import { installId } from '@/state/install'
import { useWorkspace } from '@/state/workspace'
import {
    expectNoText,
    expectText,
    go,
    openApp,
    passTime,
    press,
    restartApp,
    startStore,
    type,
    type TestStore,
} from '@/test/app'
import { gps, launcher, lens } from '@/test/devices/clock'
import { tray } from '@/test/devices/phone'
import { keychain } from '@/test/devices/shell'

const MORNING = { date: '2027-03-08', start: '09:00', end: '14:00' }

/** Mina is 40 m from the store, two minutes before her shift, and has agreed to the location check. */
async function atTheDoor(): Promise<TestStore> {
    const store = await startStore('2027-03-08T08:58')
    await publishShift(store, store.worker, MORNING)
    await store.owner.call('setQrEnabled', {
        storeId: store.storeId,
        enabled: true,
    })
    gps.position = northOfStore(40)
    useWorkspace.setState({ locationConsentAt: 0 })
    return store
}

const recordsOf = ({ server }: TestStore) =>
    server.database.read
        .selectFrom('clockRecords')
        .selectAll()
        .orderBy('id')
        .execute()

async function showCamera(text: string): Promise<void> {
    await expectText(/Point the camera/)
    await passTime(0)
    act(() => {
        lens.show?.(text)
        lens.show?.(text)
    })
    await passTime(0)
}

describe('the button', () => {
    test('acceptance check 1: 40 m from the store, Home shows Working; consent is asked once, and a reminder is set', async () => {
        const store = await atTheDoor()
        useWorkspace.setState({ locationConsentAt: null })
        await openApp(store.worker)
        await press('Clock In')
        await press('Agree')
        await expectText('Working')
        expect(screen.getByRole('button', { name: /Clock Out/ })).toBeDisabled()
        const wait =
            Number(tray.notifications.get('clock-out')?.date) - Date.now()
        expect(Math.round(wait / MINUTE)).toBe(5 * 60 + 32)

        await store.server.moveTo('2027-03-08T14:00')
        await press('Clock Out')
        await expectText('Clocked out at 14:00')
        expect(tray.notifications.has('clock-out')).toBe(false)
        const record = { status: 'accepted', platform: Platform.OS }
        expect(await recordsOf(store)).toMatchObject([record, record])
    })

    test('acceptance check 2: 2 km away it says Not at store, and accepts nothing', async () => {
        const store = await atTheDoor()
        gps.position = northOfStore(2000)
        await openApp(store.worker)
        await press('Clock In')
        await expectText('Not at store')
        await expectText(/You are 2,000 m from Sample Cafe/)
        expect(await recordsOf(store)).toMatchObject([{ status: 'rejected' }])
    })

    test("acceptance check 3: a mock location, which only Android reports, reaches the owner's flagged list", async () => {
        const store = await atTheDoor()
        gps.position = { ...northOfStore(40), mocked: true }
        await openApp(store.worker)
        await press('Clock In')
        await expectText('Clocked in at 08:58')
        const { flagged } = await store.owner.call('ownerHome', {})
        expect(flagged.records.map((record) => record.flagReason)).toEqual(
            Platform.OS === 'android' ? ['mock_location'] : [],
        )
    })

    test('with no fix by the deadline the time is recorded and flagged; only an iPhone has stale fixes to discard', async () => {
        const store = await atTheDoor()
        gps.position = null
        await openApp(store.worker)
        await press('Clock In')
        await expectText('Finding your location…')
        await passTime(WAIT_FOR_FIX)
        await expectText('The phone found no location')
        await press('Close')

        // On Android this is a phone whose clock is fast.
        gps.position = { ...northOfStore(40), ageMs: 5 * MINUTE }
        await press('Clock Out')
        await passTime(Platform.OS === 'ios' ? WAIT_FOR_FIX : 0)
        await expectText('Clocked out at 08:58')
        expect(await recordsOf(store)).toMatchObject([
            { flagReason: 'no_fix' },
            { flagReason: Platform.OS === 'ios' ? 'no_fix' : null },
        ])
    })

    test('indoors, a good fix that comes just after 10 seconds is used, and the watch is ended', async () => {
        const store = await atTheDoor()
        gps.position = { ...northOfStore(300), accuracyM: 1400 }
        gps.later = [{ ...northOfStore(40), accuracyM: 35, afterMs: 10_200 }]
        await openApp(store.worker)
        await press('Clock In')
        await passTime(10_300)
        await expectText('Working')
        expect(await recordsOf(store)).toMatchObject([
            { status: 'accepted', accuracyM: 35 },
        ])
        expect(gps.watches).toBe(0)
    })

    test('with location turned off, nothing is recorded unasked', async () => {
        const store = await atTheDoor()
        gps.turnedOn = false
        await openApp(store.worker)
        await press('Clock In')
        await expectText('Location is turned off')
        expect(await recordsOf(store)).toEqual([])
        await press('Cancel')
        gps.agreesToTurnOn = true
        await press('Clock In')
        await expectText(
            Platform.OS === 'android' ? 'Working' : 'Location is turned off',
        )
    })

    test("the phone's id is kept in the secure store, and outlasts a sign-out", async () => {
        const store = await atTheDoor()
        const jun = await hire(store, await store.server.signIn('Jun'))
        await openApp(store.worker)
        await press('Clock In')
        await expectText('Working')
        screen.unmount()
        await forgetUser()
        useWorkspace.setState({ locationConsentAt: 0 })
        await openApp(jun)
        await press('Clock In')
        await expectText('Pressed on a colleague’s phone')
        expect(keychain.get('installId')).toContain(installId())
    })

    test('a refused or approximate location offers the ways forward, and sends nothing by itself', async () => {
        const store = await atTheDoor()
        gps.precise = false
        await openApp(store.worker)
        await press('Clock In')
        await expectText('Precise location is off')
        await press('Cancel')
        gps.granted = false
        await press('Clock In')
        await expectText('Open settings')
        expect(await recordsOf(store)).toEqual([])
        await press('Go on without location')
        await expectText('The location was withheld')
    })

    test('a press made offline is never sent later, and Home offers to ask for its time', async () => {
        const store = await atTheDoor()
        const { network } = store.server
        await openApp(store.worker)
        await expectText('Clock In')
        network.failure = 'offline'
        await press('Clock In')
        await expectText('Connect to clock in')
        await passTime(2 * MINUTE)
        network.failure = null
        await expectText('Clock In')
        await press('Try again')
        await expectText(/That press is too old/)
        await passTime(MINUTE)
        expect(network.log).not.toContain('POST /clock')

        await store.server.moveTo('2027-03-08T09:20')
        await expectText(/You could not clock in at Mar 8 08:58/)
        await press('Clock In')
        await expectText('Working')
        await press('Ask for a correction')
        await type('Reason', 'No signal')
        await press('Send request')
        await expectNoText(/You could not clock in/)
        expect(
            (await store.owner.call('ownerHome', {})).correctionRequests,
        ).toMatchObject([
            { time: fromWallTime('2027-03-08T08:58'), record: { kind: 'in' } },
        ])
    })

    test('a press whose answers are all lost ends as recorded once Home shows it', async () => {
        const store = await atTheDoor()
        const { network } = store.server
        await openApp(store.worker)
        await expectText('Clock In')
        network.delay = MINUTE
        await press('Clock In')
        await passTime(21 * SECOND)
        network.delay = 0
        await expectText('Your press was recorded after all.')
        await expectNoText(/Connect to clock in|You could not clock in/)
        expect(await recordsOf(store)).toHaveLength(1)
    })

    test('a press whose answer was lost is sent again with its key, and makes one record', async () => {
        const store = await atTheDoor()
        const { network } = store.server
        await pressAs(store.worker, 'in')
        await openApp(store.worker)
        await expectText('Working')
        network.delay = MINUTE
        await press('Clock Out')
        network.delay = 0
        await passTime(10 * SECOND)
        await expectText('Clocked out at 08:58')
        expect(
            network.log.filter((line) => line === 'POST /clock'),
        ).toHaveLength(2)
        expect(await recordsOf(store)).toMatchObject([
            { kind: 'in' },
            { kind: 'out' },
        ])
    })

    test('with two stores it picks the one of the next shift; the quick action opens it', async () => {
        const store = await atTheDoor()
        const branch = await openStore(store.owner, { name: 'Sample Branch' })
        const there = await hire(branch, store.worker)
        await publishShift(branch, there, {
            ...MORNING,
            start: '06:00',
            end: '09:00',
        })
        await openApp(store.worker, '/employee/records')
        await press('Back')
        await expectText('Clock In')
        expect(launcher.shortcuts).toMatchObject([{ title: 'Clock in or out' }])
        act(() => launcher.choose?.({ id: 'clock' }))
        await expectText('Cancel')
        await press('Clock In')
        await expectText('Working · Sample Branch')
        expect(await recordsOf(store)).toMatchObject([
            { storeId: branch.storeId },
        ])
    })
})

describe('after a forgotten clock-out on unscheduled evening work', () => {
    async function nextMorning(): Promise<TestStore> {
        const store = await atTheDoor()
        await publishShift(store, store.worker, {
            ...MORNING,
            date: '2027-03-09',
        })
        await store.server.moveTo('2027-03-08T22:00')
        await pressAs(store.worker, 'in')
        await store.server.moveTo('2027-03-09T08:58')
        await openApp(store.worker)
        return store
    }
    const expectOnTime = async ({ owner }: TestStore) => {
        expect((await owner.call('ownerHome', {})).roster).toMatchObject([
            { state: 'working', lateMin: 0 },
        ])
    }

    test('one press and one stated time leave the worker clocked in and on time', async () => {
        const store = await nextMorning()
        await press('Clock Out')
        await type('Time', '0800')
        await press('Send and clock in')
        await expectText(/would be before the clock-in/)
        await type('Time', '23:30')
        await press('Send and clock in')
        await expectText('Clocked in at 08:58')
        await expectOnTime(store)
    })

    test('so do one stated time and one scan', async () => {
        const store = await nextMorning()
        const { storeId, owner } = store
        await press('Scan QR')
        await type('Time', '23:30')
        await press('Send and clock in')
        await showCamera(
            qrText({
                storeId,
                code: (await owner.call('qrCodes', { storeId })).live,
            }),
        )
        await expectText('Clocked in at 08:58')
        await expectOnTime(store)
    })

    test('someone who is still at work clocks out', async () => {
        await nextMorning()
        await press('Clock Out')
        await press(/I am still at work/)
        await expectText('Clocked out at 08:58')
        expect(screen.queryByText('When did you leave?')).toBeNull()
    })
})

describe('the scanner', () => {
    test('acceptance check 4: the current code is accepted once, and an old printout is rejected', async () => {
        const store = await atTheDoor()
        const { owner, storeId } = store
        const { live, poster } = await owner.call('qrCodes', { storeId })
        gps.granted = false
        await openApp(store.worker)
        await press('Scan QR')
        await showCamera(qrText({ storeId, code: live }))
        await expectText('Working')

        await owner.call('regenerateQr', { storeId })
        await press('Scan QR')
        await showCamera(qrText({ storeId, code: poster }))
        await expectText("The QR code was replaced, or is not this store's")
        expect(await recordsOf(store)).toMatchObject([
            { kind: 'in', method: 'qr', status: 'accepted' },
            { kind: 'out', status: 'rejected' },
        ])
    })

    test('is off while another screen covers it', async () => {
        const store = await atTheDoor()
        await openApp(store.worker)
        await press('Scan QR')
        await expectText(/Point the camera/)
        await passTime(0)
        expect(lens.show).not.toBeNull()
        await go('/notifications')
        expect(lens.show).toBeNull()
    })

    test("says so for a foreign code, another store's, and a refused camera", async () => {
        const store = await atTheDoor()
        await openApp(store.worker)
        await press('Scan QR')
        await showCamera('https://menu.example')
        await expectText('This is not a clock-in code.')
        await press('Scan again')
        await showCamera(qrText({ storeId: crypto.randomUUID(), code: 'P.x' }))
        await expectText(/a store where you do not work/)
        await press('Back')
        lens.granted = false
        await press('Scan QR')
        await expectText(/The camera is not allowed/)
    })
})

test('someone who has left, or is waiting to rejoin, is told so and has no button', async () => {
    const { owner, store, worker } = await startStore()
    await owner.call('endMembership', {
        membershipId: worker.membershipId,
        leftAt: '2027-03-01',
    })
    await openApp(worker)
    await expectText(/You are not working at a store now/)
    await worker.call('joinStore', { code: store.inviteCode })
    await restartApp()
    await expectText(/You asked to join Sample Cafe/)
    await expectNoText('Clock In')
})
