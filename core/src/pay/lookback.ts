import type { DayRange } from '../time/interval'
import { addDays, startOfWeek } from '../time/seoul'
import { isLabourDay, USUAL_WEEKS } from './findings/paidHoliday'
import type { Calendar, Conditions } from './payMonth'

/** The weeks that touch some days, whole. A month's five lines read nothing else. */
export const wholeWeeksOf = (
    { first, last }: DayRange,
    weekStartDay: number,
): DayRange => ({
    first: startOfWeek(first, weekStartDay),
    last: addDays(startOfWeek(last, weekStartDay), 6),
})

/** The days that the findings of these months read: a paid holiday looks back to the weeks before its own. */
export function lookbackOf(
    calendars: readonly Calendar[],
    weekStartDay: number,
    { holidays, sizes }: Pick<Conditions, 'holidays' | 'sizes'>,
): DayRange {
    const dates = calendars.flatMap((calendar) => calendar.dates)
    const wasEverFivePlus = sizes.some((size) => size.fivePlusStaff)
    const holiday = dates.find(
        (date) => isLabourDay(date) || (wasEverFivePlus && holidays.has(date)),
    )
    const read =
        holiday === undefined
            ? dates
            : [addDays(holiday, -7 * USUAL_WEEKS), ...dates]
    return wholeWeeksOf(
        {
            first: read.reduce((a, b) => (a < b ? a : b), '9999'),
            last: read.reduce((a, b) => (a > b ? a : b), ''),
        },
        weekStartDay,
    )
}
