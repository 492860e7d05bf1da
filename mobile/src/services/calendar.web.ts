import { MINUTE } from '@staff/core/time/seoul'
import ical from 'ical-generator'
import type { CalendarEntries, CalendarOutcome } from './calendarEntries'
import { shareFile } from './files'

/** A browser cannot reach the calendar, so it downloads a file to import. */
export async function writeToCalendar({
    entries,
    readAt,
}: CalendarEntries): Promise<CalendarOutcome> {
    // An importer replaces an event that has the same id and a lower sequence.
    const sequence = Math.floor(readAt / MINUTE)
    const calendar = ical({
        events: entries.map(({ id, title, start, end }) => ({
            id,
            sequence,
            summary: title,
            start: new Date(start),
            end: new Date(end),
        })),
    })
    await shareFile({
        name: 'shifts.ics',
        type: 'text/calendar',
        bytes: new TextEncoder().encode(calendar.toString()),
    })
    return 'downloaded'
}
