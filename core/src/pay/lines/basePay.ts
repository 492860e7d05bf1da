import type { Line } from '../../contract/payStatement'
import type { PayMonth } from '../payMonth'
import { dailyLine, salaryParts } from '../rates'
import { lineOf } from '../formula'

/** Hours at the wage, and the salary by calendar days. Joining or leaving is left to `partMonth`. */
export function basePay(
    month: PayMonth,
    salaryDates = month.calendar.dates,
): Line {
    const hourly = dailyLine('basePay', month, 'plain', (day) =>
        month.isHourlyOn(day.date) ? day.workedMin : 0,
    )
    return lineOf('basePay', [
        ...hourly.parts,
        ...salaryParts(month, salaryDates, 1),
    ])
}
