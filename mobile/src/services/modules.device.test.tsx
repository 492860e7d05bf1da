import { expect, jest, test } from '@jest/globals'
import { spanOn } from '@staff/core/time/interval'
import { act, screen } from '@testing-library/react-native'
import ICAL from 'ical.js'
import { Platform } from 'react-native'
import { lightTheme } from '@/context/themes'
import { expectText, openApp, press, startDouble, startStore } from '@/test/app'
import { belongings } from '@/test/devices/pickers'
import { output, system, wheel } from '@/test/devices/shell'
import { textContact } from './contacts'
import { pickFile } from './pickFile'
import { printPage } from './print'
import { withSystemColors } from './systemColors'

test('the suite runs as the phone that it is named for', () => {
    expect(globalThis).toHaveProperty('SUITE_PLATFORM', Platform.OS)
})

test('closing the print sheet is no error, and a failure still is', async () => {
    system.printError = 'ERR_PRINT_INCOMPLETE'
    await expect(printPage('<p>')).resolves.toBeUndefined()
    system.printError = 'ERR_PRINTING_JOB_FAILED'
    await expect(printPage('<p>')).rejects.toThrow()
})

test("only a phone with colours of its own replaces the app's", () => {
    expect(withSystemColors(lightTheme).colors.primary).toBe(
        Platform.OS === 'android' ? '#336699' : lightTheme.colors.primary,
    )
    system.hasDynamicColor = false
    expect(withSystemColors(lightTheme)).toBe(lightTheme)
})

test('a photo is asked for in the form that every browser can draw', async () => {
    belongings.file = {
        name: 'card.jpg',
        bytes: Buffer.from('heix'),
        asJpeg: Buffer.from('jpeg'),
    }
    expect(
        Buffer.from((await pickFile('photo', 100))?.bytes ?? []).toString(),
    ).toBe('jpeg')
})

test('a picked contact is texted without being looked up again', async () => {
    belongings.contact = ['010-0000-0000']
    expect(await textContact?.('Join us')).toBe('composed')
})

test('the calendar file is read by an independent parser, ends its last line, and is not made for no shifts', async () => {
    const { writeToCalendar: downloadCalendar } =
        jest.requireActual<typeof import('./calendar')>('./calendar.web')
    const shift = {
        id: 'one',
        title: '샘플 카페 · 오픈, 마감; "밤"\n',
        ...spanOn('2027-03-08', '22:00', '06:00'),
    }
    const stretch = {
        source: 'job',
        readAt: shift.start,
        start: shift.start,
        end: shift.end,
    }
    expect(await downloadCalendar({ ...stretch, entries: [] })).toBe('nothing')
    await downloadCalendar({ ...stretch, entries: [shift] })
    expect(output.files).toHaveLength(1)
    const text = Buffer.from(output.files[0]?.bytes ?? []).toString()
    expect(text).toMatch(/END:VCALENDAR\r\n$/)
    const events = ICAL.Component.fromString(text)
        .getAllSubcomponents('vevent')
        .map((each) => new ICAL.Event(each))
    expect(
        events.map((event) => [
            event.summary,
            event.startDate.toJSDate().getTime(),
            event.endDate.toJSDate().getTime(),
        ]),
    ).toEqual([[shift.title, shift.start, shift.end]])
})

test("the date picker carries over the day on its face, whatever the phone's zone, and a cancel changes nothing", async () => {
    const { owner } = await startStore()
    await openApp(owner, '/owner/attendance')
    await press('Pick a date')
    act(() => {
        wheel.open?.onCancel()
    })
    expect(wheel.open).toBeNull()
    await press('Pick a date')
    act(() => {
        wheel.open?.onConfirm(new Date(2027, 1, 3, 0, 5))
    })
    await expectText('Wed, Feb 3')
})

test('a dialog is not cut short, which on iOS would hide its last line', async () => {
    const { owner } = await startStore()
    await openApp(owner, '/profile')
    await press('Sign out')
    expect(screen.getByTestId('modal-surface')).toHaveStyle({
        maxHeight: '100%',
    })
})

test('a secure store that cannot be read leads to Welcome, not to an endless splash', async () => {
    await startDouble()
    system.keychainUnreadable = true
    await openApp(null)
    await expectText('Login with Kakao')
})

test('at the largest system font, a label of one line stops growing and other text does not', async () => {
    const { owner } = await startStore()
    await openApp(owner, '/profile')
    await press('Sign out')
    expect(screen.getByText('Cancel')).toHaveProp('maxFontSizeMultiplier', 1.4)
    expect(screen.getByText('Sign out?')).not.toHaveProp(
        'maxFontSizeMultiplier',
    )
})

test("Kakao's symbol is black, and its label 85% black", async () => {
    await startDouble()
    await openApp(null)
    await expectText('Login with Kakao')
    expect(screen.getByText('Login with Kakao')).toHaveStyle({
        color: 'rgba(0, 0, 0, 0.85)',
    })
    expect(
        screen.root.findAll(({ props }) => props.fill === '#000000'),
    ).not.toEqual([])
})
