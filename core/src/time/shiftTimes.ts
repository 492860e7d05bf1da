import { minutesIn, spanOn, type Interval } from './interval'
import { DAY, instantAt, MINUTE, type Day, type TimeOfDay } from './seoul'

/** A shift type, an agreed day, or what a form holds of a shift. */
export interface ShiftTimes {
    readonly start: TimeOfDay
    readonly end: TimeOfDay
    readonly breakMin: number
    readonly breakStart?: TimeOfDay | null
}

/** Time that is meant to be worked: a shift, or an agreed day that stands in for one. */
export interface Slot extends Interval {
    readonly date: Day
    readonly breakMin: number
    readonly breakStart?: TimeOfDay | null
}

export const slotOn = (
    date: Day,
    { start, end, breakMin, breakStart }: ShiftTimes,
): Slot => ({
    date,
    breakMin,
    breakStart: breakMin > 0 ? (breakStart ?? null) : null,
    ...spanOn(date, start, end),
})

/** For questions that have the same answer on every day. */
export const slotOnAnyDay = (times: ShiftTimes): Slot =>
    slotOn('2000-01-01', times)

export const scheduledMinutes = (slot: Slot): number =>
    minutesIn(slot) - slot.breakMin

/** From its stated start, or else in the middle. */
export function breakOf(slot: Slot): Interval {
    const offset = slot.breakStart
        ? (instantAt(slot.date, slot.breakStart) - slot.start + DAY) % DAY
        : Math.floor(scheduledMinutes(slot) / 2) * MINUTE
    const start = slot.start + offset
    return { start, end: start + slot.breakMin * MINUTE }
}

export const breakFits = (slot: Slot): boolean => breakOf(slot).end <= slot.end

/** New times that do not mention the break's start keep the old one, while it still fits. */
export function breakStartAfter(
    times: ShiftTimes,
    before: Pick<ShiftTimes, 'breakStart'>,
): TimeOfDay | null {
    const slot = slotOnAnyDay({
        ...times,
        breakStart:
            times.breakStart === undefined
                ? before.breakStart
                : times.breakStart,
    })
    return breakFits(slot) ? (slot.breakStart ?? null) : null
}
