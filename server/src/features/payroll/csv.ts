import type { ListedStub, payrollRoutes } from '@staff/core/contract/payroll'
import { BaseLineKind } from '@staff/core/contract/payStatement'
import { translatorFor } from '@staff/core/i18n/translator'
import { sumOf } from '@staff/core/utils/lists'
import type { Handler } from '../../http/context'
import { csvFile } from '../../http/csvFile'
import { isOwed, loadPayrollMonth } from './payrollMonth'
import { newestOf } from './stubStatus'

const BEFORE_LINES = [
    'month',
    'store',
    'staffNumber',
    'name',
    'state',
    'payDate',
    'workedMin',
] as const
const AFTER_LINES = [
    'otherPay',
    'gross',
    'deductions',
    'net',
    'earlierNet',
    'difference',
] as const

function stateOf({
    state,
    outOfDateBy,
}: ListedStub): 'draft' | 'sent' | 'outOfDate' {
    return outOfDateBy === null ? state : 'outOfDate'
}

export const payrollCsv: Handler<typeof payrollRoutes.payrollCsv> = async (
    selection,
    context,
) => {
    const t = translatorFor(context.language)
    const rows = (await loadPayrollMonth(context, selection))
        .filter(isOwed)
        .map((memberMonth) => {
            const stub = newestOf(memberMonth).listed
            return {
                ...stub,
                store: memberMonth.store.name,
                staffNumber: memberMonth.member.staffNumber,
                state: t(`payroll.csv.states.${stateOf(stub)}`),
                otherPay:
                    stub.gross -
                    sumOf(BaseLineKind.options, (kind) => stub[kind]),
                difference:
                    stub.earlierNet === null
                        ? null
                        : stub.net - stub.earlierNet,
            }
        })
    const columns = [
        ...BEFORE_LINES.map((key) => ({
            key,
            header: t(`payroll.csv.${key}`),
        })),
        ...BaseLineKind.options.map((key) => ({
            key,
            header: t(`pay.lines.${key}`),
        })),
        ...AFTER_LINES.map((key) => ({
            key,
            header: t(`payroll.csv.${key}`),
        })),
    ]
    return csvFile(
        `${t('payroll.csv.fileName')}_${selection.month}`,
        columns,
        rows,
    )
}
