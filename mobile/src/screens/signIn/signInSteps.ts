import type { Provider } from '@staff/core/contract/account'
import { router } from 'expo-router'
import { call } from '@/api/client'
import { openSignInPage, returnTo } from '@/services/authBrowser'
import { askKakaoTalk } from '@/services/kakaoTalk'
import { useBrowserFlow } from '@/state/browserFlow'
import { useSignIn } from '@/state/signIn'

export async function signInWithToken(
    provider: Provider,
    token: string,
): Promise<void> {
    const { sessionToken } = await call(
        provider === 'kakao' ? 'signInWithKakao' : 'signInWithNaver',
        { token },
    )
    useSignIn.setState({ token: sessionToken })
}

/** Signs in through KakaoTalk, or else opens the browser, whose answer reaches Welcome as parameters. */
export async function beginSignIn(provider: Provider): Promise<void> {
    router.setParams({ failed: undefined })
    const talk = provider === 'kakao' ? await askKakaoTalk() : 'unavailable'
    if (talk === 'cancelled') return
    if (talk !== 'unavailable') return signInWithToken(provider, talk.token)

    const { url, secret } = await call('startBrowserSignIn', {
        provider,
        returnTo,
    })
    useBrowserFlow.setState({ secret })
    // Android can report a closed browser although the link arrives, so the secret is kept.
    const answer = [...(await openSignInPage(url))]
    if (answer.length > 0) router.setParams(Object.fromEntries(answer))
}

/** Android delivers a ticket twice, as a result and as a link. The first takes the secret. */
export async function finishSignIn(ticket: string): Promise<void> {
    const { secret } = useBrowserFlow.getState()
    if (secret === null) return
    useBrowserFlow.setState({ secret: null })
    const { provider, token } = await call('redeemTicket', { ticket, secret })
    await signInWithToken(provider, token)
}
