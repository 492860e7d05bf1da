import type { Line } from '../../contract/payStatement'
import type { PayMonth } from '../payMonth'
import { dailyLine } from '../rates'
import { FULL_WEEK_MIN, minutesOf } from '../timesheet'

/** A few minutes early or late are no extra work. */
const LEAST_EXCESS_MIN = 30

/** A part-timer earns the premium beyond their own schedule, even under 8 hours a day. */
export const partTimeOvertime = (
    month: PayMonth,
): Line & { kind: 'partTimeOvertime' } =>
    dailyLine(
        'partTimeOvertime',
        month,
        'premium',
        ({ date, week, workedMin, overtimeMin }) => {
            if (
                !month.isFivePlusOn(date) ||
                !month.isHourlyOn(date) ||
                month.isHoliday(date)
            )
                return 0
            const weekMin = minutesOf(week.counted)
            if (weekMin === 0 || weekMin >= FULL_WEEK_MIN) return 0
            const excess =
                workedMin -
                minutesOf(
                    week.counted.filter((shift) => shift.countsOn === date),
                )
            return excess < LEAST_EXCESS_MIN
                ? 0
                : Math.max(0, excess - overtimeMin)
        },
    )
