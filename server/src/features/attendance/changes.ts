// The owner's changes to records. Each leaves a history entry and tells the worker.
import { isAccepted, isRejected } from '@staff/core/attendance/sessions'
import type { RecordChange } from '@staff/core/contract/attendance'
import { dayOf, type Instant } from '@staff/core/time/seoul'
import type { ClockRecordRow } from '../../db/tables/attendance'
import { newId } from '../../db/values'
import type { Context } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { notify } from '../inbox/notify'
import { memberById } from '../../queries/members'
import { BLANK_RECORD, insertRecord } from '../../queries/records'
import { halvesWith, saveSession } from './sessions'

const NOTICES = {
    added: 'recordAdded',
    edited: 'recordEdited',
    accepted: 'recordAccepted',
    rejected: 'recordRejected',
} as const

interface Change {
    readonly action: RecordChange['action']
    readonly time?: Instant
    readonly reason?: string | null
}

async function noteChange(
    context: Context,
    before: ClockRecordRow | null,
    after: ClockRecordRow,
    { action, reason = null }: Change,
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
    const { userId } = await memberById(db, after.membershipId)
    await notify(context, {
        userId,
        storeId: after.storeId,
        kind: NOTICES[action],
        params: {
            time: after.time,
            from: (before ?? after).time,
            reason: reason ?? '',
        },
        opens: 'myRecords',
        subject: dayOf(after.time),
    })
}

async function change(
    context: Context,
    before: ClockRecordRow,
    what: Change,
): Promise<void> {
    const { db, caller } = context
    const changes = {
        time: what.time ?? before.time,
        status:
            what.action === 'rejected' ? 'rejectedByOwner' : 'acceptedByOwner',
        editedBy: caller.id,
        editReason: what.reason ?? before.editReason,
        awaitsReview: 0,
    } as const
    const after = { ...before, ...changes }
    const halves = await halvesWith(db, after)
    if (!halves && what.action !== 'rejected')
        throw new Refusal(409, 'outNeedsIn')
    await db
        .updateTable('clockRecords')
        .set(changes)
        .where('id', '=', before.id)
        .execute()
    if (halves) await saveSession(context, halves)
    await noteChange(context, before, after, what)
}

/** Writes a record that its session has yet to take in. */
export async function addRecord(
    context: Context,
    record: Pick<ClockRecordRow, 'storeId' | 'membershipId' | 'kind' | 'time'>,
    reason: string,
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
    }
    await insertRecord(context.db, added)
    await noteChange(context, null, added, { action: 'added', reason })
    return added
}

export async function clearMarks(
    { db }: Context,
    recordIds: string[],
): Promise<void> {
    await db
        .updateTable('clockRecords')
        .set({ awaitsReview: 0 })
        .where('id', 'in', recordIds)
        .where('status', '=', 'accepted')
        .execute()
}

function checkWasRecorded({ status }: ClockRecordRow): void {
    if (status === 'rejected') throw new Refusal(409, 'attemptRejected')
}

export function checkEditable({ status }: ClockRecordRow): void {
    if (isRejected(status)) throw new Refusal(409, 'recordRejected')
}

export async function accept(
    context: Context,
    record: ClockRecordRow,
): Promise<void> {
    checkWasRecorded(record)
    if (isAccepted(record.status)) await clearMarks(context, [record.id])
    else await change(context, record, { action: 'accepted' })
}

export async function reject(
    context: Context,
    record: ClockRecordRow,
    reason: string | null,
): Promise<void> {
    checkWasRecorded(record)
    if (record.status === 'rejectedByOwner') return
    // Deciding on a flag is one tap, however often the decision changes.
    if (reason === null && record.flagReason === null)
        throw new Refusal(400, 'reasonNeeded', {}, { field: 'reason' })
    await change(context, record, { action: 'rejected', reason })
}

export async function edit(
    context: Context,
    record: ClockRecordRow,
    time: Instant,
    reason: string,
): Promise<void> {
    checkEditable(record)
    await change(context, record, { action: 'edited', time, reason })
}
