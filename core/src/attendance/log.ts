// One member's lines of the attendance log. The minutes are payroll's own.
import type {
    DayTotals,
    LogDay,
    LogEntry,
    ShiftStatus,
} from '../contract/attendance'
import type { Shift } from '../contract/schedule'
import type { Grace } from '../contract/terms'
import { dayOf, type Day, type Instant } from '../time/seoul'
import type { WorkSession } from './sessions'
import { blockOf, isOverdue } from './shiftBlock'
import { attendanceAt, type Attendance, type Timeline } from './shiftStatus'
import { measureSessions, type PaidSession } from './workedTime'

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

export function logLines<
    Session extends WorkSession & Omit<PaidSession, 'end'>,
>(
    timeline: Timeline<Shift, Session>,
    graces: readonly Grace[],
    now: Instant,
): LogLines<Session> {
    const shifts = timeline.shifts.map((shift) => ({
        shift,
        ...attendanceAt(shift, timeline, now),
    }))
    const paid = timeline.sessions.flatMap((source) =>
        source.state === 'paid' && source.end !== null
            ? [
                  {
                      source,
                      start: source.start,
                      end: source.end,
                      startStatedBy: source.startStatedBy,
                      endStatedBy: source.endStatedBy,
                  },
              ]
            : [],
    )
    const measures = new Map(
        measureSessions(paid, timeline.slots, graces).map((measure) => [
            measure.session.source,
            measure,
        ]),
    )
    const sessions = timeline.sessions.map((session) => {
        const { start, end, state } = session
        const measure = measures.get(session)
        const block = blockOf({ start, end: end ?? now }, timeline.slots)
        const shift = timeline.shifts.find((each) => block.includes(each))
        const lateShift = shifts.find(
            ({ status, arrival }) => status === 'late' && arrival === start,
        )
        return {
            session,
            date: measure?.day ?? block[0]?.date ?? dayOf(start),
            shift: shift ?? null,
            overdue: state === 'open' && isOverdue(start, timeline.slots, now),
            lateMin: lateShift?.lateMin ?? 0,
            workedMin: measure?.workedMin ?? 0,
            breakMin: measure?.breakMin ?? 0,
        }
    })
    return { sessions, shifts }
}

export function totalsOf({
    date,
    workedMin,
    entries,
    shifts,
}: LogDay): DayTotals {
    const count = (status: ShiftStatus): number =>
        shifts.filter((shift) => shift.status === status).length
    return {
        date,
        workedMin,
        sessions: entries.filter(({ state }) => state !== null).length,
        late: count('late'),
        absent: count('absent'),
        flagged: entries
            .flatMap((entry) => [entry.in, entry.out])
            .filter((record) => record?.status === 'flagged').length,
    }
}
