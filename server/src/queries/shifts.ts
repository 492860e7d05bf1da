// Reading shifts. A shift's date is always the day of its start, so the indexes on `start` serve dates too.

import type { Shift } from '@staff/core/contract/schedule'
import type { Interval } from '@staff/core/time/interval'
import { sql, type RawBuilder } from 'kysely'
import type { Db } from '../db/database'
import type { ReleasedShiftRow, ShiftRow } from '../db/tables/schedule'
import { notFound } from '../http/refusal'

export const isPublished = (row: Pick<ShiftRow, 'publishedAt'>): boolean =>
    row.publishedAt !== null

export type PresentedShift = Shift & Omit<ShiftRow, 'cover'>

export const presentShift = (row: ShiftRow): PresentedShift => ({
    published: isPublished(row),
    ...row,
    cover: Boolean(row.cover),
})

export async function shiftById(db: Db, id: string): Promise<ShiftRow> {
    const shift = await db
        .selectFrom('shifts')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst()
    if (!shift) throw notFound()
    return shift
}

/** A whole store's, or some members'. */
export type Holders = { readonly storeId: string } | readonly string[]

/** The shifts, released shifts or sessions that start within a span. */
export const startingIn = (
    holders: Holders,
    { start, end }: Interval,
): RawBuilder<boolean> => {
    if ('storeId' in holders)
        return sql`"storeId" = ${holders.storeId} and start >= ${start} and start < ${end}`
    return holders.length === 0
        ? sql`false`
        : sql`"membershipId" in (${sql.join(holders)}) and start >= ${start} and start < ${end}`
}

/** Drafts included, in order of their starts. */
export const shiftsIn = (
    db: Db,
    holders: Holders,
    span: Interval,
): Promise<ShiftRow[]> =>
    db
        .selectFrom('shifts')
        .selectAll()
        .where(startingIn(holders, span))
        .orderBy('start')
        .orderBy('id')
        .execute()

/** The only shifts that an employee may see, or that count for attendance and pay. */
export const publishedShiftsIn = async (
    ...query: Parameters<typeof shiftsIn>
): Promise<PresentedShift[]> =>
    (await shiftsIn(...query)).filter(isPublished).map(presentShift)

export const releasesIn = (
    db: Db,
    holders: Holders,
    span: Interval,
): Promise<ReleasedShiftRow[]> =>
    db
        .selectFrom('releasedShifts')
        .selectAll()
        .where(startingIn(holders, span))
        .orderBy('start')
        .orderBy('id')
        .execute()
