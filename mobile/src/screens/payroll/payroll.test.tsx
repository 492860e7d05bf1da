import { expect, test } from '@jest/globals'
import { FROM_THE_START } from '@staff/core/time/dated'
import { eachDay } from '@staff/core/time/seoul'
import { addWorkedSession } from '@staff/server/harness/clockSetUp'
import {
    draftFor,
    sendFor,
    workShifts,
} from '@staff/server/harness/payrollSetUp'
import { hire, publishShift } from '@staff/server/harness/setUp'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import {
    expectNoText,
    expectText,
    openApp,
    press,
    startStore,
    type,
    type TestStore,
} from '@/test/app'
import { output } from '@/test/devices/shell'

const month = '2027-03'
const MORNING = { start: '09:00', end: '13:00' }

/** On 6 April, when March waits to be paid: 240,000 won for one whole week. */
async function workedMarch(): Promise<TestStore> {
    const store = await startStore('2027-03-01T08:00')
    await store.server.moveTo('2027-04-06T10:00')
    await workShifts(
        store,
        store.worker,
        eachDay('2027-03-08', '2027-03-12'),
        MORNING,
    )
    return store
}

test('an owner settles a missed shift in place, adjusts the draft, and sends all that are ready', async () => {
    const store = await workedMarch()
    await hire(store, await store.server.signIn('Jun'), { hourlyWage: 11_000 })
    await publishShift(store, store.worker, { date: '2027-03-13', ...MORNING })
    await openApp(store.owner, '/owner/payroll')
    await expectText('0 sent · 1 ready · 1 to settle')
    await press(/Mina/)
    await press('Absent')
    await press(/Weekly holiday pay/)
    await expectText('No work on Mar 13')
    await press('Undo')
    await expectText(/What happened/)
    await press('Worked')
    await type('Reason', 'Her phone was dead')
    await press('Save')
    await expectText('24h ÷ 5 × ₩10,000')

    await press('Add a line')
    await type('What it is for', 'Advance')
    await press('Pay less')
    await type('Amount', '300,000')
    await press('Add')
    await expectText(/Net pay cannot be below zero/)
    await type('Amount', '8,000')
    await press('Add')
    await expectText('₩280,000')
    await press('Enter billed amounts')
    await type('Employment insurance', '2,520')
    await press('Save')
    await expectText('₩277,480')

    await press('Back')
    await press('Send 2 ready stubs')
    await expectText('Below the minimum wage, by ₩20,160 this month')
    await press('Send')
    await expectText('Every stub has been sent')
    await press('Export CSV')
    await press('Export Mar 2027')
    await expectNoText('Wage ledger')
    expect(output.files).toMatchObject([{ name: 'payroll_2027-03.csv' }])
    expect(await store.worker.call('sentStubs', store.worker)).toMatchObject([
        { net: 277_480 },
    ])
})

test('a stub whose figures change while the send dialog is open is sent only once the dialog has shown them', async () => {
    const store = await workedMarch()
    const { id } = await draftFor(store, store.worker, month)
    await openApp(store.owner, `/owner/stub/${id}`)
    await press('Send stub')
    await addWorkedSession(
        store,
        store.worker,
        '2027-03-13T09:00',
        '2027-03-13T10:00',
    )
    await press('Send')
    await expectText(/figures that changed since you saw them/)
    expect(await store.worker.call('sentStubs', store.worker)).toEqual([])
    await expectNoText('₩240,000')
    await press('Send')
    await expectText('Stub sent')
    expect(await store.worker.call('sentStubs', store.worker)).toMatchObject([
        { net: 250_000 },
    ])
})

test("next month's draft leads to the out-of-date stub, whose correction can be discarded and its difference settled", async () => {
    const store = await workedMarch()
    await sendFor(store, store.worker, month)
    await addWorkedSession(
        store,
        store.worker,
        '2027-03-13T09:00',
        '2027-03-13T10:00',
    )
    await openApp(store.owner, '/owner/payroll')
    await press('Next month')
    await press(/Mina/)
    await press('Open last month’s stub')
    await press('Correct')
    await expectText('Still to pay')
    await press('Discard correction')
    await press('Discard correction')
    await press('Settled elsewhere')
    await press('Settled elsewhere')
    await expectNoText(/It now comes to/)
    await press('Back')
    await expectText(/The month is not over/)
})

