// Keeps a session in step with its two records, and refuses what cannot be true.
import {
    LONGEST_SESSION,
    sessionState,
    spanOf,
    spanUntil,
} from '@staff/core/attendance/sessions'
import {
    BLOCK_LOOKUP,
    linkedShift,
    workDayOf,
} from '@staff/core/attendance/shiftBlock'
import { isEmployedOn } from '@staff/core/staff/employment'
import { inWholeMinutes, minutesIn, overlaps } from '@staff/core/time/interval'
import { dropSeconds, type Instant } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { ClockRecordRow, WorkSessionRow } from '../../db/tables/attendance'
import type { MembershipRow } from '../../db/tables/staff'
import { newId } from '../../db/values'
import type { ReadContext, TxContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { idsOf, memberById, membershipsOfUser } from '../../queries/members'
import { insertSession, recordById, updateSession } from '../../queries/records'
import { sessionsDuring, slotsAround } from '../../queries/timelines'
import { alertOnShiftsStarting } from './alerts'

type Times = Pick<WorkSessionRow, 'start' | 'end'>

/** In whole minutes, as people see and type them. */
export function checkTimes({ start, end }: Times, now: Instant): void {
    if (Math.max(start, end ?? start) > now)
        throw new Refusal(409, 'timeInFuture')
    if (end !== null && end < dropSeconds(start))
        throw new Refusal(409, 'outBeforeIn', { start })
}

/** Refuses work that is too long, outside the employment, or on top of other work. */
export async function checkRoom(
    { db, now }: ReadContext,
    session: Times & { readonly id?: string },
    member: MembershipRow,
): Promise<void> {
    const span = spanUntil(session, now)
    if (session.end !== null && span.end - span.start > LONGEST_SESSION)
        throw new Refusal(409, 'sessionTooLong', {
            minutes: minutesIn(inWholeMinutes(span)),
        })
    const date = workDayOf(
        span,
        (await slotsAround(db, member, session.start)).slots,
    )
    if (!isEmployedOn(member, date))
        throw new Refusal(409, 'outsideEmployment', { date })
    // At any store: nobody works in two places at once.
    const nearby = await sessionsDuring(
        db,
        idsOf(await membershipsOfUser(db, member.userId)),
        span,
    )
    const clashes = nearby.filter(
        (other) =>
            other.id !== session.id &&
            other.state !== 'void' &&
            overlaps(
                inWholeMinutes(spanOf(other)),
                inWholeMinutes(spanOf(session)),
            ),
    )
    if (clashes.length > 0)
        throw new Refusal(
            409,
            session.end === null && clashes.some(({ end }) => end === null)
                ? 'secondOpenSession'
                : 'sessionsOverlap',
        )
}

export interface Halves {
    readonly in: ClockRecordRow
    readonly out: ClockRecordRow | null
    /** The session as it is stored; none for one that is about to be made. */
    readonly stored?: WorkSessionRow
}

/** The session that a record is half of, holding that record as given. Null for a lone out. */
export async function halvesWith(
    db: Db,
    record: ClockRecordRow,
): Promise<Halves | null> {
    if (record.sessionId === null) return null
    const stored = await db
        .selectFrom('workSessions')
        .selectAll()
        .where('id', '=', record.sessionId)
        .executeTakeFirstOrThrow()
    if (record.kind === 'out')
        return {
            stored,
            in: await recordById(db, stored.inRecordId),
            out: record,
        }
    const { outRecordId } = stored
    const out = outRecordId === null ? null : await recordById(db, outRecordId)
    return { stored, in: record, out }
}

/** Call it once the records are written: a refusal rolls them back too. */
export async function saveSession(
    context: TxContext,
    { in: first, out, stored }: Halves,
): Promise<void> {
    const { db, now } = context
    const member = await memberById(db, first.membershipId)
    checkTimes({ start: first.time, end: out?.time ?? null }, now)
    const session: WorkSessionRow = {
        id: stored?.id ?? newId(),
        storeId: member.storeId,
        membershipId: member.id,
        userId: member.userId,
        inRecordId: first.id,
        outRecordId: out?.id ?? null,
        start: first.time,
        end: out && Math.max(out.time, first.time),
        state: sessionState(first.status, out?.status ?? null),
        startStatedBy: first.statedBy,
        endStatedBy: out?.statedBy ?? null,
    }
    // Rejecting makes nothing untrue, and a forgotten clock-out days late must stay open to it.
    const isRejecting =
        session.state === 'void' ||
        (session.state === 'unpaid' &&
            stored?.start === session.start &&
            stored.state !== 'void')
    if (!isRejecting) await checkRoom(context, session, member)
    await (stored ? updateSession : insertSession)(db, session)
    const { shifts } = await slotsAround(db, member, session.start)
    await db
        .updateTable('clockRecords')
        .set({
            sessionId: session.id,
            shiftId: linkedShift(session.start, shifts)?.id ?? null,
        })
        .where('id', 'in', out ? [first.id, out.id] : [first.id])
        .execute()
    // A shift that it used to cover, or covers now, may have turned absent or late.
    for (const { start, end } of stored ? [stored, session] : [session])
        await alertOnShiftsStarting(context, member.id, {
            start: start - BLOCK_LOOKUP.before,
            end: end ?? now,
        })
}
