import { z } from 'zod'
import { DayField, Id, orBlank, text } from './fields'
import { Done, FileReply, type RouteTable } from './route'

export const MAX_DOCUMENT_MB = 10
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MB * 1024 * 1024
export const MAX_DOCUMENTS_PER_MEMBER = 20
/** What one person can upload in 24 hours. */
export const MAX_UPLOAD_MB_A_DAY = 200
/** What all the stores of one owner can keep. */
export const MAX_DOCUMENT_MB_PER_OWNER = 5000

export const DocumentType = z.enum(['contract', 'health_cert', 'other'])
export type DocumentType = z.infer<typeof DocumentType>

export const DocumentInput = z.object({
    type: DocumentType,
    fileName: text(255),
    /** The last day on which it is valid. */
    expiresOn: orBlank(DayField),
})

export const StaffDocument = z.object({
    id: Id,
    membershipId: Id,
    type: DocumentType,
    fileName: z.string(),
    contentType: z.string(),
    size: z.number(),
    expiresOn: z.string().nullable(),
    expired: z.boolean(),
    /** An expired health certificate whose renewal is on file. */
    renewed: z.boolean(),
    filedByOwner: z.boolean(),
    uploadedAt: z.number(),
    /** Whether the caller may delete it. */
    deletable: z.boolean(),
})
export type StaffDocument = z.infer<typeof StaffDocument>

export const documentRoutes = {
    documents: {
        method: 'GET',
        path: '/members/:membershipId/documents',
        access: 'ownerOrSelf',
        summary: "A member's documents, newest first",
        reply: z.array(StaffDocument),
    },
    uploadDocument: {
        method: 'POST',
        path: '/documents',
        access: 'ownerOrSelf',
        summary: 'Store a photo or a PDF, sent as the raw body',
        uploadLimit: MAX_DOCUMENT_BYTES,
        perMinute: 30,
        input: DocumentInput.extend({
            membershipId: Id,
            fileName: DocumentInput.shape.fileName.default('document'),
        }),
        reply: StaffDocument,
    },
    documentFile: {
        method: 'GET',
        path: '/documents/:documentId/file',
        access: 'ownerOrSelf',
        summary: "Download a document's file",
        reply: FileReply,
    },
    deleteDocument: {
        method: 'DELETE',
        path: '/documents/:documentId',
        access: 'ownerOrSelf',
        summary: 'Delete a document and its file',
        reply: Done,
    },
} as const satisfies RouteTable
