// The monthly withholding table (근로소득 간이세액표): annex 2 of the Income Tax Act's Enforcement Decree,
// from the National Tax Service's workbook of 2024. A row is its lowest pay, in thousands of won,
// and the tax for 1 to 11 dependants. The last row is exactly 10 million.
import { FROM_THE_START, inForceOn } from '../../time/dated'
import type { Day } from '../../time/seoul'
import table from './withholdingTable.json'

const MOST_DEPENDANTS = 11

/** Above the table: a fixed sum, and a share of the excess in hundredths of a percent. */
const STEPS = [
    { over: 10_000_000, sum: 25_000, share: 3430 },
    { over: 14_000_000, sum: 1_397_000, share: 3724 },
    { over: 28_000_000, sum: 6_610_600, share: 3920 },
    { over: 30_000_000, sum: 7_394_600, share: 4000 },
    { over: 45_000_000, sum: 13_394_600, share: 4200 },
    { over: 87_000_000, sum: 31_034_600, share: 4500 },
]

/** By pay date: for one child, for two, and for each further one. */
const FOR_CHILDREN = [
    { from: FROM_THE_START, one: 12_500, two: 29_160, further: 25_000 },
    { from: '2026-03-01', one: 20_830, two: 45_830, further: 33_330 },
]

/** Above 10 million it can have a fraction, of four decimals at most. */
export function tableTax(taxable: number, dependants: number): number {
    const row = table.findLast(([from = 0]) => from * 1000 <= taxable) ?? []
    const column = (count: number): number => row[count] ?? 0
    const listed =
        dependants <= MOST_DEPENDANTS
            ? column(dependants)
            : column(MOST_DEPENDANTS) -
              (dependants - MOST_DEPENDANTS) *
                  (column(MOST_DEPENDANTS - 1) - column(MOST_DEPENDANTS))
    const step = STEPS.findLast(({ over }) => over < taxable)
    return Math.max(
        0,
        listed +
            (step
                ? step.sum + ((taxable - step.over) * step.share) / 10_000
                : 0),
    )
}

export function creditForChildren(children: number, payDate: Day): number {
    const credit = inForceOn(FOR_CHILDREN, payDate)
    if (!credit || children === 0) return 0
    return children === 1
        ? credit.one
        : credit.two + (children - 2) * credit.further
}
