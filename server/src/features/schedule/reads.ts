import {
    UPCOMING_WEEKS,
    type Colleague,
    type scheduleRoutes,
} from '@staff/core/contract/schedule'
import { isEmployedOn, stateOn } from '@staff/core/staff/employment'
import { spanOfDays, type DayRange } from '@staff/core/time/interval'
import { addDays, eachDay, startOfWeek, type Day } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { Context, Handlers } from '../../http/context'
import { notFound, Refusal } from '../../http/refusal'
import { memberById, membershipsOfUser, membersOf } from '../../queries/members'
import {
    isPublished,
    presentShift,
    publishedShiftsIn,
    releasesIn,
    shiftById,
    shiftsIn,
} from '../../queries/shifts'
import { ownedStores, storeById } from '../../queries/stores'
import { freeFor } from './commitments'

/** The store's week that holds a day. */
export async function weekAround(
    db: Db,
    storeId: string,
    day: Day,
): Promise<DayRange> {
    const first = startOfWeek(day, (await storeById(db, storeId)).weekStartDay)
    return { first, last: addDays(first, 6) }
}

/** The one store that the caller owns or is an active member of. */
async function onlyStore(
    context: Context,
): Promise<{ storeId: string; isOwner: boolean }> {
    const owned = (await ownedStores(context)).map(({ id }) => id)
    const spells = await membershipsOfUser(context.db, context.caller.id)
    const joined = spells
        .filter((spell) => stateOn(spell, context.today) === 'active')
        .map((spell) => spell.storeId)
    const [storeId, another] = new Set([...owned, ...joined])
    if (storeId === undefined) throw notFound()
    if (another !== undefined)
        throw new Refusal(400, 'whichSchedule', {}, { field: 'storeId' })
    return { storeId, isOwner: owned.length > 0 }
}

const collator = new Intl.Collator('ko', { numeric: true })
const byName = (a: Colleague, b: Colleague): number =>
    collator.compare(a.name, b.name)

export const scheduleReadHandlers = {
    schedule: async (input, context) => {
        const { db, today, caller } = context
        const { storeId, isOwner } = context.scope ?? (await onlyStore(context))
        const { first: week, last } = await weekAround(
            db,
            storeId,
            input.week ?? today,
        )
        const everyone = await membersOf(db, storeId)
        const own = everyone
            .filter(({ userId }) => userId === caller.id)
            .map(({ id }) => id)
        const span = spanOfDays(week, last)
        const isVisible = ({
            membershipId,
        }: {
            membershipId: string
        }): boolean => isOwner || own.includes(membershipId)
        const released = (await releasesIn(db, { storeId }, span)).filter(
            isVisible,
        )
        const requests = await db
            .selectFrom('requests')
            .select(['shiftId', 'membershipId'])
            .where('storeId', '=', storeId)
            .where('state', '=', 'pending')
            .where('date', '>=', week)
            .where('date', '<=', last)
            .execute()
        const shifts = (await shiftsIn(db, { storeId }, span))
            .filter((shift) => isOwner || isPublished(shift))
            .map((shift) =>
                isVisible(shift)
                    ? presentShift(shift)
                    : presentShift({ ...shift, changeReason: null }),
            )
        const holders = new Set(
            [...shifts, ...released].map((shift) => shift.membershipId),
        )
        const days = isOwner ? eachDay(week, last) : []
        const members = everyone
            .map((member) => ({
                id: member.id,
                name: member.listedName,
                employedDays: days.filter(
                    (day) =>
                        !member.accountDeleted && isEmployedOn(member, day),
                ),
            }))
            .filter(
                ({ id, employedDays }) =>
                    employedDays.length > 0 || holders.has(id),
            )
            .sort(byName)
        return {
            storeId,
            week,
            members,
            shifts,
            released,
            requestedShiftIds: requests
                .filter(isVisible)
                .map(({ shiftId }) => shiftId),
        }
    },

    upcomingShifts: async ({ membershipId }, { db, now, today }) => {
        const { storeId } = await memberById(db, membershipId)
        const { first: from } = await weekAround(db, storeId, today)
        const through = addDays(from, UPCOMING_WEEKS * 7 - 1)
        const shifts = await publishedShiftsIn(
            db,
            [membershipId],
            spanOfDays(addDays(from, -1), through),
        )
        // Last night's shift stays while it is under way, even when the week has turned.
        return {
            from,
            through,
            shifts: shifts.filter(({ date, end }) => date >= from || end > now),
        }
    },

    shiftColleagues: async ({ shiftId }, { db, today, scope }) => {
        const shift = await shiftById(db, shiftId)
        const everyone = await membersOf(db, shift.storeId)
        const isActive = (member: (typeof everyone)[number]): boolean =>
            stateOn(member, today) === 'active'
        // An owner may record a past swap with someone who has since left.
        const isOwner = scope?.isOwner === true
        const holder = everyone.find(({ id }) => id === shift.membershipId)
        if (!isOwner && !(holder && isActive(holder)))
            throw new Refusal(403, 'forbidden')
        const colleagues = everyone.filter(
            (member) =>
                member !== holder &&
                !member.accountDeleted &&
                isEmployedOn(member, shift.date) &&
                (isOwner || isActive(member)),
        )
        const isFree = await freeFor(db, shift, colleagues, isOwner)
        return colleagues
            .map((member) => ({
                id: member.id,
                name: member.listedName,
                busy: !isFree(member),
            }))
            .sort(byName)
    },
} satisfies Partial<Handlers<typeof scheduleRoutes>>
