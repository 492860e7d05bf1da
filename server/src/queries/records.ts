// Reads and writes of single records and sessions. Those that a press uses are precompiled.
import type { RecordStatus } from '@staff/core/contract/attendance'
import { sql } from 'kysely'
import type { Db } from '../db/database'
import { precompiled } from '../db/precompiled'
import type { ClockRecordRow, WorkSessionRow } from '../db/tables/attendance'
import { notFound } from '../http/refusal'

/** What a record holds when nothing was read, judged or changed. */
export const BLANK_RECORD = {
    sessionId: null,
    shiftId: null,
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    platform: null,
    flagReason: null,
    rejectReason: null,
    mark: null,
    editedBy: null,
    editReason: null,
    statedBy: null,
    sharedPhone: null,
    sharedWithId: null,
    awaitsReview: 0,
} as const

export const insertRecord = precompiled((db, row: ClockRecordRow) =>
    db.insertInto('clockRecords').values({
        id: row.id,
        storeId: row.storeId,
        membershipId: row.membershipId,
        sessionId: row.sessionId,
        shiftId: row.shiftId,
        kind: row.kind,
        serverTime: row.serverTime,
        time: row.time,
        lat: row.lat,
        lng: row.lng,
        accuracyM: row.accuracyM,
        distanceM: row.distanceM,
        method: row.method,
        platform: row.platform,
        status: row.status,
        flagReason: row.flagReason,
        rejectReason: row.rejectReason,
        mark: row.mark,
        editedBy: row.editedBy,
        editReason: row.editReason,
        statedBy: row.statedBy,
        sharedPhone: row.sharedPhone,
        sharedWithId: row.sharedWithId,
        awaitsReview: row.awaitsReview,
    }),
)

export const insertSession = precompiled((db, row: WorkSessionRow) =>
    db.insertInto('workSessions').values({
        id: row.id,
        storeId: row.storeId,
        membershipId: row.membershipId,
        userId: row.userId,
        inRecordId: row.inRecordId,
        outRecordId: row.outRecordId,
        start: row.start,
        end: row.end,
        state: row.state,
        startStatedBy: row.startStatedBy,
        endStatedBy: row.endStatedBy,
    }),
)

export const updateSession = precompiled(
    (
        db,
        {
            id,
            outRecordId,
            start,
            end,
            state,
            startStatedBy,
            endStatedBy,
        }: WorkSessionRow,
    ) =>
        db
            .updateTable('workSessions')
            .set({ outRecordId, start, end, state, startStatedBy, endStatedBy })
            .where('id', '=', id),
)

export interface OpenSessionRow extends WorkSessionRow {
    inStatus: RecordStatus
    shiftId: string | null
}

const findOpenSession = precompiled((db, args: { userId: string }) =>
    db
        .selectFrom('workSessions')
        .innerJoin('clockRecords', 'clockRecords.id', 'inRecordId')
        .selectAll('workSessions')
        .select(['status as inStatus', 'shiftId'])
        .where('userId', '=', args.userId)
        // A literal, or the partial index is not used.
        .where('state', '=', sql.lit('open')),
)

export const openSessionOf = async (
    db: Db,
    userId: string,
): Promise<OpenSessionRow | undefined> =>
    (await findOpenSession(db, { userId }))[0]

export async function recordById(db: Db, id: string): Promise<ClockRecordRow> {
    const record = await db
        .selectFrom('clockRecords')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst()
    if (!record) throw notFound()
    return record
}
