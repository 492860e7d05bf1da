import { expect, test } from '@jest/globals'
import { eachDay, SECOND } from '@staff/core/time/seoul'
import { press as pressAs } from '@staff/server/harness/clockSetUp'
import { workShifts } from '@staff/server/harness/payrollSetUp'
import { hire, publishShift } from '@staff/server/harness/setUp'
import { screen, userEvent } from '@testing-library/react-native'
import {
    expectText,
    go,
    openApp,
    passTime,
    press,
    startStore,
    type,
} from '@/test/app'

test('a double tap on Reject rejects one record, which can be taken back', async () => {
    const store = await startStore()
    const { server, owner, worker } = store
    for (const person of [
        worker,
        await hire(store, await server.signIn('Jun')),
    ])
        await pressAs(person, 'in', { mock: true })
    const waiting = async () =>
        (await owner.call('ownerHome', {})).flagged.total
    await openApp(owner)
    await press('Reject')
    await passTime(200)
    await userEvent.press(screen.getByRole('button', { name: 'Reject' }))
    await passTime(SECOND)
    expect(await waiting()).toBe(1)
    await press('Undo')
    await expectText('The location was faked (2)')
})

test('work from 9 to "6:00" shows its length, and is saved only once confirmed; a month view starts it on today', async () => {
    const { server, owner } = await startStore()
    await server.moveTo('2027-03-10T08:00')
    await openApp(owner, '/owner/attendance')
    await press('Day')
    await press('Month')
    await press('Add work')
    await press('Mina')
    expect(screen.getByDisplayValue('2027-03-10')).toBeOnTheScreen()
    await type('Date', '2027-03-08')
    await type('Clock-in', '9')
    await type('Clock-out', '6:00')
    await type('Reason', 'Sample')
    await expectText('21h in all, ending the next day')
    await press('Save')
    await expectText(/That is 21h in one stretch/)
    await type('Clock-out', '22:00')
    await press('Save')
    await press('Save anyway')
    await press('Mon, Mar 8 · 13h')
    await expectText('Worked 13h')
})

test('a flagged row in Attendance has Accept and Reject, and editing it says that it accepts', async () => {
    const { server, owner, worker } = await startStore()
    const { recordId } = await pressAs(worker, 'in', { distanceM: null })
    await server.moveTo('2027-03-08T12:00')
    await openApp(owner, '/owner/attendance')
    await expectText('Accept')
    await expectText('Reject')
    await press('Edit Mina · Clock-in Mar 8 08:00')
    await type('Reason', 'Sample')
    await press('Save and accept')
    await expectText('Record accepted')
    expect((await owner.call('clockRecord', { recordId })).status).toBe(
        'acceptedByOwner',
    )
})

test('a long shift type, or a second of the same name, is asked about', async () => {
    const { owner, storeId } = await startStore()
    await owner.call('createShiftType', {
        storeId,
        name: 'Open',
        color: '#3f7fbf',
        start: '09:00',
        end: '13:00',
    })
    await openApp(owner, '/owner/shift-types')
    await press('Add shift type')
    await type('Name', 'open')
    await type('Start', '9')
    await type('End', '6')
    await press('Save')
    await expectText(/That is 21h[^]*already a shift type named open/)
    expect(await owner.call('listShiftTypes', { storeId })).toHaveLength(1)
})

test('a pin outside Korea and a second store of the same name and number are asked about; a pasted pair fills both fields', async () => {
    const { owner } = await startStore()
    await openApp(owner, '/create-store')
    await expectText(/Pay runs by calendar month/)
    await type('Store name', 'Sample Cafe')
    await type('Business registration number', '123-45-67891')
    await type('Address', '1 Sample-ro')
    await type('Latitude', '35.6812, 139.7671')
    await press('Create store')
    await expectText(/outside Korea[^]*already have a store/)
    await type('Latitude', '37.5665, 126.978')
    await type('Store name', 'Second Cafe')
    await press('Create store')
    await expectText('Set up your store')
    expect((await owner.call('me', {})).stores[1]).toMatchObject({
        lat: 37.5665,
        lng: 126.978,
    })
})

test('removing a shift that was worked says what it does to the pay, and a shift over a day off is asked about', async () => {
    const store = await startStore('2027-03-13T08:00')
    const { owner, worker, storeId } = store
    const morning = { start: '09:00', end: '13:00' }
    await workShifts(
        store,
        worker,
        eachDay('2027-03-08', '2027-03-12'),
        morning,
    )
    const { id: shiftId } = await publishShift(store, worker, {
        date: '2027-03-16',
        ...morning,
    })
    await owner.call('removeShift', { shiftId, cause: 'dayOff' })
    await owner.call('createShiftType', {
        storeId,
        name: 'Open',
        color: '#3f7fbf',
        ...morning,
    })
    await openApp(owner, '/owner/schedule')
    await press(/Mina, Mon, Mar 8/)
    await press('Sample')
    await press('Remove shift')
    await expectText(
        'This shift was worked. Without it, their pay changes by −₩8,000.',
    )
    await press('Cancel')
    await press('Next week')
    await press('Mina, Tue, Mar 16, Day off')
    await press('Open')
    await expectText(/has an approved day off/)
    await press('Add it anyway')
    expect(
        await screen.findByLabelText(/Mina, Tue, Mar 16, Open/),
    ).toBeOnTheScreen()
})

test('an applicant withdraws, and a hire who never started is removed', async () => {
    const place = await startStore()
    const { owner, worker, store, storeId } = place
    await owner.call('joinStore', { code: store.inviteCode })
    await openApp(owner, '/employee')
    await press('Withdraw')
    await expectText("Today's roster")
    await go(`/owner/member/${worker.membershipId}`)
    await press('They never started')
    await press('Delete')
    await expectText("Today's roster")
    expect(await owner.call('listMembers', { storeId })).toEqual([])
})

test('an amount with a dot is not saved as a thousandth of itself', async () => {
    const { owner } = await startStore()
    await openApp(owner, '/owner/sales')
    await press('Enter today’s sales')
    await type('Gross sales', '850.000')
    await press('Save')
    await expectText(/A dot can mean thousands or decimals/)
    expect((await owner.call('sales', { month: '2027-03' })).entries).toEqual(
        [],
    )
})
