import type { scheduleRoutes } from '@staff/core/contract/schedule'
import { retimed } from '@staff/core/schedule/placement'
import { breakStartAfter } from '@staff/core/time/shiftTimes'
import { flag } from '../../db/values'
import type { Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { memberById } from '../../queries/members'
import { isPublished, presentShift } from '../../queries/shifts'
import {
    draftOfType,
    handOver,
    lockShift,
    removeShift,
    saveShift,
    tellOfShift,
} from './changes'
import { checkPlacement } from './commitments'
import { scheduleReadHandlers } from './reads'
import { shiftTypeById, shiftTypeHandlers } from './shiftTypes'
import { refreshPendingRequest } from './syncRequests'
import { weekHandlers } from './weeks'

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {
    ...shiftTypeHandlers,
    ...scheduleReadHandlers,
    ...weekHandlers,

    assignShift: async (
        { membershipId, shiftTypeId, date, confirmed },
        { db },
    ) => {
        const shift = draftOfType(
            membershipId,
            date,
            await shiftTypeById(db, shiftTypeId),
        )
        await checkPlacement(db, shift, await memberById(db, membershipId), {
            confirmed,
        })
        await db.insertInto('shifts').values(shift).execute()
        return presentShift(shift)
    },

    retimeShift: async ({ shiftId, reason, confirmed, ...times }, context) => {
        const { db } = context
        const { shift: before, holder } = await lockShift(db, shiftId)
        const breakStart = breakStartAfter(times, before)
        const after = {
            ...before,
            ...retimed(before, { ...times, breakStart }),
            breakStart,
            changeReason: reason,
        }
        if (
            (['start', 'end', 'breakMin', 'breakStart'] as const).every(
                (key) => after[key] === before[key],
            )
        )
            return presentShift(before)
        if (reason === null && isPublished(before))
            throw new Refusal(400, 'retimeNeedsReason', {}, { field: 'reason' })
        await checkPlacement(db, after, holder, { confirmed })
        const shift = await saveShift(context, before, after)
        await refreshPendingRequest(db, shift)
        await tellOfShift(context, { shift, holder }, 'shiftRetimed', {
            breakMin: shift.breakMin,
            reason: reason ?? '',
        })
        return presentShift(shift)
    },

    reassignShift: async (
        { shiftId, membershipId, cover, confirmed },
        context,
    ) => {
        const held = await lockShift(context.db, shiftId)
        const taker = await memberById(context.db, membershipId)
        const moved = await handOver(context, held.shift, taker, {
            field: 'membershipId',
            cover,
            confirmed,
        })
        await tellOfShift(context, held, 'shiftTaken')
        return presentShift(moved)
    },

    setCover: async ({ shiftId, cover }, { db }) =>
        presentShift(
            await db
                .updateTable('shifts')
                .set({ cover: flag(cover) })
                .where('id', '=', shiftId)
                .returningAll()
                .executeTakeFirstOrThrow(),
        ),

    removeShift: async ({ shiftId, cause }, context) => {
        const held = await lockShift(context.db, shiftId)
        await removeShift(context, held, cause)
        await tellOfShift(
            context,
            held,
            cause === 'paidLeave' ? 'paidLeaveApproved' : 'shiftTaken',
        )
        return {}
    },

    changeRelease: async ({ releaseId, cause }, { db }) => {
        const { requestId } = await db
            .selectFrom('releasedShifts')
            .select('requestId')
            .where('id', '=', releaseId)
            .executeTakeFirstOrThrow()
        if (cause === null)
            await db
                .deleteFrom('releasedShifts')
                .where('id', '=', releaseId)
                .execute()
        else
            await db
                .updateTable('releasedShifts')
                .set({ cause })
                .where('id', '=', releaseId)
                .execute()
        await db
            .updateTable('requests')
            .set({ paidLeave: flag(cause === 'paidLeave') })
            .where('id', '=', requestId ?? '')
            .execute()
        return {}
    },
}
