import type { RecordInContext } from '../contract/attendance'
import { isAccepted, isRejected } from './sessions'

export interface ReviewOptions {
    /** Also clears a mark. */
    readonly accept: boolean
    readonly edit: boolean
    readonly addPartner: boolean
    /** What rejecting takes: a tap, a reason, or first the chance to give the right time. */
    readonly reject: 'tap' | 'reason' | 'rightTime' | null
}

function rejection({
    kind,
    status,
    partner,
    flagReason,
}: RecordInContext): ReviewOptions['reject'] {
    if (isRejected(status)) return null
    if (kind === 'out' && partner && !isRejected(partner.status))
        return 'rightTime'
    return flagReason === null ? 'reason' : 'tap'
}

/** What the owner can do with a record as it stands. */
export function reviewOptions(record: RecordInContext): ReviewOptions {
    const { kind, status, partner, awaitsReview } = record
    const isLoneOut = kind === 'out' && partner === null
    return {
        accept:
            !isLoneOut &&
            status !== 'rejected' &&
            (awaitsReview || !isAccepted(status)),
        edit: !isLoneOut && !isRejected(status),
        addPartner: partner === null && !isRejected(status),
        reject: rejection(record),
    }
}
