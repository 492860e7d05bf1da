import { isEmployedOn, stateOn } from '@staff/core/staff/employment'
import type { Db } from '../../db/database'
import type { ShiftRow } from '../../db/tables/schedule'
import type { Context } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { memberById, type MemberRow } from '../../queries/members'
import { refuseHolder } from '../schedule/changes'
import { freeFor } from '../schedule/commitments'

export const SUBSTITUTE_FIELD = 'substituteMembershipId'

export async function activeSubstitute(
    { db, today }: Context,
    shift: ShiftRow,
    membershipId: string | null,
): Promise<MemberRow> {
    const field = SUBSTITUTE_FIELD
    if (membershipId === null)
        throw new Refusal(400, 'substituteNeeded', {}, { field })
    const member = await memberById(db, membershipId)
    refuseHolder(shift, member, field)
    const name = member.listedName
    if (
        member.accountDeleted ||
        stateOn(member, today) !== 'active' ||
        !isEmployedOn(member, shift.date)
    )
        throw new Refusal(409, 'colleagueInactive', { name }, { field })
    return member
}

/** For the employee who names a colleague, and so says nothing of what is in the way. */
export async function refuseBusy(
    db: Db,
    shift: ShiftRow,
    colleague: MemberRow,
): Promise<void> {
    const isFree = await freeFor(db, shift, [colleague], false)
    if (!isFree(colleague))
        throw new Refusal(
            409,
            'colleagueBusy',
            { name: colleague.listedName },
            { field: SUBSTITUTE_FIELD },
        )
}
