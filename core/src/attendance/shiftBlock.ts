// Which shifts a session is for. `shifts` are always one member's published ones, in start order.
import { overlaps, type Interval } from '../time/interval'
import { DAY, HOUR, type Instant } from '../time/seoul'
import { spanOf, type WorkSession } from './sessions'

const EARLIEST_ARRIVAL = 2 * HOUR
const LONGEST_GAP = 2 * HOUR
const OVERDUE_AFTER_BLOCK = 4 * HOUR
const OVERDUE_WITHOUT_BLOCK = 16 * HOUR

/** The shifts that start this far before and after an in decide its link and its run. */
export const BLOCK_LOOKUP = { before: DAY, after: 3 * DAY }

/** The shift whose start is nearest, among those that start soon or are under way. */
export function linkedShift<Shift extends Interval>(
    time: Instant,
    shifts: readonly Shift[],
): Shift | undefined {
    let nearest: Shift | undefined
    for (const shift of shifts) {
        if (shift.end <= time || shift.start > time + EARLIEST_ARRIVAL) continue
        if (
            !nearest ||
            Math.abs(shift.start - time) < Math.abs(nearest.start - time)
        )
            nearest = shift
    }
    return nearest
}

/** Its linked shift, else the first that it overlaps, and those that follow closely. */
export function blockOf<Shift extends Interval>(
    session: Pick<WorkSession, 'start' | 'end'>,
    shifts: readonly Shift[],
): Shift[] {
    const { start, end } = spanOf(session)
    // A session that was already overdue is not redeemed by tomorrow's shift.
    const reach = { start, end: Math.min(end, start + OVERDUE_WITHOUT_BLOCK) }
    let last =
        linkedShift(start, shifts) ??
        shifts.find((shift) => overlaps(shift, reach))
    if (!last) return []
    const run = [last]
    for (const shift of shifts.slice(shifts.indexOf(last) + 1)) {
        if (shift.start - last.end > LONGEST_GAP) break
        run.push(shift)
        last = shift
    }
    return run
}

/**
 * Whether a session with no trusted out counts for a shift that it overlaps: one of its run, or
 * the one under way at its in, since an in late in one shift can be linked to the next.
 */
export const countsFor = (
    session: Pick<WorkSession, 'start' | 'end'>,
    shift: Interval,
    shifts: readonly Interval[],
): boolean =>
    shift.start <= session.start || blockOf(session, shifts).includes(shift)

/** When the run of a session that is open since `start` is over. */
export const scheduledEnd = (
    start: Instant,
    shifts: readonly Interval[],
): Instant | null => blockOf({ start, end: null }, shifts).at(-1)?.end ?? null

export function overdueAt(
    start: Instant,
    shifts: readonly Interval[],
): Instant {
    const end = scheduledEnd(start, shifts)
    return end === null
        ? start + OVERDUE_WITHOUT_BLOCK
        : end + OVERDUE_AFTER_BLOCK
}

/** Whether a session that is open since `start` has outlasted any likely work. */
export const isOverdue = (
    start: Instant,
    shifts: readonly Interval[],
    now: Instant,
): boolean => now > overdueAt(start, shifts)
