import { readFile } from 'node:fs/promises'
import { expect, test } from '@jest/globals'
import { addDays } from '@staff/core/time/seoul'
import { SAMPLE_PNG, samplePdf } from '@staff/server/harness/sampleFiles'
import { hire, openStore } from '@staff/server/harness/setUp'
import { openPhone, type Phone } from './support/phone'
import { startSite, startSiteWithStore } from './support/site'

const ODD_NAME = '<b>=1+1"'

async function upload(
    phone: Phone,
    kind: 'Photo' | 'PDF',
    name: string,
    buffer: Buffer,
) {
    const chooser = phone.page.waitForEvent('filechooser')
    await phone.press(kind)
    await (
        await chooser
    ).setFiles({
        name,
        buffer,
        mimeType: kind === 'PDF' ? 'application/pdf' : 'image/png',
    })
    await phone.expectText(`Chosen: ${name}`)
    await phone.shot('document-upload')
    await phone.press('Upload')
    await phone.expectText(name)
}

test('an owner invites, takes on a member whose name stays text, and keeps their documents', async () => {
    const { site, owner, store } = await startSiteWithStore()
    await (
        await site.signIn(ODD_NAME)
    ).call('joinStore', { code: store.inviteCode })
    const phone = await openPhone(site.origin, {
        as: owner,
        path: '/owner/staff',
        permissions: ['clipboard-read', 'clipboard-write'],
    })
    await phone.press('Invite staff')
    await phone.press('Share the link')
    await phone.expectText(/Invitation copied/)
    expect(
        await phone.page.evaluate(() => navigator.clipboard.readText()),
    ).toContain(`${site.origin}/join/${store.inviteCode}`)
    await phone.shot('invite')
    await phone.press('Back')

    await phone.press(ODD_NAME)
    await phone.type('Hourly wage', '10,700')
    await phone.press('Sat')
    await phone.type('Start', '9')
    await phone.type('End', '14')
    await phone.shot('activation')
    await phone.press('Take on')
    await phone.press('Add document')
    await upload(phone, 'PDF', '근로계약서.pdf', samplePdf(2_000_000))
    const download = phone.page.waitForEvent('download')
    await phone.press('근로계약서.pdf')
    expect(
        samplePdf(2_000_000).equals(
            await readFile(await (await download).path()),
        ),
    ).toBe(true)

    await phone.press('Add document')
    await phone.press('Health certificate')
    await phone.type('Valid until', '20270307')
    await upload(phone, 'Photo', 'card.png', SAMPLE_PNG)
    await phone.shot('member')
    await phone.press('card.png')
    await phone.page
        .getByRole('img', { name: 'card.png' })
        .waitFor({ state: 'attached' })
    await phone.shot('document-photo')
    await phone.press('Close')
    await phone.press('Back')
    await phone.expectText('Health certificate expired')
    await phone.shot('staff')
    expect(await phone.page.locator('b').count()).toBe(0)
})

test('sales of two stores combine, stay through a reload with no server, and recover', async () => {
    const { site, owner, storeId } =
        await startSiteWithStore('2027-03-24T22:00')
    const branch = await openStore(owner, { name: '샘플 카페 2호점' })
    for (let day = 0; day < 23; day++) {
        const gross = 600_000 + (day % 7) * 90_000
        await owner.call('saveSales', {
            storeId,
            date: addDays('2027-03-01', day),
            gross,
            card: gross,
        })
    }
    const phone = await openPhone(site.origin, {
        as: owner,
        path: '/owner/sales',
        locale: 'ko-KR',
        colorScheme: 'dark',
    })
    await phone.press('전체 매장')
    await phone.press('오늘 매출 입력')
    await phone.shot('sales-stores')
    await phone.press(branch.store.name)
    await phone.type('총매출', '300,000')
    await phone.type('환불·할인', '5,000')
    await phone.shot('sales-entry')
    await phone.press('저장')
    await phone.expectText('19,855,000원')
    await phone.shot('sales')

    await phone.page.waitForFunction(() =>
        localStorage.getItem('replies')?.includes('19855000'),
    )
    // A phone has the app installed, so only the API is cut off.
    await phone.page.route(
        ({ pathname }) => !pathname.startsWith('/app'),
        (route) => route.abort(),
    )
    // With no server to ask, the month on show follows the device's clock.
    await phone.page.clock.setSystemTime(site.clock())
    await phone.page.reload()
    await phone.expectText(/^인터넷 연결이 끊겼어요/)
    await phone.expectText('19,855,000원')
    const enter = phone.page.getByRole('button', { name: '오늘 매출 입력' })
    expect(await enter.isDisabled()).toBe(true)
    await phone.shot('sales-offline')

    await owner.call('saveSales', {
        storeId,
        date: '2027-03-24',
        gross: 145_000,
    })
    await phone.page.unrouteAll()
    await phone.expectText('20,000,000원')
    await phone.expectNoText(/^인터넷 연결이 끊겼어요/)
    expect(await enter.isDisabled()).toBe(false)
})

