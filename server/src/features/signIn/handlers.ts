import { Provider } from '@staff/core/contract/account'
import type { ReplyOf } from '@staff/core/contract/routes'
import type { signInRoutes } from '@staff/core/contract/signIn'
import { translatorFor } from '@staff/core/i18n/translator'
import { newId } from '../../db/values'
import type { Handlers, PublicContext } from '../../http/context'
import { digest, STAND_IN_PREFIX, startSignIn } from '../../http/signIns'
import { FLOW_LIFETIME, redeemTicket, startBrowserSignIn } from './browserFlow'
import { ProviderFailure } from './providerApi'
import { identityOf, withProvider } from './providers'
import { rememberLink } from './unlink'

const MAX_NAME_LENGTH = 40

interface Verified {
    readonly identity: string
    readonly name?: string | null
    readonly unlinkWith?: string
}

/** Nothing in a Naver token says whose app it is for, so only one that we obtained counts, and once. */
async function takeExchangedToken(
    { database, clock }: PublicContext,
    token: string,
): Promise<string> {
    const exchanged = await database.write((db) =>
        db
            .deleteFrom('exchangedTokens')
            .where('tokenHash', '=', digest(token))
            .where('createdAt', '>', clock() - FLOW_LIFETIME)
            .returning('refreshToken')
            .executeTakeFirst(),
    )
    if (!exchanged) throw new ProviderFailure('refused')
    return exchanged.refreshToken
}

async function verify(
    context: PublicContext,
    provider: Provider,
    token: string,
): Promise<Verified> {
    if (context.settings.local)
        return { identity: STAND_IN_PREFIX + digest(token), name: token }
    return withProvider(context, provider, async (api) => {
        const { subject, name } = await api.identify(token)
        return {
            identity: identityOf(provider, subject),
            name,
            unlinkWith:
                provider === 'naver'
                    ? await takeExchangedToken(context, token)
                    : subject,
        }
    })
}

/** A provider's nickname can be absent, or longer than our forms allow. */
const tidyName = (name: string): string =>
    name
        .normalize('NFC')
        .slice(0, MAX_NAME_LENGTH)
        .replace(/[\p{Cc}\p{Cs}]/gu, '')
        .trim()

async function signIn(
    context: PublicContext,
    provider: Provider,
    token: string,
): Promise<ReplyOf<'signInWithKakao'>> {
    const { database, clock, language } = context
    const { identity, name, unlinkWith } = await verify(
        context,
        provider,
        token,
    )
    const displayName =
        tidyName(name ?? '') || translatorFor(language)('signIn.unnamed')
    return database.write(async (db) => {
        const now = clock()
        const user = await db
            .insertInto('users')
            .values({
                id: newId(),
                identity,
                provider,
                displayName,
                createdAt: now,
            })
            .onConflict((conflict) =>
                conflict.column('identity').doUpdateSet({ identity }),
            )
            .returningAll()
            .executeTakeFirstOrThrow()
        if (unlinkWith)
            await rememberLink(db, { identity, provider, unlinkWith })
        return { user, sessionToken: await startSignIn({ db, now }, user.id) }
    })
}

export const signInHandlers: Handlers<typeof signInRoutes> = {
    signInOptions: (_input, { settings }) =>
        Promise.resolve({
            local: settings.local,
            providers: Provider.options.filter(
                (provider) => settings.local || settings[provider],
            ),
        }),
    startBrowserSignIn,
    redeemTicket,
    signInWithKakao: ({ token }, context) => signIn(context, 'kakao', token),
    signInWithNaver: ({ token }, context) => signIn(context, 'naver', token),
    signOut: async (_input, { db, caller }) => {
        await db
            .deleteFrom('signIns')
            .where('tokenHash', '=', caller.tokenHash)
            .execute()
        await db
            .updateTable('users')
            .set({ pushToken: null })
            .where('id', '=', caller.id)
            .execute()
        return {}
    },
}
