// A worker asks for a correction. It changes nothing until the owner accepts it, by the rules of an owner's own edit.
import { linkedShift, workDayOf } from '@staff/core/attendance/shiftBlock'
import {
    MAX_WAITING_CORRECTIONS,
    type CorrectionRequest,
    type correctionRequestRoutes,
} from '@staff/core/contract/correctionRequests'
import { MAX_REQUESTS_A_DAY } from '@staff/core/contract/requests'
import { overlaps } from '@staff/core/time/interval'
import { HOUR, MINUTE } from '@staff/core/time/seoul'
import { sql, type SelectQueryBuilder } from 'kysely'
import type { Db } from '../../db/database'
import type { Tables } from '../../db/tables'
import type { CorrectionRequestRow } from '../../db/tables/attendance'
import type { MembershipRow } from '../../db/tables/staff'
import { newId } from '../../db/values'
import type { Context, Handlers } from '../../http/context'
import { spendQuota } from '../../http/quota'
import { Refusal, refuseAtLimit } from '../../http/refusal'
import { memberById } from '../../queries/members'
import { recordById } from '../../queries/records'
import { isClosed, storeById } from '../../queries/stores'
import { slotsAround } from '../../queries/timelines'
import { notify } from '../inbox/notify'
import { addWork, checkAction, edit } from './changes'
import { loneRecords } from './log'
import { checkRoom, checkTimes } from './sessions'

/** A refused press this near the times that were asked for is shown beside them. */
const ATTEMPTS_WITHIN = 2 * HOUR
const ATTEMPTS_SHOWN = 10

export const waitingCorrections = (
    db: Db,
    storeIds: readonly string[],
): SelectQueryBuilder<Tables, 'correctionRequests', CorrectionRequestRow> =>
    db
        .selectFrom('correctionRequests')
        .selectAll()
        .where('storeId', 'in', storeIds)
        // A literal, so that the partial index applies.
        .where('state', '=', sql.lit('pending'))
        .orderBy('time')

export async function presentCorrections(
    db: Db,
    rows: readonly CorrectionRequestRow[],
): Promise<CorrectionRequest[]> {
    const presented = []
    for (const row of rows) {
        const member = await memberById(db, row.membershipId)
        const record =
            row.recordId === null ? null : await recordById(db, row.recordId)
        const around = {
            start: row.time - ATTEMPTS_WITHIN,
            end: (row.end ?? row.time) + ATTEMPTS_WITHIN,
        }
        const { shifts } = await slotsAround(db, member, row.time)
        presented.push({
            ...row,
            name: member.listedName,
            record,
            shift:
                (record?.kind === 'out'
                    ? shifts.findLast(
                          (shift) =>
                              overlaps(shift, around) && shift.start < row.time,
                      )
                    : linkedShift(row.time, shifts)) ?? null,
            attempts: (await loneRecords(db, [member.id], around))
                .filter(({ status }) => status === 'rejected')
                .slice(-ATTEMPTS_SHOWN),
        })
    }
    return presented
}

const ownWaiting = (
    db: Db,
    member: MembershipRow,
): Promise<CorrectionRequestRow[]> =>
    waitingCorrections(db, [member.storeId])
        .where('membershipId', '=', member.id)
        .execute()

type Asked = Pick<CorrectionRequestRow, 'recordId' | 'time' | 'end' | 'reason'>

const isSameMatter = (a: Asked, b: Asked): boolean =>
    a.recordId === b.recordId &&
    (a.recordId !== null ||
        overlaps(
            { start: a.time, end: a.end ?? a.time },
            { start: b.time, end: b.end ?? b.time },
        ))

async function ask(
    context: Context,
    member: MembershipRow,
    asked: Asked,
): Promise<{ correctionRequestId: string }> {
    const { db, now } = context
    const { id: membershipId, storeId, listedName: name } = member
    const store = await storeById(db, storeId)
    if (isClosed(store)) throw new Refusal(403, 'forbidden')
    const waiting = await ownWaiting(db, member)
    if (waiting.some((other) => isSameMatter(other, asked)))
        throw new Refusal(409, 'alreadyAsked')
    refuseAtLimit(waiting.length, MAX_WAITING_CORRECTIONS)
    await spendQuota(context, {
        kind: 'request',
        holder: membershipId,
        limit: MAX_REQUESTS_A_DAY,
    })
    const id = newId()
    await db
        .insertInto('correctionRequests')
        .values({
            ...asked,
            id,
            storeId,
            membershipId,
            state: 'pending',
            createdAt: now,
        })
        .execute()
    await notify(context, {
        userId: store.ownerId,
        storeId,
        kind: 'correctionAsked',
        params: { name, time: asked.time, reason: asked.reason },
        opens: 'ownerHome',
    })
    return { correctionRequestId: id }
}

