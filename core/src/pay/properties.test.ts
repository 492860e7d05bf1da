import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import type { Choices } from '../contract/payDraft'
import { FindingKind, type Line, type LineRow } from '../contract/payStatement'
import { languages } from '../i18n/language'
import { overlaps } from '../time/interval'
import {
    addDays,
    DAY,
    eachDay,
    firstDayOf,
    lastDayOf,
    MINUTE,
    startOfDay,
} from '../time/seoul'
import { groupBy, sumOf } from '../utils/lists'
import { amountIn, calculate } from './calculate'
import { draftOf, NO_CHOICES, type Draft } from './draft'
import { estimate } from './estimate'
import { totalOf } from './formula'
import { basePay } from './lines/basePay'
import { factsOfMonth, wholeWeeksOf } from './lookback'
import { calendarOf, type PayMonth } from './payMonth'
import { byTheMinute } from './test/byTheMinute'
import { agreedOn, lengthOf, listMinutes } from './test/listMinutes'
import {
    agreedWeeks,
    hourlySpells,
    MONTH,
    monthIn,
    MONTHS,
    spells,
    type Spell,
} from './test/randomWork'
import { readOut } from './test/readOut'
import { minutesOf, timesheetOf, workedMinutes } from './timesheet'
import { formulaOf } from './wording'

const SEEDED = { seed: 20_270_503, numRuns: 80, endOnFailure: true }
const PAY_DATE = '2027-06-10'

const holds = (
    arbitrary: fc.Arbitrary<Spell>,
    check: (spell: Spell) => void,
    numRuns = SEEDED.numRuns,
): void => {
    fc.assert(fc.property(arbitrary, check), { ...SEEDED, numRuns })
}

const drafted = (month: PayMonth, choices: Partial<Choices> = {}): Draft =>
    draftOf(month, {
        choices: { ...NO_CHOICES, ...choices },
        payDate: PAY_DATE,
        keepsAdded: false,
    })

const allLines = (month: PayMonth): Line[] => {
    const { lines, findings } = calculate(month)
    return [...lines, ...findings]
}

test('every line and finding agrees with a count made minute by minute', () => {
    const seen = new Set<string>()
    holds(
        spells,
        (spell) => {
            const month = monthIn(spell)
            const amounts = [
                ...allLines(month),
                {
                    kind: 'workedMin',
                    name: undefined,
                    amount: workedMinutes(month.days),
                },
            ].filter(({ amount }) => amount !== 0)
            expect(
                Object.fromEntries(
                    amounts.map(({ kind, name, amount }) => [
                        name ?? kind,
                        amount,
                    ]),
                ),
            ).toEqual(byTheMinute(spell, MONTH))
            for (const { kind } of amounts) seen.add(kind)
        },
        20,
    )
    expect([...seen]).toEqual(
        expect.arrayContaining([
            ...FindingKind.options,
            'allowance',
            'paidLeave',
            'holidayPay',
        ]),
    )
})

test('every worked minute is paid in exactly one month', () => {
    holds(
        hourlySpells,
        (spell) => {
            const paid = MONTHS.flatMap(
                (month) => basePay(monthIn(spell, month)).parts,
            )
            expect(
                sumOf(paid, (part) =>
                    part.type === 'work' ? part.minutes : 0,
                ),
            ).toBe(listMinutes(spell).minutes.length)
        },
        30,
    )
})

test('no kind of line pays a day twice, or for more minutes than were worked on it', () => {
    const forWork = [
        'overtimePay',
        'nightPay',
        'holidayPay',
        'partTimeOvertime',
        'salaryExtraHours',
    ]
    holds(spells, (spell) => {
        const months = MONTHS.map((month) => monthIn(spell, month))
        const lines = months.flatMap(allLines)
        const { dayOn } = timesheetOf(spell)
        const rowsOf = (...kinds: string[]): LineRow[] =>
            lines
                .filter(({ kind }) => kinds.includes(kind))
                .flatMap(({ rows }) => rows)
        for (const kind of [
            ...forWork,
            'restDayWork',
            'shutdownPay',
            'paidLeave',
            'paidHoliday',
        ]) {
            const dates = rowsOf(kind).map(({ date }) => date)
            expect(dates).toEqual([...new Set(dates)])
        }
        // The two premiums for extra hours share a day's minutes.
        for (const rows of [
            ...forWork.map((kind) => rowsOf(kind)),
            rowsOf('overtimePay', 'partTimeOvertime'),
        ])
            for (const [date, own] of groupBy(rows, (row) => row.date))
                expect(
                    sumOf(own, ({ minutes }) => minutes),
                ).toBeLessThanOrEqual(dayOn(date).workedMin)
    })
})

test('no week is paid on two stubs, and each that earns weekly holiday pay by the schedule is paid on one', () => {
    holds(hourlySpells, (spell) => {
        const paid = MONTHS.flatMap((month) => [
            ...new Set(
                allLines(monthIn(spell, month))
                    .filter(({ kind }) => kind.startsWith('weeklyHoliday'))
                    .flatMap(({ rows }) => rows)
                    .filter((row) => !row.unpaid)
                    .map((row) => row.date),
            ),
        ])
        const { weekOf } = timesheetOf(spell)
        const earned = spell.shifts
            .map(({ date }) => weekOf(date))
            .filter(
                ({ shifts }) =>
                    minutesOf(shifts) >= 900 &&
                    shifts.every(({ sessions }) => sessions.length > 0),
            )
        expect(paid).toEqual([...new Set(paid)])
        expect(paid).toEqual(
            expect.arrayContaining(earned.map((week) => week.first)),
        )
    })
})

