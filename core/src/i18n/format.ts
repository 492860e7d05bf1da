// By hand, because Intl is slow here and differs between Hermes and V8.
import type { Interval } from '../time/interval'
import {
    addDays,
    dayOf,
    timeOf,
    weekdayOf,
    type Day,
    type Instant,
    type Month,
} from '../time/seoul'
import type { Language } from './language'

const WEEKDAYS = {
    ko: ['일', '월', '화', '수', '목', '금', '토'],
    en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
}
const MONTHS = [
    'Jan',
    'Feb',
    'Mar',
    'Apr',
    'May',
    'Jun',
    'Jul',
    'Aug',
    'Sep',
    'Oct',
    'Nov',
    'Dec',
]

/** Locale files can use those that take one value: `{{net, won}}`, `{{date, day}}`. */
export interface Formats {
    /** 1,234.5 */
    readonly number: (value: number) => string
    /** ₩10,320 */
    readonly won: (amount: number) => string
    /** 7h 30m */
    readonly minutes: (minutes: number) => string
    /** Mon; 0 is Sunday */
    readonly weekday: (weekday: number) => string
    /** Mar 8 */
    readonly shortDay: (day: Day) => string
    /** Mon, Mar 8 */
    readonly day: (day: Day) => string
    /** Mar 8, 2027 */
    readonly fullDay: (day: Day) => string
    /** Mar 8 – Mar 14 */
    readonly week: (firstDay: Day) => string
    /** Mar 2027 */
    readonly month: (month: Month) => string
    /** 09:00 */
    readonly time: (instant: Instant) => string
    /** Mar 8 09:00 */
    readonly moment: (instant: Instant) => string
    /** 09:00–14:00 */
    readonly span: (span: Interval) => string
}

const grouping = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 })
const number = (value: number): string => grouping.format(value)

function createFormats(language: Language): Formats {
    const say = (ko: string, en: string): string =>
        language === 'ko' ? ko : en
    const weekday = (index: number): string => WEEKDAYS[language][index] ?? ''
    const monthName = (date: string): string => {
        const month = Number(date.slice(5, 7))
        return say(`${month}월`, MONTHS[month - 1] ?? '')
    }
    const shortDay = (day: Day): string =>
        `${monthName(day)} ${Number(day.slice(8))}${say('일', '')}`
    const sign = (value: number): string => (value < 0 ? '−' : '')

    return {
        number,
        weekday,
        shortDay,
        won: (amount) => {
            const digits = number(Math.abs(amount))
            return sign(amount) + say(`${digits}원`, `₩${digits}`)
        },
        minutes: (total) => {
            const size = Math.abs(total)
            const hours = number(Math.floor(size / 60)) + say('시간', 'h')
            const minutes = number(size % 60) + say('분', 'm')
            if (size < 60) return sign(total) + minutes
            return (
                sign(total) + (size % 60 === 0 ? hours : `${hours} ${minutes}`)
            )
        },
        day: (day) => {
            const name = weekday(weekdayOf(day))
            return say(
                `${shortDay(day)} (${name})`,
                `${name}, ${shortDay(day)}`,
            )
        },
        fullDay: (day) => {
            const year = day.slice(0, 4)
            return say(
                `${year}년 ${shortDay(day)}`,
                `${shortDay(day)}, ${year}`,
            )
        },
        week: (first) => `${shortDay(first)} – ${shortDay(addDays(first, 6))}`,
        month: (month) => {
            const year = month.slice(0, 4)
            return say(
                `${year}년 ${monthName(month)}`,
                `${monthName(month)} ${year}`,
            )
        },
        time: timeOf,
        moment: (instant) => `${shortDay(dayOf(instant))} ${timeOf(instant)}`,
        span: ({ start, end }) => `${timeOf(start)}–${timeOf(end)}`,
    }
}

export const formats: Record<Language, Formats> = {
    ko: createFormats('ko'),
    en: createFormats('en'),
}
