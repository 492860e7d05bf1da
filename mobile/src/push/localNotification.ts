import { NoticeTarget, type Notice } from '@staff/core/contract/inbox'

export interface LocalNotification {
    /** A second notification with the same id replaces the first. */
    readonly id: string
    readonly title: string
    readonly body: string
    /** Where a tap leads. Without it, a tap just opens the app. */
    readonly target?: NoticeTarget
}

export const notificationOf = (notice: Notice): LocalNotification => ({
    id: notice.id,
    title: notice.title,
    body: notice.body,
    target: NoticeTarget.parse(notice),
})
