// What the owner decides about a draft, and what a draft tells the owner.
import { z } from 'zod'
import { Id, nameField, orBlank, problem, wholeNumber } from './fields'
import { Deduction, FindingKind, Line } from './payStatement'

export const MAX_OWN_LINES = 20
const MAX_WON = 100_000_000

/** `advance` is taken from net: it is listed with the deductions, and changes neither gross nor tax. */
export const OwnLineType = z.enum(['pay', 'meal', 'advance'])

export const OwnLineInput = z.object({
    name: nameField(40),
    type: OwnLineType.default('pay'),
    amount: wholeNumber(-MAX_WON, MAX_WON).refine(
        (amount) => amount !== 0,
        problem('notZero'),
    ),
})

const deducted = orBlank(wholeNumber(0, MAX_WON))

/** Together these replace a flat deduction. An itemised one stays calculated wherever its amount is blank. */
export const DeductionsInput = z
    .object({
        pension: deducted,
        health: deducted,
        longTermCare: deducted,
        employment: deducted,
        incomeTax: deducted,
        localIncomeTax: deducted,
        other: deducted,
        otherName: orBlank(nameField(40)),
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
        z.object({
            key: Id,
            name: z.string(),
            amount: z.number(),
            type: OwnLineType.default('pay'),
        }),
    ),
    answers: z.array(FindingAnswer),
    /** The amounts that were billed. */
    deductions: z.array(Deduction).nullable(),
    /** In place of the store's payday. */
    payDate: z.string().nullable(),
    /** For a correction, in place of the proposal. */
    paidSoFar: z.number().nullable().default(null),
    ratesConfirmed: z.boolean().default(false),
    agreedWeekConfirmed: z.boolean().default(false),
    otherStoresConfirmed: z.boolean().default(false),
    holidaysConfirmed: z.boolean(),
    minimumWageAdded: z.boolean(),
})
export type Choices = z.infer<typeof Choices>

export const Finding = Line.extend({ kind: FindingKind, answer: Answer })
export type Finding = z.infer<typeof Finding>

/** Why a draft cannot be sent yet, in the order in which to settle them. */
export const Blocker = z.enum([
    'monthNotBegun',
    'earlierStubOutOfDate',
    'unreviewedRecord',
    'correctionRequest',
    'overdueSession',
    'missedShift',
    'emptyAgreedDay',
    'leftEarly',
    'agreedWeekOutgrown',
    'otherStores',
    'unansweredFinding',
    'severance',
    'holidaysUnknown',
    'ratesUnknown',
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

/** What the owner said of a shift or an agreed day that was not worked as planned. */
export const SlotAnswer = z.enum(['absent', 'notDue', 'ownChoice', 'sentHome'])
export type SlotAnswer = z.infer<typeof SlotAnswer>

/** A shift or an agreed day that a draft asks about. Its start names it. */
export const AskedSlot = z.object({
    date: z.string(),
    start: z.number(),
    end: z.number(),
    breakMin: z.number(),
    answer: SlotAnswer.nullable(),
})
export type AskedSlot = z.infer<typeof AskedSlot>

/** A week's worked minutes, beside those agreed or those worked at the owner's other stores. */
export const ComparedWeek = z.object({
    first: z.string(),
    workedMin: z.number(),
    comparedMin: z.number(),
})
export type ComparedWeek = z.infer<typeof ComparedWeek>

export const LowWage = z.object({
    /** The year's minimum hourly wage. */
    minimum: z.number(),
    shortfall: z.number(),
    /** The monthly hours at which a salary is compared. */
    salaryHours: z.number().nullable(),
    added: z.boolean(),
})
export type LowWage = z.infer<typeof LowWage>
