import {
    ANNOUNCEMENT_PAGE,
    type announcementRoutes,
} from '@staff/core/contract/announcements'
import { shorten } from '@staff/core/i18n/shorten'
import { stateOn } from '@staff/core/staff/employment'
import { MAX } from 'uuid'
import { newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { notify } from '../inbox/notify'
import { membersOf } from '../../queries/members'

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
        const { db, now, today } = context
        const announcement = {
            id: newId(),
            storeId,
            title,
            body,
            createdAt: now,
        }
        await db.insertInto('announcements').values(announcement).execute()
        // Someone can be in their notice period and already taken on again.
        const readers = new Set(
            (await membersOf(db, storeId))
                .filter((member) => stateOn(member, today) === 'active')
                .map(({ userId }) => userId),
        )
        const params = { title, opening: openingOf(body) }
        for (const userId of readers) {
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
