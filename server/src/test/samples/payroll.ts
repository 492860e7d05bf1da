import type { payrollRoutes } from '@staff/core/contract/payroll'
import type { Shift } from '@staff/core/contract/schedule'
import type { severanceRoutes } from '@staff/core/contract/severance'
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

const missedShift = (store: SampleStore): Promise<Shift> =>
    publishShift(store, store.worker, {
        date: '2027-03-03',
        start: '09:00',
        end: '13:00',
    })

async function ofMissedShift(
    store: SampleStore,
): Promise<{ stubId: string; starts: number[] }> {
    const { start } = await missedShift(store)
    return { stubId: (await draft(store)).stubId, starts: [start] }
}

async function leaver({
    owner,
    worker: { membershipId },
}: SampleStore): Promise<{ membershipId: string }> {
    await owner.call('updateMember', { membershipId, joinedAt: '2020-01-01' })
    await owner.call('endMembership', { membershipId, leftAt: '2027-03-31' })
    return { membershipId }
}

export const payrollSamples: Samples<
    typeof payrollRoutes & typeof severanceRoutes
> = {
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
        const shift = await missedShift(store)
        return {
            input: {
                stubId: (await draft(store)).stubId,
                shiftIds: [shift.id],
            },
        }
    },
    answerSlots: async (store) => ({
        input: { ...(await ofMissedShift(store)), answer: 'absent' },
    }),
    releaseSlots: async (store) => ({
        input: { ...(await ofMissedShift(store)), cause: 'closed' },
    }),
    addWorkAsPlanned: async (store) => ({
        input: { ...(await ofMissedShift(store)), reason: 'Sample reason' },
    }),
    addRaisingFindings: async (store) => ({
        input: {
            storeId: store.storeId,
            month,
            versions: [(await draft(store)).version],
        },
    }),
    itemiseDeductions: async (store) => {
        await store.owner.call('setPayTerms', {
            membershipId: store.worker.membershipId,
            from: '2027-01-01',
            hourlyWage: 12_345,
            deductionType: 'insurance',
        })
        return { input: { stubId: (await draft(store)).stubId } }
    },
    previewPayTerms: async (store) => {
        await sent(store)
        return {
            input: {
                membershipId: store.worker.membershipId,
                from: '2027-03-01',
                hourlyWage: 13_000,
            },
        }
    },
    previewShiftRemoval: async (store) => ({
        input: { shiftId: (await missedShift(store)).id },
    }),
    severance: async (store) => ({ input: await leaver(store) }),
    setSeverance: async (store) => ({
        input: {
            ...(await leaver(store)),
            wages: 3_000_000,
            bonuses: 0,
            leavePay: 0,
            decision: 'paySeparately',
        },
    }),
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
    }),
    sentStubs: async (store) => {
        await sent(store)
        return {
            input: { membershipId: store.worker.membershipId },
        }
    },
    payEstimate: ({ worker }) => ({
        input: { membershipId: worker.membershipId },
    }),
    monthTotals: ({ storeId }) => ({ input: { storeId } }),
}
