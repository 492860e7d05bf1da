// Format 1 kept no facts with a sent stub. One that was up to date gets the facts as they are now,
// and one that was not gets none, and so stays out of date. The rules of format 1 are gone, so
// which it was is told from what both sets of rules price alike.
import {
    BaseLineKind,
    type FindingKind,
    type Line,
    type Statement,
} from '@staff/core/contract/payStatement'
import { isWhole, uncappedAgreedMinutes } from '@staff/core/pay/agreedTime'
import { amountIn } from '@staff/core/pay/calculate'
import { deductionsOf } from '@staff/core/pay/deductions/forMonth'
import { redraftOf } from '@staff/core/pay/drift'
import { totalOf } from '@staff/core/pay/formula'
import { isLabourDay } from '@staff/core/pay/holidays'
import { weeklyHolidayPay } from '@staff/core/pay/lines/weeklyHolidayPay'
import {
    factsOfMonth,
    lookbackOf,
    wholeWeeksOf,
} from '@staff/core/pay/lookback'
import type { PayMonth } from '@staff/core/pay/payMonth'
import { FULL_DAY_MIN } from '@staff/core/staff/agreedWeek'
import { dayOf, eachDay } from '@staff/core/time/seoul'
import { inChunks } from '@staff/core/utils/lists'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import {
    loadMemberMonths,
    loadPayrollMonth,
    type MemberMonth,
} from '../../features/payroll/payrollMonth'
import {
    choicesOf,
    frozenStatement,
    type StubSummary,
} from '../../features/payroll/stubRows'
import { MEMBERS_PER_STEP } from '../../http/steps'

/** Format 1's `result`: minutes; lines; deductions; open findings. */
function readResult(result: string) {
    const [workedMin, lines = '', deductions, open = ''] = result.split(';')
    const amounts = (list: string): Line[] =>
        list
            .split(',')
            .filter(Boolean)
            .map((item) => {
                const [kind, amount] = item.split('=')
                return {
                    kind: kind as Line['kind'],
                    amount: Number(amount),
                    parts: [],
                    rows: [],
                }
            })
    return {
        workedMin: Number(workedMin),
        lines: amounts(lines),
        deductions: Number(deductions),
        open: amounts(open),
    }
}

/** Nothing in it is of a kind that the findings for days now treat differently. */
function isPlain(month: PayMonth): boolean {
    const { facts, calendar, timesheet } = month
    const { start, end } = lookbackOf(calendar, facts)
    const range = { first: dayOf(start), last: dayOf(end) }
    return (
        isWhole(month, range) &&
        facts.released.length === 0 &&
        !facts.shifts.some(({ cover }) => cover) &&
        !calendar.dates.some(
            (date) => isLabourDay(date) && !month.isHourlyOn(date),
        ) &&
        eachDay(range.first, range.last).every(
            (date) =>
                uncappedAgreedMinutes(month, timesheet.dayOn(date)) <=
                FULL_DAY_MIN,
        )
    )
}

/** `weeksChanged`: the schedule or the leave of its weeks is known to have changed since. */
function comesTo(
    result: string,
    stub: StubSummary,
    month: PayMonth,
    weeksChanged: boolean,
): boolean {
    const then = readResult(result)
    const choices = choicesOf(stub)
    const now = redraftOf(month, { choices, payDate: stub.payDate })
    const isSameFinding = (kind: FindingKind): boolean => {
        const amount = amountIn(now.findings, kind)
        const wasDismissed = choices.answers.some(
            (given) =>
                given.kind === kind &&
                given.answer === 'dismissed' &&
                given.amount === amount,
        )
        return (
            wasDismissed ||
            amount === amountIn([...then.lines, ...then.open], kind)
        )
    }
    const comparable: FindingKind[] = [
        'partMonth',
        ...(weeksChanged || isPlain(month)
            ? (['paidHoliday', 'partTimeOvertime', 'salaryExtraHours'] as const)
            : []),
        ...(weeksChanged ? (['weeklyHolidayShortfall'] as const) : []),
    ]
    return (
        now.workedMin === then.workedMin &&
        BaseLineKind.options.every(
            (kind) => amountIn(now.lines, kind) === amountIn(then.lines, kind),
        ) &&
        totalOf(
            deductionsOf(month, then.lines, stub.payDate, choices.deductions),
        ) === then.deductions &&
        comparable.every(isSameFinding)
    )
}

async function haveWeeksChanged(
    db: Db,
    stub: StubSummary,
    month: PayMonth,
    statement: Statement,
): Promise<boolean> {
    const { first, last } = wholeWeeksOf(
        month.calendar,
        month.facts.weekStartDay,
    )
    const laterLeave = await db
        .selectFrom('requests')
        .select('id')
        .where('membershipId', '=', stub.membershipId)
        .where('date', '>=', first)
        .where('date', '<=', last)
        .where('state', '=', 'approved')
        .where('decidedAt', '>', stub.sentAt)
        .executeTakeFirst()
    const weeksIn = (lines: readonly Line[]): string =>
        JSON.stringify(
            lines
                .find(({ kind }) => kind === 'weeklyHolidayPay')
                ?.rows.filter(({ unpaid }) => unpaid !== 'laterMonth')
                .map(({ date, minutes }) => [date, minutes]),
        )
    return (
        laterLeave !== undefined ||
        weeksIn(statement.lines) !== weeksIn([weeklyHolidayPay(month)])
    )
}

async function recordFactsOf(
    db: Db,
    { sent, month }: MemberMonth,
): Promise<void> {
    const stub = sent.at(-1)
    if (!stub) return
    const { statement, settledResult } = await db
        .selectFrom('payStubs')
        .select([
            sql<string>`statement`.as('statement'),
            sql<string | null>`"settledResult"`.as('settledResult'),
        ])
        .where('id', '=', stub.id)
        .executeTakeFirstOrThrow()
    const isAsSent = comesTo(
        stub.result,
        stub,
        month,
        await haveWeeksChanged(db, stub, month, frozenStatement(statement)),
    )
    const isAsSettled =
        settledResult !== null && comesTo(settledResult, stub, month, false)
    const settled = settledResult === null ? null : readResult(settledResult)
    await db
        .updateTable('payStubs')
        .set({
            facts:
                isAsSent || isAsSettled
                    ? JSON.stringify(factsOfMonth(month))
                    : null,
            settled: settled
                ? Math.max(0, totalOf(settled.lines) - settled.deductions) -
                  stub.net
                : 0,
        })
        .where('id', '=', stub.id)
        .execute()
}

export async function recordStubFacts(db: Db): Promise<void> {
    const months = await db
        .selectFrom('payStubs')
        .select(['storeId', 'month'])
        .distinct()
        .where('sentAt', 'is not', null)
        .execute()
    for (const selection of months) {
        const payroll = await loadPayrollMonth(db, selection)
        for (const members of inChunks(payroll.members, MEMBERS_PER_STEP))
            for (const memberMonth of await loadMemberMonths(
                { db, now: Date.now() },
                payroll,
                members,
            ))
                await recordFactsOf(db, memberMonth)
    }
    await sql`alter table "payStubs" drop column "settledResult"`.execute(db)
}
