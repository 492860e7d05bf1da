// The settings that hold from a date. Every history is oldest first.
import type {
    Grace,
    PayTerms,
    StoreSize,
    Withholding,
} from '@staff/core/contract/terms'
import { withAddedRates, type Rates } from '@staff/core/pay/rates'
import { USUAL_WITHHOLDING } from '@staff/core/staff/payTerms'
import { FROM_THE_START } from '@staff/core/time/dated'
import type { Db } from '../db/database'
import type { PayTermsRow } from '../db/tables/staff'
import { insertRows } from '../db/values'
import { byMember, idsOf } from './members'

export async function storeSizesOf(
    db: Db,
    storeId: string,
): Promise<StoreSize[]> {
    const rows = await db
        .selectFrom('storeSizes')
        .selectAll()
        .where('storeId', '=', storeId)
        .orderBy('from')
        .execute()
    return rows.map(({ from, fivePlusStaff }) => ({
        from,
        fivePlusStaff: Boolean(fivePlusStaff),
    }))
}

/** A store has no grace until it sets one. */
export async function gracesOf(db: Db, storeId: string): Promise<Grace[]> {
    const rows = await db
        .selectFrom('storeGraces')
        .select(['from', 'graceBeforeMin', 'graceAfterMin'])
        .where('storeId', '=', storeId)
        .orderBy('from')
        .execute()
    return rows[0]?.from === FROM_THE_START
        ? rows
        : [
              { from: FROM_THE_START, graceBeforeMin: 0, graceAfterMin: 0 },
              ...rows,
          ]
}

const presentTerms = (row: PayTermsRow): PayTerms => ({
    from: row.from,
    payType: row.payType,
    hourlyWage: row.hourlyWage,
    monthlySalary: row.monthlySalary,
    deductionType: row.deductionType,
    agreedWeek: JSON.parse(row.agreedWeek ?? 'null') as PayTerms['agreedWeek'],
    allowances: JSON.parse(row.allowances) as PayTerms['allowances'],
    withholding:
        row.withholding === null
            ? USUAL_WITHHOLDING
            : (JSON.parse(row.withholding) as Withholding),
})

/** Each member with their pay terms; an applicant has none. */
export async function withTerms<Member extends { readonly id: string }>(
    db: Db,
    members: readonly Member[],
): Promise<(Member & { terms: PayTerms[] })[]> {
    if (members.length === 0) return []
    const rows = byMember(
        await db
            .selectFrom('payTerms')
            .selectAll()
            .where('membershipId', 'in', idsOf(members))
            .orderBy('from')
            .execute(),
    )
    return members.map((member) => ({
        terms: rows.get(member.id)?.map(presentTerms) ?? [],
        ...member,
    }))
}

export const payTermsOf = async (db: Db, id: string): Promise<PayTerms[]> =>
    (await withTerms(db, [{ id }]))[0]?.terms ?? []

export async function savePayTerms(
    db: Db,
    membershipId: string,
    history: readonly PayTerms[],
): Promise<void> {
    await db
        .deleteFrom('payTerms')
        .where('membershipId', '=', membershipId)
        .execute()
    await insertRows(
        db,
        'payTerms',
        history.map((terms) => ({
            ...terms,
            membershipId,
            agreedWeek: terms.agreedWeek && JSON.stringify(terms.agreedWeek),
            allowances: JSON.stringify(terms.allowances),
            withholding: JSON.stringify(terms.withholding),
        })),
    )
}

/** Read at each use, so that what the operator adds holds at once. */
export const currentRates = async (db: Db): Promise<Rates> =>
    withAddedRates(await db.selectFrom('addedRates').selectAll().execute())
