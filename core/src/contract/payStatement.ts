// A sent stub is stored as this JSON for good, so a released field never changes its meaning.
import { z } from 'zod'

export const BaseLineKind = z.enum([
    'basePay',
    'weeklyHolidayPay',
    'overtimePay',
    'nightPay',
    'holidayPay',
])
export type BaseLineKind = z.infer<typeof BaseLineKind>

export const FindingKind = z.enum([
    'salaryExtraHours',
    'paidHoliday',
    'weeklyHolidayShortfall',
    'partTimeOvertime',
    'partMonth',
])
export type FindingKind = z.infer<typeof FindingKind>

/** One product in a line's formula. Every number in it is whole. */
export const Part = z.discriminatedUnion('type', [
    /** `minutes` at a rate of `won` for `perHours` hours; a premium pays half of that. */
    z.object({
        type: z.literal('work'),
        minutes: z.number(),
        won: z.number(),
        perHours: z.number(),
        premium: z.boolean(),
    }),
    /** `count` paid days, each a fifth of a week that is `minutes` shared over `weeks`. */
    z.object({
        type: z.literal('paidDay'),
        minutes: z.number(),
        weeks: z.number(),
        won: z.number(),
        count: z.number(),
    }),
    /** `days` out of `monthDays` of a salary; `won` is negative when they are taken off. */
    z.object({
        type: z.literal('salary'),
        won: z.number(),
        days: z.number(),
        monthDays: z.number(),
    }),
    z.object({ type: z.literal('sum'), won: z.number() }),
])
export type Part = z.infer<typeof Part>

/** A day behind a line or, for weekly holiday pay, a week by its first day. */
export const LineRow = z.object({
    date: z.string(),
    minutes: z.number(),
    /** Why a week earns nothing on this stub. */
    unpaid: z
        .enum([
            'under15Hours',
            'noSchedule',
            'missedShift',
            'earlierMonth',
            'laterMonth',
            'salaried',
        ])
        .optional(),
    missedOn: z.string().optional(),
})
export type LineRow = z.infer<typeof LineRow>

export const Line = z.object({
    kind: z.enum([
        ...BaseLineKind.options,
        ...FindingKind.options,
        'minimumWage',
        'own',
    ]),
    /** What the owner called a line of their own. */
    name: z.string().optional(),
    /** The exact sum of the parts, rounded toward zero. */
    amount: z.number(),
    parts: z.array(Part),
    rows: z.array(LineRow),
})
export type Line = z.infer<typeof Line>

export const ItemisedKind = z.enum([
    'pension',
    'health',
    'longTermCare',
    'employment',
    'incomeTax',
    'localIncomeTax',
    'other',
])

export const Deduction = z.object({
    kind: z.enum(['withholding3_3', 'insurance', ...ItemisedKind.options]),
    name: z.string().optional(),
    /** The share of gross, for a flat deduction. */
    perMille: z.number().optional(),
    amount: z.number(),
})
export type Deduction = z.infer<typeof Deduction>

export const StatementSession = z.object({
    day: z.string(),
    start: z.number(),
    end: z.number(),
    breakMin: z.number(),
    workedMin: z.number(),
})
export type StatementSession = z.infer<typeof StatementSession>

/** What a Korean wage statement must show, and the working behind it. */
export const Statement = z.object({
    format: z.literal(1),
    month: z.string(),
    payDate: z.string(),
    store: z.object({ name: z.string(), bizRegNo: z.string() }),
    worker: z.object({ name: z.string(), staffNumber: z.number() }),
    /** Whether each held on any day of the month. They explain a line of 0. */
    salaried: z.boolean(),
    fivePlusStaff: z.boolean(),
    workedMin: z.number(),
    sessions: z.array(StatementSession),
    /** The five lines that every stub has, then those that the owner added. */
    lines: z.array(Line),
    deductionItems: z.array(Deduction),
    gross: z.number(),
    deductions: z.number(),
    net: z.number(),
    /** The stub that this one corrects. */
    earlier: z.object({ net: z.number(), sentAt: z.number() }).nullable(),
})
export type Statement = z.infer<typeof Statement>
