// The wage ledger (임금대장) that the Labor Standards Act has a store keep: one row for each stub.
import {
    BaseLineKind,
    Deduction,
    Line,
    type LedgerFacts,
    type Statement,
} from '../contract/payStatement'
import type { SharedWords } from '../i18n/locales'
import type { Translate } from '../i18n/translator'
import type { Employment } from '../staff/employment'
import { sumOf } from '../utils/lists'
import { amountIn } from './calculate'
import { businessIncomeTax } from './deductions/flat'
import { totalOf } from './formula'
import { stillToPay } from './paidSoFar'

export interface LedgerEntry {
    readonly statement: Statement
    readonly facts: LedgerFacts
    readonly state: 'draft' | 'sent' | 'outOfDate'
    readonly member: Employment & { readonly duties: string | null }
}

type Cell = string | number | null

export interface LedgerColumn {
    readonly header: string
    readonly valueOf: (entry: LedgerEntry) => Cell
}

type CsvWord = Exclude<
    keyof SharedWords['payroll']['csv'],
    'fileName' | 'states' | 'payTypes' | 'deductionTypes'
>

const hours = (minutes: number): number =>
    Math.round((100 * minutes) / 60) / 100

/** The 3.3% goes under income tax and local income tax, as the stub prints it. */
function deducted(
    { deductionItems, gross }: Statement,
    kind: Deduction['kind'],
): number {
    const business = deductionItems.find(
        (item) => item.kind === 'withholding3_3',
    )
    const tax = businessIncomeTax(gross)
    if (business && kind === 'incomeTax') return tax
    if (business && kind === 'localIncomeTax') return business.amount - tax
    return totalOf(deductionItems.filter((item) => item.kind === kind))
}

const toPay = ({ net, earlier, paidSoFar }: Statement): number | null =>
    earlier && stillToPay({ net, paidSoFar: paidSoFar ?? earlier.net })

const isBase = (kind: Line['kind']): boolean =>
    BaseLineKind.safeParse(kind).success

export function ledgerColumns(t: Translate): LedgerColumn[] {
    const column = (
        word: CsvWord,
        valueOf: LedgerColumn['valueOf'],
    ): LedgerColumn => ({ header: t(`payroll.csv.${word}`), valueOf })
    const printed = (
        word: CsvWord,
        valueOf: (statement: Statement) => Cell,
    ): LedgerColumn => column(word, ({ statement }) => valueOf(statement))
    const line = (kind: Line['kind']): LedgerColumn => ({
        header: t(`pay.lines.${kind}`),
        valueOf: ({ statement }) => amountIn(statement.lines, kind),
    })
    const otherLines = Line.shape.kind.options.filter((kind) => !isBase(kind))
    return [
        printed('month', ({ month }) => month),
        printed('store', ({ store }) => store.name),
        printed('staffNumber', ({ worker }) => worker.staffNumber),
        printed('name', ({ worker }) => worker.name),
        column('state', ({ state }) => t(`payroll.csv.states.${state}`)),
        printed('payDate', ({ payDate }) => payDate),
        printed('workedMin', ({ workedMin }) => workedMin),
        ...BaseLineKind.options.map(line),
        printed('otherPay', ({ lines }) =>
            sumOf(otherLines, (kind) => amountIn(lines, kind)),
        ),
        printed('gross', ({ gross }) => gross),
        printed('deductions', ({ deductions }) => deductions),
        printed('net', ({ net }) => net),
        printed('earlierNet', ({ earlier }) => earlier?.net ?? null),
        printed(
            'difference',
            ({ earlier, net }) => earlier && net - earlier.net,
        ),
        column('duties', ({ member }) => member.duties),
        column('joinedAt', ({ member }) => member.joinedAt),
        column('leftAt', ({ member }) => member.leftAt),
        column('payType', ({ facts }) =>
            t(`payroll.csv.payTypes.${facts.payType}`),
        ),
        column('wage', ({ facts }) => facts.wage),
        column('deductionType', ({ facts }) =>
            t(`payroll.csv.deductionTypes.${facts.deductionType}`),
        ),
        printed(
            'workedDays',
            ({ sessions }) => new Set(sessions.map(({ day }) => day)).size,
        ),
        printed('workedHours', ({ workedMin }) => hours(workedMin)),
        column('overtimeHours', ({ facts }) => hours(facts.overtimeMin)),
        column('nightHours', ({ facts }) => hours(facts.nightMin)),
        column('holidayHours', ({ facts }) => hours(facts.holidayMin)),
        ...otherLines.map(line),
        ...Deduction.shape.kind.options
            .filter((kind) => kind !== 'withholding3_3')
            .map((kind): LedgerColumn => ({
                header: t(`pay.deductions.${kind}`),
                valueOf: ({ statement }) => deducted(statement, kind),
            })),
        printed('taxable', ({ gross, taxFree = 0 }) => gross - taxFree),
        printed('taxFree', ({ taxFree = 0 }) => taxFree),
        printed(
            'paidSoFar',
            ({ earlier, paidSoFar }) => earlier && (paidSoFar ?? earlier.net),
        ),
        printed('stillToPay', toPay),
    ]
}
