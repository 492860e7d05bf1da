// Stand-ins for the device modules behind notifications, sign-in, invitations and updates.
import { beforeEach, jest } from '@jest/globals'
import type { NotificationContentInput } from 'expo-notifications'
import { createLocalPush } from '@/push/localPush'
import type { PushPort } from '@/push/PushPort'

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

interface Phone {
    /** Which PushPort the app gets. */
    push: 'local' | 'polling'
    backgroundTasks: Set<string>
    installReferrer: string
    clipboard: string
    /** Stands for the system's browser: given a page, it ends at a link to the app, or is closed. */
    browse: (url: string) => Promise<string | null>
    /** KakaoTalk's answer; null when it is not installed. */
    kakaoTalk: (() => Promise<{ accessToken: string }>) | null
    update: 'none' | 'unreachable' | 'published' | 'downloaded' | 'running'
}

const newPhone = (): Phone => ({
    push: 'local',
    backgroundTasks: new Set(),
    installReferrer: 'utm_source=google-play&utm_medium=organic',
    clipboard: '',
    browse: () => Promise.resolve(null),
    kakaoTalk: null,
    update: 'none',
})

const mockPhone = newPhone()
const mockLocalPush = createLocalPush()
const mockDefinedTasks = new Map<string, () => Promise<unknown>>()

export const phone = mockPhone
export const localPush = mockLocalPush

/** What the system does now and then while the app is closed. */
export async function runBackgroundTasks(): Promise<void> {
    for (const name of mockPhone.backgroundTasks)
        await mockDefinedTasks.get(name)?.()
}

beforeEach(() => {
    Object.assign(mockTray, emptyTray())
    Object.assign(mockPhone, newPhone())
})

jest.mock('@/push/push', () => ({
    get push() {
        return mockPhone.push === 'local'
            ? mockLocalPush
            : jest.requireActual<{ push: PushPort }>('@/push/push').push
    },
}))
jest.mock('expo-task-manager', () => ({
    defineTask: (name: string, task: () => Promise<unknown>) =>
        mockDefinedTasks.set(name, task),
}))
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: (name: string) =>
        Promise.resolve(mockPhone.backgroundTasks.add(name)),
    unregisterTaskAsync: (name: string) =>
        Promise.resolve(mockPhone.backgroundTasks.delete(name)),
}))
jest.mock('expo-application', () => ({
    ...jest.requireActual<object>('expo-application'),
    getInstallReferrerAsync: () => Promise.resolve(mockPhone.installReferrer),
}))
jest.mock('expo-clipboard', () => ({
    getStringAsync: () => Promise.resolve(mockPhone.clipboard),
    setStringAsync: (text: string) => {
        mockPhone.clipboard = text
        return Promise.resolve(true)
    },
}))
jest.mock('expo-web-browser', () => ({
    openAuthSessionAsync: async (page: string) => {
        const url = await mockPhone.browse(page)
        return url ? { type: 'success', url } : { type: 'dismiss' }
    },
}))
jest.mock('@/services/kakaoSdk', () => ({
    loadKakaoSdk: () =>
        Promise.resolve({
            isKakaoTalkLoginAvailable: () =>
                Promise.resolve(mockPhone.kakaoTalk !== null),
            login: mockPhone.kakaoTalk,
        }),
}))
jest.mock('expo-updates', () => ({
    isEnabled: true,
    checkForUpdateAsync: () =>
        mockPhone.update === 'unreachable'
            ? Promise.reject(new Error('Failed to check for update'))
            : Promise.resolve({
                  isAvailable: mockPhone.update === 'published',
              }),
    fetchUpdateAsync: () => {
        mockPhone.update = 'downloaded'
        return Promise.resolve({ isNew: true })
    },
    reloadAsync: () => {
        mockPhone.update = 'running'
        return Promise.resolve()
    },
}))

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
