import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { spanOn } from './interval'
import * as seoul from './seoul'

test('dates, times and weekdays agree with the Asia/Seoul zone data', () => {
    const zone = { timeZone: 'Asia/Seoul' }
    const wall = new Intl.DateTimeFormat('sv', {
        ...zone,
        dateStyle: 'short',
        timeStyle: 'short',
    })
    const weekday = new Intl.DateTimeFormat('en', { ...zone, weekday: 'short' })
    const names = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
    fc.assert(
        fc.property(fc.integer({ min: 946e9, max: 4e12 }), (instant) => {
            const day = seoul.dayOf(instant)
            expect(`${day} ${seoul.timeOf(instant)}`).toBe(wall.format(instant))
            expect(names[seoul.weekdayOf(day)]).toBe(weekday.format(instant))
        }),
        { seed: 1 },
    )
})

test('weeks and months cross year ends and leap days', () => {
    expect(seoul.startOfWeek('2027-01-01', 1)).toBe('2026-12-28')
    expect(seoul.startOfWeek('2027-01-03', 0)).toBe('2027-01-03')
    expect(seoul.addMonths('2027-01', -1)).toBe('2026-12')
    expect(seoul.lastDayOf('2028-02')).toBe('2028-02-29')
})

test('a span that does not end after its start ends on the next day', () => {
    expect(spanOn('2027-03-08', '22:00', '02:00').end).toBe(
        seoul.fromWallTime('2027-03-09T02:00'),
    )
})
