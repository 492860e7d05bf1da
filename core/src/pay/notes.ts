import type { DraftNote } from '../contract/payDraft'
import { minutesIn } from '../time/interval'
import { addDays, startOfWeek, type Day } from '../time/seoul'
import { sumOf } from '../utils/lists'
import { finalPayDeadline } from './payday'
import type { PayMonth } from './payMonth'

const LONG_BY_MIN = 60

const longSessions = ({ days }: PayMonth): DraftNote[] =>
    days
        .flatMap((day) => day.sessions)
        .filter(({ slots }) => slots.length > 0)
        .map((session) => ({
            kind: 'longSession' as const,
            date: session.day,
            minutes: minutesIn(session) - sumOf(session.slots, minutesIn),
        }))
        .filter(({ minutes }) => minutes >= LONG_BY_MIN)

export function notesOn(
    month: PayMonth,
    today: Day,
    firstDayInApp: Day,
): DraftNote[] {
    const { first, last } = month.calendar
    const { joinedAt, leftAt, weekStartDay } = month.facts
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
            date: finalPayDeadline(leftAt),
        })
    return notes
}
