// Everything that pay is calculated from, read for a whole store in a handful of queries.
import type { ScheduledShift } from '@staff/core/attendance/workedTime'
import type { PayTerms, StoreSize } from '@staff/core/contract/terms'
import { officialHolidays } from '@staff/core/pay/holidays'
import type { Calendar, Conditions } from '@staff/core/pay/payMonth'
import type { Work } from '@staff/core/pay/timesheet'
import {
    byStart,
    spanOfDays,
    type DayRange,
    type Interval,
} from '@staff/core/time/interval'
import { addDays, dayOf, type Day, type Instant } from '@staff/core/time/seoul'
import { sql, type AliasedRawBuilder } from 'kysely'
import type { Db } from '../../db/database'
import type { MembershipRow, StoreRow } from '../../db/tables/staff'
import { storeSizesOf } from '../../queries/terms'

/** A session can start days before its work day, and lookback shifts days after it. */
const MARGIN_DAYS = 7

export interface StoreConditions {
    readonly store: StoreRow
    readonly sizes: readonly StoreSize[]
    readonly holidays: ReadonlySet<Day>
}

export interface UnsettledSession {
    readonly start: Instant
    readonly end: Instant | null
    readonly inRecordId: string
}

export interface MemberPayInputs {
    readonly member: MembershipRow
    readonly conditions: Conditions & { readonly terms: PayTerms[] }
    readonly work: Work & {
        readonly shifts: ScheduledShift[]
        readonly sessions: Interval[]
        readonly released: ScheduledShift[]
    }
    /** Sessions that are open, or wait for a decision. */
    readonly unsettled: UnsettledSession[]
}

/** With the one-off holidays of the month, the month before and their weeks. */
export async function loadStoreConditions(
    db: Db,
    store: StoreRow,
    { first, last }: Calendar,
): Promise<StoreConditions> {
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

/**
 * A member's rows as one text of whole numbers. A large store's month has 100,000 shifts and
 * sessions, and the drivers take several times longer to build a row than the database to find it.
 */
function packed(...columns: string[]): AliasedRawBuilder<string, 'numbers'> {
    const row = sql.join(
        columns.map((column) => sql.ref(column)),
        sql` || ',' || `,
    )
    return sql<string>`string_agg(${row}, ',')`.as('numbers')
}

function unpack<Item>(
    text: string,
    width: number,
    itemOf: (...row: number[]) => Item,
): Item[] {
    const numbers = JSON.parse(`[${text}]`) as number[]
    const items: Item[] = []
    for (let at = 0; at < numbers.length; at += width)
        items.push(itemOf(...numbers.slice(at, at + width)))
    return items
}

async function readRows(
    db: Db,
    storeId: string,
    { first, last }: DayRange,
    membershipId?: string,
) {
    const id = membershipId ?? storeId
    const { start, end } = spanOfDays(
        addDays(first, -MARGIN_DAYS),
        addDays(last, MARGIN_DAYS),
    )
    const staff = db
        .selectFrom('memberships')
        .where(membershipId ? 'id' : 'storeId', '=', id)
        .where('joinedAt', 'is not', null)
    const isInRange = sql<boolean>`"membershipId" in ${staff.select('id')} and start >= ${start} and start < ${end}`
    const sessions = db.selectFrom('workSessions').where(isInRange)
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
            .select(['membershipId', packed('start', 'end', 'breakMin')])
            .where(isInRange)
            .where('publishedAt', 'is not', null)
            .groupBy('membershipId')
            .execute(),
        paid: await sessions
            .select(['membershipId', packed('start', 'end')])
            .where('state', '=', 'paid')
            .groupBy('membershipId')
            .execute(),
        unsettled: await sessions
            .select(['membershipId', 'start', 'end', 'inRecordId'])
            .where('state', 'in', ['open', 'doubtful'])
            .execute(),
        released: await db
            .selectFrom('requests')
            .select([
                'shiftId',
                'membershipId',
                'date',
                'start',
                'end',
                'breakMin',
            ])
            .distinct()
            .where(membershipId ? 'membershipId' : 'storeId', '=', id)
            .where('state', '=', 'approved')
            .where('date', '>=', first)
            .where('date', '<=', last)
            // A shift that was handed over and later handed back was agreed only once.
            .where((row) =>
                row.not(
                    row.exists(
                        row
                            .selectFrom('shifts')
                            .select('shifts.id')
                            .whereRef('shifts.id', '=', 'requests.shiftId')
                            .whereRef(
                                'shifts.membershipId',
                                '=',
                                'requests.membershipId',
                            ),
                    ),
                ),
            )
            .execute(),
    }
}

/** An inputs for each member who was ever taken on, or for one of them, by staff number. */
export async function loadPayInputs(
    db: Db,
    { store, sizes, holidays }: StoreConditions,
    range: DayRange,
    membershipId?: string,
): Promise<MemberPayInputs[]> {
    const rows = await readRows(db, store.id, range, membershipId)
    const everyone = new Map<string, MemberPayInputs>()
    for (const member of rows.members) {
        const { joinedAt, leftAt } = member
        const fixedWeekdays = JSON.parse(member.fixedWeekdays) as number[]
        everyone.set(member.id, {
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
        everyone.get(terms.membershipId)?.conditions.terms.push(terms)
    for (const { membershipId: id, numbers } of rows.shifts) {
        const shifts = unpack(numbers, 3, (start, end, breakMin) => ({
            date: dayOf(start),
            start,
            end,
            breakMin,
        }))
        everyone.get(id)?.work.shifts.push(...shifts.toSorted(byStart))
    }
    for (const { membershipId: id, numbers } of rows.paid)
        everyone
            .get(id)
            ?.work.sessions.push(
                ...unpack(numbers, 2, (start, end) => ({ start, end })),
            )
    for (const session of rows.unsettled)
        everyone.get(session.membershipId)?.unsettled.push(session)
    for (const shift of rows.released)
        everyone.get(shift.membershipId)?.work.released.push(shift)
    return [...everyone.values()]
}
