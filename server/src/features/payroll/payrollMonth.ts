// A store's month: for each member, the facts, the stored stubs and what waits.
import type { SeveranceEntries } from '@staff/core/contract/severance'
import type { Circumstances } from '@staff/core/pay/blockers'
import {
    driftOf,
    isOutOfDate,
    type Drift,
    type SentFigures,
} from '@staff/core/pay/drift'
import type { PayFacts } from '@staff/core/pay/facts'
import { wholeWeeksOf } from '@staff/core/pay/lookback'
import {
    calendarOf,
    payMonthOf,
    type Calendar,
    type PayMonth,
} from '@staff/core/pay/payMonth'
import { timesheetOf } from '@staff/core/pay/timesheet'
import { wasEmployedIn } from '@staff/core/staff/employment'
import { addMonths, dayOf, type Month } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { MembershipRow, StoreRow } from '../../db/tables/staff'
import type { Context, ReadContext } from '../../http/context'
import { notFound } from '../../http/refusal'
import { inSteps, MEMBERS_PER_STEP } from '../../http/steps'
import {
    byMember,
    idsOf,
    memberById,
    membersByIds,
    membersOf,
    type MemberRow,
} from '../../queries/members'
import { loadOtherStores, loadWaiting } from './circumstances'
import {
    loadPayInputs,
    loadStoreConditions,
    type StoreConditions,
} from './payInputs'
import { choicesOf, SUMMARY_COLUMNS, type StubSummary } from './stubRows'

export interface StoreMonth {
    readonly conditions: StoreConditions
    readonly calendar: Calendar
    /** Everyone who was employed in the month, or has a stub for it, by staff number. */
    readonly members: readonly MemberRow[]
}

/** One member's part of the month. */
export interface MemberMonth {
    readonly member: MemberRow
    readonly store: StoreRow
    readonly month: PayMonth
    readonly circumstances: Circumstances
    readonly otherStoreNames: string[]
    readonly draft: StubSummary | undefined
    /** Oldest first; the last is the one in force. */
    readonly sent: readonly StubSummary[]
    /** Set when the stub in force is out of date. */
    readonly drift: Drift | null
    /** The stub for the month before, when it is out of date. */
    readonly staleEarlierStubId: string | null
}

export async function loadPayrollMonth(
    db: Db,
    { storeId, month }: { readonly storeId: string; readonly month: Month },
): Promise<StoreMonth> {
    const calendar = calendarOf(month)
    const stubs = await db
        .selectFrom('payStubs')
        .select('membershipId')
        .where('storeId', '=', storeId)
        .where('month', '=', month)
        .execute()
    const holders = new Set(stubs.map(({ membershipId }) => membershipId))
    const members = (await membersOf(db, storeId))
        .filter(
            (member) =>
                holders.has(member.id) || wasEmployedIn(member, calendar),
        )
        .sort((a, b) => (a.staffNumber ?? 0) - (b.staffNumber ?? 0))
    return {
        conditions: await loadStoreConditions(db, storeId),
        calendar,
        members,
    }
}

export const sentFiguresOf = (stub: StubSummary): SentFigures => ({
    choices: choicesOf(stub),
    payDate: stub.payDate,
    fingerprint: stub.result,
    net: stub.net,
    settled: stub.settled,
})

/** The facts that a stub was sent on are large, so they are read only when its month no longer comes to the same. */
async function driftOfStub(
    db: Db,
    stub: StubSummary | undefined,
    month: () => PayMonth,
): Promise<Drift | null> {
    if (!stub) return null
    const [figures, now] = [sentFiguresOf(stub), month()]
    const drift = driftOf(now, figures)
    if (!drift) return null
    const { facts } = await db
        .selectFrom('payStubs')
        .select('facts')
        .where('id', '=', stub.id)
        .executeTakeFirstOrThrow()
    return isOutOfDate(
        now,
        figures,
        drift,
        JSON.parse(facts ?? 'null') as PayFacts | null,
    )
        ? drift
        : null
}

const isInForce = (stub: StubSummary): boolean =>
    stub.sentAt !== null && stub.supersededAt === null

