import { qrText } from '@staff/core/attendance/qrText'
import {
    MAX_DISPLAYS,
    PAIRING_LIFETIME,
    type displayRoutes,
} from '@staff/core/contract/displays'
import { MINUTE } from '@staff/core/time/seoul'
import { toString as drawQr } from 'qrcode'
import type { Db } from '../../db/database'
import type { DisplayRow } from '../../db/tables/attendance'
import { newId } from '../../db/values'
import { ownerOf } from '../../http/changeFeed'
import { transact, type Handlers } from '../../http/context'
import { Refusal, refuseAtLimit } from '../../http/refusal'
import { digest, newSecret, tokenHashIn } from '../../http/signIns'
import { storeById } from '../../queries/stores'
import { drawCodes } from '../clock/qrCodes'
import { newTypedCode } from '../stores/secrets'

/** So that a display's polls seldom write. */
const NOTE_SEEN_EVERY = MINUTE

const pairedTo = (db: Db, storeId: string): Promise<DisplayRow[]> =>
    db
        .selectFrom('displays')
        .selectAll()
        .where('storeId', '=', storeId)
        .where('tokenHash', 'is not', null)
        .orderBy('id')
        .execute()

export const displayHandlers: Handlers<typeof displayRoutes> = {
    displays: ({ storeId }, { db }) => pairedTo(db, storeId),

    startPairing: async ({ storeId }, { db, now }) => {
        if (!(await storeById(db, storeId)).qrEnabled)
            throw new Refusal(409, 'qrIsOff')
        refuseAtLimit((await pairedTo(db, storeId)).length, MAX_DISPLAYS)
        await db
            .deleteFrom('displays')
            .where('storeId', '=', storeId)
            .where('tokenHash', 'is', null)
            .execute()
        const code = newTypedCode()
        await db
            .insertInto('displays')
            .values({
                id: newId(),
                storeId,
                codeHash: digest(code),
                pairedAt: now,
                lastSeenAt: now,
            })
            .execute()
        return { code, expiresAt: now + PAIRING_LIFETIME }
    },

    endDisplay: async ({ displayId }, { db }) => {
        await db.deleteFrom('displays').where('id', '=', displayId).execute()
        return {}
    },

    pairDisplay: ({ code }, context) =>
        transact(context, async (db, changed) => {
            const [token, now] = [newSecret(), context.clock()]
            const display = await db
                .updateTable('displays')
                .set({
                    codeHash: null,
                    tokenHash: digest(token),
                    pairedAt: now,
                    lastSeenAt: now,
                })
                .where('codeHash', '=', digest(code))
                .where('pairedAt', '>', now - PAIRING_LIFETIME)
                .returning('storeId')
                .executeTakeFirst()
            if (!display)
                throw new Refusal(
                    404,
                    'unknownPairingCode',
                    {},
                    { field: 'code' },
                )
            changed.push([ownerOf(display.storeId), 'store'])
            return { token }
        }),

    displayCode: async (_input, { database, clock, request }) => {
        const now = clock()
        const display = await database.read
            .selectFrom('displays')
            .selectAll()
            .where('tokenHash', '=', tokenHashIn(request.headers.authorization))
            .executeTakeFirst()
        if (!display) throw new Refusal(401, 'signedOut')
        if (now - display.lastSeenAt >= NOTE_SEEN_EVERY)
            await database.write((db) =>
                db
                    .updateTable('displays')
                    .set({ lastSeenAt: now })
                    .where('id', '=', display.id)
                    .execute(),
            )
        const store = await storeById(database.read, display.storeId)
        const { live, liveUntil } = drawCodes(store, now)
        return {
            storeName: store.name,
            now,
            live,
            liveUntil,
            svg: await drawQr(qrText({ storeId: store.id, code: live }), {
                type: 'svg',
            }),
        }
    },
}
