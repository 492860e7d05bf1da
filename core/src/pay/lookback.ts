import type { Employment } from '../staff/employment'
import { spanOfDays, type DayRange, type Interval } from '../time/interval'
import { addDays, earlierOf, startOfWeek, type Instant } from '../time/seoul'
import type { PayFacts } from './facts'
import { USUAL_WEEKS } from './findings/paidHoliday'
import { isLabourDay, isPublicHoliday } from './holidays'
import type { Calendar, PayMonth } from './payMonth'

/** A session can start days before its work day, and a leaver's last seven days can reach into the week before. */
const MARGIN_DAYS = 7

/** The weeks that touch some days, whole. */
export const wholeWeeksOf = (
    { first, last }: DayRange,
    weekStartDay: number,
): DayRange => ({
    first: startOfWeek(first, weekStartDay),
    last: addDays(startOfWeek(last, weekStartDay), 6),
})

const withMargin = ({ first, last }: DayRange): Interval =>
    spanOfDays(addDays(first, -MARGIN_DAYS), addDays(last, MARGIN_DAYS))

type StoreFacts = Pick<PayFacts, 'weekStartDay' | 'sizes' | 'addedHolidays'>

/** The time that a month's pay reads: a paid holiday looks back to the weeks before its own. */
export function lookbackOf(
    { first, last, dates }: Calendar,
    { weekStartDay, sizes, addedHolidays }: StoreFacts,
): Interval {
    const wasEverFivePlus = sizes.some((size) => size.fivePlusStaff)
    const holiday = dates.find(
        (date) =>
            isLabourDay(date) ||
            (wasEverFivePlus && isPublicHoliday(date, addedHolidays)),
    )
    const earliest =
        holiday === undefined
            ? first
            : earlierOf(first, addDays(holiday, -7 * USUAL_WEEKS))
    return withMargin(wholeWeeksOf({ first: earliest, last }, weekStartDay))
}

/** A leaver's last month also reads their week of joining, however long ago that was. */
export function joiningSpanOf(
    { joinedAt, leftAt }: Employment,
    { first, last }: DayRange,
    weekStartDay: number,
): Interval | null {
    if (joinedAt === null || leftAt === null || leftAt < first || leftAt > last)
        return null
    return withMargin(
        wholeWeeksOf({ first: joinedAt, last: joinedAt }, weekStartDay),
    )
}

/** The facts that one month reads, to store with its stub. */
export function factsOfMonth({ facts, calendar }: PayMonth): PayFacts {
    const spans = [
        lookbackOf(calendar, facts),
        joiningSpanOf(facts, calendar, facts.weekStartDay),
    ]
    const isRead = ({ start }: { readonly start: Instant }): boolean =>
        spans.some((span) => span && span.start <= start && start < span.end)
    return {
        ...facts,
        shifts: facts.shifts.filter(isRead),
        sessions: facts.sessions.filter(isRead),
        released: facts.released.filter(isRead),
        answers: facts.answers.filter(isRead),
    }
}
