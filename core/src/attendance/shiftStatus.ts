import type { ShiftStatus } from '../contract/attendance'
import { overlaps, type Interval } from '../time/interval'
import { MINUTE, type Instant } from '../time/seoul'
import { countsFor } from './shiftBlock'
import { isAccepted, spanOf, type WorkSession } from './sessions'

export const LATE_AFTER = 5 * MINUTE
export const ABSENT_AFTER = 30 * MINUTE

/** One member's published shifts and their sessions, each in start order. */
export interface Timeline<
    Shift extends Interval = Interval,
    Session extends WorkSession = WorkSession,
> {
    readonly shifts: readonly Shift[]
    readonly sessions: readonly Session[]
}

/** Until its out is accepted a session covers nothing after its run, so a forgotten one hides no absence. */
export const sessionsCovering = <Session extends WorkSession>(
    shift: Interval,
    { shifts, sessions }: Timeline<Interval, Session>,
): Session[] =>
    sessions.filter(
        (session) =>
            session.state !== 'void' &&
            overlaps(spanOf(session), shift) &&
            (isAccepted(session.outStatus) ||
                countsFor(session, shift, shifts)),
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
