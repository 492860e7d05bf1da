import { describe, expect, test } from '@jest/globals'
import type { Shift } from '../contract/schedule'
import { spanOn } from '../time/interval'
import { fromWallTime, timeOf } from '../time/seoul'
import { posterHtml } from './poster'
import { qrText, readQrText } from './qrText'
import { rosterLines } from './roster'
import { linkedShift, overdueAt } from './shiftBlock'
import type { WorkSession } from './sessions'
import { distanceFrom } from './verdict'

const at = (dayAndTime: string): number => fromWallTime(`2027-03-${dayAndTime}`)

function shiftOn(day: string, from: string, to: string): Shift {
    const date = `2027-03-${day}`
    return {
        ...spanOn(date, from, to),
        id: date + from,
        storeId: 'store',
        membershipId: 'member',
        name: from,
        color: '#000000',
        date,
        breakMin: 0,
        breakStart: null,
        cover: false,
        published: true,
    }
}

const session = (start: string, end?: string): WorkSession => ({
    start: at(start),
    end: end ? at(end) : null,
    state: end ? 'paid' : 'open',
    outStatus: end ? 'accepted' : null,
})

const twoShifts = [
    shiftOn('08', '09:00', '13:00'),
    shiftOn('08', '13:00', '18:00'),
]

test('Seoul City Hall is 325 km from Busan City Hall', () => {
    const busan = { lat: 35.1796, lng: 129.0756, accuracyM: 5, mock: false }
    const metres = distanceFrom({ lat: 37.5665, lng: 126.978 }, busan)
    expect(Math.round(Number(metres) / 1000)).toBe(325)
})

test.each([
    ['06:59:59', undefined],
    ['07:00', '09:00'],
    ['11:00', '09:00'],
    ['11:01', '13:00'],
    ['17:59', '13:00'],
    ['18:00', undefined],
])('an in at %s is linked to the shift of %s', (time, name) => {
    expect(linkedShift(at(`08T${time}`), twoShifts)?.name).toBe(name)
})

test('a session is overdue 4 hours after its run, or after 12 without one', () => {
    expect(overdueAt(at('08T09:00'), twoShifts)).toBe(at('08T22:00'))
    expect(overdueAt(at('08T19:00'), twoShifts)).toBe(at('09T07:00'))
})

describe('the roster', () => {
    const roster = (
        shifts: Shift[],
        sessions: WorkSession[],
        now: string,
    ): string[] =>
        rosterLines({ shifts, slots: shifts, sessions }, at(now)).map((line) =>
            [
                line.shift ? timeOf(line.shift.start) : 'unscheduled',
                line.state,
                line.lateMin,
                ...(line.overlong ? ['overlong'] : []),
            ].join(' '),
        )

    test('counts the minutes overdue until a shift is absent', () => {
        expect(roster(twoShifts, [], '08T09:29:59')).toEqual([
            '09:00 notStarted 29',
            '13:00 notStarted 0',
        ])
        expect(roster(twoShifts, [], '08T09:30')[0]).toBe('09:00 absent 0')
    })

    test('moves one session along back-to-back shifts', () => {
        expect(roster(twoShifts, [session('08T08:50')], '08T08:55')).toEqual([
            '09:00 working 0',
            '13:00 notStarted 0',
        ])
        const late = [session('08T09:07')]
        expect(roster(twoShifts, late, '08T10:00')[0]).toBe('09:00 late 7')
        expect(roster(twoShifts, late, '08T13:40')).toEqual([
            '09:00 done 7',
            '13:00 working 0',
        ])
    })

    test("keeps last night's shift only while it runs, or is still worked", () => {
        const night = [shiftOn('08', '22:00', '06:00')]
        expect(roster(night, [], '09T05:00')).toEqual(['22:00 absent 0'])
        expect(
            roster(night, [session('08T22:00', '09T06:00')], '09T07:00'),
        ).toEqual([])
        expect(roster(night, [session('08T22:00')], '09T07:00')).toEqual([
            '22:00 working 0',
        ])
        expect(roster(night, [session('08T22:00')], '09T10:01')).toEqual([
            '22:00 working 0 overlong',
        ])
    })

    test('lists unscheduled work', () => {
        expect(
            roster(
                [],
                [session('08T07:00', '08T08:00'), session('08T09:00')],
                '08T10:00',
            ),
        ).toEqual(['unscheduled done 0', 'unscheduled working 0'])
    })
})

test('a QR picture is read back, and a foreign one is not', () => {
    const code = {
        storeId: '11111111-2222-4333-8444-555555555555',
        code: 'L.1799193600.HR8P8Jj7bmq3Glt_G80KGg',
    }
    expect(readQrText(qrText(code))).toEqual(code)
    expect(readQrText('https://menu.example/P.1')).toBeNull()
    expect(readQrText('1:P.abc')).toBeNull()
})

test("a store's name stays text on its poster", () => {
    const html = posterHtml({
        storeName: '<b>A&B',
        title: '',
        steps: '',
        png: '',
    })
    expect(html).toContain('<h1>&lt;b&gt;A&amp;B</h1>')
})
