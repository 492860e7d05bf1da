import {
    UPCOMING_WEEKS,
    type Colleague,
    type scheduleRoutes,
} from '@staff/core/contract/schedule'
import { isEmployedOn, stateOn } from '@staff/core/staff/employment'
import { addDays, eachDay, startOfWeek, type Day } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { Context, Handlers } from '../../http/context'
import { notFound, Refusal } from '../../http/refusal'
import { memberById, membersOf } from '../../queries/members'
import { ownedStores, storeById } from '../../queries/stores'
import {
    isPublished,
    presentShift,
    publishedShiftsOfMember,
    shiftById,
    shiftsOfStore,
} from '../../queries/shifts'

/** The first and last days of the store's week that holds a day. */
export async function weekAround(
    db: Db,
    storeId: string,
    day: Day,
): Promise<[Day, Day]> {
    const first = startOfWeek(day, (await storeById(db, storeId)).weekStartDay)
    return [first, addDays(first, 6)]
}

/** The one store that the caller owns or is an active member of. */
async function onlyStore(
    context: Context,
): Promise<{ storeId: string; isOwner: boolean }> {
    const owned = (await ownedStores(context)).map(({ id }) => id)
    const spells = await context.db
        .selectFrom('memberships')
        .select(['storeId', 'joinedAt', 'leftAt'])
        .where('userId', '=', context.caller.id)
        .execute()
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
        const [week, last] = await weekAround(db, storeId, input.week ?? today)
        const everyone = await membersOf(db, storeId)
        const own = everyone
            .filter(({ userId }) => userId === caller.id)
            .map(({ id }) => id)
        const shifts = (await shiftsOfStore(db, storeId, week, last))
            .filter((shift) => isOwner || isPublished(shift))
            .map((shift) =>
                isOwner || own.includes(shift.membershipId)
                    ? presentShift(shift)
                    : presentShift({ ...shift, changeReason: null }),
            )
        const holders = new Set(shifts.map((shift) => shift.membershipId))
        const days = isOwner ? eachDay(week, last) : []
        const members = everyone
            .map((member) => ({
                id: member.id,
                name: member.name,
                employedDays: days.filter((day) => isEmployedOn(member, day)),
            }))
            .filter(
                ({ id, employedDays }) =>
                    employedDays.length > 0 || holders.has(id),
            )
            .sort(byName)
        return { storeId, week, members, shifts }
    },

    upcomingShifts: async ({ membershipId }, { db, today }) => {
        const { storeId } = await memberById(db, membershipId)
        const [from] = await weekAround(db, storeId, today)
        const through = addDays(from, UPCOMING_WEEKS * 7 - 1)
        return {
            from,
            through,
            shifts: await publishedShiftsOfMember(
                db,
                membershipId,
                from,
                through,
            ),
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
        return everyone
            .filter(
                (member) =>
                    member !== holder &&
                    isEmployedOn(member, shift.date) &&
                    (isOwner || isActive(member)),
            )
            .sort(byName)
    },
} satisfies Partial<Handlers<typeof scheduleRoutes>>
