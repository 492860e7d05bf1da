// What may be done to a record. The server refuses by these rules, and the screens offer by them.
import type { ClockRecord, RecordInContext } from '../contract/attendance'
import type { FlagReason, Mark } from '../contract/clock'
import type { Interval } from '../time/interval'
import { groupBy } from '../utils/lists'
import { isAccepted, isRejected, type WorkSession } from './sessions'
import { isOverdue } from './shiftBlock'
import { causeOf } from './verdict'

type Judged = Pick<ClockRecord, 'kind' | 'status' | 'flagReason'> & {
    readonly partner: Pick<ClockRecord, 'status'> | null
}

export type RecordAction = 'accept' | 'reject' | 'edit' | 'addPartner'

/** Why an action is refused; null if it is not. */
export function obstacleToAction(
    action: RecordAction,
    { kind, status, partner }: Judged,
):
    | 'attemptRejected'
    | 'recordRejected'
    | 'outNeedsIn'
    | 'nothingMissing'
    | null {
    if (action === 'accept' || action === 'reject') {
        if (status === 'rejected') return 'attemptRejected'
    } else if (isRejected(status)) {
        // Once the worker has clocked in again, a rejected in can come back only with its out.
        const reopens =
            action === 'addPartner' &&
            kind === 'in' &&
            status === 'rejectedByOwner'
        if (!reopens) return 'recordRejected'
    }
    if (action === 'addPartner') return partner ? 'nothingMissing' : null
    return action !== 'reject' && kind === 'out' && !partner
        ? 'outNeedsIn'
        : null
}

/** Deciding on a flag is one tap, however often the decision changes. */
export const rejectingNeedsReason = ({
    flagReason,
}: Pick<Judged, 'flagReason'>): boolean => flagReason === null

export interface ReviewOptions {
    /** Also clears a mark. */
    readonly accept: boolean
    readonly edit: boolean
    readonly addPartner: boolean
    /** What rejecting takes: a tap, a reason, or first the chance to give the right time. */
    readonly reject: 'tap' | 'reason' | 'rightTime' | null
}

function rejection(record: Judged): ReviewOptions['reject'] {
    const { kind, status, partner } = record
    if (isRejected(status)) return null
    if (kind === 'out' && partner && !isRejected(partner.status))
        return 'rightTime'
    return rejectingNeedsReason(record) ? 'reason' : 'tap'
}

/** What the owner can do with a record as it stands. */
export function reviewOptions(
    record: Judged & Pick<RecordInContext, 'awaitsReview'>,
): ReviewOptions {
    const allows = (action: RecordAction): boolean =>
        obstacleToAction(action, record) === null
    return {
        accept:
            allows('accept') &&
            (record.awaitsReview || !isAccepted(record.status)),
        edit: allows('edit'),
        addPartner: allows('addPartner'),
        reject: rejection(record),
    }
}

/** The causes that honest workers meet every day. Only these are settled in bulk, so that a suspect press stays apart. */
export const ROUTINE_FLAGS: readonly FlagReason[] = ['low_accuracy', 'no_fix']
export const ROUTINE_MARKS: readonly Mark[] = ['poster_unconfirmed', 'browser']

export const hasRoutineMark = ({
    status,
    mark,
}: Pick<ClockRecord, 'status' | 'mark'>): boolean =>
    status === 'accepted' && mark !== null && ROUTINE_MARKS.includes(mark)

/** A poor reading can hide a second doubt: a new phone, no clock-in, rejected work, or an overlong session. */
export const isPoorReception = (
    { status, flagReason, mark, time }: ClockRecord,
    session: Pick<WorkSession, 'start' | 'state'> | null,
    slots: readonly Interval[],
): boolean =>
    status === 'flagged' &&
    flagReason !== null &&
    ROUTINE_FLAGS.includes(flagReason) &&
    mark === null &&
    session !== null &&
    session.state !== 'void' &&
    !isOverdue(session.start, slots, time)

/** Records with the same cause, in the order in which each cause first appears. */
export const byCause = <Each extends ClockRecord>(
    records: readonly Each[],
): [ReturnType<typeof causeOf>, Each[]][] => [...groupBy(records, causeOf)]
