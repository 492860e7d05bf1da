import type { PayInput, PayTerms, StoreSize } from '@staff/core/contract/terms'
import type { Day } from '@staff/core/time/seoul'
import type { z } from 'zod'
import type { Db } from '../db/database'
import { precompiled } from '../db/precompiled'

const findSizes = precompiled((db, args: { storeId: string }) =>
    db
        .selectFrom('storeSizes')
        .selectAll()
        .where('storeId', '=', args.storeId)
        .orderBy('from'),
)

export async function storeSizesOf(
    db: Db,
    storeId: string,
): Promise<StoreSize[]> {
    const rows = await findSizes(db, { storeId })
    return rows.map(({ from, fivePlusStaff }) => ({
        from,
        fivePlusStaff: Boolean(fivePlusStaff),
    }))
}

export const payTermsOf = (db: Db, membershipId: string): Promise<PayTerms[]> =>
    db
        .selectFrom('payTerms')
        .selectAll()
        .where('membershipId', '=', membershipId)
        .orderBy('from')
        .execute()

export async function addPayTerms(
    db: Db,
    membershipId: string,
    from: Day,
    pay: z.output<typeof PayInput>,
): Promise<void> {
    await db
        .insertInto('payTerms')
        .values({
            membershipId,
            from,
            payType: pay.payType,
            hourlyWage: pay.hourlyWage ?? 0,
            monthlySalary: pay.payType === 'monthly' ? pay.monthlySalary : null,
            deductionType: pay.deductionType,
        })
        .execute()
}
