import type { scheduleRoutes } from '@staff/core/contract/schedule'
import { spanOn } from '@staff/core/time/interval'
import { DAY, startOfDay, startOfWeek } from '@staff/core/time/seoul'
import { newId } from '../../db/values'
import type { Handlers } from '../../http/handler'
import { notify } from '../inbox/notify'
import { memberById } from '../staff/members'
import { storeById } from '../stores/stores'

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {
    createShiftType: (type, { db }) =>
        db
            .insertInto('shiftTypes')
            .values({ ...type, id: newId() })
            .returningAll()
            .executeTakeFirstOrThrow(),

    assignShift: async ({ membershipId, shiftTypeId, date }, { db }) => {
        const type = await db
            .selectFrom('shiftTypes')
            .selectAll()
            .where('id', '=', shiftTypeId)
            .executeTakeFirstOrThrow()
        const shift = {
            ...type,
            ...spanOn(date, type.start, type.end),
            id: newId(),
            membershipId,
            shiftTypeId,
            date,
        }
        await db.insertInto('shifts').values(shift).execute()
        return { ...shift, published: false }
    },

    publishWeek: async ({ storeId, week: day }, context) => {
        const { db, now } = context
        const week = startOfWeek(
            day,
            (await storeById(db, storeId)).weekStartDay,
        )
        const published = await db
            .updateTable('shifts')
            .set({ publishedAt: now })
            .where('storeId', '=', storeId)
            .where('start', '>=', startOfDay(week))
            .where('start', '<', startOfDay(week) + 7 * DAY)
            .where('publishedAt', 'is', null)
            .returning('membershipId')
            .execute()
        for (const id of new Set(
            published.map((shift) => shift.membershipId),
        )) {
            const { userId } = await memberById(db, id)
            await notify(context, {
                userId,
                storeId,
                kind: 'schedulePublished',
                params: { week },
                opens: 'mySchedule',
                subject: week,
            })
        }
        return {}
    },
}
