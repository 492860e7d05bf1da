import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { measureSessions } from '../attendance/workedTime'
import { languages } from '../i18n/language'
import { overlaps } from '../time/interval'
import { DAY, dayOf, MINUTE, startOfDay } from '../time/seoul'
import { sumOf } from '../utils/lists'
import { amountIn, calculate, calculateLines, totalOf } from './calculate'
import { draftOf, NO_CHOICES } from './draft'
import { estimate } from './estimate'
import { lookbackOf, wholeWeeksOf } from './lookback'
import { calendarOf } from './payMonth'
import { byTheMinute } from './test/byTheMinute'
import {
    hourlySpells,
    MONTH,
    monthIn,
    MONTHS,
    spells,
    type Spell,
} from './test/randomWork'
import { minutesOf, timesheetOf } from './timesheet'
import { formulaOf } from './wording'

const SEEDED = { seed: 20_270_501, numRuns: 150 }
const calendar = calendarOf(MONTH)

const holds = (
    arbitrary: fc.Arbitrary<Spell>,
    check: (spell: Spell) => void,
    numRuns = SEEDED.numRuns,
): void => {
    fc.assert(fc.property(arbitrary, check), { ...SEEDED, numRuns })
}

test('every line and finding agrees with a count made minute by minute', () => {
    const seen = new Set<string>()
    holds(
        spells,
        (spell) => {
            const { lines, findings, workedMin } = draftOf(
                monthIn(spell),
                NO_CHOICES,
            )
            const amounts = [
                ...lines,
                ...findings,
                { kind: 'workedMin', amount: workedMin },
            ].filter(({ amount }) => amount !== 0)
            expect(
                Object.fromEntries(
                    amounts.map(({ kind, amount }) => [kind, amount]),
                ),
            ).toEqual(byTheMinute(spell, MONTH))
            for (const { kind } of amounts) seen.add(kind)
        },
        30,
    )
    expect(seen.size).toBe(11)
})

test('every worked minute is paid in exactly one month', () => {
    holds(hourlySpells, (spell) => {
        const paid = MONTHS.flatMap(
            (month) => calculateLines(monthIn(spell, month))[0]?.parts ?? [],
        )
        const worked = measureSessions(spell.work.sessions, spell.work.shifts)
        expect(
            sumOf(paid, (part) => (part.type === 'work' ? part.minutes : 0)),
        ).toBe(sumOf(worked, (session) => session.workedMin))
    })
})

test('every week that earns weekly holiday pay is paid in exactly one month, and no finding pays it in another', () => {
    holds(hourlySpells, (spell) => {
        const paid = MONTHS.flatMap((month) => {
            const { lines, findings } = calculate(monthIn(spell, month))
            const rows = [...lines, ...findings]
                .filter(({ kind }) => kind.startsWith('weeklyHoliday'))
                .flatMap((line) => line.rows)
            return [
                ...new Set(
                    rows.filter((row) => !row.unpaid).map((row) => row.date),
                ),
            ]
        })
        const earned = timesheetOf(spell.work).weeks.filter(
            ({ shifts }) =>
                minutesOf(shifts) >= 900 &&
                shifts.every((shift) => shift.attended),
        )
        expect(paid).toEqual([...new Set(paid)])
        expect(paid).toEqual(
            expect.arrayContaining(earned.map((week) => week.first)),
        )
    })
})

/** Reads a printed formula as a person with an exact calculator would. */
function readOut(formula: string): number {
    const asFraction = (text: string): [bigint, bigint] => {
        const [, hours, minutes] =
            /^(?:(\d+)(?:h|시간) ?)?(?:(\d+)[m분])?$/.exec(text) ?? []
        if (hours ?? minutes)
            return [BigInt(Number(hours ?? 0) * 60 + Number(minutes ?? 0)), 60n]
        return text === '0.5' ? [1n, 2n] : [BigInt(text.replace(/\D/g, '')), 1n]
    }
    let [top, bottom] = [0n, 1n]
    for (const [, sign, product = ''] of `+ ${formula}`
        .replaceAll(',', '')
        .matchAll(/([+−]) ([^+−]+)/g)) {
        let [a, b] = [sign === '+' ? 1n : -1n, 1n]
        for (const [, operator, factor = ''] of `× ${product}`.matchAll(
            /([×÷]) ([^×÷]+)/g,
        )) {
            const [c, d] = asFraction(factor.trim())
            a *= operator === '×' ? c : d
            b *= operator === '×' ? d : c
        }
        top = top * b + a * bottom
        bottom *= b
    }
    return Number(top / bottom)
}

