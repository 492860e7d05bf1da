import { expect, test } from '@jest/globals'
import { Line } from '@staff/core/contract/payStatement'
import { translatorFor } from '@staff/core/i18n/translator'
import { amountIn } from '@staff/core/pay/calculate'
import { parse } from 'csv-parse/sync'
import { closeMonth } from '../../harness/closeMonth'
import { draftFor, workShifts } from '../../harness/payrollSetUp'
import { hire, openStore } from '../../harness/setUp'
import { testServer } from '../../test/testServer'

const t = translatorFor('en')

test('the ledger of a month and of a year equals the stubs in force, column by column', async () => {
    const server = await testServer('2027-04-02T12:00')
    const place = await openStore(await server.signIn('Owner'), {
        fivePlusStaff: true,
    })
    const { owner, storeId } = place
    const employee = await hire(place, await server.signIn('Sora'), {
        duties: 'Manager',
        payType: 'monthly',
        monthlySalary: 2_600_000,
        deductionType: 'itemised',
        allowances: [{ name: 'Meals', amount: 200_000, meal: true }],
    })
    const freelancer = await hire(place, await server.signIn('Jun'), {
        deductionType: 'withholding3_3',
    })
    for (const date of ['2027-02-16', '2027-03-16'])
        await workShifts(place, freelancer, [date], {
            start: '14:00',
            end: '23:30',
        })
    for (const month of ['2027-02', '2027-03'])
        await closeMonth(owner, storeId, month)
    const { id: stubId } = await owner.call('correctStub', {
        stubId: (await draftFor(place, freelancer, '2027-03')).id,
    })
    await owner.call('addStubLine', {
        stubId,
        name: 'Advance',
        amount: 20_000,
        type: 'advance',
    })
    await owner.call('sendStub', { stubId })

    const read = async (period: { month: string } | { year: number }) =>
        parse<Record<string, string>>(
            (await owner.call('payrollCsv', { storeId, ...period })).bytes,
            { columns: true, bom: true },
        )
    const year = await read({ year: 2027 })
    expect(year.slice(2)).toEqual(await read({ month: '2027-03' }))
    expect(year).toHaveLength(4)
    for (const row of year) {
        const worker = row.Name === 'Sora' ? employee : freelancer
        const { id } = await draftFor(place, worker, row.Month?.trim() ?? '')
        const { statement } = await owner.call('payStub', { stubId: id })
        const cells = [
            ...Line.shape.kind.options.map((kind) => [
                t(`pay.lines.${kind}`),
                amountIn(statement.lines, kind),
            ]),
            ...statement.deductionItems
                .filter(({ kind }) => kind !== 'withholding3_3')
                .map(({ kind, amount }) => [
                    t(`pay.deductions.${kind}`),
                    amount,
                ]),
            ['Gross', statement.gross],
            ['Deductions', statement.deductions],
            ['Net', statement.net],
            ['Pay date', statement.payDate],
            ['Minutes worked', statement.workedMin],
        ]
        expect(row).toMatchObject(
            Object.fromEntries(
                cells.map(([name, value]) => [String(name), String(value)]),
            ),
        )
    }
    expect(year.slice(2)).toMatchObject([
        {
            Duties: 'Manager',
            'Deduction type': 'Employee, itemised',
            'Taxable pay': '2600000',
            'Tax-free pay': '200000',
        },
        {
            'Deduction type': 'Business income, 3.3%',
            'Hours worked': '9.5',
            'Overtime hours': '1.5',
            'Night hours': '1.5',
            'Income tax': '3300',
            'Local income tax': '330',
            'Still to pay': '86370',
        },
    ])
})
