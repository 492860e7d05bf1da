// The owner's changes to records. Each leaves a history entry and tells the worker.
import {
    obstacleToAction,
    rejectingNeedsReason,
    type RecordAction,
} from '@staff/core/attendance/review'
import { isAccepted } from '@staff/core/attendance/sessions'
import { workDayOf } from '@staff/core/attendance/shiftBlock'
import type { RecordChange } from '@staff/core/contract/attendance'
import type { ReplyOf } from '@staff/core/contract/routes'
import type { Interval } from '@staff/core/time/interval'
import { dayOf, MINUTE, type Day, type Instant } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type {
    ClockRecordRow,
    RecordChangeRow,
} from '../../db/tables/attendance'
import type { MembershipRow } from '../../db/tables/staff'
import { flag, newId } from '../../db/values'
import type { Context } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { memberById, type MemberRow } from '../../queries/members'
import { BLANK_RECORD, insertRecord, recordById } from '../../queries/records'
import { slotsAround } from '../../queries/timelines'
import { notify } from '../inbox/notify'
import { halvesWith, saveSession, type Halves } from './sessions'

const NOTICES = {
    added: 'recordAdded',
    edited: 'recordEdited',
    accepted: 'recordAccepted',
    rejected: 'recordRejected',
    undone: 'decisionUndone',
} as const

/** Why a time is set by hand, and at whose word. */
export interface StatedTime {
    readonly reason: string
    readonly statedBy: 'owner' | 'worker'
    /** The worker is told by another notice. */
    readonly silent?: boolean
}

interface Change extends Partial<Omit<StatedTime, 'reason'>> {
    readonly action: RecordChange['action']
    readonly reason?: string | null
}

async function noteChange(
    context: Context,
    before: ClockRecordRow | null,
    after: ClockRecordRow,
    { action, reason = null, silent }: Change,
): Promise<void> {
    const { db, now, caller } = context
    await db
        .insertInto('recordChanges')
        .values({
            id: newId(),
            recordId: after.id,
            action,
            byUserId: caller.id,
            at: now,
            fromTime: before?.time ?? null,
            toTime: after.time,
            fromStatus: before?.status ?? null,
            toStatus: after.status,
            reason,
        })
        .execute()
    if (silent) return
    const member = await memberById(db, after.membershipId)
    await notify(context, {
        userId: member.userId,
        storeId: after.storeId,
        kind: NOTICES[action],
        params: {
            context: after.kind,
            time: after.time,
            from: (before ?? after).time,
            reason: reason ?? '',
        },
        opens: 'myRecords',
        subject: await workDayOfRecord(db, member, after),
    })
}

/** The day under which the log lists it: a night's clock-out belongs to the day before. */
async function workDayOfRecord(
    db: Db,
    member: MemberRow,
    record: ClockRecordRow,
): Promise<Day> {
    const halves = await halvesWith(db, record)
    if (!halves) return dayOf(record.time)
    const start = halves.in.time
    const { slots } = await slotsAround(db, member, start)
    return workDayOf({ start, end: halves.out?.time ?? start + MINUTE }, slots)
}

const historyOf = (db: Db, recordId: string): Promise<RecordChangeRow[]> =>
    db
        .selectFrom('recordChanges')
        .selectAll()
        .where('recordId', '=', recordId)
        .orderBy('id')
        .execute()

/** The reason that explains a record which counts: that of its time, and never of an earlier rejection. */
const reasonForTime = async (
    db: Db,
    recordId: string,
): Promise<string | null> =>
    (await historyOf(db, recordId)).findLast(
        ({ action }) => action === 'added' || action === 'edited',
    )?.reason ?? null

async function change(
    context: Context,
    before: ClockRecordRow,
    what: Change,
    fields: Partial<ClockRecordRow>,
): Promise<void> {
    const { db, caller } = context
    const changes = {
        editedBy: caller.id,
        editReason: what.reason ?? (await reasonForTime(db, before.id)),
        awaitsReview: 0 as const,
        ...fields,
    }
    const after = { ...before, ...changes }
    await db
        .updateTable('clockRecords')
        .set(changes)
        .where('id', '=', before.id)
        .execute()
    const halves = await halvesWith(db, after)
    if (halves) await saveSession(context, halves)
    await noteChange(context, before, after, what)
}

/** Refuses what `core` does not allow for a record as it stands. */
export async function checkAction(
    db: Db,
    action: RecordAction,
    record: ClockRecordRow,
): Promise<Halves | null> {
    const halves = await halvesWith(db, record)
    const partner = (record.kind === 'in' ? halves?.out : halves?.in) ?? null
    const obstacle = obstacleToAction(action, { ...record, partner })
    if (obstacle) throw new Refusal(409, obstacle)
    return halves
}

