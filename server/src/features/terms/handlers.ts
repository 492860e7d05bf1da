import type { ParsedInput } from '@staff/core/contract/route'
import {
    MAX_HISTORY_ENTRIES,
    type PayTerms,
    type StoreSize,
    type termRoutes,
} from '@staff/core/contract/terms'
import {
    raisedToMinimum,
    staysBelowMinimum,
    yearsToCheck,
} from '@staff/core/pay/minimumWage'
import { rateOn } from '@staff/core/pay/rates'
import { termsFrom } from '@staff/core/staff/payTerms'
import { changedFrom, withEntry } from '@staff/core/time/dated'
import { laterOf, type Day } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import { flag, insertRows } from '../../db/values'
import type { Handlers } from '../../http/context'
import { notFound, Refusal, refuseAtLimit } from '../../http/refusal'
import { activeUsersOf, membersOf } from '../../queries/members'
import {
    currentRates,
    gracesOf,
    payTermsOf,
    savePayTerms,
    storeSizesOf,
    withTerms,
} from '../../queries/terms'
import { notify } from '../inbox/notify'

type History = readonly { readonly from: Day }[]

const has = (history: History, from: Day): boolean =>
    history.some((entry) => entry.from === from)

/** The history after a change, which must name an entry that exists and leave the others in place. */
function changed<Entry extends { readonly from: Day }>(
    history: readonly Entry[],
    entry: Entry,
    replaces?: Day,
): Entry[] {
    if (replaces !== undefined && replaces !== entry.from) {
        if (!has(history, replaces)) throw notFound()
        if (has(history.slice(1), entry.from))
            throw new Refusal(409, 'dateTaken', {}, { field: 'from' })
    }
    const after = withEntry(history, entry, replaces)
    refuseAtLimit(after.length - 1, MAX_HISTORY_ENTRIES)
    return after
}

function without<Entry extends { readonly from: Day }>(
    history: readonly Entry[],
    from: Day,
): Entry[] {
    if (!has(history, from)) throw notFound()
    if (history.length === 1) throw new Refusal(409, 'lastEntry')
    return history.filter((entry) => entry.from !== from)
}

/** A member's pay history as it would be after a change. */
export async function payTermsAfter(
    db: Db,
    { membershipId, ...input }: ParsedInput<typeof termRoutes.setPayTerms>,
): Promise<PayTerms[]> {
    const history = await payTermsOf(db, membershipId)
    if (history.length === 0) throw new Refusal(409, 'notActivated')
    return changed(history, termsFrom(input, history), input.replaces)
}

async function saveSizes(
    db: Db,
    storeId: string,
    history: readonly StoreSize[],
): Promise<void> {
    await db.deleteFrom('storeSizes').where('storeId', '=', storeId).execute()
    await insertRows(
        db,
        'storeSizes',
        history.map(({ from, fivePlusStaff }) => ({
            storeId,
            from,
            fivePlusStaff: flag(fivePlusStaff),
        })),
    )
}

export const termHandlers: Handlers<typeof termRoutes> = {
    setPayTerms: async (input, { db }) => {
        await savePayTerms(
            db,
            input.membershipId,
            await payTermsAfter(db, input),
        )
        return {}
    },

    deletePayTerms: async ({ membershipId, from }, { db }) => {
        await savePayTerms(
            db,
            membershipId,
            without(await payTermsOf(db, membershipId), from),
        )
        return {}
    },

    raiseToMinimum: async ({ storeId, year }, { db, today }) => {
        if (!yearsToCheck(today).includes(year)) return { raised: 0 }
        const { minimumWage } = await currentRates(db)
        const from = `${year}-01-01`
        const { value } = rateOn(minimumWage, laterOf(from, today))
        const below = (
            await withTerms(db, await membersOf(db, storeId))
        ).filter((member) =>
            staysBelowMinimum(member, minimumWage, year, today),
        )
        for (const { id, terms } of below)
            await savePayTerms(
                db,
                id,
                changedFrom(terms, from, (entry) =>
                    raisedToMinimum(entry, value),
                ),
            )
        return { raised: below.length }
    },

    storeSizes: ({ storeId }, { db }) => storeSizesOf(db, storeId),

    setStoreSize: async ({ storeId, replaces, ...size }, { db }) => {
        await saveSizes(
            db,
            storeId,
            changed(await storeSizesOf(db, storeId), size, replaces),
        )
        return {}
    },

    deleteStoreSize: async ({ storeId, from }, { db }) => {
        await saveSizes(
            db,
            storeId,
            without(await storeSizesOf(db, storeId), from),
        )
        return {}
    },

    graces: ({ storeId }, { db }) => gracesOf(db, storeId),

    setGrace: async ({ storeId, ...grace }, context) => {
        const { db, today } = context
        if (grace.from < today)
            throw new Refusal(409, 'graceBackdated', {}, { field: 'from' })
        // What was set for a later date would otherwise undo this one unseen.
        await db
            .deleteFrom('storeGraces')
            .where('storeId', '=', storeId)
            .where('from', '>=', grace.from)
            .execute()
        refuseAtLimit((await gracesOf(db, storeId)).length, MAX_HISTORY_ENTRIES)
        await db
            .insertInto('storeGraces')
            .values({ storeId, ...grace })
            .execute()
        for (const userId of await activeUsersOf(db, storeId, today))
            await notify(context, {
                userId,
                storeId,
                kind: 'graceChanged',
                params: grace,
                opens: 'myRecords',
            })
        return {}
    },
}
