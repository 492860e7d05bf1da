// Tells the owner of late and absent shifts, once for each.
import { attendanceAt } from '@staff/core/attendance/shiftStatus'
import type { Interval } from '@staff/core/time/interval'
import { DAY } from '@staff/core/time/seoul'
import { precompiled } from '../../db/precompiled'
import type { TxContext } from '../../http/context'
import { notify, wasNotified } from '../inbox/notify'
import {
    oneMember,
    sessionsDuring,
    timelinesDuring,
    type MemberTimeline,
    type PublishedShift,
} from '../../queries/timelines'

const findPeople = precompiled((db, args: { membershipId: string }) =>
    db
        .selectFrom('memberships')
        .innerJoin('stores', 'stores.id', 'storeId')
        .select(['memberships.name', 'ownerId'])
        .where('memberships.id', '=', args.membershipId),
)

const alertKey = (shift: PublishedShift): string => `shift:${shift.id}`

async function alertIfDue(
    context: TxContext,
    shift: PublishedShift,
    timeline: MemberTimeline,
): Promise<void> {
    // Nobody could have been on time for a shift that they were given after its start.
    if (shift.publishedAt === null || shift.publishedAt > shift.start) return
    const { status, lateMin } = attendanceAt(shift, timeline, context.now)
    if (status !== 'late' && status !== 'absent') return
    const [people] = await findPeople(context.db, shift)
    if (!people) return
    await notify(context, {
        key: alertKey(shift),
        kind: status,
        userId: people.ownerId,
        storeId: shift.storeId,
        params: {
            name: people.name,
            shift: shift.name,
            start: shift.start,
            lateMin,
        },
        opens: 'attendance',
        subject: shift.date,
    })
}

/** For a press, which has the member's shifts at hand. */
export async function alertOnShift(
    context: TxContext,
    shift: PublishedShift,
    shifts: PublishedShift[],
): Promise<void> {
    if (await wasNotified(context, alertKey(shift))) return
    const member = oneMember(shift.membershipId)
    const sessions = await sessionsDuring(context.db, member, shift)
    await alertIfDue(context, shift, { shifts, sessions })
}

/** Judges a member's shifts that start within a span, both ends included. */
export async function alertOnShiftsStarting(
    context: TxContext,
    membershipId: string,
    { start, end }: Interval,
): Promise<void> {
    const timelines = await timelinesDuring(
        context.db,
        oneMember(membershipId),
        // No shift is longer than a day.
        { start, end: end + DAY },
    )
    for (const timeline of timelines.values())
        for (const shift of timeline.shifts)
            if (start <= shift.start && shift.start <= end)
                await alertIfDue(context, shift, timeline)
}
