import { byStart, type Interval } from '../time/interval'
import { dayOf, type Instant } from '../time/seoul'
import { calculateLines, earnedBy, totalOf } from './calculate'
import { flatDeductions } from './deductions'
import { payMonthOf, type Calendar, type Conditions } from './payMonth'
import { timesheetOf, type Work } from './timesheet'

export interface Present {
    readonly now: Instant
    /** The in of an open, accepted session that is not overdue. */
    readonly workingSince: Instant | undefined
}

export interface EstimatedPay {
    readonly gross: number
    readonly net: number
    readonly earned: number
    readonly toCome: number
}

/** The remaining shifts, as sessions worked to plan. */
function plannedSessions(
    shifts: readonly Interval[],
    { now, workingSince }: Present,
): Interval[] {
    const planned: Interval[] = []
    for (const shift of shifts.filter(({ end }) => end > now).sort(byStart)) {
        const from = shift.start > now ? shift.start : (workingSince ?? now)
        const start = Math.max(from, planned.at(-1)?.end ?? from)
        if (start < shift.end) planned.push({ start, end: shift.end })
    }
    return planned
}

export function estimate(
    calendar: Calendar,
    conditions: Conditions,
    work: Work,
    present: Present,
): EstimatedPay {
    const sessions = [
        ...work.sessions,
        ...plannedSessions(work.shifts, present),
    ]
    const planned = payMonthOf(
        calendar,
        conditions,
        timesheetOf({ ...work, sessions }),
    )
    const gross = totalOf(calculateLines(planned))
    const soFar = payMonthOf(calendar, conditions, timesheetOf(work))
    const earned = Math.min(gross, earnedBy(soFar, dayOf(present.now)))
    return {
        gross,
        net: gross - totalOf(flatDeductions(planned, gross)),
        earned,
        toCome: gross - earned,
    }
}
