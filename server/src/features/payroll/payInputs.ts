// Everything that pay is calculated from, read for some members in a handful of queries.
import type { PaidSession } from '@staff/core/attendance/workedTime'
import type { PayFacts, Work } from '@staff/core/pay/facts'
import { joiningSpanOf, lookbackOf } from '@staff/core/pay/lookback'
import {
    calendarOf,
    payMonthOf,
    type Calendar,
    type PayMonth,
} from '@staff/core/pay/payMonth'
import type { Rates } from '@staff/core/pay/rates'
import { timesheetOf } from '@staff/core/pay/timesheet'
import type { UnsettledSession } from '@staff/core/pay/unresolvedAttendance'
import type { Interval } from '@staff/core/time/interval'
import type { Instant, Month } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { StoreRow } from '../../db/tables/staff'
import { notFound } from '../../http/refusal'
import {
    byMember,
    fixedWeekdaysOf,
    idsOf,
    type MemberRow,
} from '../../queries/members'
import { releasesIn, startingIn } from '../../queries/shifts'
import { storeById } from '../../queries/stores'
import {
    currentRates,
    gracesOf,
    storeSizesOf,
    withTerms,
} from '../../queries/terms'

export interface StoreConditions extends Pick<
    PayFacts,
    'weekStartDay' | 'sizes' | 'graces' | 'addedHolidays'
> {
    readonly store: StoreRow
    readonly rates: Rates
}

export interface MemberPayInputs {
    readonly member: MemberRow
    readonly facts: PayFacts
    readonly unsettled: readonly (UnsettledSession & Omit<PaidSession, 'end'>)[]
}

export async function loadStoreConditions(
    db: Db,
    storeId: string,
): Promise<StoreConditions> {
    const store = await storeById(db, storeId)
    const added = await db
        .selectFrom('extraHolidays')
        .select('date')
        .orderBy('date')
        .execute()
    return {
        store,
        weekStartDay: store.weekStartDay,
        rates: await currentRates(db),
        sizes: await storeSizesOf(db, storeId),
        graces: await gracesOf(db, storeId),
        addedHolidays: added.map(({ date }) => date),
    }
}

type WorkRows = Omit<Work, 'weekStartDay'> & Pick<MemberPayInputs, 'unsettled'>

async function readWork(
    db: Db,
    ids: readonly string[],
    span: Interval,
): Promise<(id: string) => WorkRows> {
    const isRead = startingIn(ids, span)
    const shifts = byMember(
        await db
            .selectFrom('shifts')
            .select([
                'membershipId',
                'date',
                'start',
                'end',
                'breakMin',
                'breakStart',
                'cover',
            ])
            .where(isRead)
            .where('publishedAt', 'is not', null)
            .orderBy('membershipId')
            .orderBy('start')
            .execute(),
    )
    const sessions = byMember(
        await db
            .selectFrom('workSessions')
            .select([
                'membershipId',
                'start',
                'end',
                'startStatedBy',
                'endStatedBy',
            ])
            .where(isRead)
            .where('state', '=', 'paid')
            .$narrowType<{ end: Instant }>()
            .orderBy('membershipId')
            .orderBy('start')
            .execute(),
    )
    const unsettled = byMember(
        await db
            .selectFrom('workSessions')
            .select([
                'membershipId',
                'start',
                'end',
                'state',
                'startStatedBy',
                'endStatedBy',
                'inRecordId',
            ])
            .select((session) =>
                session
                    .selectFrom('clockRecords')
                    .select('status')
                    .whereRef('clockRecords.id', '=', 'outRecordId')
                    .as('outStatus'),
            )
            .where(isRead)
            .where('state', 'in', ['open', 'doubtful'])
            .execute(),
    )
    const released = byMember(await releasesIn(db, ids, span))
    const answers = byMember(
        await db
            .selectFrom('slotAnswers')
            .selectAll()
            .where(isRead)
            .orderBy('start')
            .execute(),
    )
    return (id) => ({
        shifts: (shifts.get(id) ?? []).map(
            ({ date, start, end, breakMin, breakStart, cover }) => ({
                date,
                start,
                end,
                breakMin,
                breakStart,
                cover: cover === 1,
            }),
        ),
        sessions: (sessions.get(id) ?? []).map(
            ({ start, end, startStatedBy, endStatedBy }) => ({
                start,
                end,
                startStatedBy,
                endStatedBy,
            }),
        ),
        released: (released.get(id) ?? []).map(
            ({ date, start, end, breakMin, cause }) => ({
                date,
                start,
                end,
                breakMin,
                cause,
            }),
        ),
        answers: (answers.get(id) ?? []).map(({ start, answer }) => ({
            start,
            answer,
        })),
        unsettled: unsettled.get(id) ?? [],
    })
}

const joined = (earlier: WorkRows, later: WorkRows): WorkRows => ({
    shifts: [...earlier.shifts, ...later.shifts],
    sessions: [...earlier.sessions, ...later.sessions],
    released: [...earlier.released, ...later.released],
    answers: [...earlier.answers, ...later.answers],
    unsettled: later.unsettled,
})

/** For members who were taken on: what the pay of some consecutive months reads. */
export async function loadPayInputs(
    db: Db,
    conditions: StoreConditions,
    members: readonly MemberRow[],
    calendars: readonly Calendar[],
): Promise<MemberPayInputs[]> {
    const { weekStartDay, sizes, graces, addedHolidays } = conditions
    const spans = calendars.map((calendar) => lookbackOf(calendar, conditions))
    const span = {
        start: Math.min(...spans.map(({ start }) => start)),
        end: Math.max(...spans.map(({ end }) => end)),
    }
    const workOf = await readWork(db, idsOf(members), span)
    const inputs = []
    for (const member of await withTerms(db, members)) {
        const { id, joinedAt, leftAt, terms } = member
        const joining = calendars
            .map((calendar) => joiningSpanOf(member, calendar, weekStartDay))
            .find(Boolean)
        const earlier =
            joining && joining.start < span.start
                ? await readWork(db, [id], {
                      start: joining.start,
                      end: Math.min(joining.end, span.start),
                  })
                : null
        const { unsettled, ...work } = earlier
            ? joined(earlier(id), workOf(id))
            : workOf(id)
        inputs.push({
            member,
            unsettled,
            facts: {
                weekStartDay,
                sizes,
                graces,
                addedHolidays,
                joinedAt,
                leftAt,
                terms,
                fixedWeekdays: fixedWeekdaysOf(member),
                ...work,
            },
        })
    }
    return inputs
}

/** One member's pay month, or several in a row. */
export async function loadPayMonths(
    db: Db,
    member: MemberRow,
    months: readonly Month[],
): Promise<{
    store: StoreRow
    inputs: MemberPayInputs
    payMonths: PayMonth[]
}> {
    const conditions = await loadStoreConditions(db, member.storeId)
    const calendars = months.map(calendarOf)
    const [inputs] = await loadPayInputs(db, conditions, [member], calendars)
    if (!inputs) throw notFound()
    const timesheet = timesheetOf(inputs.facts)
    return {
        store: conditions.store,
        inputs,
        payMonths: calendars.map((calendar) =>
            payMonthOf(calendar, inputs.facts, conditions.rates, timesheet),
        ),
    }
}
