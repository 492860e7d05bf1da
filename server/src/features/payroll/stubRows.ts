import { Choices } from '@staff/core/contract/payDraft'
import type { PayStub } from '@staff/core/contract/payStub'
import { Statement } from '@staff/core/contract/payStatement'
import { inChunks } from '@staff/core/utils/lists'
import type { Db } from '../../db/database'
import type { PayStubRow } from '../../db/tables/payroll'
import { ROWS_PER_STATEMENT } from '../../db/values'
import { notFound } from '../../http/refusal'

/** A stub without its statement and its facts, which are large. */
export type StubSummary = Omit<PayStubRow, 'statement' | 'facts'>

const DRAFTED_COLUMNS = [
    'payDate',
    'workedMin',
    'basePay',
    'weeklyHolidayPay',
    'overtimePay',
    'nightPay',
    'holidayPay',
    'gross',
    'deductions',
    'net',
    'paidSoFar',
    'choices',
    'result',
] as const

export const SUMMARY_COLUMNS = [
    'id',
    'storeId',
    'membershipId',
    'month',
    'sentAt',
    'supersededAt',
    'earlierNet',
    'settled',
    ...DRAFTED_COLUMNS,
] as const

export const frozenStatement = (json: string): Statement =>
    Statement.parse(JSON.parse(json))

export const choicesOf = (summary: StubSummary): Choices =>
    Choices.parse(JSON.parse(summary.choices))

export const presentStub = (summary: StubSummary): PayStub => ({
    ...summary,
    state: summary.sentAt === null ? 'draft' : 'sent',
})

export async function stubById(db: Db, id: string): Promise<PayStubRow> {
    const row = await db
        .selectFrom('payStubs')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst()
    if (!row) throw notFound()
    return row
}

export const differs = (
    stored: StubSummary | undefined,
    drafted: StubSummary,
): boolean =>
    DRAFTED_COLUMNS.some((column) => stored?.[column] !== drafted[column])

export async function storeDrafts(
    db: Db,
    drafts: readonly StubSummary[],
): Promise<void> {
    for (const some of inChunks(drafts, ROWS_PER_STATEMENT)) {
        await db
            .insertInto('payStubs')
            .values(some)
            .onConflict((conflict) =>
                conflict
                    .column('id')
                    .doUpdateSet((row) =>
                        Object.fromEntries(
                            DRAFTED_COLUMNS.map((column) => [
                                column,
                                row.ref(`excluded.${column}`),
                            ]),
                        ),
                    )
                    .where('payStubs.sentAt', 'is', null),
            )
            .execute()
    }
}

export const dropDraft = (db: Db, id: string): Promise<unknown> =>
    db
        .deleteFrom('payStubs')
        .where('id', '=', id)
        .where('sentAt', 'is', null)
        .execute()
