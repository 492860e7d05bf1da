import * as official from '@hyunbinseo/holidays-kr/all'
import type { Day, Month } from '../time/seoul'

const years: Readonly<Record<string, object>> = official

export const officialHolidays: readonly Day[] = Object.values(years).flatMap(
    (year) => Object.keys(year),
)

/** The official calendar comes out a year ahead, so later years have none yet. */
export const hasHolidayData = (month: Month): boolean =>
    `y${month.slice(0, 4)}` in years
