import type { DocumentType } from '@staff/core/contract/documents'
import type { Day, Instant } from '@staff/core/time/seoul'
import type { Flag } from '../values'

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
    type: DocumentType
    fileName: string
    contentType: string
    size: number
    expiresOn: Day | null
    uploadedAt: Instant
    filedByOwner: Flag
}

export interface OfficeTables {
    salesEntries: SalesEntryRow
    announcements: AnnouncementRow
    documents: DocumentRow
    documentFiles: { documentId: string; bytes: Uint8Array }
}
