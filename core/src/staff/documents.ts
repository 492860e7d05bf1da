import type { DocumentType, StaffDocument } from '../contract/documents'
import type { Day } from '../time/seoul'
import type { Employment } from './employment'

interface Filed {
    readonly type: DocumentType
    readonly expiresOn: Day | null
}

export const hasExpired = (
    { expiresOn }: Pick<Filed, 'expiresOn'>,
    today: Day,
): boolean => expiresOn !== null && expiresOn < today

/** Only a certificate with a date shows that it is valid. */
export const hasValidHealthCert = (
    documents: readonly Filed[],
    today: Day,
): boolean =>
    documents.some(
        ({ type, expiresOn }) =>
            type === 'health_cert' && expiresOn !== null && expiresOn >= today,
    )

/** Only a renewal ends the warning: deleting the expired certificate does not. */
export const needsNewHealthCert = (
    documents: readonly Filed[],
    deletedExpired: boolean,
    today: Day,
): boolean =>
    !hasValidHealthCert(documents, today) &&
    (deletedExpired ||
        documents.some(
            (document) =>
                document.type === 'health_cert' && hasExpired(document, today),
        ))

/** The store must keep its contracts, and a leaver's upload may be its only copy. */
export const employeeMayDelete = (
    { type, filedByOwner }: Pick<StaffDocument, 'type' | 'filedByOwner'>,
    { leftAt }: Employment,
): boolean => !filedByOwner && (type !== 'contract' || leftAt === null)
