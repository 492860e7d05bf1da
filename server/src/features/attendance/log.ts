import { logLines } from '@staff/core/attendance/log'
import {
    ClockRecord,
    type LogDay,
    type LogEntry,
} from '@staff/core/contract/attendance'
import { byStart, spanOfDays } from '@staff/core/time/interval'
import { addDays, dayOf, eachDay, type Day } from '@staff/core/time/seoul'
import { sumOf } from '@staff/core/utils/lists'
import { precompiled } from '../../db/precompiled'
import type { MembershipRow } from '../../db/tables/staff'
import type { Context } from '../../http/context'
import { memberById, membersOf } from '../../queries/members'
import { ownedStores } from '../../queries/stores'
import {
    filteredIds,
    forFilter,
    oneMember,
    timelinesDuring,
    type MemberFilter,
} from '../../queries/timelines'

interface Period {
    readonly from: Day
    readonly to: Day
}

type Log = Map<Day, Omit<LogDay, 'date' | 'workedMin'>>

const SHOWN_COLUMNS = ClockRecord.keyof().options.map(
    (column) => `clockRecords.${column}` as const,
)

const findSessionRecords = forFilter((by) =>
    precompiled((db, args) =>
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
            .where(
                'workSessions.membershipId',
                'in',
                filteredIds(db, by, args.id),
            )
            .where('start', '>=', args.start)
            .where('start', '<=', args.end),
    ),
)

const findLoneRecords = forFilter((by) =>
    precompiled((db, args) =>
        db
            .selectFrom('clockRecords')
            .select([...SHOWN_COLUMNS, 'membershipId'])
            .where('sessionId', 'is', null)
            .where('membershipId', 'in', filteredIds(db, by, args.id))
            .where('time', '>=', args.start)
            .where('time', '<=', args.end),
    ),
)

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
    filter: MemberFilter,
    members: readonly MembershipRow[],
    { from, to }: Period,
): Promise<void> {
    // Nights cross the period's ends, and a break depends on every session of its shift.
    const span = spanOfDays(addDays(from, -1), addDays(to, 2))
    const timelines = await timelinesDuring(db, filter, span)
    const lines = members.map(({ id, storeId, name }) => ({
        whose: { membershipId: id, storeId, name },
        ...logLines(timelines.get(id) ?? { shifts: [], sessions: [] }, now),
    }))

    const reach = { ...spanOfDays(from, to) }
    for (const { session, date } of lines.flatMap((each) => each.sessions)) {
        if (!log.has(date)) continue
        reach.start = Math.min(reach.start, session.start)
        reach.end = Math.max(reach.end, session.start)
    }
    const records = await findSessionRecords(db, filter, reach)
    const byId = new Map<string | null, ClockRecord>(
        records.map((record) => [record.id, record]),
    )
    const lone = await findLoneRecords(db, filter, spanOfDays(from, to))

    // Field by field: over a large store's month, merging by spread is measurably slow.
    for (const { whose, sessions, shifts } of lines) {
        const { membershipId, storeId, name } = whose
        for (const { shift, status } of shifts)
            log.get(shift.date)?.shifts.push({
                membershipId,
                storeId,
                name,
                shift,
                status,
            })
        for (const line of sessions) {
            const { session, shift, overdue, lateMin, workedMin, breakMin } =
                line
            log.get(line.date)?.entries.push({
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
        }
        for (const record of lone) {
            if (record.membershipId !== whose.membershipId) continue
            const entry = { ...whose, ...loneEntry(record) }
            log.get(dayOf(record.time))?.entries.push(entry)
        }
    }
}

const emptyLog = ({ from, to }: Period): Log =>
    new Map(
        eachDay(from, to).map((date) => [date, { entries: [], shifts: [] }]),
    )

const timeOf = (entry: LogEntry): number => (entry.in ?? entry.out)?.time ?? 0

/** Only the days on which something happened or was planned. */
const daysOf = (log: Log): LogDay[] =>
    [...log]
        .filter(([, day]) => day.entries.length + day.shifts.length > 0)
        .map(([date, { entries, shifts }]) => ({
            date,
            workedMin: sumOf(entries, (entry) => entry.workedMin),
            entries: entries.toSorted((a, b) => timeOf(a) - timeOf(b)),
            shifts: shifts.toSorted((a, b) => byStart(a.shift, b.shift)),
        }))

export async function memberLog(
    { membershipId, ...period }: Period & { membershipId: string },
    context: Context,
): Promise<LogDay[]> {
    const log = emptyLog(period)
    const member = await memberById(context.db, membershipId)
    await fill(log, context, oneMember(membershipId), [member], period)
    return daysOf(log)
}

export async function ownerLog(
    { membershipId, ...period }: Period & { membershipId?: string },
    context: Context,
): Promise<LogDay[]> {
    if (membershipId) return memberLog({ ...period, membershipId }, context)
    const log = emptyLog(period)
    for (const { id } of await ownedStores(context)) {
        const members = await membersOf(context.db, id)
        await fill(log, context, { by: 'storeId', id }, members, period)
    }
    return daysOf(log)
}
