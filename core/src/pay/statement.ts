import { Statement, type LedgerFacts } from '../contract/payStatement'
import { inForceOn } from '../time/dated'
import { sumOf } from '../utils/lists'
import { deductionTypeOf, taxFreePay } from './deductions/forMonth'
import type { Draft } from './draft'
import { closingTerms, type PayMonth } from './payMonth'
import { workedMinutes } from './timesheet'

export function ledgerFactsOf(month: PayMonth): LedgerFacts {
    const { payType, hourlyWage, monthlySalary } = closingTerms(month)
    return {
        payType,
        wage: payType === 'hourly' ? hourlyWage : (monthlySalary ?? 0),
        deductionType: deductionTypeOf(month),
        overtimeMin: sumOf(month.days, (day) => day.overtimeMin),
        nightMin: sumOf(month.days, (day) => day.nightMin),
        holidayMin: workedMinutes(
            month.days.filter(({ date }) => month.isHoliday(date)),
        ),
    }
}

type Particulars = Pick<Statement, 'store' | 'worker' | 'earlier' | 'paidSoFar'>

export function statementOf(
    month: PayMonth,
    draft: Draft,
    particulars: Particulars,
): Statement {
    const { dates } = month.calendar
    const graces = [
        ...new Set(
            dates.flatMap((date) => inForceOn(month.facts.graces, date) ?? []),
        ),
    ]
    // Parsing drops what the calculation carries and a statement does not.
    return Statement.parse({
        format: 2,
        month: month.calendar.month,
        salaried: !dates.every(month.isHourlyOn),
        fivePlusStaff: dates.some(month.isFivePlusOn),
        sessions: month.days.flatMap((day) => day.sessions),
        taxFree: taxFreePay(month, draft.lines),
        graces: graces.some(
            (grace) => grace.graceBeforeMin + grace.graceAfterMin > 0,
        )
            ? graces
            : undefined,
        ledger: ledgerFactsOf(month),
        ...particulars,
        ...draft,
    })
}
