import { Choices } from '@staff/core/contract/payDraft'
import type { PayStub } from '@staff/core/contract/payroll'
import type { Db } from '../../db/database'
import type { PayStubRow } from '../../db/tables/payroll'
import { notFound } from '../../http/refusal'

/** A stub without its statement, which is large and read only one at a time. */
export type StubSummary = Omit<PayStubRow, 'statement'>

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
    'settledResult',
    ...DRAFTED_COLUMNS,
] as const

const ROWS_PER_STATEMENT = 100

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
    for (let index = 0; index < drafts.length; index += ROWS_PER_STATEMENT) {
        await db
            .insertInto('payStubs')
            .values(drafts.slice(index, index + ROWS_PER_STATEMENT))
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
