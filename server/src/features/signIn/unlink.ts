// Tells a provider of a deleted account, after the deletion is committed and until it hears.
import { DAY, HOUR } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { ProviderLinkRow } from '../../db/tables/signIn'
import type { ReadContext } from '../../http/context'
import type { Services } from '../../http/services'
import { ProviderFailure } from './providerApi'
import { findApi } from './providers'

const RETRY_AFTER = HOUR
const GIVE_UP_AFTER = 7 * DAY
const LINKS_A_ROUND = 10

/** Also calls off a waiting unlink, which would cut off someone who has signed up again. */
export async function rememberLink(
    db: Db,
    link: Pick<ProviderLinkRow, 'identity' | 'provider' | 'unlinkWith'>,
): Promise<void> {
    const live = { ...link, deletedAt: null, nextTryAt: null }
    await db
        .insertInto('providerLinks')
        .values(live)
        .onConflict((conflict) => conflict.column('identity').doUpdateSet(live))
        .execute()
}

export async function queueUnlink(
    { db, now }: ReadContext,
    identity: string,
): Promise<void> {
    await db
        .updateTable('providerLinks')
        .set({ deletedAt: now, nextTryAt: now })
        .where('identity', '=', identity)
        .execute()
}

async function unlink(
    { database, clock, settings }: Services,
    { identity, provider, unlinkWith, deletedAt }: ProviderLinkRow,
): Promise<void> {
    try {
        await findApi(settings, provider)?.unlink(unlinkWith)
    } catch (error) {
        const isOutage =
            error instanceof ProviderFailure && error.kind === 'down'
        if (isOutage && clock() - (deletedAt ?? 0) < GIVE_UP_AFTER) {
            throw new Error(
                `Could not unlink a deleted account at ${provider}; will try again. If this lasts, check its keys.`,
                { cause: error },
            )
        }
    }
    await database.write((db) =>
        db
            .deleteFrom('providerLinks')
            .where('identity', '=', identity)
            .where('deletedAt', 'is not', null)
            .execute(),
    )
}

export async function unlinkDeletedAccounts(services: Services): Promise<void> {
    const now = services.clock()
    // Moving the next try is the claim, so two processes never take the same link.
    const claimed = await services.database.write((db) =>
        db
            .updateTable('providerLinks')
            .set({ nextTryAt: now + RETRY_AFTER })
            .where('nextTryAt', '<=', now)
            .where(
                'identity',
                'in',
                db
                    .selectFrom('providerLinks')
                    .select('identity')
                    .where('nextTryAt', '<=', now)
                    .limit(LINKS_A_ROUND),
            )
            .returningAll()
            .execute(),
    )
    const outcomes = await Promise.allSettled(
        claimed.map((link) => unlink(services, link)),
    )
    for (const outcome of outcomes)
        if (outcome.status === 'rejected') throw outcome.reason
}
