import { rosterLines } from '@staff/core/attendance/roster'
import type { OwnerHome, RosterEntry } from '@staff/core/contract/home'
import { stateOn } from '@staff/core/staff/employment'
import { DAY } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import type { Context } from '../../http/context'
import { reviewQueue } from '../attendance/review'
import { timelinesDuring } from '../../queries/timelines'
import { membersOf } from '../../queries/members'
import { ownedStores } from '../../queries/stores'

const REQUESTS_SHOWN = 3

const NOTHING: OwnerHome = {
    roster: [],
    flagged: { records: [], total: 0 },
    marked: { records: [], total: 0 },
    requests: { soonest: [], total: 0 },
    applicants: [],
    withoutShiftTypes: [],
    withoutStaff: [],
}

async function rosterOf(
    { db, now }: Context,
    storeId: string,
    members: readonly MembershipRow[],
): Promise<RosterEntry[]> {
    const timelines = await timelinesDuring(
        db,
        { by: 'storeId', id: storeId },
        // No shift that is still running began more than a day ago.
        { start: now - DAY, end: now },
    )
    return members.flatMap(({ id, name }) => {
        const timeline = timelines.get(id)
        return (timeline ? rosterLines(timeline, now) : []).map((line) => ({
            ...line,
            membershipId: id,
            storeId,
            name,
        }))
    })
}

async function pendingRequests(
    db: Db,
    storeIds: readonly string[],
): Promise<OwnerHome['requests']> {
    const soonest = await db
        .selectFrom('requests')
        .innerJoin('memberships', 'memberships.id', 'membershipId')
        .selectAll('requests')
        .select(['name', sql<number>`count(*) over ()`.as('total')])
        .where('requests.storeId', 'in', storeIds)
        .where('state', '=', 'pending')
        .orderBy('start')
        .limit(REQUESTS_SHOWN)
        .execute()
    return { soonest, total: soonest[0]?.total ?? 0 }
}

const startOf = ({ shift, arrival }: RosterEntry): number =>
    shift?.start ?? arrival ?? 0

export async function ownerHome(context: Context): Promise<OwnerHome> {
    const { db, today } = context
    const storeIds = (await ownedStores(context)).map(({ id }) => id)
    if (storeIds.length === 0) return NOTHING

    const roster: RosterEntry[] = []
    const present: MembershipRow[] = []
    for (const storeId of storeIds) {
        const members = await membersOf(db, storeId)
        roster.push(...(await rosterOf(context, storeId, members)))
        present.push(...members.filter((row) => stateOn(row, today) !== 'left'))
    }
    const withTypes = await db
        .selectFrom('shiftTypes')
        .select('storeId')
        .distinct()
        .where('storeId', 'in', storeIds)
        .execute()
    const missingFrom = (rows: readonly { storeId: string }[]): string[] =>
        storeIds.filter((id) => !rows.some((row) => row.storeId === id))

    return {
        roster: roster.toSorted((a, b) => startOf(a) - startOf(b)),
        flagged: await reviewQueue(db, storeIds, 'flagged'),
        marked: await reviewQueue(db, storeIds, 'accepted'),
        requests: await pendingRequests(db, storeIds),
        applicants: present
            .filter((row) => stateOn(row, today) === 'pending')
            .map((row) => ({ ...row, membershipId: row.id })),
        withoutShiftTypes: missingFrom(withTypes),
        withoutStaff: missingFrom(present),
    }
}
