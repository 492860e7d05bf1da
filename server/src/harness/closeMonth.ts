import type { Month } from '@staff/core/time/seoul'
import type { Client } from './client'

/** Does what an owner does at a month's end: drafts, adds every finding, confirms absences and sends. */
export async function closeMonth(
    owner: Client,
    storeId: string,
    month: Month,
): Promise<void> {
    const { stubs } = await owner.call('draftPayroll', { storeId, month })
    for (const { id: stubId, findings, waitsFor } of stubs) {
        if (waitsFor.includes('missedShift')) {
            const { missedShifts } = await owner.call('reviewStub', { stubId })
            await owner.call('confirmAbsences', {
                stubId,
                shiftIds: missedShifts.map(({ id }) => id),
            })
        }
        if (
            waitsFor.includes('unansweredFinding') ||
            waitsFor.includes('holidaysUnknown')
        ) {
            const answers = findings.map((finding) => ({
                ...finding,
                answer: 'added' as const,
            }))
            await owner.call('adjustDraft', {
                stubId,
                answers,
                holidaysConfirmed: true,
            })
        }
    }
    const { waiting } = await owner.call('sendReadyStubs', { storeId, month })
    if (waiting > 0)
        throw new Error(`${waiting} stubs of ${month} still wait for something`)
}
