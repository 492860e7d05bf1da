import {
    MAX_HISTORY_ENTRIES,
    type termRoutes,
} from '@staff/core/contract/terms'
import type { Day } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import { flag } from '../../db/values'
import type { Handlers } from '../../http/context'
import { notFound, Refusal, refuseAtLimit } from '../../http/refusal'
import { addPayTerms, payTermsOf, storeSizesOf } from '../../queries/terms'

type History = readonly { readonly from: Day }[]

const has = (history: History, from: Day): boolean =>
    history.some((entry) => entry.from === from)

/** The date of the entry that a new one takes the place of. */
function dateToReplace(
    history: History,
    { from, replaces = from }: { from: Day; replaces?: Day },
): Day {
    if (replaces !== from) {
        if (!has(history, replaces)) throw notFound()
        if (has(history, from))
            throw new Refusal(409, 'dateTaken', {}, { field: 'from' })
    }
    if (!has(history, replaces))
        refuseAtLimit(history.length, MAX_HISTORY_ENTRIES)
    return replaces
}

function checkCanDelete(history: History, from: Day): void {
    if (!has(history, from)) throw notFound()
    if (history.length === 1) throw new Refusal(409, 'lastEntry')
}

const removePayTerms = (
    db: Db,
    membershipId: string,
    from: Day,
): Promise<unknown> =>
    db
        .deleteFrom('payTerms')
        .where('membershipId', '=', membershipId)
        .where('from', '=', from)
        .execute()

const removeSize = (db: Db, storeId: string, from: Day): Promise<unknown> =>
    db
        .deleteFrom('storeSizes')
        .where('storeId', '=', storeId)
        .where('from', '=', from)
        .execute()

export const termHandlers: Handlers<typeof termRoutes> = {
    setPayTerms: async ({ membershipId, ...terms }, { db }) => {
        const history = await payTermsOf(db, membershipId)
        if (history.length === 0) throw new Refusal(409, 'notActivated')
        await removePayTerms(db, membershipId, dateToReplace(history, terms))
        await addPayTerms(db, membershipId, terms.from, terms)
        return {}
    },

    deletePayTerms: async ({ membershipId, from }, { db }) => {
        checkCanDelete(await payTermsOf(db, membershipId), from)
        await removePayTerms(db, membershipId, from)
        return {}
    },

    storeSizes: ({ storeId }, { db }) => storeSizesOf(db, storeId),

    setStoreSize: async ({ storeId, ...size }, { db }) => {
        await removeSize(
            db,
            storeId,
            dateToReplace(await storeSizesOf(db, storeId), size),
        )
        await db
            .insertInto('storeSizes')
            .values({
                storeId,
                from: size.from,
                fivePlusStaff: flag(size.fivePlusStaff),
            })
            .execute()
        return {}
    },

    deleteStoreSize: async ({ storeId, from }, { db }) => {
        checkCanDelete(await storeSizesOf(db, storeId), from)
        await removeSize(db, storeId, from)
        return {}
    },
}
