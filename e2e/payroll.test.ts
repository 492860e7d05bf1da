import { expect, test } from '@jest/globals'
import { amountIn } from '@staff/core/pay/calculate'
import { statementPage } from '@staff/core/pay/statementPage'
import { eachDay, weekdayOf } from '@staff/core/time/seoul'
import { addWorkedSession, press } from '@staff/server/harness/clockSetUp'
import { draftFor, workShifts } from '@staff/server/harness/payrollSetUp'
import { hire, openStore, publishShift } from '@staff/server/harness/setUp'
import { openPhone, type Phone } from './support/phone'
import { startSite, startSiteWithStore } from './support/site'

const month = '2027-03'

/** The browser's print dialog is given this frame. */
const printedText = ({ page }: Phone): Promise<string> =>
    page.frameLocator('#print-frame').locator('body').innerText()

test('an owner runs a month: settles a flag, adds a finding and a bonus, sends, exports, edits a time and corrects', async () => {
    const store = await startSiteWithStore('2027-02-01T08:00')
    const { site, owner, worker, storeId } = store
    await owner.call('setStoreSize', {
        storeId,
        from: '2027-02-01',
        fivePlusStaff: true,
    })
    const times = { start: '09:00', end: '13:00' }
    await publishShift(store, worker, { date: '2027-03-12', ...times })
    await site.moveTo('2027-03-12T09:00')
    await press(worker, 'in', { accuracyM: 400 })
    await site.moveTo('2027-03-12T14:00')
    await press(worker, 'out')
    await site.moveTo('2027-04-06T10:00')
    await workShifts(store, worker, eachDay('2027-03-08', '2027-03-11'), times)

    const phone = await openPhone(site.origin, {
        as: owner,
        path: '/owner/payroll',
    })
    await phone.expectText(/^To settle: a clock record to review/)
    await phone.press('Mina')
    await phone.press('Accept')
    await phone.expectText('1h × ₩10,000 × 0.5')
    await phone.press('Add all')
    await phone.expectText(/Ready to send/)
    await phone.press('Add a line')
    await phone.type('What it is for', 'Bonus')
    await phone.type('Amount', '30,000')
    await phone.press('Add')
    await phone.expectText('₩285,000')
    await phone.press('Send stub')
    await phone.expectText(/^Below the minimum wage/)
    await phone.press('Send')
    await phone.expectText('Stub sent')

    const mina = await openPhone(site.origin, {
        as: worker,
        path: '/employee/pay',
        locale: 'ko-KR',
        colorScheme: 'dark',
    })
    await mina.press('2027년 3월')
    await mina.expectText('21시간 × 10,000원')
    await mina.press('주휴수당')
    await mina.expectText('일정 20시간')
    await mina.shot('pay-stub')
    await mina.press('PDF 내보내기')
    expect(await printedText(mina)).toMatch(
        /2027년 3월 급여명세서[^]*Bonus[^]*실수령액\s+285,000원/,
    )

    await phone.press('Back')
    await phone.expectText('Every stub has been sent')
    await phone.press('Export CSV')
    const [csv] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.press('Export Mar 2027'),
    ])
    expect(csv.suggestedFilename()).toBe('payroll_2027-03.csv')

    await phone.go(
        `/owner/attendance?date=2027-03-12&membershipId=${worker.membershipId}`,
    )
    await phone.press('Clock-out 14:00')
    await phone.press('Edit time')
    await phone.type('Time', '15:00')
    await phone.type('Reason', 'Stayed to clean')
    await phone.press('Save')
    await phone.expectText('Saved')

    await phone.go('/owner/payroll')
    await phone.press('Out of date by ₩15,000')
    await phone.press('Correct')
    await phone.expectText(/Correction, ₩300,000 to pay · Ready to send/)
    await phone.press('Send stub')
    await phone.press('Send')
    await phone.expectText('Stub sent')

    await mina.go('/employee/pay')
    await mina.expectText('정정 명세서로 대체됨')
    await mina.press(/^정정됨/)
    await mina.expectText('남은 지급액')
    await mina.expectText('300,000원')
})

