// Every paid minute of a spell, listed one by one. It shares no code with the calculation that it checks.
import type { PayTerms } from '../../contract/terms'
import { inForceOn } from '../../time/dated'
import { spanOn } from '../../time/interval'
import {
    dayOf,
    eachDay,
    HOUR,
    MINUTE,
    startOfWeek,
    timeOf,
    weekdayOf,
    type Day,
} from '../../time/seoul'
import type { Slot } from '../../time/shiftTimes'
import type { PublishedSlot } from '../facts'
import type { Spell } from './randomWork'

export const sum = (values: readonly number[]): number =>
    values.reduce((a, b) => a + b, 0)

const minutesFrom = (from: number, to: number): number[] =>
    Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index)

const isNight = (minute: number): boolean =>
    (new Date(minute * MINUTE + 9 * HOUR).getUTCHours() + 2) % 24 < 8

interface Span {
    from: number
    to: number
}

const spanOf = ({ start, end }: { start: number; end: number }): Span => ({
    from: Math.floor(start / MINUTE),
    to: Math.floor(end / MINUTE),
})

const meet = (a: Span, b: Span): boolean => a.from < b.to && b.from < a.to

export const termsOn = (spell: Spell, day: Day): PayTerms =>
    inForceOn(spell.terms, day) as PayTerms

export const isEmployed = ({ joinedAt, leftAt }: Spell, day: Day): boolean =>
    String(joinedAt) <= day && day <= (leftAt ?? day)

export function agreedOn(spell: Spell, date: Day): Slot | undefined {
    const day = termsOn(spell, date).agreedWeek?.find(
        ({ weekday }) => weekday === weekdayOf(date),
    )
    return day && isEmployed(spell, date)
        ? { date, breakMin: day.breakMin, ...spanOn(date, day.start, day.end) }
        : undefined
}

export const lengthOf = ({ start, end, breakMin }: Slot): number =>
    (end - start) / MINUTE - breakMin

export interface Plan extends Span, PublishedSlot {
    isStandIn: boolean
    breakMinutes: number[]
    countsOn: Day
    /** The last minute clocked, if any session overlaps it. */
    leftAt?: number
}

export interface Minute {
    day: Day
    night: boolean
    overtime: boolean
}

export function listMinutes(spell: Spell): {
    plans: Plan[]
    minutes: Minute[]
    workDays: Set<Day>
} {
    const standIns = eachDay('2027-04-01', '2027-08-31')
        .flatMap((date) => agreedOn(spell, date) ?? [])
        .filter(
            (slot) =>
                [...spell.shifts, ...spell.released].every(
                    ({ date }) => date !== slot.date,
                ) &&
                !spell.shifts.some((shift) =>
                    meet(spanOf(shift), spanOf(slot)),
                ),
        )
    const plans = [...spell.shifts, ...standIns]
        .map((slot): Plan => {
            const { from, to } = spanOf(slot)
            const opens = slot.breakStart
                ? minutesFrom(from, to).find(
                      (minute) => timeOf(minute * MINUTE) === slot.breakStart,
                  )
                : from + Math.floor(lengthOf(slot) / 2)
            return {
                ...slot,
                from,
                to,
                isStandIn: standIns.includes(slot),
                countsOn: slot.date,
                breakMinutes: minutesFrom(
                    opens ?? to,
                    (opens ?? to) + slot.breakMin,
                ),
            }
        })
        .sort((a, b) => a.from - b.from)
    const sessions = spell.sessions
        .map((session) => ({ ...session, ...spanOf(session) }))
        .filter(({ from, to }) => from < to)
        .map((session) => {
            const met = plans.filter((plan) => meet(plan, session))
            return {
                ...session,
                met,
                day: met[0]?.date ?? dayOf(session.start),
            }
        })
    const clocked = new Map<number, Day>()
    for (const { from, to, day, met, startStatedBy, endStatedBy } of sessions) {
        const grace = inForceOn(spell.graces, day)
        const before = minutesFrom(from, met[0]?.from ?? from)
        const after = minutesFrom(met.at(-1)?.to ?? to, to)
        const uncounted = [
            ...(!startStatedBy && before.length <= (grace?.graceBeforeMin ?? 0)
                ? before
                : []),
            ...(!endStatedBy && after.length <= (grace?.graceAfterMin ?? 0)
                ? after
                : []),
        ]
        for (const minute of minutesFrom(from, to))
            if (!uncounted.includes(minute)) clocked.set(minute, day)
    }
    const present = new Set(clocked.keys())
    for (const plan of plans) {
        const own = sessions.filter(({ met }) => met.includes(plan))
        const taken = sum(
            own.map(({ from }, index) => from - (own[index - 1]?.to ?? from)),
        )
        for (const minute of plan.breakMinutes
            .filter((each) => present.has(each))
            .slice(0, Math.max(0, plan.breakMin - taken)))
            clocked.delete(minute)
        plan.countsOn = own[0]?.day ?? plan.date
        plan.leftAt = own.at(-1)?.to
    }
    const counters = new Map<string, number>()
    const count = (key: string): number =>
        counters.set(key, (counters.get(key) ?? 0) + 1).get(key) ?? 0
    const minutes = [...clocked]
        .sort(([, a], [, b]) => (a < b ? -1 : Number(a > b)))
        .map(([minute, day]) => ({
            day,
            night: isNight(minute),
            overtime:
                count(day) > 480 ||
                count(`week ${startOfWeek(day, spell.weekStartDay)}`) > 2400,
        }))
    return { plans, minutes, workDays: new Set(sessions.map(({ day }) => day)) }
}
