// The dates of a spell of employment, and what must stay inside them.
import { spanUntil } from '@staff/core/attendance/sessions'
import { workDayOf } from '@staff/core/attendance/shiftBlock'
import {
    addDays,
    DAY,
    MINUTE,
    startOfDay,
    type Day,
} from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import { Refusal } from '../../http/refusal'
import { slotsAround } from '../../queries/timelines'
import { CANCELLED_BY_SCHEDULE } from '../schedule/syncRequests'

const NO_END = '9999-12-31'
/** More than two nights' work can hold. */
const SESSIONS_CHECKED = 50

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
        .orderBy('id')
        .execute()

/** Payroll drafts only the months of employment, so work outside them would go unpaid. */
async function dayOfWorkOutside(
    db: Db,
    member: MembershipRow,
    first: Day,
    last: Day,
): Promise<Day | undefined> {
    const membershipId = member.id
    const earlyShift = await db
        .selectFrom('shifts')
        .select('date')
        .where('membershipId', '=', membershipId)
        .where('start', '<', startOfDay(first))
        .limit(1)
        .executeTakeFirst()
    const sessions = await db
        .selectFrom('workSessions')
        .select(['start', 'end'])
        .where('membershipId', '=', membershipId)
        .where('state', '!=', 'void')
        .where((row) =>
            row.or([
                row('start', '<', startOfDay(first)),
                row('start', '>=', startOfDay(last) + DAY),
            ]),
        )
        .orderBy('start')
        .limit(SESSIONS_CHECKED)
        .execute()
    if (earlyShift) return earlyShift.date
    // Work that begins just outside can belong to a shift within.
    for (const session of sessions) {
        const day = workDayOf(
            spanUntil(session, session.start + MINUTE),
            (await slotsAround(db, member, session.start)).slots,
        )
        if (day < first || day > last) return day
    }
    return undefined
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
    const date = await dayOfWorkOutside(db, member, joinedAt, last)
    if (date)
        throw new Refusal(409, 'workOutsideEmployment', { date }, { field })
}

export async function dropShiftsAfter(
    db: Db,
    membershipId: string,
    lastDay: Day,
): Promise<void> {
    for (const table of ['shifts', 'releasedShifts'] as const)
        await db
            .deleteFrom(table)
            .where('membershipId', '=', membershipId)
            .where('start', '>=', startOfDay(addDays(lastDay, 1)))
            .execute()
    await db
        .updateTable('requests')
        .set(CANCELLED_BY_SCHEDULE)
        .where('membershipId', '=', membershipId)
        .where('date', '>', lastDay)
        .where('state', 'in', ['pending', 'approved'])
        .execute()
}
