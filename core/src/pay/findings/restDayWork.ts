import type { LineRow } from '../../contract/payStatement'
import { FULL_DAY_MIN, QUALIFYING_WEEK_MIN } from '../../staff/agreedWeek'
import { agreedMinutes } from '../agreedTime'
import type { LineOf } from '../formula'
import { dailyLine } from '../parts'
import { isOrdinaryDayInLargeStore, type PayMonth } from '../payMonth'
import { hasPaidWork } from '../timesheet'

/** The seventh day running is the weekly rest day. Minutes that already earn a premium earn no second, until 8 hours. */
export const restDayWork = (
    month: PayMonth,
    extra: readonly LineRow[],
): LineOf<'restDayWork'> =>
    dailyLine(
        'restDayWork',
        month,
        'premium',
        ({ date, week, workedMin, overtimeMin }) => {
            const isRestDay =
                date === week.last &&
                week.days.every(hasPaidWork) &&
                isOrdinaryDayInLargeStore(month, date) &&
                agreedMinutes(month, week.days) >= QUALIFYING_WEEK_MIN
            if (!isRestDay) return 0
            const extraMin =
                extra.find((row) => row.date === date)?.minutes ?? 0
            return (
                workedMin -
                overtimeMin -
                extraMin +
                Math.max(0, workedMin - FULL_DAY_MIN)
            )
        },
    )
