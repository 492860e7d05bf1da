// A second, slow calculation of the pay rules. It counts minutes one by one, and shares no pay code with the first.
import type { PayTerms } from '../../contract/terms'
import { inForceOn } from '../../time/dated'
import { spanOn } from '../../time/interval'
import {
    addDays,
    eachDay,
    firstDayOf,
    lastDayOf,
    startOfWeek,
    weekdayOf,
    type Day,
    type Month,
} from '../../time/seoul'
import type { Slot } from '../../time/shiftTimes'
import { groupBy } from '../../utils/lists'
import { isPublicHoliday } from '../holidays'
import {
    agreedOn,
    isEmployed,
    lengthOf,
    listMinutes,
    sum,
    termsOn,
    type Minute,
    type Plan,
} from './listMinutes'
import type { Spell } from './randomWork'

/** An exact sum of fractions. */
class Total {
    top = 0n
    bottom = 1n

    add(numerator: number, divisor: number): void {
        if (numerator === 0) return
        this.top = this.top * BigInt(divisor) + BigInt(numerator) * this.bottom
        this.bottom *= BigInt(divisor)
    }

    get won(): number {
        return Number(this.top / this.bottom)
    }
}

const capped = (days: readonly number[]): number =>
    Math.min(2400, sum(days.map((minutes) => Math.min(480, minutes))))

const contractDays = (terms: PayTerms): number[] =>
    (terms.agreedWeek ?? []).map((day) =>
        lengthOf({
            ...day,
            date: '',
            ...spanOn('2027-01-01', day.start, day.end),
        }),
    )

const monthlyOf = (terms: PayTerms): number =>
    Number(terms.monthlySalary) +
    sum(terms.allowances.map(({ amount }) => amount))

/** Won, and the hours that they pay for. */
function rateOf(terms: PayTerms): [number, number] {
    const days = contractDays(terms)
    const hours =
        days.length === 0
            ? 209
            : Math.round(
                  (((sum(days) +
                      (Number(capped(days) >= 900) * capped(days)) / 5) /
                      60) *
                      365) /
                      84,
              )
    return [Math.max(terms.hourlyWage * hours, monthlyOf(terms)), hours]
}

/** What holds on each day of a spell, and what was done on it. */
function readSpell(spell: Spell) {
    const { plans, minutes, workDays } = listMinutes(spell)
    const byDay = groupBy(minutes, ({ day }) => day)
    const weekOf = (day: Day): Day[] =>
        eachDay(
            startOfWeek(day, spell.weekStartDay),
            addDays(startOfWeek(day, spell.weekStartDay), 6),
        )
    const shiftsOn = (day: Day): Plan[] =>
        plans.filter((plan) => !plan.isStandIn && plan.countsOn === day)
    const releasedOn = (day: Day, ...causes: string[]): number[] =>
        spell.released
            .filter(
                ({ date, cause }) =>
                    date === day &&
                    (causes.length === 0 || causes.includes(cause)),
            )
            .map(lengthOf)
    const worked = (day: Day): Minute[] => byDay.get(day) ?? []
    const hasContract = (day: Day): boolean =>
        contractDays(termsOn(spell, day)).length > 0
    const isHoliday = (day: Day): boolean =>
        isPublicHoliday(day, spell.addedHolidays)
    const ownShifts = (day: Day): number[] =>
        shiftsOn(day)
            .filter(({ cover }) => !cover)
            .map(lengthOf)
    const answered = (slot: Slot | undefined, answer: string): boolean =>
        spell.answers.some(
            (given) => given.start === slot?.start && given.answer === answer,
        )

    function agreed(day: Day): number {
        const slot = agreedOn(spell, day)
        if (!isEmployed(spell, day) || hasContract(day))
            return slot ? lengthOf(slot) : 0
        return weekOf(day).some(
            (each) => shiftsOn(each).length + releasedOn(each).length > 0,
        )
            ? sum([...ownShifts(day), ...releasedOn(day)])
            : worked(day).length
    }

    const isMissed = (day: Day): boolean =>
        !workDays.has(day) && !isHoliday(day)
    const isConfirmed = (day: Day): boolean =>
        isMissed(day) &&
        shiftsOn(day).some((shift) => answered(shift, 'absent'))
    return {
        plans,
        workDays,
        weekOf,
        shiftsOn,
        releasedOn,
        worked,
        hasContract,
        isHoliday,
        ownShifts,
        answered,
        agreed,
        isConfirmed,
        isHourly: (day: Day) => termsOn(spell, day).payType === 'hourly',
        isLarge: (day: Day) =>
            inForceOn(spell.sizes, day)?.fivePlusStaff === true,
        agreedIn: (days: Day[]) => capped(days.map(agreed)),
        isWhole: (week: Day[]) => week.every((day) => isEmployed(spell, day)),
        isAttended: (days: Day[]) =>
            days.some((day) => workDays.has(day)) &&
            !days.some(
                (day) =>
                    isConfirmed(day) ||
                    (isMissed(day) && ownShifts(day).length > 0),
            ),
    }
}

