// The form of a scenario file. Times are Seoul wall times.
import { DayField, TimeField } from '@staff/core/contract/fields'
import {
    DeductionType,
    PayType,
    WithholdingInput,
} from '@staff/core/contract/terms'
import { fromWallTime } from '@staff/core/time/seoul'
import { z } from 'zod'

export const WallTime = z.iso
    .datetime({ local: true })
    .transform(fromWallTime)
    .pipe(z.number())

const Terms = z.object({
    payType: PayType.default('hourly'),
    hourlyWage: z.number().nullish(),
    monthlySalary: z.number().nullish(),
    from: DayField.optional(),
    agreedWeek: z
        .array(
            z.object({
                weekday: z.number(),
                start: TimeField,
                end: TimeField,
                breakMin: z.number().default(0),
                breakStart: TimeField.optional(),
            }),
        )
        .nullish(),
    allowances: z
        .array(
            z.object({
                name: z.string(),
                amount: z.number(),
                meal: z.boolean().default(false),
            }),
        )
        .optional(),
})

/** The keys that every step has. Each kind of step checks its own. */
const Step = z.looseObject({
    at: WallTime,
    do: z.string(),
    as: z.string().optional(),
    expect: z.record(z.string(), z.unknown()).default({}),
})
export type Step = z.infer<typeof Step>

const Scenario = z.object({
    name: z.string().default(''),
    store: z
        .object({
            fivePlusStaff: z.boolean().optional(),
            weekStartDay: z.number().optional(),
            radiusM: z.number().optional(),
            graceBeforeMin: z.number().optional(),
            graceAfterMin: z.number().optional(),
        })
        .default({}),
    member: z
        .object({
            joinedAt: DayField.default('2020-01-01'),
            deductionType: DeductionType.default('none'),
            withholding: WithholdingInput.optional(),
            fixedWeekdays: z.array(z.number()).default([]),
            terms: z.array(Terms).default([]),
        })
        .prefault({}),
    shifts: z
        .array(
            z.object({
                date: DayField,
                start: TimeField,
                end: TimeField,
                breakMin: z.number().default(0),
                worked: z.boolean().default(false),
                dayOff: z.boolean().default(false),
                breakStart: TimeField.optional(),
                cover: z.boolean().default(false),
                paidLeave: z.boolean().default(false),
                closed: z.boolean().default(false),
            }),
        )
        .default([]),
    steps: z.array(Step),
})
export type Scenario = z.infer<typeof Scenario>

export function readScenarios(json: string): Scenario[] {
    const parsed = z.array(Scenario).safeParse(JSON.parse(json))
    if (!parsed.success) throw new Error(z.prettifyError(parsed.error))
    return parsed.data
}
