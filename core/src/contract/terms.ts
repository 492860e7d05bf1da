import { z } from 'zod'
import {
    DayField,
    nameField,
    orBlank,
    problem,
    Weekday,
    wholeNumber,
} from './fields'
import { Done, type RouteTable } from './route'
import { ShiftTimesInput, StoredTimes } from './shiftTimes'

export const MAX_HISTORY_ENTRIES = 200
export const MAX_ALLOWANCES = 10
export const MAX_GRACE_MIN = { before: 20, after: 10 }

export const PayType = z.enum(['hourly', 'monthly'])

export const DeductionType = z.enum([
    'none',
    'withholding3_3',
    'insurance',
    'itemised',
])
export type DeductionType = z.infer<typeof DeductionType>

export const AgreedDay = StoredTimes.extend({ weekday: z.number() })
export type AgreedDay = z.infer<typeof AgreedDay>

export const AgreedDayInput = ShiftTimesInput.safeExtend({ weekday: Weekday })

/** With no days, or null, the hours vary from week to week. */
const AgreedWeekInput = z
    .array(AgreedDayInput)
    .max(7)
    .refine(
        (days) =>
            new Set(days.map(({ weekday }) => weekday)).size === days.length,
        problem('weekdayTwice'),
    )
    .nullable()

export const AllowanceInput = z.object({
    name: nameField(40),
    amount: wholeNumber(1, 100_000_000),
    meal: z.boolean().default(false),
})

export const WithholdingInput = z.object({
    pension: z.boolean().default(true),
    health: z.boolean().default(true),
    employment: z.boolean().default(true),
    incomeTax: z.boolean().default(true),
    reportedPay: orBlank(wholeNumber(0, 1_000_000_000)),
    /** The worker included. */
    dependants: wholeNumber(1, 30).default(1),
    /** Aged 8 to 20. */
    children: wholeNumber(0, 20).default(0),
    taxPercent: z.literal([80, 100, 120]).default(100),
})

export const Withholding = z.object({
    pension: z.boolean(),
    health: z.boolean(),
    employment: z.boolean(),
    incomeTax: z.boolean(),
    reportedPay: z.number().nullable(),
    dependants: z.number(),
    children: z.number(),
    taxPercent: z.literal([80, 100, 120]),
})
export type Withholding = z.infer<typeof Withholding>

/**
 * The lower bounds catch a wage typed in thousands; the minimum wage only warns.
 * An optional field that is left out is carried forward from the terms before.
 */
export const PayInput = z
    .object({
        payType: PayType.default('hourly'),
        hourlyWage: orBlank(wholeNumber(1000, 1_000_000)),
        monthlySalary: orBlank(wholeNumber(10_000, 100_000_000)),
        deductionType: DeductionType.default('none'),
        agreedWeek: AgreedWeekInput.optional(),
        allowances: z.array(AllowanceInput).max(MAX_ALLOWANCES).optional(),
        withholding: WithholdingInput.optional(),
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
    /** Empty when the hours vary, and null when the owner has not been asked. */
    agreedWeek: z.array(AgreedDay).nullable(),
    allowances: z.array(
        z.object({ name: z.string(), amount: z.number(), meal: z.boolean() }),
    ),
    withholding: Withholding,
})
export type PayTerms = z.infer<typeof PayTerms>

export const StoreSize = z.object({
    from: z.string(),
    fivePlusStaff: z.boolean(),
})
export type StoreSize = z.infer<typeof StoreSize>

export const Grace = z.object({
    from: z.string(),
    graceBeforeMin: z.number(),
    graceAfterMin: z.number(),
})
export type Grace = z.infer<typeof Grace>

/** `replaces` is the date of the entry being corrected. */
const dating = { from: DayField, replaces: DayField.optional() }

export const PayTermsInput = PayInput.safeExtend(dating)

export const StoreSizeInput = z.object({
    ...dating,
    fivePlusStaff: z.boolean(),
})

export const GraceInput = z.object({
    from: DayField,
    graceBeforeMin: wholeNumber(0, MAX_GRACE_MIN.before),
    graceAfterMin: wholeNumber(0, MAX_GRACE_MIN.after),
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
    raiseToMinimum: {
        method: 'POST',
        path: '/stores/:storeId/minimum-wage',
        access: 'owner',
        summary:
            "Raise everyone who is below a year's minimum wage to it, from 1 January",
        input: z.object({ year: z.int().min(1990).max(2099) }),
        reply: z.object({ raised: z.number() }),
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
    graces: {
        method: 'GET',
        path: '/stores/:storeId/grace',
        access: 'staff',
        summary:
            'The history of the minutes around a shift that are not counted, oldest first',
        reply: z.array(Grace),
    },
    setGrace: {
        method: 'PUT',
        path: '/stores/:storeId/grace',
        access: 'owner',
        perMinute: 10,
        summary:
            'Set those minutes from today or a later date, and tell the staff',
        input: GraceInput,
        reply: Done,
    },
} as const satisfies RouteTable
