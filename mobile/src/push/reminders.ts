// Neither function rejects: a reminder that the phone refuses must not fail what it follows.
import type { Instant } from '@staff/core/time/seoul'
import { serverNow } from '@/state/connection'
import type { LocalNotification } from './localNotification'
import { showNotification, withdrawNotification } from './notifications'

export interface Reminder extends LocalNotification {
    /** On the server's clock. */
    readonly at: Instant
}

/** Arrives even with the app closed. A time that has passed sets nothing, nor does a browser. */
export async function setReminder({ at, ...note }: Reminder): Promise<void> {
    const wait = at - serverNow()
    if (wait > 0)
        await showNotification(note, Date.now() + wait).catch(() => undefined)
}

export const cancelReminder = (id: string): Promise<void> =>
    withdrawNotification(id).catch(() => undefined)
