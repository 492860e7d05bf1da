import {
    MAX_DOCUMENTS_PER_MEMBER,
    type documentRoutes,
    type StaffDocument,
} from '@staff/core/contract/documents'
import type { Db } from '../../db/database'
import type { DocumentRow } from '../../db/tables/documents'
import { flag, newId } from '../../db/values'
import type { Context, Handlers } from '../../http/context'
import { notFound, Refusal } from '../../http/refusal'
import { activatedMember } from '../../queries/members'
import { hasExpired } from './expiry'
import { identifyFile } from './identify'

const documentsOf = (db: Db, membershipId: string): Promise<DocumentRow[]> =>
    db
        .selectFrom('documents')
        .selectAll()
        .where('membershipId', '=', membershipId)
        .orderBy('id', 'desc')
        .execute()

/** The store must keep its contracts, so an employee cannot remove the owner's copy. */
const mayDelete = (document: DocumentRow, { scope }: Context): boolean =>
    scope?.isOwner === true || !document.filedByOwner

const present = (document: DocumentRow, context: Context): StaffDocument => ({
    ...document,
    expired: hasExpired(document, context.today),
    deletable: mayDelete(document, context),
})

export const documentHandlers: Handlers<typeof documentRoutes> = {
    documents: async ({ membershipId }, context) =>
        (await documentsOf(context.db, membershipId)).map((document) =>
            present(document, context),
        ),

    uploadDocument: async (
        { membershipId, type, expiresOn, fileName },
        context,
    ) => {
        const { db, now, scope, request } = context
        await activatedMember(db, membershipId)
        const file = identifyFile(request.body, fileName)
        const limit = MAX_DOCUMENTS_PER_MEMBER
        if ((await documentsOf(db, membershipId)).length >= limit)
            throw new Refusal(409, 'tooManyDocuments', { limit })
        const document: DocumentRow = {
            id: newId(),
            membershipId,
            type,
            fileName: file.name,
            contentType: file.type,
            size: file.bytes.length,
            expiresOn,
            uploadedAt: now,
            filedByOwner: flag(scope?.isOwner === true),
        }
        await db.insertInto('documents').values(document).execute()
        await db
            .insertInto('documentFiles')
            .values({ documentId: document.id, bytes: file.bytes })
            .execute()
        return present(document, context)
    },

    documentFile: async ({ documentId }, { db }) =>
        db
            .selectFrom('documents')
            .innerJoin('documentFiles', 'documentId', 'documents.id')
            .select(['fileName as name', 'contentType as type', 'bytes'])
            .where('id', '=', documentId)
            .executeTakeFirstOrThrow(notFound),

    deleteDocument: async ({ documentId }, context) => {
        const document = await context.db
            .selectFrom('documents')
            .selectAll()
            .where('id', '=', documentId)
            .executeTakeFirstOrThrow(notFound)
        if (!mayDelete(document, context))
            throw new Refusal(403, 'filedByOwner')
        await context.db
            .deleteFrom('documents')
            .where('id', '=', documentId)
            .execute()
        return {}
    },
}
