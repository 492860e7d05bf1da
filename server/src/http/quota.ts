import { DAY } from '@staff/core/time/seoul'
import type { ReadContext } from './context'
import { Refusal } from './refusal'

interface Quota {
    readonly kind: string
    /** The user or membership whose quota it is. */
    readonly holder: string
    readonly limit: number
    readonly refusal?: Refusal
}

/** Uses up some of what is allowed in the 24 hours from a first use. */
export async function spendQuota(
    { db, now }: ReadContext,
    { kind, holder, limit, refusal }: Quota,
    amount = 1,
): Promise<void> {
    const used = await db
        .selectFrom('usage')
        .select(['since', 'amount'])
        .where('holder', '=', holder)
        .where('kind', '=', kind)
        .where('since', '>', now - DAY)
        .executeTakeFirst()
    const usage = {
        since: used?.since ?? now,
        amount: (used?.amount ?? 0) + amount,
    }
    if (usage.amount > limit)
        throw refusal ?? new Refusal(429, 'tooManyToday', { limit })
    await db
        .insertInto('usage')
        .values({ holder, kind, ...usage })
        .onConflict((conflict) =>
            conflict.columns(['holder', 'kind']).doUpdateSet(usage),
        )
        .execute()
}
