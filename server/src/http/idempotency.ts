import { DAY } from '@staff/core/time/seoul'
import { precompiled } from '../db/precompiled'
import type { IdempotencyKeyRow } from '../db/tables/accounts'
import type { Services } from './services'
import type { Context } from './context'
import { Refusal } from './refusal'
import { digest } from './signIns'

const KEY_LIFETIME = 2 * DAY

const findKey = precompiled(
    (db, args: Pick<IdempotencyKeyRow, 'userId' | 'route' | 'key'>) =>
        db
            .selectFrom('idempotencyKeys')
            .select(['inputHash', 'reply'])
            .where('userId', '=', args.userId)
            .where('route', '=', args.route)
            .where('key', '=', args.key),
)

export const storeKey = precompiled(
    (
        db,
        { userId, route, key, inputHash, reply, createdAt }: IdempotencyKeyRow,
    ) =>
        db
            .insertInto('idempotencyKeys')
            .values({ userId, route, key, inputHash, reply, createdAt }),
)

/**
 * Gives a repeated write its first reply. The key is stored in the write's own
 * transaction, under the caller's lock, so a write and its key stand or fall together.
 */
export async function withIdempotency(
    {
        db,
        now,
        caller,
        request,
    }: Pick<Context, 'db' | 'now' | 'caller' | 'request'>,
    route: string,
    input: object,
    write: () => Promise<string>,
    /** For a heavy write, which has no one transaction. */
    keep: (row: IdempotencyKeyRow) => Promise<unknown> = (row) =>
        storeKey(db, row),
): Promise<string> {
    const key = request.headers['idempotency-key']
    if (key === undefined) return write()
    if (typeof key !== 'string' || !/^[!-~]{1,100}$/.test(key)) {
        throw new Refusal(400, 'badIdempotencyKey')
    }
    const upload = Buffer.isBuffer(request.body) ? digest(request.body) : ''
    const inputHash = digest(JSON.stringify(input) + upload)
    const [earlier] = await findKey(db, { userId: caller.id, route, key })
    if (earlier) {
        if (earlier.inputHash !== inputHash) throw new Refusal(422, 'keyReused')
        return earlier.reply
    }
    const reply = await write()
    await keep({
        userId: caller.id,
        route,
        key,
        inputHash,
        reply,
        createdAt: now,
    })
    return reply
}

export const forgetOldKeys = ({
    database,
    clock,
}: Services): Promise<unknown> =>
    database.write((db) =>
        db
            .deleteFrom('idempotencyKeys')
            .where('createdAt', '<', clock() - KEY_LIFETIME)
            .execute(),
    )
