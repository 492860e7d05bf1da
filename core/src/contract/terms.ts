import { z } from 'zod'
import { DayField, orBlank, problem, wholeNumber } from './fields'
import { Done, type RouteTable } from './route'

export const MAX_HISTORY_ENTRIES = 200

export const PayType = z.enum(['hourly', 'monthly'])
export const DeductionType = z.enum(['none', 'withholding3_3', 'insurance'])

/** The lower bounds catch a wage typed in thousands; the minimum wage only warns. */
export const PayInput = z
    .object({
        payType: PayType.default('hourly'),
        hourlyWage: orBlank(wholeNumber(1000, 1_000_000)),
        monthlySalary: orBlank(wholeNumber(10_000, 100_000_000)),
        deductionType: DeductionType.default('none'),
    })
    .refine(
        (pay) => pay.payType !== 'hourly' || pay.hourlyWage !== null,
        problem('required', 'hourlyWage'),
    )
    .refine(
        (pay) => pay.payType !== 'monthly' || pay.monthlySalary !== null,
        problem('required', 'monthlySalary'),
    )

export const PayTerms = z.object({
    from: z.string(),
    payType: PayType,
    /** 0 for monthly staff who have none. */
    hourlyWage: z.number(),
    monthlySalary: z.number().nullable(),
    deductionType: DeductionType,
})
export type PayTerms = z.infer<typeof PayTerms>

export const StoreSize = z.object({
    from: z.string(),
    fivePlusStaff: z.boolean(),
})
export type StoreSize = z.infer<typeof StoreSize>

/** `replaces` is the date of the entry being corrected, when its date changes too. */
const dating = { from: DayField, replaces: DayField.optional() }

export const PayTermsInput = PayInput.safeExtend(dating)
export const StoreSizeInput = z.object({
    ...dating,
    fivePlusStaff: z.boolean(),
})

export const termRoutes = {
    setPayTerms: {
        method: 'PUT',
        path: '/members/:membershipId/terms',
        access: 'owner',
        summary: 'Set or correct the pay that holds from a date',
        input: PayTermsInput,
        reply: Done,
    },
    deletePayTerms: {
        method: 'DELETE',
        path: '/members/:membershipId/terms',
        access: 'owner',
        summary: 'Delete one entry of the pay history',
        input: z.object({ from: DayField }),
        reply: Done,
    },
    storeSizes: {
        method: 'GET',
        path: '/stores/:storeId/sizes',
        access: 'owner',
        summary: 'The history of the five-or-more setting, oldest first',
        reply: z.array(StoreSize),
    },
    setStoreSize: {
        method: 'PUT',
        path: '/stores/:storeId/sizes',
        access: 'owner',
        summary: 'Set or correct the five-or-more setting from a date',
        input: StoreSizeInput,
        reply: Done,
    },
    deleteStoreSize: {
        method: 'DELETE',
        path: '/stores/:storeId/sizes',
        access: 'owner',
        summary: 'Delete one entry of the five-or-more history',
        input: z.object({ from: DayField }),
        reply: Done,
    },
} as const satisfies RouteTable
