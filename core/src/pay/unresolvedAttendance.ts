// What in the attendance record must be settled before a month can be paid.
import type { WorkSession } from '../attendance/sessions'
import { blockOf, countsFor, isOverdue } from '../attendance/shiftBlock'
import { standInsAround } from '../schedule/standIns'
import { byStart } from '../time/interval'
import { DAY, dayOf, type Day, type Instant } from '../time/seoul'
import type { PublishedSlot } from './facts'
import { wholeWeeksOf } from './lookback'
import type { PayMonth } from './payMonth'

/** Open, or waiting for a decision. */
export interface UnsettledSession extends WorkSession {
    readonly inRecordId: string
}

/** A flagged or marked record, or a worker's correction request. */
export interface WaitingItem {
    readonly id: string
    readonly time: Instant
    /** Of its session, when it has one. */
    readonly start: Instant | null
    readonly end: Instant | null
}

export interface Waiting {
    readonly unsettled: readonly UnsettledSession[]
    readonly records: readonly WaitingItem[]
    readonly correctionRequests: readonly WaitingItem[]
}

export interface MissedShift {
    readonly shift: PublishedSlot
    /** A session that is not paid yet may turn out to cover it. */
    readonly pending: UnsettledSession | undefined
}

export interface UnresolvedAttendance {
    readonly recordIds: readonly string[]
    readonly correctionRequestIds: readonly string[]
    readonly overdue: readonly UnsettledSession[]
    /** The month's ended shifts with no paid session. */
    readonly missed: readonly MissedShift[]
}

export function unresolvedAttendanceOf(
    month: PayMonth,
    { unsettled, records, correctionRequests }: Waiting,
    now: Instant,
): UnresolvedAttendance {
    const { facts, calendar } = month
    const spans = [...unsettled, ...records, ...correctionRequests].flatMap(
        ({ start }) => (start === null ? [] : { start, end: start + DAY }),
    )
    const slots = [
        ...facts.shifts,
        ...standInsAround(spans, facts, facts.shifts, facts.released),
    ].sort(byStart)
    const { first, last } = wholeWeeksOf(calendar, facts.weekStartDay)
    const isInWeeks = (day: Day): boolean => first <= day && day <= last
    const belongs = (start: Instant, end: Instant | null): boolean =>
        isInWeeks(blockOf({ start, end }, slots)[0]?.date ?? dayOf(start))
    const idsOf = (items: readonly WaitingItem[]): string[] =>
        items
            .filter(
                ({ time, start, end }) =>
                    isInWeeks(dayOf(time)) ||
                    (start !== null && belongs(start, end)),
            )
            .map(({ id }) => id)
    return {
        recordIds: idsOf(records),
        correctionRequestIds: idsOf(correctionRequests),
        overdue: unsettled.filter(
            ({ start, end }) =>
                end === null &&
                belongs(start, end) &&
                isOverdue(start, slots, now),
        ),
        missed: month.weeks
            .flatMap((week) => week.shifts)
            .filter(
                ({ shift, sessions }) =>
                    sessions.length === 0 &&
                    month.has(shift.date) &&
                    shift.end <= now,
            )
            .map(({ shift }) => ({
                shift,
                pending: unsettled.find((session) =>
                    countsFor(session, shift, slots),
                ),
            })),
    }
}
