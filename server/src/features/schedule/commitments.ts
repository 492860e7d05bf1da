// What stands in the way of giving someone a shift.
import { MAX_SHIFTS_PER_DAY } from '@staff/core/contract/schedule'
import type { Params } from '@staff/core/i18n/translator'
import { obstacleTo, type Commitments } from '@staff/core/schedule/placement'
import { spanOfDays, type DayRange } from '@staff/core/time/interval'
import { addDays } from '@staff/core/time/seoul'
import { groupBy } from '@staff/core/utils/lists'
import type { Db } from '../../db/database'
import type { ShiftRow } from '../../db/tables/schedule'
import type { MembershipRow } from '../../db/tables/staff'
import { Refusal } from '../../http/refusal'
import { byMember, idsOf, type MemberRow } from '../../queries/members'
import { isPublished, releasesIn, shiftsIn } from '../../queries/shifts'

export type HeldElsewhere = ShiftRow & { readonly storeName: string }

/** For each member of one store: their shifts at all of its owner's stores, and what they were let off. */
export async function commitmentsOf(
    db: Db,
    storeId: string,
    members: readonly MembershipRow[],
    { first, last }: DayRange,
): Promise<(member: MembershipRow) => Commitments<HeldElsewhere>> {
    // A night shift reaches into the next day, so the days on either side can clash too.
    const span = spanOfDays(addDays(first, -1), addDays(last, 1))
    const spells =
        members.length === 0
            ? []
            : await db
                  .selectFrom('memberships')
                  .innerJoin('stores', 'stores.id', 'storeId')
                  .select([
                      'memberships.id',
                      'userId',
                      'stores.name as storeName',
                  ])
                  .where(
                      'userId',
                      'in',
                      members.map(({ userId }) => userId),
                  )
                  .where(
                      'ownerId',
                      '=',
                      db
                          .selectFrom('stores')
                          .select('ownerId')
                          .where('id', '=', storeId),
                  )
                  .execute()
    const spellsOf = groupBy(spells, ({ userId }) => userId)
    const shifts = byMember(await shiftsIn(db, idsOf(spells), span))
    const released = byMember(await releasesIn(db, idsOf(members), span))
    return (member) => ({
        shifts: (spellsOf.get(member.userId) ?? []).flatMap(
            ({ id, storeName }) =>
                (shifts.get(id) ?? []).map((shift) => ({
                    storeName,
                    ...shift,
                })),
        ),
        released: released.get(member.id) ?? [],
    })
}

/** Whether each member could take a shift, judged by nothing that their colleagues may not know of. */
export async function freeFor(
    db: Db,
    shift: ShiftRow,
    members: readonly MemberRow[],
    seesDrafts: boolean,
): Promise<(member: MemberRow) => boolean> {
    const commitments = await commitmentsOf(db, shift.storeId, members, {
        first: shift.date,
        last: shift.date,
    })
    return (member) => {
        const { shifts, released } = commitments(member)
        return (
            obstacleTo(shift, member, {
                released,
                shifts: shifts.filter(
                    (held) => seesDrafts || isPublished(held),
                ),
            }) === null
        )
    }
}

/** How errors and notices name a shift. */
export const shiftParams = ({ name, date, start, end }: ShiftRow): Params => ({
    shiftName: name,
    date,
    start,
    end,
})

const REFUSALS = {
    notEmployed: 'shiftOutsideEmployment',
    accountDeleted: 'accountDeleted',
    dayFull: 'tooManyShifts',
} as const

export interface Placing {
    /** The input that chose the holder. */
    readonly field?: string
    readonly confirmed?: boolean
}

export async function checkPlacement(
    db: Db,
    shift: ShiftRow,
    holder: MemberRow,
    { field, confirmed }: Placing,
): Promise<void> {
    const { date } = shift
    const { shifts, released } = (
        await commitmentsOf(db, shift.storeId, [holder], {
            first: date,
            last: date,
        })
    )(holder)
    // A deleted account keeps the shifts that it has, and they can be corrected.
    const accountDeleted =
        holder.accountDeleted && !shifts.some(({ id }) => id === shift.id)
    const obstacle = obstacleTo(
        shift,
        { ...holder, accountDeleted },
        { released, shifts: shifts.filter(({ id }) => id !== shift.id) },
    )
    if (!obstacle) return
    const name = holder.listedName
    if (obstacle.kind === 'clash') {
        const { storeId, storeName } = obstacle.held
        throw new Refusal(
            409,
            storeId === shift.storeId
                ? 'shiftsOverlap'
                : 'shiftsOverlapElsewhere',
            { name, storeName, ...shiftParams(obstacle.held) },
            { field },
        )
    }
    if (obstacle.kind !== 'dayOff')
        throw new Refusal(
            409,
            REFUSALS[obstacle.kind],
            { name, date, limit: MAX_SHIFTS_PER_DAY },
            { field },
        )
    if (!confirmed)
        throw new Refusal(
            409,
            'overDayOff',
            { name, date },
            { confirmable: true },
        )
}
