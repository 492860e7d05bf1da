import type { documentRoutes } from '@staff/core/contract/documents'
import { samplePdf } from '../../harness/sampleFiles'
import type { Samples, SampleStore } from './sample'

async function uploaded({ worker }: SampleStore): Promise<string> {
    const { id } = await worker.call(
        'uploadDocument',
        { membershipId: worker.membershipId, type: 'contract' },
        { upload: samplePdf() },
    )
    return id
}

export const documentSamples: Samples<typeof documentRoutes> = {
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
