import type { PaidSession } from '../attendance/workedTime'
import type { Estimate } from '../contract/payroll'
import type { Line } from '../contract/payStatement'
import type { Interval } from '../time/interval'
import { dayOf, type Day, type Instant } from '../time/seoul'
import { sumOf } from '../utils/lists'
import { calculate, startsAsAdded } from './calculate'
import { deductionsOf } from './deductions/forMonth'
import { totalOf } from './formula'
import { payMonthOf, type PayMonth } from './payMonth'

export interface EstimateTime {
    readonly now: Instant
    /** An open, accepted session that is not overdue. */
    readonly working: Pick<PaidSession, 'start' | 'startStatedBy'> | undefined
    readonly payDate: Day
}

/** The remaining shifts, as sessions worked to plan. One that has ended stays while its worker is still clocked in. */
function plannedSessions(
    shifts: readonly Interval[],
    { now, working }: EstimateTime,
): PaidSession[] {
    const reached = shifts.findLast(({ start }) => start <= now)
    const planned: PaidSession[] =
        working && reached && reached.end > working.start
            ? [{ ...working, end: reached.end }]
            : []
    for (const shift of shifts) {
        const start = Math.max(shift.start, now, planned.at(-1)?.end ?? now)
        if (start < shift.end) planned.push({ start, end: shift.end })
    }
    return planned
}

/** The lines that a stub will have unless the owner steps in, and the cut for joining or leaving. */
function expectedLines(month: PayMonth): Line[] {
    const { lines, findings } = calculate(month)
    return [
        ...lines,
        ...findings.filter(
            (finding) =>
                finding.kind === 'partMonth' || startsAsAdded(month, finding),
        ),
    ]
}

/** Gross so far. A salary counts for the days employed up to today, so that it compares with sales to date. */
export const earnedBy = (month: PayMonth, today: Day): number =>
    totalOf(
        expectedLines({
            ...month,
            paidDates: month.paidDates.filter(
                (date) => date <= today && month.isEmployedOn(date),
            ),
        }),
    )

export function estimate(
    month: PayMonth,
    time: EstimateTime,
): Omit<Estimate, 'awaitingMin'> {
    const { calendar, facts, rates } = month
    const planned = payMonthOf(
        calendar,
        {
            ...facts,
            sessions: [
                ...facts.sessions,
                ...plannedSessions(facts.shifts, time),
            ],
        },
        rates,
    )
    const lines = expectedLines(planned)
    const gross = totalOf(lines)
    const deductionItems = deductionsOf(planned, lines, time.payDate, null)
    const earned =
        dayOf(time.now) > calendar.last
            ? gross
            : Math.min(gross, earnedBy(month, dayOf(time.now)))
    return {
        month: calendar.month,
        gross,
        net: Math.max(0, gross - totalOf(deductionItems)),
        deductionItems,
        earned,
        toCome: gross - earned,
    }
}

/** The minutes that a month would gain if the owner accepted some closed sessions. */
export function minutesAwaiting(
    { calendar, facts, rates }: PayMonth,
    doubtful: readonly PaidSession[],
): number {
    if (doubtful.length === 0) return 0
    const { days } = payMonthOf(
        calendar,
        { ...facts, sessions: [...facts.sessions, ...doubtful] },
        rates,
    )
    return sumOf(
        days.flatMap((day) => day.sessions),
        ({ session, workedMin }) =>
            doubtful.includes(session) ? workedMin : 0,
    )
}
