// Seoul has been UTC+9 with no daylight saving since 1988, so plain arithmetic
// is exact, and independent of the zone of the server or the phone.

/** Milliseconds since the Unix epoch. */
export type Instant = number
/** A Seoul date, `YYYY-MM-DD`. Sorts as text. */
export type Day = string & { readonly unit?: 'day' }
/** `YYYY-MM`. The `unit` exists only for the compiler, which then tells a month from a day. */
export type Month = string & { readonly unit?: 'month' }
/** A Seoul time of day, `HH:MM`. */
export type TimeOfDay = string

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR
export const SEOUL_OFFSET = 9 * HOUR

const MAX_REMEMBERED_DAYS = 10_000

/** Payroll converts the same few dates thousands of times a month. */
function remembered<From, To>(convert: (from: From) => To): (from: From) => To {
    const known = new Map<From, To>()
    return (from) => {
        let to = known.get(from)
        if (to === undefined) {
            if (known.size >= MAX_REMEMBERED_DAYS) known.clear()
            to = convert(from)
            known.set(from, to)
        }
        return to
    }
}

/** Whole Seoul days since 1970-01-01. */
const dayNumber = remembered((day: Day) => Date.parse(day) / DAY)

const dayNamed = remembered((number: number): Day =>
    new Date(number * DAY).toISOString().slice(0, 10),
)

export const dropSeconds = (instant: Instant): Instant =>
    Math.floor(instant / MINUTE) * MINUTE

export const dayOf = (instant: Instant): Day =>
    dayNamed(Math.floor((instant + SEOUL_OFFSET) / DAY))

export const timeOf = (instant: Instant): TimeOfDay =>
    new Date(instant + SEOUL_OFFSET).toISOString().slice(11, 16)

export const startOfDay = (day: Day): Instant =>
    dayNumber(day) * DAY - SEOUL_OFFSET

export const minutesIntoDay = (time: TimeOfDay): number =>
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))

export const instantAt = (day: Day, time: TimeOfDay): Instant =>
    startOfDay(day) + minutesIntoDay(time) * MINUTE

/** Reads Seoul wall time: `2027-03-08T09:00`, with or without seconds. */
export const fromWallTime = (text: string): Instant =>
    Date.parse(`${text}+09:00`)

export const addDays = (day: Day, count: number): Day =>
    dayNamed(dayNumber(day) + count)

export const daysBetween = (from: Day, to: Day): number =>
    dayNumber(to) - dayNumber(from)

/** 0 is Sunday. 1970-01-01 was a Thursday. */
export const weekdayOf = (day: Day): number => (dayNumber(day) + 4) % 7

export const startOfWeek = (day: Day, weekStartDay: number): Day =>
    addDays(day, -((weekdayOf(day) - weekStartDay + 7) % 7))

/** Both ends included. */
export function eachDay(from: Day, to: Day): Day[] {
    const days = []
    for (let day = dayNumber(from), last = dayNumber(to); day <= last; day++)
        days.push(dayNamed(day))
    return days
}

export const monthOf = (day: Day): Month => day.slice(0, 7)

export function addMonths(month: Month, count: number): Month {
    const year = Number(month.slice(0, 4))
    const index = Number(month.slice(5, 7)) - 1 + count
    return new Date(Date.UTC(year, index)).toISOString().slice(0, 7)
}

export const firstDayOf = (month: Month): Day => `${month}-01`

export const lastDayOf = (month: Month): Day =>
    addDays(firstDayOf(addMonths(month, 1)), -1)

/** The same day of another month. A day that it lacks becomes the first of the month after. */
export function sameDayIn(month: Month, day: Day): Day {
    const date = month + day.slice(7)
    return date <= lastDayOf(month) ? date : firstDayOf(addMonths(month, 1))
}

export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b)

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b)
