// A stand-in for the phone's calendar.
import { beforeEach, jest } from '@jest/globals'

interface StoredEvent {
    readonly title: string
    readonly startDate: Date
    readonly endDate: Date
    readonly notes: string | null
}

interface PhoneCalendar {
    granted: boolean
    writable: boolean
    events: StoredEvent[]
}

const mockCalendar: PhoneCalendar = {
    granted: true,
    writable: true,
    events: [],
}

export const phoneCalendar = mockCalendar

beforeEach(() => {
    Object.assign(mockCalendar, { granted: true, writable: true, events: [] })
})

function mockRemove(event: StoredEvent): Promise<void> {
    mockCalendar.events = mockCalendar.events.filter((kept) => kept !== event)
    return Promise.resolve()
}

const mockOpenCalendar = () => ({
    allowsModifications: mockCalendar.writable,
    createEvent: (event: StoredEvent) =>
        Promise.resolve(mockCalendar.events.push(event)),
    listEvents: (from: Date, to: Date) =>
        Promise.resolve(
            mockCalendar.events
                .filter((event) => event.startDate < to && event.endDate > from)
                .map((event) => ({
                    ...event,
                    startDate: event.startDate.toISOString(),
                    delete: () => mockRemove(event),
                })),
        ),
})

jest.mock('expo-calendar', () => ({
    EntityTypes: { EVENT: 'event' },
    requestCalendarPermissions: () =>
        Promise.resolve({ granted: mockCalendar.granted }),
    getCalendars: () => Promise.resolve([mockOpenCalendar()]),
    getDefaultCalendarSync: () => mockOpenCalendar(),
}))
