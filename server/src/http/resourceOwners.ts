// What each kind of id in a request belongs to.
import { sql } from 'kysely'
import type { Db } from '../db/database'
import { precompiled } from '../db/precompiled'
import type { Tables } from '../db/tables'
import type { Flag } from '../db/values'

export interface ResourceOwner {
    readonly storeId: string
    readonly ownerId: string
    /** The worker whom it is about; null for what belongs to the store as a whole. */
    readonly userId: string | null
    /** A draft, which does not exist for anyone but the owner. */
    readonly hidden: Flag
}

type Finder = (db: Db, args: { id: string }) => Promise<ResourceOwner[]>

const hiddenWhen = (condition: string) =>
    sql<Flag>`case when ${sql.raw(condition)} then 1 else 0 end`.as('hidden')

const selectOfStore = (db: Db, table: keyof Tables, id: string) =>
    db
        .selectFrom(sql.table(table).as('item'))
        .innerJoin('stores', (join) =>
            join.on(
                'stores.id',
                '=',
                sql.ref<string>(
                    table === 'stores' ? 'item.id' : 'item.storeId',
                ),
            ),
        )
        .select([
            'stores.id as storeId',
            'stores.ownerId',
            sql<null>`null`.as('userId'),
            hiddenWhen('false'),
        ])
        .where(sql.ref('item.id'), '=', id)

const ofStore =
    (table: keyof Tables): Finder =>
    (db, { id }) =>
        selectOfStore(db, table, id).execute()

const ofMember =
    (table: keyof Tables, isDraft = 'false'): Finder =>
    (db, { id }) =>
        db
            .selectFrom(sql.table(table).as('item'))
            .innerJoin('memberships', (join) =>
                join.on(
                    'memberships.id',
                    '=',
                    sql.ref<string>(
                        table === 'memberships'
                            ? 'item.id'
                            : 'item.membershipId',
                    ),
                ),
            )
            .innerJoin('stores', 'stores.id', 'memberships.storeId')
            .select([
                'stores.id as storeId',
                'stores.ownerId',
                'memberships.userId',
                hiddenWhen(isDraft),
            ])
            .where(sql.ref('item.id'), '=', id)
            .execute()

const finders: Readonly<Record<string, Finder>> = {
    // A press names its store.
    storeId: precompiled((db, { id }) => selectOfStore(db, 'stores', id)),
    shiftTypeId: ofStore('shiftTypes'),
    announcementId: ofStore('announcements'),
    displayId: ofStore('displays'),
    // Any colleague may be named, so this id only has to be of the same store.
    substituteMembershipId: ofStore('memberships'),
    membershipId: ofMember('memberships'),
    shiftId: ofMember('shifts', 'item."publishedAt" is null'),
    releaseId: ofMember('releasedShifts'),
    requestId: ofMember('requests'),
    recordId: ofMember('clockRecords'),
    correctionRequestId: ofMember('correctionRequests'),
    stubId: ofMember('payStubs', 'item."sentAt" is null'),
    documentId: ofMember('documents'),
}

export interface IdField {
    readonly name: string
    readonly id: string
}

/** Every value, at any depth, of a field named `…Id` or `…Ids`. */
export function idFieldsOf(value: unknown, name = ''): IdField[] {
    if (typeof value === 'string') {
        return /Ids?$/.test(name)
            ? [{ name: name.replace(/s$/, ''), id: value }]
            : []
    }
    if (Array.isArray(value))
        return value.flatMap((item) => idFieldsOf(item, name))
    if (typeof value !== 'object' || value === null) return []
    return Object.entries(value).flatMap(([key, item]) => idFieldsOf(item, key))
}

export async function findResourceOwner(
    db: Db,
    { name, id }: IdField,
): Promise<ResourceOwner | undefined> {
    const find = finders[name]
    if (!find) throw new Error(`No access rule covers the id field ${name}`)
    return (await find(db, { id }))[0]
}
