// Kakao and Naver say when someone disconnects the app on their side. The person is signed out
// everywhere. Their account stays, since it holds their pay stubs, and signing in again reaches it.
import { createDecipheriv, createHash, createHmac } from 'node:crypto'
import formBody from '@fastify/formbody'
import { Provider } from '@staff/core/contract/account'
import { HOUR, SECOND, type Instant } from '@staff/core/time/seoul'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'
import type { Services } from '../../http/services'
import { isSameSecret } from '../../http/signIns'
import type { KakaoSettings, NaverSettings } from '../../settings'
import { identityOf } from './providers'

// https://developers.kakao.com/docs/latest/en/kakaologin/callback
const KakaoNotice = z.object({ app_id: z.string(), user_id: z.string() })

function kakaoSubject(
    fields: unknown,
    authorization: string,
    { appId, adminKey }: KakaoSettings,
): string | undefined {
    const notice = KakaoNotice.safeParse(fields).data
    return isSameSecret(authorization, `KakaoAK ${adminKey}`) &&
        notice?.app_id === appId
        ? notice.user_id
        : undefined
}

// Section 4.4 of Naver's login development guide.
const NaverNotice = z.object({
    clientId: z.string(),
    encryptUniqueId: z.string(),
    timestamp: z.string(),
    signature: z.string(),
})

/** A signed notice could otherwise be sent again for ever. */
const NAVER_NOTICE_LIFETIME = HOUR

function naverSubject(
    fields: unknown,
    now: Instant,
    { clientId, clientSecret }: NaverSettings,
): string | undefined {
    const notice = NaverNotice.safeParse(fields).data
    if (!notice) return undefined
    const { encryptUniqueId, timestamp, signature } = notice
    const key = createHash('md5').update(clientSecret).digest()
    const signed = createHmac('sha256', key).update(
        `clientId=${clientId}&encryptUniqueId=${encryptUniqueId}&timestamp=${timestamp}`,
    )
    if (
        !isSameSecret(signature, signed.digest('base64url')) ||
        now - Number(timestamp) * SECOND > NAVER_NOTICE_LIFETIME
    )
        return undefined
    const bytes = Buffer.from(encryptUniqueId, 'base64url')
    const cipher = createDecipheriv('aes-128-cbc', key, bytes.subarray(0, 16))
    return Buffer.concat([
        cipher.update(bytes.subarray(16)),
        cipher.final(),
    ]).toString()
}

export async function registerDisconnections(
    pages: FastifyInstance,
    { settings: { kakao, naver }, database, clock }: Services,
): Promise<void> {
    await pages.register(formBody)
    for (const provider of Provider.options)
        pages.route({
            method: ['GET', 'POST'],
            url: `/auth/${provider}/disconnected`,
            handler: async ({ query, body, headers }, reply) => {
                const fields = { ...(query as object), ...(body as object) }
                const subject =
                    provider === 'kakao'
                        ? kakao &&
                          kakaoSubject(
                              fields,
                              headers.authorization ?? '',
                              kakao,
                          )
                        : naver && naverSubject(fields, clock(), naver)
                if (subject === undefined) return reply.status(403).send()
                await database.write((db) =>
                    db
                        .deleteFrom('signIns')
                        .where(
                            'userId',
                            'in',
                            db
                                .selectFrom('users')
                                .select('id')
                                .where(
                                    'identity',
                                    '=',
                                    identityOf(provider, subject),
                                ),
                        )
                        .execute(),
                )
                return reply.status(provider === 'kakao' ? 200 : 204).send()
            },
        })
}
