// One member's work, laid out in whole weeks and their days. No money yet.
import { measureSessions, type WorkedSession } from '../attendance/workedTime'
import type { ReleaseCause } from '../contract/schedule'
import { standInsAround } from '../schedule/standIns'
import { FULL_DAY_MIN, FULL_WEEK_MIN } from '../staff/agreedWeek'
import type { DayRange } from '../time/interval'
import { addDays, eachDay, startOfWeek, type Day } from '../time/seoul'
import { scheduledMinutes, type Slot } from '../time/shiftTimes'
import { sumOf } from '../utils/lists'
import type { PayFacts, PublishedSlot, ReleasedSlot } from './facts'

export interface WeekShift {
    readonly shift: PublishedSlot
    readonly minutes: number
    /** The paid sessions that overlap it. */
    readonly sessions: readonly WorkedSession[]
}

/** For findings, a shift or stand-in counts on the work day of the first session that overlaps it. */
export interface SheetDay {
    readonly date: Day
    readonly week: Week
    readonly sessions: WorkedSession[]
    readonly shifts: WeekShift[]
    readonly standIns: Slot[]
    readonly released: ReleasedSlot[]
    workedMin: number
    nightMin: number
    overtimeMin: number
}

export interface Week extends DayRange {
    /** All seven. */
    readonly days: SheetDay[]
    /** The shifts dated in it, wherever they count, in time order. */
    readonly shifts: WeekShift[]
}

export interface Timesheet {
    readonly weekOf: (date: Day) => Week
    readonly dayOn: (date: Day) => SheetDay
}

export const minutesOf = (shifts: readonly WeekShift[]): number =>
    sumOf(shifts, (shift) => shift.minutes)

export const hasPaidWork = (day: SheetDay): boolean => day.sessions.length > 0

export const hasShift = (day: SheetDay): boolean => day.shifts.length > 0

export const isPlanned = (day: SheetDay): boolean =>
    hasShift(day) || day.released.length > 0

export const workedMinutes = (days: readonly SheetDay[]): number =>
    sumOf(days, (day) => day.workedMin)

/** A day's released shifts of some causes, less their breaks. */
export const releasedMinutes = (
    day: SheetDay,
    ...causes: ReleaseCause[]
): number =>
    sumOf(day.released, (slot) =>
        causes.includes(slot.cause) ? scheduledMinutes(slot) : 0,
    )

function markOvertime({ days }: Week): void {
    let room = FULL_WEEK_MIN
    for (const day of days) {
        const ordinary = Math.min(day.workedMin, FULL_DAY_MIN, room)
        day.overtimeMin = day.workedMin - ordinary
        room -= ordinary
    }
}

export function timesheetOf(facts: PayFacts): Timesheet {
    const days = new Map<Day, SheetDay>()
    const weeks: Week[] = []

    function dayOn(wanted: Day): SheetDay {
        const known = days.get(wanted)
        if (known) return known
        const first = startOfWeek(wanted, facts.weekStartDay)
        const week: Week = {
            first,
            last: addDays(first, 6),
            days: [],
            shifts: [],
        }
        for (const date of eachDay(first, week.last)) {
            const day: SheetDay = {
                date,
                week,
                sessions: [],
                shifts: [],
                standIns: [],
                released: [],
                workedMin: 0,
                nightMin: 0,
                overtimeMin: 0,
            }
            week.days.push(day)
            days.set(date, day)
        }
        weeks.push(week)
        return dayOn(wanted)
    }

    const standIns = standInsAround(
        facts.sessions,
        facts,
        facts.shifts,
        facts.released,
    )
    const overlapping = new Map<Slot, WorkedSession[]>()
    for (const session of measureSessions(
        facts.sessions,
        [...facts.shifts, ...standIns],
        facts.graces,
    )) {
        const day = dayOn(session.day)
        day.sessions.push(session)
        day.workedMin += session.workedMin
        day.nightMin += session.nightMin
        for (const slot of session.slots)
            overlapping.set(slot, [...(overlapping.get(slot) ?? []), session])
    }
    const countsOn = (slot: Slot): SheetDay =>
        dayOn(overlapping.get(slot)?.[0]?.day ?? slot.date)
    for (const shift of facts.shifts) {
        const entry = {
            shift,
            minutes: scheduledMinutes(shift),
            sessions: overlapping.get(shift) ?? [],
        }
        dayOn(shift.date).week.shifts.push(entry)
        countsOn(shift).shifts.push(entry)
    }
    for (const slot of standIns) countsOn(slot).standIns.push(slot)
    for (const slot of facts.released) dayOn(slot.date).released.push(slot)
    weeks.forEach(markOvertime)
    return { dayOn, weekOf: (date) => dayOn(date).week }
}
