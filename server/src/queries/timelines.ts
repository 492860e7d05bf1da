// Loads the shifts and sessions that the attendance rules work on.
import { BLOCK_LOOKUP } from '@staff/core/attendance/shiftBlock'
import type { WorkSession } from '@staff/core/attendance/sessions'
import type { Shift } from '@staff/core/contract/schedule'
import type { Interval } from '@staff/core/time/interval'
import type { Instant } from '@staff/core/time/seoul'
import { sql, type Expression } from 'kysely'
import type { Db } from '../db/database'
import { precompiled } from '../db/precompiled'
import type { WorkSessionRow } from '../db/tables/attendance'
import { presentShift } from './shifts'

/** One member, a store's members, or all of a user's memberships. */
export interface MemberFilter {
    readonly by: 'id' | 'storeId' | 'userId'
    readonly id: string
}

export const oneMember = (id: string): MemberFilter => ({ by: 'id', id })

export type PublishedShift = Shift & { publishedAt: Instant | null }
export type LoadedSession = WorkSessionRow & WorkSession

export interface MemberTimeline {
    readonly shifts: PublishedShift[]
    readonly sessions: LoadedSession[]
}

type Query<Row> = (db: Db, args: Interval & { id: string }) => Promise<Row[]>

/** Precompiles a query once for each kind of filter. */
export function forFilter<Row>(
    build: (by: MemberFilter['by']) => Query<Row>,
): (db: Db, filter: MemberFilter, span: Interval) => Promise<Row[]> {
    const queries = {
        id: build('id'),
        storeId: build('storeId'),
        userId: build('userId'),
    }
    return (db, { by, id }, { start, end }) =>
        queries[by](db, { id, start, end })
}

export const filteredIds = (
    db: Db,
    by: MemberFilter['by'],
    id: string,
): Expression<string> =>
    db.selectFrom('memberships').select('id').where(by, '=', id).$asScalar()

const SHIFT_COLUMNS = { id: 'membershipId', storeId: 'storeId' } as const

const findShifts = forFilter((by) =>
    precompiled((db, args) =>
        db
            .selectFrom('shifts')
            .selectAll()
            .where((row) =>
                by === 'userId'
                    ? row('membershipId', 'in', filteredIds(db, by, args.id))
                    : row(SHIFT_COLUMNS[by], '=', args.id),
            )
            .where('start', '>=', args.start)
            .where('start', '<=', args.end)
            .where('publishedAt', 'is not', null)
            .orderBy('start'),
    ),
)

/** The published shifts that start within a span, both ends included, in start order. */
export const shiftsStarting = async (
    db: Db,
    filter: MemberFilter,
    span: Interval,
): Promise<PublishedShift[]> =>
    (await findShifts(db, filter, span)).map(presentShift)

/** All that can decide the link and the run of an in. */
export const shiftsAround = (
    db: Db,
    membershipId: string,
    time: Instant,
): Promise<PublishedShift[]> =>
    shiftsStarting(db, oneMember(membershipId), {
        start: time - BLOCK_LOOKUP.before,
        end: time + BLOCK_LOOKUP.after,
    })

const selectSessions = (db: Db) =>
    db
        .selectFrom('workSessions')
        .leftJoin('clockRecords', 'clockRecords.id', 'outRecordId')
        .selectAll('workSessions')
        .select('status as outStatus')

const findStarting = forFilter((by) =>
    precompiled((db, args) =>
        selectSessions(db)
            .where(
                'workSessions.membershipId',
                'in',
                filteredIds(db, by, args.id),
            )
            .where('start', '>=', args.start)
            .where('start', '<=', args.end)
            .orderBy('start'),
    ),
)

// Sessions never overlap, so only a member's last one before a span can reach into it.
const findReachingIn = forFilter((by) =>
    precompiled((db, args) =>
        selectSessions(db)
            .where(
                'workSessions.id',
                'in',
                db
                    .selectFrom('memberships')
                    .where(by, '=', args.id)
                    .select((member) =>
                        member
                            .selectFrom('workSessions as earlier')
                            .select('earlier.id')
                            .whereRef(
                                'earlier.membershipId',
                                '=',
                                'memberships.id',
                            )
                            .where('earlier.start', '<', args.start)
                            .where('earlier.state', '!=', sql.lit('void'))
                            // Passes over a session of no length, which can share another's start.
                            .where(
                                sql<boolean>`coalesce(earlier."end" > earlier.start, true)`,
                            )
                            .orderBy('earlier.start', 'desc')
                            .limit(1)
                            .as('id'),
                    ),
            )
            .where((row) =>
                row.or([row('end', 'is', null), row('end', '>', args.start)]),
            ),
    ),
)

/** The sessions that start within a span or last into it; each member's are in start order. */
export const sessionsDuring = async (
    db: Db,
    filter: MemberFilter,
    span: Interval,
): Promise<LoadedSession[]> => [
    ...(await findReachingIn(db, filter, span)),
    ...(await findStarting(db, filter, span)),
]

/** By membership: enough to judge every shift and session that lies within the span. */
export async function timelinesDuring(
    db: Db,
    filter: MemberFilter,
    span: Interval,
): Promise<Map<string, MemberTimeline>> {
    const sessions = await sessionsDuring(db, filter, span)
    const earliestIn = sessions.reduce(
        (earliest, { start }) => Math.min(earliest, start),
        span.start,
    )
    const shifts = await shiftsStarting(db, filter, {
        // The run of an older session ended before the span.
        start:
            Math.max(earliestIn, span.start - BLOCK_LOOKUP.after) -
            BLOCK_LOOKUP.before,
        end: span.end + BLOCK_LOOKUP.before,
    })
    const timelines = new Map<string, MemberTimeline>()
    const timelineOf = (membershipId: string): MemberTimeline => {
        const timeline = timelines.get(membershipId) ?? {
            shifts: [],
            sessions: [],
        }
        timelines.set(membershipId, timeline)
        return timeline
    }
    for (const shift of shifts)
        timelineOf(shift.membershipId).shifts.push(shift)
    for (const session of sessions)
        timelineOf(session.membershipId).sessions.push(session)
    return timelines
}
