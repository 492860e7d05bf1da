import { expect, test } from '@jest/globals'
import { spanOn } from '../time/interval'
import { fromWallTime } from '../time/seoul'
import { sumOf } from '../utils/lists'
import { measureSessions } from './workedTime'

const date = '2027-03-08'
const span = (times: string) => spanOn(date, times.slice(0, 5), times.slice(6))

test.each([
    // The break of 09:00–18:00 lies from 13:00 to 14:00.
    ['a whole shift', ['09:00-18:00'], 480],
    ['going home after 20 minutes', ['09:00-09:20'], 20],
    ['going home during the break', ['09:00-13:20'], 240],
    ['arriving late, which is no break', ['10:00-18:00'], 420],
    ['a break off the clock', ['09:00-12:00', '13:00-18:00'], 480],
    ['half a break off the clock', ['09:00-12:50', '13:20-18:00'], 480],
    ['a longer break off the clock', ['09:00-10:00', '12:00-18:00'], 420],
    [
        'a gap before the shift, which is no break',
        ['06:00-07:00', '09:00-18:00'],
        540,
    ],
    ['time before and after', ['08:50-18:15'], 505],
])('the break comes off once: %s', (_, times, minutes) => {
    const worked = measureSessions(times.map(span), [
        { date, ...span('09:00-18:00'), breakMin: 60 },
    ])
    expect(sumOf(worked, (session) => session.workedMin)).toBe(minutes)
})

test('night minutes leave out a break that falls at night', () => {
    const night = span('20:00-07:00')
    expect(
        measureSessions([night], [{ date, ...night, breakMin: 45 }]),
    ).toMatchObject([
        { day: date, breakMin: 45, workedMin: 615, nightMin: 435 },
    ])
})

test('seconds are dropped, and a session of 0 minutes is left out', () => {
    const at = (time: string) => fromWallTime(`${date}T${time}`)
    const sessions = [
        { start: at('08:00:05'), end: at('08:00:55') },
        { start: at('09:00:50'), end: at('09:01:10') },
    ]
    expect(measureSessions(sessions, [])).toMatchObject([
        { session: sessions[1], workedMin: 1 },
    ])
})

test('a session belongs to the first shift that it overlaps, else to the date of its in', () => {
    const early = span('23:54-04:00')
    const shift = {
        date: '2027-03-09',
        ...spanOn('2027-03-09', '00:00', '04:00'),
        breakMin: 0,
    }
    expect(measureSessions([early], [shift])[0]?.day).toBe('2027-03-09')
    expect(measureSessions([early], [])[0]?.day).toBe(date)
})
