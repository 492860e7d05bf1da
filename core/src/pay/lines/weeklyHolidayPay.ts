import type { Line, LineRow, Part } from '../../contract/payStatement'
import { QUALIFYING_WEEK_MIN } from '../../staff/agreedWeek'
import { lineOf } from '../formula'
import { paidDayPart } from '../parts'
import type { PayMonth } from '../payMonth'
import { hasPaidWork, isPlanned, minutesOf, type Week } from '../timesheet'

type Verdict = Pick<LineRow, 'unpaid' | 'missedOn'> & { readonly part?: Part }

function judge(month: PayMonth, { shifts }: Week): Verdict {
    const lastDate = shifts.at(-1)?.shift.date
    if (lastDate === undefined) return { unpaid: 'noSchedule' }
    if (lastDate < month.calendar.first) return { unpaid: 'earlierMonth' }
    if (lastDate > month.calendar.last) return { unpaid: 'laterMonth' }
    if (!month.isHourlyOn(lastDate)) return { unpaid: 'salaried' }
    const minutes = minutesOf(shifts)
    if (minutes < QUALIFYING_WEEK_MIN) return { unpaid: 'under15Hours' }
    const missed = shifts.find((shift) => shift.sessions.length === 0)
    if (missed) return { unpaid: 'missedShift', missedOn: missed.shift.date }
    return { part: paidDayPart({ minutes, weeks: 1 }, month.termsOn(lastDate)) }
}

/** A paid day for each fully attended week of 15 scheduled hours, in the month of its last shift. */
export function weeklyHolidayPay(month: PayMonth): Line {
    const parts: Part[] = []
    const rows: LineRow[] = []
    if (month.calendar.dates.some(month.isHourlyOn)) {
        const weeks = month.weeks.filter(
            ({ shifts, days }) =>
                shifts.length > 0 ||
                days.some((day) => hasPaidWork(day) || isPlanned(day)),
        )
        for (const week of weeks) {
            const { part, unpaid, missedOn } = judge(month, week)
            if (part) parts.push(part)
            rows.push({
                date: week.first,
                minutes: minutesOf(week.shifts),
                unpaid,
                missedOn,
            })
        }
    }
    return lineOf('weeklyHolidayPay', parts, rows)
}
