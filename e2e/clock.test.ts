import { readFile } from 'node:fs/promises'
import { expect, test } from '@jest/globals'
import { noticesOf, press } from '@staff/server/harness/clockSetUp'
import { northOfStore, publishShift } from '@staff/server/harness/setUp'
import { fakeCamera } from './support/fakeCamera'
import { openPhone, type Phone } from './support/phone'
import { startSiteWithStore } from './support/site'

async function download(phone: Phone, button: string): Promise<Buffer> {
    const started = phone.page.waitForEvent('download')
    await phone.press(button)
    return readFile(await (await started).path())
}

test("acceptance checks 1, 2 and 5: refused far away, late at the door, and on the owner's roster with no refresh", async () => {
    const store = await startSiteWithStore()
    const { site, owner, worker } = store
    await publishShift(store, worker, {
        date: '2027-03-08',
        start: '09:00',
        end: '14:00',
    })
    await site.moveTo('2027-03-08T09:07')
    const boss = await openPhone(site.origin, { as: owner })
    const mina = await openPhone(site.origin, { as: worker })
    await boss.expectText('Not started')

    await mina.standAt(northOfStore(2000))
    await mina.press('Clock In')
    await mina.press('Agree')
    await mina.expectText('Not at store')
    await mina.press('Close')
    await mina.standAt(northOfStore(40))
    await mina.press('Clock In')
    await mina.expectText('Working')
    await boss.expectText(/Clock-in 09:07 · 7m late/)
    expect(await noticesOf(owner, 'late', 'absent')).toHaveLength(1)

    await site.moveTo('2027-03-08T14:07')
    await mina.standAt(northOfStore(60), 400)
    await mina.press('Clock Out')
    await mina.expectText('The location was too rough')
    await boss.expectText('60 m from the store · accuracy 400 m')
    await boss.press('Accept')
    await boss.expectNoText('Flagged records')
    await boss.press('Attendance')
    await boss.expectText('Worked 5h')
    expect((await download(boss, 'Export CSV')).toString()).toContain(
        'Mina,Sample,2027-03-08 09:07,Accepted,2027-03-08 14:07,Accepted by owner,0,300,7',
    )
})

test('acceptance check 4: a camera reads the codes that the app drew, until they are regenerated', async () => {
    const { site, owner, worker } = await startSiteWithStore()
    const boss = await openPhone(site.origin, {
        as: owner,
        path: '/owner/store',
    })
    await boss.page
        .getByRole('switch', { name: 'Let staff clock with a QR code' })
        .click()
    await boss.press('Show the live code')
    const camera = fakeCamera()
    await camera.pointAt(
        await boss.page.getByLabel("The store's QR code").screenshot(),
        boss.page,
    )

    const mina = await openPhone(site.origin, {
        as: worker,
        chromiumArgs: camera.chromiumArgs,
    })
    await mina.standAt(northOfStore(40))
    await mina.press('Scan QR')
    await mina.press('Agree')
    await mina.expectText('Working')

    await boss.press('Back')
    await boss.press('Print or share the poster')
    await camera.pointAt(await download(boss, 'Share the picture'), boss.page)
    await boss.press('Print')
    const poster = boss.page.frameLocator('#print-frame')
    expect(await poster.locator('h1').textContent()).toBe('Sample Cafe')
    await mina.go('/employee')
    await mina.press('Scan QR')
    await mina.expectText('Not clocked in')

    await boss.press('Back')
    await boss.press('Regenerate the codes')
    await boss.press('Regenerate')
    await boss.expectText(/The old codes have stopped working/)
    await mina.press('Scan QR')
    await mina.expectText("The QR code was replaced, or is not this store's")
    expect(await press(worker, 'in')).toMatchObject({ status: 'accepted' })
})
