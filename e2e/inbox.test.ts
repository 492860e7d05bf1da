import { expect, test } from '@jest/globals'
import { hire, openStore, publishShift } from '@staff/server/harness/setUp'
import { openPhone } from './support/phone'
import { startSiteWithStore } from './support/site'

test('a notice arrives while the app is open, and the list leads to its screen in the other role', async () => {
    const { site, owner, store } = await startSiteWithStore()
    const phone = await openPhone(site.origin, { as: owner })
    const { page } = phone
    const firstPoll = page.waitForResponse(/inbox\/unread/)
    await page.getByLabel('Notifications, 1 unread').waitFor()
    await firstPoll

    const jun = await site.signIn('Jun')
    await jun.call('joinStore', { code: store.inviteCode })
    await phone.expectText('Jun asked to join')
    await page.getByLabel('Notifications, 2 unread').waitFor()
    await phone.shot('inbox-arrival')

    const bakery = await openStore(await site.signIn('Other Owner'), {
        name: 'Sample Bakery by the Station, 2nd Floor',
    })
    await publishShift(bakery, await hire(bakery, owner), {
        date: '2027-03-24',
        start: '09:00',
        end: '13:00',
    })
    await phone.press('Notifications, 4 unread')
    await phone.expectText('Mina asked to join')
    await phone.shot('inbox-list')
    await phone.press(/Sample Bakery/)
    await page.waitForURL(/employee$/)

    await phone.press('Notifications')
    await phone.press('Mar 22 – Mar 28')
    await page.waitForURL(/employee\/schedule\?week=2027-03-22&/)
    await phone.press('Notifications')
    await phone.press('Jun asked to join')
    await page.waitForURL(/owner\/member\/[\da-f-]{36}/)
    await phone.press('Back')
    await phone.expectText('Mina asked to join')
    expect(await owner.call('unreadNotices', {})).toEqual([])
})

test('the list and the deletion of an account, in Korean and dark', async () => {
    const { site, worker } = await startSiteWithStore()
    const phone = await openPhone(site.origin, {
        as: worker,
        path: '/notifications',
        locale: 'ko-KR',
        colorScheme: 'dark',
    })
    await phone.expectText('직원으로 등록되었어요')
    await phone.shot('inbox-korean')
    await phone.go('/profile')
    await phone.press('계정 삭제')
    await phone.shot('delete-account')
    await phone.press('영구 삭제')
    await phone.expectText('카카오 로그인')
    expect((await worker.attempt('me', {})).status).toBe(401)
})
