import {
    MAX_DOCUMENT_MB_PER_OWNER,
    MAX_DOCUMENTS_PER_MEMBER,
    MAX_UPLOAD_MB_A_DAY,
    type documentRoutes,
    type StaffDocument,
} from '@staff/core/contract/documents'
import {
    employeeMayDelete,
    hasExpired,
    hasValidHealthCert,
} from '@staff/core/staff/documents'
import type { Employment } from '@staff/core/staff/employment'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { DocumentRow } from '../../db/tables/documents'
import { flag, newId } from '../../db/values'
import type { Context, Handlers } from '../../http/context'
import { spendQuota } from '../../http/quota'
import { notFound, Refusal } from '../../http/refusal'
import { nextStep } from '../../http/steps'
import {
    activatedMember,
    changeMember,
    memberById,
} from '../../queries/members'
import { identifyFile } from './identify'

const MEGABYTE = 1024 * 1024
/** All that an unread download holds in memory. */
const CHUNK_BYTES = MEGABYTE / 4

const documentsOf = (db: Db, membershipId: string): Promise<DocumentRow[]> =>
    db
        .selectFrom('documents')
        .selectAll()
        .where('membershipId', '=', membershipId)
        .orderBy('id', 'desc')
        .execute()

const documentById = (db: Db, id: string): Promise<DocumentRow> =>
    db
        .selectFrom('documents')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound)

function present(
    row: DocumentRow,
    all: readonly DocumentRow[],
    member: Employment,
    { today, scope }: Context,
): StaffDocument {
    const document = { ...row, filedByOwner: Boolean(row.filedByOwner) }
    const expired = hasExpired(row, today)
    return {
        ...document,
        expired,
        renewed:
            expired &&
            row.type === 'health_cert' &&
            hasValidHealthCert(all, today),
        deletable:
            scope?.isOwner === true || employeeMayDelete(document, member),
    }
}

async function checkRoom(
    context: Context,
    storeId: string,
    size: number,
): Promise<void> {
    const { db, caller } = context
    const { kept } = await db
        .selectFrom('stores as this')
        .innerJoin('stores', 'stores.ownerId', 'this.ownerId')
        .innerJoin('memberships', 'memberships.storeId', 'stores.id')
        .innerJoin('documents', 'documents.membershipId', 'memberships.id')
        .select(db.fn.sum<number | null>('size').as('kept'))
        .where('this.id', '=', storeId)
        .executeTakeFirstOrThrow()
    if ((kept ?? 0) + size > MAX_DOCUMENT_MB_PER_OWNER * MEGABYTE)
        throw new Refusal(409, 'storageQuota', {
            limit: MAX_DOCUMENT_MB_PER_OWNER,
        })
    const refusal = new Refusal(429, 'uploadQuota', {
        limit: MAX_UPLOAD_MB_A_DAY,
    })
    await spendQuota(
        context,
        {
            kind: 'upload',
            holder: caller.id,
            limit: MAX_UPLOAD_MB_A_DAY * MEGABYTE,
            refusal,
        },
        size,
    )
}

async function* chunksOf(
    db: Db,
    { id, size }: DocumentRow,
): AsyncGenerator<Uint8Array> {
    for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
        await nextStep()
        const { chunk } = await db
            .selectFrom('documentFiles')
            .select(
                sql<Uint8Array>`substr(bytes, ${sql.lit(offset + 1)}, ${sql.lit(CHUNK_BYTES)})`.as(
                    'chunk',
                ),
            )
            .where('documentId', '=', id)
            .executeTakeFirstOrThrow(notFound)
        yield chunk
    }
}

export const documentHandlers: Handlers<typeof documentRoutes> = {
    documents: async ({ membershipId }, context) => {
        const member = await memberById(context.db, membershipId)
        const all = await documentsOf(context.db, membershipId)
        return all.map((document) => present(document, all, member, context))
    },

    uploadDocument: async (
        { membershipId, type, expiresOn, fileName },
        context,
    ) => {
        const { db, now, scope, request } = context
        const member = await activatedMember(db, membershipId)
        const file = identifyFile(request.body, fileName)
        const others = await documentsOf(db, membershipId)
        const limit = MAX_DOCUMENTS_PER_MEMBER
        if (others.length >= limit)
            throw new Refusal(409, 'tooManyDocuments', { limit })
        await checkRoom(context, member.storeId, file.bytes.length)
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
        return present(document, others, member, context)
    },

    documentFile: async ({ documentId }, { db }) => {
        const document = await documentById(db, documentId)
        return {
            name: document.fileName,
            type: document.contentType,
            size: document.size,
            chunks: chunksOf(db, document),
        }
    },

    deleteDocument: async ({ documentId }, context) => {
        const { db } = context
        const row = await documentById(db, documentId)
        const { type, expired, deletable, filedByOwner } = present(
            row,
            [],
            await memberById(db, row.membershipId),
            context,
        )
        if (!deletable)
            throw new Refusal(
                403,
                filedByOwner ? 'filedByOwner' : 'contractKept',
            )
        await db.deleteFrom('documents').where('id', '=', documentId).execute()
        if (type === 'health_cert' && expired)
            await changeMember(db, row.membershipId, { deletedExpiredCert: 1 })
        return {}
    },
}
