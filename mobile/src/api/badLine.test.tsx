import { describe, expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { SECOND } from '@staff/core/time/seoul'
import { samplePdf } from '@staff/server/harness/sampleFiles'
import {
    hire,
    northOfStore,
    openStore,
    publishShift,
} from '@staff/server/harness/setUp'
import { act, screen } from '@testing-library/react-native'
import { useWorkspace } from '@/state/workspace'
import {
    expectNoText,
    expectText,
    go,
    openApp,
    passTime,
    press,
    restartApp,
    startStore,
    type,
} from '@/test/app'
import { gps } from '@/test/devices/clock'
import { belongings } from '@/test/devices/pickers'
import type { Network } from '@/test/double'
import { queryClient } from './queryClient'

const LINES: [string, Partial<Network>][] = [
    ['is slow', { delay: 2 * SECOND }],
    ['drops replies', { firstAnswer: 'dropped' }],
    ['answers with a web page', { firstAnswer: 'webPage' }],
]

describe.each(LINES)('on a line that %s', (_name, line) => {
    /** Presses, and once more if the answer was spoilt. */
    async function insist(button: string, again = 'Try again'): Promise<void> {
        await press(button)
        await passTime(line.delay ? 6 * SECOND : 3 * SECOND)
        if (line.firstAnswer) await press(again)
    }

    test('the owner of two stores adds work, enters sales and sends pay, each once and at the chosen store', async () => {
        const { server, owner, storeId } = await startStore('2027-03-31T18:00')
        const branch = await openStore(owner, { name: 'Sample Branch' })
        const jun = await hire(branch, await server.signIn('Jun'))
        await server.moveTo('2027-04-01T18:00')
        Object.assign(server.network, line)
        await openApp(owner, '/owner/attendance?date=2027-03-31')
        await press('Sample Branch')
        await press('Add work')
        await press('Jun')
        await type('Clock-in', '9')
        await type('Clock-out', '13')
        await type('Reason', 'Sample')
        await insist('Save')
        await expectText('Worked 4h')

        await go('/owner/sales')
        await press('Enter today’s sales')
        await type('Gross sales', '85만')
        await insist('Save')
        await expectText('Saved')

        await go('/owner/payroll')
        await press('Send the ready stub')
        await press('Send')
        await passTime(6 * SECOND)
        await expectText('Every stub has been sent')

        expect(await jun.call('sentStubs', jun)).toMatchObject([
            { net: 40_000 },
        ])
        expect(
            (await owner.call('sales', { month: '2027-04' })).byStore,
        ).toMatchObject([{ storeId, net: 0 }, { net: 850_000 }])
    })

    test('a worker with two jobs clocks in and asks for a day off, each once and at the chosen store', async () => {
        const { server, worker } = await startStore()
        const bakery = await openStore(await server.signIn('Baker'), {
            name: 'Sample Bakery',
        })
        await publishShift(bakery, await hire(bakery, worker), {
            date: '2027-03-10',
            start: '09:00',
            end: '13:00',
        })
        gps.position = northOfStore(40)
        useWorkspace.setState({ locationConsentAt: 0 })
        Object.assign(server.network, line)
        await openApp(worker)
        await press('Sample Bakery')
        await press('Clock In')
        await passTime(4 * SECOND)
        await expectText('Working · Sample Bakery')

        await go('/employee/schedule')
        await press('Wed, Mar 10 · Sample')
        await type('Reason', 'Exam')
        await insist('Send request')
        await expectText('The owner has been asked.')
        expect(await bakery.owner.call('ownerHome', {})).toMatchObject({
            roster: [{ state: 'working' }],
            requests: { total: 1 },
        })
    })
})

test.each([200, 404, 429])(
    "a proxy's page with status %i is never stored or shown in place of loaded data",
    async (status) => {
        const { server, owner } = await startStore()
        await openApp(owner, '/owner/staff')
        await expectText('Mina')
        server.network.failure = status
        await restartApp('/owner/staff')
        await expectText('The server had a problem. Try again.')
        await restartApp('/owner/staff')
        await expectText('Mina')
        expect(await AsyncStorage.getItem('replies')).not.toContain('html')
        server.network.failure = null
        await passTime(10 * SECOND)
        await expectNoText(/had a problem/)
    },
)

test('a stored reply that breaks a screen leads to a way out', async () => {
    const { worker } = await startStore()
    const logged = jest.spyOn(console, 'error').mockReturnValue()
    await openApp(worker)
    await expectText('Clock In')
    act(() => {
        queryClient.setQueryData(['me', {}], '<html>')
    })
    await press('Start again')
    await expectText('Clock In')
    expect(logged).toHaveBeenCalled()
    logged.mockRestore()
})

test('a form that is being saved can be neither cancelled nor left, and its late answer closes no other screen', async () => {
    const { server, owner, storeId } = await startStore()
    await openApp(owner, '/owner/sales')
    await press('Enter today’s sales')
    await type('Gross sales', '1000')
    server.network.delay = 2 * SECOND
    await press('Save')
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled()
    await expectText('Saved')

    await go('/owner/new-announcement')
    await type('Title', 'New menu')
    await expectText('8/60')
    await type('Message', 'From Monday.')
    await press('Post')
    await press('Back')
    await expectText('Still saving. One moment.')
    await go('/owner/staff')
    await expectText('Posted')
    await passTime(5 * SECOND)
    await expectText('On the staff · 1')
    expect(
        (await owner.call('announcements', { storeId })).announcements,
    ).toHaveLength(1)
})

test('offline, a dialog says why it cannot save', async () => {
    const { server, owner } = await startStore()
    await openApp(owner, '/profile')
    await press('Edit profile')
    server.network.failure = 'offline'
    await owner.call('updateStore', {
        storeId: (await owner.call('me', {})).stores[0]?.id ?? '',
        payday: 5,
    })
    await expectText(/There is no connection/)
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('a line that hangs is labelled offline, and its error gives way once the line is back', async () => {
    const { server, owner } = await startStore()
    await openApp(owner, '/owner/sales')
    await press('Enter today’s sales')
    await type('Gross sales', '1000')
    server.network.delay = 60 * SECOND
    await press('Save')
    await passTime(11 * SECOND)
    expect(
        screen.getByText('Offline. Showing what was last loaded.', {
            includeHiddenElements: true,
        }),
    ).toBeOnTheScreen()
    server.network.delay = 0
    await expectText('No answer came. The connection is back, so try again.')
    await expectNoText(/There is no connection|took too long/)
})

test('an upload that is under way cannot be cancelled, so none is stored unknown', async () => {
    const { server, worker } = await startStore()
    await openApp(worker, '/employee/documents')
    await press('Add document')
    belongings.file = { name: 'contract.pdf', bytes: samplePdf() }
    await press('PDF')
    server.network.delay = 2 * SECOND
    await press('Upload')
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled()
    await expectText('contract.pdf')
})
