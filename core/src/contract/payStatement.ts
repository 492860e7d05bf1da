// A sent stub is stored as this JSON for good, so a released field never changes its meaning.
import { z } from 'zod'
import { DeductionType, Grace, PayType } from './terms'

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
    'weeklyHolidayExcess',
    'restDayWork',
    'shutdownPay',
    'unpaidAbsence',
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
        /** The share that is paid, when it is not the whole. */
        percent: z.number().optional(),
    }),
    /** `count` paid days, each a fifth of a week that is `minutes` shared over `weeks`. */
    z.object({
        type: z.literal('paidDay'),
        minutes: z.number(),
        weeks: z.number(),
        won: z.number(),
        /** The hours that `won` pays for, when it is a salary. */
        perHours: z.number().optional(),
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
            'under15Agreed',
            'noWork',
            'leftMidweek',
        ])
        .optional(),
    /** A week, among a line's days. */
    week: z.boolean().optional(),
    missedOn: z.string().optional(),
})
export type LineRow = z.infer<typeof LineRow>

export const Line = z.object({
    kind: z.enum([
        ...BaseLineKind.options,
        ...FindingKind.options,
        'allowance',
        'paidLeave',
        'minimumWage',
        'own',
    ]),
    /** A meal allowance, which is free of tax up to a limit. */
    meal: z.boolean().optional(),
    /** What the owner called an allowance, or a line of their own. */
    name: z.string().optional(),
    /** The exact sum of the parts, rounded toward zero; for `weeklyHolidayExcess`, down. */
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

/** How an itemised deduction comes about. Each result is cut to 10 won. */
export const DeductionFormula = z.discriminatedUnion('type', [
    /** `base` × `times` ÷ `per`. `limit` is the lower or upper one that took the place of the base or the result. */
    z.object({
        type: z.literal('share'),
        base: z.number(),
        times: z.number(),
        per: z.number(),
        limit: z.enum(['base', 'result']).optional(),
    }),
    /** (The table's `tax` for `taxable` and `dependants`, less `forChildren`) × `percent`. */
    z.object({
        type: z.literal('table'),
        taxable: z.number(),
        dependants: z.number(),
        tax: z.number(),
        forChildren: z.number(),
        percent: z.number(),
    }),
    z.object({ type: z.enum(['billed', 'notEmployedOnFirst', 'noPay']) }),
])
export type DeductionFormula = z.infer<typeof DeductionFormula>

export const Deduction = z.object({
    kind: z.enum([
        'withholding3_3',
        'insurance',
        ...ItemisedKind.options,
        'advance',
    ]),
    name: z.string().optional(),
    /** The share of gross, for a flat deduction. */
    perMille: z.number().optional(),
    /** The part of the 3.3% that is income tax; the rest is local income tax. */
    incomeTax: z.number().optional(),
    formula: DeductionFormula.optional(),
    amount: z.number(),
})
export type Deduction = z.infer<typeof Deduction>

export const StatementSession = z.object({
    day: z.string(),
    start: z.number(),
    end: z.number(),
    breakMin: z.number(),
    /** The minutes inside the store's grace. */
    graceMin: z.number().optional(),
    workedMin: z.number(),
})
export type StatementSession = z.infer<typeof StatementSession>

/** What the wage ledger records beside the amounts. */
export const LedgerFacts = z.object({
    payType: PayType,
    /** An hour's or a month's. */
    wage: z.number(),
    deductionType: DeductionType,
    overtimeMin: z.number(),
    nightMin: z.number(),
    holidayMin: z.number(),
})
export type LedgerFacts = z.infer<typeof LedgerFacts>

/** What a Korean wage statement must show, and the working behind it. */
export const Statement = z.object({
    /** Format 1 has none of the optional fields below. */
    format: z.literal([1, 2]),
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
    /** For a correction: what had been paid for the month when it was sent. */
    paidSoFar: z.number().optional(),
    /** The meal allowances that were left out of taxable pay. */
    taxFree: z.number().optional(),
    /** The settings that held in the month, if the store had a grace. */
    graces: z.array(Grace).optional(),
    ledger: LedgerFacts.optional(),
})
export type Statement = z.infer<typeof Statement>
