import {
    MAX_REQUESTS_A_DAY,
    type requestRoutes,
    type ShiftRequest,
} from '@staff/core/contract/requests'
import { stateOn } from '@staff/core/staff/employment'
import type { Db } from '../../db/database'
import type { RequestRow } from '../../db/tables/schedule'
import { flag, newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { spendQuota } from '../../http/quota'
import { Refusal } from '../../http/refusal'
import { ownedStores, storeById } from '../../queries/stores'
import { notify } from '../inbox/notify'
import {
    handOver,
    lockShift,
    refuseClockedIn,
    removeShift,
    tellOfShift,
} from '../schedule/changes'
import { shiftParams } from '../schedule/commitments'
import { copyOfShift } from '../schedule/syncRequests'
import { activeSubstitute, refuseBusy, SUBSTITUTE_FIELD } from './checks'
import { requestById, requestPage } from './requests'

/** Changes a request that is still pending, so that two decisions at once make one. */
async function close(
    db: Db,
    id: string,
    changes: Partial<RequestRow>,
): Promise<ShiftRequest> {
    const { numUpdatedRows } = await db
        .updateTable('requests')
        .set(changes)
        .where('id', '=', id)
        .where('state', '=', 'pending')
        .executeTakeFirst()
    if (numUpdatedRows === 0n) throw new Refusal(409, 'requestClosed')
    return requestById(db, id)
}

export const requestHandlers: Handlers<typeof requestRoutes> = {
    createRequest: async (input, context) => {
        const { db, now, today } = context
        const { shift, holder } = await lockShift(db, input.shiftId)
        if (stateOn(holder, today) !== 'active')
            throw new Refusal(403, 'forbidden')
        await refuseClockedIn(context, { shift, holder })
        await spendQuota(context, {
            kind: 'request',
            holder: holder.id,
            limit: MAX_REQUESTS_A_DAY,
        })
        const isDayOff = input.type === 'day_off'
        const named = isDayOff ? null : input.substituteMembershipId
        if (named !== null)
            await refuseBusy(
                db,
                shift,
                await activeSubstitute(context, shift, named),
            )

        const { storeId } = shift
        const created = await db
            .insertInto('requests')
            .values({
                ...input,
                ...copyOfShift(shift),
                id: newId(),
                storeId,
                membershipId: holder.id,
                substituteMembershipId: named,
                paidLeave: flag(isDayOff && input.paidLeave),
                state: 'pending',
                createdAt: now,
            })
            .onConflict((conflict) => conflict.doNothing())
            .returning('id')
            .executeTakeFirst()
        if (!created) throw new Refusal(409, 'alreadyRequested')
        await notify(context, {
            userId: (await storeById(db, storeId)).ownerId,
            storeId,
            kind: isDayOff ? 'dayOffRequested' : 'substituteRequested',
            params: { name: holder.listedName, ...shiftParams(shift) },
            opens: 'requests',
            subject: created.id,
        })
        return requestById(db, created.id)
    },

    listRequests: async ({ before }, context) => {
        const storeIds = (await ownedStores(context)).map(({ id }) => id)
        return requestPage(context.db, 'storeId', storeIds, before)
    },

    memberRequests: ({ membershipId, before }, { db }) =>
        requestPage(db, 'membershipId', [membershipId], before),

    cancelRequest: async ({ requestId }, context) => {
        const request = await close(context.db, requestId, {
            state: 'cancelled',
            cancelledBy: 'employee',
        })
        const {
            storeId,
            memberName: name,
            shiftName,
            date,
            start,
            end,
        } = request
        await notify(context, {
            userId: (await storeById(context.db, storeId)).ownerId,
            storeId,
            kind: 'requestCancelled',
            params: { name, shiftName, date, start, end },
            opens: 'requests',
            subject: requestId,
        })
        return request
    },

    approveRequest: async (
        { requestId, substituteMembershipId, paidLeave, confirmed },
        context,
    ) => {
        const { db, now } = context
        const request = await requestById(db, requestId)
        if (request.state !== 'pending') throw new Refusal(409, 'requestClosed')
        const held = await lockShift(db, request.shiftId)
        const { shift } = held
        await refuseClockedIn(context, held)
        const isPaid =
            request.type === 'day_off' && (paidLeave ?? request.paidLeave)
        const taker =
            request.type === 'day_off'
                ? null
                : await activeSubstitute(
                      context,
                      shift,
                      substituteMembershipId ?? request.substituteMembershipId,
                  )
        const approved = await close(db, requestId, {
            ...copyOfShift(shift),
            substituteMembershipId: taker?.id ?? null,
            paidLeave: flag(isPaid),
            state: 'approved',
            decidedAt: now,
        })
        if (taker) {
            await handOver(context, shift, taker, {
                field: SUBSTITUTE_FIELD,
                cover: true,
                confirmed,
                requestId,
            })
            const name = taker.listedName
            await tellOfShift(context, held, 'substituteApproved', { name })
        } else {
            await removeShift(
                context,
                held,
                isPaid ? 'paidLeave' : 'dayOff',
                requestId,
            )
            await tellOfShift(
                context,
                held,
                isPaid ? 'paidLeaveApproved' : 'dayOffApproved',
            )
        }
        return approved
    },

    rejectRequest: async ({ requestId }, context) => {
        const { db, now } = context
        const rejected = await close(db, requestId, {
            state: 'rejected',
            decidedAt: now,
        })
        const { shift, holder } = await lockShift(db, rejected.shiftId)
        await notify(context, {
            userId: holder.userId,
            storeId: shift.storeId,
            kind: 'requestRejected',
            params: shiftParams(shift),
            opens: 'myRequests',
            subject: requestId,
        })
        return rejected
    },
}