type Reading = ReturnType<typeof readSpell>

/** The minutes of a week's days that count as a part-timer's extra. */
function extraMinutes(
    spell: Spell,
    read: Reading,
    week: Day[],
): Map<Day, number> {
    const days = week.filter((day) => !read.isHoliday(day))
    const hasShift = week.some((day) => read.shiftsOn(day).length > 0)
    let walked = 0
    return new Map(
        days.map((day) => {
            const planned = sum(
                read.plans
                    .filter((plan) => plan.countsOn === day)
                    .map(lengthOf),
            )
            const all = read.worked(day)
            const kinds = all
                .filter(({ overtime }) => !overtime)
                .map((_, index) => {
                    if (hasShift && index >= planned) return 'day'
                    return ++walked > read.agreedIn(days) ? 'week' : 'within'
                })
            const beyondWeek = kinds.filter((kind) => kind === 'week').length
            const size = read.hasContract(day)
                ? capped(contractDays(termsOn(spell, day)))
                : Number(hasShift) * read.agreedIn(week)
            const counts =
                read.isLarge(day) &&
                read.isHourly(day) &&
                size >= 1 &&
                size <= 2399 &&
                Number(hasShift) * Math.max(0, all.length - planned) +
                    beyondWeek >=
                    30
            return [
                day,
                counts ? kinds.filter((kind) => kind !== 'within').length : 0,
            ]
        }),
    )
}

function salaryExtraMinutes(read: Reading, day: Day): number {
    const isRest = (each: Day): boolean =>
        each.endsWith('05-01') || (read.isLarge(each) && read.isHoliday(each))
    if (isRest(day)) return read.worked(day).length
    if (!read.hasContract(day))
        return read.worked(day).filter(({ overtime }) => overtime).length
    const others = read.weekOf(day).filter((each) => !isRest(each))
    const covered = sum(
        others.map(
            (each) =>
                read.agreed(each) - sum(read.releasedOn(each, 'paidLeave')),
        ),
    )
    return others
        .flatMap(read.worked)
        .filter((minute, index) => minute.day === day && index >= covered)
        .length
}

function unpaidMinutes(read: Reading, day: Day): number {
    const days = read.weekOf(day).filter((each) => !read.isHoliday(each))
    const missed = days
        .filter((each) => !read.isHourly(each))
        .flatMap((each) => {
            const length = sum([
                ...(read.isConfirmed(each)
                    ? read.shiftsOn(each).map(lengthOf)
                    : []),
                ...read.releasedOn(each, 'dayOff', 'substitute'),
            ])
            return Array.from({ length: Math.min(480, length) }, () => each)
        })
    const spare = days
        .filter((each) => read.agreed(each) === 0)
        .flatMap(read.worked).length
    return missed.slice(spare).filter((each) => each === day).length
}

function shutdownMinutes(read: Reading, day: Day): number {
    const shifts = read.shiftsOn(day)
    const beyond = Math.max(
        0,
        read.worked(day).length - sum(shifts.map(lengthOf)),
    )
    const sentHome = shifts
        .filter((shift) => read.answered(shift, 'sentHome'))
        .map(
            ({ leftAt, to, breakMinutes }) =>
                Math.max(0, to - (leftAt ?? to)) -
                breakMinutes.filter((minute) => minute >= (leftAt ?? to))
                    .length,
        )
    return (
        Math.max(0, sum(read.releasedOn(day, 'closed')) - beyond) +
        sum(sentHome)
    )
}

