import type { Member, MemberDetail } from '@staff/core/contract/staff'
import { stateOn } from '@staff/core/staff/employment'
import type { Day } from '@staff/core/time/seoul'
import type { Db } from '../db/database'
import { precompiled } from '../db/precompiled'
import type { MembershipRow } from '../db/tables/staff'
import type { Context } from '../http/context'
import { notFound, Refusal } from '../http/refusal'
import { payTermsOf } from './terms'

type MemberRow = MembershipRow & { phone: string | null }

const selectMembers = (db: Db) =>
    db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .selectAll('memberships')
        .select('phone')

const findMember = precompiled((db, args: { id: string }) =>
    selectMembers(db).where('memberships.id', '=', args.id),
)

export async function memberById(db: Db, id: string): Promise<MemberRow> {
    const [member] = await findMember(db, { id })
    if (!member) throw notFound()
    return member
}

export async function activatedMember(
    db: Db,
    id: string,
): Promise<MembershipRow & { joinedAt: Day }> {
    const { joinedAt, ...member } = await memberById(db, id)
    if (joinedAt === null) throw new Refusal(409, 'notActivated')
    return { ...member, joinedAt }
}

const findMembers = precompiled((db, args: { storeId: string }) =>
    selectMembers(db)
        .where('storeId', '=', args.storeId)
        .orderBy('memberships.id'),
)

/** Pending, active and former, in the order in which they asked to join. */
export const membersOf = (db: Db, storeId: string): Promise<MemberRow[]> =>
    findMembers(db, { storeId })

export const presentMembership = <Row extends MembershipRow>(
    row: Row,
    today: Day,
): Omit<Row, 'fixedWeekdays'> & Pick<Member, 'state' | 'fixedWeekdays'> => ({
    ...row,
    state: stateOn(row, today),
    fixedWeekdays: JSON.parse(row.fixedWeekdays) as number[],
})

export const memberDetail = async (
    { db, today }: Context,
    id: string,
): Promise<MemberDetail> => ({
    ...presentMembership(await memberById(db, id), today),
    terms: await payTermsOf(db, id),
})
