// Stand-ins for the device modules behind notifications, sign-in, invitations and updates.
import { beforeEach, jest } from '@jest/globals'
import type { NotificationContentInput } from 'expo-notifications'

interface Raised extends NotificationContentInput {
    /** When it falls due, on the device's clock; absent for one shown at once. */
    readonly date?: number
}

interface Tray {
    /** Shown and scheduled notifications, by id. */
    notifications: Map<string, Raised>
    granted: boolean
    lastTap: object | null
    onTap: ((tap: object) => void) | null
}

const emptyTray = (): Tray => ({
    notifications: new Map(),
    granted: false,
    lastTap: null,
    onTap: null,
})

const mockTray = emptyTray()

export const tray = mockTray

beforeEach(() => {
    Object.assign(mockTray, emptyTray())
})

jest.mock('expo-notifications', () => {
    const withdraw = (id: string) =>
        Promise.resolve(mockTray.notifications.delete(id))
    const withdrawAll = () => {
        mockTray.notifications.clear()
        return Promise.resolve()
    }
    return {
        AndroidImportance: { HIGH: 6 },
        SchedulableTriggerInputTypes: { DATE: 'date' },
        setNotificationHandler: () => undefined,
        setNotificationChannelAsync: () => Promise.resolve(null),
        getPermissionsAsync: () =>
            Promise.resolve({ granted: mockTray.granted, canAskAgain: true }),
        requestPermissionsAsync: () => {
            mockTray.granted = true
            return Promise.resolve({ granted: true })
        },
        scheduleNotificationAsync: (request: {
            identifier: string
            content: NotificationContentInput
            trigger: { date?: number }
        }) => {
            const { identifier, content, trigger } = request
            mockTray.notifications.set(identifier, {
                ...content,
                date: trigger.date,
            })
            return Promise.resolve(identifier)
        },
        cancelScheduledNotificationAsync: withdraw,
        dismissNotificationAsync: withdraw,
        cancelAllScheduledNotificationsAsync: withdrawAll,
        dismissAllNotificationsAsync: withdrawAll,
        getLastNotificationResponse: () => mockTray.lastTap,
        clearLastNotificationResponse: () => (mockTray.lastTap = null),
        addNotificationResponseReceivedListener: (listener: Tray['onTap']) => {
            mockTray.onTap = listener
            return { remove: () => (mockTray.onTap = null) }
        },
    }
})
