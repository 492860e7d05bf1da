import { expect, test } from '@jest/globals'
import type { PayTerms } from '../contract/terms'
import { USUAL_WITHHOLDING } from '../staff/payTerms'
import { hasYearOfService, severanceOf } from './severance'

const terms = {
    from: '1990-01-01',
    payType: 'hourly',
    hourlyWage: 10_000,
    monthlySalary: null,
    deductionType: 'none',
    agreedWeek: null,
    allowances: [],
    withholding: USUAL_WITHHOLDING,
} satisfies PayTerms

// The sources are in docs/deductions.md.
test.each([
    [
        '2014-10-02',
        '2017-09-15',
        7_080_000,
        4_000_000,
        300_000,
        2400,
        88_641.31,
        7_868_434,
    ],
    [
        '2019-01-01',
        '2023-02-28',
        6_270_000,
        null,
        null,
        2400,
        69_666.67,
        9_994_521,
    ],
    [
        '2022-09-16',
        '2024-09-15',
        1_000_000,
        null,
        null,
        300,
        10_869.57,
        653_068,
    ],
])(
    'the published example from %s to %s',
    (
        ...[
            joinedAt,
            leftAt,
            wages,
            bonuses,
            leavePay,
            minutes,
            averageDailyWage,
            amount,
        ]
    ) => {
        expect(
            severanceOf({
                joinedAt,
                leftAt,
                wages,
                bonuses,
                leavePay,
                terms,
                usualWeek: { minutes, weeks: 1 },
            }),
        ).toMatchObject({ averageDailyWage, amount })
    },
)

test('a year of service ends on the day before the anniversary', () => {
    expect(
        ['2027-03-30', '2027-03-31'].map((leftAt) =>
            hasYearOfService({ joinedAt: '2026-04-01', leftAt }),
        ),
    ).toEqual([false, true])
})