test("each line's printed working gives its amount, in both languages", () => {
    holds(spells, (spell) => {
        const { lines, findings } = draftOf(monthIn(spell), {
            ...NO_CHOICES,
            minimumWageAdded: true,
        })
        for (const { parts, amount } of [...lines, ...findings])
            for (const language of languages)
                expect(readOut(formulaOf(parts, language))).toBe(amount)
    })
})

test("ending a day's last session a minute later, overlapping no further shift, never lowers gross", () => {
    fc.assert(
        fc.property(spells, fc.nat(), (spell, pick) => {
            const { sessions, shifts } = spell.work
            const { days } = monthIn(spell)
            const last = days[pick % days.length]?.sessions.at(-1)
            fc.pre(last !== undefined)
            const longer = {
                start: last.session.start,
                end: last.session.end + MINUTE,
            }
            const others = [
                ...shifts.filter((shift) => !last.shifts.includes(shift)),
                ...sessions.filter((session) => session !== last.session),
            ]
            fc.pre(!others.some((other) => overlaps(other, longer)))
            const work = {
                ...spell.work,
                sessions: sessions.map((session) =>
                    session === last.session ? longer : session,
                ),
            }
            expect(
                totalOf(calculateLines(monthIn({ ...spell, work }))),
            ).toBeGreaterThanOrEqual(totalOf(calculateLines(monthIn(spell))))
        }),
        { ...SEEDED, numRuns: 500 },
    )
})

test("the estimate equals the draft's calculated lines once nothing in the month's weeks is under way or to come", () => {
    holds(spells, (spell) => {
        const { conditions, work } = spell
        const weeksEnd =
            startOfDay(wholeWeeksOf(calendar, work.weekStartDay).last) + DAY
        const now = Math.max(
            weeksEnd,
            ...[...work.shifts, ...work.sessions]
                .filter(({ start }) => start < weeksEnd)
                .map(({ end }) => end),
        )
        const soFar = {
            ...work,
            sessions: work.sessions.filter(({ end }) => end <= now),
        }
        const { gross, net } = draftOf(
            monthIn({ conditions, work: soFar }),
            NO_CHOICES,
        )
        expect(
            estimate(calendar, conditions, soFar, {
                now,
                workingSince: undefined,
            }),
        ).toMatchObject({ gross, net })
    })
})

test('nothing outside the reach of a month changes its lines or findings', () => {
    holds(spells, (spell) => {
        const month = calendarOf('2027-06')
        const { first } = lookbackOf(
            [month],
            spell.work.weekStartDay,
            spell.conditions,
        )
        const isRead = ({ start }: { start: number }): boolean =>
            dayOf(start + 2 * DAY) >= first
        const { shifts, sessions, released } = spell.work
        const work = {
            ...spell.work,
            shifts: shifts.filter(isRead),
            sessions: sessions.filter(isRead),
            released: released.filter(isRead),
        }
        expect(calculate(monthIn({ ...spell, work }, month.month))).toEqual(
            calculate(monthIn(spell, month.month)),
        )
    })
})

test('topping up to the minimum wage pays what that wage would have', () => {
    holds(hourlySpells, (spell) => {
        const terms = spell.conditions.terms.map((entry) => ({
            ...entry,
            hourlyWage: Math.max(entry.hourlyWage, 10_700),
        }))
        const conditions = {
            ...spell.conditions,
            joinedAt: '2020-01-01',
            leftAt: null,
        }
        const atMinimum = draftOf(
            monthIn({ ...spell, conditions: { ...conditions, terms } }),
            NO_CHOICES,
        )
        const toppedUp = draftOf(monthIn({ ...spell, conditions }), {
            ...NO_CHOICES,
            minimumWageAdded: true,
        })
        expect(toppedUp.gross).toBe(atMinimum.gross)
        expect(amountIn(toppedUp.lines, 'basePay')).toBeLessThanOrEqual(
            amountIn(atMinimum.lines, 'basePay'),
        )
    })
})
