import type { Provider } from '@staff/core/contract/account'
import type { ReplyOf } from '@staff/core/contract/routes'
import type { signInRoutes } from '@staff/core/contract/signIn'
import { newId } from '../../db/values'
import type { Handlers, PublicContext } from '../../http/handler'
import { Refusal } from '../../http/refusal'
import { digest, STAND_IN_PREFIX, startSignIn } from '../../http/signIns'

type SignIn = (
    input: { token: string },
    context: PublicContext,
) => Promise<ReplyOf<'signInWithKakao'>>

const signInWith =
    (provider: Provider): SignIn =>
    ({ token }, { database, clock, settings }) => {
        if (!settings.local) throw new Refusal(401, 'providerOff')
        const identity = STAND_IN_PREFIX + digest(token)
        const displayName = Array.from(token).slice(0, 40).join('')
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
            return {
                user,
                sessionToken: await startSignIn({ db, now }, user.id),
            }
        })
    }

export const signInHandlers: Handlers<typeof signInRoutes> = {
    signInOptions: (_input, { settings }) =>
        Promise.resolve({ local: settings.local }),
    signInWithKakao: signInWith('kakao'),
    signInWithNaver: signInWith('naver'),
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