const NOTICES = {
    accepted: 'correctionAccepted',
    changed: 'correctionChanged',
    rejected: 'correctionRejected',
} as const

async function pendingById(db: Db, id: string): Promise<CorrectionRequestRow> {
    const row = await db
        .selectFrom('correctionRequests')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow()
    if (row.state !== 'pending') throw new Refusal(409, 'requestClosed')
    return row
}

async function close(
    context: Context,
    row: CorrectionRequestRow,
    state: keyof typeof NOTICES | 'cancelled',
    reason: string | null = null,
): Promise<Record<string, never>> {
    const { db } = context
    await db
        .updateTable('correctionRequests')
        .set({ state })
        .where('id', '=', row.id)
        .execute()
    if (state === 'cancelled') return {}
    const member = await memberById(db, row.membershipId)
    const { slots } = await slotsAround(db, member, row.time)
    const subject = workDayOf(
        {
            start: row.time - (row.end === null ? MINUTE : 0),
            end: row.end ?? row.time + MINUTE,
        },
        slots,
    )
    await notify(context, {
        userId: member.userId,
        storeId: row.storeId,
        kind: NOTICES[state],
        params: { time: row.time, reason: reason ?? '' },
        opens: 'myRecords',
        subject,
    })
    return {}
}

export const correctionRequestHandlers: Handlers<
    typeof correctionRequestRoutes
> = {
    askToAddWork: async ({ membershipId, start, end, reason }, context) => {
        const member = await memberById(context.db, membershipId)
        checkTimes({ start, end }, context.now)
        await checkRoom(context, { start, end }, member)
        return ask(context, member, {
            recordId: null,
            time: start,
            end,
            reason,
        })
    },

    askToChangeTime: async ({ recordId, time, reason }, context) => {
        const record = await recordById(context.db, recordId)
        const member = await memberById(context.db, record.membershipId)
        const stored = (await checkAction(context.db, 'edit', record))?.stored
        if (stored) {
            const session = {
                ...stored,
                [record.kind === 'in' ? 'start' : 'end']: time,
            }
            checkTimes(session, context.now)
            await checkRoom(context, session, member)
        }
        return ask(context, member, { recordId, time, end: null, reason })
    },

    correctionRequests: async ({ membershipId }, { db }) =>
        presentCorrections(
            db,
            await ownWaiting(db, await memberById(db, membershipId)),
        ),

    cancelCorrectionRequest: async ({ correctionRequestId }, context) =>
        close(
            context,
            await pendingById(context.db, correctionRequestId),
            'cancelled',
        ),

    acceptCorrectionRequest: async (
        { correctionRequestId, reason, ...times },
        context,
    ) => {
        const { db } = context
        const row = await pendingById(db, correctionRequestId)
        const { time = row.time } = times
        const end = row.end === null ? null : (times.end ?? row.end)
        const isChanged = time !== row.time || end !== row.end
        if (isChanged && reason === null)
            throw new Refusal(400, 'changeNeedsReason', {}, { field: 'reason' })
        const stated = {
            reason: reason ?? row.reason,
            statedBy: isChanged ? 'owner' : 'worker',
            silent: true,
        } as const
        if (row.recordId === null)
            await addWork(
                context,
                await memberById(db, row.membershipId),
                { start: time, end: end ?? time },
                stated,
            )
        else
            await edit(
                context,
                await recordById(db, row.recordId),
                time,
                stated,
            )
        return close(context, row, isChanged ? 'changed' : 'accepted', reason)
    },

    rejectCorrectionRequest: async ({ correctionRequestId, reason }, context) =>
        close(
            context,
            await pendingById(context.db, correctionRequestId),
            'rejected',
            reason,
        ),
}
