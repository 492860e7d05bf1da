import type { ShiftStatus } from '../contract/attendance'
import type { Interval } from '../time/interval'
import { MINUTE, type Instant } from '../time/seoul'
import type { Slot } from '../time/shiftTimes'
import type { WorkSession } from './sessions'
import { blockOf, countsFor, overdueAt } from './shiftBlock'

export const LATE_AFTER = 5 * MINUTE
export const ABSENT_AFTER = 30 * MINUTE

/** One member's published shifts and their sessions, each in start order. */
export interface Timeline<
    Shift extends Interval = Interval,
    Session extends WorkSession = WorkSession,
> {
    readonly shifts: readonly Shift[]
    /** The shifts with the agreed days that stand in for one. */
    readonly slots: readonly Slot[]
    readonly sessions: readonly Session[]
}

export const sessionsCovering = <Session extends WorkSession>(
    shift: Interval,
    { slots, sessions }: Timeline<Interval, Session>,
): Session[] => sessions.filter((session) => countsFor(session, shift, slots))

/** A later shift of an open session's block has no clock-in until it begins. */
export const isClockedInFor = (
    shift: Interval,
    timeline: Timeline,
    now: Instant,
): boolean =>
    sessionsCovering(shift, timeline).some(
        (session) =>
            shift.start <= now ||
            blockOf(session, timeline.slots)[0]?.start === shift.start,
    )

/** The next instant at which a status changes with nobody doing anything. */
export const nextChangeOf = (
    { shifts, slots, sessions }: Timeline,
    now: Instant,
): Instant =>
    Math.min(
        ...[
            ...shifts.flatMap(({ start, end }) => [
                start,
                start + ABSENT_AFTER,
                end,
            ]),
            ...sessions.flatMap(({ start, state }) =>
                state === 'open' ? overdueAt(start, slots) + 1 : [],
            ),
        ].filter((instant) => instant > now),
    )

export interface Attendance {
    readonly status: ShiftStatus
    readonly arrival: Instant | null
    readonly lateMin: number
}

/** `shift` is one of the timeline's own. */
export function attendanceAt(
    shift: Interval,
    timeline: Timeline,
    now: Instant,
): Attendance {
    const arrival = sessionsCovering(shift, timeline)[0]?.start ?? null
    if (now < shift.start) return { status: 'pending', arrival, lateMin: 0 }
    if (arrival === null) {
        const isAbsent = now - shift.start >= ABSENT_AFTER
        return { status: isAbsent ? 'absent' : 'pending', arrival, lateMin: 0 }
    }
    const delay = arrival - shift.start
    return delay > LATE_AFTER
        ? { status: 'late', arrival, lateMin: Math.floor(delay / MINUTE) }
        : { status: 'onTime', arrival, lateMin: 0 }
}