/** The weeks that a paid holiday is the mean of; none if the day is not one. */
function usualWeeks(spell: Spell, read: Reading, day: Day): number[] {
    const terms = termsOn(spell, day)
    const before = [1, 2, 3, 4]
        .map((back) => read.weekOf(addDays(day, -7 * back)))
        .filter(read.isWhole)
        .map(read.agreedIn)
        .filter(Boolean)
    const recent =
        before.length > 0 ? before : [read.agreedIn(read.weekOf(day))]
    const usual = read.hasContract(day) ? [capped(contractDays(terms))] : recent
    const weekdays = read.hasContract(day)
        ? (terms.agreedWeek ?? []).map(({ weekday }) => weekday)
        : spell.fixedWeekdays
    const isWorkday =
        weekdays.includes(weekdayOf(day)) ||
        read.ownShifts(day).length + read.releasedOn(day).length > 0
    const isPaid = day.endsWith('05-01')
        ? sum(usual) > 0
        : read.isLarge(day) &&
          read.isHoliday(day) &&
          isWorkday &&
          sum(usual) / usual.length >= 900
    return isPaid && isEmployed(spell, day) ? usual : []
}

function leaversWeek({ joinedAt, leftAt }: Spell, read: Reading): Day[] {
    if (joinedAt === null || leftAt === null) return []
    const joining = read.weekOf(joinedAt).filter((day) => day >= joinedAt)
    const leaving = read.weekOf(leftAt).filter((day) => day <= leftAt)
    const counts =
        joining.length < 7 &&
        leaving.length < 7 &&
        joining.length + leaving.length >= 7 &&
        !joining.includes(leftAt) &&
        read.weekOf(joinedAt).some((day) => read.workDays.has(day)) &&
        read.agreedIn(joining) < 900
    return counts ? eachDay(addDays(leftAt, -6), leftAt) : []
}

