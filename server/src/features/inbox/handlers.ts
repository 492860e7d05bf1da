import {
    INBOX_PAGE,
    MAX_UNREAD,
    type inboxRoutes,
    type Notice,
} from '@staff/core/contract/inbox'
import type { Language } from '@staff/core/i18n/language'
import { translatorFor, type Params } from '@staff/core/i18n/translator'
import { sql } from 'kysely'
import { MAX } from 'uuid'
import type { NoticeRow } from '../../db/tables/accounts'
import type { Context, Handlers } from '../../http/context'
import type { NoticeKind } from './notify'

/** A store's announcements are for its present staff, here as anywhere. */
const newestFirst = ({ db, caller, today }: Context) =>
    db
        .selectFrom('notices')
        .selectAll()
        .where('userId', '=', caller.id)
        .where((row) =>
            row('kind', '!=', 'announcement').or(
                'storeId',
                'in',
                db
                    .selectFrom('memberships')
                    .select('storeId')
                    .where('userId', '=', caller.id)
                    .where('joinedAt', 'is not', null)
                    .where((spell) =>
                        spell('leftAt', 'is', null).or('leftAt', '>=', today),
                    ),
            ),
        )
        .orderBy('id', 'desc')

const markingRead = ({ db, caller }: Context) =>
    db
        .updateTable('notices')
        .set({ read: 1 })
        .where('userId', '=', caller.id)
        .where('read', '=', sql.lit(0))

function presentNotice(row: NoticeRow, language: Language): Notice {
    const t = translatorFor(language)
    const kind = row.kind as NoticeKind
    const params = JSON.parse(row.params) as Params
    return {
        ...row,
        title: t(`notices.${kind}.title`, params),
        body: t(`notices.${kind}.body`, params),
        read: Boolean(row.read),
    }
}

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
    inbox: async ({ before = MAX }, context) => {
        const { language } = context
        const rows = await newestFirst(context)
            .where('id', '<', before)
            .limit(INBOX_PAGE + 1)
            .execute()
        const notices = rows
            .slice(0, INBOX_PAGE)
            .map((row) => presentNotice(row, language))
        return { notices, more: rows.length > INBOX_PAGE }
    },

    unreadNotices: async (_input, context) => {
        const rows = await newestFirst(context)
            .where('read', '=', sql.lit(0))
            .limit(MAX_UNREAD)
            .execute()
        return rows.map((row) => presentNotice(row, context.language))
    },

    markInboxRead: async ({ upTo }, context) => {
        await markingRead(context).where('id', '<=', upTo).execute()
        return {}
    },

    markNoticeRead: async ({ notice }, context) => {
        await markingRead(context).where('id', '=', notice).execute()
        return {}
    },
}
