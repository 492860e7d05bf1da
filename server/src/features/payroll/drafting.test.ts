import { expect, test } from '@jest/globals'
import { eachDay, fromWallTime } from '@staff/core/time/seoul'
import { press } from '../../harness/clockSetUp'
import { draftFor, sendFor, workShifts } from '../../harness/payrollSetUp'
import { hire, openStore, publishShift } from '../../harness/setUp'
import { addWork, month, review, workedMonth } from '../../test/payrollMonth'
import { testStore } from '../../test/testServer'

test('acceptance check 7: 20 hours scheduled and attended in a week earn 40,000 won of weekly holiday pay', async () => {
    const store = await workedMonth()
    expect(await draftFor(store, store.worker, month)).toMatchObject({
        state: 'draft',
        workedMin: 1200,
        basePay: 200_000,
        weeklyHolidayPay: 40_000,
        net: 240_000,
        payDate: '2027-04-10',
        waitsFor: [],
    })
})

test('acceptance check 8: with five or more staff, 22:00 to 02:00 earns 40,000 won and a night premium of 20,000', async () => {
    const store = await testStore('2027-04-02T12:00')
    await store.owner.call('setStoreSize', {
        storeId: store.storeId,
        from: '2027-03-01',
        fivePlusStaff: true,
    })
    await workShifts(store, store.worker, ['2027-03-09'], {
        start: '22:00',
        end: '02:00',
    })
    expect(await draftFor(store, store.worker, month)).toMatchObject({
        basePay: 40_000,
        nightPay: 20_000,
    })
})

test('there is one draft for everyone employed in the month, leavers included, however often it is drafted at once', async () => {
    const store = await workedMonth()
    const { owner, storeId, server } = store
    const leaver = await hire(store, await server.signIn('Leaver'))
    await owner.call('endMembership', {
        membershipId: leaver.membershipId,
        leftAt: '2027-03-05',
    })
    const starter = await hire(store, await server.signIn('Starter'), {
        joinedAt: '2027-03-31',
    })
    await (
        await server.signIn('Applicant')
    ).call('joinStore', { code: store.store.inviteCode })

    const replies = await Promise.all(
        Array.from({ length: 8 }, () =>
            owner.call('draftPayroll', { storeId, month }),
        ),
    )
    expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1)
    expect(replies[0]?.stubs.map(({ name }) => name)).toEqual([
        'Mina',
        'Leaver',
        'Starter',
    ])

    const { id: stubId } = await draftFor(store, starter, month)
    await owner.call('updateMember', {
        membershipId: starter.membershipId,
        joinedAt: '2027-04-01',
    })
    expect((await owner.attempt('sendStub', { stubId })).status).toBe(404)
    expect(
        (await owner.call('draftPayroll', { storeId, month })).stubs,
    ).toHaveLength(2)
    const notes = (
        await owner.call('reviewStub', {
            stubId: (await draftFor(store, leaver, month)).id,
        })
    ).notes
    expect(notes).toContainEqual({ kind: 'leaverDeadline', date: '2027-03-19' })
})

test("drafting again keeps the owner's lines and answers, and asks again about a finding whose amount changed", async () => {
    const store = await testStore('2027-04-02T12:00')
    for (const date of eachDay('2027-03-08', '2027-03-10'))
        await addWork(store, date, '09:00', '15:00')
    const { id: stubId, gross, waitsFor } = await review(store)
    expect({ gross, waitsFor }).toEqual({
        gross: 180_000,
        waitsFor: ['unansweredFinding'],
    })
    const answers = [
        {
            kind: 'weeklyHolidayShortfall',
            amount: 36_000,
            answer: 'added',
        } as const,
    ]
    await store.owner.call('adjustDraft', { stubId, answers })
    await store.owner.call('addStubLine', {
        stubId,
        name: 'Bonus',
        amount: '30,000원',
    })
    expect(await review(store)).toMatchObject({
        id: stubId,
        gross: 246_000,
        waitsFor: [],
    })

    await addWork(store, '2027-03-11', '09:00', '11:00')
    expect(await review(store)).toMatchObject({
        gross: 230_000,
        findings: [{ amount: 40_000, answer: 'open' }],
    })
    expect(
        (await store.owner.attempt('adjustDraft', { stubId, answers })).error
            ?.code,
    ).toBe('findingChanged')
})

