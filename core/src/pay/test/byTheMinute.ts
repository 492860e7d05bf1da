// A second, slow calculation of the pay rules. It lists every minute, and shares no pay code with the first.
import type { PayTerms } from '../../contract/terms'
import { inForceOn } from '../../time/dated'
import {
    addDays,
    dayOf,
    eachDay,
    firstDayOf,
    HOUR,
    lastDayOf,
    MINUTE,
    startOfWeek,
    weekdayOf,
    type Day,
    type Month,
} from '../../time/seoul'
import type { Spell } from './randomWork'

const sum = (values: readonly number[]): number =>
    values.reduce((a, b) => a + b, 0)
const minutesFrom = (start: number, end: number): number[] =>
    Array.from({ length: end - start }, (_, index) => start + index)
const isNight = (minute: number): boolean =>
    (new Date(minute * MINUTE + 9 * HOUR).getUTCHours() + 2) % 24 < 8

function walk({ work }: Spell) {
    const toMinutes = ({ start, end }: { start: number; end: number }) => ({
        from: Math.floor(start / MINUTE),
        to: Math.floor(end / MINUTE),
    })
    const plans = work.shifts.map((shift) => ({
        ...shift,
        ...toMinutes(shift),
    }))
    const meet = (
        a: { from: number; to: number },
        b: { from: number; to: number },
    ): boolean => a.from < b.to && b.from < a.to
    const sessions = work.sessions
        .map(toMinutes)
        .filter(({ from, to }) => from < to)
        .map((session) => ({
            ...session,
            day:
                plans.find((shift) => meet(shift, session))?.date ??
                dayOf(session.from * MINUTE),
        }))
    const clocked = new Map(
        sessions.flatMap(({ from, to, day }) =>
            minutesFrom(from, to).map((minute) => [minute, day] as const),
        ),
    )
    const shifts = plans.map((shift) => {
        const { from, to, breakMin, date } = shift
        const present = minutesFrom(from, to).filter((minute) =>
            clocked.has(minute),
        )
        const taken =
            present.length === 0
                ? 0
                : Math.max(...present) -
                  Math.min(...present) +
                  1 -
                  present.length
        const opens = from + Math.floor((to - from - breakMin) / 2)
        const rest = present
            .filter((minute) => minute >= opens && minute < opens + breakMin)
            .slice(0, Math.max(0, breakMin - taken))
        for (const minute of rest) clocked.delete(minute)
        const first = sessions.find((session) => meet(session, shift))
        return {
            date,
            length: to - from - breakMin,
            attended: first !== undefined,
            countsOn: first?.day ?? date,
        }
    })
    const counters = new Map<string, number>()
    const count = (key: string): number =>
        counters.set(key, (counters.get(key) ?? 0) + 1).get(key) ?? 0
    const minutes = [...clocked].map(([minute, day]) => ({
        day,
        night: isNight(minute),
        overtime:
            count(day) > 480 ||
            count(`week ${startOfWeek(day, work.weekStartDay)}`) > 2400,
    }))
    return { shifts, minutes, workDays: sessions.map(({ day }) => day) }
}

