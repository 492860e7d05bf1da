import {
    newArrivalFrom,
    overdueAt,
    scheduledEnd,
} from '@staff/core/attendance/shiftBlock'
import { attendanceAt, nextChangeOf } from '@staff/core/attendance/shiftStatus'
import type { EmployeeHome, OpenSession } from '@staff/core/contract/home'
import { stateOn } from '@staff/core/staff/employment'
import { byStart } from '@staff/core/time/interval'
import {
    addDays,
    DAY,
    startOfDay,
    startOfWeek,
    type Instant,
} from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { Context } from '../../http/context'
import { idsOf } from '../../queries/members'
import { openSessionOf } from '../../queries/records'
import {
    slotsAround,
    timelinesDuring,
    type MemberTimeline,
} from '../../queries/timelines'
import {
    clockableAmong,
    findMemberships,
    type ClockableMembership,
} from '../clock/situation'

type Timelines = readonly (readonly [
    ClockableMembership & { readonly weekStartDay: number },
    MemberTimeline,
])[]

async function openSession(
    { db, caller }: Context,
    timelines: Timelines,
): Promise<OpenSession | null> {
    const open = await openSessionOf(db, caller.id)
    const [member] =
        timelines.find(([{ id }]) => id === open?.membershipId) ?? []
    if (!open || !member) return null
    const { slots } = await slotsAround(db, member, open.start)
    const elsewhere = timelines.flatMap(([other, timeline]) =>
        other === member ? [] : timeline.slots,
    )
    return {
        ...open,
        flagged: open.inStatus === 'flagged',
        scheduledEnd: scheduledEnd(open.start, slots),
        overdueAt: overdueAt(open.start, slots),
        newArrivalFrom: newArrivalFrom(open.start, slots, elsewhere),
    }
}

function lastOutOf(
    timelines: Timelines,
    now: Instant,
): EmployeeHome['lastOut'] {
    const last = timelines
        .flatMap(([, { sessions }]) => sessions)
        .filter(({ end }) => end !== null && end > now - DAY)
        .toSorted((a, b) => a.start - b.start)
        .at(-1)
    return last?.outRecordId && last.end
        ? { recordId: last.outRecordId, storeId: last.storeId, time: last.end }
        : null
}

async function latestAnnouncement(
    db: Db,
    storeIds: readonly string[],
): Promise<EmployeeHome['announcement']> {
    const latest = []
    for (const storeId of storeIds)
        latest.push(
            ...(await db
                .selectFrom('announcements')
                .selectAll()
                .where('storeId', '=', storeId)
                .orderBy('id', 'desc')
                .limit(1)
                .execute()),
        )
    return latest.toSorted((a, b) => b.createdAt - a.createdAt)[0] ?? null
}

export async function employeeHome(context: Context): Promise<EmployeeHome> {
    const { db, caller, now, today, scope } = context
    const memberships = await findMemberships(db, { userId: caller.id })
    const isChosen = ({ storeId }: { storeId: string }): boolean =>
        storeId === (scope?.storeId ?? storeId)
    // A week either way holds this week, whichever day each store starts it on.
    const timelines = await timelinesDuring(db, memberships, {
        start: startOfDay(today) - 7 * DAY,
        end: now + 7 * DAY,
    })
    const shifts = timelines
        .flatMap(([{ weekStartDay }, timeline]) => {
            const first = startOfWeek(today, weekStartDay)
            return timeline.shifts.map((shift) => ({
                ...attendanceAt(shift, timeline, now),
                shift,
                // Last night's shift stays while it is under way, even when the week has turned.
                isThisWeek:
                    (first <= shift.date || shift.end > now) &&
                    shift.date < addDays(first, 7),
            }))
        })
        .toSorted((a, b) => byStart(a.shift, b.shift))
    const active = memberships.filter(
        (membership) =>
            isChosen(membership) && stateOn(membership, today) === 'active',
    )
    return {
        openSession: await openSession(context, timelines),
        clockableIds: idsOf(await clockableAmong(context, memberships)),
        lastOut: lastOutOf(timelines, now),
        staleAt: Math.min(
            startOfDay(today) + DAY,
            ...timelines.map(([, timeline]) => nextChangeOf(timeline, now)),
        ),
        nextShift:
            shifts.find(({ shift }) => shift.end > now && isChosen(shift))
                ?.shift ?? null,
        week: shifts.filter(({ isThisWeek }) => isThisWeek),
        announcement: await latestAnnouncement(
            db,
            active.map(({ storeId }) => storeId),
        ),
    }
}
