// A store's month: for each member, the facts, the stored stubs and the records that wait.
import {
    calendarOf,
    payMonthOf,
    type Calendar,
    type PayMonth,
} from '@staff/core/pay/payMonth'
import { reachOf, wholeWeeksOf, type DayRange } from '@staff/core/pay/reach'
import { timesheetOf } from '@staff/core/pay/timesheet'
import {
    addMonths,
    DAY,
    type Instant,
    type Month,
} from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { StoreRow } from '../../db/tables/staff'
import type { Moment } from '../../http/handler'
import { notFound } from '../../http/refusal'
import { spanOfDays } from '../schedule/shifts'
import { storeById } from '../stores/stores'
import { accountsOf, rulesOf, wasEmployedIn, type Account } from './ledger'
import { HEAD_COLUMNS, type StubHead } from './stubRows'

/** How far a record can lie from the work day of its session. */
const RECORD_MARGIN = 3 * DAY

export interface WaitingRecord {
    readonly id: string
    readonly membershipId: string
    readonly time: Instant
    /** Of its session, when it has one. */
    readonly start: Instant | null
    readonly end: Instant | null
}

/** One member's part of the month. */
export interface Page extends Account {
    readonly store: StoreRow
    readonly now: Instant
    readonly month: PayMonth
    readonly wholeWeeks: DayRange
    readonly isEmployed: boolean
    readonly draft: StubHead | undefined
    /** Oldest first; the last is the one in force. */
    readonly sent: readonly StubHead[]
    /** The stub in force for the month before, with that month as it stands now. */
    readonly before:
        { readonly stub: StubHead; readonly month: PayMonth } | undefined
    readonly waiting: readonly WaitingRecord[]
}

interface Selection {
    readonly storeId: string
    readonly month: Month
    readonly membershipId?: string
}

function byMember<Row extends { readonly membershipId: string }>(
    rows: readonly Row[],
): Map<string, Row[]> {
    const groups = new Map<string, Row[]>()
    for (const row of rows) {
        const group = groups.get(row.membershipId)
        if (group) group.push(row)
        else groups.set(row.membershipId, [row])
    }
    return groups
}

const stubsOf = (
    db: Db,
    { storeId, membershipId }: Selection,
    calendars: readonly Calendar[],
): Promise<StubHead[]> =>
    db
        .selectFrom('payStubs')
        .select(HEAD_COLUMNS)
        .where(
            membershipId ? 'membershipId' : 'storeId',
            '=',
            membershipId ?? storeId,
        )
        .where(
            'month',
            'in',
            calendars.map(({ month }) => month),
        )
        .orderBy('sentAt')
        .orderBy('id')
        .execute()

function waitingRecords(
    db: Db,
    storeId: string,
    { first, last }: DayRange,
): Promise<WaitingRecord[]> {
    const { start, end } = spanOfDays(first, last)
    return db
        .selectFrom('clockRecords as record')
        .leftJoin('workSessions as session', 'session.id', 'record.sessionId')
        .select(['record.id', 'record.membershipId', 'time', 'start', 'end'])
        .where('record.storeId', '=', storeId)
        .where('awaitsReview', '=', sql.lit(1))
        .where('time', '>=', start - RECORD_MARGIN)
        .where((row) =>
            row.or([
                row('time', '<', end + RECORD_MARGIN),
                row('start', '<', end),
            ]),
        )
        .orderBy('time')
        .execute()
}

/** A page for everyone who was employed in the month, or has a stub for it. */
export async function openBook(
    { db, now }: Moment,
    selection: Selection,
): Promise<Page[]> {
    const store = await storeById(db, selection.storeId)
    const calendar = calendarOf(selection.month)
    const monthBefore = calendarOf(addMonths(selection.month, -1))
    const rules = await rulesOf(db, store, calendar)
    const stubs = await stubsOf(db, selection, [calendar, monthBefore])
    const isSentBefore = (stub: StubHead): boolean =>
        stub.month === monthBefore.month &&
        stub.sentAt !== null &&
        stub.supersededAt === null

    const reach = reachOf(
        stubs.some(isSentBefore) ? [monthBefore, calendar] : [calendar],
        store.weekStartDay,
        rules,
    )
    const wholeWeeks = wholeWeeksOf(calendar, store.weekStartDay)
    const accounts = await accountsOf(db, rules, reach, selection.membershipId)
    const waiting = byMember(await waitingRecords(db, store.id, wholeWeeks))
    const stubsByMember = byMember(stubs)

    return accounts.flatMap((account): Page[] => {
        const { member, conditions } = account
        const own = stubsByMember.get(member.id) ?? []
        const current = own.filter((stub) => stub.month === calendar.month)
        const isEmployed = wasEmployedIn(member, calendar)
        if (!isEmployed && current.length === 0) return []
        const timesheet = timesheetOf(account.work)
        const stubBefore = own.find(isSentBefore)
        return [
            {
                ...account,
                store,
                now,
                wholeWeeks,
                isEmployed,
                month: payMonthOf(calendar, conditions, timesheet),
                draft: current.find((stub) => stub.sentAt === null),
                sent: current.filter((stub) => stub.sentAt !== null),
                before: stubBefore && {
                    stub: stubBefore,
                    month: payMonthOf(monthBefore, conditions, timesheet),
                },
                waiting: waiting.get(member.id) ?? [],
            },
        ]
    })
}

/** False for a draft left behind when a hire date or last day moved. */
export const isOwed = (page: Page): boolean =>
    page.isEmployed || page.sent.length > 0

export async function pageOf(
    moment: Moment,
    { storeId, month, membershipId }: StubHead,
): Promise<Page> {
    const [page] = await openBook(moment, { storeId, month, membershipId })
    if (!page || !isOwed(page)) throw notFound()
    return page
}
