// Reading shifts. A shift's date is always the day of its start, so the indexes on `start` serve dates too.
import type { Shift } from '@staff/core/contract/schedule'
import { spanOfDays, type Interval } from '@staff/core/time/interval'
import type { Day } from '@staff/core/time/seoul'
import type { Db } from '../db/database'
import { precompiled } from '../db/precompiled'
import type { ShiftRow } from '../db/tables/schedule'
import { notFound } from '../http/refusal'

export const isPublished = (row: ShiftRow): boolean => row.publishedAt !== null

export const presentShift = (row: ShiftRow): Shift & ShiftRow => ({
    published: isPublished(row),
    ...row,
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

type ShiftReader = (
    db: Db,
    id: string,
    first: Day,
    last: Day,
) => Promise<ShiftRow[]>

function readerBy(column: 'storeId' | 'membershipId'): ShiftReader {
    const find = precompiled((db, args: Interval & { id: string }) =>
        db
            .selectFrom('shifts')
            .selectAll()
            .where(column, '=', args.id)
            .where('start', '>=', args.start)
            .where('start', '<', args.end)
            .orderBy('start')
            .orderBy('id'),
    )
    return (db, id, first, last) => find(db, { id, ...spanOfDays(first, last) })
}

/** Drafts included, in order of their starts. Both days are included. */
export const shiftsOfStore = readerBy('storeId')
export const shiftsOfMember = readerBy('membershipId')

/** The only shifts that an employee may see, or that count for attendance and pay. */
export const publishedShiftsOfMember = async (
    ...query: Parameters<ShiftReader>
): Promise<Shift[]> =>
    (await shiftsOfMember(...query)).filter(isPublished).map(presentShift)
