import { expect, test } from '@jest/globals'
import {
    draftFor,
    sendFor,
    workShifts,
} from '@staff/server/harness/payrollSetUp'
import { hire } from '@staff/server/harness/setUp'
import { screen } from '@testing-library/react-native'
import { forgetUser } from '@/api/forgetUser'
import {
    expectNoText,
    expectText,
    go,
    openApp,
    press,
    startStore,
    type,
} from '@/test/app'

const MORNING = { start: '09:00', end: '13:00' }
const agreedWeek = [2, 4].map((weekday) => ({ weekday, ...MORNING }))

test('taking someone on asks for the agreed week, splits an inclusive wage and proposes insurance; the schedule fills from it', async () => {
    const { server, owner, store, storeId } = await startStore()
    await owner.call('createShiftType', {
        storeId,
        name: 'Open',
        color: '#3f7fbf',
        ...MORNING,
    })
    const jun = await server.signIn('Jun')
    const { id: membershipId } = await jun.call('joinStore', {
        code: store.inviteCode,
    })
    await openApp(owner, `/owner/member/${membershipId}`)
    await type('Hourly wage', '12,840')
    await press('It includes weekly holiday pay')
    for (const name of [
        'Thu',
        'Mon',
        'Open 09:00–13:00',
        'Tue',
        'Mon',
        'Insurance and tax',
    ])
        await press(name)
    await type('End', '14')
    await press('Take on')
    await expectText('Tue, Thu · 09:00–14:00')
    expect((await owner.call('member', { membershipId })).terms).toMatchObject([
        {
            hourlyWage: 10_700,
            deductionType: 'itemised',
            withholding: { pension: false, health: false, employment: true },
        },
    ])

    await go('/owner/schedule')
    await press('Fill from agreed weeks')
    await expectText('Jun 2')
    screen.unmount()
    await forgetUser()
    await openApp(jun, '/profile')
    await expectText('Tue, Thu · 09:00–14:00')
})

test('present staff are offered their recent week, and a backdated change shows what it does before it is saved', async () => {
    const store = await startStore('2027-03-01T08:00')
    const { server, owner, worker } = store
    await server.moveTo('2027-04-06T08:00')
    await workShifts(
        store,
        worker,
        ['09', '16', '23', '30'].map((day) => `2027-03-${day}`),
        MORNING,
    )
    await sendFor(store, worker, '2027-03')
    await openApp(owner, `/owner/member/${worker.membershipId}`)
    await press('Set the agreed week')
    await type('Holds from', '2027-03-20')
    await type('Hourly wage', '11,000')
    await press('Withholding 3.3%')
    await press('Save')
    await expectText(
        /applies to all of Mar 2027[^]*The stub sent for Mar 2027 changes by ₩2,456/,
    )
    await type('Holds from', '2027-04-01')
    await press('Save')
    await expectText('Tue · 09:00–13:00')
    expect((await draftFor(store, worker, '2027-03')).outOfDateBy).toBeNull()
})

test("a month's empty agreed days are settled together, and the flat rate switches to itemised in one tap", async () => {
    const store = await startStore('2027-02-25T08:00')
    const { server, owner } = store
    const jun = await hire(store, await server.signIn('Jun'), {
        hourlyWage: 11_000,
        deductionType: 'insurance',
        agreedWeek,
    })
    await server.moveTo('2027-04-06T08:00')
    await openApp(
        owner,
        `/owner/stub/${(await draftFor(store, jun, '2027-03')).id}`,
    )
    await press('Paid leave')
    await press('All worked as scheduled')
    await type('Reason', 'Before the app')
    await press('Save')
    await expectText(/Ready to send/)
    await press('Switch to itemised')
    await expectText('₩396,000 × 0.9%')
    expect(await draftFor(store, jun, '2027-03')).toMatchObject({
        gross: 396_000,
        ready: true,
    })
})

test('a correction shows what is left to pay in the list and the send dialog, and the owner can say what was paid', async () => {
    const store = await startStore('2027-03-01T08:00')
    const { server, owner, worker } = store
    await server.moveTo('2027-04-06T08:00')
    await workShifts(store, worker, ['2027-03-09'], MORNING)
    const sent = await sendFor(store, worker, '2027-03')
    await server.moveTo('2027-04-12T08:00')
    await workShifts(store, worker, ['2027-03-16'], MORNING)
    await openApp(owner, `/owner/stub/${sent.id}`)
    await press('Correct')
    await press('Change what was paid')
    await type('Paid so far', '35,000')
    await press('Save')
    await go('/owner/payroll')
    await expectText('Apr 2027')
    expect(screen.queryByText(/Send the ready stub/)).toBeNull()
    await press('Previous month')
    await expectText('Correction, ₩45,000 to pay · Ready to send')
    await press('Send the ready stub')
    await expectText('Correction: ₩80,000 net, less ₩35,000 paid so far')
    await expectText('Pay on Mon, May 10')
})

test("the owner sets the grace, and a salary's allowance shows in the worker's estimate with each deduction", async () => {
    const place = await startStore()
    const { owner, storeId } = place
    const { membershipId } = await hire(place, owner)
    await openApp(owner, '/owner/store')
    await press('Change')
    await expectText(/lawful only if nobody works/)
    await type('Before the shift', '10분')
    await press('Save')
    await expectText(
        'Up to 10 min before a shift and 0 min after it are not counted.',
    )
    expect((await owner.call('graces', { storeId })).at(-1)).toMatchObject({
        from: '2027-03-08',
    })

    await go(`/owner/member/${membershipId}`)
    await press('Change pay')
    await press('Monthly')
    await type('Monthly salary', '230만')
    await press('Add a monthly allowance')
    await type('Allowance', 'Meals')
    await type('Amount a month', '200000')
    await press('Insurance and tax')
    await press('Save')
    await expectText(/Meals ₩200,000/)
    await go('/employee/pay')
    await press('Show the deductions')
    await expectText('₩2,500,000 × 5%')
})

test('a new kind of deduction from mid-month says that it covers the whole month', async () => {
    const { owner, worker } = await startStore()
    await openApp(owner, `/owner/member/${worker.membershipId}`)
    await press('Change pay')
    await type('Holds from', '2027-03-28')
    await press('Withholding 3.3%')
    await press('Save')
    await expectText(/the new kind applies to all of Mar 2027/)
})

test('sending to a deleted account promises no notification', async () => {
    const store = await startStore('2027-03-01T08:00')
    const { server, owner, worker } = store
    await server.moveTo('2027-04-06T08:00')
    await workShifts(store, worker, ['2027-03-09'], MORNING)
    await worker.call('deleteAccount', {})
    await openApp(owner, '/owner/payroll')
    await press('Send the ready stub')
    await expectText('Their account is deleted, so give them the PDF.')
    await expectNoText(/Staff are notified at once/)
})
