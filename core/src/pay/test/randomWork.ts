// Random spells of work around May 2027, which holds 1 May, three other public holidays and two split weeks.
import fc from 'fast-check'
import type { PayTerms } from '../../contract/terms'
import type { Interval } from '../../time/interval'
import {
    addDays,
    dayOf,
    MINUTE,
    SECOND,
    startOfDay,
    type Month,
} from '../../time/seoul'
import { officialHolidays } from '../holidays'
import {
    calendarOf,
    payMonthOf,
    type Conditions,
    type PayMonth,
} from '../payMonth'
import { timesheetOf, type Work } from '../timesheet'
import type { ScheduledShift } from '../../attendance/workedTime'

export interface Spell {
    readonly conditions: Conditions
    readonly work: Work
}

const FIRST_DAY = '2027-04-12'
export const MONTH = '2027-05'
/** Every month that a spell can reach. */
export const MONTHS = ['2027-04', MONTH, '2027-06', '2027-07', '2027-08']

const between = (min: number, max: number): fc.Arbitrary<number> =>
    fc.integer({ min, max })
const someDay = between(10, 55).map((offset) => addDays(FIRST_DAY, offset))

const HAPPENINGS = [
    'toPlan',
    'offPlan',
    'split',
    'absent',
    'unscheduled',
    'released',
    'straightOn',
] as const

const slot = fc.record({
    gap: fc.oneof(
        { weight: 6, arbitrary: between(600, 1100) },
        { weight: 1, arbitrary: between(0, 2400) },
        { weight: 1, arbitrary: fc.constant(0) },
    ),
    length: fc.oneof(between(100, 780), fc.constantFrom(240, 300, 480, 540)),
    breakMin: fc.constantFrom(0, 30, 45, 60),
    happening: fc.oneof(fc.constant('toPlan'), fc.constantFrom(...HAPPENINGS)),
    inBy: between(-40 * 60, 40 * 60),
    outBy: between(-50 * 60, 150 * 60),
    pause: fc.tuple(between(1, 9), between(0, 80)),
})
type Slot = typeof slot extends fc.Arbitrary<infer Value> ? Value : never

function sessionsFor(
    { start, end }: Interval,
    { happening, inBy, outBy, pause }: Slot,
): Interval[] {
    if (happening === 'absent' || happening === 'released') return []
    if (happening === 'offPlan')
        return [{ start: start + inBy * SECOND, end: end + outBy * SECOND }]
    if (happening !== 'split') return [{ start, end }]
    const out = start + ((end - start) * pause[0]) / 10
    return [
        { start, end: out },
        { start: out + pause[1] * MINUTE, end },
    ]
}

function workFrom(slots: readonly Slot[], weekStartDay: number): Work {
    const shifts: ScheduledShift[] = []
    const released: ScheduledShift[] = []
    const sessions: Interval[] = []
    let end = startOfDay(FIRST_DAY)
    for (const each of slots) {
        const start = end + each.gap * MINUTE
        end = start + each.length * MINUTE
        const shift = {
            start,
            end,
            date: dayOf(start),
            breakMin: each.breakMin,
        }
        if (each.happening === 'released') released.push(shift)
        else if (each.happening !== 'unscheduled') shifts.push(shift)
        const carriedOn =
            each.happening === 'straightOn' && each.gap < 120
                ? sessions.pop()
                : undefined
        for (const session of sessionsFor(shift, each)) {
            const from = Math.max(
                carriedOn?.start ?? session.start,
                sessions.at(-1)?.end ?? 0,
            )
            if (from < session.end)
                sessions.push({ start: from, end: session.end })
        }
    }
    return { weekStartDay, shifts, sessions, released }
}

const hourly = fc.record({
    payType: fc.constant('hourly' as const),
    hourlyWage: between(9000, 30_000),
    monthlySalary: fc.constant(null),
})
const monthly = fc.record({
    payType: fc.constant('monthly' as const),
    hourlyWage: fc.constantFrom(0, 11_003),
    monthlySalary: between(1_000_000, 5_000_000),
})

const datedPay = (
    pay: fc.Arbitrary<Omit<PayTerms, 'from' | 'deductionType'>>,
): fc.Arbitrary<PayTerms[]> =>
    fc
        .array(
            fc.tuple(
                pay,
                someDay,
                fc.constantFrom('none', 'withholding3_3', 'insurance'),
            ),
            { minLength: 1, maxLength: 3 },
        )
        .map((entries) =>
            entries
                .map(([terms, from, deductionType]) => ({
                    ...terms,
                    from,
                    deductionType,
                }))
                .sort((a, b) => a.from.localeCompare(b.from)),
        )

function spellsOn(pay: fc.Arbitrary<PayTerms[]>): fc.Arbitrary<Spell> {
    return fc.record({
        work: fc
            .tuple(
                fc.array(slot, { minLength: 15, maxLength: 60, size: 'max' }),
                between(0, 6),
            )
            .map((args) => workFrom(...args)),
        conditions: fc.record({
            joinedAt: fc.constantFrom('2020-01-01', '2020-01-01', '2027-05-04'),
            leftAt: fc.constantFrom(null, null, '2027-05-20'),
            fixedWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
            terms: pay,
            sizes: fc
                .tuple(fc.boolean(), fc.boolean(), someDay)
                .map(([before, after, from]) => [
                    { from: FIRST_DAY, fivePlusStaff: before },
                    { from, fivePlusStaff: after },
                ]),
            holidays: fc.constant(new Set(officialHolidays)),
        }),
    })
}

export const spells = spellsOn(datedPay(fc.oneof(hourly, hourly, monthly)))
export const hourlySpells = spellsOn(datedPay(hourly))

export const monthIn = (
    { conditions, work }: Spell,
    month: Month = MONTH,
): PayMonth => payMonthOf(calendarOf(month), conditions, timesheetOf(work))
