import type { Day, Instant } from '@staff/core/time/seoul'

export interface SalesEntryRow {
    storeId: string
    date: Day
    gross: number
    refunds: number
    card: number
    cash: number
}

export interface AnnouncementRow {
    id: string
    storeId: string
    title: string
    body: string
    createdAt: Instant
}

export interface DocumentRow {
    id: string
    membershipId: string
    type: 'contract' | 'health_cert' | 'other'
    fileName: string
    contentType: string
    size: number
    expiresOn: Day | null
    uploadedAt: Instant
}

export interface OfficeTables {
    salesEntries: SalesEntryRow
    announcements: AnnouncementRow
    documents: DocumentRow
    documentFiles: { documentId: string; bytes: Uint8Array }
}
