import { expect, test } from '@jest/globals'
import { northOfStore } from '@staff/server/harness/setUp'
import { screen } from '@testing-library/react-native'
import {
    expectText,
    openApp,
    passTime,
    press,
    startDouble,
    startStore,
    type,
} from '@/test/app'
import { gps } from '@/test/devices/clock'

async function fillStore() {
    await type('Store name', 'Sample Cafe')
    await type('Business registration number', '123-45-67891')
    await type('Address', '1 Sample-ro')
    gps.position = northOfStore(0)
    await press('Use my location')
    await expectText(/Pin set/)
}

test('a new owner signs in and creates a store, and is told beside a field what is wrong', async () => {
    const server = await startDouble()
    await openApp(null)
    await type('Your name', 'Sample Owner')
    await press(/Kakao/)
    await press('I run a store')
    await fillStore()
    await type('Payday', '32')
    await press('Create store')
    await expectText('Enter 31 or less.')
    await type('Payday', '５')
    await press('Larger radius')
    await press('Create store')
    await screen.findByLabelText('Payroll')

    const { stores } = await (
        await server.signIn('Sample Owner')
    ).call('me', {})
    expect(stores).toMatchObject([
        {
            name: 'Sample Cafe',
            bizRegNo: '1234567891',
            payday: 5,
            radiusM: 110,
            lat: 37.5665,
        },
    ])
})

test('a save that timed out is retried, and makes one store', async () => {
    const server = await startDouble()
    const owner = await server.signIn('Sample Owner')
    await openApp(owner, '/create-store')
    await fillStore()
    server.network.delay = 60_000
    await press('Create store')
    await passTime(10_000)
    await expectText(/took too long/)
    server.network.delay = 0
    await expectText(/^Offline/)
    await expectText(/The connection is back/)
    await press('Try again')
    await expectText('Set up your store')
    expect((await owner.call('me', {})).stores).toHaveLength(1)
})

test('leaving a form asks before it drops what was typed', async () => {
    await openApp(await (await startDouble()).signIn('Sample Owner'))
    await press('I run a store')
    await type('Store name', 'Sample Cafe')
    await press('Back')
    await press('Keep editing')
    expect(screen.getByDisplayValue('Sample Cafe')).toBeTruthy()
    await press('Back')
    await press('Discard')
    await expectText('How will you use the app?')
})

test('an employee confirms the store behind a code, and asks to join', async () => {
    const { server, store } = await startStore()
    const jun = await server.signIn('Jun')
    await openApp(jun)
    await press('I work at a store')
    await type('Store code', 'AAAAAAAA')
    await press('Find store')
    await expectText(/No store has this code/)
    await type('Store code', store.inviteCode.toLowerCase())
    await press('Find store')
    await expectText('Sample Cafe')
    await press('Ask to join')
    await screen.findByLabelText('Pay')
    expect((await jun.call('me', {})).memberships).toMatchObject([
        { state: 'pending' },
    ])
})

test('a server error offers a retry, and a refused token returns to Welcome', async () => {
    const { server, worker } = await startStore()
    server.network.failure = 502
    await openApp(worker)
    await expectText('The server had a problem. Try again.')
    server.network.failure = null
    await worker.call('signOut', {})
    await press('Try again')
    await expectText(/Kakao/)
})
