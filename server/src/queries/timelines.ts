// Loads the shifts and sessions that the attendance rules work on.
import type { WorkSession } from '@staff/core/attendance/sessions'
import { BLOCK_LOOKUP } from '@staff/core/attendance/shiftBlock'
import type { Timeline } from '@staff/core/attendance/shiftStatus'
import { standInsAround } from '@staff/core/schedule/standIns'
import { hasAgreedWeek } from '@staff/core/staff/agreedWeek'
import type { Employment } from '@staff/core/staff/employment'
import { byStart, type Interval } from '@staff/core/time/interval'
import { DAY, type Instant } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../db/database'
import type { WorkSessionRow } from '../db/tables/attendance'
import { byMember, idsOf } from './members'
import { publishedShiftsIn, releasesIn, type PresentedShift } from './shifts'
import { withTerms } from './terms'

export type LoadedSession = WorkSessionRow & WorkSession

export type MemberTimeline = Timeline<PresentedShift, LoadedSession>

type Employed = Employment & { readonly id: string }

const selectSessions = (db: Db) =>
    db
        .selectFrom('workSessions')
        .leftJoin('clockRecords', 'clockRecords.id', 'outRecordId')
        .selectAll('workSessions')
        .select('status as outStatus')

/** Sessions never overlap, so only a member's last one before a span can reach into it. */
const lastBefore = (db: Db, ids: readonly string[], start: Instant) =>
    db
        .selectFrom('memberships')
        .where('id', 'in', ids)
        .select((member) =>
            member
                .selectFrom('workSessions as earlier')
                .select('earlier.id')
                .whereRef('earlier.membershipId', '=', 'memberships.id')
                .where('earlier.start', '<', start)
                .where('earlier.state', '!=', sql.lit('void'))
                // Passes over a session of no length, which can share another's start.
                .where(
                    sql<boolean>`coalesce(earlier."end" > earlier.start, true)`,
                )
                .orderBy('earlier.start', 'desc')
                .limit(1)
                .as('id'),
        )

/** The sessions that start within a span, both ends included, or last into it. Each member's are in start order. */
export const sessionsDuring = async (
    db: Db,
    ids: readonly string[],
    { start, end }: Interval,
): Promise<LoadedSession[]> =>
    ids.length === 0
        ? []
        : [
              ...(await selectSessions(db)
                  .where('workSessions.id', 'in', lastBefore(db, ids, start))
                  .where((row) => row('end', 'is', null).or('end', '>', start))
                  .execute()),
              ...(await selectSessions(db)
                  .where('workSessions.membershipId', 'in', ids)
                  .where('start', '>=', start)
                  .where('start', '<=', end)
                  .orderBy('start')
                  .execute()),
          ]

/** The members' published shifts that start within a span, and those with the stand-ins. */
export async function slotsIn(
    db: Db,
    members: readonly Employed[],
    span: Interval,
): Promise<Map<string, Pick<MemberTimeline, 'shifts' | 'slots'>>> {
    const contracts = await withTerms(db, members)
    // A day either way, since a stand-in gives way to any shift of its day or that overlaps it.
    const around = { start: span.start - 2 * DAY, end: span.end + 2 * DAY }
    const published = byMember(
        await publishedShiftsIn(db, idsOf(members), around),
    )
    const released = byMember(
        await releasesIn(
            db,
            idsOf(contracts.filter(({ terms }) => terms.some(hasAgreedWeek))),
            around,
        ),
    )
    return new Map(
        contracts.map((contract) => {
            const all = published.get(contract.id) ?? []
            const shifts = all.filter(
                ({ start }) => span.start <= start && start <= span.end,
            )
            const standIns = standInsAround(
                [span],
                contract,
                all,
                released.get(contract.id) ?? [],
            )
            return [
                contract.id,
                {
                    shifts,
                    slots:
                        standIns.length > 0
                            ? [...shifts, ...standIns].sort(byStart)
                            : shifts,
                },
            ]
        }),
    )
}

/** All that can decide the link and the block of an in. */
export async function slotsAround(
    db: Db,
    member: Employed,
    time: Instant,
): Promise<Pick<MemberTimeline, 'shifts' | 'slots'>> {
    const found = await slotsIn(db, [member], {
        start: time - BLOCK_LOOKUP.before,
        end: time + BLOCK_LOOKUP.after,
    })
    return found.get(member.id) ?? { shifts: [], slots: [] }
}

/** For each member: enough to judge every shift and session that lies within the span. */
export async function timelinesDuring<Member extends Employed>(
    db: Db,
    members: readonly Member[],
    span: Interval,
): Promise<[Member, MemberTimeline][]> {
    const sessions = await sessionsDuring(db, idsOf(members), span)
    const earliestIn = sessions.reduce(
        (earliest, { start }) => Math.min(earliest, start),
        span.start,
    )
    const plans = await slotsIn(db, members, {
        // The block of an older session ended before the span.
        start:
            Math.max(earliestIn, span.start - BLOCK_LOOKUP.after) -
            BLOCK_LOOKUP.before,
        end: span.end + BLOCK_LOOKUP.before,
    })
    const own = byMember(sessions)
    return members.map((member) => [
        member,
        {
            shifts: [],
            slots: [],
            sessions: own.get(member.id) ?? [],
            ...plans.get(member.id),
        },
    ])
}

export async function timelineDuring(
    db: Db,
    member: Employed,
    span: Interval,
): Promise<MemberTimeline> {
    const [found] = await timelinesDuring(db, [member], span)
    return found?.[1] ?? { shifts: [], slots: [], sessions: [] }
}
