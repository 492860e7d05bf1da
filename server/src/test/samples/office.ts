import type { announcementRoutes } from '@staff/core/contract/announcements'
import type { documentRoutes } from '@staff/core/contract/documents'
import type { salesRoutes } from '@staff/core/contract/sales'
import { samplePdf } from '../../harness/sampleFiles'
import type { Samples, SampleStore } from './sample'

const date = '2027-03-07'
const takings = {
    date,
    gross: 500_000,
    refunds: 8000,
    card: 400_000,
    cash: 92_000,
}
const words = { title: 'Sample title', body: 'Sample body' }

async function uploaded({ worker }: SampleStore): Promise<string> {
    const { id } = await worker.call(
        'uploadDocument',
        { membershipId: worker.membershipId, type: 'contract' },
        { upload: samplePdf() },
    )
    return id
}

export const officeSamples: Samples<
    typeof salesRoutes & typeof announcementRoutes & typeof documentRoutes
> = {
    sales: async ({ owner, storeId }) => {
        await owner.call('saveSales', { storeId, ...takings })
        return { input: { storeId, month: '2027-03' } }
    },
    saveSales: ({ storeId }) => ({ input: { storeId, ...takings } }),
    deleteSales: async ({ owner, storeId }) => {
        await owner.call('saveSales', { storeId, ...takings })
        return { input: { storeId, date } }
    },
    announcements: async ({ owner, storeId }) => {
        await owner.call('postAnnouncement', { storeId, ...words })
        return { input: { storeId } }
    },
    postAnnouncement: ({ storeId }) => ({ input: { storeId, ...words } }),
    deleteAnnouncement: async ({ owner, storeId }) => {
        const { id } = await owner.call('postAnnouncement', {
            storeId,
            ...words,
        })
        return { input: { announcementId: id } }
    },
    documents: async (store) => {
        await uploaded(store)
        return { input: { membershipId: store.worker.membershipId } }
    },
    uploadDocument: ({ worker: { membershipId } }) => ({
        input: {
            membershipId,
            type: 'health_cert',
            fileName: 'sample.pdf',
            expiresOn: '2028-03-07',
        },
        upload: samplePdf(),
    }),
    documentFile: async (store) => ({
        input: { documentId: await uploaded(store) },
    }),
    deleteDocument: async (store) => ({
        input: { documentId: await uploaded(store) },
    }),
}
