import type { RecordStatus, SessionState } from '../contract/attendance'
import type { Interval } from '../time/interval'
import type { Instant } from '../time/seoul'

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

/** An open session has no end yet, so nothing can come after it. */
export const spanOf = ({
    start,
    end,
}: Pick<WorkSession, 'start' | 'end'>): Interval => ({
    start,
    end: end ?? Infinity,
})
