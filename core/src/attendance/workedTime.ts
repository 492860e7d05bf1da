// Turns clock times into minutes. Stubs, estimates and the attendance log all count with this.
import type { Grace } from '../contract/terms'
import { inForceOn } from '../time/dated'
import {
    byStart,
    minutesIn,
    overlapLength,
    type Interval,
} from '../time/interval'
import {
    DAY,
    dropSeconds,
    HOUR,
    MINUTE,
    SEOUL_OFFSET,
    type Day,
    type Instant,
} from '../time/seoul'
import { breakOf, type Slot } from '../time/shiftTimes'
import { sumOf } from '../utils/lists'
import { sharesMinute, type StatedBy } from './sessions'
import { workDayOf } from './shiftBlock'

/** A paid session. */
export interface PaidSession extends Interval {
    readonly startStatedBy?: StatedBy
    readonly endStatedBy?: StatedBy
}

/** Its start and end are the session's, without their seconds. */
export interface WorkedSession<
    Session extends PaidSession = PaidSession,
> extends Interval {
    readonly session: Session
    /** The work day, which decides the week, the month, the wage and holiday work. */
    readonly day: Day
    /** The shifts and stand-ins that it overlaps, earliest first. */
    readonly slots: readonly Slot[]
    /** The minutes of break that came off it. */
    readonly breakMin: number
    /** The minutes around its shifts that the store's grace leaves out. */
    readonly graceMin: number
    readonly workedMin: number
    /** The worked minutes from 22:00 to 06:00. */
    readonly nightMin: number
}

interface Stretch<Session> extends Interval {
    readonly session: Session
    readonly slots: Slot[]
    readonly breaks: Interval[]
}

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
function takeBreak(slot: Slot, stretches: readonly Stretch<unknown>[]): void {
    const window = breakOf(slot)
    let owed = slot.breakMin * MINUTE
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

/** Within the grace a press counts at the shift's edge. Beyond it, every minute counts. */
function countedSpan(
    stretch: Stretch<PaidSession>,
    grace: Grace | undefined,
): Interval {
    const { start, end, session, slots } = stretch
    const [first, last] = [slots[0], slots.at(-1)]
    if (!grace || !first || !last) return stretch
    const isWithin = (gap: number, minutes: number): boolean =>
        gap > 0 && gap <= minutes * MINUTE
    return {
        start:
            !session.startStatedBy &&
            isWithin(first.start - start, grace.graceBeforeMin)
                ? first.start
                : start,
        end:
            !session.endStatedBy &&
            isWithin(end - last.end, grace.graceAfterMin)
                ? last.end
                : end,
    }
}

/**
 * Measures one member's paid sessions against their shifts and stand-ins, earliest first.
 * A session of 0 minutes is left out. Pass every session of a shift together,
 * since the time between them counts as break.
 */
export function measureSessions<Session extends PaidSession>(
    sessions: readonly Session[],
    slots: readonly Slot[],
    graces: readonly Grace[] = [],
): WorkedSession<Session>[] {
    const stretches = sessions
        .map((session): Stretch<Session> => ({
            session,
            start: dropSeconds(session.start),
            end: dropSeconds(session.end),
            slots: [],
            breaks: [],
        }))
        .filter(({ start, end }) => end > start)
        .sort(byStart)
    let first = 0
    for (const slot of [...slots].sort(byStart)) {
        // Both lists are in order, so a shift looks only at the sessions around it.
        while ((stretches[first]?.end ?? Infinity) <= slot.start) first++
        let last = first
        while ((stretches[last]?.start ?? Infinity) < slot.end) last++
        const during = stretches
            .slice(first, last)
            .filter((stretch) => sharesMinute(stretch, slot))
        for (const stretch of during) stretch.slots.push(slot)
        if (slot.breakMin > 0) takeBreak(slot, during)
    }
    return stretches.map((stretch) => {
        const day = workDayOf(stretch, stretch.slots)
        const counted = countedSpan(stretch, inForceOn(graces, day))
        const breakMin = sumOf(stretch.breaks, minutesIn)
        return {
            session: stretch.session,
            start: stretch.start,
            end: stretch.end,
            day,
            slots: stretch.slots,
            breakMin,
            graceMin: minutesIn(stretch) - minutesIn(counted),
            workedMin: minutesIn(counted) - breakMin,
            nightMin:
                nightMinutesIn(counted) - sumOf(stretch.breaks, nightMinutesIn),
        }
    })
}
