import { z } from 'zod'
import { Reason } from './attendance'
import {
    clearable,
    DayField,
    Id,
    InstantField,
    MonthField,
    problem,
    wholeNumber,
} from './fields'
import {
    DeductionsInput,
    FindingAnswer,
    OwnLineInput,
    SlotAnswer,
} from './payDraft'
import { Deduction, FindingKind } from './payStatement'
import { ListedStub, PayStub, StubReview, WholeStub } from './payStub'
import { Done, FileReply, type RouteTable } from './route'
import { ReleaseCause } from './schedule'
import { MAX_MEMBERS_PER_STORE } from './staff'
import { PayTermsInput } from './terms'

/** Twenty years of months, each corrected once. */
export const MAX_LISTED_STUBS = 480
const MAX_SHIFTS_IN_MONTH = 500

export const PayrollMonth = z.object({
    stubs: z.array(ListedStub),
    /** These three count a sent stub until its correction is sent. */
    gross: z.number(),
    deductions: z.number(),
    net: z.number(),
})
export type PayrollMonth = z.infer<typeof PayrollMonth>

const StoreMonth = z.object({ storeId: Id, month: MonthField })
const Version = z.string().max(64)
const changesDraft = { access: 'owner', reply: StubReview } as const

const Starts = z.array(InstantField).min(1).max(MAX_SHIFTS_IN_MONTH)

export const PaidSoFarInput = z.object({
    paidSoFar: clearable(wholeNumber(0, 10_000_000_000)),
})

export const Estimate = z.object({
    month: z.string(),
    gross: z.number(),
    net: z.number(),
    earned: z.number(),
    toCome: z.number(),
    deductionItems: z.array(Deduction),
    /** Work that is left out until the owner has reviewed it. */
    awaitingMin: z.number(),
})
export type Estimate = z.infer<typeof Estimate>

export const PayDateInput = z.object({ payDate: clearable(DayField) })

