import {
    agreedWeekMinutes,
    FULL_WEEK_MIN,
    hasAgreedWeek,
} from '../../staff/agreedWeek'
import { scheduledMinutes } from '../../time/shiftTimes'
import { sumOf } from '../../utils/lists'
import { agreedMinutes } from '../agreedTime'
import type { LineOf } from '../formula'
import { dailyLine } from '../parts'
import { isOrdinaryDayInLargeStore, type PayMonth } from '../payMonth'
import {
    hasPaidWork,
    hasShift,
    minutesOf,
    type SheetDay,
    type Week,
} from '../timesheet'

/** A few minutes early or late are no extra work. */
const LEAST_EXCESS_MIN = 30

function isPartTimer(month: PayMonth, { date, week }: SheetDay): boolean {
    const terms = month.termsOn(date)
    if (!hasAgreedWeek(terms) && !week.days.some(hasShift)) return false
    const minutes = hasAgreedWeek(terms)
        ? agreedWeekMinutes(terms)
        : agreedMinutes(month, week.days)
    return minutes > 0 && minutes < FULL_WEEK_MIN
}

function extraInWeek(month: PayMonth, week: Week): [SheetDay, number][] {
    const days = week.days.filter(({ date }) => !month.isHoliday(date))
    const isScheduled = week.days.some(hasShift)
    let room = agreedMinutes(month, days)
    return days.filter(hasPaidWork).map((day) => {
        const planned = isScheduled
            ? minutesOf(day.shifts) + sumOf(day.standIns, scheduledMinutes)
            : Infinity
        const ordinary = day.workedMin - day.overtimeMin
        const withinDay = Math.min(ordinary, planned)
        const withinWeek = Math.min(withinDay, room)
        room -= withinWeek
        const excess =
            Math.max(0, day.workedMin - planned) + withinDay - withinWeek
        const counts =
            excess >= LEAST_EXCESS_MIN &&
            isOrdinaryDayInLargeStore(month, day.date) &&
            isPartTimer(month, day)
        return [day, counts ? ordinary - withinWeek : 0]
    })
}

/** A part-timer earns the premium beyond their day's shifts or their agreed week, even under 8 hours a day. */
export function partTimeOvertime(month: PayMonth): LineOf<'partTimeOvertime'> {
    const extra = new Map(
        month.weeks.flatMap((week) => extraInWeek(month, week)),
    )
    return dailyLine(
        'partTimeOvertime',
        month,
        'premium',
        (day) => extra.get(day) ?? 0,
    )
}
