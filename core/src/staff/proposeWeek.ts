import type { AgreedDay } from '../contract/terms'
import { minutesIn } from '../time/interval'
import { startOfWeek, timeOf, weekdayOf, type Day } from '../time/seoul'
import { scheduledMinutes, type Slot } from '../time/shiftTimes'
import { groupBy, sumOf } from '../utils/lists'
import { agreedDayMinutes } from './agreedWeek'

export const WEEKS_FOR_PROPOSAL = 4

/** A day's slots as one, in which the time between them is break. */
function asOneDay(date: Day, slots: readonly Slot[]): AgreedDay {
    const span = {
        start: Math.min(...slots.map(({ start }) => start)),
        end: Math.max(...slots.map(({ end }) => end)),
    }
    return {
        weekday: weekdayOf(date),
        start: timeOf(span.start),
        end: timeOf(span.end),
        breakMin: Math.max(0, minutesIn(span) - sumOf(slots, scheduledMinutes)),
        breakStart: slots.length === 1 ? (slots[0]?.breakStart ?? null) : null,
    }
}

/** The weekdays that were worked in more than half of some weeks, each at its most usual times. */
export function proposeWeek(
    slots: readonly Slot[],
    weekStartDay: number,
): AgreedDay[] {
    const weeks = new Set(
        slots.map(({ date }) => startOfWeek(date, weekStartDay)),
    ).size
    const days = [...groupBy(slots, ({ date }) => date)].map(([date, own]) =>
        asOneDay(date, own),
    )
    return [...groupBy(days, ({ weekday }) => weekday).values()]
        .filter(({ length }) => 2 * length > weeks)
        .flatMap((same) => {
            const variants = [
                ...groupBy(same, (day) => JSON.stringify(day)).values(),
            ]
            variants.sort((a, b) => a.length - b.length)
            return variants.at(-1)?.[0] ?? []
        })
        .filter((day) => agreedDayMinutes(day) > 0)
        .sort((a, b) => a.weekday - b.weekday)
}
