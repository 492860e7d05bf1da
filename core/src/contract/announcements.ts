import { z } from 'zod'
import { Id, text } from './fields'
import { Done, type RouteTable } from './route'

export const ANNOUNCEMENT_PAGE = 20

export const MAX_ANNOUNCEMENT_LENGTH = { title: 60, body: 2000 }
/** At all the stores of one owner, in 24 hours. */
export const MAX_ANNOUNCEMENTS_A_DAY = 200

export const AnnouncementInput = z.object({
    title: text(MAX_ANNOUNCEMENT_LENGTH.title),
    body: text(MAX_ANNOUNCEMENT_LENGTH.body),
})

export const Announcement = z.object({
    id: Id,
    storeId: Id,
    title: z.string(),
    body: z.string(),
    createdAt: z.number(),
})
export type Announcement = z.infer<typeof Announcement>

export const announcementRoutes = {
    announcements: {
        method: 'GET',
        path: '/stores/:storeId/announcements',
        access: 'staff',
        summary: "A page of a store's announcements, newest first",
        input: z.object({ before: Id.optional() }),
        reply: z.object({
            announcements: z.array(Announcement),
            more: z.boolean(),
        }),
    },
    postAnnouncement: {
        method: 'POST',
        path: '/stores/:storeId/announcements',
        access: 'owner',
        summary: 'Post an announcement, and push it to every active member',
        input: AnnouncementInput,
        perMinute: 30,
        reply: Announcement,
    },
    deleteAnnouncement: {
        method: 'DELETE',
        path: '/announcements/:announcementId',
        access: 'owner',
        summary: 'Take an announcement down',
        reply: Done,
    },
} as const satisfies RouteTable
