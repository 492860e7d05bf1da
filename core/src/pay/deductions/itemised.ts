// Insurance follows the month worked, and tax the pay date.
import type { Deduction } from '../../contract/payStatement'
import type { RateName } from '../../contract/rates'
import type { Withholding } from '../../contract/terms'
import type { Day } from '../../time/seoul'
import { rateOn, type Rates } from '../rates'
import { creditForChildren, tableTax } from './incomeTax'

/** Smaller amounts of tax are not withheld. */
const LEAST_TAX = 1000

export interface Liability {
    readonly taxable: number
    readonly withholding: Withholding
    readonly rates: Rates
    readonly firstDay: Day
    readonly isEmployedOnFirst: boolean
    readonly payDate: Day
}

type Item = Pick<Deduction, 'formula' | 'amount'>

const millionths = (value: number): bigint =>
    BigInt(Math.round(value * 1_000_000))

/** `base` × `times` ÷ `per`, exactly, then rounded down to 10 won. */
const cut = (base: number, times: number, per: number): number =>
    Number(
        (millionths(base) * millionths(times)) /
            (millionths(per) * millionths(10)),
    ) * 10

const share = (
    base: number,
    times: number,
    per: number,
    limit?: 'base' | 'result',
): Item => ({
    formula: { type: 'share', base, times, per, limit },
    amount: cut(base, times, per),
})

const figure = ({ rates, firstDay }: Liability, name: RateName): number =>
    rateOn(rates[name], firstDay).value

const within = (value: number, floor: number, ceiling: number): number =>
    Math.min(Math.max(value, floor), ceiling)

/** Pension and health are due only from someone employed on the month's first day, on a base above 0. */
function premium(liability: Liability, onBase: (base: number) => Item): Item {
    const base = liability.withholding.reportedPay ?? liability.taxable
    if (!liability.isEmployedOnFirst)
        return { formula: { type: 'notEmployedOnFirst' }, amount: 0 }
    return base > 0 ? onBase(base) : { formula: { type: 'noPay' }, amount: 0 }
}

const pension = (liability: Liability): Item =>
    premium(liability, (pay) => {
        const rounded = pay - (pay % 1000)
        const base = within(
            rounded,
            figure(liability, 'pensionFloor'),
            figure(liability, 'pensionCeiling'),
        )
        return share(
            base,
            figure(liability, 'pension'),
            100,
            base === rounded ? undefined : 'base',
        )
    })

const health = (liability: Liability): Item =>
    premium(liability, (base) => {
        const rate = figure(liability, 'health')
        const plain = share(base, rate, 100)
        const amount = within(
            plain.amount,
            figure(liability, 'healthFloor'),
            figure(liability, 'healthCeiling'),
        )
        return amount === plain.amount
            ? plain
            : { ...share(base, rate, 100, 'result'), amount }
    })

function incomeTax({ taxable, withholding, payDate }: Liability): Item {
    const { dependants, children, taxPercent: percent } = withholding
    const tax = tableTax(taxable, dependants)
    const forChildren = creditForChildren(children, payDate)
    const amount = cut(Math.max(0, tax - forChildren), percent, 100)
    return {
        formula: {
            type: 'table',
            taxable,
            dependants,
            tax,
            forChildren,
            percent,
        },
        amount: amount < LEAST_TAX ? 0 : amount,
    }
}

/** An item that was billed takes the place of its calculation, and what depends on it follows the bill. */
export function itemisedDeductions(
    liability: Liability,
    billed: readonly Deduction[],
): Deduction[] {
    const { withholding, taxable, rates, firstDay } = liability
    const items: Deduction[] = []

    function add(kind: Deduction['kind'], calculated: Item | false): number {
        const bill = billed.find((item) => item.kind === kind)
        const item: Item | false = bill
            ? { ...bill, formula: { type: 'billed' } }
            : calculated
        if (item) items.push({ kind, ...item })
        return item ? item.amount : 0
    }

    add('pension', withholding.pension && pension(liability))
    const healthPremium = add('health', withholding.health && health(liability))
    const care = rateOn(rates.careRatio, firstDay)
    add(
        'longTermCare',
        healthPremium > 0 && share(healthPremium, care.value, care.per ?? 1),
    )
    add(
        'employment',
        withholding.employment &&
            share(taxable, figure(liability, 'employment'), 100),
    )
    const tax = add('incomeTax', withholding.incomeTax && incomeTax(liability))
    add('localIncomeTax', tax > 0 && share(tax, 10, 100))
    add('other', false)
    return items
}
