import type { ClockKind } from '../contract/clock'
import type { EmployeeHome } from '../contract/home'
import { DAY, dropSeconds, type Instant } from '../time/seoul'

/** A press that never reached the server. Its time is the phone's word alone, so only the owner can make it count. */
export interface FailedPress {
    readonly kind: ClockKind
    readonly storeId: string
    readonly time: Instant
}

export type Remedy =
    | {
          readonly way: 'changeTime'
          readonly recordId: string
          readonly recordedAt: Instant
      }
    | { readonly way: 'addWork' | 'reportClockOut' }

const OFFERED_FOR = 3 * DAY

/** How the worker can claim its time; null if there is nothing to claim. */
export function remedyFor(
    { kind, storeId, time }: FailedPress,
    { openSession, lastOut }: Pick<EmployeeHome, 'openSession' | 'lastOut'>,
    now: Instant,
): Remedy | null {
    if (now - time > OFFERED_FOR) return null
    const open = openSession?.storeId === storeId ? openSession : null
    const changeTime = (
        recordId: string,
        recordedAt: Instant,
    ): Remedy | null =>
        dropSeconds(recordedAt) > dropSeconds(time)
            ? { way: 'changeTime', recordId, recordedAt }
            : null
    if (kind === 'in')
        return open
            ? changeTime(open.inRecordId, open.start)
            : { way: 'addWork' }
    if (open && open.start < time) return { way: 'reportClockOut' }
    return lastOut?.storeId === storeId
        ? changeTime(lastOut.recordId, lastOut.time)
        : null
}
