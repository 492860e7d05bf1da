// What the owner decides about a draft, and what a draft tells the owner.
import { z } from 'zod'
import { Id, orBlank, problem, text, wholeNumber } from './fields'
import { Deduction, FindingKind, Line } from './payStatement'

export const MAX_OWN_LINES = 20
const MAX_WON = 100_000_000

export const OwnLineInput = z.object({
    name: text(40),
    amount: wholeNumber(-MAX_WON, MAX_WON).refine(
        (amount) => amount !== 0,
        problem('notZero'),
    ),
})

const deducted = orBlank(wholeNumber(0, MAX_WON))

/** With every amount blank, the flat deduction holds again. */
export const DeductionsInput = z
    .object({
        pension: deducted,
        health: deducted,
        longTermCare: deducted,
        employment: deducted,
        incomeTax: deducted,
        localIncomeTax: deducted,
        other: deducted,
        otherName: orBlank(text(40)),
    })
    .refine(
        ({ other, otherName }) => !other || otherName !== null,
        problem('required', 'otherName'),
    )

export const Answer = z.enum(['open', 'added', 'dismissed'])
export type Answer = z.infer<typeof Answer>

/** An answer holds only for the amount that the owner saw. */
export const FindingAnswer = z.object({
    kind: FindingKind,
    amount: z.int(),
    answer: Answer,
})
export type FindingAnswer = z.infer<typeof FindingAnswer>

/** Stored with a stub, kept when it is drafted again, and handed on to its correction. */
export const Choices = z.object({
    ownLines: z.array(
        z.object({ key: Id, name: z.string(), amount: z.number() }),
    ),
    answers: z.array(FindingAnswer),
    /** The real amounts, in place of the flat deduction. */
    deductions: z.array(Deduction).nullable(),
    /** In place of the store's payday. */
    payDate: z.string().nullable(),
    /** The starts of the shifts that the owner confirmed as absences. */
    absences: z.array(z.number()),
    holidaysConfirmed: z.boolean(),
    minimumWageAdded: z.boolean(),
})
export type Choices = z.infer<typeof Choices>

export const Finding = Line.extend({ kind: FindingKind, answer: Answer })
export type Finding = z.infer<typeof Finding>

/** Why a draft cannot be sent yet, in the order in which to settle them. */
export const Blocker = z.enum([
    'earlierStubOutOfDate',
    'unreviewedRecord',
    'overdueSession',
    'missedShift',
    'unansweredFinding',
    'holidaysUnknown',
    'negativeNet',
    'figuresChanged',
])
export type Blocker = z.infer<typeof Blocker>

/** What a draft points out without blocking. */
export const DraftNote = z.discriminatedUnion('kind', [
    z.object({
        kind: z.literal('longSession'),
        date: z.string(),
        minutes: z.number(),
    }),
    /** `date` is the last day of the period, the first day in the app, or the deadline. */
    z.object({
        kind: z.enum([
            'monthNotOver',
            'weekNotOver',
            'beforeApp',
            'leaverDeadline',
        ]),
        date: z.string(),
    }),
])
export type DraftNote = z.infer<typeof DraftNote>

export const LowWage = z.object({
    /** The year's minimum hourly wage. */
    minimum: z.number(),
    shortfall: z.number(),
    added: z.boolean(),
})
export type LowWage = z.infer<typeof LowWage>
