import { afterEach, describe, expect, jest, test } from '@jest/globals'
import {
    createMockProviders,
    providerSettings,
} from '@staff/server/test/mockProviders'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Platform } from 'react-native'
import { useHeldInvite } from '@/state/heldInvite'
import { useSignIn } from '@/state/signIn'
import {
    expectNoText,
    expectText,
    openApp,
    passTime,
    press,
    restartApp,
    startDouble,
    startStore,
} from '@/test/app'
import { phone } from '@/test/devices/phone'
import { keychain } from '@/test/devices/shell'
import { inviteLink } from '@/services/inviteLink'

const ROLE_QUESTION = 'How will you use the app?'

async function openLink(path: string) {
    act(() => {
        router.navigate(path)
    })
    await passTime(0)
}

describe('invitations', () => {
    /** As the landing page does before it sends someone to the app store. */
    function installFromInvitation(code: string) {
        if (Platform.OS === 'ios') phone.clipboard = inviteLink(code)
        else phone.installReferrer = `storeCode=${code}`
    }

    test('acceptance check 11: after a first install, Join has the code from the install referrer or the clipboard', async () => {
        const { store } = await startStore()
        installFromInvitation(store.inviteCode)
        await openApp(null)
        await expectText(/You have an invitation/)
        await restartApp()
        await press(/Kakao/)
        await screen.findByDisplayValue(store.inviteCode)
        await restartApp()
        await screen.findByDisplayValue(store.inviteCode)
        expect(screen.queryByText(ROLE_QUESTION)).toBeNull()

        await press('Back')
        await expectText(ROLE_QUESTION)
        await restartApp()
        await expectText(ROLE_QUESTION)
    })

    test("another site's link on the clipboard, or an ordinary install, is no invitation", async () => {
        await startDouble()
        phone.clipboard = 'https://other.example/join/ABCD2345'
        await openApp(null)
        await press(/Naver/)
        await expectText(ROLE_QUESTION)
    })

    test('a link opened in the running app fills in Join, and a second one replaces the first', async () => {
        const { worker } = await startStore()
        await openApp(worker)
        await screen.findByLabelText('Pay')
        await openLink('/join/abcd2345')
        await screen.findByDisplayValue('ABCD2345')
        await openLink('/join/WXYZ6789')
        await screen.findByDisplayValue('WXYZ6789')
        await press('Back')
        await screen.findByLabelText('Pay')
        expect(useHeldInvite.getState().code).toBeNull()
        await openLink('/join/short')
        await expectText(/holds no store code/)
    })
})

describe('providers', () => {
    afterEach(() => {
        jest.mocked(globalThis.fetch).mockRestore()
    })

    async function start() {
        const mock = createMockProviders()
        const server = await startDouble(undefined, {
            ...providerSettings('https://provider.invalid'),
            publicUrl: 'https://staff.example',
        })
        // These presets have no sockets, so the server's calls go to the mock in this process.
        jest.spyOn(globalThis, 'fetch').mockImplementation(
            async (url, init) => {
                const { statusCode, body } = await mock.app.inject({
                    url: url as string,
                    method: init?.method as 'GET',
                    headers: init?.headers as Record<string, string>,
                    payload: init?.body as string,
                })
                const text = () => Promise.resolve(body)
                return { status: statusCode, text } as Response
            },
        )
        const agree = async (page: string) =>
            String((await server.app.inject(mock.agree(page))).headers.location)
        await openApp(null)
        return { mock, agree }
    }

    test('a closed browser returns quietly; a sign-in ends in the keychain', async () => {
        const { agree } = await start()
        await press(/Naver/)
        await expectNoText(/Try again/)
        phone.browse = agree
        await press(/Naver/)
        await expectText(ROLE_QUESTION)
        expect(keychain.get('signIn')).toContain(useSignIn.getState().token)
    })

    test.each(['running', 'closed'])(
        'the link signs in when the browser reports only that it closed, and the app is %s',
        async (state) => {
            const { agree } = await start()
            let link = ''
            phone.browse = async (page) => {
                link = (await agree(page)).replace('parttimestaff:/', '')
                return null
            }
            await press(/Kakao/)
            await passTime(1000)
            await (state === 'closed' ? restartApp(link) : openLink(link))
            await expectText(ROLE_QUESTION)
        },
    )

    test('KakaoTalk signs in where it is installed; a cancel is quiet, and a fault opens the browser', async () => {
        const { mock } = await start()
        const browse = jest.fn(phone.browse)
        phone.browse = browse
        const failWith = (code: string) => () =>
            Promise.reject(Object.assign(new Error(code), { code }))

        phone.kakaoTalk = failWith('Cancelled')
        await press(/with Kakao/)
        await passTime(1000)
        expect(browse).not.toHaveBeenCalled()
        phone.kakaoTalk = failWith('Unknown')
        await press(/with Kakao/)
        await passTime(1000)
        expect(browse).toHaveBeenCalledTimes(1)

        phone.kakaoTalk = () =>
            Promise.resolve({ accessToken: mock.issueToken() })
        mock.down = true
        await press(/with Kakao/)
        await expectText('Kakao is not answering. Try again shortly.')
        mock.down = false
        await press(/with Kakao/)
        await expectText(ROLE_QUESTION)
    })
})

test('a newer bundle is downloaded and offered, and a failed check stays quiet', async () => {
    await startDouble()
    phone.update = 'unreachable'
    await openApp(null)
    await expectText(/Kakao/)
    await expectNoText('Restart now')
    phone.update = 'published'
    await restartApp()
    await expectText('An update is ready')
    expect(phone.update).toBe('downloaded')
    await press('Restart now')
    expect(phone.update).toBe('running')
})
