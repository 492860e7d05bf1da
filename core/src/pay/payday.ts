import type { Store } from '../contract/stores'
import {
    addMonths,
    dayOf,
    lastDayOf,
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
