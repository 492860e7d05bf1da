// Tells the owner of late and absent shifts, once for each.
import { attendanceAt } from '@staff/core/attendance/shiftStatus'
import type { Shift } from '@staff/core/contract/schedule'
import type { Interval } from '@staff/core/time/interval'
import { DAY } from '@staff/core/time/seoul'
import { ownerOf } from '../../http/changeFeed'
import type { TxContext } from '../../http/context'
import { memberById } from '../../queries/members'
import { storeById } from '../../queries/stores'
import { timelineDuring } from '../../queries/timelines'
import { notify, wasNotified } from '../inbox/notify'

/** A shift that is given to someone else, or moved to later, is a new duty. */
const alertKey = ({
    id,
    membershipId,
    start,
}: Pick<Shift, 'id' | 'membershipId' | 'start'>): string =>
    `shift:${id}:${membershipId}:${start}`

/** Judges a member's shifts that start within a span, both ends included. */
export async function alertOnShiftsStarting(
    context: TxContext,
    membershipId: string,
    { start, end }: Interval,
): Promise<void> {
    const { db, now } = context
    const member = await memberById(db, membershipId)
    // No shift is longer than a day.
    const timeline = await timelineDuring(db, member, { start, end: end + DAY })
    for (const shift of timeline.shifts) {
        // Nobody could have been on time for a shift that they were given after its start.
        if (
            shift.start < start ||
            shift.start > end ||
            (shift.publishedAt ?? Infinity) > shift.start
        )
            continue
        const { status, lateMin } = attendanceAt(shift, timeline, now)
        if (status !== 'late' && status !== 'absent') continue
        // An absence comes about with nobody writing anything.
        context.changed.push(
            [ownerOf(shift.storeId), 'attendance'],
            [member.userId, 'attendance'],
        )
        await notify(context, {
            key: alertKey(shift),
            kind: status,
            userId: (await storeById(db, shift.storeId)).ownerId,
            storeId: shift.storeId,
            params: {
                name: member.listedName,
                shift: shift.name,
                start: shift.start,
                lateMin,
            },
            opens: 'attendance',
            subject: shift.date,
        })
    }
}

/** For a press after a shift's start.  */
export async function alertOnShift(
    context: TxContext,
    shift: Pick<Shift, 'id' | 'membershipId' | 'start'>,
): Promise<void> {
    if (!(await wasNotified(context, alertKey(shift))))
        await alertOnShiftsStarting(context, shift.membershipId, {
            start: shift.start,
            end: shift.start,
        })
}
