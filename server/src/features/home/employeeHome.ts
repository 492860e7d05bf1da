import { overdueAt, scheduledEnd } from '@staff/core/attendance/shiftBlock'
import { attendanceAt } from '@staff/core/attendance/shiftStatus'
import type { EmployeeHome, OpenSession } from '@staff/core/contract/home'
import { stateOn } from '@staff/core/staff/employment'
import { byStart } from '@staff/core/time/interval'
import { addDays, DAY, startOfDay, startOfWeek } from '@staff/core/time/seoul'
import { precompiled } from '../../db/precompiled'
import type { Context } from '../../http/context'
import { openSessionOf } from '../../queries/records'
import { shiftsAround, timelinesDuring } from '../../queries/timelines'

const findMemberships = precompiled((db, args: { userId: string }) =>
    db
        .selectFrom('memberships')
        .innerJoin('stores', 'stores.id', 'storeId')
        .select([
            'memberships.id',
            'storeId',
            'joinedAt',
            'leftAt',
            'weekStartDay',
        ])
        .where('userId', '=', args.userId),
)

const findLatestAnnouncement = precompiled((db, args: { storeId: string }) =>
    db
        .selectFrom('announcements')
        .selectAll()
        .where('storeId', '=', args.storeId)
        .orderBy('id', 'desc')
        .limit(1),
)

async function openSession({
    db,
    caller,
}: Context): Promise<OpenSession | null> {
    const open = await openSessionOf(db, caller.id)
    if (!open) return null
    const shifts = await shiftsAround(db, open.membershipId, open.start)
    return {
        ...open,
        flagged: open.inStatus === 'flagged',
        scheduledEnd: scheduledEnd(open.start, shifts),
        overdueAt: overdueAt(open.start, shifts),
    }
}

export async function employeeHome(context: Context): Promise<EmployeeHome> {
    const { db, caller, now, today } = context
    const memberships = await findMemberships(db, { userId: caller.id })
    // A week either way holds this week, whichever day each store starts it on.
    const timelines = await timelinesDuring(
        db,
        { by: 'userId', id: caller.id },
        { start: startOfDay(today) - 7 * DAY, end: now + 7 * DAY },
    )
    const shifts = memberships
        .flatMap(({ id, weekStartDay }) => {
            const timeline = timelines.get(id)
            const first = startOfWeek(today, weekStartDay)
            return (
                timeline?.shifts.map((shift) => ({
                    ...attendanceAt(shift, timeline, now),
                    shift,
                    isThisWeek:
                        first <= shift.date && shift.date < addDays(first, 7),
                })) ?? []
            )
        })
        .toSorted((a, b) => byStart(a.shift, b.shift))

    const announcements = []
    for (const membership of memberships)
        if (stateOn(membership, today) === 'active')
            announcements.push(
                ...(await findLatestAnnouncement(db, membership)),
            )

    return {
        openSession: await openSession(context),
        nextShift: shifts.find(({ shift }) => shift.end > now)?.shift ?? null,
        week: shifts.filter(({ isThisWeek }) => isThisWeek),
        announcement:
            announcements.toSorted((a, b) => b.createdAt - a.createdAt)[0] ??
            null,
    }
}
