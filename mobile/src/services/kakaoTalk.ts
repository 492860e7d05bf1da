import { z } from 'zod'
import { loadKakaoSdk } from './kakaoSdk'

const Cancellation = z.object({ code: z.enum(['Cancelled', 'AccessDenied']) })

type KakaoTalkResult = { readonly token: string } | 'cancelled' | 'unavailable'

export async function askKakaoTalk(): Promise<KakaoTalkResult> {
    try {
        const sdk = await loadKakaoSdk()
        if (!sdk || !(await sdk.isKakaoTalkLoginAvailable()))
            return 'unavailable'
        return { token: (await sdk.login()).accessToken }
    } catch (error) {
        // KakaoTalk also fails when no Kakao account is connected to it; the browser still works.
        return Cancellation.safeParse(error).success
            ? 'cancelled'
            : 'unavailable'
    }
}
