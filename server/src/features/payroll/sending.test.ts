import { expect, test } from '@jest/globals'
import { statementPage } from '@staff/core/pay/statementPage'
import { eachDay, fromWallTime } from '@staff/core/time/seoul'
import { press } from '../../harness/clockSetUp'
import { draftFor, sendFor, workShifts } from '../../harness/payrollSetUp'
import { hire, publishShift } from '../../harness/setUp'
import {
    addWork,
    month,
    review,
    stubNotices,
    workedMonth,
} from '../../test/payrollMonth'
import { testStore, type TestStore } from '../../test/testServer'

async function blockersOnSending(
    store: TestStore,
    which = month,
): Promise<unknown> {
    const { id: stubId } = await draftFor(store, store.worker, which)
    const { status, error } = await store.owner.attempt('sendStub', { stubId })
    return error ? (error.details as { waitsFor: unknown }).waitsFor : status
}

test('acceptance check 9: a sent stub is pushed to the employee, is read-only, and makes a page for the PDF', async () => {
    const store = await workedMonth()
    const { owner, worker } = store
    const { id: stubId } = await review(store)
    expect((await worker.attempt('payStub', { stubId })).status).toBe(404)
    expect(await worker.call('sentStubs', worker)).toEqual([])

    await owner.call('sendStub', { stubId })
    expect(await stubNotices(store)).toEqual(['stubSent'])
    const changes = [
        await owner.attempt('addStubLine', {
            stubId,
            name: 'Bonus',
            amount: 1,
        }),
        await owner.attempt('setStubDeductions', { stubId, pension: 1 }),
        await owner.attempt('adjustDraft', { stubId, payDate: '2027-04-20' }),
        await owner.attempt('discardCorrection', { stubId }),
    ]
    expect(changes.map(({ error }) => error?.code)).toEqual(
        changes.map(() => 'stubAlreadySent'),
    )
    const stub = await worker.call('payStub', { stubId })
    expect(stub).toMatchObject({
        state: 'sent',
        net: 240_000,
        statement: { worker: { name: 'Mina', staffNumber: 1 } },
    })
    expect(statementPage(stub, 'ko')).toContain(
        '<td>주휴수당</td><td>20시간 ÷ 5 × 10,000원</td><td>40,000원</td>',
    )
})

test("an employee gets nothing of the owner's review", async () => {
    const store = await workedMonth()
    const { owner, worker } = store
    await addWork(store, '2027-03-15', '09:00', '23:00')
    await addWork(store, '2027-03-16', '09:00', '23:00')
    const { id: stubId, findings } = await review(store)
    await owner.call('adjustDraft', {
        stubId,
        answers: findings.map(({ kind, amount }) => ({
            kind,
            amount,
            answer: 'dismissed' as const,
        })),
    })
    await owner.call('sendStub', { stubId })
    const received = JSON.stringify([
        await worker.call('payStub', { stubId }),
        await worker.call('sentStubs', worker),
    ])
    expect(findings).toHaveLength(1)
    expect(received).not.toMatch(/Shortfall|dismissed|lowWage|choices|result/)
    expect((await worker.attempt('reviewStub', { stubId })).status).toBe(403)
})

test('users’ text stays text on the page', async () => {
    const store = await workedMonth()
    const { owner, worker, storeId } = store
    const name = '<b>=1+1"'
    await owner.call('updateMember', {
        membershipId: worker.membershipId,
        legalName: name,
    })
    await owner.call('updateStore', { storeId, name })
    const { id: stubId } = await review(store)
    await owner.call('addStubLine', { stubId, name, amount: 1000 })
    await owner.call('setStubDeductions', {
        stubId,
        other: 10,
        otherName: name,
    })
    const page = statementPage(await owner.call('sendStub', { stubId }), 'en')
    expect(page).not.toContain('<b>')
    expect(page.split('&lt;b&gt;=1+1&quot;')).toHaveLength(6)
})

