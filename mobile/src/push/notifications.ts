// Notifications that the phone raises by itself. No push service is involved.
import * as Notifications from 'expo-notifications'
import { i18n } from '@/i18n/i18n'
import { TapTarget, type LocalNotification } from './localNotification'

const channelId = 'notices'

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
    handleNotification: () =>
        Promise.resolve({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
})

/** Asks while the system allows it. Whoever says no still has the list behind the bell. */
export async function askToNotify(): Promise<void> {
    // Android 13 shows its prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t('inbox.title'),
        importance: Notifications.AndroidImportance.HIGH,
    })
    // Android reports `denied` before it has ever asked, so the status cannot decide this.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync()
}

/** Shows it now, or at a time on the device's clock. */
export async function showNotification(
    { id, title, body, target }: LocalNotification,
    date?: number,
): Promise<void> {
    const type = Notifications.SchedulableTriggerInputTypes.DATE
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { ...target } },
        trigger: date === undefined ? { channelId } : { type, date, channelId },
    })
}

export async function withdrawNotification(id: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(id)
    await Notifications.dismissNotificationAsync(id)
}

export async function withdrawAllNotifications(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
}

/** Reports taps, the one that launched the app included. Returns how to stop. */
export function onNotificationTap(
    open: (target: TapTarget) => void,
): () => void {
    function handle(tap: Notifications.NotificationResponse | null): void {
        if (!tap) return
        Notifications.clearLastNotificationResponse()
        const { data } = tap.notification.request.content
        const target = TapTarget.safeParse(data).data
        if (target) open(target)
    }
    handle(Notifications.getLastNotificationResponse())
    const subscription =
        Notifications.addNotificationResponseReceivedListener(handle)
    return () => {
        subscription.remove()
    }
}
