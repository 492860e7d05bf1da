import {
    ANNOUNCEMENT_PAGE,
    MAX_ANNOUNCEMENTS_A_DAY,
    type announcementRoutes,
} from '@staff/core/contract/announcements'
import { shorten } from '@staff/core/i18n/shorten'
import { MAX } from 'uuid'
import { newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { spendQuota } from '../../http/quota'
import { activeUsersOf } from '../../queries/members'
import { notify } from '../inbox/notify'

const OPENING_LENGTH = 100

function openingOf(body: string): string {
    const opening = shorten(body, OPENING_LENGTH)
    return opening === body ? body : `${opening}…`
}

export const announcementHandlers: Handlers<typeof announcementRoutes> = {
    announcements: async ({ storeId, before = MAX }, { db }) => {
        const rows = await db
            .selectFrom('announcements')
            .selectAll()
            .where('storeId', '=', storeId)
            .where('id', '<', before)
            .orderBy('id', 'desc')
            .limit(ANNOUNCEMENT_PAGE + 1)
            .execute()
        return {
            announcements: rows.slice(0, ANNOUNCEMENT_PAGE),
            more: rows.length > ANNOUNCEMENT_PAGE,
        }
    },

    postAnnouncement: async ({ storeId, title, body }, context) => {
        const { db, now, today, caller } = context
        await spendQuota(context, {
            kind: 'announcement',
            holder: caller.id,
            limit: MAX_ANNOUNCEMENTS_A_DAY,
        })
        const announcement = {
            id: newId(),
            storeId,
            title,
            body,
            createdAt: now,
        }
        await db.insertInto('announcements').values(announcement).execute()

        const params = { title, opening: openingOf(body) }
        for (const userId of await activeUsersOf(db, storeId, today)) {
            await notify(context, {
                userId,
                storeId,
                kind: 'announcement',
                params,
                opens: 'announcements',
                subject: announcement.id,
            })
        }
        return announcement
    },

    deleteAnnouncement: async ({ announcementId }, { db }) => {
        await db
            .deleteFrom('announcements')
            .where('id', '=', announcementId)
            .execute()
        return {}
    },
}