test('an announcement is posted and read; signing out offline leaves nothing in the browser', async () => {
    const { site, owner, worker } = await startSiteWithStore()
    const desk = await openPhone(site.origin, {
        as: owner,
        path: '/owner/announcements',
    })
    await desk.press('Write an announcement')
    await desk.type('Title', ODD_NAME)
    await desk.type(
        'Message',
        'The spring menu starts on Monday.\nRecipes are by the till.',
    )
    await desk.shot('announcement-new')
    await desk.press('Post')
    await desk.expectText('Posted')
    await desk.shot('announcements')

    const phone = await openPhone(site.origin, { as: worker })
    await phone.press('Menu')
    await phone.press('Announcements')
    await phone.expectText(/Recipes are by the till/)
    await phone.press('Back')
    await phone.press('Menu')
    await phone.press('Profile')
    await phone.page.waitForFunction(() =>
        localStorage.getItem('replies')?.includes('Recipes'),
    )
    await phone.page.context().setOffline(true)
    await phone.press('Sign out')
    await phone.press('Sign out')
    await phone.page.waitForURL(/welcome/)
    // The cache is saved at most once a second, and a late save must not bring anything back.
    await phone.page.waitForTimeout(1500)
    const stored = await phone.page.evaluate(() =>
        JSON.stringify(Object.entries(localStorage)),
    )
    for (const trace of ['Recipes', 'Mina', worker.token])
        expect(stored).not.toContain(trace)
})

test('the app can be added to a home screen', async () => {
    const { page } = await openPhone((await startSite()).origin)
    const browser = await page.context().newCDPSession(page)
    const { url, errors, data = '' } = await browser.send('Page.getAppManifest')
    const { display, icons } = JSON.parse(data) as {
        display: string
        icons: { src: string }[]
    }
    expect([errors, display]).toEqual([[], 'standalone'])
    const types = await Promise.all(
        icons.map(
            async ({ src }) =>
                (await page.request.get(new URL(src, url).href)).headers()[
                    'content-type'
                ],
        ),
    )
    expect(types).toEqual(['image/png', 'image/png'])
})

test('at 320 px, a third store that is chosen is in view, shift names show whole, View stays on its snackbar, and every control fits a thumb', async () => {
    const { site, owner } = await startSiteWithStore()
    await openStore(owner, { name: '샘플 카페 시청 앞 2호점' })
    const third = await openStore(owner, { name: '샘플 편의점 3호점' })
    const { membershipId } = await hire(third, await site.signIn('Jun'))
    const { id: shiftTypeId } = await owner.call('createShiftType', {
        storeId: third.storeId,
        name: '주말 마감',
        color: '#3f7fbf',
        start: '18:00',
        end: '22:00',
    })
    await owner.call('assignShift', {
        membershipId,
        shiftTypeId,
        date: '2027-03-13',
    })
    const boss = await openPhone(site.origin, {
        as: owner,
        path: '/profile',
        viewport: { width: 320, height: 640 },
    })
    const { page } = boss
    const rightEdgeOf = async (text: string) => {
        const { x = 999, width = 0 } =
            (await page
                .getByText(text, { exact: true })
                .last()
                .boundingBox()) ?? {}
        return x + width
    }
    await boss.press(third.store.name)
    await boss.press('Schedule')
    const cell = page.getByText(/^주말 마감/)
    expect(
        await cell.evaluate(
            (text) =>
                text.scrollWidth -
                text.clientWidth +
                text.scrollHeight -
                text.clientHeight,
        ),
    ).toBe(0)
    expect(await rightEdgeOf(third.store.name)).toBeLessThan(320)

    await (
        await site.signIn('W'.repeat(40))
    ).call('joinStore', { code: third.store.inviteCode })
    await boss.expectText('View')
    await boss.shot('narrow')
    expect(await rightEdgeOf('View')).toBeLessThan(320)
    const small = await page
        .getByRole('button')
        .evaluateAll((buttons) =>
            buttons
                .filter(
                    (button) =>
                        button.clientHeight > 0 && button.clientHeight < 44,
                )
                .map((button) => button.ariaLabel ?? button.textContent),
        )
    expect(small).toEqual([])
})
