// https://developers.naver.com/docs/login/api/api.md
import { z } from 'zod'
import type { NaverSettings } from '../../settings'
import {
    ask,
    bearer,
    OAuthRefusal,
    Tokens,
    type ProviderApi,
} from './providerApi'

const Me = z.object({
    resultcode: z.literal('00'),
    response: z.object({
        id: z.string().min(1),
        name: z.string().nullish(),
        nickname: z.string().nullish(),
    }),
})

export function naverApi({
    clientId,
    clientSecret,
    authUrl,
    apiUrl,
}: NaverSettings): ProviderApi {
    const client = { client_id: clientId, client_secret: clientSecret }
    return {
        clientId,
        authorizeUrl: `${authUrl}/oauth2.0/authorize`,

        // A refusal arrives with HTTP 200.
        exchange: ({ code, state }) =>
            ask({
                url: `${authUrl}/oauth2.0/token`,
                form: {
                    ...client,
                    grant_type: 'authorization_code',
                    code,
                    state,
                },
                answer: Tokens,
                refusal: OAuthRefusal,
            }),

        identify: async (token) => {
            const { response } = await ask({
                url: `${apiUrl}/v1/nid/me`,
                authorization: bearer(token),
                answer: Me,
                refusal: z.object({ resultcode: z.enum(['024', '028']) }),
            })
            const { id, name, nickname } = response
            return { subject: id, name: name ?? nickname }
        },

        // A token that is already revoked gets 200 too.
        unlink: (token) =>
            ask({
                url: `${authUrl}/oauth2.0/revoke`,
                form: { ...client, token, token_type_hint: 'refresh_token' },
                answer: z.unknown(),
                refusal: z.never(),
            }),
    }
}
