import type { EmployeeHome } from '../contract/home'
import type { Instant } from '../time/seoul'
import { EARLIEST_ARRIVAL } from './shiftBlock'

/** The work under way, or else the shift that is about to begin: Home turns to its store. `key` names it. */
export function currentWork(
    { openSession, week }: Pick<EmployeeHome, 'openSession' | 'week'>,
    now: Instant,
): { readonly key: string; readonly storeId: string } | undefined {
    const working = openSession
        ? { key: openSession.inRecordId, storeId: openSession.storeId }
        : undefined
    if (openSession && now < openSession.newArrivalFrom) return working
    const due = week.find(
        ({ shift, status }) =>
            (status === 'pending' || status === 'absent') &&
            shift.start - EARLIEST_ARRIVAL <= now &&
            now < shift.end,
    )?.shift
    return due ? { key: due.id, storeId: due.storeId } : working
}
