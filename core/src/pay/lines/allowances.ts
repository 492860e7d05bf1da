import type { Line } from '../../contract/payStatement'
import { groupBy } from '../../utils/lists'
import { lineOf, totalOf } from '../formula'
import { salaryParts } from '../parts'
import type { PayMonth } from '../payMonth'

/** A line for each allowance, by calendar days like the salary. */
export function allowances(month: PayMonth): Line[] {
    const held = new Set(month.paidDates.map(month.termsOn))
    const named = groupBy(
        [...held].flatMap((terms) => terms.allowances),
        ({ name, meal }) => `${String(meal)} ${name}`,
    )
    return [...named.values()].map((same) => ({
        ...lineOf(
            'allowance',
            salaryParts(month, month.paidDates, (terms) =>
                totalOf(terms.allowances.filter((each) => same.includes(each))),
            ),
        ),
        name: same[0]?.name,
        meal: same[0]?.meal,
    }))
}
