import { rosterLines } from '@staff/core/attendance/roster'
import { nextChangeOf } from '@staff/core/attendance/shiftStatus'
import { CORRECTIONS_LISTED } from '@staff/core/contract/correctionRequests'
import type { OwnerHome, RosterEntry } from '@staff/core/contract/home'
import { staysBelowMinimum, yearsToCheck } from '@staff/core/pay/minimumWage'
import { rateOn, type Rates } from '@staff/core/pay/rates'
import { stateOn, wasEmployedIn } from '@staff/core/staff/employment'
import { addDays, DAY, laterOf, startOfDay } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import type { Context } from '../../http/context'
import { inSteps, MEMBERS_PER_STEP } from '../../http/steps'
import { membersOf } from '../../queries/members'
import { ownedStores } from '../../queries/stores'
import { currentRates, withTerms } from '../../queries/terms'
import { timelinesDuring, type MemberTimeline } from '../../queries/timelines'
import {
    presentCorrections,
    waitingCorrections,
} from '../attendance/correctionRequests'
import { reviewQueue } from '../attendance/review'

const REQUESTS_SHOWN = 3

const NOTHING: Omit<OwnerHome, 'staleAt'> = {
    roster: [],
    correctionRequests: [],
    belowMinimum: [],
    flagged: { records: [], total: 0 },
    marked: { records: [], total: 0 },
    requests: { soonest: [], total: 0 },
    applicants: [],
    withoutShiftTypes: [],
    withoutStaff: [],
}

/** Those who can be at work: the staff, and anyone who left within the month, perhaps without clocking out. */
const timelinesOf = (
    { db, now, today }: Context,
    members: readonly MembershipRow[],
): Promise<[MembershipRow, MemberTimeline][]> =>
    inSteps(
        members.filter((member) =>
            wasEmployedIn(member, {
                first: addDays(today, -31),
                last: addDays(today, 1),
            }),
        ),
        10 * MEMBERS_PER_STEP,
        (some) =>
            // No shift that is still running began more than a day ago.
            timelinesDuring(db, some, { start: now - DAY, end: now }),
    )

async function belowMinimumAt(
    { db, today }: Context,
    storeId: string,
    staff: readonly MembershipRow[],
    { minimumWage }: Rates,
): Promise<OwnerHome['belowMinimum']> {
    const contracts = await withTerms(db, staff)
    return yearsToCheck(today)
        .map((year) => ({
            storeId,
            year,
            minimum: rateOn(minimumWage, laterOf(`${year}-01-01`, today)).value,
            names: contracts
                .filter((member) =>
                    staysBelowMinimum(member, minimumWage, year, today),
                )
                .map(({ listedName }) => listedName),
        }))
        .filter(({ names }) => names.length > 0)
        .slice(0, 1)
}

async function pendingRequests(
    db: Db,
    storeIds: readonly string[],
): Promise<OwnerHome['requests']> {
    const soonest = await db
        .selectFrom('requests')
        .innerJoin('memberships', 'memberships.id', 'membershipId')
        .selectAll('requests')
        .select([
            'listedName as name',
            sql<number>`count(*) over ()`.as('total'),
        ])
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
    const { db, now, today } = context
    const midnight = startOfDay(today) + DAY
    const storeIds = (await ownedStores(context)).map(({ id }) => id)
    if (storeIds.length === 0) return { ...NOTHING, staleAt: midnight }
    const rates = await currentRates(db)
    const timelines = []
    const belowMinimum = []
    const present: MembershipRow[] = []
    for (const storeId of storeIds) {
        const members = await membersOf(db, storeId)
        const staff = members.filter((row) => stateOn(row, today) !== 'left')
        timelines.push(...(await timelinesOf(context, members)))
        belowMinimum.push(
            ...(await belowMinimumAt(context, storeId, staff, rates)),
        )
        present.push(...staff)
    }
    const roster = timelines.flatMap(
        ([{ id, storeId, listedName: name }, timeline]) =>
            rosterLines(timeline, now).map((line) => ({
                membershipId: id,
                storeId,
                name,
                ...line,
            })),
    )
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
        staleAt: timelines.reduce(
            (soonest, [, timeline]) =>
                Math.min(soonest, nextChangeOf(timeline, now)),
            midnight,
        ),
        belowMinimum,
        correctionRequests: await presentCorrections(
            db,
            await waitingCorrections(db, storeIds)
                .limit(CORRECTIONS_LISTED)
                .execute(),
        ),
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
