import {
    addDays,
    addMonths,
    firstDayOf,
    lastDayOf,
    monthOf,
    startOfWeek,
    type Day,
} from '@staff/core/time/seoul'
import { useState } from 'react'
import { useToday } from './useNow'

export type PeriodUnit = 'day' | 'week' | 'month'

export interface Period {
    readonly unit: PeriodUnit
    readonly first: Day
    readonly last: Day
    readonly isCurrent: boolean
    readonly step: (count: number) => void
    /** Shows the period that holds a day; null follows today. */
    readonly show: (day: Day | null) => void
}

function bounds(unit: PeriodUnit, day: Day, weekStartDay: number): [Day, Day] {
    if (unit === 'day') return [day, day]
    if (unit === 'month')
        return [firstDayOf(monthOf(day)), lastDayOf(monthOf(day))]
    const first = startOfWeek(day, weekStartDay)
    return [first, addDays(first, 6)]
}

/** The day, week or month on show. It is that of `openAt` until the user turns to another. */
export function usePeriod(
    unit: PeriodUnit,
    { weekStartDay = 1, openAt }: { weekStartDay?: number; openAt?: Day } = {},
): Period {
    const today = useToday()
    const [chosen, show] = useState<Day | null>()
    const day = (chosen === undefined ? openAt : chosen) ?? today
    const [first, last] = bounds(unit, day, weekStartDay)

    return {
        unit,
        first,
        last,
        isCurrent: first <= today && today <= last,
        show,
        step: (count) => {
            const days = unit === 'week' ? 7 * count : count
            show(
                unit === 'month'
                    ? firstDayOf(addMonths(monthOf(first), count))
                    : addDays(first, days),
            )
        },
    }
}