test('real deductions replace the flat one, and blank ones bring it back', async () => {
    const store = await workedMonth()
    const { owner, worker } = store
    await owner.call('setPayTerms', {
        membershipId: worker.membershipId,
        from: '2027-03-31',
        hourlyWage: 10_000,
        deductionType: 'insurance',
    })
    const { id: stubId, deductions } = await review(store)
    expect(deductions).toBe(22_560)
    const real = await owner.call('setStubDeductions', {
        stubId,
        employment: '2,160',
        other: 5000,
        otherName: 'Meals',
    })
    expect(real.statement).toMatchObject({
        deductionItems: [{ kind: 'employment' }, { name: 'Meals' }],
        deductions: 7160,
        net: 232_840,
    })
    expect(
        (await owner.call('setStubDeductions', { stubId, employment: '' }))
            .deductions,
    ).toBe(22_560)
})

test('bad input gets a clear error and changes nothing', async () => {
    const store = await workedMonth()
    const { owner, storeId } = store
    const before = await review(store)
    const stubId = before.id
    const refusals = [
        await owner.attempt('draftPayroll', { storeId, month: '2027-13' }),
        await owner.attempt('addStubLine', {
            stubId,
            name: 'Advance',
            amount: -240_001,
        }),
        await owner.attempt('addStubLine', {
            stubId,
            name: 'Nothing',
            amount: 0,
        }),
        await owner.attempt('setStubDeductions', { stubId, pension: 250_000 }),
        await owner.attempt('setStubDeductions', { stubId, other: 100 }),
        await owner.attempt('adjustDraft', { stubId, payDate: '2026-04-10' }),
        await owner.attempt('discardCorrection', { stubId }),
        await owner.attempt('correctStub', { stubId }),
    ]
    expect(refusals.map(({ error }) => error?.message)).toEqual([
        'month: Enter a month that exists, such as 2027-03.',
        'This would take ₩1 more than the pay. Net pay cannot be below zero.',
        'amount: Enter an amount other than 0.',
        'This would take ₩10,000 more than the pay. Net pay cannot be below zero.',
        'otherName: Fill this in.',
        'The pay date cannot be before Mar 1, 2027.',
        expect.stringContaining('Only a correction'),
        expect.stringContaining('has not been sent'),
    ])
    expect(await review(store)).toEqual(before)
})

test('a draft that loses the hours under a minus line shows a net of 0, and waits until it is mended', async () => {
    const store = await workedMonth()
    const { owner } = store
    const { outRecordId } = await addWork(store, '2027-03-13', '09:00', '13:00')
    const { id: stubId } = await review(store)
    const { choices } = await owner.call('addStubLine', {
        stubId,
        name: 'Advance',
        amount: -270_000,
    })
    await owner.call('editRecord', {
        recordId: outRecordId,
        time: fromWallTime('2027-03-13T10:00'),
        reason: 'Left early',
    })
    expect(await review(store)).toMatchObject({
        net: 0,
        waitsFor: ['negativeNet'],
    })
    const mended = await owner.call('removeStubLine', {
        stubId,
        key: choices.ownLines[0]?.key ?? '',
    })
    expect(mended).toMatchObject({ net: 250_000, waitsFor: [] })
})

test('a low wage, a long session, an unfinished week and work before the app are pointed out, and block nothing', async () => {
    const store = await testStore('2027-03-08T08:00')
    await publishShift(store, store.worker, {
        date: '2027-03-09',
        start: '09:00',
        end: '13:00',
    })
    await store.server.moveTo('2027-04-02T12:00')
    await addWork(store, '2027-03-09', '09:00', '14:00')
    const stub = await review(store)
    expect(stub).toMatchObject({
        waitsFor: [],
        lowWage: { minimum: 10_700, shortfall: 3500, added: false },
        notes: [
            { kind: 'longSession', date: '2027-03-09', minutes: 60 },
            { kind: 'weekNotOver', date: '2027-04-04' },
            { kind: 'beforeApp', date: '2027-03-08' },
        ],
    })
    expect(
        (
            await store.owner.call('adjustDraft', {
                stubId: stub.id,
                minimumWageAdded: true,
            })
        ).gross,
    ).toBe(53_500)
})

