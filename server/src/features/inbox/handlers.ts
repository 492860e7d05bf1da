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
import type { Db } from '../../db/database'
import { precompiled } from '../../db/precompiled'
import type { NoticeRow } from '../../db/tables/accounts'
import type { Handlers } from '../../http/context'
import type { NoticeKind } from './notify'

const newestFirst = (db: Db, userId: string) =>
    db
        .selectFrom('notices')
        .selectAll()
        .where('userId', '=', userId)
        .orderBy('id', 'desc')

const findNotices = precompiled(
    (db, args: { userId: string; before: string }) =>
        newestFirst(db, args.userId)
            .where('id', '<', args.before)
            .limit(INBOX_PAGE + 1),
)

const findUnread = precompiled((db, args: { userId: string }) =>
    newestFirst(db, args.userId)
        .where('read', '=', sql.lit(0))
        .limit(MAX_UNREAD),
)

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
    inbox: async ({ before = MAX }, { db, caller, language }) => {
        const rows = await findNotices(db, { userId: caller.id, before })
        const notices = rows
            .slice(0, INBOX_PAGE)
            .map((row) => presentNotice(row, language))
        return { notices, more: rows.length > INBOX_PAGE }
    },

    unreadNotices: async (_input, { db, caller, language }) =>
        (await findUnread(db, { userId: caller.id })).map((row) =>
            presentNotice(row, language),
        ),

    markInboxRead: async ({ upTo }, { db, caller }) => {
        await db
            .updateTable('notices')
            .set({ read: 1 })
            .where('userId', '=', caller.id)
            .where('read', '=', sql.lit(0))
            .where('id', '<=', upTo)
            .execute()
        return {}
    },
}
