// Keeps requests true to the schedule as it changes.
import type { Interval } from '@staff/core/time/interval'
import { DAY, type Day } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { RequestRow, ShiftRow } from '../../db/tables/schedule'

type ShiftCopy = Pick<
    RequestRow,
    'shiftName' | 'date' | 'start' | 'end' | 'breakMin'
>

export const copyOfShift = (shift: ShiftRow): ShiftCopy => ({
    shiftName: shift.name,
    date: shift.date,
    start: shift.start,
    end: shift.end,
    breakMin: shift.breakMin,
})

async function changePending(
    db: Db,
    shiftId: string,
    changes: Partial<RequestRow>,
): Promise<void> {
    await db
        .updateTable('requests')
        .set(changes)
        .where('shiftId', '=', shiftId)
        // A literal, so that the partial index applies.
        .where('state', '=', sql.lit('pending'))
        .execute()
}

export const cancelPendingRequest = (db: Db, shiftId: string): Promise<void> =>
    changePending(db, shiftId, { state: 'cancelled' })

export const refreshPendingRequest = (db: Db, shift: ShiftRow): Promise<void> =>
    changePending(db, shift.id, copyOfShift(shift))

const selectApproved = (db: Db, storeId: string, first: Day, last: Day) =>
    db
        .selectFrom('requests as leave')
        .where('leave.storeId', '=', storeId)
        .where('leave.state', '=', 'approved')
        .where('leave.date', '>=', first)
        .where('leave.date', '<=', last)

/** The times that members were let off, by a day off or a substitute. */
export const approvedLeave = (
    ...query: Parameters<typeof selectApproved>
): Promise<(Interval & { membershipId: string })[]> =>
    selectApproved(...query)
        .select(['membershipId', 'start', 'end'])
        .execute()

/**
 * Cancels approved requests whose members hold that same shift again, or one over all of its time.
 * Payroll would otherwise count those minutes twice: as scheduled, and as leave.
 */
export async function cancelUndoneLeave(
    db: Db,
    storeId: string,
    first: Day,
    last: Day,
): Promise<void> {
    const undone = selectApproved(db, storeId, first, last)
        .innerJoin('shifts', 'shifts.membershipId', 'leave.membershipId')
        .select('leave.id')
        .where('shifts.start', '>', sql<number>`leave.start - ${sql.lit(DAY)}`)
        .where('shifts.start', '<', sql<number>`leave.start + ${sql.lit(DAY)}`)
        .where('shifts.publishedAt', 'is not', null)
        .where((eb) =>
            eb('shifts.id', '=', eb.ref('leave.shiftId')).or(
                eb('shifts.start', '<=', eb.ref('leave.start')).and(
                    'shifts.end',
                    '>=',
                    eb.ref('leave.end'),
                ),
            ),
        )
    await db
        .updateTable('requests')
        .set({ state: 'cancelled' })
        .where('id', 'in', undone)
        .execute()
}
