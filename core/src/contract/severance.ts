import { z } from 'zod'
import { orBlank, wholeNumber } from './fields'
import { Part } from './payStatement'
import { Done, type RouteTable } from './route'

const Won = orBlank(wholeNumber(0, 10_000_000_000))

export const SeveranceInput = z.object({
    /** Of the last three months; blank for what the stubs give. */
    wages: Won,
    /** Of the last year. */
    bonuses: Won,
    leavePay: Won,
    decision: z.enum(['paySeparately', 'notOwed']).nullable().default(null),
})
export type SeveranceEntries = z.output<typeof SeveranceInput>

export const Severance = z.object({
    entered: z.object({
        wages: z.number().nullable(),
        bonuses: z.number().nullable(),
        leavePay: z.number().nullable(),
        decision: SeveranceInput.shape.decision.unwrap(),
    }),
    serviceDays: z.number(),
    /** The three months that end on the last day. */
    period: z.object({ first: z.string(), last: z.string(), days: z.number() }),
    /** Null where the app was not yet in use and the owner has entered none. So are the figures that need it. */
    wages: z.number().nullable(),
    averageDailyWage: z.number().nullable(),
    ordinaryDailyWage: z.number(),
    /** The rate and the week behind the ordinary daily wage. */
    ordinaryPart: Part,
    amount: z.number().nullable(),
    /** The mean of the last four whole weeks. Under 15 hours, none is owed. */
    recentWeekMin: z.number(),
    deadline: z.string(),
})
export type Severance = z.infer<typeof Severance>

export const severanceRoutes = {
    severance: {
        method: 'GET',
        path: '/members/:membershipId/severance',
        access: 'owner',
        summary:
            "The severance that a leaver may be owed, before its own tax; null without a year's service",
        reply: z.object({ severance: Severance.nullable() }),
    },
    setSeverance: {
        method: 'PUT',
        path: '/members/:membershipId/severance',
        access: 'owner',
        summary:
            'Enter the wages behind it, and say whether it is paid separately or not owed',
        input: SeveranceInput,
        reply: Done,
    },
} as const satisfies RouteTable
