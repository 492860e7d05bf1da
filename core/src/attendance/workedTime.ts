// Turns clock times into minutes. Stubs, estimates and the attendance log all count with this.
import {
    byStart,
    minutesIn,
    overlapLength,
    overlaps,
    type Interval,
} from '../time/interval'
import {
    DAY,
    dayOf,
    dropSeconds,
    HOUR,
    MINUTE,
    SEOUL_OFFSET,
    type Day,
    type Instant,
} from '../time/seoul'
import { sumOf } from '../utils/lists'

/** A published shift. */
export interface ScheduledShift extends Interval {
    readonly date: Day
    readonly breakMin: number
}

/** Its start and end are the session's, without their seconds. */
export interface WorkedSession<
    Session extends Interval = Interval,
> extends Interval {
    readonly session: Session
    /** The work day, which decides the week, the month, the wage and holiday work. */
    readonly day: Day
    /** The shifts that it overlaps, earliest first. */
    readonly shifts: readonly ScheduledShift[]
    /** The minutes of break that came off it. */
    readonly breakMin: number
    readonly workedMin: number
    /** The worked minutes from 22:00 to 06:00. */
    readonly nightMin: number
}

interface Stretch<Session> extends Interval {
    readonly session: Session
    readonly shifts: ScheduledShift[]
    readonly breaks: Interval[]
}

export const scheduledMinutes = (shift: ScheduledShift): number =>
    minutesIn(shift) - shift.breakMin

const NIGHT_START = 22 * HOUR
const NIGHT_LENGTH = 8 * HOUR

/** All night time from the epoch to an instant, so that a span's is a subtraction. */
function nightBefore(instant: Instant): number {
    const sinceFirstNight = instant + SEOUL_OFFSET - NIGHT_START
    return (
        Math.floor(sinceFirstNight / DAY) * NIGHT_LENGTH +
        Math.min(sinceFirstNight % DAY, NIGHT_LENGTH)
    )
}

const nightMinutesIn = ({ start, end }: Interval): number =>
    (nightBefore(end) - nightBefore(start)) / MINUTE

/** Takes what is still owed of a shift's break from the sessions that overlap it, given in order. */
function takeBreak(
    shift: ScheduledShift,
    stretches: readonly Stretch<unknown>[],
): void {
    const opens = shift.start + Math.floor(scheduledMinutes(shift) / 2) * MINUTE
    const window = { start: opens, end: opens + shift.breakMin * MINUTE }
    let owed = shift.breakMin * MINUTE
    let lastOut: Instant | undefined
    for (const { start, end } of stretches) {
        owed -= start - (lastOut ?? start)
        lastOut = end
    }
    for (const stretch of stretches) {
        const length = Math.min(owed, overlapLength(stretch, window))
        if (length <= 0) continue
        const start = Math.max(stretch.start, window.start)
        stretch.breaks.push({ start, end: start + length })
        owed -= length
    }
}

/**
 * Measures one member's paid sessions against their published shifts, earliest first.
 * A session of 0 minutes is left out. Pass every session of a shift together,
 * since the time between them counts as break.
 */
export function measureSessions<Session extends Interval>(
    sessions: readonly Session[],
    shifts: readonly ScheduledShift[],
): WorkedSession<Session>[] {
    const stretches = sessions
        .map((session): Stretch<Session> => ({
            session,
            start: dropSeconds(session.start),
            end: dropSeconds(session.end),
            shifts: [],
            breaks: [],
        }))
        .filter(({ start, end }) => end > start)
        .sort(byStart)
    let first = 0
    for (const shift of [...shifts].sort(byStart)) {
        // Both lists are in order, so a shift looks only at the sessions around it.
        while ((stretches[first]?.end ?? Infinity) <= shift.start) first++
        let last = first
        while ((stretches[last]?.start ?? Infinity) < shift.end) last++
        const during = stretches
            .slice(first, last)
            .filter((stretch) => overlaps(stretch, shift))
        for (const stretch of during) stretch.shifts.push(shift)
        if (shift.breakMin > 0) takeBreak(shift, during)
    }
    return stretches.map((stretch) => {
        const breakMin = sumOf(stretch.breaks, minutesIn)
        return {
            session: stretch.session,
            start: stretch.start,
            end: stretch.end,
            day: stretch.shifts[0]?.date ?? dayOf(stretch.start),
            shifts: stretch.shifts,
            breakMin,
            workedMin: minutesIn(stretch) - breakMin,
            nightMin:
                nightMinutesIn(stretch) - sumOf(stretch.breaks, nightMinutesIn),
        }
    })
}
