import type { Instant } from '@staff/core/time/seoul'

export interface AnnouncementRow {
    id: string
    storeId: string
    title: string
    body: string
    createdAt: Instant
}

export interface AnnouncementTables {
    announcements: AnnouncementRow
}
