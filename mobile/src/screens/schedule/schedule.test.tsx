import { expect, test } from '@jest/globals'
import { fromWallTime } from '@staff/core/time/seoul'
import { hire, publishShift } from '@staff/server/harness/setUp'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import {
    expectNoText,
    expectText,
    openApp,
    press,
    startStore,
    type,
} from '@/test/app'
import { phoneCalendar } from '@/test/devices/schedule'

const tuesday = { date: '2027-03-09', start: '09:00', end: '14:00' }
const dayOff = { type: 'day_off', reason: 'Exam' } as const

async function withShift() {
    const place = await startStore()
    const jun = await hire(place, await place.server.signIn('Jun'))
    const { id: shiftId } = await publishShift(place, place.worker, tuesday)
    return { ...place, jun, shiftId }
}

test('the owner adds, edits and deletes a shift type', async () => {
    const { owner } = await startStore()
    await openApp(owner, '/owner/schedule')
    await press('Add shift types')
    await press('Add shift type')
    await type('Name', 'Night')
    await type('Start', '22')
    await type('End', '0600')
    await type('Break', '480')
    await press('Save')
    await expectText('The break must be shorter than the shift.')
    await type('Break', '60')
    await press('Purple')
    await press('Save')
    await press('22:00–06:00 (next day) · 1h break')
    await type('End', '24:00')
    await press('Save')
    await expectText('22:00–00:00 · 1h break')
    await press('Delete Night')
    await press('Delete')
    await expectText(/Name the shifts that your store runs/)
})

test('the owner fills a week, is told of an overlap, publishes and copies', async () => {
    const { owner, worker, storeId } = await startStore()
    for (const [name, start, end] of [
        ['Open', '09:00', '14:00'],
        ['Middle', '13:00', '18:00'],
        ['Closing', '18:00', '22:00'],
    ] as const) {
        const color = '#3f7fbf'
        await owner.call('createShiftType', {
            storeId,
            name,
            start,
            end,
            color,
        })
    }
    await openApp(owner, '/owner/schedule?week=nonsense')
    await press('Mina, Tue, Mar 9')
    await press('Open')
    await press('Mina, Tue, Mar 9, Open 09:00–14:00 (Draft)')
    await press('Middle')
    await expectText(/Mina already has Open on Tue, Mar 9/)
    await press('Closing')
    await expectText('9h')
    await press('Mina, Wed, Mar 10')
    await press('Middle')
    await press(/Wed, Mar 10, Middle/)
    await press('Remove Middle')
    await press('Publish (2)')
    await press('Publish')
    await expectText('Published')
    expect((await worker.call('schedule', {})).shifts).toHaveLength(2)

    await press('Next week')
    await press('Copy last week')
    await expectText('Mina 2')
    await press('Undo')
    await screen.findByLabelText('Mina, Tue, Mar 16')
    await press('Copy last week')
    await press('Keep')
    await screen.findByLabelText(/Mina, Tue, Mar 16, Open .*Closing .*Draft/)
})

test('the owner retimes, reassigns and removes a past shift, but not offline', async () => {
    const { server, owner, worker } = await withShift()
    await server.moveTo('2027-03-20T12:00')
    await openApp(owner, '/owner/schedule?week=2027-03-09')
    const change = async (cell: RegExp, action: string) => {
        await press(cell)
        await press('Sample')
        await press(action)
    }
    await change(/Mina, Tue, Mar 9/, 'Change times or break')
    await type('End', '15:00')
    await press('Save')
    await expectText(/Give a reason/)
    await type('Reason', 'Stayed on')
    await press('Save')
    await change(/Mina, Tue, Mar 9, Sample 09:00–15:00/, 'Give to someone else')
    await screen.findByText('Who takes it')
    await press('Jun')
    await press('Save')
    await change(/Jun, Tue, Mar 9, Sample/, 'Remove shift')
    await press('Remove shift')
    await expectText('Shift removed')
    expect(
        (await worker.call('schedule', { week: tuesday.date })).shifts,
    ).toEqual([])

    server.network.failure = 'offline'
    await press('Copy last week')
    await expectText(/^Offline/)
    expect(
        screen.getByRole('button', { name: 'Copy last week' }),
    ).toBeDisabled()
})