test('sending many times at once, singly and with the rest, gives one stub and one push', async () => {
    const store = await workedMonth()
    const { owner, storeId, worker } = store
    const { id: stubId } = await review(store)
    await Promise.all(
        Array.from({ length: 5 }, () => [
            owner.attempt('sendStub', { stubId }),
            owner.call('sendReadyStubs', { storeId, month }),
            owner.call('draftPayroll', { storeId, month }),
        ]).flat(),
    )
    expect(await stubNotices(store)).toEqual(['stubSent'])
    expect(await worker.call('sentStubs', worker)).toMatchObject([
        { id: stubId },
    ])
    expect(await draftFor(store, worker, month)).toMatchObject({
        id: stubId,
        state: 'sent',
    })
})

test('figures that changed since the owner saw them are not sent, even if they were drafted again elsewhere', async () => {
    const store = await workedMonth()
    const { owner, storeId } = store
    const { id: stubId, version } = await review(store)
    await addWork(store, '2027-03-13', '09:00', '10:00')
    expect((await owner.attempt('sendStub', { stubId })).error).toMatchObject({
        message:
            'This stub cannot be sent yet: figures that changed since you saw them.',
        details: { waitsFor: ['figuresChanged'] },
    })
    const fresh = await review(store)
    expect((await owner.attempt('sendStub', { stubId, version })).status).toBe(
        409,
    )
    expect(
        await owner.call('sendReadyStubs', {
            storeId,
            month,
            versions: [version],
        }),
    ).toEqual({ sent: 0, waiting: 1 })
    expect(
        (await owner.call('sendStub', { stubId, version: fresh.version })).net,
    ).toBe(250_000)
})

test('"send all" sends those that are ready, and a missed shift waits until the owner says what it was', async () => {
    const store = await workedMonth()
    const { owner, storeId, worker } = store
    await hire(store, await store.server.signIn('Jun'))
    const shift = await publishShift(store, worker, {
        date: '2027-03-13',
        start: '09:00',
        end: '13:00',
    })
    const { id: stubId, missedShifts } = await review(store)
    expect(missedShifts).toMatchObject([{ id: shift.id, absent: false }])
    expect(await owner.call('sendReadyStubs', { storeId, month })).toEqual({
        sent: 1,
        waiting: 1,
    })

    await owner.call('confirmAbsences', { stubId, shiftIds: [shift.id] })
    const { statement } = await owner.call('sendStub', { stubId })
    expect(statement.lines[1]).toMatchObject({
        amount: 0,
        rows: [
            {
                date: '2027-03-08',
                unpaid: 'missedShift',
                missedOn: '2027-03-13',
            },
        ],
    })
})

test('a flagged record or an overdue session holds up both months that its week touches', async () => {
    const store = await testStore('2027-04-01T09:00')
    const { server, owner, worker } = store
    await press(worker, 'in', { mock: true })
    await server.moveTo('2027-04-02T09:00')
    expect(await blockersOnSending(store)).toEqual([
        'unreviewedRecord',
        'overdueSession',
    ])
    expect(await blockersOnSending(store, '2027-04')).toEqual([
        'unreviewedRecord',
        'overdueSession',
    ])
    expect(await blockersOnSending(store, '2027-02')).toBe(200)

    const recordId = (await review(store)).records[0]?.id ?? ''
    await owner.call('acceptRecord', { recordId })
    expect((await review(store)).openIns).toMatchObject([{ id: recordId }])
    await owner.call('addMissingRecord', {
        recordId,
        time: fromWallTime('2027-04-01T13:00'),
        reason: 'Forgot',
    })
    expect(await blockersOnSending(store)).toBe(200)
})

test("the flagged out of a month's last night holds that month up, though it falls in the next week", async () => {
    const store = await testStore('2027-02-28T22:00')
    await press(store.worker, 'in')
    await store.server.moveTo('2027-03-01T02:00')
    await press(store.worker, 'out', { distanceM: null })
    expect(await blockersOnSending(store, '2027-02')).toEqual([
        'unreviewedRecord',
    ])
})

