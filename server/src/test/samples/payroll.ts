import type { payrollRoutes } from '@staff/core/contract/payroll'
import { addWorkedSession } from '../../harness/clockSetUp'
import { draftFor, sendFor } from '../../harness/payrollSetUp'
import { publishShift } from '../../harness/setUp'
import type { Samples, SampleStore } from './sample'

const month = '2027-03'
const BONUS = { name: 'Sample bonus', amount: 30_000 }

const work = (store: SampleStore, date: string): Promise<unknown> =>
    addWorkedSession(store, store.worker, `${date}T09:00`, `${date}T13:00`)

async function draft(
    store: SampleStore,
): Promise<{ stubId: string; version: string }> {
    await work(store, '2027-03-02')
    const { id, version } = await draftFor(store, store.worker, month)
    return { stubId: id, version }
}

async function sent(store: SampleStore): Promise<string> {
    await work(store, '2027-03-02')
    return (await sendFor(store, store.worker, month)).id
}

export const payrollSamples: Samples<typeof payrollRoutes> = {
    draftPayroll: ({ storeId }) => ({ input: { storeId, month } }),
    payrollCsv: ({ storeId }) => ({ input: { storeId, month } }),
    reviewStub: async (store) => ({
        input: { stubId: (await draft(store)).stubId },
    }),
    adjustDraft: async (store) => ({
        input: {
            stubId: (await draft(store)).stubId,
            payDate: '2027-04-05',
            answers: [],
            holidaysConfirmed: true,
            minimumWageAdded: true,
        },
    }),
    addStubLine: async (store) => ({
        input: { stubId: (await draft(store)).stubId, ...BONUS },
    }),
    removeStubLine: async (store) => {
        const { stubId } = await draft(store)
        const { choices } = await store.owner.call('addStubLine', {
            stubId,
            ...BONUS,
        })
        return { input: { stubId, key: choices.ownLines[0]?.key ?? '' } }
    },
    setStubDeductions: async (store) => ({
        input: {
            stubId: (await draft(store)).stubId,
            employment: 440,
            other: 1000,
            otherName: 'Sample meals',
        },
    }),
    confirmAbsences: async (store) => {
        const shift = await publishShift(store, store.worker, {
            date: '2027-03-03',
            start: '09:00',
            end: '13:00',
        })
        return {
            input: {
                stubId: (await draft(store)).stubId,
                shiftIds: [shift.id],
            },
        }
    },
    sendStub: async (store) => ({ input: await draft(store) }),
    sendReadyStubs: async (store) => ({
        input: {
            storeId: store.storeId,
            month,
            versions: [(await draft(store)).version],
        },
    }),
    correctStub: async (store) => ({ input: { stubId: await sent(store) } }),
    discardCorrection: async (store) => {
        const correction = await store.owner.call('correctStub', {
            stubId: await sent(store),
        })
        return { input: { stubId: correction.id } }
    },
    settleStub: async (store) => {
        const stubId = await sent(store)
        await work(store, '2027-03-03')
        return { input: { stubId } }
    },
    payStub: async (store) => ({
        input: { stubId: await sent(store) },
        caller: store.worker,
    }),
    sentStubs: async (store) => {
        await sent(store)
        return {
            input: { membershipId: store.worker.membershipId },
            caller: store.worker,
        }
    },
    payEstimate: ({ worker }) => ({
        input: { membershipId: worker.membershipId },
        caller: worker,
    }),
    monthTotals: ({ storeId }) => ({ input: { storeId } }),
}
