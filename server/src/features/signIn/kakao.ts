// https://developers.kakao.com/docs/latest/en/kakaologin/rest-api
import { z } from 'zod'
import type { KakaoSettings } from '../../settings'
import {
    ask,
    bearer,
    OAuthRefusal,
    ProviderFailure,
    Tokens,
    type ProviderApi,
} from './providerApi'

// An outage (-1), maintenance (-7, -9798), a spent quota (-10) and a timeout (-603) arrive as errors too.
const TEMPORARY = ['-1', '-7', '-10', '-603', '-9798']
const refusal = z.object({
    code: z.string().refine((code) => !TEMPORARY.includes(code)),
})

const TokenInfo = z.object({ id: z.string(), app_id: z.string() })
const Profile = z.object({ nickname: z.string().nullish() })
const Me = z.object({
    kakao_account: z.object({ profile: Profile.nullish() }).nullish(),
})

export const kakaoApi = ({
    appId,
    clientId,
    clientSecret,
    adminKey,
    authUrl,
    apiUrl,
}: KakaoSettings): ProviderApi => ({
    clientId,
    authorizeUrl: `${authUrl}/oauth/authorize`,

    exchange: ({ code, redirectUri }) =>
        ask({
            url: `${authUrl}/oauth/token`,
            form: {
                grant_type: 'authorization_code',
                client_id: clientId,
                client_secret: clientSecret,
                redirect_uri: redirectUri,
                code,
            },
            answer: Tokens,
            refusal: OAuthRefusal,
        }),

    identify: async (token) => {
        const authorization = bearer(token)
        const info = await ask({
            url: `${apiUrl}/v1/user/access_token_info`,
            authorization,
            answer: TokenInfo,
            refusal,
        })
        // Ids are unique only within an app, so another app's token could name any of our users.
        if (info.app_id !== appId) throw new ProviderFailure('refused')
        const me = await ask({
            url: `${apiUrl}/v2/user/me`,
            authorization,
            answer: Me,
            refusal,
        })
        return { subject: info.id, name: me.kakao_account?.profile?.nickname }
    },

    unlink: (userId) =>
        ask({
            url: `${apiUrl}/v1/user/unlink`,
            authorization: `KakaoAK ${adminKey}`,
            form: { target_id_type: 'user_id', target_id: userId },
            // -101 says that the user has unlinked already.
            answer: z.object({ id: z.string() }),
            refusal: z.object({ code: z.literal('-101') }),
        }),
})
