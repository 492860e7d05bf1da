// Which shifts a session is for. `slots` are one member's published shifts and stand-ins, in start order.
import { overlaps, type Interval } from '../time/interval'
import { DAY, dayOf, HOUR, type Day, type Instant } from '../time/seoul'
import type { Slot } from '../time/shiftTimes'
import { isAccepted, sharesMinute, spanOf, type WorkSession } from './sessions'

export const EARLIEST_ARRIVAL = 2 * HOUR
const LONGEST_GAP = 2 * HOUR
/** Someone can be called in early for an afternoon, but an evening is no start of the morning's shift. */
const EARLIEST_CALL_IN = 8 * HOUR
const OVERDUE_AFTER_BLOCK = 4 * HOUR
const OVERDUE_WITHOUT_BLOCK = 12 * HOUR

/** No session is overdue sooner than this. */
export const SOONEST_OVERDUE = OVERDUE_AFTER_BLOCK

/** The shifts that start this far before and after an in decide its link and its block. */
export const BLOCK_LOOKUP = { before: DAY, after: 3 * DAY }

type Times = Pick<WorkSession, 'start' | 'end'>

/** The shift whose start is nearest, among those that start soon or are under way. */
export function linkedShift<Shift extends Interval>(
    time: Instant,
    slots: readonly Shift[],
): Shift | undefined {
    let nearest: Shift | undefined
    for (const slot of slots) {
        if (slot.end <= time || slot.start > time + EARLIEST_ARRIVAL) continue
        if (
            !nearest ||
            Math.abs(slot.start - time) < Math.abs(nearest.start - time)
        )
            nearest = slot
    }
    return nearest
}

/** Its linked shift, else the first that it reaches soon enough, and those that follow closely. */
export function blockOf<Shift extends Interval>(
    session: Times,
    slots: readonly Shift[],
): Shift[] {
    const span = spanOf(session)
    let last =
        linkedShift(span.start, slots) ??
        slots.find(
            (slot) =>
                overlaps(slot, span) &&
                slot.start <= span.start + EARLIEST_CALL_IN,
        )
    if (!last) return []
    const block = [last]
    for (const slot of slots.slice(slots.indexOf(last) + 1)) {
        if (slot.start - last.end > LONGEST_GAP) break
        block.push(slot)
        last = slot
    }
    return block
}

/**
 * Whether a session counts for a shift, for attendance, requests and pay alike. Until its out is
 * accepted it counts for nothing after its block, so a forgotten one hides no absence. It does
 * count for the shift under way at its in, since an in late in one shift can be linked to the next.
 */
export const countsFor = (
    session: WorkSession,
    shift: Interval,
    slots: readonly Interval[],
): boolean =>
    session.state !== 'void' &&
    sharesMinute(spanOf(session), shift) &&
    (isAccepted(session.outStatus) ||
        shift.start <= session.start ||
        blockOf(session, slots).some(({ start }) => start === shift.start))

/** The date of the first shift that it overlaps, or else of its clock-in. */
export const workDayOf = (session: Interval, slots: readonly Slot[]): Day =>
    slots.find((slot) => sharesMinute(session, slot))?.date ??
    dayOf(session.start)

/** When the block of a session that is open since `start` is over. */
export const scheduledEnd = (
    start: Instant,
    slots: readonly Interval[],
): Instant | null => blockOf({ start, end: null }, slots).at(-1)?.end ?? null

export function overdueAt(start: Instant, slots: readonly Interval[]): Instant {
    const end = scheduledEnd(start, slots)
    return end === null
        ? start + OVERDUE_WITHOUT_BLOCK
        : end + OVERDUE_AFTER_BLOCK
}

/** Whether a session that is open since `start` has outlasted any likely work. */
export const isOverdue = (
    start: Instant,
    slots: readonly Interval[],
    now: Instant,
): boolean => now > overdueAt(start, slots)

/** From when a press during an open session more likely means a new arrival. `elsewhere` are the worker's other stores' shifts. */
export function newArrivalFrom(
    start: Instant,
    slots: readonly Interval[],
    elsewhere: readonly Interval[],
): Instant {
    const block = blockOf({ start, end: null }, slots)
    const next = [...slots, ...elsewhere].filter(
        (slot) => slot.start > start && !block.includes(slot),
    )
    // A shift at another store can follow this one closely, and its worker is still here until this one ends.
    const busyUntil = block.at(-1)?.end ?? start
    return Math.min(
        overdueAt(start, slots),
        ...next.map((slot) =>
            Math.max(slot.start - EARLIEST_ARRIVAL, busyUntil),
        ),
    )
}
