import type { Line, LineRow, Part } from '../../contract/payStatement'
import type { PayMonth } from '../payMonth'
import { paidDayPart } from '../rates'
import { minutesOf, QUALIFYING_WEEK_MIN, type Week } from '../timesheet'
import { lineOf } from '../formula'

type Verdict = Pick<LineRow, 'unpaid' | 'missedOn'> & { readonly part?: Part }

function judge(month: PayMonth, { shifts }: Week): Verdict {
    const lastDate = shifts.at(-1)?.shift.date
    if (lastDate === undefined) return { unpaid: 'noSchedule' }
    if (lastDate < month.calendar.first) return { unpaid: 'earlierMonth' }
    if (lastDate > month.calendar.last) return { unpaid: 'laterMonth' }
    if (!month.isHourlyOn(lastDate)) return { unpaid: 'salaried' }
    const minutes = minutesOf(shifts)
    if (minutes < QUALIFYING_WEEK_MIN) return { unpaid: 'under15Hours' }
    const missed = shifts.find((shift) => !shift.attended)
    if (missed) return { unpaid: 'missedShift', missedOn: missed.shift.date }
    return { part: paidDayPart({ minutes, weeks: 1 }, month.termsOn(lastDate)) }
}

/** A paid day for each fully attended week of 15 scheduled hours, in the month of its last shift. */
export function weeklyHolidayPay(month: PayMonth): Line {
    const parts: Part[] = []
    const rows: LineRow[] = []
    if (month.calendar.dates.some(month.isHourlyOn)) {
        for (const week of month.weeks) {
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
