// The figures that change by decree. docs/deductions.md gives their sources, and says which are unconfirmed.
import type { RateName } from '../contract/rates'
import { FROM_THE_START, inForceOn } from '../time/dated'
import type { Day, Month } from '../time/seoul'

export interface Rate {
    readonly from: Day
    /** Won, a percentage, or for `careRatio` a factor. */
    readonly value: number
    /** The care ratio was published as a fraction until October 2026. */
    readonly per?: number
}

/** Each list is oldest first. */
export type Rates = Readonly<Record<RateName, readonly Rate[]>>

const yearly = (
    firstYear: number,
    values: readonly number[],
    month = '01',
): Rate[] =>
    values.map((value, index) => ({
        from: `${firstYear + index}-${month}-01`,
        value,
    }))

export const SHIPPED_RATES: Rates = {
    // Won an hour. Earlier years are not checked.
    minimumWage: [
        { from: FROM_THE_START, value: 0 },
        ...yearly(2024, [9860, 10_030, 10_320, 10_700]),
    ],
    // The employee's shares, in percent.
    pension: yearly(2024, [4.5, 4.5, 4.75, 5, 5.25, 5.5, 5.75, 6, 6.25, 6.5]),
    health: yearly(2024, [3.545, 3.545, 3.595, 3.595]),
    employment: yearly(2024, [0.9, 0.9, 0.9, 0.9]),
    // The limits of the pension's base.
    pensionFloor: yearly(2023, [370_000, 390_000, 400_000, 410_000], '07'),
    pensionCeiling: yearly(
        2023,
        [5_900_000, 6_170_000, 6_370_000, 6_590_000],
        '07',
    ),
    // The limits of the health premium.
    healthFloor: yearly(2024, [9890, 9890, 10_080]),
    healthCeiling: yearly(2024, [4_240_710, 4_504_170, 4_591_740]),
    careRatio: [
        { from: '2024-01-01', value: 0.9182, per: 7.09 },
        { from: '2025-01-01', value: 0.9182, per: 7.09 },
        { from: '2026-01-01', value: 0.9448, per: 7.19 },
        { from: '2026-11-01', value: 0.1314 },
        { from: '2027-01-01', value: 0.139 },
    ],
}

/** What the operator added takes the place of a shipped figure of the same date. */
export function withAddedRates(
    added: readonly (Rate & { readonly name: RateName })[],
): Rates {
    const rates = { ...SHIPPED_RATES }
    for (const { name, from, value } of added)
        rates[name] = [
            ...rates[name].filter((rate) => rate.from !== from),
            { from, value },
        ].sort((a, b) => (a.from < b.from ? -1 : 1))
    return rates
}

export const rateOn = (history: readonly Rate[], day: Day): Rate =>
    inForceOn(history, day) ?? { from: day, value: 0 }

const INSURANCE: readonly RateName[] = [
    'pension',
    'health',
    'careRatio',
    'employment',
]

/** Of the figures that are announced each year, those that a month's pay needs and its year lacks. */
export function missingRates(
    rates: Rates,
    month: Month,
    isItemised: boolean,
): RateName[] {
    const year = month.slice(0, 4)
    const newest = rates.minimumWage.at(-1)?.from ?? ''
    return [
        ...(newest < year ? (['minimumWage'] as const) : []),
        ...INSURANCE.filter(
            (name) =>
                isItemised &&
                !rates[name].some(({ from }) => from.startsWith(year)),
        ),
    ]
}
