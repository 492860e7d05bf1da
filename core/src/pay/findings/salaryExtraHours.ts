import { hasAgreedWeek } from '../../staff/agreedWeek'
import type { Day } from '../../time/seoul'
import { sumOf } from '../../utils/lists'
import { uncappedAgreedMinutes } from '../agreedTime'
import type { LineOf } from '../formula'
import { isLabourDay } from '../holidays'
import { dailyLine } from '../parts'
import type { PayMonth } from '../payMonth'
import { releasedMinutes, workedMinutes, type SheetDay } from '../timesheet'

const isRestDay = (month: PayMonth, date: Day): boolean =>
    isLabourDay(date) || (month.isFivePlusOn(date) && month.isHoliday(date))

/** What the week has passed of its agreed minutes by the end of a day, counting only that day's own. */
function beyondAgreedWeek(month: PayMonth, day: SheetDay): number {
    const days = day.week.days.filter(({ date }) => !isRestDay(month, date))
    const covered = sumOf(
        days,
        (each) =>
            uncappedAgreedMinutes(month, each) -
            releasedMinutes(each, 'paidLeave'),
    )
    const soFar = workedMinutes(days.filter(({ date }) => date <= day.date))
    return Math.min(day.workedMin, soFar - covered)
}

/** A salary covers its agreed week, or else ordinary hours. Each other minute is owed once, at the plain rate. */
export const salaryExtraHours = (month: PayMonth): LineOf<'salaryExtraHours'> =>
    dailyLine('salaryExtraHours', month, 'plain', (day) => {
        if (day.workedMin === 0 || month.isHourlyOn(day.date)) return 0
        if (isRestDay(month, day.date)) return day.workedMin
        return hasAgreedWeek(month.termsOn(day.date))
            ? beyondAgreedWeek(month, day)
            : day.overtimeMin
    })
