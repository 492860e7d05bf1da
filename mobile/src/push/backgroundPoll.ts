import {
    BackgroundTaskResult,
    registerTaskAsync,
    unregisterTaskAsync,
} from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { restoreStores } from '@/state/restoreStores'
import { notificationOf } from './localNotification'
import { fetchNewNotices } from './newNotices'
import { showNotification } from './notifications'

const TASK = 'poll-inbox'
// Android's least. Both systems take it as a hint, and may wait for hours.
const MINUTES_BETWEEN_POLLS = 15

defineTask(TASK, async () => {
    try {
        await restoreStores()
        for (const notice of await fetchNewNotices())
            await showNotification(notificationOf(notice))
        return BackgroundTaskResult.Success
    } catch {
        return BackgroundTaskResult.Failed
    }
})

export const startBackgroundPoll = (): Promise<void> =>
    registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_POLLS })

export const stopBackgroundPoll = (): Promise<void> => unregisterTaskAsync(TASK)
