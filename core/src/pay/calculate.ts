// The one calculation behind the draft, the estimate and the wage cost.
import type { FindingKind, Line } from '../contract/payStatement'
import { hasAgreedWeek, workdaysOf } from '../staff/agreedWeek'
import { weekdayOf } from '../time/seoul'
import { paidHoliday } from './findings/paidHoliday'
import { partMonth } from './findings/partMonth'
import { partTimeOvertime } from './findings/partTimeOvertime'
import { restDayWork } from './findings/restDayWork'
import { salaryExtraHours } from './findings/salaryExtraHours'
import { shutdownPay } from './findings/shutdownPay'
import { unpaidAbsence } from './findings/unpaidAbsence'
import { weeklyHolidayByLaw } from './findings/weeklyHolidayByLaw'
import { totalOf, type LineOf } from './formula'
import { isLabourDay } from './holidays'
import { allowances } from './lines/allowances'
import { basePay } from './lines/basePay'
import { holidayPay } from './lines/holidayPay'
import { nightPay } from './lines/nightPay'
import { overtimePay } from './lines/overtimePay'
import { paidLeave } from './lines/paidLeave'
import { weeklyHolidayPay } from './lines/weeklyHolidayPay'
import { closingTerms, type PayMonth } from './payMonth'
import { hasPaidWork } from './timesheet'

export interface Calculation {
    /** The five that every stub has, then allowances and paid leave. */
    readonly lines: readonly Line[]
    readonly findings: readonly LineOf<FindingKind>[]
}

export const amountIn = (lines: readonly Line[], kind: Line['kind']): number =>
    totalOf(lines.filter((line) => line.kind === kind))

const hasAmount = ({ amount }: Line): boolean => amount !== 0

export function calculate(month: PayMonth): Calculation {
    const weekly = weeklyHolidayPay(month)
    const holidays = paidHoliday(month)
    const extra = partTimeOvertime(month)
    return {
        lines: [
            basePay(month),
            weekly,
            overtimePay(month),
            nightPay(month),
            holidayPay(month),
            ...[...allowances(month), paidLeave(month, holidays.rows)].filter(
                hasAmount,
            ),
        ],
        findings: [
            salaryExtraHours(month),
            holidays,
            weeklyHolidayByLaw(month, weekly.amount),
            extra,
            restDayWork(month, extra.rows),
            shutdownPay(month),
            unpaidAbsence(month),
            partMonth(month),
        ].filter(hasAmount),
    }
}

/** The contract answers for what raises pay. It does not say whether 1 May is paid when it falls on a day off. */
export const startsAsAdded = (
    month: PayMonth,
    { kind, amount, rows }: LineOf<FindingKind>,
): boolean =>
    amount > 0 &&
    hasAgreedWeek(closingTerms(month)) &&
    month.days.some(hasPaidWork) &&
    !(
        kind === 'paidHoliday' &&
        rows.some(
            ({ date }) =>
                isLabourDay(date) &&
                !workdaysOf(month.termsOn(date), []).includes(weekdayOf(date)),
        )
    )
