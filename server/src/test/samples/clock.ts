import type { attendanceRoutes } from '@staff/core/contract/attendance'
import type { clockRoutes } from '@staff/core/contract/clock'
import type { homeRoutes } from '@staff/core/contract/home'
import type { InputOf, RouteName } from '@staff/core/contract/routes'
import { HOUR } from '@staff/core/time/seoul'
import { press, readingFrom } from '../../harness/clockSetUp'
import type { Samples, SampleStore } from './sample'

type Call<Name extends RouteName> = Promise<{ input: InputOf<Name> }>

const period = { from: '2027-03-01', to: '2027-03-31' }
const reason = 'Sample reason'

async function flaggedIn({
    worker,
}: SampleStore): Promise<{ recordId: string }> {
    const { recordId } = await press(worker, 'in', { distanceM: null })
    return { recordId }
}

async function turnQrOn({ owner, storeId }: SampleStore): Promise<void> {
    await owner.call('setQrEnabled', { storeId, enabled: true })
}

const ofRecord = async (store: SampleStore): Call<'clockRecord'> => ({
    input: await flaggedIn(store),
})

const ofRecords = async (store: SampleStore): Call<'clearMarks'> => ({
    input: { recordIds: [(await flaggedIn(store)).recordId] },
})

const withTime = async (store: SampleStore): Call<'editRecord'> => ({
    input: { ...(await flaggedIn(store)), time: store.server.clock(), reason },
})

const ofLog = async (store: SampleStore): Call<'attendanceLog'> => {
    await flaggedIn(store)
    const { storeId, worker } = store
    return { input: { ...period, storeId, membershipId: worker.membershipId } }
}

export const clockSamples: Samples<
    typeof clockRoutes & typeof attendanceRoutes & typeof homeRoutes
> = {
    clock: ({ storeId }) => ({
        input: { storeId, kind: 'in', method: 'gps', ...readingFrom() },
    }),
    clockByQr: async (store) => {
        const { owner, storeId } = store
        await turnQrOn(store)
        const { poster } = await owner.call('qrCodes', { storeId })
        return {
            input: { storeId, code: poster, kind: 'in', ...readingFrom() },
        }
    },
    reportClockOut: async (store) => {
        await flaggedIn(store)
        return { input: { leftAt: store.server.clock(), platform: 'ios' } }
    },
    qrCodes: async (store) => {
        await turnQrOn(store)
        return { input: { storeId: store.storeId } }
    },
    setQrEnabled: ({ storeId }) => ({ input: { storeId, enabled: true } }),
    regenerateQr: ({ storeId }) => ({ input: { storeId } }),
    attendanceLog: ofLog,
    attendanceCsv: ofLog,
    myAttendance: ({ worker: { membershipId } }) => ({
        input: { ...period, membershipId },
    }),
    clockRecord: ofRecord,
    acceptRecord: ofRecord,
    rejectRecord: async (store) => ({
        input: { ...(await flaggedIn(store)), reason },
    }),
    editRecord: withTime,
    addMissingRecord: withTime,
    addSession: ({ server, worker: { membershipId } }) => ({
        input: {
            membershipId,
            start: server.clock() - 5 * HOUR,
            end: server.clock() - HOUR,
            reason,
        },
    }),
    acceptPoorReception: ofRecords,
    clearMarks: ofRecords,
    ownerHome: async (store) => {
        await flaggedIn(store)
        return { input: { storeId: store.storeId } }
    },
    employeeHome: ({ worker }) => ({ input: {}, caller: worker }),
}