test('a month worked exactly to its agreed week leaves no finding open', () => {
    const months = fc.constantFrom(
        '2027-03',
        '2027-06',
        '2027-08',
        '2027-09',
        '2027-10',
    )
    fc.assert(
        fc.property(
            spells,
            agreedWeeks,
            months,
            fc.boolean(),
            (spell, agreedWeek, month, isScheduled) => {
                const contract = {
                    ...spell,
                    joinedAt: '2020-01-01',
                    leftAt: null,
                    terms: spell.terms
                        .slice(0, 1)
                        .map((terms) => ({ ...terms, agreedWeek })),
                }
                const slots = eachDay(
                    addDays(firstDayOf(month), -45),
                    addDays(lastDayOf(month), 14),
                ).flatMap((date) => agreedOn(contract, date) ?? [])
                const worked = monthIn(
                    {
                        ...contract,
                        shifts: isScheduled ? slots : [],
                        sessions: slots,
                        released: [],
                        answers: [],
                    },
                    month,
                )
                // The spec's line counts a day's hours beyond 8 and the law does not, and what lowers pay is always asked.
                const hasLongDay = slots.some((slot) => lengthOf(slot) > 480)
                expect(
                    drafted(worked).findings.filter(
                        ({ kind, answer }) =>
                            answer === 'open' &&
                            !(hasLongDay && kind === 'weeklyHolidayExcess'),
                    ),
                ).toEqual([])
            },
        ),
        SEEDED,
    )
})

test("each line's printed working gives its amount, in both languages", () => {
    holds(spells, (spell) => {
        const { lines, findings } = drafted(monthIn(spell), {
            minimumWageAdded: true,
        })
        for (const { kind, parts, amount } of [...lines, ...findings])
            for (const language of languages)
                expect(
                    readOut(
                        formulaOf(parts, language),
                        kind === 'weeklyHolidayExcess',
                    ),
                ).toBe(amount)
    })
})

test("ending a day's last session a minute later, overlapping no further shift, never lowers gross", () => {
    fc.assert(
        fc.property(spells, fc.nat(), (spell, pick) => {
            const { days } = monthIn(spell)
            const last = days[pick % days.length]?.sessions.at(-1)
            fc.pre(last !== undefined)
            const longer = { ...last.session, end: last.session.end + MINUTE }
            const others = [
                ...[
                    ...spell.shifts,
                    ...days.flatMap(({ standIns }) => standIns),
                ].filter((slot) => !last.slots.includes(slot)),
                ...spell.sessions.filter((session) => session !== last.session),
            ]
            fc.pre(!others.some((other) => overlaps(other, longer)))
            const sessions = spell.sessions.map((session) =>
                session === last.session ? longer : session,
            )
            expect(
                totalOf(calculate(monthIn({ ...spell, sessions })).lines),
            ).toBeGreaterThanOrEqual(totalOf(calculate(monthIn(spell)).lines))
        }),
        { ...SEEDED, numRuns: 300 },
    )
})

test("the estimate equals the draft once nothing in the month's weeks is under way or to come", () => {
    holds(spells, (spell) => {
        const weeksEnd =
            startOfDay(
                wholeWeeksOf(calendarOf(MONTH), spell.weekStartDay).last,
            ) + DAY
        const now = Math.max(
            weeksEnd,
            ...[...spell.shifts, ...spell.sessions]
                .filter(({ start }) => start < weeksEnd)
                .map(({ end }) => end),
        )
        const month = monthIn({
            ...spell,
            sessions: spell.sessions.filter(({ end }) => end <= now),
        })
        const { gross, net } = drafted(month, {
            answers: calculate(month)
                .findings.filter(({ kind }) => kind === 'partMonth')
                .map(({ kind, amount }) => ({ kind, amount, answer: 'added' })),
        })
        expect(
            estimate(month, { now, working: undefined, payDate: PAY_DATE }),
        ).toMatchObject({ gross, net })
    })
})

test('the facts that a stub stores give the lines and findings that all the facts do', () => {
    holds(spells, (spell) => {
        const month = monthIn(spell, '2027-06')
        expect(calculate(monthIn(factsOfMonth(month), '2027-06'))).toEqual(
            calculate(month),
        )
    })
})

test('topping up to the minimum wage pays what that wage would have', () => {
    holds(hourlySpells, (spell) => {
        const employed = { ...spell, joinedAt: '2020-01-01', leftAt: null }
        const terms = spell.terms.map((entry) => ({
            ...entry,
            hourlyWage: Math.max(entry.hourlyWage, 10_700),
        }))
        const atMinimum = drafted(monthIn({ ...employed, terms }))
        const toppedUp = drafted(monthIn(employed), { minimumWageAdded: true })
        expect(toppedUp.gross).toBe(atMinimum.gross)
        expect(amountIn(toppedUp.lines, 'basePay')).toBeLessThanOrEqual(
            amountIn(atMinimum.lines, 'basePay'),
        )
    })
})
