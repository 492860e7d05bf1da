import { expect, test } from '@jest/globals'
import { SECOND } from '@staff/core/time/seoul'
import { noticesOf, press as pressAs } from '@staff/server/harness/clockSetUp'
import { hire, openStore, publishShift } from '@staff/server/harness/setUp'
import { screen } from '@testing-library/react-native'
import { forgetUser } from '@/api/forgetUser'
import {
    expectNoText,
    expectText,
    openApp,
    passTime,
    press,
    startDouble,
    startStore,
    type,
} from '@/test/app'
import { output } from '@/test/devices/shell'

const MORNING = { date: '2027-03-08', start: '09:00', end: '14:00' }

test('acceptance check 12: a new store shows the set-up prompts, and no demo data', async () => {
    const server = await startDouble()
    const { owner } = await openStore(await server.signIn('Sample Owner'))
    await openApp(owner)
    await expectText('Add shift types')
    await expectText('Invite staff')
    await expectText(/Nobody is scheduled today/)
    await expectNoText('Flagged records')
})

test('acceptance check 5: an in at 09:07 turns the roster late within a second, with one push', async () => {
    const store = await startStore()
    const { server, owner, worker } = store
    await publishShift(store, worker, MORNING)
    await server.moveTo('2027-03-08T09:07')
    await openApp(owner)
    await expectText(/7m overdue/)
    await pressAs(worker, 'in')
    await passTime(SECOND)
    expect(screen.getByText(/Clock-in 09:07 · 7m late/)).toBeOnTheScreen()
    await server.moveTo('2027-03-08T10:00')
    expect(await noticesOf(owner, 'late', 'absent')).toMatchObject([
        { title: 'Mina was 7m late' },
    ])
})

test('Home settles poor reception at all stores at once, a fake by itself, and marks with a tap', async () => {
    const { server, owner, worker, storeId } = await startStore()
    const branch = await openStore(owner, { name: 'Sample Branch' })
    const jun = await hire(branch, await server.signIn('Jun'))
    await owner.call('setQrEnabled', { storeId, enabled: true })
    await pressAs(worker, 'in', { distanceM: null })
    await worker.call('clockByQr', {
        storeId,
        code: (await owner.call('qrCodes', { storeId })).poster,
    })
    await pressAs(jun, 'in', { accuracyM: 150 })
    await pressAs(jun, 'out')
    await pressAs(jun, 'in', { mock: true })
    await openApp(owner)
    await press('All stores')
    await press('Accept all')
    await expectText('2 records accepted')
    await expectText('The location was faked (1)')
    await press('Reject')
    await expectNoText('Flagged records')
    await press('Mark seen')
    await expectNoText(/Poster or browser/)
    expect(await owner.call('ownerHome', {})).toMatchObject({
        flagged: { total: 0 },
        marked: { total: 0 },
    })
})

test('rejecting an out asks for the right time, and leaving it unpaid takes a confirmation', async () => {
    const store = await startStore('2027-03-08T09:00')
    const { server, owner, worker } = store
    await publishShift(store, worker, MORNING)
    await pressAs(worker, 'in')
    await server.moveTo('2027-03-08T23:00')
    await pressAs(worker, 'out')
    await openApp(owner)
    await press('Reject')
    await press('Leave this work unpaid')
    await expectText(/Mina will not be paid/)
    await press('Reject')
    await expectNoText('Flagged records')

    await press(/Clock-in 09:00 · Clock-out 23:00/)
    await expectText('Not paid')
    await press('Clock-out 23:00')
    await press('Accept')
    await press('Edit time')
    await type('Time', '14:30')
    await press('Save')
    await expectText('Fill this in.')
    await type('Reason', 'Left after closing')
    await press('Save')
    await expectText('Mar 8 23:00 → Mar 8 14:30')
    await press('Back')
    await expectText('Worked 5h 30m')
})

test('the log turns an absence into work, filters by person and exports; the worker reads why', async () => {
    const store = await startStore()
    const { server, owner, worker } = store
    const jun = await hire(store, await server.signIn('Jun'))
    await publishShift(store, worker, MORNING)
    await pressAs(jun, 'in')
    await server.moveTo('2027-03-09T08:00')
    await openApp(
        owner,
        `/owner/attendance?date=2027-03-08&membershipId=${worker.membershipId}`,
    )
    await expectText('Mina')
    await expectNoText(/Jun/)
    await press('They worked')
    await type('Reason', 'Phone was flat')
    await press('Save')
    await expectText('Worked 5h')
    await press('Mina')
    await press('All staff')
    await expectText('Clock-out is overdue')
    await press('Export CSV')
    await passTime(SECOND)
    expect(output.files).toMatchObject([
        { name: 'attendance_2027-03-08_2027-03-08.csv' },
    ])

    screen.unmount()
    await forgetUser()
    await openApp(worker, '/employee/records')
    await press('Clock-in 09:00')
    await expectText('Added as Mar 8 09:00')
    await expectText(/Phone was flat/)
    await expectNoText('Edit time')
})
