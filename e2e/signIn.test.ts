import { afterEach, expect, test } from '@jest/globals'
import { createClient, inProcess } from '@staff/server/harness/client'
import { SAMPLE_STORE } from '@staff/server/harness/setUp'
import {
    createMockProviders,
    providerSettings,
    type MockProviders,
} from '@staff/server/test/mockProviders'
import { openPhone } from './support/phone'
import { startSite, type Site } from './support/site'

let mock: MockProviders

afterEach(() => mock.app.close())

async function startSiteWithProviders(): Promise<Site> {
    mock = createMockProviders()
    const url = await mock.app.listen({ host: '127.0.0.1', port: 0 })
    const site = await startSite(undefined, {
        ...providerSettings(url),
        android: { appId: 'com.example.staff', fingerprints: [] },
        ios: {
            appId: 'com.example.staff',
            teamId: 'ABCDE12345',
            storeUrl: `${url}/app-store`,
        },
    })
    // The port is known only once the site listens.
    Object.assign(site.settings, { publicUrl: site.origin })
    return site
}

async function openStoreOn(site: Site, name: string): Promise<string> {
    const token = mock.issueToken()
    const { sessionToken } = await site.signedOut.call('signInWithKakao', {
        token,
    })
    const owner = createClient(inProcess(site.app), sessionToken)
    mock.account = { id: '2002', name: 'Sample Newcomer' }
    return (await owner.call('createStore', { ...SAMPLE_STORE, name }))
        .inviteCode
}

test.each([
    ['kakao', 'Login with Kakao', 'Kakao is not answering. Try again shortly.'],
    [
        'naver',
        'Log in with Naver',
        'Naver is not answering. Try again shortly.',
    ],
])(
    'signs in with %s after a cancel and an outage, with no token in any address',
    async (provider, button, outage) => {
        const site = await startSiteWithProviders()
        mock.account = { id: '9223372036854775807', name: 'Sample Person' }
        const phone = await openPhone(site.origin)
        const addresses: string[] = []
        phone.page.on('request', (request) => addresses.push(request.url()))

        await phone.press(button)
        await phone.press('Cancel')
        await phone.expectText(button)
        expect(await phone.page.getByRole('alert').count()).toBe(0)

        mock.down = true
        await phone.press(button)
        await phone.press('Agree')
        await phone.expectText(outage)
        await phone.shot(`sign-in-${provider}-outage`)

        mock.down = false
        await phone.press(button)
        await phone.press('Agree')
        await phone.expectText('How will you use the app?')
        await phone.page.reload()
        await phone.expectText('How will you use the app?')
        expect(
            await site.database.read.selectFrom('users').selectAll().execute(),
        ).toMatchObject([{ identity: `${provider}:9223372036854775807` }])
        expect(addresses.filter((url) => /token/i.test(url))).toEqual([])
    },
)

test('acceptance check 11: from an invitation link, through sign-in, to Join with the code filled in', async () => {
    const site = await startSiteWithProviders()
    const code = await openStoreOn(site, '<b>=1+1"')
    const link = `${site.origin}/join/${code}`
    const phone = await openPhone(site.origin, {
        locale: 'ko-KR',
        colorScheme: 'dark',
        permissions: ['clipboard-read', 'clipboard-write'],
    })
    const { page } = phone
    const field = page.getByLabel('매장 코드', { exact: true })

    await page.goto(link)
    await phone.expectText('<b>=1+1"')
    await phone.shot('invitation-page')
    await phone.press('App Store에서 받기')
    await page.waitForURL(/app-store$/)
    await page.goto(link)
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link)

    await phone.press('브라우저에서 계속하기')
    await phone.expectText(/매장 초대를 받았어요/)
    await phone.shot('invitation-welcome')
    await phone.press('카카오 로그인')
    await phone.press('Agree')
    expect(await field.inputValue()).toBe(code)
    await phone.go('/')
    expect(await field.inputValue()).toBe(code)

    await phone.press('뒤로')
    await phone.expectText('어떻게 사용하시나요?')
    await phone.go(`/join/${code}`)
    await phone.press('매장 찾기')
    await phone.expectText('<b>=1+1"')
    await phone.press('직원 등록 요청')
    await page.waitForURL(/employee$/)
    expect(
        await page.evaluate(() => localStorage.getItem('invite')),
    ).not.toContain(code)
})
