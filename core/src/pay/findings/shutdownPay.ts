import { minutesIn, overlapLength } from '../../time/interval'
import { MINUTE } from '../../time/seoul'
import { breakOf } from '../../time/shiftTimes'
import { sumOf } from '../../utils/lists'
import type { LineOf } from '../formula'
import { dailyLine } from '../parts'
import { isOrdinaryDayInLargeStore, type PayMonth } from '../payMonth'
import {
    isPlanned,
    minutesOf,
    releasedMinutes,
    type WeekShift,
} from '../timesheet'

function minutesSentHome(
    month: PayMonth,
    { shift, sessions }: WeekShift,
): number {
    const leftAt = sessions.at(-1)?.end
    if (
        leftAt === undefined ||
        leftAt >= shift.end ||
        month.answerFor(shift) !== 'sentHome'
    )
        return 0
    const lost = { start: leftAt, end: shift.end }
    return minutesIn(lost) - overlapLength(lost, breakOf(shift)) / MINUTE
}

/** 70% for time that the store did not let them work. Work beyond the day's shifts makes a closed one good. */
export const shutdownPay = (month: PayMonth): LineOf<'shutdownPay'> =>
    dailyLine('shutdownPay', month, 'shutdown', (day) => {
        if (
            !isPlanned(day) ||
            !isOrdinaryDayInLargeStore(month, day.date) ||
            !month.paidDates.includes(day.date)
        )
            return 0
        const madeGood = Math.max(0, day.workedMin - minutesOf(day.shifts))
        return (
            Math.max(0, releasedMinutes(day, 'closed') - madeGood) +
            sumOf(day.shifts, (shift) => minutesSentHome(month, shift))
        )
    })