type NewRecord = Pick<
    ClockRecordRow,
    'storeId' | 'membershipId' | 'kind' | 'time'
>

async function insertByHand(
    context: Context,
    record: NewRecord,
    { reason, statedBy }: StatedTime,
): Promise<ClockRecordRow> {
    const added: ClockRecordRow = {
        ...BLANK_RECORD,
        ...record,
        id: newId(),
        serverTime: context.now,
        method: 'manual',
        status: 'acceptedByOwner',
        editedBy: context.caller.id,
        editReason: reason,
        statedBy,
    }
    await insertRecord(context.db, added)
    return added
}

async function noteAdded(
    context: Context,
    { id }: ClockRecordRow,
    stated: StatedTime,
): Promise<void> {
    await noteChange(context, null, await recordById(context.db, id), {
        action: 'added',
        ...stated,
    })
}

export async function addWork(
    context: Context,
    { id: membershipId, storeId }: MembershipRow,
    { start, end }: Interval,
    stated: StatedTime,
): Promise<ReplyOf<'addSession'>> {
    const first = await insertByHand(
        context,
        { storeId, membershipId, kind: 'in', time: start },
        stated,
    )
    const out = await insertByHand(
        context,
        { storeId, membershipId, kind: 'out', time: end },
        stated,
    )
    await saveSession(context, { in: first, out })
    for (const record of [first, out]) await noteAdded(context, record, stated)
    return { inRecordId: first.id, outRecordId: out.id }
}

export async function addPartner(
    context: Context,
    record: ClockRecordRow,
    time: Instant,
    stated: StatedTime,
): Promise<string> {
    const halves = await checkAction(context.db, 'addPartner', record)
    const { storeId, membershipId } = record
    const added = await insertByHand(
        context,
        { storeId, membershipId, time, kind: halves ? 'out' : 'in' },
        stated,
    )
    await saveSession(
        context,
        halves ? { ...halves, out: added } : { in: added, out: record },
    )
    await noteAdded(context, added, stated)
    // Its only doubt is settled. A doubt about its location still needs a decision.
    if (
        record.flagReason === 'no_clock_in' ||
        record.status === 'rejectedByOwner'
    )
        await accept(context, await recordById(context.db, record.id))
    return added.id
}

export async function clearMarks(
    { db }: Context,
    recordIds: readonly string[],
): Promise<void> {
    if (recordIds.length > 0)
        await db
            .updateTable('clockRecords')
            .set({ awaitsReview: 0 })
            .where('id', 'in', recordIds)
            .where('status', '=', 'accepted')
            .execute()
}

export async function accept(
    context: Context,
    record: ClockRecordRow,
): Promise<void> {
    await checkAction(context.db, 'accept', record)
    if (isAccepted(record.status)) await clearMarks(context, [record.id])
    else
        await change(
            context,
            record,
            { action: 'accepted' },
            { status: 'acceptedByOwner' },
        )
}

export async function reject(
    context: Context,
    record: ClockRecordRow,
    reason: string | null,
): Promise<void> {
    await checkAction(context.db, 'reject', record)
    if (record.status === 'rejectedByOwner') return
    if (reason === null && rejectingNeedsReason(record))
        throw new Refusal(400, 'reasonNeeded', {}, { field: 'reason' })
    await change(
        context,
        record,
        { action: 'rejected', reason },
        { status: 'rejectedByOwner' },
    )
}

/** It also accepts the record. */
export async function edit(
    context: Context,
    record: ClockRecordRow,
    time: Instant,
    stated: StatedTime,
): Promise<void> {
    await checkAction(context.db, 'edit', record)
    await change(
        context,
        record,
        { action: 'edited', ...stated },
        { time, status: 'acceptedByOwner', statedBy: stated.statedBy },
    )
}

export async function undoDecision(
    context: Context,
    record: ClockRecordRow,
): Promise<void> {
    const last = (await historyOf(context.db, record.id)).at(-1)
    const status =
        last?.action === 'accepted' || last?.action === 'rejected'
            ? last.fromStatus
            : null
    if (!status) throw new Refusal(409, 'nothingToUndo')
    await change(
        context,
        record,
        { action: 'undone' },
        {
            status,
            awaitsReview: flag(
                status === 'flagged' ||
                    (status === 'accepted' && record.mark !== null),
            ),
        },
    )
}
