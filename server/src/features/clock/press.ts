// Turns a judged press into a record, and opens or closes its session.
import { sessionState, type StatedBy } from '@staff/core/attendance/sessions'
import {
    BLOCK_LOOKUP,
    EARLIEST_ARRIVAL,
    isOverdue,
    linkedShift,
    SOONEST_OVERDUE,
} from '@staff/core/attendance/shiftBlock'
import { LATE_AFTER } from '@staff/core/attendance/shiftStatus'
import {
    distanceFrom,
    orFlagged,
    withPhone,
    type Verdict,
} from '@staff/core/attendance/verdict'
import {
    MAX_STRAY_PRESSES_A_DAY,
    type Press,
    type PressReply,
} from '@staff/core/contract/clock'
import type { Interval } from '@staff/core/time/interval'
import type { Instant } from '@staff/core/time/seoul'
import { precompiled } from '../../db/precompiled'
import type { ClockRecordRow } from '../../db/tables/attendance'
import { flag, newId } from '../../db/values'
import { ownerOf } from '../../http/changeFeed'
import type { Context } from '../../http/context'
import { spendQuota } from '../../http/quota'
import {
    insertRecord,
    insertSession,
    updateSession,
    type OpenSessionRow,
} from '../../queries/records'
import { slotsAround } from '../../queries/timelines'
import { alertOnShift } from '../attendance/alerts'
import { notify } from '../inbox/notify'
import { notePhone, type Phone } from './phones'
import type { Situation } from './situation'

export interface Attempt extends Situation {
    readonly press: Press
    readonly method: ClockRecordRow['method']
    readonly verdict: Verdict
    readonly time: Instant
    readonly phone?: Phone
}

const statedByOf = ({ method }: Attempt): StatedBy =>
    method === 'manual' ? 'worker' : null

async function saveRecord(
    context: Context,
    attempt: Attempt,
    sessionId: string | null = null,
    shiftId: string | null = null,
): Promise<PressReply> {
    const { membership, kind, press, method, verdict, time, phone } = attempt
    const { status } = verdict
    const mark = status === 'rejected' ? null : (verdict.mark ?? null)
    // Where a rejected attempt came from may be someone's home. So may a live code that was scanned far away.
    const place =
        status === 'rejected' || mark === 'live_far'
            ? { lat: null, lng: null }
            : press
    const record = {
        id: newId(),
        storeId: membership.storeId,
        membershipId: membership.id,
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
        statedBy: statedByOf(attempt),
        sharedPhone: phone?.hash ?? null,
        sharedWithId: phone?.sharedWithId ?? null,
        awaitsReview: flag(status === 'flagged' || mark !== null),
    }
    if (sessionId === null)
        await spendQuota(context, {
            kind: 'strayPress',
            holder: membership.id,
            limit: MAX_STRAY_PRESSES_A_DAY,
        })
    await insertRecord(context.db, record)
    context.changed.push([ownerOf(membership.storeId), 'attendance'])
    if (status === 'flagged') {
        await notify(context, {
            key: `flag:${membership.id}:${context.today}`,
            kind: 'recordFlagged',
            userId: membership.ownerId,
            storeId: membership.storeId,
            params: { context: kind, name: membership.listedName },
            opens: 'ownerHome',
        })
    }
    return {
        recordId: record.id,
        marked: status === 'accepted' && mark !== null,
        ...record,
    }
}

const findShifts = precompiled(
    (db, args: Interval & { membershipId: string }) =>
        db
            .selectFrom('shifts')
            .select(['id', 'membershipId', 'start', 'end'])
            .where('membershipId', '=', args.membershipId)
            .where('start', '>=', args.start)
            .where('start', '<=', args.end)
            .where('publishedAt', 'is not', null)
            .orderBy('start'),
)

async function clockIn(
    context: Context,
    attempt: Attempt,
): Promise<PressReply> {
    const { id: membershipId, storeId } = attempt.membership
    const time = Math.max(attempt.time, attempt.freeFrom)
    const shift = linkedShift(
        time,
        await findShifts(context.db, {
            membershipId,
            start: time - BLOCK_LOOKUP.before,
            end: time + EARLIEST_ARRIVAL,
        }),
    )
    const sessionId = newId()
    const reply = await saveRecord(
        context,
        { ...attempt, time },
        sessionId,
        shift?.id,
    )
    await insertSession(context.db, {
        id: sessionId,
        storeId,
        membershipId,
        userId: context.caller.id,
        inRecordId: reply.recordId,
        outRecordId: null,
        start: time,
        end: null,
        state: 'open',
        startStatedBy: null,
        endStatedBy: null,
    })
    if (shift && time - shift.start > LATE_AFTER)
        await alertOnShift(context, shift)
    return reply
}

async function clockOut(
    context: Context,
    attempt: Attempt,
    open: OpenSessionRow,
): Promise<PressReply> {
    // The in may come from a process whose clock runs a little ahead.
    const time = Math.max(attempt.time, open.start)
    const isLate =
        time - open.start > SOONEST_OVERDUE &&
        isOverdue(
            open.start,
            (await slotsAround(context.db, attempt.membership, open.start))
                .slots,
            time,
        )
    const verdict = isLate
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
        endStatedBy: statedByOf(attempt),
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

/** A press by the button or by a code: judged by its reading, and then by whose phone made it. */
export async function recordPress(
    context: Context,
    situation: Situation,
    press: Press,
    method: 'gps' | 'qr',
    byReading: Verdict,
): Promise<PressReply> {
    const phone =
        byReading.status === 'rejected'
            ? undefined
            : await notePhone(context, situation.membership, press.phone)
    return recordAttempt(context, {
        press,
        method,
        phone,
        time: context.now,
        verdict: withPhone(byReading, phone?.standing ?? 'usual'),
        ...situation,
    })
}
