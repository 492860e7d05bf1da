import type { Interval } from '@staff/core/time/interval'

export interface CalendarEntry extends Interval {
    readonly id: string
    readonly title: string
}

/** Everything that one source has in a stretch of time. */
export interface CalendarEntries extends Interval {
    /** Tells these entries from the user's own, and from those of their other jobs. */
    readonly source: string
    readonly entries: readonly CalendarEntry[]
}

export type CalendarOutcome = 'written' | 'downloaded' | 'denied' | 'noCalendar'
