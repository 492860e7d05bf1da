import { expect, test } from '@jest/globals'
import { describeIssue } from '../i18n/problems'
import { translatorFor } from '../i18n/translator'
import { hasValidCheckDigit } from '../stores/bizRegNo'
import {
    BizRegNo,
    coordinate,
    DayField,
    InviteCode,
    nameField,
    orBlank,
    Phone,
    text,
    TimeField,
    wholeNumber,
} from './fields'

const wage = wholeNumber(1, 1_000_000)
const complaint = (typed: string) =>
    wage.safeParse(typed, {
        error: (issue) => describeIssue(issue, translatorFor('en')),
    }).error?.issues[0]?.message

test.each([
    10320,
    '10320',
    '10,320',
    '10320원',
    '₩ 10,320',
    '１０，３２０',
    ' 10320 ',
])('the amount %p is 10,320 won', (typed) => {
    expect(wage.parse(typed)).toBe(10320)
})

test.each([
    ['', 'Fill this in.'],
    ['10,32', 'Enter a number, such as 10,320.'],
    ['10.5', 'Enter a whole number.'],
    [
        '12.000',
        'A dot can mean thousands or decimals. Leave it out, or use a comma: 12,000.',
    ],
    ['-5', 'Enter 1 or more.'],
    ['2,000,000', 'Enter 1,000,000 or less.'],
])('the amount %p is refused with its cause', (typed, message) => {
    expect(complaint(typed)).toBe(message)
})

test.each([
    ['12 000', 12_000],
    ['1만원', 10_000],
    ['1.2만', 12_000],
    ['1만 5천원', 15_000],
    ['30분', 30],
    ['10일', 10],
])('the number %p is %p', (typed, value) => {
    expect(wage.parse(typed)).toBe(value)
})

test.each([
    ['9시 30분', '09:30'],
    ['9시 반', '09:30'],
    ['오후 6:00', '18:00'],
    ['오전 12:30', '00:30'],
    ['오후 12시', '12:00'],
    ['6 PM', '18:00'],
])('the time %p is %p', (typed, time) => {
    expect(TimeField.parse(typed)).toBe(time)
})

test('a date, a point, a link and a phone number are read as they are pasted', () => {
    expect(DayField.parse('2027.01.06(수)')).toBe('2027-01-06')
    expect(
        [coordinate(0, 90), coordinate(1, 180)].map((field) =>
            field.parse('37.5665, 126.978'),
        ),
    ).toEqual([37.5665, 126.978])
    expect(
        InviteCode.parse('Join us: https://staff.example/join/ABCDEF23'),
    ).toBe('ABCDEF23')
    expect(Phone.parse('\u202D010-1234-5678\u202C')).toBe('01012345678')
})

test.each(['\u200B', '\u3164\u3164', 'Mina\nKim'])(
    'the name %p is refused',
    (name) => {
        expect(nameField(40).safeParse(name).success).toBe(false)
    },
)

test('codes are read however they are grouped', () => {
    expect(BizRegNo.parse('123-45-67891')).toBe('1234567891')
    expect(InviteCode.parse(' abcd ｅｆ23')).toBe('ABCDEF23')
})

test('the check digit catches a mistyped registration number', () => {
    expect(
        ['1234567891', '1234567890', '0000000000'].map(hasValidCheckDigit),
    ).toEqual([true, false, false])
})

test('text is composed, and refused when it cannot be stored', () => {
    expect(text(2).parse(' 오픈 '.normalize('NFD'))).toBe('오픈')
    expect(text(9).safeParse('a\0b').success).toBe(false)
})

test('a blank optional field is null', () => {
    expect(
        [undefined, null, ' '].map((blank) => orBlank(wage).parse(blank)),
    ).toEqual([null, null, null])
})

test('dates and times are read as they are typed', () => {
    const days = [
        '2027-03-08',
        '2027. 3. 8.',
        '2027/3/08',
        '20270308',
        '2027년 3월 8일',
    ]
    expect(new Set(days.map((day) => DayField.parse(day)))).toEqual(
        new Set(['2027-03-08']),
    )
    expect(
        ['9', '12', '930', '1230', '9:30', '24:00'].map((time) =>
            TimeField.parse(time),
        ),
    ).toEqual(['09:00', '12:00', '09:30', '12:30', '09:30', '00:00'])
    expect(
        ['2027-02-30', '03/08/2027', '0027-03-08'].filter(
            (day) => DayField.safeParse(day).success,
        ),
    ).toEqual([])
    expect(
        ['25:00', '9:5', '9.5'].filter(
            (time) => TimeField.safeParse(time).success,
        ),
    ).toEqual([])
})
