// What in the attendance record must be settled before a month can be paid.
import {
    countsFor,
    isOverdue,
    blockOf,
} from '@staff/core/attendance/shiftBlock'
import { overlaps } from '@staff/core/time/interval'
import { dayOf, type Day, type Instant } from '@staff/core/time/seoul'
import type { MemberMonth } from './payrollMonth'
import type { UnsettledSession } from './payInputs'

export interface MissedShift {
    /** A member's shifts never overlap, so this names it. */
    readonly start: Instant
    /** A session that is not paid yet may turn out to cover it. */
    readonly pending: UnsettledSession | undefined
}

export interface UnresolvedAttendance {
    readonly recordIds: readonly string[]
    readonly overdue: readonly UnsettledSession[]
    /** The month's ended shifts with no paid session. */
    readonly missed: readonly MissedShift[]
}

export function unresolvedAttendanceOf({
    month,
    work,
    unsettled,
    waiting,
    wholeWeeks,
    now,
}: MemberMonth): UnresolvedAttendance {
    const isInWeeks = (day: Day): boolean =>
        wholeWeeks.first <= day && day <= wholeWeeks.last
    const belongs = (start: Instant, end: Instant | null): boolean =>
        isInWeeks(blockOf({ start, end }, work.shifts)[0]?.date ?? dayOf(start))
    const attended = new Set(
        month.weeks.flatMap((week) =>
            week.shifts
                .filter((entry) => entry.attended)
                .map((entry) => entry.shift),
        ),
    )
    return {
        recordIds: waiting
            .filter(
                ({ time, start, end }) =>
                    isInWeeks(dayOf(time)) ||
                    (start !== null && belongs(start, end)),
            )
            .map(({ id }) => id),
        overdue: unsettled.filter(
            ({ start, end }) =>
                end === null &&
                belongs(start, end) &&
                isOverdue(start, work.shifts, now),
        ),
        missed: work.shifts
            .filter(
                (shift) =>
                    month.has(shift.date) &&
                    shift.end <= now &&
                    !attended.has(shift),
            )
            .map((shift) => ({
                start: shift.start,
                pending: unsettled.find(
                    ({ start, end }) =>
                        overlaps({ start, end: end ?? now }, shift) &&
                        (end !== null ||
                            countsFor({ start, end }, shift, work.shifts)),
                ),
            })),
    }
}
