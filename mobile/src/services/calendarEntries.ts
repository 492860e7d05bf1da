import type { Interval } from '@staff/core/time/interval'
import type { Instant } from '@staff/core/time/seoul'

export interface CalendarEntry extends Interval {
    readonly id: string
    readonly title: string
}

/** Everything that one source has in a stretch of time. */
export interface CalendarEntries extends Interval {
    /** Tells these entries from the user's own, and from those of their other jobs. */
    readonly source: string
    /** When the schedule was read, on the server's clock. */
    readonly readAt: Instant
    readonly entries: readonly CalendarEntry[]
}

export type CalendarOutcome =
    'written' | 'nothing' | 'downloaded' | 'denied' | 'noCalendar'