test('a month with a public holiday, for ten staff who have agreed weeks, closes in three taps with nothing typed', async () => {
    const site = await startSite('2027-02-20T10:00')
    const store = await openStore(await site.signIn('Sample Owner'), {
        fivePlusStaff: true,
    })
    const weeks = [
        [1, 2, 3, 4, 5],
        [1, 3, 5],
        [0, 6],
        [2, 4, 6],
        [0, 1],
    ]
    const staff = []
    for (let number = 0; number < 10; number++) {
        const weekdays = weeks[number % weeks.length] ?? []
        const times =
            number < 5
                ? { start: '09:00', end: '18:00', breakMin: 60 }
                : { start: '17:00', end: '23:00', breakMin: 30 }
        const worker = await hire(
            store,
            await site.signIn(`Worker ${number}`),
            {
                ...(number === 0
                    ? { payType: 'monthly', monthlySalary: 2_400_000 }
                    : { hourlyWage: 11_000 }),
                deductionType: 'itemised',
                agreedWeek: weekdays.map((weekday) => ({ ...times, weekday })),
            },
        )
        staff.push({ worker, weekdays, times })
    }
    await site.moveTo('2027-04-06T10:00')
    for (const { worker, weekdays, times } of staff)
        await workShifts(
            store,
            worker,
            eachDay('2027-02-22', '2027-04-04').filter((date) =>
                weekdays.includes(weekdayOf(date)),
            ),
            times,
        )

    const boss = await openPhone(site.origin, { as: store.owner })
    for (const tap of ['Payroll', 'Send 10 ready stubs', 'Send'])
        await boss.press(tap)
    await boss.expectText('Every stub has been sent')
    const { stubs } = await store.owner.call('draftPayroll', {
        storeId: store.storeId,
        month,
    })
    const { statement } = await store.owner.call('payStub', {
        stubId: stubs[1]?.id ?? '',
    })
    expect(amountIn(statement.lines, 'paidHoliday')).toBe(52_800)
})

test("on 6 January two taps raise everyone below the minimum from 1 January, and December's pay stays", async () => {
    const store = await startSiteWithStore('2027-01-06T10:00')
    const { site, owner, worker } = store
    await hire(store, await site.signIn('Jun'), { hourlyWage: 10_320 })
    await hire(store, await site.signIn('Sora'), { hourlyWage: 12_000 })
    await workShifts(store, worker, ['2026-12-31', '2027-01-01'], {
        start: '09:00',
        end: '13:00',
    })
    const boss = await openPhone(site.origin, { as: owner })
    await boss.expectText(/^2 people are paid less than the 2027 minimum/)
    for (const tap of ['Raise them all', 'Raise']) await boss.press(tap)
    await boss.expectText('2 people raised')
    expect([
        (await draftFor(store, worker, '2026-12')).gross,
        (await draftFor(store, worker, '2027-01')).gross,
    ]).toEqual([40_000, 42_800])
})

test('a full month prints on one A4 page in both languages, with a name that looks like markup as text', async () => {
    const store = await startSiteWithStore('2027-04-06T10:00')
    const { site, owner, storeId } = store
    await owner.call('setStoreSize', {
        storeId,
        from: '2027-02-01',
        fivePlusStaff: true,
    })
    const name = '<b>=1+1"'
    const worker = await hire(store, await site.signIn(name), {
        hourlyWage: 10_700,
        deductionType: 'itemised',
    })
    const weekdays = eachDay('2027-03-01', '2027-03-31').filter(
        (date) => weekdayOf(date) % 6 !== 0,
    )
    await workShifts(store, worker, weekdays, {
        start: '15:00',
        end: '23:00',
        breakMin: 30,
    })
    await addWorkedSession(
        store,
        worker,
        '2027-03-13T10:00',
        '2027-03-13T15:10',
    )
    const { id: stubId, findings } = await draftFor(store, worker, month)
    await owner.call('adjustDraft', {
        stubId,
        answers: findings.map((finding) => ({
            ...finding,
            answer: 'added' as const,
        })),
    })
    await owner.call('addStubLine', {
        stubId,
        name: 'Sample bonus',
        amount: 50_000,
    })
    const stub = await owner.call('sendStub', { stubId })

    const { page } = await openPhone(site.origin)
    await page.goto('about:blank')
    for (const language of ['ko', 'en'] as const) {
        await page.setContent(statementPage(stub, language))
        const pdf = await page.pdf({
            preferCSSPageSize: true,
            path: `e2e/screenshots/stub-${language}.pdf`,
        })
        expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
        expect(await page.locator('dd').first().innerText()).toBe(name)
    }
})