test('acceptance check 9: the employee reads a sent stub line by line, and exports it as a PDF', async () => {
    const store = await workedMarch()
    await sendFor(store, store.worker, month)
    await publishShift(store, store.worker, { date: '2027-04-07', ...MORNING })
    await openApp(store.worker, '/employee/pay')
    await expectText('₩0 earned · ₩40,000 to come')
    await press(/Mar 2027/)
    await expectText('Not owed with under five staff')
    await press(/Base pay/)
    await expectText('Mon, Mar 8 09:00–13:00')
    await press('PDF in Korean')
    expect(output.pages).toEqual([expect.stringContaining('240,000원')])
    expect(output.files).toMatchObject([
        { name: '급여명세서_2027-03_Mina.pdf', type: 'application/pdf' },
    ])
})

test('pay and the size of the store hold from a date, and a mistaken entry can be corrected or deleted', async () => {
    const { owner, worker, storeId } = await startStore()
    await openApp(owner, `/owner/member/${worker.membershipId}`)
    await expectText(
        'This is ₩700 an hour below the 2027 minimum wage of ₩10,700.',
    )
    await press('Change pay')
    await type('Hourly wage', '-5')
    await press('Save')
    await expectText('Enter 1,000 or more.')
    await type('Hourly wage', '11,000')
    await press('Save')
    await expectNoText(/minimum wage/)
    await press('Correct the entry: From Mar 1, 2027')
    await type('Holds from', '20270401')
    await press('Save')
    await expectText('From Apr 1, 2027')
    await press('Delete the entry: From the start')
    await press('Delete')
    await expectNoText(/₩10,000 an hour/)
    expect((await owner.call('member', worker)).terms).toMatchObject([
        { from: '2027-04-01', hourlyWage: 11_000 },
    ])

    act(() => {
        router.push('/owner/store')
    })
    fireEvent(
        await screen.findByLabelText('Five or more staff'),
        'valueChange',
        true,
    )
    // Before the day on which the store was created, and so before its first entry.
    await type('Holds from', '2027-03-01')
    await press('Save')
    await expectText('From Mar 1, 2027 · Now')
    expect(await owner.call('storeSizes', { storeId })).toEqual([
        { from: FROM_THE_START, fivePlusStaff: false },
        { from: '2027-03-01', fivePlusStaff: true },
    ])
})

test('marks, severance, unknown holidays and a leaver’s deadline are each settled in the draft', async () => {
    const store = await startStore('2099-01-05T09:00')
    const { owner, worker, storeId, server } = store
    await owner.call('setQrEnabled', { storeId, enabled: true })
    const scan = {
        storeId,
        code: (await owner.call('qrCodes', { storeId })).poster,
    }
    await worker.call('clockByQr', scan)
    await server.moveTo('2099-01-05T13:00')
    await worker.call('clockByQr', scan)
    await owner.call('endMembership', {
        membershipId: worker.membershipId,
        leftAt: '2099-01-05',
    })
    await openApp(owner, '/owner/payroll')
    await press(/Mina/)
    await expectText('Poster or browser (2)')
    await press('Mark seen')
    await press('Enter wages')
    await type('Wages of the last three months', '92만')
    await press('Save')
    await expectText('₩920,000 ÷ 92 days')
    await press('I will pay it separately')
    await press('I have checked')
    await expectText(/Ready to send/)
    await expectText('A leaver must be paid within 14 days, by Mon, Jan 19.')
    await press('Pay by then')
    await press('Add the shortfall')
    await expectText('Top-up to the minimum wage')
    expect(await draftFor(store, worker, '2099-01')).toMatchObject({
        payDate: '2099-01-19',
        gross: 42_800,
    })
})
