import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from '@jest/globals'
import { MINUTE, SECOND } from '@staff/core/time/seoul'
import { addWorkedSession, press } from '@staff/server/harness/clockSetUp'
import { draftFor } from '@staff/server/harness/payrollSetUp'
import {
    hire,
    northOfStore,
    openStore,
    publishShift,
} from '@staff/server/harness/setUp'
import { fakeCamera } from './support/fakeCamera'
import { openPhone } from './support/phone'
import { restartSite, startSite, startSiteWithStore } from './support/site'

const folder = mkdtempSync(join(tmpdir(), 'staff-display-'))

afterAll(() => {
    rmSync(folder, { recursive: true })
})

test('one phone clocks in for two people: the owner sees the second press apart from twenty poor readings, and "Accept all" leaves it', async () => {
    const store = await startSiteWithStore()
    const { site, owner, worker } = store
    for (let number = 0; number < 20; number++)
        await press(
            await hire(store, await site.signIn(`Worker ${number}`)),
            'in',
            { accuracyM: 400 },
        )
    await hire(store, await site.signIn('Jun'))

    const phone = await openPhone(site.origin, { as: worker })
    await phone.standAt(northOfStore(40))
    await phone.press('Clock In')
    await phone.press('Agree')
    await phone.expectText('Working')
    await phone.go('/profile')
    await phone.press('Sign out')
    await phone.press('Sign out')
    await phone.type('Your name', 'Jun')
    await phone.press(/with Kakao/)
    await phone.press('Clock In')
    await phone.press('Agree')
    await phone.expectText('Pressed on a colleague’s phone')

    const boss = await openPhone(site.origin, { as: owner })
    await boss.expectText('Pressed on a colleague’s phone (1)')
    await boss.expectText('Mina pressed with this phone first')
    await boss.expectText('Poor reception (20)')
    await boss.press('Accept all')
    await boss.expectText('20 records accepted')
    await boss.shot('shared-phone')
    expect((await owner.call('ownerHome', {})).flagged.records).toMatchObject([
        { name: 'Jun', flagReason: 'shared_phone' },
    ])
})

test('a counter display is paired, is scanned, recovers from a restart of the server, and is ended', async () => {
    const site = await startSite('2027-03-08T08:00', {}, folder)
    const store = await openStore(await site.signIn('Sample Owner'))
    const { owner, storeId } = store
    const worker = await hire(store, await site.signIn('Mina'))
    await owner.call('setQrEnabled', { storeId, enabled: true })
    const boss = await openPhone(site.origin, {
        as: owner,
        path: '/owner/store',
    })
    await boss.press('Pair a display')
    const code = await boss.page
        .getByRole('dialog')
        .getByText(/^[A-Z\d]{8}$/)
        .innerText()

    const tablet = await openPhone(site.origin, {
        viewport: { width: 800, height: 600 },
    })
    const { page } = tablet
    await page.clock.install()
    await page.goto(`${site.origin}/display`)
    await page.getByRole('textbox').fill(code.toLowerCase())
    await page.getByRole('button').click()
    await tablet.expectText('Sample Cafe')
    await boss.expectText('The display is paired.')
    await boss.press('Close')
    await tablet.shot('display')

    const picture = page.getByRole('img')
    const camera = fakeCamera()
    await camera.pointAt(await picture.screenshot(), page)
    const mina = await openPhone(site.origin, {
        as: worker,
        chromiumArgs: camera.chromiumArgs,
    })
    await mina.standAt(northOfStore(20))
    await mina.press('Scan QR')
    await mina.press('Agree')
    await mina.expectText('Working')

    const before = await picture.getAttribute('src')
    const restarted = await restartSite(site, folder, async () => {
        await page.clock.fastForward(MINUTE)
        await picture.waitFor({ state: 'hidden' })
    })
    await restarted.moveTo('2027-03-08T08:02')
    await picture.waitFor()
    await page.clock.fastForward(15 * SECOND)
    await tablet.expectText('08:02')
    expect(await picture.getAttribute('src')).not.toBe(before)

    await boss.press('End this display')
    await boss.press('End it')
    await boss.expectText(/A spare tablet/)
    await page.clock.fastForward(15 * SECOND)
    await page.getByRole('textbox').waitFor()
    expect(await picture.isVisible()).toBe(false)
})

test('a worker whose phone was dead asks for the shift, the owner accepts in one tap, and the pay and the absence follow', async () => {
    const store = await startSiteWithStore()
    const { site, owner, worker } = store
    await publishShift(store, worker, {
        date: '2027-03-08',
        start: '09:00',
        end: '14:00',
    })
    await site.moveTo('2027-03-08T19:00')
    const boss = await openPhone(site.origin, { as: owner })
    const mina = await openPhone(site.origin, { as: worker })
    await mina.press('Worked it? Tap to tell the owner.')
    await mina.type('Reason', 'My phone was dead')
    await mina.press('Send request')
    await boss.expectText('Add Mon, Mar 8 09:00–14:00 (5h)')
    await boss.shot('correction-request')
    await boss.press('Accept')
    await boss.expectText('Done')
    await mina.expectText('On time')
    await mina.expectText('₩50,000 earned · ₩0 to come')
    expect(await draftFor(store, worker, '2027-03')).toMatchObject({
        gross: 50_000,
        waitsFor: [],
    })
})

test('a swipe on a row edits or rejects it, and does not turn the day', async () => {
    const store = await startSiteWithStore('2027-03-08T15:00')
    await addWorkedSession(
        store,
        store.worker,
        '2027-03-08T09:00',
        '2027-03-08T14:00',
    )
    const boss = await openPhone(store.site.origin, {
        as: store.owner,
        path: '/owner/attendance',
    })
    const { mouse } = boss.page
    for (const [from, to, title] of [
        [80, 220, 'Edit time'],
        [220, 60, 'Reject this record?'],
    ] as const) {
        const row = boss.page.getByText('Clock-in 09:00', { exact: true })
        await row.hover()
        const y = ((await row.boundingBox())?.y ?? 0) + 10
        await mouse.move(from, y)
        await mouse.down()
        await mouse.move(to, y, { steps: 10 })
        await mouse.up()
        await boss.expectText(title)
        await boss.press('Cancel')
    }
    expect(
        await boss.page.getByRole('heading', { name: 'Mon, Mar 8' }).count(),
    ).toBe(2)
})
