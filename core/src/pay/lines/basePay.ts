import type { Line } from '../../contract/payStatement'
import { lineOf } from '../formula'
import { dailyLine, salaryParts } from '../parts'
import type { PayMonth } from '../payMonth'

/** Hours at the wage, and the salary by calendar days. Joining or leaving is left to `partMonth`. */
export function basePay(month: PayMonth): Line {
    const hourly = dailyLine('basePay', month, 'plain', (day) =>
        month.isHourlyOn(day.date) ? day.workedMin : 0,
    )
    return lineOf('basePay', [
        ...hourly.parts,
        ...salaryParts(
            month,
            month.paidDates,
            (terms) => terms.monthlySalary ?? 0,
        ),
    ])
}
