// Runs payroll through the API, as an owner would.
import type { ListedStub, WholeStub } from '@staff/core/contract/payStub'
import type { Day, Month } from '@staff/core/time/seoul'
import {
    publishShift,
    type PlannedShift,
    type Worker,
    type Workplace,
} from './setUp'

type Employer = Pick<Workplace, 'owner' | 'storeId'>

/** Drafts the month, and finds one member's newest stub in it. */
export async function draftFor(
    { owner, storeId }: Employer,
    { membershipId }: Pick<Worker, 'membershipId'>,
    month: Month,
): Promise<ListedStub> {
    const { stubs } = await owner.call('draftPayroll', { storeId, month })
    const stub = stubs.find((each) => each.membershipId === membershipId)
    if (!stub) throw new Error(`The member was not employed in ${month}`)
    return stub
}

/** Drafts and sends a stub that waits for nothing. */
export async function sendFor(
    employer: Employer,
    worker: Pick<Worker, 'membershipId'>,
    month: Month,
): Promise<WholeStub> {
    const { id } = await draftFor(employer, worker, month)
    return employer.owner.call('sendStub', { stubId: id })
}

/** Publishes the same shift on each of some past dates, and records it as worked to plan. */
export async function workShifts(
    workplace: Workplace,
    { membershipId }: Pick<Worker, 'membershipId'>,
    dates: readonly Day[],
    times: Omit<PlannedShift, 'date'>,
): Promise<void> {
    for (const date of dates) {
        const { start, end } = await publishShift(
            workplace,
            { membershipId },
            { date, ...times },
        )
        await workplace.owner.call('addSession', {
            membershipId,
            start,
            end,
            reason: 'Sample work',
        })
    }
}
