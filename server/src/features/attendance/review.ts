// Records as the owner sees them when deciding.
import {
    isPoorReception,
    ROUTINE_FLAGS,
    ROUTINE_MARKS,
} from '@staff/core/attendance/review'
import { BLOCK_LOOKUP, blockOf } from '@staff/core/attendance/shiftBlock'
import {
    REVIEW_PAGE,
    type RecordInContext,
} from '@staff/core/contract/attendance'
import type { OwnerHome } from '@staff/core/contract/home'
import { DAY } from '@staff/core/time/seoul'
import { groupBy } from '@staff/core/utils/lists'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { ClockRecordRow } from '../../db/tables/attendance'
import { byMember, idsOf } from '../../queries/members'
import { slotsIn } from '../../queries/timelines'

const SAME_CAUSE_WITHIN = 30 * DAY

type Doubted = Pick<
    ClockRecordRow,
    'membershipId' | 'time' | 'flagReason' | 'mark'
>

/** The flagged and marked records of the same people, over the time that each record looks back on. */
const doubtedAround = (
    db: Db,
    records: readonly Doubted[],
): Promise<Doubted[]> =>
    db
        .selectFrom('clockRecords')
        .select(['membershipId', 'time', 'flagReason', 'mark'])
        .where(sql<boolean>`("flagReason" is not null or mark is not null)`)
        .where('membershipId', 'in', [
            ...new Set(records.map(({ membershipId }) => membershipId)),
        ])
        .where(
            'time',
            '>',
            Math.min(...records.map(({ time }) => time)) - SAME_CAUSE_WITHIN,
        )
        .where('time', '<=', Math.max(...records.map(({ time }) => time)))
        .execute()

function sameCauseCount(record: Doubted, doubted: readonly Doubted[]): number {
    const cause = record.flagReason ?? record.mark
    return doubted.filter(
        ({ time, flagReason, mark }) =>
            cause !== null &&
            (flagReason ?? mark) === cause &&
            time <= record.time &&
            time > record.time - SAME_CAUSE_WITHIN,
    ).length
}

/** They come back oldest first. */
export async function recordsInContext(
    db: Db,
    ids: readonly string[],
): Promise<RecordInContext[]> {
    if (ids.length === 0) return []
    const records = await db
        .selectFrom('clockRecords as record')
        .leftJoin('workSessions as session', 'session.id', 'record.sessionId')
        .innerJoin('memberships as member', 'member.id', 'record.membershipId')
        .leftJoin(
            'memberships as colleague',
            'colleague.id',
            'record.sharedWithId',
        )
        .selectAll('record')
        .select([
            'member.listedName as name',
            'member.joinedAt',
            'member.leftAt',
            'colleague.listedName as sharedWith',
            'start',
            'end',
            'state',
            'inRecordId',
            'outRecordId',
        ])
        .where('record.id', 'in', ids)
        .orderBy('record.time')
        .orderBy('record.id')
        .execute()
    if (records.length === 0) return []
    const halves = await db
        .selectFrom('clockRecords')
        .selectAll()
        .where(
            'id',
            'in',
            records.flatMap(({ id, inRecordId, outRecordId }) => [
                inRecordId ?? id,
                outRecordId ?? id,
            ]),
        )
        .execute()
    const doubted = byMember(await doubtedAround(db, records))
    // Records that lie close together, as most do, share one look at the schedule.
    const batchOf = ({ start, time }: (typeof records)[number]): number =>
        Math.floor((start ?? time) / (7 * DAY))
    const plans = new Map<number, Awaited<ReturnType<typeof slotsIn>>>()
    for (const [batch, some] of groupBy(records, batchOf)) {
        const members = new Map(
            some.map(({ membershipId: id, joinedAt, leftAt }) => [
                id,
                { id, joinedAt, leftAt },
            ]),
        )
        const times = some.map(({ start, time }) => start ?? time)
        plans.set(
            batch,
            await slotsIn(db, [...members.values()], {
                start: Math.min(...times) - BLOCK_LOOKUP.before,
                end: Math.max(...times) + BLOCK_LOOKUP.after,
            }),
        )
    }
    return records.map((record) => {
        const { id, membershipId, sessionId, start, end, state, time } = record
        const { shifts = [], slots = [] } =
            plans.get(batchOf(record))?.get(membershipId) ?? {}
        const block = start === null ? [] : blockOf({ start, end }, slots)
        // A lone out most likely ends the last shift that began before it.
        const shift =
            start === null
                ? shifts.findLast(
                      (each) => each.start < time && each.start >= time - DAY,
                  )
                : shifts.find((each) => block.includes(each))
        return {
            ...record,
            awaitsReview: Boolean(record.awaitsReview),
            shift: shift ?? null,
            partner:
                halves.find(
                    (half) =>
                        sessionId &&
                        half.sessionId === sessionId &&
                        half.id !== id,
                ) ?? null,
            poorReception: isPoorReception(
                record,
                start === null || state === null ? null : { start, state },
                slots,
            ),
            sameCauseCount: sameCauseCount(
                record,
                doubted.get(membershipId) ?? [],
            ),
        }
    })
}

/** Flagged records wait for a decision; accepted ones wait because they are marked. */
export async function reviewQueue(
    db: Db,
    storeIds: readonly string[],
    status: 'flagged' | 'accepted',
): Promise<OwnerHome['flagged']> {
    const oldest = await db
        .selectFrom('clockRecords')
        .select(['id', sql<number>`count(*) over ()`.as('total')])
        .where('storeId', 'in', storeIds)
        .where('awaitsReview', '=', sql.lit(1))
        .where('status', '=', status)
        // Routine doubts come last, so that fifty of them hide no other.
        .orderBy((row) =>
            row
                .case()
                .when(
                    status === 'flagged'
                        ? row('flagReason', 'in', ROUTINE_FLAGS).and(
                              'mark',
                              'is',
                              null,
                          )
                        : row('mark', 'in', ROUTINE_MARKS),
                )
                .then(sql.lit(1))
                .else(sql.lit(0))
                .end(),
        )
        .orderBy('time')
        .orderBy('id')
        .limit(REVIEW_PAGE)
        .execute()
    return {
        records: await recordsInContext(db, idsOf(oldest)),
        total: oldest[0]?.total ?? 0,
    }
}
