import type { Month } from '@staff/core/time/seoul'
import type { Client } from './client'

/** Does what an owner does at a month's end: drafts, adds every finding, confirms absences and sends. */
export async function closeMonth(
    owner: Client,
    storeId: string,
    month: Month,
): Promise<void> {
    const { stubs } = await owner.call('draftPayroll', { storeId, month })
    for (const { id: stubId } of stubs.filter(
        ({ waitsFor }) => waitsFor.length > 0,
    )) {
        const { missedShifts } = await owner.call('reviewStub', { stubId })
        if (missedShifts.length > 0)
            await owner.call('confirmAbsences', {
                stubId,
                shiftIds: missedShifts.map(({ id }) => id),
            })
        const { findings } = await owner.call('reviewStub', { stubId })
        await owner.call('adjustDraft', {
            stubId,
            answers: findings.map(({ kind, amount }) => ({
                kind,
                amount,
                answer: 'added' as const,
            })),
            holidaysConfirmed: true,
            ratesConfirmed: true,
            agreedWeekConfirmed: true,
            otherStores: 'separate',
        })
    }
    const { waiting } = await owner.call('sendReadyStubs', { storeId, month })
    if (waiting > 0)
        throw new Error(`${waiting} stubs of ${month} still wait for something`)
}
