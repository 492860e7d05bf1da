// The dates of a spell of employment, and what must stay inside them.
import {
    addDays,
    DAY,
    dayOf,
    startOfDay,
    type Day,
} from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import { Refusal } from '../../http/refusal'

const NO_END = '9999-12-31'

export const otherSpells = (
    db: Db,
    member: MembershipRow,
): Promise<MembershipRow[]> =>
    db
        .selectFrom('memberships')
        .selectAll()
        .where('userId', '=', member.userId)
        .where('storeId', '=', member.storeId)
        .where('id', '!=', member.id)
        .execute()

/** Payroll drafts only the months of employment, so work outside them would go unpaid. */
async function dayOfWorkOutside(
    db: Db,
    membershipId: string,
    first: Day,
    last: Day,
): Promise<Day | undefined> {
    const earlyShift = await db
        .selectFrom('shifts')
        .select('date')
        .where('membershipId', '=', membershipId)
        .where('start', '<', startOfDay(first))
        .limit(1)
        .executeTakeFirst()
    const session = await db
        .selectFrom('workSessions')
        .select('start')
        .where('membershipId', '=', membershipId)
        .where('state', '!=', 'void')
        .where((row) =>
            row.or([
                row('start', '<', startOfDay(first)),
                row('start', '>=', startOfDay(last) + DAY),
            ]),
        )
        .limit(1)
        .executeTakeFirst()
    return earlyShift?.date ?? (session && dayOf(session.start))
}

export async function checkEmployment(
    db: Db,
    member: MembershipRow & { joinedAt: Day },
    field: 'joinedAt' | 'leftAt',
): Promise<void> {
    const { joinedAt } = member
    const last = member.leftAt ?? NO_END
    if (last < joinedAt)
        throw new Refusal(409, 'leftBeforeJoined', {}, { field })
    const overlapping = (await otherSpells(db, member)).some(
        (other) =>
            other.joinedAt !== null &&
            other.joinedAt <= last &&
            joinedAt <= (other.leftAt ?? NO_END),
    )
    if (overlapping) throw new Refusal(409, 'employmentOverlaps', {}, { field })
    const date = await dayOfWorkOutside(db, member.id, joinedAt, last)
    if (date)
        throw new Refusal(409, 'workOutsideEmployment', { date }, { field })
}

export async function dropShiftsAfter(
    db: Db,
    membershipId: string,
    lastDay: Day,
): Promise<void> {
    await db
        .deleteFrom('shifts')
        .where('membershipId', '=', membershipId)
        .where('start', '>=', startOfDay(addDays(lastDay, 1)))
        .execute()
    await db
        .updateTable('requests')
        .set({ state: 'cancelled' })
        .where('membershipId', '=', membershipId)
        .where('date', '>', lastDay)
        .where('state', 'in', ['pending', 'approved'])
        .execute()
}
