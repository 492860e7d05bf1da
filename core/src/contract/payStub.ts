import { z } from 'zod'
import { RecordInContext } from './attendance'
import { CorrectionRequest } from './correctionRequests'
import { Id } from './fields'
import {
    AskedSlot,
    Blocker,
    Choices,
    ComparedWeek,
    DraftNote,
    Finding,
    FindingAnswer,
    LowWage,
} from './payDraft'
import { Statement } from './payStatement'
import { RateName } from './rates'
import { Shift } from './schedule'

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
    /** For a correction: what had been paid for the month before it. */
    paidSoFar: z.number().nullable(),
    /** When a correction took its place. */
    supersededAt: z.number().nullable(),
})
export type PayStub = z.infer<typeof PayStub>

export const WholeStub = PayStub.extend({ statement: Statement })
export type WholeStub = z.infer<typeof WholeStub>

/** What only the owner is told of a stub. */
const status = {
    /** Names the figures, so that a send can say which the owner saw. */
    version: z.string(),
    waitsFor: z.array(Blocker),
    lowWage: LowWage.nullable(),
    /** For a sent stub whose result has changed since: the net now, less the net sent. */
    outOfDateBy: z.number().nullable(),
    /** How much of that was already settled elsewhere. */
    settled: z.number(),
    /** It waits for nothing, and its month or its employment is over. */
    ready: z.boolean(),
    /** The worker cannot be notified. */
    accountDeleted: z.boolean(),
}

export const ListedStub = PayStub.extend({
    ...status,
    name: z.string(),
    findings: z.array(FindingAnswer),
})
export type ListedStub = z.infer<typeof ListedStub>

export const StubReview = WholeStub.extend({
    ...status,
    findings: z.array(Finding),
    notes: z.array(DraftNote),
    choices: Choices.pick({ ownLines: true, deductions: true }),
    /** Flagged and marked records that wait, oldest first. */
    records: z.array(RecordInContext),
    /** The ins of open sessions that hold the draft up. */
    openIns: z.array(RecordInContext),
    missedShifts: z.array(Shift.extend({ absent: z.boolean() })),
    correctionRequests: z.array(CorrectionRequest),
    emptyAgreedDays: z.array(AskedSlot),
    earlyLeaves: z.array(AskedSlot.extend({ leftAt: z.number() })),
    /** The weeks that were far from the agreed week, when there are enough to ask. */
    outgrownWeeks: z.array(ComparedWeek),
    otherStores: z.object({
        names: z.array(z.string()),
        weeks: z.array(ComparedWeek),
    }),
    /** The figures for which an earlier year's are used. */
    missingRates: z.array(RateName),
    /** On the flat insurance rate: the net with itemised deductions. */
    itemisedNet: z.number().nullable(),
    /** The pay terms have no agreed week, and do not say that it varies. */
    lacksAgreedWeek: z.boolean(),
    /** This is the last stub of someone with a year's service. */
    hasSeverance: z.boolean(),
    /** The stub for the month before, when it is out of date. */
    staleEarlierStubId: Id.nullable(),
    /** For a sent stub: the draft or stub that corrects it. */
    correctionId: Id.nullable(),
    /** For a correction: the stub that it corrects. */
    correctsId: Id.nullable(),
})
export type StubReview = z.infer<typeof StubReview>