test('a shift handed to a substitute still counts as agreed, and only once if it is handed back', async () => {
    const store = await testStore()
    const { owner, worker, server } = store
    const colleague = await hire(store, await server.signIn('Jun'))
    const times = { start: '09:00', end: '15:00' }
    const shift = await publishShift(store, worker, {
        date: '2027-03-12',
        ...times,
    })
    const request = await worker.call('createRequest', {
        type: 'substitute',
        shiftId: shift.id,
        substituteMembershipId: colleague.membershipId,
        reason: 'Exam',
    })
    await owner.call('approveRequest', { requestId: request.id })
    await server.moveTo('2027-04-02T12:00')
    await workShifts(store, worker, ['2027-03-09', '2027-03-10'], times)
    expect((await review(store)).findings).toMatchObject([
        { kind: 'weeklyHolidayShortfall', amount: 36_000 },
    ])

    await owner.call('reassignShift', {
        shiftId: shift.id,
        membershipId: worker.membershipId,
    })
    await addWork(store, '2027-03-12', '09:00', '15:00')
    expect(await review(store)).toMatchObject({
        weeklyHolidayPay: 36_000,
        findings: [],
    })
})

test('the CSV keeps a name as text and an amount as a number, and counts only the newer of two stubs', async () => {
    const store = await workedMonth()
    const { owner, storeId, worker } = store
    await owner.call('updateMember', {
        membershipId: worker.membershipId,
        legalName: '<b>=1+1"',
    })
    await hire(store, await store.server.signIn('=1+1'))
    const { id: stubId } = await owner.call('correctStub', {
        stubId: (await sendFor(store, worker, month)).id,
    })
    await owner.call('addStubLine', { stubId, name: 'Advance', amount: -5000 })
    await owner.call('sendStub', { stubId })
    const { bytes } = await owner.call('payrollCsv', { storeId, month })
    expect(Buffer.from(bytes).toString().split('\r\n')).toEqual([
        expect.stringMatching(/^\uFEFFMonth,Store,Staff number,Name,/),
        expect.stringContaining(
            '"2027-03\t",Sample Cafe,1,"<b>=1+1""",Sent,2027-04-10,1200,200000,40000,0,0,0,-5000,235000,0,235000,240000,-5000,',
        ),
        expect.stringContaining(
            `"2027-03\t",Sample Cafe,2,'=1+1,Draft,2027-04-10,0,0,0,0,0,0,0,0,0,0,,,`,
        ),
        '',
    ])
    expect((await owner.call('draftPayroll', { storeId, month })).net).toBe(
        235_000,
    )
})

test('the estimate splits earned from to come, and leaves out the hours that await review', async () => {
    const store = await testStore()
    const { server, worker } = store
    for (const date of ['2027-03-08', '2027-03-09', '2027-03-10'])
        await publishShift(store, worker, {
            date,
            start: '09:00',
            end: '13:00',
        })
    await server.moveTo('2027-03-09T09:00')
    await addWork(store, '2027-03-08', '09:00', '13:00')
    await press(worker, 'in', { mock: true })
    await server.moveTo('2027-03-09T13:00')
    await press(worker, 'out')
    expect(await worker.call('payEstimate', worker)).toEqual({
        month,
        gross: 80_000,
        net: 80_000,
        earned: 40_000,
        toCome: 40_000,
        awaitingMin: 240,
        deductionItems: [],
        lastMonth: null,
    })
})

test("the month's totals hold wages and net sales to date, for one store or all", async () => {
    const store = await testStore('2027-04-10T12:00')
    const { owner, storeId, server } = store
    const branch = await openStore(owner, { name: 'Sample Branch' })
    await hire(branch, await server.signIn('Manager'), {
        payType: 'monthly',
        monthlySalary: 3_000_000,
    })
    await addWork(store, '2027-03-31', '09:00', '13:00')
    await addWork(store, '2027-04-01', '09:00', '13:00')
    const sales = { gross: 500_000, refunds: 20_000, card: 0, cash: 0 }
    for (const date of ['2027-03-31', '2027-04-01'])
        await owner.call('saveSales', { storeId, date, ...sales })
    await owner.call('saveSales', {
        storeId: branch.storeId,
        date: '2027-04-09',
        ...sales,
    })
    expect(await owner.call('monthTotals', { storeId })).toEqual({
        month: '2027-04',
        wageCost: 40_000,
        netSales: 480_000,
    })
    expect(await owner.call('monthTotals', {})).toEqual({
        month: '2027-04',
        wageCost: 1_040_000,
        netSales: 960_000,
    })
})
