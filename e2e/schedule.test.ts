import { readFile } from 'node:fs/promises'
import { expect, test } from '@jest/globals'
import { hire } from '@staff/server/harness/setUp'
import { openPhone } from './support/phone'
import { startSiteWithStore } from './support/site'

test('acceptance check 6: a shift is planned, published, asked off and approved, on two phones', async () => {
    const place = await startSiteWithStore()
    const { site, owner, worker } = place
    const boss = await openPhone(site.origin, {
        as: owner,
        path: '/owner/schedule',
    })
    await boss.press('Add shift types')
    await boss.press('Add shift type')
    await boss.type('Name', 'Closing')
    await boss.type('Start', '18')
    await boss.type('End', '0100')
    await boss.type('Break', '30')
    await boss.shot('shift-type-form')
    await boss.press('Save')
    await boss.expectText('18:00–01:00 (next day) · 30m break')
    await boss.press('Back')
    for (const cell of ['Mina, Tue, Mar 9', 'Mina, Thu, Mar 11']) {
        await boss.press(cell)
        await boss.press('Closing')
        await boss.expectNoText('Add a shift')
    }
    await boss.press('Publish (2)')
    await boss.press('Publish')
    await boss.expectText('Published')

    const mina = await openPhone(site.origin, {
        as: worker,
        path: '/employee/schedule',
    })
    await mina.press('Tue, Mar 9 · Closing')
    await mina.type('Reason', 'Exam')
    await mina.press('Send request')
    await mina.expectText('Request waiting')
    await mina.shot('my-schedule')

    await boss.press('Menu')
    await boss.press('Requests')
    await boss.expectText('“Exam”')
    await boss.shot('requests')
    await boss.press('Approve')
    await boss.expectText('Approve this request?')
    await boss.press('Approve')
    await boss.expectText('Earlier')
    await boss.press('Back')
    await boss.page
        .getByLabel('Mina, Tue, Mar 9, Day off', { exact: true })
        .waitFor()
    await mina.expectNoText('Tue, Mar 9 · Closing')

    const download = mina.page.waitForEvent('download')
    await mina.press('Add to calendar')
    const file = await readFile(await (await download).path(), 'utf8')
    expect(file.match(/^(DTSTART|DTEND|SUMMARY).*$/gm)).toEqual([
        'DTSTART:20270311T090000Z',
        'DTEND:20270311T160000Z',
        'SUMMARY:Sample Cafe · Closing',
    ])
})

test('a grid of 100 people scrolls to its end and pages with a swipe, in Korean and dark', async () => {
    const place = await startSiteWithStore()
    const { site, owner } = place
    const { id: shiftTypeId } = await owner.call('createShiftType', {
        storeId: place.storeId,
        name: '오픈',
        color: '#3f7fbf',
        start: '09:00',
        end: '14:00',
    })
    for (let number = 1; number < 100; number++) {
        const member = await hire(
            place,
            await site.signIn(`예시 직원 ${number}`),
        )
        await owner.call('assignShift', {
            membershipId: member.membershipId,
            shiftTypeId,
            date: `2027-03-1${number % 5}`,
        })
    }
    const boss = await openPhone(site.origin, {
        as: owner,
        path: '/owner/schedule',
        locale: 'ko-KR',
        colorScheme: 'dark',
    })
    const { mouse } = boss.page
    await boss.expectText('예시 직원 1')
    await mouse.move(300, 300)
    await mouse.down()
    await mouse.move(100, 300, { steps: 10 })
    await mouse.up()
    await boss.expectText('3월 15일 – 3월 21일')
    await boss.press('지난주 복사')
    await boss.press('확인')
    await boss.expectText('게시 (99)')
    await boss.shot('schedule-ko-dark')

    await mouse.move(180, 300)
    const last = boss.page.getByLabel(/^예시 직원 99, 3월 21일/)
    while ((await last.count()) === 0) await mouse.wheel(0, 600)
    await last.click()
    await boss.expectText('근무 추가')
})
