// The one calculation behind the draft, the estimate and the wage cost.
import type { BaseLineKind, FindingKind, Line } from '../contract/payStatement'
import { isEmployedOn } from '../staff/employment'
import type { Day } from '../time/seoul'
import { sumOf } from '../utils/lists'
import { paidHoliday } from './findings/paidHoliday'
import { partMonth } from './findings/partMonth'
import { partTimeOvertime } from './findings/partTimeOvertime'
import { salaryExtraHours } from './findings/salaryExtraHours'
import { weeklyHolidayShortfall } from './findings/weeklyHolidayShortfall'
import { basePay } from './lines/basePay'
import { holidayPay } from './lines/holidayPay'
import { nightPay } from './lines/nightPay'
import { overtimePay } from './lines/overtimePay'
import { weeklyHolidayPay } from './lines/weeklyHolidayPay'
import type { PayMonth } from './payMonth'

export interface Calculation {
    readonly lines: readonly Line[]
    readonly findings: readonly (Line & { kind: FindingKind })[]
}

export const totalOf = (
    items: readonly { readonly amount: number }[],
): number => sumOf(items, (item) => item.amount)

export const amountIn = (lines: readonly Line[], kind: BaseLineKind): number =>
    lines.find((line) => line.kind === kind)?.amount ?? 0

export const calculateLines = (
    month: PayMonth,
    salaryDates?: readonly Day[],
): Line[] => [
    basePay(month, salaryDates),
    weeklyHolidayPay(month),
    overtimePay(month),
    nightPay(month),
    holidayPay(month),
]

export function calculate(month: PayMonth): Calculation {
    const lines = calculateLines(month)
    const findings = [
        salaryExtraHours(month),
        paidHoliday(month),
        weeklyHolidayShortfall(month, amountIn(lines, 'weeklyHolidayPay')),
        partTimeOvertime(month),
        partMonth(month),
    ]
    return {
        lines,
        findings: findings.filter((finding) => finding.amount !== 0),
    }
}

/** Gross so far. A salary counts for the days employed up to today, so that it compares with sales to date. */
export function earnedBy(month: PayMonth, today: Day): number {
    const elapsed = month.calendar.dates.filter(
        (date) => date <= today && isEmployedOn(month.conditions, date),
    )
    return totalOf(calculateLines(month, elapsed))
}
