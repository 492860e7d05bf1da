import type { Day } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { DocumentRow } from '../../db/tables/documents'

export const hasExpired = (
    { expiresOn }: Pick<DocumentRow, 'expiresOn'>,
    today: Day,
): boolean => expiresOn !== null && expiresOn < today

/** The memberships of a store whose health certificates have all expired: a renewal ends the warning. */
export async function withExpiredHealthCert(
    db: Db,
    storeId: string,
    today: Day,
): Promise<Set<string>> {
    const certificates = await db
        .selectFrom('memberships')
        .innerJoin('documents', 'documents.membershipId', 'memberships.id')
        .select(['membershipId', 'expiresOn'])
        .where('storeId', '=', storeId)
        .where('type', '=', 'health_cert')
        .execute()
    const holders = new Set(
        certificates.map(({ membershipId }) => membershipId),
    )
    for (const certificate of certificates)
        if (!hasExpired(certificate, today))
            holders.delete(certificate.membershipId)
    return holders
}