test('a year with no holiday data is sent only once confirmed', async () => {
    const store = await testStore('2099-02-02T12:00')
    expect(await blockersOnSending(store, '2099-01')).toEqual([
        'holidaysUnknown',
    ])
    await store.owner.call('adjustDraft', {
        stubId: (await review(store, '2099-01')).id,
        holidaysConfirmed: true,
    })
    expect(await blockersOnSending(store, '2099-01')).toBe(200)
})

test('a sent stub never changes, whatever is edited later; a correction supersedes it and prints the difference', async () => {
    const store = await workedMonth()
    const { owner, worker, storeId } = store
    const { membershipId } = worker
    await owner.call('addStubLine', {
        stubId: (await review(store)).id,
        name: 'Bonus',
        amount: 10_000,
    })
    const sent = await sendFor(store, worker, month)
    await owner.call('updateMember', { membershipId, legalName: 'Mina Kim' })
    await owner.call('updateStore', { storeId, name: 'Renamed', payday: 25 })
    await owner.call('setPayTerms', {
        membershipId,
        from: '2027-04-01',
        hourlyWage: 12_000,
    })
    expect((await review(store)).outOfDateBy).toBeNull()
    await owner.call('setPayTerms', {
        membershipId,
        from: '2027-03-01',
        hourlyWage: 11_000,
    })
    expect(await review(store)).toMatchObject({
        id: sent.id,
        net: 250_000,
        outOfDateBy: 24_000,
    })
    expect(await worker.call('payStub', { stubId: sent.id })).toEqual(sent)

    const [correction, again] = await Promise.all([
        owner.call('correctStub', { stubId: sent.id }),
        owner.call('correctStub', { stubId: sent.id }),
    ])
    expect(again.id).toBe(correction.id)
    expect(await worker.call('sentStubs', worker)).toMatchObject([
        { id: sent.id, supersededAt: null },
    ])
    const corrected = await owner.call('sendStub', { stubId: correction.id })
    expect(statementPage(corrected, 'en')).toContain(
        '<dt>Paid so far</dt><dd>₩0</dd></div><div><dt>Still to pay</dt><dd>₩274,000</dd>',
    )
    expect(await worker.call('sentStubs', worker)).toMatchObject([
        { id: correction.id, net: 274_000, earlierNet: 250_000 },
        { id: sent.id, net: 250_000, supersededAt: corrected.sentAt },
    ])
    expect(
        (await worker.call('payStub', { stubId: sent.id })).statement,
    ).toEqual(sent.statement)
    expect(await stubNotices(store)).toEqual(['stubCorrected', 'stubSent'])
    expect(
        (await owner.attempt('correctStub', { stubId: sent.id })).error?.code,
    ).toBe('stubSuperseded')
})

test('a week that moves into the next month is not paid twice: that month waits until the difference is settled', async () => {
    const store = await testStore('2027-04-01T08:00')
    const { owner, worker, server } = store
    const times = { start: '09:00', end: '15:00' }
    await workShifts(store, worker, eachDay('2027-03-29', '2027-03-31'), times)
    const march = await sendFor(store, worker, month)
    expect(march.weeklyHolidayPay).toBe(36_000)
    await server.moveTo('2027-04-20T08:00')
    await workShifts(store, worker, ['2027-04-02'], times)
    expect(await blockersOnSending(store, '2027-04')).toEqual([
        'earlierStubOutOfDate',
    ])

    const correction = await owner.call('correctStub', { stubId: march.id })
    expect(await blockersOnSending(store, '2027-04')).toEqual([
        'earlierStubOutOfDate',
    ])
    await owner.call('discardCorrection', { stubId: correction.id })
    const { outOfDateBy, version } = await review(store)
    expect(outOfDateBy).toBe(-36_000)
    expect(
        (
            await owner.attempt('settleStub', {
                stubId: march.id,
                version: 'older',
            })
        ).error?.code,
    ).toBe('differenceChanged')
    await owner.call('settleStub', { stubId: march.id, version })
    expect(await blockersOnSending(store, '2027-04')).toBe(200)

    await addWork(store, '2027-03-02', '09:00', '10:00')
    expect((await review(store)).outOfDateBy).toBe(-26_000)
})