/** Each line and finding that is not 0. Allowances are named. */
export function byTheMinute(
    spell: Spell,
    month: Month,
): Record<string, number> {
    const read = readSpell(spell)
    const dates = eachDay(firstDayOf(month), lastDayOf(month))
    const totals = new Map<string, Total>()
    const total = (name: string): Total =>
        totals.set(name, totals.get(name) ?? new Total()).get(name) as Total
    const addTime = (
        name: string,
        day: Day,
        count: number,
        [times, per] = [1, 1],
    ): void => {
        const [won, hours] = rateOf(termsOn(spell, day))
        total(name).add(count * won * times, 60 * hours * per)
    }
    const addPaidDay = (
        name: string,
        day: Day,
        weeks: readonly number[],
        sign = 1,
    ): void => {
        addTime(name, day, sign * sum(weeks), [1, 5 * weeks.length])
    }

    function addPremiums(day: Day): void {
        const own = read.worked(day)
        addTime(
            'overtimePay',
            day,
            own.filter(({ overtime }) => overtime).length,
            [1, 2],
        )
        addTime(
            'nightPay',
            day,
            own.filter(({ night }) => night).length,
            [1, 2],
        )
        if (read.isHoliday(day)) addTime('holidayPay', day, own.length, [1, 2])
        if (read.isHoliday(day) || !read.isHourly(day)) return
        const week = read.weekOf(day)
        const extra = extraMinutes(spell, read, week).get(day) ?? 0
        addTime('partTimeOvertime', day, extra, [1, 2])
        addTime('shutdownPay', day, shutdownMinutes(read, day), [7, 10])
        if (
            day === week[6] &&
            week.every((each) => read.workDays.has(each)) &&
            read.agreedIn(week) >= 900
        )
            addTime(
                'restDayWork',
                day,
                own.filter(({ overtime }) => !overtime).length -
                    extra +
                    own.slice(480).length,
                [1, 2],
            )
    }

    function addHourly(day: Day): void {
        addTime('basePay', day, read.worked(day).length)
        const usual = usualWeeks(spell, read, day)
        if (usual.length > 0) addPaidDay('paidHoliday', day, usual)
        else
            addTime(
                'paidLeave',
                day,
                Math.min(480, sum(read.releasedOn(day, 'paidLeave'))),
            )
    }

    function addSalary(day: Day): void {
        const terms = termsOn(spell, day)
        total('basePay').add(Number(terms.monthlySalary), dates.length)
        for (const { name, amount } of terms.allowances)
            total(name).add(amount, dates.length)
        total(isEmployed(spell, day) ? 'mostUnpaid' : 'partMonth').add(
            -monthlyOf(terms),
            dates.length,
        )
        addTime('salaryExtraHours', day, salaryExtraMinutes(read, day))
        addTime('unpaidAbsence', day, -unpaidMinutes(read, day))
    }

    for (const day of dates) {
        total('workedMin').add(read.worked(day).length, 1)
        if (read.isLarge(day)) addPremiums(day)
        if (read.isHourly(day)) addHourly(day)
        else addSalary(day)
    }

    const ourWeeks = [
        ...new Set(dates.map((day) => startOfWeek(day, spell.weekStartDay))),
    ]
        .map(read.weekOf)
        .flatMap((days) => {
            const own = read.plans.filter(
                (plan) => !plan.isStandIn && days.includes(plan.date),
            )
            const last = own.at(-1)?.date
            if (
                last?.startsWith(month) &&
                read.isHourly(last) &&
                sum(own.map(lengthOf)) >= 900 &&
                own.every(({ leftAt }) => leftAt)
            )
                addPaidDay('weeklyHolidayPay', last, [
                    Math.min(2400, sum(own.map(lengthOf))),
                ])
            const day =
                own.findLast((plan) => days.includes(plan.countsOn))?.date ??
                days.findLast((each) => read.workDays.has(each)) ??
                days.findLast((each) => agreedOn(spell, each))
            return day?.startsWith(month)
                ? [
                      {
                          day,
                          days,
                          isAveraged:
                              read.isWhole(days) && !read.hasContract(day),
                      },
                  ]
                : []
        })
    for (const { day, days } of ourWeeks)
        if (
            !read.isHourly(day) &&
            read.agreedIn(days) >= 900 &&
            days.some(read.isConfirmed)
        )
            addPaidDay('unpaidAbsence', day, [read.agreedIn(days)], -1)

    const extra = leaversWeek(spell, read)
    const hourlyWeeks = [
        ...ourWeeks,
        ...extra
            .slice(6)
            .filter((day) => day.startsWith(month))
            .map((day) => ({ day, days: extra, isAveraged: false })),
    ].filter(({ day }) => read.isHourly(day))
    const averaged = hourlyWeeks
        .filter(({ isAveraged }) => isAveraged)
        .map(({ days }) => read.agreedIn(days))
    hourlyWeeks
        .filter(
            ({ days }) =>
                read.isAttended(days) &&
                String(days[6]) <= (spell.leftAt ?? '9999'),
        )
        .forEach(({ day, days, isAveraged }) => {
            const own = [read.agreedIn(days)]
            for (const [name, weeks] of [
                ['plainLaw', own],
                ['meanLaw', isAveraged ? averaged : own],
            ] as const)
                if (sum(weeks) / weeks.length >= 900)
                    addPaidDay(name, day, weeks)
        })

    const {
        plainLaw = 0,
        meanLaw = 0,
        mostUnpaid = 0,
        ...amounts
    } = Object.fromEntries([...totals].map(([name, { won }]) => [name, won]))
    const byLaw = Math.max(plainLaw, meanLaw) - (amounts.weeklyHolidayPay ?? 0)
    amounts[byLaw > 0 ? 'weeklyHolidayShortfall' : 'weeklyHolidayExcess'] =
        byLaw
    amounts.unpaidAbsence = Math.max(amounts.unpaidAbsence ?? 0, mostUnpaid)
    return Object.fromEntries(
        Object.entries(amounts).filter(([, amount]) => amount !== 0),
    )
}
