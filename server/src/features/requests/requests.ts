// Reading requests, with the names of the people in them.
import {
    EARLIER_REQUESTS_PAGE,
    MAX_PENDING_LISTED,
    type RequestPage,
    type ShiftRequest,
} from '@staff/core/contract/requests'
import { MAX } from 'uuid'
import type { Db } from '../../db/database'
import type { Flag } from '../../db/values'

const selectRequests = (db: Db) =>
    db
        .selectFrom('requests')
        .innerJoin('memberships as asker', 'asker.id', 'requests.membershipId')
        .leftJoin(
            'memberships as substitute',
            'substitute.id',
            'requests.substituteMembershipId',
        )
        .selectAll('requests')
        .select([
            'asker.listedName as memberName',
            'substitute.listedName as substituteName',
        ])

const present = (
    row: Omit<ShiftRequest, 'paidLeave'> & { paidLeave: Flag },
): ShiftRequest => ({ ...row, paidLeave: Boolean(row.paidLeave) })

export const requestById = async (db: Db, id: string): Promise<ShiftRequest> =>
    present(
        await selectRequests(db)
            .where('requests.id', '=', id)
            .executeTakeFirstOrThrow(),
    )

/** The requests of some stores, or of some members. */
export async function requestPage(
    db: Db,
    column: 'storeId' | 'membershipId',
    ids: readonly string[],
    before: string | undefined,
): Promise<RequestPage> {
    if (ids.length === 0) return { pending: [], earlier: [], more: false }
    const pending = before
        ? []
        : await selectRequests(db)
              .where(`requests.${column}`, 'in', ids)
              .where('state', '=', 'pending')
              .orderBy('start')
              .orderBy('requests.id')
              .limit(MAX_PENDING_LISTED)
              .execute()
    // One id at a time reads a page off the index; several at once would sort all of history.
    const earlier: ShiftRequest[] = []
    for (const id of ids) {
        const newest = await selectRequests(db)
            .where(`requests.${column}`, '=', id)
            .where('state', '!=', 'pending')
            .where('requests.id', '<', before ?? MAX)
            .orderBy('requests.id', 'desc')
            .limit(EARLIER_REQUESTS_PAGE + 1)
            .execute()
        earlier.push(...newest.map(present))
    }
    earlier.sort((a, b) => (a.id < b.id ? 1 : -1))
    return {
        pending: pending.map(present),
        earlier: earlier.slice(0, EARLIER_REQUESTS_PAGE),
        more: earlier.length > EARLIER_REQUESTS_PAGE,
    }
}
