import {
    MAX_SHIFT_TYPES,
    type scheduleRoutes,
} from '@staff/core/contract/schedule'
import type { Db } from '../../db/database'
import type { ShiftTypeRow } from '../../db/tables/schedule'
import { newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { refuseAtLimit } from '../../http/refusal'

const typesOf = (db: Db, storeId: string): Promise<ShiftTypeRow[]> =>
    db
        .selectFrom('shiftTypes')
        .selectAll()
        .where('storeId', '=', storeId)
        .orderBy('start')
        .orderBy('id')
        .execute()

export const shiftTypeHandlers = {
    listShiftTypes: ({ storeId }, { db }) => typesOf(db, storeId),

    createShiftType: async (input, { db }) => {
        const types = await typesOf(db, input.storeId)
        refuseAtLimit(types.length, MAX_SHIFT_TYPES)
        const type = { ...input, id: newId() }
        await db.insertInto('shiftTypes').values(type).execute()
        return type
    },

    updateShiftType: ({ shiftTypeId, ...changes }, { db }) =>
        db
            .updateTable('shiftTypes')
            .set(changes)
            .where('id', '=', shiftTypeId)
            .returningAll()
            .executeTakeFirstOrThrow(),

    deleteShiftType: async ({ shiftTypeId }, { db }) => {
        await db
            .deleteFrom('shiftTypes')
            .where('id', '=', shiftTypeId)
            .execute()
        return {}
    },
} satisfies Partial<Handlers<typeof scheduleRoutes>>
