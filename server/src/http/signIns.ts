import { hash, randomBytes, timingSafeEqual } from 'node:crypto'
import { DAY } from '@staff/core/time/seoul'
import { precompiled } from '../db/precompiled'
import type { Caller, ReadContext } from './context'
import { Refusal } from './refusal'
import type { Services } from './services'

export const SIGN_IN_IDLE_LIMIT = 90 * DAY
export const STAND_IN_PREFIX = 'local:'

export const digest = (text: string | Uint8Array): string =>
    hash('sha256', text, 'base64url')

/** Takes the same time however much of a guess is right. */
export const isSameSecret = (given: string, expected: string): boolean =>
    timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)))

export const tokenHashIn = (authorization: string | undefined): string =>
    digest(authorization?.replace(/^Bearer /i, '') ?? '')

export const newSecret = (): string => randomBytes(32).toString('base64url')

export async function startSignIn(
    { db, now }: ReadContext,
    userId: string,
): Promise<string> {
    const token = newSecret()
    await db
        .insertInto('signIns')
        .values({ tokenHash: digest(token), userId, lastUsedAt: now })
        .execute()
    return token
}

const findSignIn = precompiled((db, args: { tokenHash: string }) =>
    db
        .selectFrom('signIns')
        .innerJoin('users', 'users.id', 'signIns.userId')
        .select(['userId', 'lastUsedAt', 'identity'])
        .where('tokenHash', '=', args.tokenHash),
)

export async function identifyCaller(
    { database, clock, settings }: Services,
    authorization: string | undefined,
): Promise<Caller> {
    const tokenHash = tokenHashIn(authorization)
    const [signIn] = await findSignIn(database.read, { tokenHash })
    const now = clock()
    if (
        !signIn ||
        now - signIn.lastUsedAt > SIGN_IN_IDLE_LIMIT ||
        (!settings.local && signIn.identity.startsWith(STAND_IN_PREFIX))
    ) {
        throw new Refusal(401, 'signedOut')
    }
    // Once a day, so that reads seldom write.
    if (now - signIn.lastUsedAt > DAY) {
        await database
            .write((db) =>
                db
                    .updateTable('signIns')
                    .set({ lastUsedAt: now })
                    .where('tokenHash', '=', tokenHash)
                    .execute(),
            )
            // A full disk must not stop people reading; the next call tries again.
            .catch(() => undefined)
    }
    return { id: signIn.userId, tokenHash }
}
