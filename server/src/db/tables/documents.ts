import type { DocumentType } from '@staff/core/contract/documents'
import type { Day, Instant } from '@staff/core/time/seoul'
import type { Flag } from '../values'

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

export interface DocumentTables {
    documents: DocumentRow
    documentFiles: { documentId: string; bytes: Uint8Array }
}
