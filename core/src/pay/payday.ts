import type { Store } from '../contract/stores'
import {
    addDays,
    addMonths,
    dayOf,
    lastDayOf,
    laterOf,
    monthOf,
    type Day,
    type Month,
} from '../time/seoul'

/** The payday of the next month; a short month pays on its last day. */
export function payDateFor(month: Month, payday: number): Day {
    const next = addMonths(month, 1)
    const [date, last] = [
        `${next}-${String(payday).padStart(2, '0')}`,
        lastDayOf(next),
    ]
    return date < last ? date : last
}

/** The month that an owner has come for: last month until its payday has passed, then this one. */
export function monthToPay(
    { payday, createdAt }: Pick<Store, 'payday' | 'createdAt'>,
    today: Day,
): Month {
    const before = addMonths(monthOf(today), -1)
    return monthOf(dayOf(createdAt)) <= before &&
        today <= payDateFor(before, payday)
        ? before
        : monthOf(today)
}

/** A correction is paid on its stub's date while that is still to come, and otherwise on the next payday. */
export function correctionPayDate(
    sentPayDate: Day,
    payday: number,
    today: Day,
): Day {
    if (sentPayDate >= today) return sentPayDate
    const thisMonth = payDateFor(addMonths(monthOf(today), -1), payday)
    return thisMonth >= today ? thisMonth : payDateFor(monthOf(today), payday)
}

/** Pay is due every month, so anything later is a mistyped year. */
export const latestPayDate = (month: Month, today: Day): Day =>
    lastDayOf(addMonths(monthOf(laterOf(lastDayOf(month), today)), 3))

/** Labor Standards Act, article 36. */
export const finalPayDeadline = (leftAt: Day): Day => addDays(leftAt, 14)
