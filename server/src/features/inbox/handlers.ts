import { INBOX_PAGE, type inboxRoutes } from '@staff/core/contract/inbox'
import { translatorFor, type Params } from '@staff/core/i18n/translator'
import { sql } from 'kysely'
import { MAX } from 'uuid'
import { precompiled } from '../../db/precompiled'
import type { Handlers } from '../../http/handler'
import type { NoticeKind } from './notify'

const findNotices = precompiled(
    (db, args: { userId: string; before: string }) =>
        db
            .selectFrom('notices')
            .selectAll()
            .where('userId', '=', args.userId)
            .where('id', '<', args.before)
            .orderBy('id', 'desc')
            .limit(INBOX_PAGE + 1),
)

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
    inbox: async ({ before = MAX }, { db, caller, language }) => {
        const rows = await findNotices(db, { userId: caller.id, before })
        const t = translatorFor(language)
        const notices = rows.slice(0, INBOX_PAGE).map((row) => {
            const kind = row.kind as NoticeKind
            const params = JSON.parse(row.params) as Params
            return {
                ...row,
                title: t(`notices.${kind}.title`, params),
                body: t(`notices.${kind}.body`, params),
                read: Boolean(row.read),
            }
        })
        return { notices, more: rows.length > INBOX_PAGE }
    },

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
