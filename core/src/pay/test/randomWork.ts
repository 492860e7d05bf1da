// Random spells of work around May 2027, which holds 1 May, three other public holidays and two split weeks.
import fc from 'fast-check'
import type { PaidSession } from '../../attendance/workedTime'
import { ReleaseCause } from '../../contract/schedule'
import type { AgreedDay, PayTerms } from '../../contract/terms'
import { USUAL_WITHHOLDING } from '../../staff/payTerms'
import type { Interval } from '../../time/interval'
import {
    addDays,
    dayOf,
    HOUR,
    MINUTE,
    SECOND,
    startOfDay,
    timeOf,
    type Instant,
    type Month,
} from '../../time/seoul'
import type { PayFacts, PublishedSlot, ReleasedSlot, Work } from '../facts'
import { calendarOf, payMonthOf, type PayMonth } from '../payMonth'
import { SHIPPED_RATES } from '../rates'

export type Spell = PayFacts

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
    'dayOff',
    'substitute',
    'paidLeave',
    'closed',
    'cover',
    'sentHome',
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
    /** How far into the time that it can take the break starts, in tenths. */
    breakAt: fc.option(between(0, 10), { freq: 2 }),
    isConfirmed: fc.boolean(),
    statedBy: fc.constantFrom(null, null, null, 'owner' as const),
    pause: fc.tuple(between(1, 9), between(0, 80)),
})
type SlotStory = typeof slot extends fc.Arbitrary<infer Value> ? Value : never

const isRelease = (happening: string): happening is ReleaseCause =>
    ReleaseCause.safeParse(happening).success

function answersFor(
    start: Instant,
    { happening, isConfirmed }: SlotStory,
): Work['answers'] {
    if (happening === 'sentHome')
        return [{ start, answer: isConfirmed ? 'sentHome' : 'ownChoice' }]
    return happening === 'absent' && isConfirmed
        ? [{ start, answer: 'absent' }]
        : []
}

function sessionsFor(
    { start, end }: Interval,
    { happening, inBy, outBy, pause }: SlotStory,
): Interval[] {
    if (happening === 'absent' || isRelease(happening)) return []
    if (happening === 'sentHome')
        return [{ start, end: start + ((end - start) * pause[0]) / 10 }]
    if (happening === 'offPlan')
        return [{ start: start + inBy * SECOND, end: end + outBy * SECOND }]
    if (happening !== 'split') return [{ start, end }]
    const out = start + ((end - start) * pause[0]) / 10
    return [
        { start, end: out },
        { start: out + pause[1] * MINUTE, end },
    ]
}

function workFrom(slots: readonly SlotStory[], weekStartDay: number): Work {
    const shifts: PublishedSlot[] = []
    const released: ReleasedSlot[] = []
    const sessions: PaidSession[] = []
    const answers = []
    let end = startOfDay(FIRST_DAY)
    for (const each of slots) {
        const start = end + each.gap * MINUTE
        end = start + each.length * MINUTE
        const shift = {
            start,
            end,
            date: dayOf(start),
            breakMin: each.breakMin,
            breakStart:
                each.breakAt === null
                    ? null
                    : timeOf(
                          start +
                              Math.floor(
                                  ((each.length - each.breakMin) *
                                      each.breakAt) /
                                      10,
                              ) *
                                  MINUTE,
                      ),
        }
        if (isRelease(each.happening))
            released.push({ ...shift, cause: each.happening })
        else if (each.happening !== 'unscheduled')
            shifts.push({ ...shift, cover: each.happening === 'cover' })
        answers.push(...answersFor(start, each))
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
                sessions.push({
                    start: from,
                    end: session.end,
                    startStatedBy: each.statedBy,
                    endStatedBy: each.statedBy,
                })
        }
    }
    return { weekStartDay, shifts, sessions, released, answers }
}

/** Each day's hours end before the next day's begin. */
export const agreedWeeks: fc.Arbitrary<AgreedDay[]> = fc
    .tuple(
        fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
        between(5, 22),
        fc.array(fc.tuple(between(6, 22), fc.constantFrom(0, 30, 60)), {
            minLength: 7,
            maxLength: 7,
        }),
    )
    .map(([weekdays, hour, lengths]) =>
        weekdays.map((weekday) => {
            const [halfHours = 8, breakMin = 0] = lengths[weekday] ?? []
            const start = startOfDay(FIRST_DAY) + hour * HOUR
            return {
                weekday,
                breakMin,
                start: timeOf(start),
                end: timeOf(start + halfHours * 30 * MINUTE),
            }
        }),
    )

const contract = {
    agreedWeek: fc.option(agreedWeeks, { freq: 2 }),
    withholding: fc.constant(USUAL_WITHHOLDING),
}

const hourly = fc.record({
    payType: fc.constant('hourly' as const),
    hourlyWage: between(9000, 30_000),
    monthlySalary: fc.constant(null),
    allowances: fc.subarray<PayTerms['allowances'][number]>([]),
    ...contract,
})
const monthly = fc.record({
    payType: fc.constant('monthly' as const),
    hourlyWage: fc.constantFrom(0, 11_003),
    monthlySalary: between(1_000_000, 5_000_000),
    allowances: fc.subarray([
        { name: 'Meals', amount: 200_000, meal: true },
        { name: 'Role', amount: 123_457, meal: false },
    ]),
    ...contract,
})

const datedPay = (
    pay: fc.Arbitrary<Omit<PayTerms, 'from' | 'deductionType'>>,
): fc.Arbitrary<PayTerms[]> =>
    fc
        .array(
            fc.tuple(
                pay,
                someDay,
                fc.constantFrom(
                    'none',
                    'withholding3_3',
                    'insurance',
                    'itemised',
                ),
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
    return fc
        .record({
            work: fc
                .tuple(
                    fc.array(slot, {
                        minLength: 15,
                        maxLength: 60,
                        size: 'max',
                    }),
                    between(0, 6),
                )
                .map((args) => workFrom(...args)),
            conditions: fc.record({
                joinedAt: fc.constantFrom(
                    '2020-01-01',
                    '2020-01-01',
                    '2027-04-15',
                    '2027-05-04',
                ),
                leftAt: fc.constantFrom(null, null, '2027-05-20', '2027-05-22'),
                fixedWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
                terms: pay,
                sizes: fc
                    .tuple(fc.boolean(), fc.boolean(), someDay)
                    .map(([before, after, from]) => [
                        { from: FIRST_DAY, fivePlusStaff: before },
                        { from, fivePlusStaff: after },
                    ]),
                addedHolidays: fc.subarray(['2027-05-18']),
                graces: fc.constantFrom(
                    [],
                    [
                        {
                            from: FIRST_DAY,
                            graceBeforeMin: 20,
                            graceAfterMin: 10,
                        },
                    ],
                ),
            }),
        })
        .map(({ work, conditions }) => ({ ...work, ...conditions }))
}

export const spells = spellsOn(datedPay(fc.oneof(hourly, hourly, monthly)))
export const hourlySpells = spellsOn(datedPay(hourly))

export const monthIn = (spell: Spell, month: Month = MONTH): PayMonth =>
    payMonthOf(calendarOf(month), spell, SHIPPED_RATES)
