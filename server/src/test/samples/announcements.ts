import type { announcementRoutes } from '@staff/core/contract/announcements'
import type { Samples } from './sample'

const words = { title: 'Sample title', body: 'Sample body' }

export const announcementSamples: Samples<typeof announcementRoutes> = {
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
}
