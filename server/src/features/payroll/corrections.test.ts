import { expect, test } from '@jest/globals'
import { stillToPay } from '@staff/core/pay/paidSoFar'
import { differenceOf } from '@staff/core/pay/wording'
import { sendFor } from '../../harness/payrollSetUp'
import { hire } from '../../harness/setUp'
import { addWork, month, review, workedMonth } from '../../test/payrollMonth'
import { testStore } from '../../test/testServer'

/** 240,000 won, sent on 2 April and paid on the 10th. */
async function paidMonth() {
    const store = await workedMonth()
    const { owner, worker, server } = store
    await sendFor(store, worker, month)
    await server.moveTo('2027-04-12T12:00')
    const correct = async () =>
        owner.call('correctStub', { stubId: (await review(store)).id })
    return { ...store, correct }
}

test('a second correction before the first is paid asks for both differences', async () => {
    const store = await paidMonth()
    const toPay = []
    for (const date of ['2027-03-16', '2027-03-17']) {
        await addWork(store, date, '09:00', '13:00')
        toPay.push(
            stillToPay(
                await store.owner.call('sendStub', {
                    stubId: (await store.correct()).id,
                }),
            ),
        )
    }
    expect(toPay).toEqual([40_000, 80_000])
    const { id: stubId } = await store.correct()
    const moved = await store.owner.call('adjustDraft', {
        stubId,
        payDate: '2027-04-20',
    })
    expect(stillToPay(moved)).toBe(80_000)
})

test('what was settled elsewhere counts as paid, and the owner can overwrite the proposal', async () => {
    const store = await paidMonth()
    const { owner } = store
    await addWork(store, '2027-03-16', '09:00', '13:00')
    await owner.call('settleStub', { stubId: (await review(store)).id })
    await addWork(store, '2027-03-17', '09:00', '10:00')
    const correction = await store.correct()
    expect(correction).toMatchObject({
        net: 290_000,
        paidSoFar: 280_000,
        payDate: '2027-05-10',
    })
    await owner.call('adjustDraft', {
        stubId: correction.id,
        paidSoFar: '250,000',
    })
    const sent = await owner.call('sendStub', { stubId: correction.id })
    expect(
        differenceOf(sent.statement, 'en').map(({ value }) => value),
    ).toEqual(['₩240,000', '₩250,000', '₩40,000'])
})

test('an unsent correction leaves the sent stub in the totals and the ledger', async () => {
    const store = await paidMonth()
    const { owner, storeId } = store
    await addWork(store, '2027-03-16', '09:00', '13:00')
    await store.correct()
    expect((await owner.call('draftPayroll', { storeId, month })).net).toBe(
        240_000,
    )
    const { bytes } = await owner.call('payrollCsv', { storeId, month })
    expect(Buffer.from(bytes).toString()).not.toContain('280000')
})

test('a correction keeps a finding that was added, at its new amount', async () => {
    const store = await testStore('2027-04-02T12:00')
    const { owner, worker } = store
    for (const date of ['2027-03-08', '2027-03-09'])
        await addWork(store, date, '09:00', '17:00')
    const { id: stubId, findings } = await review(store)
    await owner.call('adjustDraft', {
        stubId,
        answers: findings.map(({ kind, amount }) => ({
            kind,
            amount,
            answer: 'added' as const,
        })),
    })
    await sendFor(store, worker, month)
    await addWork(store, '2027-03-10', '09:00', '13:00')
    expect(await owner.call('correctStub', { stubId })).toMatchObject({
        gross: 240_000,
        findings: [
            { kind: 'weeklyHolidayShortfall', amount: 40_000, answer: 'added' },
        ],
    })
})

test("the wage cost holds a sent stub's own lines", async () => {
    const store = await testStore('2027-03-20T12:00')
    const { owner, worker } = store
    await addWork(store, '2027-03-08', '09:00', '13:00')
    await owner.call('addStubLine', {
        stubId: (await review(store)).id,
        name: 'Bonus',
        amount: 7000,
    })
    await sendFor(store, worker, month)
    expect((await owner.call('monthTotals', {})).wageCost).toBe(47_000)
})

test("a month that has not begun cannot be sent, and of an unfinished one only a leaver's draft is ready", async () => {
    const store = await testStore('2027-03-20T12:00')
    const { owner, worker, storeId, server } = store
    const leaver = await hire(store, await server.signIn('Jun'), {
        joinedAt: '2027-01-01',
    })
    await owner.call('endMembership', {
        membershipId: leaver.membershipId,
        leftAt: '2027-03-15',
    })
    await expect(sendFor(store, worker, '2027-04')).rejects.toThrow('409')
    const { stubs } = await owner.call('draftPayroll', { storeId, month })
    expect(stubs.filter(({ ready }) => ready)).toMatchObject([{ name: 'Jun' }])
    expect(
        await owner.call('sendReadyStubs', { storeId, month }),
    ).toMatchObject({ sent: 1 })
    expect(
        (
            await owner.attempt('adjustDraft', {
                stubId: (await review(store)).id,
                payDate: '2072-04-10',
            })
        ).error?.code,
    ).toBe('payDateTooLate')
})

test('removing a shift that was worked says first what it does to the pay', async () => {
    const { owner, storeId } = await workedMonth()
    const { shifts } = await owner.call('schedule', {
        storeId,
        week: '2027-03-08',
    })
    expect(
        await owner.call('previewShiftRemoval', {
            shiftId: shifts[0]?.id ?? '',
        }),
    ).toEqual({ worked: true, difference: -8000 })
})
