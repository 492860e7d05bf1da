import type { Store } from '@staff/core/contract/stores'
import { inForceOn } from '@staff/core/time/dated'
import type { Db } from '../db/database'
import type { StoreRow } from '../db/tables/staff'
import type { Context } from '../http/context'
import { notFound } from '../http/refusal'
import { storeSizesOf } from './terms'

const CLOSED_PREFIX = 'closed:'

/** The store code of a store whose owner deleted their account. No code that can be typed matches it. */
export const closedCode = (storeId: string): string => CLOSED_PREFIX + storeId

export const isClosed = ({
    inviteCode,
}: Pick<StoreRow, 'inviteCode'>): boolean =>
    inviteCode.startsWith(CLOSED_PREFIX)

export async function storeById(db: Db, id: string): Promise<StoreRow> {
    const store = await db
        .selectFrom('stores')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst()
    if (!store) throw notFound()
    return store
}

/** The store that the call names, or all of the caller's when it names none. */
export async function ownedStores({
    db,
    caller,
    scope,
}: Context): Promise<StoreRow[]> {
    const stores = await db
        .selectFrom('stores')
        .selectAll()
        .where('ownerId', '=', caller.id)
        .orderBy('id')
        .execute()
    return scope ? stores.filter((store) => store.id === scope.storeId) : stores
}

export async function presentStore(
    { db, today }: Context,
    store: StoreRow,
): Promise<Store> {
    const size = inForceOn(await storeSizesOf(db, store.id), today)
    return {
        ...store,
        qrEnabled: Boolean(store.qrEnabled),
        fivePlusStaff: size?.fivePlusStaff ?? false,
    }
}
