import { firstDayOf, lastDayOf, monthOf } from '@staff/core/time/seoul'
import { noticesOf } from '../harness/clockSetUp'
import type { Observation, Stage } from './step'

/** Reads what the two Homes, the log and the owner's inbox show. */
export async function observeStatus({
    owner,
    worker,
    storeId,
    shiftDates,
}: Stage): Promise<Observation> {
    const shifts = []
    for (const month of new Set(shiftDates.map(monthOf))) {
        const days = await owner.call('attendanceLog', {
            membershipId: worker.membershipId,
            from: firstDayOf(month),
            to: lastDayOf(month),
        })
        shifts.push(...days.flatMap((day) => day.shifts))
    }
    const { openSession } = await worker.call('employeeHome', {})
    const { flagged, marked } = await owner.call('ownerHome', { storeId })
    return {
        working: openSession !== null,
        shifts: shifts
            .toSorted((a, b) => a.shift.start - b.shift.start)
            .map(({ status }) => status),
        alerts: (await noticesOf(owner, 'late', 'absent')).length,
        toReview: flagged.total + marked.total,
    }
}
