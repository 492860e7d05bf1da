import { FULL_DAY_MIN, QUALIFYING_WEEK_MIN } from '../../staff/agreedWeek'
import { monthlyPay } from '../../staff/payTerms'
import { agreedMinutes, isConfirmedAbsence, stubWeeks } from '../agreedTime'
import { lineOf, type LineOf } from '../formula'
import { dailyLine, negated, paidDayPart, salaryParts } from '../parts'
import type { PayMonth } from '../payMonth'
import {
    hasShift,
    minutesOf,
    releasedMinutes,
    workedMinutes,
    type SheetDay,
    type Week,
} from '../timesheet'

function minutesMissed(month: PayMonth, day: SheetDay): number {
    if (month.isHourlyOn(day.date)) return 0
    const due = hasShift(day)
        ? minutesOf(day.shifts)
        : agreedMinutes(month, [day])
    const absent = isConfirmedAbsence(month, day) ? due : 0
    return Math.min(
        FULL_DAY_MIN,
        absent + releasedMinutes(day, 'dayOff', 'substitute'),
    )
}

/** Work on a day with no agreed minutes makes missed time good, earliest first. */
function unpaidInWeek(month: PayMonth, week: Week): [SheetDay, number][] {
    const days = week.days.filter(({ date }) => !month.isHoliday(date))
    let spare = workedMinutes(
        days.filter((day) => agreedMinutes(month, [day]) === 0),
    )
    return days.map((day) => {
        const missed = minutesMissed(month, day)
        const madeGood = Math.min(missed, spare)
        spare -= madeGood
        return [day, missed - madeGood]
    })
}

/** Negative: what a salary pays for time that was not worked, and for the weekly holiday that an absence forfeits. */
export function unpaidAbsence(month: PayMonth): LineOf<'unpaidAbsence'> {
    if (month.facts.terms.every(({ payType }) => payType === 'hourly'))
        return lineOf('unpaidAbsence', [])
    const unpaid = new Map(
        month.weeks.flatMap((week) => unpaidInWeek(month, week)),
    )
    const { parts, rows } = dailyLine(
        'unpaidAbsence',
        month,
        'plain',
        (day) => unpaid.get(day) ?? 0,
    )
    for (const { week, terms } of stubWeeks(month)) {
        const minutes = agreedMinutes(month, week.days)
        if (
            terms.payType === 'hourly' ||
            minutes < QUALIFYING_WEEK_MIN ||
            !week.days.some((day) => isConfirmedAbsence(month, day))
        )
            continue
        parts.push(paidDayPart({ minutes, weeks: 1 }, terms))
        rows.push({ date: week.first, minutes, week: true })
    }
    const missed = lineOf('unpaidAbsence', negated(parts), rows)
    const salary = lineOf(
        'unpaidAbsence',
        negated(
            salaryParts(
                month,
                month.paidDates.filter(month.isEmployedOn),
                monthlyPay,
            ),
        ),
        rows,
    )
    return missed.amount < salary.amount ? salary : missed
}
