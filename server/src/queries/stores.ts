import type { Store } from '@staff/core/contract/stores'
import { inForceOn } from '@staff/core/time/dated'
import type { Db } from '../db/database'
import { precompiled } from '../db/precompiled'
import type { StoreRow } from '../db/tables/staff'
import type { Context } from '../http/context'
import { notFound } from '../http/refusal'
import { storeSizesOf } from './terms'

const findStore = precompiled((db, args: { id: string }) =>
    db.selectFrom('stores').selectAll().where('id', '=', args.id),
)

export async function storeById(db: Db, id: string): Promise<StoreRow> {
    const [store] = await findStore(db, { id })
    if (!store) throw notFound()
    return store
}

const findOwned = precompiled((db, args: { ownerId: string }) =>
    db
        .selectFrom('stores')
        .selectAll()
        .where('ownerId', '=', args.ownerId)
        .orderBy('id'),
)

/** The store that the call names, or all of the caller's when it names none. */
export async function ownedStores({
    db,
    caller,
    scope,
}: Context): Promise<StoreRow[]> {
    const stores = await findOwned(db, { ownerId: caller.id })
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
