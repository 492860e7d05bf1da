import { expect, test } from '@jest/globals'
import type { Blocker, Choices } from '../contract/payDraft'
import type { PayTerms } from '../contract/terms'
import { USUAL_WITHHOLDING } from '../staff/payTerms'
import { spanOn } from '../time/interval'
import { addDays, DAY, lastDayOf, startOfDay } from '../time/seoul'
import { blockersOf, questionsOf, type Circumstances } from './blockers'
import { draftOf, NO_CHOICES } from './draft'
import type { PayFacts } from './facts'
import { calendarOf, payMonthOf } from './payMonth'
import { SHIPPED_RATES } from './rates'

const slot = (date: string, end = '13:00') => ({
    date,
    breakMin: 0,
    ...spanOn(date, '09:00', end),
})
const shift = slot('2027-03-09')
const hourly: PayTerms = {
    from: '1990-01-01',
    payType: 'hourly',
    hourlyWage: 11_000,
    monthlySalary: null,
    deductionType: 'none',
    agreedWeek: null,
    allowances: [],
    withholding: USUAL_WITHHOLDING,
}

interface Case {
    month?: string
    facts?: Partial<PayFacts>
    choices?: Partial<Choices>
    circumstances?: Partial<Circumstances>
}

function blockers({
    month = '2027-03',
    facts,
    choices,
    circumstances,
}: Case): Blocker[] {
    const payMonth = payMonthOf(
        calendarOf(month),
        {
            joinedAt: '2027-01-01',
            leftAt: null,
            terms: [hourly],
            fixedWeekdays: [],
            graces: [],
            addedHolidays: [],
            sizes: [{ from: '1990-01-01', fivePlusStaff: true }],
            weekStartDay: 1,
            shifts: [],
            sessions: [],
            released: [],
            answers: [],
            ...facts,
        },
        SHIPPED_RATES,
    )
    const chosen = { ...NO_CHOICES, ...choices }
    const around = {
        now: startOfDay(lastDayOf(month)) + 9 * DAY,
        firstDayInApp: '2027-01-01',
        earlierStubOutOfDate: false,
        elsewhere: [],
        severanceDecided: false,
        unsettled: [],
        records: [],
        correctionRequests: [],
        ...circumstances,
    }
    const draft = draftOf(payMonth, {
        choices: chosen,
        payDate: addDays(lastDayOf(month), 10),
        keepsAdded: false,
    })
    return blockersOf(
        payMonth,
        draft,
        chosen,
        questionsOf(payMonth, around),
        around,
    )
}

const longDays = [slot('2027-03-09', '17:00'), slot('2027-03-10', '17:00')]

test.each<[Blocker, Case, Case]>([
    [
        'monthNotBegun',
        { circumstances: { now: startOfDay('2027-02-28') } },
        { circumstances: { now: startOfDay('2027-03-01') } },
    ],
    [
        'earlierStubOutOfDate',
        { circumstances: { earlierStubOutOfDate: true } },
        { circumstances: {} },
    ],
    [
        'missedShift',
        { facts: { shifts: [shift] } },
        {
            facts: {
                shifts: [shift],
                answers: [{ start: shift.start, answer: 'absent' }],
            },
        },
    ],
    [
        'leftEarly',
        { facts: { shifts: [shift], sessions: [slot(shift.date, '12:00')] } },
        { facts: { shifts: [shift], sessions: [slot(shift.date, '12:01')] } },
    ],
    [
        'emptyAgreedDay',
        {
            circumstances: { firstDayInApp: '2027-03-29' },
            facts: {
                terms: [
                    {
                        ...hourly,
                        agreedWeek: [
                            {
                                weekday: 2,
                                start: '09:00',
                                end: '13:00',
                                breakMin: 0,
                            },
                        ],
                    },
                ],
            },
        },
        { circumstances: { firstDayInApp: '2027-04-01' } },
    ],
    [
        'unansweredFinding',
        { facts: { sessions: longDays } },
        {
            choices: {
                answers: [
                    {
                        kind: 'weeklyHolidayShortfall',
                        amount: 35_200,
                        answer: 'dismissed',
                    },
                ],
            },
        },
    ],
    [
        'severance',
        { facts: { joinedAt: '2026-03-16', leftAt: '2027-03-15' } },
        { circumstances: { severanceDecided: true } },
    ],
    [
        'holidaysUnknown',
        { month: '2040-03' },
        { choices: { holidaysConfirmed: true } },
    ],
    [
        'ratesUnknown',
        {
            month: '2040-03',
            facts: { terms: [{ ...hourly, deductionType: 'itemised' }] },
            choices: { holidaysConfirmed: true },
        },
        { choices: { holidaysConfirmed: true, ratesConfirmed: true } },
    ],
    [
        'negativeNet',
        {
            choices: {
                ownLines: [
                    { key: '', name: 'Advance', amount: 1, type: 'advance' },
                ],
            },
        },
        { facts: { sessions: [shift] } },
    ],
])('%s holds a draft up until it is settled', (blocker, held, settling) => {
    expect(blockers(held)).toEqual([blocker])
    expect(blockers({ ...held, ...settling })).toEqual([])
})
