import { MINUTE } from '@staff/core/time/seoul'
import type { CalendarEntries, CalendarOutcome } from './calendarEntries'
import { shareFile } from './files'

/** A browser cannot reach the calendar, so it downloads a file to import. */
export async function writeToCalendar({
    entries,
    readAt,
}: CalendarEntries): Promise<CalendarOutcome> {
    if (entries.length === 0) return 'nothing'
    // An importer replaces an event that has the same id and a lower sequence.
    const sequence = Math.floor(readAt / MINUTE)
    // Loaded only here, so that the first visit does without it.
    const { default: ical } = await import('ical-generator')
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
        // RFC 5545 ends the last line too, and the library does not.
        bytes: new TextEncoder().encode(`${calendar.toString()}\r\n`),
    })
    return 'downloaded'
}
