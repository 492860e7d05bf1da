import { monthlyPay } from '../../staff/payTerms'
import type { Day } from '../../time/seoul'
import { lineOf, type LineOf } from '../formula'
import { negated, salaryParts } from '../parts'
import type { PayMonth } from '../payMonth'

export const daysNotEmployed = (month: PayMonth): Day[] =>
    month.paidDates.filter((date) => !month.isEmployedOn(date))

/** Negative: the salary for the calendar days before joining and after leaving. */
export const partMonth = (month: PayMonth): LineOf<'partMonth'> =>
    lineOf(
        'partMonth',
        negated(salaryParts(month, daysNotEmployed(month), monthlyPay)),
    )
