import { expect, test } from '@jest/globals'
import { statementPage } from '@staff/core/pay/statementPage'
import { eachDay, weekdayOf } from '@staff/core/time/seoul'
import { addWorkedSession, press } from '@staff/server/harness/clockSetUp'
import { draftFor, workShifts } from '@staff/server/harness/payrollSetUp'
import { hire, publishShift } from '@staff/server/harness/setUp'
import { openPhone, type Phone } from './support/phone'
import { startSiteWithStore } from './support/site'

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
    const [csv] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.press('Export CSV'),
    ])
    expect(csv.suggestedFilename()).toBe('payroll_2027-03.csv')

    await phone.go(
        `/owner/attendance?date=2027-03-12&membershipId=${worker.membershipId}`,
    )
    await phone.press(/14:00/)
    await phone.press('Edit time')
    await phone.type('Time', '15:00')
    await phone.type('Reason', 'Stayed to clean')
    await phone.press('Save')
    await phone.expectText('Saved')

    await phone.go('/owner/payroll')
    await phone.press('Out of date by ₩15,000')
    await phone.press('Correct')
    await phone.press('Add to stub')
    await phone.expectText(/Correction ready to send/)
    await phone.press('Send stub')
    await phone.press('Send')
    await phone.expectText('Stub sent')

    await mina.go('/employee/pay')
    await mina.expectText('정정 명세서로 대체됨')
    await mina.press(/^정정됨/)
    await mina.expectText('추가로 지급할 차액')
    await mina.expectText('15,000원')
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
        deductionType: 'insurance',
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
