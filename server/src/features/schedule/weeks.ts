// What the owner does to a whole week.
import type { scheduleRoutes } from '@staff/core/contract/schedule'
import { obstacleTo } from '@staff/core/schedule/placement'
import { overlaps, spanOfDays } from '@staff/core/time/interval'
import { addDays, DAY } from '@staff/core/time/seoul'
import type { ShiftRow } from '../../db/tables/schedule'
import { newId } from '../../db/values'
import type { Handlers } from '../../http/context'
import { membersOf } from '../../queries/members'
import { shiftsOfStore } from '../../queries/shifts'
import { notify } from '../inbox/notify'
import { weekAround } from './reads'
import { approvedLeave, cancelUndoneLeave } from './syncRequests'

// Both databases limit the values that one statement can bind.
const ROWS_PER_INSERT = 500

const draftAWeekLater = (shift: ShiftRow): ShiftRow => ({
    ...shift,
    id: newId(),
    date: addDays(shift.date, 7),
    start: shift.start + 7 * DAY,
    end: shift.end + 7 * DAY,
    publishedAt: null,
    changeReason: null,
})

export const weekHandlers = {
    copyLastWeek: async ({ storeId, week }, { db }) => {
        const [first, last] = await weekAround(db, storeId, week)
        // A night shift reaches into the next day, so the days on either side can clash too.
        const dayAfter = addDays(last, 1)
        const known = await shiftsOfStore(
            db,
            storeId,
            addDays(first, -7),
            dayAfter,
        )
        const leave = await approvedLeave(
            db,
            storeId,
            addDays(first, -1),
            dayAfter,
        )
        const copies = (await membersOf(db, storeId)).flatMap((member) => {
            const isTheirs = (row: { membershipId: string }): boolean =>
                row.membershipId === member.id
            const held = known.filter(isTheirs)
            const excused = leave.filter(isTheirs)
            const added: ShiftRow[] = []
            for (const source of held.filter(({ date }) => date < first)) {
                const copy = draftAWeekLater(source)
                const fits =
                    !obstacleTo(copy, member, [...held, ...added]) &&
                    !excused.some((span) => overlaps(span, copy))
                if (fits) added.push(copy)
            }
            return added
        })
        for (let from = 0; from < copies.length; from += ROWS_PER_INSERT) {
            const rows = copies.slice(from, from + ROWS_PER_INSERT)
            await db.insertInto('shifts').values(rows).execute()
        }
        const sources = known.filter(({ date }) => date < first)
        return {
            copied: copies.length,
            skipped: sources.length - copies.length,
        }
    },

    publishWeek: async ({ storeId, week }, context) => {
        const { db, now } = context
        const [first, last] = await weekAround(db, storeId, week)
        const { start, end } = spanOfDays(first, last)
        const published = await db
            .updateTable('shifts')
            .set({ publishedAt: now })
            .where('storeId', '=', storeId)
            .where('start', '>=', start)
            .where('start', '<', end)
            .where('publishedAt', 'is', null)
            .returning('membershipId')
            .execute()
        await cancelUndoneLeave(db, storeId, first, last)
        const holders = new Set(published.map((shift) => shift.membershipId))
        const userIds = (await membersOf(db, storeId))
            .filter(({ id }) => holders.has(id))
            .map(({ userId }) => userId)
        for (const userId of new Set(userIds)) {
            await notify(context, {
                userId,
                storeId,
                kind: 'schedulePublished',
                params: { week: first },
                opens: 'mySchedule',
                subject: first,
            })
        }
        return { published: published.length }
    },
} satisfies Partial<Handlers<typeof scheduleRoutes>>
