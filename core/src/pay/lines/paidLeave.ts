import type { Line, LineRow } from '../../contract/payStatement'
import { FULL_DAY_MIN } from '../../staff/agreedWeek'
import { dailyLine } from '../parts'
import type { PayMonth } from '../payMonth'
import { releasedMinutes } from '../timesheet'

/** A salary already pays for leave, and a paid holiday for its own day. */
export const paidLeave = (
    month: PayMonth,
    paidHolidays: readonly LineRow[],
): Line =>
    dailyLine('paidLeave', month, 'plain', (day) => {
        const minutes = Math.min(
            releasedMinutes(day, 'paidLeave'),
            FULL_DAY_MIN,
        )
        const isPaid =
            minutes > 0 &&
            month.isHourlyOn(day.date) &&
            month.paidDates.includes(day.date) &&
            !paidHolidays.some(({ date }) => date === day.date)
        return isPaid ? minutes : 0
    })
