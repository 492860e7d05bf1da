import { expect, test } from '@jest/globals'
import { statementPage } from '@staff/core/pay/statementPage'
import { addWorkedSession } from '../../harness/clockSetUp'
import { draftFor } from '../../harness/payrollSetUp'
import { hire, openStore } from '../../harness/setUp'
import { addWork, month, review, workedMonth } from '../../test/payrollMonth'
import { testServer, testStore } from '../../test/testServer'

const MORNING = { start: '09:00', end: '13:00', breakMin: 0 }
const TUESDAYS = ['02', '09', '16', '23', '30'].map((day) => `${month}-${day}`)

/** On 6 April, with Tuesday mornings agreed since before March. */
async function onTuesdays(fivePlusStaff = false) {
    const server = await testServer('2027-02-25T12:00')
    const place = await openStore(await server.signIn('Owner'), {
        fivePlusStaff,
    })
    const worker = await hire(place, await server.signIn('Mina'), {
        agreedWeek: [{ ...MORNING, weekday: 2 }],
    })
    await server.moveTo('2027-04-06T08:00')
    return { ...place, server, worker }
}

test('agreed days that were not worked are asked about, and each answer settles its day', async () => {
    const store = await onTuesdays(true)
    const { owner } = store
    const { id: stubId, emptyAgreedDays, waitsFor } = await review(store)
    expect([waitsFor, emptyAgreedDays.map(({ date }) => date)]).toEqual([
        ['emptyAgreedDay', 'agreedWeekOutgrown'],
        TUESDAYS,
    ])
    const starts = (index: number) => [emptyAgreedDays[index]?.start ?? 0]
    await owner.call('addWorkAsPlanned', {
        stubId,
        starts: starts(0),
        reason: 'Sample',
    })
    await owner.call('releaseSlots', {
        stubId,
        starts: starts(1),
        cause: 'paidLeave',
    })
    await owner.call('releaseSlots', {
        stubId,
        starts: starts(2),
        cause: 'closed',
    })
    await owner.call('answerSlots', {
        stubId,
        starts: starts(3),
        answer: 'absent',
    })
    const settled = await owner.call('answerSlots', {
        stubId,
        starts: starts(4),
        answer: 'notDue',
    })
    expect(settled.waitsFor).toEqual([])
    expect(
        Object.fromEntries(
            settled.statement.lines.map(({ kind, amount }) => [kind, amount]),
        ),
    ).toMatchObject({ basePay: 40_000, paidLeave: 40_000, shutdownPay: 28_000 })
    expect((await owner.call('member', store.worker)).paidLeaveDays.total).toBe(
        1,
    )
})

test('three weeks far from the agreed week ask whether it still holds', async () => {
    const store = await onTuesdays()
    for (const date of TUESDAYS) await addWork(store, date, '09:00', '16:00')
    const { id: stubId, waitsFor } = await review(store)
    expect(waitsFor).toEqual(['agreedWeekOutgrown'])
    expect(
        (
            await store.owner.call('adjustDraft', {
                stubId,
                agreedWeekConfirmed: true,
            })
        ).waitsFor,
    ).toEqual([])
})

test("hours at the owner's other store that take a week past 15 are shown with both stores' hours", async () => {
    const store = await testStore('2027-04-02T12:00')
    const second = await openStore(store.owner, { name: 'Second Cafe' })
    const there = await hire(second, store.worker)
    await addWork(store, '2027-03-08', '09:00', '17:00')
    await addWorkedSession(
        second,
        there,
        '2027-03-09T09:00',
        '2027-03-09T17:00',
    )
    const { id: stubId, ...draft } = await review(store)
    expect(draft).toMatchObject({
        waitsFor: ['otherStores'],
        otherStores: {
            names: ['Second Cafe'],
            weeks: [{ workedMin: 480, comparedMin: 480 }],
        },
    })
    expect(
        (
            await store.owner.call('adjustDraft', {
                stubId,
                otherStores: 'separate',
            })
        ).waitsFor,
    ).toEqual([])
})

test("a leaver's last stub waits for a word on severance", async () => {
    const store = await workedMonth()
    const {
        owner,
        worker: { membershipId },
    } = store
    await owner.call('endMembership', { membershipId, leftAt: '2027-03-31' })
    expect((await review(store)).waitsFor).toEqual(['severance'])
    expect(
        (await owner.call('severance', { membershipId })).severance,
    ).toMatchObject({ wages: null, amount: null, deadline: '2027-04-14' })
    await owner.call('setSeverance', {
        membershipId,
        wages: '900,000',
        decision: 'paySeparately',
    })
    expect(
        (await owner.call('severance', { membershipId })).severance,
    ).toMatchObject({
        averageDailyWage: 10_000,
        serviceDays: 2647,
        ordinaryDailyWage: 40_000,
        amount: 8_702_466,
    })
    expect((await review(store)).waitsFor).toEqual([])
})

test('a billed amount replaces one item, and the rest stay calculated', async () => {
    const server = await testServer('2027-02-02T12:00')
    const place = await openStore(await server.signIn('Owner'))
    const worker = await hire(place, await server.signIn('Mina'), {
        payType: 'monthly',
        monthlySalary: 2_236_300,
        deductionType: 'insurance',
    })
    const { id: stubId } = await draftFor(place, worker, '2027-01')
    const { itemisedNet } = await place.owner.call('reviewStub', { stubId })
    const itemised = await place.owner.call('itemiseDeductions', { stubId })
    expect(itemised.net).toBe(itemisedNet)
    const billed = await place.owner.call('setStubDeductions', {
        stubId,
        pension: 100_000,
    })
    expect(billed.statement.deductionItems).toEqual([
        { kind: 'pension', amount: 100_000, formula: { type: 'billed' } },
        ...itemised.statement.deductionItems.slice(1),
    ])
    expect(statementPage(billed, 'en')).toContain('₩2,236,300 × 3.595%')
})
