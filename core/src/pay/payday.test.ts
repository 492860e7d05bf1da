import { expect, test } from '@jest/globals'
import { fromWallTime } from '../time/seoul'
import { monthToPay, payDateFor } from './payday'

test.each([
    ['2027-03', 5, '2027-04-05'],
    ['2027-01', 31, '2027-02-28'],
    ['2027-12', 10, '2028-01-10'],
])('%s with payday %i is paid on %s', (month, payday, date) => {
    expect(payDateFor(month, payday)).toBe(date)
})

test('payroll opens on last month until its payday, unless the store is newer', () => {
    const store = { payday: 10, createdAt: fromWallTime('2027-03-08T08:00') }
    expect(
        ['2027-03-09', '2027-04-10', '2027-04-11'].map((today) =>
            monthToPay(store, today),
        ),
    ).toEqual(['2027-03', '2027-03', '2027-04'])
})
