import { Id } from '@staff/core/contract/fields'
import { NoticeTarget, type Notice } from '@staff/core/contract/inbox'
import type { z } from 'zod'

/** An earlier release's notifications carry no id. */
export const TapTarget = NoticeTarget.extend({ id: Id.optional() })
export type TapTarget = z.infer<typeof TapTarget>

export interface LocalNotification {
    /** A second notification with the same id replaces the first. */
    readonly id: string
    readonly title: string
    readonly body: string
    /** Where a tap leads. Without it, a tap just opens the app. */
    readonly target?: TapTarget
}

export const notificationOf = (notice: Notice): LocalNotification => ({
    id: notice.id,
    title: notice.title,
    body: notice.body,
    target: TapTarget.parse(notice),
})
