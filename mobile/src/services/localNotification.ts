import type { NoticeTarget } from '@staff/core/contract/inbox'

export interface LocalNotification {
    /** A second notification with the same id replaces the first. */
    readonly id: string
    readonly title: string
    readonly body: string
    /** Where a tap leads. Without it, a tap just opens the app. */
    readonly target?: NoticeTarget
}
