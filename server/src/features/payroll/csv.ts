import type { payrollRoutes } from '@staff/core/contract/payroll'
import { translatorFor } from '@staff/core/i18n/translator'
import { ledgerFactsOf } from '@staff/core/pay/statement'
import { ledgerColumns, type LedgerEntry } from '@staff/core/pay/wageLedger'
import type { Db } from '../../db/database'
import type { Handler } from '../../http/context'
import { csvFile } from '../../http/csvFile'
import { isOwed, readPayrollInSteps, type MemberMonth } from './payrollMonth'
import { frozenStatement } from './stubRows'
import { draftStatement, liveDraftOf } from './stubStatus'

/** The stub in force or, until one is sent, the draft. */
async function entryOf(db: Db, memberMonth: MemberMonth): Promise<LedgerEntry> {
    const { member, month, sent, drift } = memberMonth
    const stub = sent.at(-1)
    const row =
        stub &&
        (await db
            .selectFrom('payStubs')
            .select('statement')
            .where('id', '=', stub.id)
            .executeTakeFirst())
    const statement = row?.statement
        ? frozenStatement(row.statement)
        : draftStatement(liveDraftOf(memberMonth))
    const sentState = drift ? 'outOfDate' : 'sent'
    // A statement of format 1 does not hold these.
    return {
        member,
        statement,
        facts: statement.ledger ?? ledgerFactsOf(month),
        state: stub ? sentState : 'draft',
    }
}

export const payrollCsv: Handler<typeof payrollRoutes.payrollCsv> = async (
    { storeId, month, year },
    context,
) => {
    const { db, language } = context
    const t = translatorFor(language)
    const columns = ledgerColumns(t)
    const sentMonths = db
        .selectFrom('payStubs')
        .select('month')
        .distinct()
        .where('storeId', '=', storeId)
        .where('month', '>=', `${year ?? 0}-01`)
        .where('month', '<=', `${year ?? 0}-12`)
        .where('sentAt', 'is not', null)
        .orderBy('month')
    const rows = []
    for (const selection of month ? [{ month }] : await sentMonths.execute())
        rows.push(
            ...(await readPayrollInSteps(
                context,
                { storeId, ...selection },
                async (memberMonths) => {
                    const cells = []
                    for (const memberMonth of memberMonths.filter((each) =>
                        month ? isOwed(each) : each.sent.length > 0,
                    )) {
                        const entry = await entryOf(db, memberMonth)
                        cells.push(columns.map(({ valueOf }) => valueOf(entry)))
                    }
                    return cells
                },
            )),
        )
    return csvFile(
        `${t('payroll.csv.fileName')}_${month ?? String(year)}`,
        columns.map(({ header }) => header),
        rows,
        (cells) => cells,
    )
}
