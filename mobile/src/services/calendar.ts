import {
    EntityTypes,
    getCalendars,
    getDefaultCalendarSync,
    requestCalendarPermissions,
    type ExpoCalendar,
} from 'expo-calendar'
import { Platform } from 'react-native'
import type { CalendarEntries, CalendarOutcome } from './calendarEntries'

const mainCalendar = (writable: ExpoCalendar[]): ExpoCalendar | undefined =>
    Platform.OS === 'ios' && writable.length > 0
        ? getDefaultCalendarSync()
        : (writable.find(({ isPrimary }) => isPrimary) ?? writable[0])

/** Replaces what was written before for this source and stretch of time. */
export async function writeToCalendar({
    source,
    start,
    end,
    entries,
}: CalendarEntries): Promise<CalendarOutcome> {
    if (!(await requestCalendarPermissions()).granted) return 'denied'
    // Android lists no events of a hidden calendar, so ours could not be found there again.
    const writable = (await getCalendars(EntityTypes.EVENT)).filter(
        ({ allowsModifications, isVisible }) =>
            allowsModifications && isVisible !== false,
    )
    const target = mainCalendar(writable)
    if (!target) return 'noCalendar'

    // Kept in the event itself, so that it is still found after a reinstall or on a new phone.
    const tag = `part-time-staff:${source}`
    for (const calendar of writable) {
        const events = await calendar.listEvents(new Date(start), new Date(end))
        // The list includes a night shift that began before the stretch, which is not written again.
        const ours = events.filter(
            ({ notes, startDate }) =>
                (notes as string | null)?.includes(tag) &&
                new Date(startDate).getTime() >= start,
        )
        for (const event of ours) await event.delete()
    }
    for (const entry of entries) {
        await target.createEvent({
            title: entry.title,
            startDate: new Date(entry.start),
            endDate: new Date(entry.end),
            timeZone: 'Asia/Seoul',
            notes: tag,
        })
    }
    return 'written'
}
