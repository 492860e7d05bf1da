// One member's work, laid out in whole weeks and work days. No money yet.
import {
    measureSessions,
    scheduledMinutes,
    type ScheduledShift,
    type WorkedSession,
} from '../attendance/workedTime'
import { byStart, type Interval } from '../time/interval'
import { addDays, startOfWeek, type Day } from '../time/seoul'
import { sumOf } from '../utils/lists'

export const FULL_DAY_MIN = 480
export const FULL_WEEK_MIN = 2400
/** A week of 15 hours earns paid holidays. */
export const QUALIFYING_WEEK_MIN = 900

export interface Work {
    readonly weekStartDay: number
    readonly shifts: readonly ScheduledShift[]
    /** Paid sessions. */
    readonly sessions: readonly Interval[]
    /** Shifts given up through an approved day off or substitute. */
    readonly released: readonly ScheduledShift[]
}

export interface WorkDay {
    readonly date: Day
    readonly week: Week
    readonly sessions: WorkedSession[]
    workedMin: number
    nightMin: number
    overtimeMin: number
}

export interface WeekShift {
    readonly shift: ScheduledShift
    readonly minutes: number
    /** Whether a paid session overlaps it. */
    readonly attended: boolean
    /** For findings: the work day of the first session that overlaps it, else its own date. */
    readonly countsOn: Day
}

/** Its lists are in time order. */
export interface Week {
    readonly first: Day
    readonly last: Day
    readonly days: WorkDay[]
    /** The shifts dated in it. */
    readonly shifts: WeekShift[]
    /** The shifts that findings count in it. */
    readonly counted: WeekShift[]
    readonly released: ScheduledShift[]
}

export interface Timesheet {
    /** The weeks that hold anything, in order. */
    readonly weeks: readonly Week[]
    readonly weekOf: (day: Day) => Week | undefined
}

export const minutesOf = (shifts: readonly WeekShift[]): number =>
    sumOf(shifts, (shift) => shift.minutes)

/** With nothing scheduled or released, what was worked is what was agreed. */
export function agreedMinutes(week: Week | undefined): number {
    if (!week) return 0
    return week.counted.length + week.released.length > 0
        ? minutesOf(week.counted) + sumOf(week.released, scheduledMinutes)
        : sumOf(week.days, (day) => day.workedMin)
}

function addSession(week: Week, session: WorkedSession): void {
    let day = week.days.find(({ date }) => date === session.day)
    if (!day) {
        day = {
            date: session.day,
            week,
            sessions: [],
            workedMin: 0,
            nightMin: 0,
            overtimeMin: 0,
        }
        week.days.push(day)
    }
    day.sessions.push(session)
    day.workedMin += session.workedMin
    day.nightMin += session.nightMin
}

const byDay = (a: Day, b: Day): number => (a < b ? -1 : Number(a > b))

function markOvertime({ days }: Week): void {
    days.sort((a, b) => byDay(a.date, b.date))
    let room = FULL_WEEK_MIN
    for (const day of days) {
        const ordinary = Math.min(day.workedMin, FULL_DAY_MIN, room)
        day.overtimeMin = day.workedMin - ordinary
        room -= ordinary
    }
}

export function timesheetOf({
    weekStartDay,
    shifts,
    sessions,
    released,
}: Work): Timesheet {
    const weeks = new Map<Day, Week>()
    let latest: Week | undefined
    function weekFor(day: Day): Week {
        if (latest && latest.first <= day && day <= latest.last) return latest
        const first = startOfWeek(day, weekStartDay)
        let week = weeks.get(first)
        if (!week) {
            week = {
                first,
                last: addDays(first, 6),
                days: [],
                shifts: [],
                counted: [],
                released: [],
            }
            weeks.set(first, week)
        }
        latest = week
        return week
    }

    const workDayOf = new Map<ScheduledShift, Day>()
    for (const session of measureSessions(sessions, shifts)) {
        addSession(weekFor(session.day), session)
        for (const shift of session.shifts)
            if (!workDayOf.has(shift)) workDayOf.set(shift, session.day)
    }
    for (const shift of [...shifts].sort(byStart)) {
        const workDay = workDayOf.get(shift)
        const entry = {
            shift,
            minutes: scheduledMinutes(shift),
            attended: workDay !== undefined,
            countsOn: workDay ?? shift.date,
        }
        weekFor(shift.date).shifts.push(entry)
        weekFor(entry.countsOn).counted.push(entry)
    }
    for (const shift of released) weekFor(shift.date).released.push(shift)
    weeks.forEach(markOvertime)

    return {
        weeks: [...weeks.values()].sort((a, b) => byDay(a.first, b.first)),
        weekOf: (day) => weeks.get(startOfWeek(day, weekStartDay)),
    }
}
