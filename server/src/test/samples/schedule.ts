import type { requestRoutes } from '@staff/core/contract/requests'
import type { scheduleRoutes } from '@staff/core/contract/schedule'
import { newId } from '../../db/values'
import { publishShift } from '../../harness/setUp'
import type { Samples, SampleStore } from './sample'

const TIMES = { start: '09:00', end: '14:00', breakMin: 30 }
const OPEN = { ...TIMES, name: 'Open', color: '#3f7fbf' }
const date = '2027-03-09'

const withType = async ({ owner, storeId }: SampleStore) => ({
    shiftTypeId: (await owner.call('createShiftType', { storeId, ...OPEN })).id,
})

const withShift = async (store: SampleStore) => ({
    shiftId: (await publishShift(store, store.worker, { date, ...TIMES })).id,
})

const askForSubstitute = async (store: SampleStore) => ({
    ...(await withShift(store)),
    type: 'substitute' as const,
    substituteMembershipId: store.colleague.membershipId,
    reason: 'Sample reason',
})

async function withRequest(store: SampleStore) {
    const input = await askForSubstitute(store)
    return { requestId: (await store.worker.call('createRequest', input)).id }
}

export const scheduleSamples: Samples<
    typeof scheduleRoutes & typeof requestRoutes
> = {
    listShiftTypes: async (store) => {
        await withType(store)
        return { input: { storeId: store.storeId } }
    },
    createShiftType: ({ storeId }) => ({ input: { storeId, ...OPEN } }),
    updateShiftType: async (store) => ({
        input: { ...(await withType(store)), ...OPEN, end: '15:00' },
    }),
    deleteShiftType: async (store) => ({ input: await withType(store) }),
    schedule: async (store) => {
        await withShift(store)
        return { input: { storeId: store.storeId, week: date } }
    },
    upcomingShifts: async (store) => {
        await withShift(store)
        return { input: { membershipId: store.worker.membershipId } }
    },
    copyLastWeek: async (store) => {
        await withShift(store)
        return { input: { storeId: store.storeId, week: '2027-03-15' } }
    },
    fillFromAgreedWeeks: ({ storeId }) => ({ input: { storeId, week: date } }),
    removeAddedDrafts: ({ storeId }) => ({
        input: { storeId, week: date, batch: newId() },
    }),
    setCover: async (store) => ({
        input: { ...(await withShift(store)), cover: true },
    }),
    changeRelease: async (store) => {
        const { owner, storeId } = store
        await owner.call('removeShift', {
            ...(await withShift(store)),
            cause: 'closed',
        })
        const { released } = await owner.call('schedule', {
            storeId,
            week: date,
        })
        return {
            input: { releaseId: released[0]?.id ?? '', cause: 'paidLeave' },
        }
    },
    publishWeek: ({ storeId }) => ({ input: { storeId, week: date } }),
    assignShift: async (store) => ({
        input: {
            ...(await withType(store)),
            membershipId: store.worker.membershipId,
            date,
        },
    }),
    retimeShift: async (store) => ({
        input: {
            ...(await withShift(store)),
            ...TIMES,
            breakMin: 0,
            reason: 'Sample reason',
        },
    }),
    shiftColleagues: async (store) => ({ input: await withShift(store) }),
    reassignShift: async (store) => ({
        input: {
            ...(await withShift(store)),
            membershipId: store.colleague.membershipId,
        },
    }),
    removeShift: async (store) => ({ input: await withShift(store) }),
    createRequest: async (store) => ({ input: await askForSubstitute(store) }),
    listRequests: async (store) => {
        await withRequest(store)
        return { input: { storeId: store.storeId } }
    },
    memberRequests: async (store) => {
        await withRequest(store)
        return { input: { membershipId: store.worker.membershipId } }
    },
    cancelRequest: async (store) => ({ input: await withRequest(store) }),
    approveRequest: async (store) => ({
        input: {
            ...(await withRequest(store)),
            substituteMembershipId: store.colleague.membershipId,
        },
    }),
    rejectRequest: async (store) => ({ input: await withRequest(store) }),
}