export const payrollRoutes = {
    draftPayroll: {
        method: 'POST',
        path: '/payroll/draft',
        access: 'owner',
        summary:
            'Draft a month, or draft it again; a sent stub is listed as it was sent',
        heavy: true,
        changes: null,
        input: StoreMonth,
        reply: PayrollMonth,
    },
    addRaisingFindings: {
        method: 'POST',
        path: '/payroll/findings',
        access: 'owner',
        heavy: true,
        summary:
            'Add every open finding that raises pay, on those drafts of a month whose figures are still those of `versions`',
        input: StoreMonth.extend({
            versions: z.array(Version).max(MAX_MEMBERS_PER_STORE),
        }),
        reply: z.object({ added: z.number() }),
    },
    payrollCsv: {
        method: 'GET',
        path: '/payroll/csv',
        access: 'owner',
        heavy: true,
        summary: 'The wage ledger of a month, or the sent stubs of a year',
        input: z
            .object({
                storeId: Id,
                month: MonthField.optional(),
                year: wholeNumber(1990, 2099).optional(),
            })
            .refine(
                ({ month, year }) =>
                    (month === undefined) !== (year === undefined),
                problem('monthOrYear', 'month'),
            ),
        reply: FileReply,
    },
    reviewStub: {
        method: 'GET',
        path: '/payroll/:stubId/review',
        access: 'owner',
        summary:
            'A stub with all that the owner must decide; a draft is calculated afresh',
        reply: StubReview,
    },
    adjustDraft: {
        ...changesDraft,
        method: 'PATCH',
        path: '/payroll/:stubId',
        summary:
            "Answer findings, set the pay date, or confirm a draft's other questions",
        input: PayDateInput.extend({
            answers: z.array(FindingAnswer).max(FindingKind.options.length),
            holidaysConfirmed: z.boolean(),
            minimumWageAdded: z.boolean(),
            ...PaidSoFarInput.shape,
            ratesConfirmed: z.boolean(),
            agreedWeekConfirmed: z.boolean(),
            /** `separate` holds for later months too. */
            otherStores: z.enum(['separate', 'lineAdded']),
        }).partial(),
    },
    addStubLine: {
        ...changesDraft,
        method: 'POST',
        path: '/payroll/:stubId/lines',
        summary: 'Add a named line to a draft, plus or minus',
        input: OwnLineInput,
    },
    removeStubLine: {
        ...changesDraft,
        method: 'DELETE',
        path: '/payroll/:stubId/lines',
        summary: "Remove one of the owner's lines from a draft",
        input: z.object({ key: Id }),
    },
    setStubDeductions: {
        ...changesDraft,
        method: 'PUT',
        path: '/payroll/:stubId/deductions',
        summary: 'Enter the amounts that were billed, or take them back',
        input: DeductionsInput,
    },
    itemiseDeductions: {
        ...changesDraft,
        method: 'POST',
        path: '/payroll/:stubId/itemise',
        changes: 'store',
        summary:
            "Switch the member from the flat insurance rate to itemised deductions, from this stub's month",
    },
    confirmAbsences: {
        ...changesDraft,
        method: 'POST',
        path: '/payroll/:stubId/absences',
        summary: 'Confirm that shifts with no paid work were absences',
        input: z.object({
            shiftIds: z.array(Id).min(1).max(MAX_SHIFTS_IN_MONTH),
        }),
    },
    answerSlots: {
        ...changesDraft,
        method: 'POST',
        path: '/payroll/:stubId/answers',
        summary:
            'Say why shifts or agreed days, named by their starts, were not worked as planned; null takes an answer back',
        input: z.object({ starts: Starts, answer: SlotAnswer.nullable() }),
    },
    releaseSlots: {
        ...changesDraft,
        method: 'POST',
        path: '/payroll/:stubId/releases',
        changes: 'schedule',
        summary:
            'Turn shifts or agreed days with no paid work into paid leave, or into days on which the store was closed',
        input: z.object({
            starts: Starts,
            cause: ReleaseCause.extract(['paidLeave', 'closed']),
        }),
    },
    addWorkAsPlanned: {
        ...changesDraft,
        method: 'POST',
        path: '/payroll/:stubId/worked',
        changes: 'attendance',
        summary:
            'Record shifts or agreed days with no paid work as worked to plan',
        input: z.object({ starts: Starts, reason: Reason }),
    },
    sendStub: {
        method: 'POST',
        path: '/payroll/:stubId/send',
        access: 'owner',
        summary:
            'Send a draft, if its figures are still those of `version`, or else those last stored',
        input: z.object({ version: Version.optional() }),
        reply: WholeStub,
    },
    sendReadyStubs: {
        method: 'POST',
        path: '/payroll/send',
        access: 'owner',
        heavy: true,
        summary: "Send those of a month's drafts that are ready",
        input: StoreMonth.extend({
            versions: z.array(Version).max(MAX_MEMBERS_PER_STORE).optional(),
        }),
        reply: z.object({ sent: z.number(), waiting: z.number() }),
    },
    correctStub: {
        ...changesDraft,
        method: 'POST',
        path: '/payroll/:stubId/correct',
        summary: 'Start the draft that will supersede a sent stub',
    },
    discardCorrection: {
        method: 'DELETE',
        path: '/payroll/:stubId',
        access: 'owner',
        summary: 'Drop a correction that has not been sent',
        reply: Done,
    },
    settleStub: {
        method: 'POST',
        path: '/payroll/:stubId/settle',
        access: 'owner',
        summary:
            "Dismiss an out-of-date stub's difference as settled elsewhere",
        input: z.object({ version: Version.optional() }),
        reply: Done,
    },
    payStub: {
        method: 'GET',
        path: '/payroll/:stubId',
        access: 'ownerOrSelf',
        summary: 'A stub with its statement',
        reply: WholeStub,
    },
    sentStubs: {
        method: 'GET',
        path: '/members/:membershipId/stubs',
        access: 'ownerOrSelf',
        summary: "A member's sent stubs, newest first",
        reply: z.array(PayStub),
    },
    payEstimate: {
        method: 'GET',
        path: '/members/:membershipId/estimate',
        access: 'ownerOrSelf',
        summary: "This month's pay, if the remaining shifts are worked to plan",
        reply: Estimate.extend({
            /** Until its stub is sent. */
            lastMonth: Estimate.nullable(),
        }),
    },
    previewPayTerms: {
        method: 'POST',
        path: '/members/:membershipId/terms/preview',
        access: 'owner',
        heavy: true,
        changes: null,
        summary:
            'The sent stubs that new terms would change, and the change in net pay; nothing is saved',
        input: PayTermsInput,
        reply: z.array(z.object({ month: z.string(), difference: z.number() })),
    },
    previewShiftRemoval: {
        method: 'GET',
        path: '/shifts/:shiftId/pay',
        access: 'owner',
        summary:
            "Whether a shift was worked, and what its holder's gross pay would change by without it",
        reply: z.object({ worked: z.boolean(), difference: z.number() }),
    },
    monthTotals: {
        method: 'GET',
        path: '/month-totals',
        access: 'owner',
        heavy: true,
        summary:
            "Wage cost and net sales so far this month, for a store or all the caller's",
        input: z.object({ storeId: Id.optional() }),
        reply: z.object({
            month: z.string(),
            wageCost: z.number(),
            netSales: z.number(),
        }),
    },
} as const satisfies RouteTable
