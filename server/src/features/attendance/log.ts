import { logLines } from '@staff/core/attendance/log'
import {
    ClockRecord,
    type LogDay,
    type LogEntry,
} from '@staff/core/contract/attendance'
import type { Grace } from '@staff/core/contract/terms'
import { wasEmployedIn } from '@staff/core/staff/employment'
import { byStart, spanOfDays, type Interval } from '@staff/core/time/interval'
import { addDays, dayOf, eachDay, type Day } from '@staff/core/time/seoul'
import { groupBy, sumOf } from '@staff/core/utils/lists'
import type { Db } from '../../db/database'
import type { MembershipRow } from '../../db/tables/staff'
import type { Context } from '../../http/context'
import { inSteps, MEMBERS_PER_STEP } from '../../http/steps'
import { byMember, idsOf, memberById, membersOf } from '../../queries/members'
import { ownedStores } from '../../queries/stores'
import { gracesOf } from '../../queries/terms'
import { timelinesDuring } from '../../queries/timelines'

export interface LogFilter {
    readonly from: Day
    readonly to: Day
    readonly membershipId?: string
}

type Log = Map<Day, Omit<LogDay, 'date' | 'workedMin'>>

const SHOWN_COLUMNS = ClockRecord.keyof().options.map(
    (column) => `clockRecords.${column}` as const,
)

/** For each step's members, the newest. Honest staff have a few in a month. */
const MAX_LONE_RECORDS = 1000

const sessionRecords = (
    db: Db,
    ids: readonly string[],
    { start, end }: Interval,
) =>
    db
        .selectFrom('workSessions')
        .innerJoin('clockRecords', (join) =>
            join.on((row) =>
                row('clockRecords.id', 'in', [
                    row.ref('inRecordId'),
                    row.ref('outRecordId').$notNull(),
                ]),
            ),
        )
        .select(SHOWN_COLUMNS)
        .where('workSessions.membershipId', 'in', ids)
        .where('start', '>=', start)
        .where('start', '<=', end)
        .execute()

/** Refused attempts, and outs with no in. */
export const loneRecords = (
    db: Db,
    ids: readonly string[],
    { start, end }: Interval,
): Promise<(ClockRecord & { membershipId: string })[]> =>
    db
        .selectFrom('clockRecords')
        .select([...SHOWN_COLUMNS, 'membershipId'])
        .where('sessionId', 'is', null)
        .where('membershipId', 'in', ids)
        .where('time', '>=', start)
        .where('time', '<', end)
        .orderBy('time', 'desc')
        .orderBy('id', 'desc')
        .limit(MAX_LONE_RECORDS)
        .execute()
        .then((records) => records.toReversed())

const loneEntry = (
    record: ClockRecord,
): Omit<LogEntry, 'membershipId' | 'storeId' | 'name'> => ({
    state: null,
    in: record.kind === 'in' ? record : null,
    out: record.kind === 'out' ? record : null,
    shift: null,
    overdue: false,
    lateMin: 0,
    workedMin: 0,
    breakMin: 0,
})

async function fill(
    log: Log,
    { db, now }: Context,
    members: readonly MembershipRow[],
    graces: readonly Grace[],
    { from, to }: LogFilter,
): Promise<void> {
    // Nights cross the period's ends, and a break depends on every session of its shift.
    const timelines = await timelinesDuring(
        db,
        members,
        spanOfDays(addDays(from, -1), addDays(to, 2)),
    )
    const lines = timelines.map(([member, timeline]) => ({
        member,
        ...logLines(timeline, graces, now),
    }))
    const reach = { ...spanOfDays(from, to) }
    for (const { session, date } of lines.flatMap((each) => each.sessions)) {
        if (!log.has(date)) continue
        reach.start = Math.min(reach.start, session.start)
        reach.end = Math.max(reach.end, session.start)
    }
    const records = await sessionRecords(db, idsOf(members), reach)
    const byId = new Map<string | null, ClockRecord>(
        records.map((record) => [record.id, record]),
    )
    const lone = byMember(
        await loneRecords(db, idsOf(members), spanOfDays(from, to)),
    )
    // Field by field: over a large store's month, merging by spread is measurably slow.
    for (const { member, sessions, shifts } of lines) {
        const { id: membershipId, storeId, listedName: name } = member
        for (const { shift, status } of shifts)
            log.get(shift.date)?.shifts.push({
                membershipId,
                storeId,
                name,
                shift,
                status,
            })
        for (const {
            date,
            session,
            shift,
            overdue,
            lateMin,
            workedMin,
            breakMin,
        } of sessions)
            log.get(date)?.entries.push({
                membershipId,
                storeId,
                name,
                shift,
                overdue,
                lateMin,
                workedMin,
                breakMin,
                state: session.state,
                in: byId.get(session.inRecordId) ?? null,
                out: byId.get(session.outRecordId) ?? null,
            })
        for (const record of lone.get(membershipId) ?? [])
            log.get(dayOf(record.time))?.entries.push({
                membershipId,
                storeId,
                name,
                ...loneEntry(record),
            })
    }
}

const timeOf = (entry: LogEntry): number => (entry.in ?? entry.out)?.time ?? 0

async function staffOf(
    { membershipId }: LogFilter,
    context: Context,
): Promise<MembershipRow[]> {
    if (membershipId) return [await memberById(context.db, membershipId)]
    const members = []
    for (const { id } of await ownedStores(context))
        members.push(...(await membersOf(context.db, id)))
    return members
}

/** Of a member, a store or all the caller's stores. Only the days on which something happened or was planned. */
export async function logOf(
    filter: LogFilter,
    context: Context,
): Promise<LogDay[]> {
    const { from, to } = filter
    const log: Log = new Map(
        eachDay(from, to).map((date) => [date, { entries: [], shifts: [] }]),
    )
    const present = (await staffOf(filter, context)).filter((member) =>
        wasEmployedIn(member, {
            first: addDays(from, -31),
            last: addDays(to, 31),
        }),
    )
    // A short period takes more members in a step.
    const size = Math.floor((MEMBERS_PER_STEP * 18) / (log.size + 5))
    for (const [storeId, members] of groupBy(
        present,
        (member) => member.storeId,
    )) {
        const graces = await gracesOf(context.db, storeId)
        await inSteps(members, size, (some) =>
            fill(log, context, some, graces, filter).then(() => []),
        )
    }
    return [...log]
        .filter(([, day]) => day.entries.length + day.shifts.length > 0)
        .map(([date, { entries, shifts }]) => ({
            date,
            workedMin: sumOf(entries, (entry) => entry.workedMin),
            entries: entries.toSorted((a, b) => timeOf(a) - timeOf(b)),
            shifts: shifts.toSorted((a, b) => byStart(a.shift, b.shift)),
        }))
}
