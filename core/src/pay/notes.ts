import type { DraftNote } from '../contract/payDraft'
import { minutesIn } from '../time/interval'
import { addDays, startOfWeek, type Day } from '../time/seoul'
import { sumOf } from '../utils/lists'
import type { PayMonth } from './payMonth'

const LONG_BY_MIN = 60
/** Labor Standards Act, article 36. */
const FINAL_PAY_DAYS = 14

export interface Setting {
    readonly today: Day
    readonly weekStartDay: number
    /** The day on which the store began to use the app. */
    readonly firstDayInApp: Day
}

const longSessions = ({ days }: PayMonth): DraftNote[] =>
    days
        .flatMap((day) => day.sessions)
        .filter(({ shifts }) => shifts.length > 0)
        .map((session) => ({
            kind: 'longSession' as const,
            date: session.day,
            minutes: minutesIn(session) - sumOf(session.shifts, minutesIn),
        }))
        .filter(({ minutes }) => minutes >= LONG_BY_MIN)

export function notesOn(
    month: PayMonth,
    { today, weekStartDay, firstDayInApp }: Setting,
): DraftNote[] {
    const { first, last } = month.calendar
    const { joinedAt, leftAt } = month.conditions
    const weekEnd = addDays(startOfWeek(last, weekStartDay), 6)
    const notes = longSessions(month)
    if (today <= last) notes.push({ kind: 'monthNotOver', date: last })
    else if (today <= weekEnd)
        notes.push({ kind: 'weekNotOver', date: weekEnd })
    if (first < firstDayInApp && joinedAt !== null && joinedAt < firstDayInApp)
        notes.push({ kind: 'beforeApp', date: firstDayInApp })
    if (leftAt !== null && month.has(leftAt))
        notes.push({
            kind: 'leaverDeadline',
            date: addDays(leftAt, FINAL_PAY_DAYS),
        })
    return notes
}
