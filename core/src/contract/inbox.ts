import { z } from 'zod'
import { Id } from './fields'
import { Done, type RouteTable } from './route'

export const INBOX_PAGE = 50
/** One more than the bell's badge can count. */
export const MAX_UNREAD = 10

/** The screen that a notice leads to. */
export const Destination = z.enum([
    'ownerHome',
    'attendance',
    'requests',
    'member',
    'employeeHome',
    'mySchedule',
    'myRequests',
    'myRecords',
    'myStub',
    'announcements',
])
export type Destination = z.infer<typeof Destination>

export const NoticeTarget = z.object({
    storeId: Id,
    opens: Destination,
    /** The id or date that the destination should show. */
    subject: z.string().nullable(),
})
export type NoticeTarget = z.infer<typeof NoticeTarget>

export const Notice = NoticeTarget.extend({
    id: Id,
    kind: z.string(),
    title: z.string(),
    body: z.string(),
    createdAt: z.number(),
    read: z.boolean(),
})
export type Notice = z.infer<typeof Notice>

export const inboxRoutes = {
    inbox: {
        method: 'GET',
        path: '/inbox',
        access: 'signedIn',
        summary: "A page of the caller's notices, newest first",
        input: z.object({ before: Id.optional() }),
        reply: z.object({ notices: z.array(Notice), more: z.boolean() }),
    },
    unreadNotices: {
        method: 'GET',
        path: '/inbox/unread',
        access: 'signedIn',
        summary: 'The newest unread notices, for the bell and a closed app',
        reply: z.array(Notice),
    },
    markInboxRead: {
        method: 'POST',
        path: '/inbox/read',
        access: 'signedIn',
        summary: 'Mark notices as read, up to the newest one seen',
        input: z.object({ upTo: Id }),
        reply: Done,
    },
    markNoticeRead: {
        method: 'POST',
        path: '/inbox/read-one',
        access: 'signedIn',
        summary: 'Mark one notice as read',
        input: z.object({ notice: Id }),
        reply: Done,
    },
} as const satisfies RouteTable
