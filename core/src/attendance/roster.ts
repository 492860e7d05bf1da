import type { RosterEntry } from '../contract/home'
import type { Shift } from '../contract/schedule'
import type { Interval } from '../time/interval'
import { dayOf, MINUTE, type Instant } from '../time/seoul'
import type { WorkSession } from './sessions'
import { blockOf, isOverdue, linkedShift } from './shiftBlock'
import { attendanceAt, sessionsCovering, type Timeline } from './shiftStatus'

export type RosterLine = Omit<RosterEntry, 'membershipId' | 'storeId' | 'name'>

/** The shift of its run that an open session has reached; none for unscheduled work. */
const shiftReached = (
    open: WorkSession,
    shifts: readonly Shift[],
    now: Instant,
): Shift | undefined =>
    blockOf(open, shifts)
        .filter((shift) => shift.start <= now)
        .pop() ?? linkedShift(open.start, shifts)

export const minutesOverdue = (shift: Interval, now: Instant): number =>
    Math.max(0, Math.floor((now - shift.start) / MINUTE))

function shiftLine(
    shift: Shift,
    timeline: Timeline<Shift>,
    now: Instant,
    isBeingWorked: boolean,
): Omit<RosterLine, 'overlong'> {
    const { status, arrival, lateMin } = attendanceAt(shift, timeline, now)
    const line = { shift, arrival, lateMin, leftAt: null }
    if (isBeingWorked)
        return { ...line, state: status === 'late' ? 'late' : 'working' }
    if (status === 'absent') return { ...line, state: 'absent' }
    if (status === 'pending') {
        return {
            ...line,
            state: 'notStarted',
            arrival: null,
            lateMin: minutesOverdue(shift, now),
        }
    }
    const leftAt = sessionsCovering(shift, timeline).at(-1)?.end ?? null
    return { ...line, state: 'done', leftAt }
}

/** One member's part of today's roster, with last night's shift while it still runs. */
export function rosterLines(
    timeline: Timeline<Shift>,
    now: Instant,
): RosterLine[] {
    const { shifts, sessions } = timeline
    const today = dayOf(now)
    const open = sessions.find((session) => session.state === 'open')
    const current = open && shiftReached(open, shifts, now)
    const overlong =
        open !== undefined && isOverdue(open.start, timeline.slots, now)

    const scheduled = shifts
        .filter(
            (shift) =>
                shift.date === today ||
                shift === current ||
                (shift.start <= now && now < shift.end),
        )
        .map((shift) => ({
            ...shiftLine(shift, timeline, now, shift === current),
            overlong: overlong && shift === current,
        }))
    const unscheduled = sessions
        .filter((session) =>
            session === open
                ? !current
                : session.state !== 'void' &&
                  dayOf(session.start) === today &&
                  blockOf(session, shifts).length === 0,
        )
        .map((session): RosterLine => ({
            shift: null,
            state: session === open ? 'working' : 'done',
            arrival: session.start,
            leftAt: session.end,
            lateMin: 0,
            overlong: overlong && session === open,
        }))
    return [...scheduled, ...unscheduled]
}

/** Someone who forgot to clock out is not at work. Someone who came late counts as late all day. */
export function rosterCounts(
    roster: readonly RosterLine[],
): Record<'working' | 'late' | 'absent', number> {
    const arrived = roster.filter(
        ({ arrival, overlong }) => arrival !== null && !overlong,
    )
    return {
        working: arrived.filter(({ state }) => state !== 'done').length,
        late: arrived.filter(({ lateMin }) => lateMin > 0).length,
        absent: roster.filter(({ state }) => state === 'absent').length,
    }
}
