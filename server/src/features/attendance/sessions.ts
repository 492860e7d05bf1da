// Keeps a session in step with its two records, and refuses what cannot be true.
import { linkedShift, BLOCK_LOOKUP } from '@staff/core/attendance/shiftBlock'
import { sessionState, spanOf } from '@staff/core/attendance/sessions'
import { isEmployedOn } from '@staff/core/staff/employment'
import { overlaps } from '@staff/core/time/interval'
import { dayOf, type Instant } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { ClockRecordRow, WorkSessionRow } from '../../db/tables/attendance'
import type { MembershipRow } from '../../db/tables/staff'
import { newId } from '../../db/values'
import type { TxContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { memberById } from '../../queries/members'
import { alertOnShiftsStarting } from './alerts'
import { insertSession, recordById, updateSession } from '../../queries/records'
import { sessionsDuring, shiftsAround } from '../../queries/timelines'

type Times = Pick<WorkSessionRow, 'start' | 'end'>

export function checkTimes({ start, end }: Times, now: Instant): void {
    if (Math.max(start, end ?? start) > now)
        throw new Refusal(409, 'timeInFuture')
    if (end !== null && end < start)
        throw new Refusal(409, 'outBeforeIn', { start })
}

async function checkRoom(
    { db, now }: TxContext,
    session: WorkSessionRow,
    member: MembershipRow,
): Promise<void> {
    const date = dayOf(session.start)
    if (!isEmployedOn(member, date))
        throw new Refusal(409, 'outsideEmployment', { date })
    // At any store: nobody works in two places at once.
    const nearby = await sessionsDuring(
        db,
        { by: 'userId', id: member.userId },
        { start: session.start, end: session.end ?? now },
    )
    const clashes = nearby.filter(
        (other) =>
            other.id !== session.id &&
            other.state !== 'void' &&
            overlaps(spanOf(other), spanOf(session)),
    )
    if (session.end === null && clashes.some(({ end }) => end === null))
        throw new Refusal(409, 'secondOpenSession')
    if (clashes.length > 0) throw new Refusal(409, 'sessionsOverlap')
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
    const session: WorkSessionRow = {
        id: stored?.id ?? newId(),
        storeId: member.storeId,
        membershipId: member.id,
        userId: member.userId,
        inRecordId: first.id,
        outRecordId: out?.id ?? null,
        start: first.time,
        end: out?.time ?? null,
        state: sessionState(first.status, out?.status ?? null),
    }
    checkTimes(session, now)
    if (session.state !== 'void') await checkRoom(context, session, member)
    await (stored ? updateSession : insertSession)(db, session)

    const shifts = await shiftsAround(db, member.id, session.start)
    await db
        .updateTable('clockRecords')
        .set({
            sessionId: session.id,
            shiftId: linkedShift(session.start, shifts)?.id ?? null,
        })
        .where('id', 'in', out ? [first.id, out.id] : [first.id])
        .execute()

    // A shift that it used to cover, or covers now, may have turned absent or late.
    for (const { start, end } of stored ? [stored, session] : [session]) {
        await alertOnShiftsStarting(context, member.id, {
            start: start - BLOCK_LOOKUP.before,
            end: end ?? now,
        })
    }
}