/** Each line and finding that is not 0. */
export function byTheMinute(
    spell: Spell,
    month: Month,
): Record<string, number> {
    const { conditions, work } = spell
    const { shifts, minutes, workDays } = walk(spell)
    const dates = eachDay(firstDayOf(month), lastDayOf(month))
    const weekOf = (day: Day): Day => startOfWeek(day, work.weekStartDay)
    const terms = (day: Day) => inForceOn(conditions.terms, day) as PayTerms
    const isHourly = (day: Day): boolean => terms(day).payType === 'hourly'
    const isLarge = (day: Day): boolean =>
        inForceOn(conditions.sizes, day)?.fivePlusStaff === true
    const isHoliday = (day: Day): boolean => conditions.holidays.has(day)
    const isEmployed = (day: Day): boolean =>
        String(conditions.joinedAt) <= day && day <= (conditions.leftAt ?? day)
    const countedIn = (week: Day) =>
        shifts.filter((shift) => weekOf(shift.countsOn) === week)
    const lengthOf = (some: typeof shifts): number =>
        sum(some.map((shift) => shift.length))
    function agreed(week: Day): number {
        const released = work.released.filter(
            (shift) => weekOf(shift.date) === week,
        )
        const planned =
            lengthOf(countedIn(week)) +
            sum(
                released.map(
                    (shift) =>
                        (shift.end - shift.start) / MINUTE - shift.breakMin,
                ),
            )
        return (
            planned || minutes.filter(({ day }) => weekOf(day) === week).length
        )
    }

    // Every divisor of the rules divides this.
    const ONE = BigInt(60 * 209 * 2 * 5 * 60 * dates.length)
    const totals = new Map<string, bigint>()
    const add = (name: string, numerator: number, divisor: number): void => {
        totals.set(
            name,
            (totals.get(name) ?? 0n) +
                (BigInt(numerator) * ONE) / BigInt(divisor),
        )
    }
    const addTime = (
        name: string,
        day: Day,
        count: number,
        share: 1 | 2,
    ): void => {
        add(
            name,
            count *
                Math.max(
                    terms(day).hourlyWage * 209,
                    terms(day).monthlySalary ?? 0,
                ),
            60 * 209 * share,
        )
    }
    const addPaidDay = (
        name: string,
        day: Day,
        weeks: readonly number[],
    ): void => {
        add(
            name,
            Math.min(sum(weeks), 2400 * weeks.length) * terms(day).hourlyWage,
            60 * 5 * weeks.length,
        )
    }

    function addPremiums(
        day: Day,
        own: typeof minutes,
        overtime: number,
    ): void {
        addTime('overtimePay', day, overtime, 2)
        addTime('nightPay', day, own.filter((minute) => minute.night).length, 2)
        if (isHoliday(day)) addTime('holidayPay', day, own.length, 2)
        const planned = lengthOf(countedIn(weekOf(day)))
        const excess =
            own.length -
            lengthOf(shifts.filter((shift) => shift.countsOn === day))
        if (
            isHourly(day) &&
            !isHoliday(day) &&
            planned >= 1 &&
            planned <= 2399 &&
            excess >= 30
        )
            addTime('partTimeOvertime', day, Math.max(0, excess - overtime), 2)
    }
    function addHoliday(day: Day): void {
        const before = [1, 2, 3, 4]
            .map((back) => agreed(addDays(weekOf(day), -7 * back)))
            .filter(Boolean)
        const usual = before.length > 0 ? before : [agreed(weekOf(day))]
        const isWorkday =
            conditions.fixedWeekdays.includes(weekdayOf(day)) ||
            shifts.some((shift) => shift.countsOn === day)
        if (
            day.endsWith('05-01') ||
            (isLarge(day) &&
                isHoliday(day) &&
                isWorkday &&
                sum(usual) / usual.length >= 900)
        )
            addPaidDay('paidHoliday', day, usual)
    }
    function addSalary(day: Day, extraMinutes: number): void {
        const salary = Number(terms(day).monthlySalary)
        add('basePay', salary, dates.length)
        if (!isEmployed(day)) add('partMonth', -salary, dates.length)
        addTime('salaryExtraHours', day, extraMinutes, 1)
    }
    dates.forEach((day) => {
        const own = minutes.filter((minute) => minute.day === day)
        const overtime = own.filter((minute) => minute.overtime).length
        add('workedMin', own.length, 1)
        if (isLarge(day)) addPremiums(day, own, overtime)
        if (isHourly(day)) addTime('basePay', day, own.length, 1)
        else
            addSalary(
                day,
                isLarge(day) && isHoliday(day) ? own.length : overtime,
            )
        if (isHourly(day) && isEmployed(day)) addHoliday(day)
    })

    const isOurs = (day: Day | undefined): day is Day =>
        day?.startsWith(month) === true && isHourly(day)
    const ourWeeks = [...new Set(dates.map(weekOf))].flatMap((week) => {
        const own = shifts.filter((shift) => weekOf(shift.date) === week)
        const last = own.at(-1)?.date
        if (
            isOurs(last) &&
            lengthOf(own) >= 900 &&
            own.every((shift) => shift.attended)
        )
            addPaidDay('weeklyHolidayPay', last, [lengthOf(own)])
        const worked = workDays.filter((day) => weekOf(day) === week)
        const day =
            own.findLast((shift) => weekOf(shift.countsOn) === week)?.date ??
            worked.at(-1)
        const attended =
            worked.length > 0 &&
            countedIn(week).every(
                ({ countsOn }) =>
                    isHoliday(countsOn) || worked.includes(countsOn),
            )
        return isOurs(day) ? [{ day, attended, agreed: agreed(week) }] : []
    })
    const agreedWeeks = ourWeeks.map((week) => week.agreed)
    if (sum(agreedWeeks) / agreedWeeks.length >= 900) {
        for (const { day } of ourWeeks.filter((week) => week.attended))
            addPaidDay('weeklyHolidayShortfall', day, agreedWeeks)
        add(
            'weeklyHolidayShortfall',
            -Number((totals.get('weeklyHolidayPay') ?? 0n) / ONE),
            1,
        )
    }
    const amounts = [...totals].map(
        ([name, total]) => [name, Number(total / ONE)] as const,
    )
    return Object.fromEntries(
        amounts.filter(([name, amount]) => amount > 0 || name === 'partMonth'),
    )
}