export async function loadMemberMonths(
    { db, now }: ReadContext,
    { conditions, calendar }: Omit<StoreMonth, 'members'>,
    members: readonly MemberRow[],
): Promise<MemberMonth[]> {
    const { store, rates } = conditions
    const monthBefore = calendarOf(addMonths(calendar.month, -1))
    const stubs = await db
        .selectFrom('payStubs')
        .select(SUMMARY_COLUMNS)
        .where('membershipId', 'in', idsOf(members))
        .where('month', 'in', [calendar.month, monthBefore.month])
        .orderBy('sentAt')
        .orderBy('id')
        .execute()
    const isSentBefore = (stub: StubSummary): boolean =>
        stub.month === monthBefore.month && isInForce(stub)
    const everyone = await loadPayInputs(
        db,
        conditions,
        members,
        stubs.some(isSentBefore) ? [monthBefore, calendar] : [calendar],
    )
    const waiting = await loadWaiting(
        db,
        store.id,
        wholeWeeksOf(calendar, store.weekStartDay),
    )
    const otherStores = await loadOtherStores(db, store, members, calendar)
    const stubsByMember = byMember(stubs)
    const memberMonths = []
    for (const { member, facts, unsettled } of everyone) {
        const own = stubsByMember.get(member.id) ?? []
        const current = own.filter((stub) => stub.month === calendar.month)
        const timesheet = timesheetOf(facts)
        const month = payMonthOf(calendar, facts, rates, timesheet)
        const before = own.find(isSentBefore)
        const earlierStubOutOfDate =
            (await driftOfStub(db, before, () =>
                payMonthOf(monthBefore, facts, rates, timesheet),
            )) !== null
        const elsewhere = otherStores.get(member.userId) ?? []
        memberMonths.push({
            member,
            store,
            month,
            draft: current.find((stub) => stub.sentAt === null),
            sent: current.filter((stub) => stub.sentAt !== null),
            drift: await driftOfStub(db, current.find(isInForce), () => month),
            staleEarlierStubId:
                before && earlierStubOutOfDate ? before.id : null,
            otherStoreNames: [...new Set(elsewhere.map(({ name }) => name))],
            circumstances: {
                now,
                unsettled,
                earlierStubOutOfDate,
                records: waiting.records.get(member.id) ?? [],
                correctionRequests:
                    waiting.correctionRequests.get(member.id) ?? [],
                firstDayInApp: dayOf(store.createdAt),
                elsewhere: elsewhere.map((other) => other.timesheet),
                severanceDecided: severanceEntriesOf(member).decision !== null,
            },
        })
    }
    return memberMonths
}

export const severanceEntriesOf = ({
    severance,
}: MembershipRow): SeveranceEntries =>
    severance === null
        ? { wages: null, bonuses: null, leavePay: null, decision: null }
        : (JSON.parse(severance) as SeveranceEntries)

/** False for a draft left behind when a hire date or last day moved. */
export const isOwed = ({ member, month, sent }: MemberMonth): boolean =>
    sent.length > 0 || wasEmployedIn(member, month.calendar)

export async function memberMonthOf(
    context: ReadContext,
    { membershipId, month }: Pick<StubSummary, 'membershipId' | 'month'>,
): Promise<MemberMonth> {
    const member = await memberById(context.db, membershipId)
    const conditions = await loadStoreConditions(context.db, member.storeId)
    const [memberMonth] = await loadMemberMonths(
        context,
        { conditions, calendar: calendarOf(month) },
        [member],
    )
    if (!memberMonth || !isOwed(memberMonth)) throw notFound()
    return memberMonth
}

type Step<Result> = (
    memberMonths: MemberMonth[],
    context: Context,
) => Promise<Result[]> | Result[]

/** Reads a store's month a few members at a time. */
export async function readPayrollInSteps<Result>(
    context: Context,
    selection: { storeId: string; month: Month },
    step: Step<Result>,
): Promise<Result[]> {
    const payroll = await loadPayrollMonth(context.db, selection)
    return inSteps(payroll.members, MEMBERS_PER_STEP, async (members) =>
        step(await loadMemberMonths(context, payroll, members), context),
    )
}

/** The same, each step in a transaction. It reads the store and its members again there, since they can change between steps. */
export async function writePayrollInSteps<Result>(
    context: Context,
    selection: { storeId: string; month: Month },
    step: Step<Result>,
): Promise<Result[]> {
    const { members, calendar } = await loadPayrollMonth(context.db, selection)
    return inSteps(members, MEMBERS_PER_STEP, (some) =>
        context.write(async (tx) => {
            const conditions = await loadStoreConditions(
                tx.db,
                selection.storeId,
            )
            const fresh = new Map(
                (await membersByIds(tx.db, idsOf(some))).map((member) => [
                    member.id,
                    member,
                ]),
            )
            const present = some.flatMap(({ id }) => fresh.get(id) ?? [])
            return present.length === 0
                ? []
                : step(
                      await loadMemberMonths(
                          tx,
                          { conditions, calendar },
                          present,
                      ),
                      tx,
                  )
        }),
    )
}
