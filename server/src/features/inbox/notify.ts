import type { Destination } from '@staff/core/contract/inbox'
import type { SharedWords } from '@staff/core/i18n/locales/index'
import type { Params } from '@staff/core/i18n/translator'
import { precompiled } from '../../db/precompiled'
import type { NoticeRow } from '../../db/tables/accounts'
import { newId } from '../../db/values'
import type { ReadContext, TxContext } from '../../http/context'

export type NoticeKind = keyof SharedWords['notices']

export interface NewNotice {
    readonly userId: string
    readonly storeId: string
    readonly kind: NoticeKind
    readonly params?: Params
    readonly opens: Destination
    readonly subject?: string
    /** Names an event that could be noticed twice. A second notice with the same key is dropped. */
    readonly key?: string
}

const insertNotice = precompiled(
    (
        db,
        {
            id,
            key,
            userId,
            storeId,
            kind,
            params,
            opens,
            subject,
            createdAt,
        }: Omit<NoticeRow, 'read'>,
    ) =>
        db
            .insertInto('notices')
            .values({
                id,
                key,
                userId,
                storeId,
                kind,
                params,
                opens,
                subject,
                createdAt,
                read: 0,
            })
            .onConflict((conflict) => conflict.column('key').doNothing()),
)

/**
 * Writes to a user's inbox in the transaction that causes it, so that a notice is never lost.
 * Every push passes through here: a sender for `users.pushToken` would follow the notices table.
 */
export async function notify(
    { db, now, changed }: TxContext,
    notice: NewNotice,
): Promise<void> {
    const id = newId()
    changed.push([notice.userId, 'inbox'])
    await insertNotice(db, {
        ...notice,
        id,
        key: notice.key ?? id,
        params: JSON.stringify(notice.params ?? {}),
        subject: notice.subject ?? null,
        createdAt: now,
    })
}

const findKey = precompiled((db, args: { key: string }) =>
    db.selectFrom('notices').select('key').where('key', '=', args.key),
)

export const wasNotified = async (
    { db }: ReadContext,
    key: string,
): Promise<boolean> => (await findKey(db, { key })).length > 0
