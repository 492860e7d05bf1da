// Turns a judged press into a record, and opens or closes its session.
import { isOverdue, linkedShift } from '@staff/core/attendance/shiftBlock'
import { sessionState } from '@staff/core/attendance/sessions'
import { LATE_AFTER } from '@staff/core/attendance/shiftStatus'
import {
    distanceFrom,
    orFlagged,
    type Verdict,
} from '@staff/core/attendance/verdict'
import type { Press, PressReply } from '@staff/core/contract/clock'
import type { Instant } from '@staff/core/time/seoul'
import type { ClockRecordRow } from '../../db/tables/attendance'
import { flag, newId } from '../../db/values'
import type { Context } from '../../http/context'
import { alertOnShift } from '../attendance/alerts'
import {
    insertRecord,
    insertSession,
    updateSession,
    type OpenSessionRow,
} from '../../queries/records'
import { shiftsAround } from '../../queries/timelines'
import { notify } from '../inbox/notify'
import type { Situation } from './situation'

export interface Attempt extends Situation {
    readonly press: Press
    readonly method: ClockRecordRow['method']
    readonly verdict: Verdict
    readonly time: Instant
}

async function saveRecord(
    context: Context,
    { membership, kind, press, method, verdict, time }: Attempt,
    sessionId: string | null = null,
    shiftId: string | null = null,
): Promise<PressReply> {
    const { status } = verdict
    const mark = status === 'accepted' ? (verdict.mark ?? null) : null
    // Where a rejected attempt came from may be someone's home.
    const place = status === 'rejected' ? { lat: null, lng: null } : press
    const record = {
        id: newId(),
        storeId: membership.storeId,
        membershipId: membership.membershipId,
        sessionId,
        shiftId,
        kind,
        serverTime: context.now,
        time,
        lat: place.lat,
        lng: place.lng,
        accuracyM: press.accuracyM,
        distanceM: distanceFrom(membership, press),
        method,
        platform: press.platform,
        status,
        flagReason: status === 'flagged' ? verdict.reason : null,
        rejectReason: status === 'rejected' ? verdict.reason : null,
        mark,
        editedBy: null,
        editReason: null,
        awaitsReview: flag(status === 'flagged' || mark !== null),
    }
    await insertRecord(context.db, record)
    if (status === 'flagged') {
        await notify(context, {
            key: `flag:${membership.membershipId}:${context.today}`,
            kind: 'recordFlagged',
            userId: membership.ownerId,
            storeId: membership.storeId,
            params: { name: membership.name },
            opens: 'ownerHome',
        })
    }
    return { recordId: record.id, marked: mark !== null, ...record }
}

async function clockIn(
    context: Context,
    attempt: Attempt,
): Promise<PressReply> {
    const { membership, time } = attempt
    const shifts = await shiftsAround(context.db, membership.membershipId, time)
    const shift = linkedShift(time, shifts)
    const sessionId = newId()
    const reply = await saveRecord(context, attempt, sessionId, shift?.id)
    await insertSession(context.db, {
        id: sessionId,
        storeId: membership.storeId,
        membershipId: membership.membershipId,
        userId: context.caller.id,
        inRecordId: reply.recordId,
        outRecordId: null,
        start: time,
        end: null,
        state: 'open',
    })
    if (shift && time - shift.start > LATE_AFTER)
        await alertOnShift(context, shift, shifts)
    return reply
}

async function clockOut(
    context: Context,
    attempt: Attempt,
    open: OpenSessionRow,
): Promise<PressReply> {
    const shifts = await shiftsAround(context.db, open.membershipId, open.start)
    // The in may come from a process whose clock runs a little ahead.
    const time = Math.max(attempt.time, open.start)
    const verdict = isOverdue(open.start, shifts, time)
        ? orFlagged(attempt.verdict, 'overlong')
        : attempt.verdict
    const reply = await saveRecord(
        context,
        { ...attempt, verdict, time },
        open.id,
        open.shiftId,
    )
    await updateSession(context.db, {
        ...open,
        outRecordId: reply.recordId,
        end: time,
        state: sessionState(open.inStatus, verdict.status),
    })
    return reply
}

export function recordAttempt(
    context: Context,
    attempt: Attempt,
): Promise<PressReply> {
    const { kind, open, verdict } = attempt
    if (verdict.status === 'rejected') return saveRecord(context, attempt)
    if (kind === 'in') return clockIn(context, attempt)
    if (open) return clockOut(context, attempt, open)
    return saveRecord(context, {
        ...attempt,
        verdict: orFlagged(verdict, 'no_clock_in'),
    })
}
