import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from '@jest/globals'
import { northOfStore } from '@staff/server/harness/setUp'
import { openPhone, type Phone } from './support/phone'
import { restartSite, startSite } from './support/site'

const folder = mkdtempSync(join(tmpdir(), 'staff-path-'))

afterAll(() => {
    rmSync(folder, { recursive: true })
})

async function signIn(
    origin: string,
    name: string,
    provider: RegExp,
): Promise<Phone> {
    const phone = await openPhone(origin)
    await phone.type('Your name', name)
    await phone.press(provider)
    return phone
}

test('acceptance checks 12, 2 and 1: from an empty server to a stub that is read after a restart', async () => {
    const site = await startSite('2027-03-08T08:00', {}, folder)
    const boss = await signIn(site.origin, 'Sample Owner', /with Kakao/)
    await boss.press('I run a store')
    await boss.type('Store name', 'Sample Cafe')
    await boss.type('Business registration number', '123-45-67891')
    await boss.type('Address', '1 Sample-ro')
    await boss.standAt(northOfStore(0))
    await boss.press('Use my location')
    await boss.expectText(/Pin set/)
    await boss.press('Create store')
    await boss.expectText('Add shift types')
    await boss.expectText('Invite staff')
    expect(await boss.page.getByText(/\d\d:\d\d|₩[1-9]/).count()).toBe(0)
    await boss.shot('empty-store')

    await boss.press('Add shift types')
    await boss.press('Add shift type')
    await boss.type('Name', 'Open')
    await boss.type('Start', '9')
    await boss.type('End', '14')
    await boss.type('Break', '30')
    await boss.press('Save')
    await boss.expectText('09:00–14:00 · 30m break')
    await boss.press('Back')
    await boss.press('Invite staff')
    const code = await boss.page
        .getByText(/^[A-Z\d]{4} ?[A-Z\d]{4}$/)
        .innerText()
    await boss.press('Back')

    const mina = await signIn(site.origin, 'Mina', /with Naver/)
    await mina.press('I work at a store')
    await mina.type('Store code', code.toLowerCase())
    await mina.press('Find store')
    await mina.expectText('Sample Cafe')
    await mina.press('Ask to join')

    await boss.press('Mina')
    await boss.type('Legal name', 'Kim Mina')
    await boss.type('Hourly wage', '10,700원')
    await boss.press(/3\.3%/)
    await boss.press('Take on')
    await boss.expectText('Add document')
    await boss.press('Back')
    await boss.press('Schedule')
    await boss.press('Kim Mina, Mon, Mar 8')
    await boss.press('Open')
    await boss.press('Publish (1)')
    await boss.press('Publish')
    await mina.expectText('Mon, Mar 8 · Open')

    await site.moveTo('2027-03-08T08:58')
    await mina.standAt(northOfStore(2000))
    await mina.press('Clock In')
    await mina.press('Agree')
    await mina.expectText('Not at store')
    await mina.press('Close')
    await mina.standAt(northOfStore(40))
    await mina.press('Clock In')
    await mina.expectText('Working')
    await site.moveTo('2027-03-08T14:03')
    await mina.press('Clock Out')
    await mina.expectText('Not clocked in')

    // 305 minutes less the break, at 10,700 won an hour, is 49,041 won; 3.3% of that is 1,618.
    await site.moveTo('2027-04-01T10:00')
    await boss.go('/owner/payroll')
    await boss.expectText('Mar 2027')
    await boss.press('Kim Mina')
    await boss.press('Send stub')
    await boss.press('Send')
    await boss.expectText('Stub sent')

    // A new browser, so that nothing can come from the first one's cache.
    const { origin } = await restartSite(site, folder)
    const later = await signIn(origin, 'Mina', /with Naver/)
    await later.press('Pay')
    await later.press('Mar 2027')
    for (const text of ['4h 35m × ₩10,700', '₩49,041', '₩1,618', '₩47,423'])
        await later.expectText(text)
    await boss.go('/owner/attendance?date=2027-03-08')
    await boss.expectText('Clock-out 14:03')
})
