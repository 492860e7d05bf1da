// Records as the owner sees them when deciding.
import {
    isOverdue,
    BLOCK_LOOKUP,
    blockOf,
} from '@staff/core/attendance/shiftBlock'
import {
    REVIEW_PAGE,
    type RecordInContext,
} from '@staff/core/contract/attendance'
import type { OwnerHome } from '@staff/core/contract/home'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import { presentShift } from '../../queries/shifts'

/** Three queries, however many records. They come back oldest first. */
export async function recordsInContext(
    db: Db,
    ids: readonly string[],
): Promise<RecordInContext[]> {
    if (ids.length === 0) return []
    const withSessions = db
        .selectFrom('clockRecords as record')
        .leftJoin('workSessions as session', 'session.id', 'record.sessionId')
        .where('record.id', 'in', ids)
    const records = await withSessions
        .innerJoin('memberships', 'memberships.id', 'record.membershipId')
        .selectAll('record')
        .select(['name', 'start', 'end', 'inRecordId', 'outRecordId'])
        .orderBy('record.time')
        .orderBy('record.id')
        .execute()
    const halves = await db
        .selectFrom('clockRecords')
        .selectAll()
        .where(
            'id',
            'in',
            records.flatMap(({ id, inRecordId, outRecordId }) => [
                inRecordId ?? id,
                outRecordId ?? id,
            ]),
        )
        .execute()
    const since = sql<number>`coalesce(session.start, record.time)`
    const nearbyShifts = await withSessions
        .innerJoin('shifts', 'shifts.membershipId', 'record.membershipId')
        .selectAll('shifts')
        .select('record.id as recordId')
        .where(
            'shifts.start',
            '>=',
            sql<number>`${since} - ${sql.lit(BLOCK_LOOKUP.before)}`,
        )
        .where(
            'shifts.start',
            '<=',
            sql<number>`${since} + ${sql.lit(BLOCK_LOOKUP.after)}`,
        )
        .where('publishedAt', 'is not', null)
        .orderBy('shifts.start')
        .execute()

    return records.map((record) => {
        const { id, sessionId, start, end, time, flagReason } = record
        const shifts = nearbyShifts.filter((shift) => shift.recordId === id)
        // A lone out most likely ends the last shift that began before it.
        const shift =
            start === null
                ? shifts.findLast((each) => each.start < time)
                : blockOf({ start, end }, shifts)[0]
        const partner = halves.find(
            (half) =>
                sessionId && half.sessionId === sessionId && half.id !== id,
        )
        return {
            ...record,
            awaitsReview: Boolean(record.awaitsReview),
            shift: shift ? presentShift(shift) : null,
            partner: partner ?? null,
            // A poor reading can hide a second doubt: no clock-in, or an overlong session.
            poorReception:
                record.status === 'flagged' &&
                (flagReason === 'low_accuracy' || flagReason === 'no_fix') &&
                start !== null &&
                !isOverdue(start, shifts, time),
        }
    })
}

/** Flagged records wait for a decision; accepted ones wait because they are marked. */
export async function reviewQueue(
    db: Db,
    storeIds: readonly string[],
    status: 'flagged' | 'accepted',
): Promise<OwnerHome['flagged']> {
    const oldest = await db
        .selectFrom('clockRecords')
        .select(['id', sql<number>`count(*) over ()`.as('total')])
        .where('storeId', 'in', storeIds)
        .where('awaitsReview', '=', sql.lit(1))
        .where('status', '=', status)
        .orderBy('time')
        .orderBy('id')
        .limit(REVIEW_PAGE)
        .execute()
    const ids = oldest.map(({ id }) => id)
    return {
        records: await recordsInContext(db, ids),
        total: oldest[0]?.total ?? 0,
    }
}
