import type { attendanceRoutes } from '@staff/core/contract/attendance'
import type { clockRoutes } from '@staff/core/contract/clock'
import type { correctionRequestRoutes } from '@staff/core/contract/correctionRequests'
import type { displayRoutes } from '@staff/core/contract/displays'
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

async function turnQrOn({
    owner,
    storeId,
}: Pick<SampleStore, 'owner' | 'storeId'>): Promise<void> {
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

const earlierWork = ({
    server,
    worker: { membershipId },
}: SampleStore): InputOf<'addSession'> => ({
    membershipId,
    start: server.clock() - 5 * HOUR,
    end: server.clock() - HOUR,
    reason,
})

const ofCorrection = async (
    store: SampleStore,
): Call<'cancelCorrectionRequest'> => ({
    input: await store.worker.call('askToAddWork', { ...earlierWork(store) }),
})

/** Resolves with its token. */
export async function pairedDisplay(
    store: Pick<SampleStore, 'server' | 'owner' | 'storeId'>,
): Promise<string> {
    await turnQrOn(store)
    const { code } = await store.owner.call('startPairing', {
        storeId: store.storeId,
    })
    return (await store.server.signedOut.call('pairDisplay', { code })).token
}

export const clockSamples: Samples<
    typeof clockRoutes &
        typeof attendanceRoutes &
        typeof homeRoutes &
        typeof correctionRequestRoutes &
        typeof displayRoutes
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
    addSession: (store) => ({ input: earlierWork(store) }),
    acceptPoorReception: ofRecords,
    clearMarks: ofRecords,
    ownerHome: async (store) => {
        await flaggedIn(store)
        return { input: { storeId: store.storeId } }
    },
    employeeHome: ({ storeId }) => ({ input: { storeId } }),
    attendanceTotals: ofLog,
    myAttendanceCsv: ({ worker: { membershipId } }) => ({
        input: { ...period, membershipId },
    }),
    undoDecision: async (store) => {
        const input = await flaggedIn(store)
        await store.owner.call('rejectRecord', input)
        return { input }
    },
    askToAddWork: (store) => ({ input: earlierWork(store) }),
    askToChangeTime: withTime,
    correctionRequests: async (store) => {
        await ofCorrection(store)
        return { input: { membershipId: store.worker.membershipId } }
    },
    cancelCorrectionRequest: ofCorrection,
    acceptCorrectionRequest: ofCorrection,
    rejectCorrectionRequest: ofCorrection,
    displays: async (store) => {
        await pairedDisplay(store)
        return { input: { storeId: store.storeId } }
    },
    startPairing: async (store) => {
        await turnQrOn(store)
        return { input: { storeId: store.storeId } }
    },
    endDisplay: async (store) => {
        const displayToken = await pairedDisplay(store)
        const [display] = await store.owner.call('displays', {
            storeId: store.storeId,
        })
        return { input: { displayId: display?.id ?? '' }, displayToken }
    },
    pairDisplay: async (store) => {
        const displayToken = await pairedDisplay(store)
        const { code } = await store.owner.call('startPairing', {
            storeId: store.storeId,
        })
        return { input: { code }, displayToken }
    },
    displayCode: async (store) => ({
        input: {},
        displayToken: await pairedDisplay(store),
    }),
}
