// One member's lines of the attendance log. The minutes are payroll's own.
import type { LogEntry } from '../contract/attendance'
import type { Shift } from '../contract/schedule'
import { measureSessions } from './workedTime'
import { dayOf, type Day, type Instant } from '../time/seoul'
import { isOverdue, blockOf } from './shiftBlock'
import type { WorkSession } from './sessions'
import { attendanceAt, type Attendance, type Timeline } from './shiftStatus'

export interface SessionLine<Session> extends Pick<
    LogEntry,
    'shift' | 'overdue' | 'lateMin' | 'workedMin' | 'breakMin'
> {
    readonly session: Session
    readonly date: Day
}

export interface LogLines<Session> {
    readonly sessions: SessionLine<Session>[]
    readonly shifts: (Attendance & { readonly shift: Shift })[]
}

export function logLines<Session extends WorkSession>(
    timeline: Timeline<Shift, Session>,
    now: Instant,
): LogLines<Session> {
    const shifts = timeline.shifts.map((shift) => ({
        shift,
        ...attendanceAt(shift, timeline, now),
    }))
    const paid = timeline.sessions.flatMap((source) =>
        source.state === 'paid' && source.end !== null
            ? [{ source, start: source.start, end: source.end }]
            : [],
    )
    const measures = new Map(
        measureSessions(paid, timeline.shifts).map((measure) => [
            measure.session.source,
            measure,
        ]),
    )
    const sessions = timeline.sessions.map((session) => {
        const { start, end, state } = session
        const measure = measures.get(session)
        const [shift] = blockOf({ start, end: end ?? now }, timeline.shifts)
        const lateShift = shifts.find(
            ({ status, arrival }) => status === 'late' && arrival === start,
        )
        return {
            session,
            date: measure?.day ?? shift?.date ?? dayOf(start),
            shift: shift ?? null,
            overdue: state === 'open' && isOverdue(start, timeline.shifts, now),
            lateMin: lateShift?.lateMin ?? 0,
            workedMin: measure?.workedMin ?? 0,
            breakMin: measure?.breakMin ?? 0,
        }
    })
    return { sessions, shifts }
}
