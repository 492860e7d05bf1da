// The hours that a contract names.
import type { AgreedDay, PayTerms } from '../contract/terms'
import { inForceOn } from '../time/dated'
import { minutesIntoDay, weekdayOf, type Day } from '../time/seoul'
import { slotOn, type Slot } from '../time/shiftTimes'
import { sumOf } from '../utils/lists'
import { isEmployedOn, type Employment } from './employment'

export const FULL_DAY_MIN = 480
export const FULL_WEEK_MIN = 2400
/** A week of 15 hours earns paid holidays. */
export const QUALIFYING_WEEK_MIN = 900
/** A paid day is a fifth of the week. */
export const DAYS_IN_PAID_WEEK = 5

/** The paid hours in a full-timer's month, weekly holidays included. */
const FULL_MONTH_HOURS = 209

type Terms = Pick<PayTerms, 'agreedWeek'>

export const hasAgreedWeek = ({ agreedWeek }: Terms): boolean =>
    agreedWeek !== null && agreedWeek.length > 0

export const agreedDayMinutes = ({ start, end, breakMin }: AgreedDay): number =>
    ((minutesIntoDay(end) - minutesIntoDay(start) + 1439) % 1440) + 1 - breakMin

export const uncappedWeekMinutes = ({ agreedWeek }: Terms): number =>
    sumOf(agreedWeek ?? [], agreedDayMinutes)

/** The law counts 8 hours a day and 40 a week at most. */
export const cappedMinutes = (days: readonly number[]): number =>
    Math.min(
        FULL_WEEK_MIN,
        sumOf(days, (minutes) => Math.min(minutes, FULL_DAY_MIN)),
    )

export const agreedWeekMinutes = ({ agreedWeek }: Terms): number =>
    cappedMinutes(agreedWeek?.map(agreedDayMinutes) ?? [])

/** The hours that a salary pays for in a month of 365 ÷ 84 weeks. */
export function salaryHours(terms: Terms): number {
    if (!hasAgreedWeek(terms)) return FULL_MONTH_HOURS
    const capped = agreedWeekMinutes(terms)
    const fifths =
        uncappedWeekMinutes(terms) * DAYS_IN_PAID_WEEK +
        (capped >= QUALIFYING_WEEK_MIN ? capped : 0)
    return Math.max(
        1,
        Math.round((fifths * 365) / (DAYS_IN_PAID_WEEK * 60 * 84)),
    )
}

export function agreedDayOn(
    { agreedWeek }: Terms,
    date: Day,
): AgreedDay | undefined {
    if (!agreedWeek?.length) return undefined
    const weekday = weekdayOf(date)
    return agreedWeek.find((day) => day.weekday === weekday)
}

export interface Contract extends Employment {
    /** Oldest first. */
    readonly terms: readonly PayTerms[]
}

/** The times agreed for a date within the employment. */
export function agreedSlotOn(contract: Contract, date: Day): Slot | undefined {
    const terms = inForceOn(contract.terms, date)
    const day = terms && agreedDayOn(terms, date)
    return day && isEmployedOn(contract, date) ? slotOn(date, day) : undefined
}

/** They follow from the agreed week, where there is one. */
export const workdaysOf = (
    terms: Terms | undefined,
    fixedWeekdays: readonly number[],
): number[] =>
    terms?.agreedWeek?.length
        ? terms.agreedWeek.map(({ weekday }) => weekday).sort((a, b) => a - b)
        : [...fixedWeekdays]
