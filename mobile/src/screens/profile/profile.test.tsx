import { execFileSync } from 'node:child_process'
import { expect, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { hire, openStore } from '@staff/server/harness/setUp'
import { screen } from '@testing-library/react-native'
import { useWorkspace } from '@/state/workspace'
import {
    expectNoText,
    expectText,
    openApp,
    passTime,
    press,
    restartApp,
    startDouble,
    startStore,
    type,
} from '@/test/app'
import { keychain } from '@/test/devices/shell'
import licences from '../settings/licences.json'

async function everythingStored(): Promise<string> {
    await passTime(2000)
    return JSON.stringify([
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
        [...keychain],
    ])
}

test('the profile edits name and phone, shows fixed workdays, and switches role', async () => {
    const { server, owner } = await startStore()
    const bakery = await openStore(await server.signIn('Baker'), {
        name: 'Sample Bakery',
    })
    await hire(bakery, owner, { fixedWeekdays: [0, 6] })
    await openApp(owner, '/profile')
    await screen.findByLabelText('Fixed workdays: Sat, Sun')
    await press('Edit profile')
    await type('Name', '<b>=1+1"')
    await type('Phone', '010')
    await press('Save')
    await expectText(/Enter a phone number/)
    await type('Phone', '010 0000 0000')
    await press('Save')
    await expectText('010-0000-0000')
    await expectText('<b>=1+1"')

    await press(/Sample Bakery/)
    await screen.findByLabelText('Pay')
    await press('Menu')
    await press('Profile')
    await press('Sample Cafe')
    await screen.findByLabelText('Payroll')
    await press('Menu')
    await press('Profile')
    await press('Join a store')
    await screen.findByLabelText('Store code')
})

test.each<[string, 'offline' | null, number]>([
    ['online, and ends the sign-in', null, 401],
    ['offline too', 'offline', 200],
])('signing out clears the device %s', async (_when, failure, status) => {
    const { server, worker } = await startStore()
    await openApp(worker, '/profile')
    await expectText('Sample Cafe')
    expect(await everythingStored()).toContain('Sample Cafe')
    server.network.failure = failure
    await restartApp('/profile')
    await press('Sign out')
    await press('Sign out')
    await expectNoText('Sample Cafe')
    const stored = await everythingStored()
    for (const trace of ['Sample Cafe', 'Mina', worker.token])
        expect(stored).not.toContain(trace)
    expect((await worker.attempt('me', {})).status).toBe(status)
})

test('language and theme change at once, and outlast a restart', async () => {
    const { worker } = await startStore()
    await openApp(worker, '/settings')
    await press('Dark')
    await press('한국어')
    await expectText('화면 모드')
    await restartApp('/settings')
    expect(await screen.findByRole('radio', { name: '다크' })).toBeChecked()
})

test('consent to location use is withdrawn on the Privacy screen', async () => {
    const { server, worker } = await startStore()
    useWorkspace.setState({ locationConsentAt: server.clock() })
    await openApp(worker, '/privacy')
    await expectText(/On Mar 8, 2027 you agreed/)
    await press('Withdraw consent')
    await restartApp('/privacy')
    await expectText(/You have not agreed/)
})

test.each([
    ['/privacy', /erased after 90 days/],
    ['/licences', /@expo\/metro-runtime \d/],
])('%s opens signed out', async (path, text) => {
    await startDouble()
    await openApp(null, path)
    await expectText(text)
})

test('the list of licences is what scripts/licences.mjs prints now', () => {
    const printed = execFileSync(process.execPath, ['scripts/licences.mjs'])
    expect(licences).toEqual(JSON.parse(printed.toString()))
})

test('a licence opens to its text', async () => {
    await startDouble()
    await openApp(null, '/licences')
    await press(/@expo\/metro-runtime \d/)
    await expectText(/Permission is hereby granted/)
})
