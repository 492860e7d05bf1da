// Keeps requests and released shifts true to the schedule as it changes.
import type { ReleaseCause } from '@staff/core/contract/schedule'
import { undoesRelease } from '@staff/core/schedule/placement'
import { spanOfDays, type DayRange } from '@staff/core/time/interval'
import { addDays } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { RequestRow, ShiftRow } from '../../db/tables/schedule'
import { newId } from '../../db/values'
import type { TxContext } from '../../http/context'
import { byMember, memberById } from '../../queries/members'
import {
    publishedShiftsIn,
    releasesIn,
    type Holders,
} from '../../queries/shifts'
import { notify } from '../inbox/notify'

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

export const CANCELLED_BY_SCHEDULE = {
    state: 'cancelled',
    cancelledBy: 'schedule',
} as const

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
    changePending(db, shiftId, CANCELLED_BY_SCHEDULE)

export const refreshPendingRequest = (db: Db, shift: ShiftRow): Promise<void> =>
    changePending(db, shift.id, copyOfShift(shift))

/** Keeps the copy of a shift that its holder is let off. */
export async function releaseShift(
    db: Db,
    shift: ShiftRow,
    cause: ReleaseCause,
    requestId: string | null,
): Promise<void> {
    // Cover was never agreed, so someone who is let off it has lost nothing.
    if (shift.cover && (cause === 'dayOff' || cause === 'substitute')) return
    const {
        storeId,
        membershipId,
        shiftTypeId,
        name,
        date,
        start,
        end,
        breakMin,
    } = shift
    await db
        .insertInto('releasedShifts')
        .values({
            id: newId(),
            shiftId: shift.id,
            storeId,
            membershipId,
            shiftTypeId,
            requestId,
            cause,
            name,
            date,
            start,
            end,
            breakMin,
        })
        .execute()
}

/** Drops the releases that published shifts have undone, whose minutes payroll would otherwise count twice. */
export async function dropUndoneReleases(
    context: TxContext,
    holders: Holders,
    { first, last }: DayRange,
): Promise<void> {
    const { db } = context
    const span = spanOfDays(addDays(first, -1), addDays(last, 1))
    const releases = await releasesIn(db, holders, span)
    if (releases.length === 0) return
    const held = byMember(await publishedShiftsIn(db, holders, span))
    for (const release of releases) {
        const {
            id,
            storeId,
            membershipId,
            requestId,
            cause,
            name,
            date,
            start,
            end,
        } = release
        if (
            !held
                .get(membershipId)
                ?.some((shift) => undoesRelease(shift, release))
        )
            continue
        await db.deleteFrom('releasedShifts').where('id', '=', id).execute()
        await db
            .updateTable('requests')
            .set(CANCELLED_BY_SCHEDULE)
            .where('id', '=', requestId ?? '')
            .execute()
        if (cause !== 'dayOff' && cause !== 'paidLeave') continue
        const { userId } = await memberById(db, membershipId)
        await notify(context, {
            userId,
            storeId,
            kind: 'dayOffUndone',
            params: { shiftName: name, date, start, end },
            opens: 'mySchedule',
            subject: date,
        })
    }
}
