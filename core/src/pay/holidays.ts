import * as official from '@hyunbinseo/holidays-kr/all'
import type { Day, Month } from '../time/seoul'

const years: Readonly<Record<string, object>> = official

const officialHolidays: ReadonlySet<Day> = new Set(
    Object.values(years).flatMap((year) => Object.keys(year)),
)

export const isPublicHoliday = (day: Day, added: readonly Day[]): boolean =>
    officialHolidays.has(day) || added.includes(day)

export const isLabourDay = (day: Day): boolean => day.endsWith('-05-01')

/** The official calendar comes out a year ahead, so later years have none yet. */
export const hasHolidayData = (month: Month): boolean =>
    `y${month.slice(0, 4)}` in years
