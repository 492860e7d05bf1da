import { isEmployedOn, stateOn } from '@staff/core/staff/employment'
import { DAY } from '@staff/core/time/seoul'
import type { ShiftRow } from '../../db/tables/schedule'
import type { MembershipRow } from '../../db/tables/staff'
import type { Context, TxContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { refuseHolder } from '../schedule/changes'
import { memberById } from '../../queries/members'

export const SUBSTITUTE_FIELD = 'substituteMembershipId'

export async function activeSubstitute(
    { db, today }: Context,
    shift: ShiftRow,
    membershipId: string | null,
): Promise<MembershipRow> {
    const field = SUBSTITUTE_FIELD
    if (membershipId === null)
        throw new Refusal(400, 'substituteNeeded', {}, { field })
    const member = await memberById(db, membershipId)
    refuseHolder(shift, member, field)
    const { name } = member
    if (
        stateOn(member, today) !== 'active' ||
        !isEmployedOn(member, shift.date)
    )
        throw new Refusal(409, 'colleagueInactive', { name }, { field })
    return member
}

/** A shift has a clock-in when a session of its holder overlaps it, or an early in is linked to it. */
export async function refuseClockedIn(
    { db, now }: TxContext,
    shift: ShiftRow,
): Promise<void> {
    // Sessions never overlap, so only the last to start before the shift's end can tell.
    const session = await db
        .selectFrom('workSessions')
        .select('end')
        .where('membershipId', '=', shift.membershipId)
        .where('start', '<', shift.end)
        .where('state', '!=', 'void')
        .orderBy('start', 'desc')
        .limit(1)
        .executeTakeFirst()
    const linkedIn = await db
        .selectFrom('workSessions')
        .innerJoin('clockRecords', 'clockRecords.id', 'inRecordId')
        .select('inRecordId')
        .where('workSessions.membershipId', '=', shift.membershipId)
        .where('start', '>', shift.start - DAY)
        .where('start', '<', shift.end + DAY)
        .where('shiftId', '=', shift.id)
        .where('state', '!=', 'void')
        .executeTakeFirst()
    if (linkedIn || (session && (session.end ?? now) > shift.start))
        throw new Refusal(409, 'shiftClockedIn')
}
