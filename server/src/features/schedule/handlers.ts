import type { scheduleRoutes } from '@staff/core/contract/schedule'
import { spanOn } from '@staff/core/time/interval'
import type { ShiftRow } from '../../db/tables/schedule'
import { newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { refreshPendingRequest } from './syncRequests'
import { memberById } from '../../queries/members'
import {
    checkPlacement,
    deleteShift,
    handOver,
    lockShift,
    saveShift,
    tellOfShift,
} from './changes'
import { scheduleReadHandlers } from './reads'
import { isPublished, presentShift } from '../../queries/shifts'
import { shiftTypeHandlers } from './shiftTypes'
import { weekHandlers } from './weeks'

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {
    ...shiftTypeHandlers,
    ...scheduleReadHandlers,
    ...weekHandlers,

    assignShift: async ({ membershipId, shiftTypeId, date }, { db }) => {
        const type = await db
            .selectFrom('shiftTypes')
            .selectAll()
            .where('id', '=', shiftTypeId)
            .executeTakeFirstOrThrow()
        const shift: ShiftRow = {
            ...type,
            ...spanOn(date, type.start, type.end),
            id: newId(),
            membershipId,
            shiftTypeId,
            date,
            publishedAt: null,
            changeReason: null,
        }
        const holder = await memberById(db, membershipId)
        await checkPlacement(db, { shift, holder })
        await db.insertInto('shifts').values(shift).execute()
        return presentShift(shift)
    },

    retimeShift: async ({ shiftId, start, end, breakMin, reason }, context) => {
        const { db } = context
        const { shift: before, holder } = await lockShift(db, shiftId)
        const span = spanOn(before.date, start, end)
        const isUnchanged =
            span.start === before.start &&
            span.end === before.end &&
            breakMin === before.breakMin
        if (isUnchanged) return presentShift(before)
        if (reason === null && isPublished(before))
            throw new Refusal(400, 'retimeNeedsReason', {}, { field: 'reason' })

        const after = { ...before, ...span, breakMin, changeReason: reason }
        await checkPlacement(db, { shift: after, holder })
        const shift = await saveShift(context, before, after)
        await refreshPendingRequest(db, shift)
        await tellOfShift(context, { shift, holder }, 'shiftRetimed', {
            breakMin,
            reason: reason ?? '',
        })
        return presentShift(shift)
    },

    reassignShift: async ({ shiftId, membershipId }, context) => {
        const held = await lockShift(context.db, shiftId)
        const taker = await memberById(context.db, membershipId)
        const moved = await handOver(context, held.shift, taker, 'membershipId')
        await tellOfShift(context, held, 'shiftTaken')
        return presentShift(moved)
    },

    removeShift: async ({ shiftId }, context) => {
        const held = await lockShift(context.db, shiftId)
        await deleteShift(context.db, shiftId)
        await tellOfShift(context, held, 'shiftTaken')
        return {}
    },
}
