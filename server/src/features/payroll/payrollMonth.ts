// A store's month: for each member, the facts, the stored stubs and the records that wait.
import { lookbackOf, wholeWeeksOf } from '@staff/core/pay/lookback'
import {
    calendarOf,
    payMonthOf,
    type Calendar,
    type PayMonth,
} from '@staff/core/pay/payMonth'
import { timesheetOf } from '@staff/core/pay/timesheet'
import { spanOfDays, type DayRange } from '@staff/core/time/interval'
import {
    addMonths,
    DAY,
    type Instant,
    type Month,
} from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { StoreRow } from '../../db/tables/staff'
import type { TxContext } from '../../http/context'
import { notFound } from '../../http/refusal'
import { storeById } from '../../queries/stores'
import {
    loadPayInputs,
    loadStoreConditions,
    wasEmployedIn,
    type MemberPayInputs,
} from './payInputs'
import { SUMMARY_COLUMNS, type StubSummary } from './stubRows'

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
export interface MemberMonth extends MemberPayInputs {
    readonly store: StoreRow
    readonly now: Instant
    readonly month: PayMonth
    readonly wholeWeeks: DayRange
    readonly isEmployed: boolean
    readonly draft: StubSummary | undefined
    /** Oldest first; the last is the one in force. */
    readonly sent: readonly StubSummary[]
    /** The stub in force for the month before, with that month as it stands now. */
    readonly before:
        { readonly stub: StubSummary; readonly month: PayMonth } | undefined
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
): Promise<StubSummary[]> =>
    db
        .selectFrom('payStubs')
        .select(SUMMARY_COLUMNS)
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

/** A memberMonth for everyone who was employed in the month, or has a stub for it. */
export async function loadPayrollMonth(
    { db, now }: TxContext,
    selection: Selection,
): Promise<MemberMonth[]> {
    const store = await storeById(db, selection.storeId)
    const calendar = calendarOf(selection.month)
    const monthBefore = calendarOf(addMonths(selection.month, -1))
    const rules = await loadStoreConditions(db, store, calendar)
    const stubs = await stubsOf(db, selection, [calendar, monthBefore])
    const isSentBefore = (stub: StubSummary): boolean =>
        stub.month === monthBefore.month &&
        stub.sentAt !== null &&
        stub.supersededAt === null

    const lookback = lookbackOf(
        stubs.some(isSentBefore) ? [monthBefore, calendar] : [calendar],
        store.weekStartDay,
        rules,
    )
    const wholeWeeks = wholeWeeksOf(calendar, store.weekStartDay)
    const everyone = await loadPayInputs(
        db,
        rules,
        lookback,
        selection.membershipId,
    )
    const waiting = byMember(await waitingRecords(db, store.id, wholeWeeks))
    const stubsByMember = byMember(stubs)

    return everyone.flatMap((inputs): MemberMonth[] => {
        const { member, conditions } = inputs
        const own = stubsByMember.get(member.id) ?? []
        const current = own.filter((stub) => stub.month === calendar.month)
        const isEmployed = wasEmployedIn(member, calendar)
        if (!isEmployed && current.length === 0) return []
        const timesheet = timesheetOf(inputs.work)
        const stubBefore = own.find(isSentBefore)
        return [
            {
                ...inputs,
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
export const isOwed = (memberMonth: MemberMonth): boolean =>
    memberMonth.isEmployed || memberMonth.sent.length > 0

export async function memberMonthOf(
    context: TxContext,
    { storeId, month, membershipId }: StubSummary,
): Promise<MemberMonth> {
    const [memberMonth] = await loadPayrollMonth(context, {
        storeId,
        month,
        membershipId,
    })
    if (!memberMonth || !isOwed(memberMonth)) throw notFound()
    return memberMonth
}
