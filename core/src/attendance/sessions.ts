import type { RecordStatus, SessionState } from '../contract/attendance'
import { inWholeMinutes, type Interval } from '../time/interval'
import { HOUR, type Instant } from '../time/seoul'

/** A stretch of work, from an in to the out that names it. */
export interface WorkSession {
    readonly start: Instant
    readonly end: Instant | null
    readonly state: SessionState
    readonly outStatus: RecordStatus | null
}

export const isAccepted = (status: RecordStatus | null): boolean =>
    status === 'accepted' || status === 'acceptedByOwner'

export const isRejected = (status: RecordStatus): boolean =>
    status === 'rejected' || status === 'rejectedByOwner'

export function sessionState(
    inStatus: RecordStatus,
    outStatus: RecordStatus | null,
): SessionState {
    if (isRejected(inStatus)) return 'void'
    if (outStatus === null) return 'open'
    if (isRejected(outStatus)) return 'unpaid'
    return isAccepted(inStatus) && isAccepted(outStatus) ? 'paid' : 'doubtful'
}

/** Who gave a time that no press recorded. Such a time counts as it stands, whatever the grace. */
export type StatedBy = 'owner' | 'worker' | null

/** A double shift of 24 hours exists, with its handovers. Nothing longer is one stretch of work. */
export const LONGEST_SESSION = 36 * HOUR

/** Whether some work has a whole minute within a shift, or within other work. */
export function sharesMinute(work: Interval, other: Interval): boolean {
    const [a, b] = [inWholeMinutes(work), inWholeMinutes(other)]
    return Math.min(a.end, b.end) > Math.max(a.start, b.start)
}

/** An open session has no end yet, so nothing can come after it. */
export const spanOf = ({
    start,
    end,
}: Pick<WorkSession, 'start' | 'end'>): Interval => ({
    start,
    end: end ?? Infinity,
})

/** An open session's span, up to some instant. */
export const spanUntil = (
    { start, end }: Pick<WorkSession, 'start' | 'end'>,
    until: Instant,
): Interval => ({ start, end: end ?? until })
