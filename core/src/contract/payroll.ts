import { z } from 'zod'
import { RecordInContext } from './attendance'
import { clearable, DayField, Id, MonthField } from './fields'
import {
    Blocker,
    Choices,
    DeductionsInput,
    DraftNote,
    Finding,
    FindingAnswer,
    LowWage,
    OwnLineInput,
} from './payDraft'
import { FindingKind, Statement } from './payStatement'
import { Done, FileReply, type RouteTable } from './route'
import { Shift } from './schedule'
import { MAX_MEMBERS_PER_STORE } from './staff'

/** Twenty years of months, each corrected once. */
export const MAX_LISTED_STUBS = 480
const MAX_SHIFTS_IN_MONTH = 500

export const PayStub = z.object({
    id: Id,
    membershipId: Id,
    month: z.string(),
    workedMin: z.number(),
    basePay: z.number(),
    weeklyHolidayPay: z.number(),
    overtimePay: z.number(),
    nightPay: z.number(),
    holidayPay: z.number(),
    gross: z.number(),
    deductions: z.number(),
    net: z.number(),
    state: z.enum(['draft', 'sent']),
    sentAt: z.number().nullable(),
    payDate: z.string(),
    /** The net of the stub that this one corrects. */
    earlierNet: z.number().nullable(),
    /** When a correction took its place. */
    supersededAt: z.number().nullable(),
})
export type PayStub = z.infer<typeof PayStub>

export const WholeStub = PayStub.extend({ statement: Statement })
export type WholeStub = z.infer<typeof WholeStub>

/** What only the owner is told of a stub. */
const standing = {
    /** Names the figures, so that a send can say which the owner saw. */
    version: z.string(),
    waitsFor: z.array(Blocker),
    lowWage: LowWage.nullable(),
    /** For a sent stub whose result has changed since: the net now, less the net sent. */
    outOfDateBy: z.number().nullable(),
}

export const ListedStub = PayStub.extend({
    ...standing,
    name: z.string(),
    findings: z.array(FindingAnswer),
})
export type ListedStub = z.infer<typeof ListedStub>

export const StubReview = WholeStub.extend({
    ...standing,
    findings: z.array(Finding),
    notes: z.array(DraftNote),
    choices: Choices.pick({ ownLines: true, deductions: true }),
    /** Flagged and marked records that wait, oldest first. */
    records: z.array(RecordInContext),
    /** The ins of open sessions that hold the draft up. */
    openIns: z.array(RecordInContext),
    missedShifts: z.array(Shift.extend({ absent: z.boolean() })),
    /** The stub for the month before, when it is out of date. */
    staleEarlierStubId: Id.nullable(),
    /** For a sent stub: the draft or stub that corrects it. */
    correctionId: Id.nullable(),
    /** For a correction: the stub that it corrects. */
    correctsId: Id.nullable(),
})
export type StubReview = z.infer<typeof StubReview>

export const PayrollMonth = z.object({
    stubs: z.array(ListedStub),
    gross: z.number(),
    deductions: z.number(),
    net: z.number(),
})
export type PayrollMonth = z.infer<typeof PayrollMonth>

const StoreMonth = z.object({ storeId: Id, month: MonthField })
const Version = z.string().max(64)
const changesDraft = { access: 'owner', reply: StubReview } as const

export const PayDateInput = z.object({ payDate: clearable(DayField) })

export const payrollRoutes = {
    draftPayroll: {
        method: 'POST',
        path: '/payroll/draft',
        access: 'owner',
        summary:
            'Draft a month, or draft it again; a sent stub is listed as it was sent',
        input: StoreMonth,
        reply: PayrollMonth,
    },
    payrollCsv: {
        method: 'GET',
        path: '/payroll/csv',
        access: 'owner',
        summary: "A month's stubs, for the accountant",
        input: StoreMonth,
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
        summary:
            'Replace the flat deduction with the real amounts, or bring it back',
        input: DeductionsInput,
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
        reply: z.object({
            month: z.string(),
            gross: z.number(),
            net: z.number(),
            earned: z.number(),
            toCome: z.number(),
            /** Work that is left out until the owner has reviewed it. */
            awaitingMin: z.number(),
        }),
    },
    monthTotals: {
        method: 'GET',
        path: '/month-totals',
        access: 'owner',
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
