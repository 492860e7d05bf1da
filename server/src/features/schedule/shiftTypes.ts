import {
    MAX_SHIFT_TYPES,
    type scheduleRoutes,
} from '@staff/core/contract/schedule'
import { breakStartAfter } from '@staff/core/time/shiftTimes'
import type { Db } from '../../db/database'
import type { ShiftTypeRow } from '../../db/tables/schedule'
import { newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { refuseAtLimit } from '../../http/refusal'

export const shiftTypeById = (db: Db, id: string): Promise<ShiftTypeRow> =>
    db
        .selectFrom('shiftTypes')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow()

export const typesOf = (db: Db, storeId: string): Promise<ShiftTypeRow[]> =>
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
        const type = {
            ...input,
            id: newId(),
            breakStart: breakStartAfter(input, {}),
        }
        await db.insertInto('shiftTypes').values(type).execute()
        return type
    },

    updateShiftType: async ({ shiftTypeId, ...changes }, { db }) =>
        db
            .updateTable('shiftTypes')
            .set({
                ...changes,
                breakStart: breakStartAfter(
                    changes,
                    await shiftTypeById(db, shiftTypeId),
                ),
            })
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
