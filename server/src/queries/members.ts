import type { MyMembership } from '@staff/core/contract/account'
import type { PayTerms } from '@staff/core/contract/terms'
import { workdaysOf } from '@staff/core/staff/agreedWeek'
import { lastEmployedBy, stateOn } from '@staff/core/staff/employment'
import { inForceOn } from '@staff/core/time/dated'
import { laterOf, type Day } from '@staff/core/time/seoul'
import { groupBy } from '@staff/core/utils/lists'
import type { Db } from '../db/database'
import type { MembershipRow } from '../db/tables/staff'
import { notFound, Refusal } from '../http/refusal'

export type MemberRow = MembershipRow & {
    phone: string | null
    accountDeleted: boolean
}

export const DELETED_PREFIX = 'deleted:'

/** In the order in which they asked to join. */
async function membersWhere(
    db: Db,
    column: 'id' | 'storeId' | 'userId',
    ids: readonly string[],
): Promise<MemberRow[]> {
    const rows = await db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .selectAll('memberships')
        .select(['phone', 'identity'])
        .where(`memberships.${column}`, 'in', ids)
        .orderBy('memberships.id')
        .execute()
    return rows.map((row) =>
        Object.assign(row, {
            accountDeleted: row.identity.startsWith(DELETED_PREFIX),
        }),
    )
}

export const membersByIds = (
    db: Db,
    ids: readonly string[],
): Promise<MemberRow[]> => membersWhere(db, 'id', ids)

export async function memberById(db: Db, id: string): Promise<MemberRow> {
    const [member] = await membersByIds(db, [id])
    if (!member) throw notFound()
    return member
}

export async function activatedMember(
    db: Db,
    id: string,
): Promise<MemberRow & { joinedAt: Day }> {
    const { joinedAt, ...member } = await memberById(db, id)
    if (joinedAt === null) throw new Refusal(409, 'notActivated')
    return { ...member, joinedAt }
}

/** Pending, active and former. */
export const membersOf = (db: Db, storeId: string): Promise<MemberRow[]> =>
    membersWhere(db, 'storeId', [storeId])

export const membershipsOfUser = (
    db: Db,
    userId: string,
): Promise<MemberRow[]> => membersWhere(db, 'userId', [userId])

/** Everyone to notify of something that concerns the whole staff. Someone can be in their notice period and already taken on again. */
export const activeUsersOf = async (
    db: Db,
    storeId: string,
    today: Day,
): Promise<Set<string>> =>
    new Set(
        (await membersOf(db, storeId))
            .filter((member) => stateOn(member, today) === 'active')
            .map(({ userId }) => userId),
    )

export const fixedWeekdaysOf = (row: MembershipRow): number[] =>
    JSON.parse(row.fixedWeekdays) as number[]

/** With the agreed week that holds today, or on the last day employed. */
export function presentMembership<Row extends MembershipRow>(
    row: Row,
    terms: readonly PayTerms[],
    today: Day,
): Omit<Row, 'fixedWeekdays'> &
    Pick<MyMembership, 'state' | 'fixedWeekdays' | 'agreedWeek'> {
    const held = inForceOn(
        terms,
        laterOf(lastEmployedBy(row, today), row.joinedAt ?? today),
    )
    return {
        ...row,
        state: stateOn(row, today),
        fixedWeekdays: workdaysOf(held, fixedWeekdaysOf(row)),
        agreedWeek: held?.agreedWeek ?? [],
    }
}

export const changeMember = (
    db: Db,
    id: string,
    changes: Partial<MembershipRow>,
): Promise<unknown> =>
    db.updateTable('memberships').set(changes).where('id', '=', id).execute()

export const idsOf = (rows: readonly { readonly id: string }[]): string[] =>
    rows.map(({ id }) => id)

export const byMember = <Row extends { readonly membershipId: string }>(
    rows: readonly Row[],
): Map<string, Row[]> => groupBy(rows, (row) => row.membershipId)
