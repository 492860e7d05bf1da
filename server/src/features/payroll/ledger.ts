// Everything that pay is calculated from, read for a whole store in a handful of queries.
import type { SessionState } from '@staff/core/contract/attendance'
import type { PayTerms, StoreSize } from '@staff/core/contract/terms'
import { officialHolidays } from '@staff/core/pay/holidays'
import type { Calendar, Conditions } from '@staff/core/pay/payMonth'
import type { DayRange } from '@staff/core/pay/reach'
import type { Work } from '@staff/core/pay/timesheet'
import { byStart, type ScheduledShift } from '@staff/core/pay/workedTime'
import type { Interval } from '@staff/core/time/interval'
import { addDays, type Day, type Instant } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { MembershipRow, StoreRow } from '../../db/tables/staff'
import { spanOfDays } from '../schedule/shifts'
import { storeSizesOf } from '../terms/history'

/** A session can start days before its work day, and reach shifts days after it. */
const MARGIN_DAYS = 7

export interface Rules {
    readonly store: StoreRow
    readonly sizes: readonly StoreSize[]
    readonly holidays: ReadonlySet<Day>
}

export interface UnsettledSession {
    readonly start: Instant
    readonly end: Instant | null
    readonly state: SessionState
    readonly inRecordId: string
}

export interface Account {
    readonly member: MembershipRow
    readonly conditions: Conditions & { readonly terms: PayTerms[] }
    readonly work: Omit<Work, 'shifts'> & {
        readonly shifts: (ScheduledShift & { readonly id: string })[]
        readonly sessions: Interval[]
        readonly released: ScheduledShift[]
    }
    /** Sessions that are open, or wait for a decision. */
    readonly unsettled: UnsettledSession[]
}

/** With the one-off holidays of the month, the month before and their weeks. */
export async function rulesOf(
    db: Db,
    store: StoreRow,
    { first, last }: Calendar,
): Promise<Rules> {
    const extra = await db
        .selectFrom('extraHolidays')
        .select('date')
        .where('date', '>=', addDays(first, -31 - MARGIN_DAYS))
        .where('date', '<=', addDays(last, MARGIN_DAYS))
        .execute()
    return {
        store,
        sizes: await storeSizesOf(db, store.id),
        holidays: new Set([
            ...officialHolidays,
            ...extra.map(({ date }) => date),
        ]),
    }
}

export const wasEmployedIn = (
    { joinedAt, leftAt }: MembershipRow,
    { first, last }: DayRange,
): boolean =>
    joinedAt !== null &&
    joinedAt <= last &&
    (leftAt === null || leftAt >= first)

async function readRows(
    db: Db,
    storeId: string,
    { first, last }: DayRange,
    membershipId?: string,
) {
    const [column, id] = membershipId
        ? (['membershipId', membershipId] as const)
        : (['storeId', storeId] as const)
    const { start, end } = spanOfDays(
        addDays(first, -MARGIN_DAYS),
        addDays(last, MARGIN_DAYS),
    )
    const staff = db
        .selectFrom('memberships')
        .where(membershipId ? 'id' : 'storeId', '=', id)
        .where('joinedAt', 'is not', null)
    return {
        members: await staff
            .selectAll()
            .orderBy('staffNumber')
            .orderBy('joinedAt')
            .execute(),
        terms: await db
            .selectFrom('payTerms')
            .selectAll()
            .where('membershipId', 'in', staff.select('id'))
            .orderBy('from')
            .execute(),
        shifts: await db
            .selectFrom('shifts')
            .select(['id', 'membershipId', 'date', 'start', 'end', 'breakMin'])
            .where(column, '=', id)
            .where('start', '>=', start)
            .where('start', '<', end)
            .where('publishedAt', 'is not', null)
            .execute(),
        sessions: await db
            .selectFrom('workSessions')
            .select(['membershipId', 'start', 'end', 'state'])
            // Reading this for every paid session too would slow a large store's month.
            .select(
                sql<
                    string | null
                >`case when state in ('open', 'doubtful') then "inRecordId" end`.as(
                    'inRecordId',
                ),
            )
            .where('membershipId', 'in', staff.select('id'))
            .where('start', '>=', start)
            .where('start', '<', end)
            .execute(),
        requests: await db
            .selectFrom('requests')
            .select([
                'shiftId',
                'membershipId',
                'date',
                'start',
                'end',
                'breakMin',
            ])
            .where(column, '=', id)
            .where('state', '=', 'approved')
            .where('date', '>=', first)
            .where('date', '<=', last)
            .orderBy('decidedAt', 'desc')
            .execute(),
    }
}

/** An account for each member who was ever taken on, or for one of them, by staff number. */
export async function accountsOf(
    db: Db,
    { store, sizes, holidays }: Rules,
    range: DayRange,
    membershipId?: string,
): Promise<Account[]> {
    const rows = await readRows(db, store.id, range, membershipId)
    const accounts = new Map<string, Account>()
    for (const member of rows.members) {
        const { joinedAt, leftAt } = member
        const fixedWeekdays = JSON.parse(member.fixedWeekdays) as number[]
        accounts.set(member.id, {
            member,
            conditions: {
                joinedAt,
                leftAt,
                fixedWeekdays,
                terms: [],
                sizes,
                holidays,
            },
            work: {
                weekStartDay: store.weekStartDay,
                shifts: [],
                sessions: [],
                released: [],
            },
            unsettled: [],
        })
    }
    for (const terms of rows.terms)
        accounts.get(terms.membershipId)?.conditions.terms.push(terms)
    for (const shift of rows.shifts)
        accounts.get(shift.membershipId)?.work.shifts.push(shift)
    for (const {
        membershipId: id,
        start,
        end,
        state,
        inRecordId,
    } of rows.sessions) {
        const account = accounts.get(id)
        if (state === 'paid' && end !== null)
            account?.work.sessions.push({ start, end })
        else if (inRecordId !== null)
            account?.unsettled.push({ start, end, state, inRecordId })
    }
    // A shift that was handed over and later handed back was agreed only once.
    const counted = new Set<string>()
    for (const request of rows.requests) {
        const work = accounts.get(request.membershipId)?.work
        const key = request.membershipId + request.shiftId
        if (
            !counted.has(key) &&
            !work?.shifts.some((shift) => shift.id === request.shiftId)
        )
            work?.released.push(request)
        counted.add(key)
    }
    for (const { work } of accounts.values()) work.shifts.sort(byStart)
    return [...accounts.values()]
}
