import type { Line } from '../../contract/payStatement'
import { isEmployedOn } from '../../staff/employment'
import type { PayMonth } from '../payMonth'
import { salaryParts } from '../rates'
import { lineOf } from '../formula'

/** Negative: the salary for the calendar days before joining and after leaving. */
export function partMonth(month: PayMonth): Line & { kind: 'partMonth' } {
    const outside = month.calendar.dates.filter(
        (date) => !isEmployedOn(month.conditions, date),
    )
    return lineOf('partMonth', salaryParts(month, outside, -1))
}
