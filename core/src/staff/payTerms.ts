import type { z } from 'zod'
import {
    WithholdingInput,
    type PayTerms,
    type PayTermsInput,
    type Withholding,
} from '../contract/terms'
import { inForceOn } from '../time/dated'
import {
    addMonths,
    firstDayOf,
    laterOf,
    monthOf,
    type Day,
    type Month,
} from '../time/seoul'
import { sumOf } from '../utils/lists'
import {
    agreedWeekMinutes,
    hasAgreedWeek,
    QUALIFYING_WEEK_MIN,
} from './agreedWeek'

export const USUAL_WITHHOLDING: Withholding = WithholdingInput.parse({})

/** Terms as they are stored. What the input leaves out comes from the entry that it corrects or follows. */
export function termsFrom(
    { replaces, ...pay }: z.output<typeof PayTermsInput>,
    history: readonly PayTerms[],
): PayTerms {
    const before = inForceOn(history, replaces ?? pay.from)
    const isMonthly = pay.payType === 'monthly'
    return {
        from: pay.from,
        payType: pay.payType,
        hourlyWage: pay.hourlyWage ?? 0,
        monthlySalary: isMonthly ? pay.monthlySalary : null,
        deductionType: pay.deductionType,
        agreedWeek:
            pay.agreedWeek === undefined
                ? (before?.agreedWeek ?? null)
                : (pay.agreedWeek ?? []),
        allowances: isMonthly
            ? (pay.allowances ?? before?.allowances ?? [])
            : [],
        withholding:
            pay.withholding ?? before?.withholding ?? USUAL_WITHHOLDING,
    }
}

/** Allowances count as salary in the hourly rate, the minimum-wage comparison and the findings. */
export const monthlyPay = ({
    monthlySalary,
    allowances,
}: Pick<PayTerms, 'monthlySalary' | 'allowances'>): number =>
    (monthlySalary ?? 0) + sumOf(allowances, ({ amount }) => amount)

/** The wage within one that already includes weekly holiday pay, rounded up so that no won is lost. */
export const withoutWeeklyHolidayPay = (wage: number): number =>
    Math.ceil((wage * 5) / 6)

/** Under 15 agreed hours a week, pension and health insurance do not usually apply. */
export const isUsuallyInsured = (
    terms: Pick<PayTerms, 'agreedWeek'>,
): boolean =>
    !hasAgreedWeek(terms) || agreedWeekMinutes(terms) >= QUALIFYING_WEEK_MIN

/** The first month with no sent stub, unless the employment or the newest entry begins later. */
export function newTermsFrom(
    {
        joinedAt,
        terms,
    }: { readonly joinedAt: Day; readonly terms: readonly PayTerms[] },
    firstDayInApp: Day,
    lastSent: Month | undefined,
): Day {
    const month = lastSent ? addMonths(lastSent, 1) : monthOf(firstDayInApp)
    return laterOf(
        laterOf(firstDayOf(month), joinedAt),
        terms.slice(1).at(-1)?.from ?? joinedAt,
    )
}
