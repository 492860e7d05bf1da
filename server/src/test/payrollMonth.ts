// The month that most payroll tests start from.
import type { StubReview } from '@staff/core/contract/payStub'
import { eachDay } from '@staff/core/time/seoul'
import { addWorkedSession } from '../harness/clockSetUp'
import { draftFor, workShifts } from '../harness/payrollSetUp'
import { testStore, type TestStore } from './testServer'

export const month = '2027-03'

/** On 2 April. Mina has worked 09:00 to 13:00 on each of her five shifts from 8 March: 240,000 won. */
export async function workedMonth(): Promise<TestStore> {
    const store = await testStore('2027-04-02T12:00')
    await workShifts(store, store.worker, eachDay('2027-03-08', '2027-03-12'), {
        start: '09:00',
        end: '13:00',
    })
    return store
}

export const addWork = (
    store: TestStore,
    date: string,
    from: string,
    to: string,
): ReturnType<typeof addWorkedSession> =>
    addWorkedSession(store, store.worker, `${date}T${from}`, `${date}T${to}`)

export async function review(
    store: TestStore,
    which = month,
): Promise<StubReview> {
    const { id } = await draftFor(store, store.worker, which)
    return store.owner.call('reviewStub', { stubId: id })
}

export async function stubNotices({ worker }: TestStore): Promise<string[]> {
    const { notices } = await worker.call('inbox', {})
    return notices
        .filter(({ opens }) => opens === 'myStub')
        .map(({ kind }) => kind)
}