test("an employee reads their own weeks and the store's, and keeps a calendar with no duplicates", async () => {
    const place = await withShift()
    const { owner, worker, jun, shiftId } = place
    await publishShift(place, worker, { ...tuesday, date: '2027-03-16' })
    await publishShift(place, jun, { ...tuesday, date: '2027-03-10' })
    await openApp(worker, '/employee/schedule')
    await expectText('Next week · Mar 15 – Mar 21')
    await expectText('Tue, Mar 16 · Sample')

    phoneCalendar.granted = false
    await press('Add to calendar')
    await expectText(/Allow calendar access/)
    Object.assign(phoneCalendar, { granted: true, writable: false })
    await press('Add to calendar')
    await expectText(/no calendar to write to/)
    phoneCalendar.writable = true
    await press('Add to calendar')
    await expectText(/calendar now matches/)
    expect(phoneCalendar.events).toHaveLength(2)

    const at = (time: string) => new Date(fromWallTime(time))
    const sundayNight = {
        title: 'Last week',
        startDate: at('2027-03-07T22:00'),
        endDate: at('2027-03-08T02:00'),
        notes: phoneCalendar.events[0]?.notes ?? null,
    }
    const dentist = {
        title: 'Dentist',
        startDate: at('2027-03-11T10:00'),
        endDate: at('2027-03-11T11:00'),
        notes: null,
    }
    phoneCalendar.events.push(sundayNight, dentist)
    await owner.call('removeShift', { shiftId })
    await press('Add to calendar')
    await screen.findByRole('button', {
        name: 'Add to calendar',
        disabled: false,
    })
    expect(phoneCalendar.events).toMatchObject([
        sundayNight,
        dentist,
        { title: 'Sample Cafe · Sample', startDate: at('2027-03-16T09:00') },
    ])

    await press('Store schedule')
    await screen.findByLabelText('Jun, Wed, Mar 10, Sample 09:00–14:00')
    await press('Previous week')
    await expectText('Nothing has been published for this week.')
})

test('acceptance check 6: a day off that the owner approves leaves both schedules', async () => {
    const place = await startStore()
    // One person in both roles, so that one run of the app shows both sides.
    const owner = await hire(place, place.owner)
    await publishShift(place, owner, tuesday)
    const go = (path: string) => {
        act(() => {
            router.push(path)
        })
    }
    await openApp(owner, '/employee/schedule')
    await press('Tue, Mar 9 · Sample')
    await type('Reason', 'Exam')
    await press('Send request')
    await expectText('Request waiting')

    go('/owner/requests')
    await expectText('“Exam”')
    await press('Approve')
    await expectText(/The shift leaves the schedule/)
    await press('Approve')
    await expectText('Earlier')
    go('/owner/schedule')
    await screen.findByLabelText('Sample Owner, Tue, Mar 9, Day off')
    go('/employee/schedule')
    await expectText('No shifts have been published for you.')
    await expectNoText('Tue, Mar 9 · Sample')
})

test('an employee asks for a substitute by name, cancels, and pages through earlier requests', async () => {
    const { owner, worker, shiftId } = await withShift()
    for (let count = 0; count < 21; count++) {
        const reason = `Reason ${count}`
        const { id } = await worker.call('createRequest', {
            ...dayOff,
            shiftId,
            reason,
        })
        await owner.call('rejectRequest', { requestId: id })
    }
    await openApp(worker, '/employee/requests')
    await press('Show more')
    await expectText('“Reason 0”')
    await press('Ask for a change')
    await screen.findByRole('button', { name: /Tue, Mar 9/ })
    await press('Tue, Mar 9 · Sample')
    await press('Substitute')
    await press('Jun')
    await press('Send request')
    await expectText('Fill this in.')
    await type('Reason', 'Wedding')
    await press('Send request')
    await expectText('Colleague: Jun')
    await press('Cancel request')
    await expectText('Cancelled')
})

test('the owner picks the substitute, rejects a request, and is told of one that was taken back', async () => {
    const place = await withShift()
    const { owner, worker, jun, shiftId } = place
    await worker.call('createRequest', {
        ...dayOff,
        shiftId,
        type: 'substitute',
    })
    const ask = async (date: string) => {
        const shift = await publishShift(place, worker, { ...tuesday, date })
        return worker.call('createRequest', { ...dayOff, shiftId: shift.id })
    }
    await ask('2027-03-10')
    const { id: requestId } = await ask('2027-03-11')
    await openApp(owner, '/owner/requests')
    await press('Approve')
    await worker.call('cancelRequest', { requestId })
    await press('Approve')
    await expectText(/already been decided or cancelled/)
    await expectText('Cancelled')
    await press('Cancel')

    await press('Reject')
    await press('Reject')
    await expectText('Rejected')
    await press('Approve')
    await screen.findByText('Who takes it')
    await press('Approve')
    await expectText('Choose who takes the shift.')
    await press('Jun')
    await press('Approve')
    await expectText('Colleague: Jun')
    expect(
        (await jun.call('upcomingShifts', { membershipId: jun.membershipId }))
            .shifts,
    ).toMatchObject([{ id: shiftId }])
})
