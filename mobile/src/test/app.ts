// Runs the whole app, routes and all, against the test double.
import { afterEach, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Person } from '@staff/server/harness/client'
import {
    hire,
    openStore,
    type Worker,
    type Workplace,
} from '@staff/server/harness/setUp'
import type { Settings } from '@staff/server/settings'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'

import { forgetUser } from '@/api/forgetUser'
import { queryClient } from '@/api/queryClient'
import { useConnection } from '@/state/connection'
import { useDelivery } from '@/state/delivery'
import { useHeldInvite } from '@/state/heldInvite'
import { useInstallId } from '@/state/install'
import { usePreferences } from '@/state/preferences'
import { useSignIn } from '@/state/signIn'
import { useSnackbar } from '@/state/snackbar'
import { useTapGuard } from '@/state/tapGuard'
import { createDouble, type Double } from './double'
import {
    lastEnabledButton,
    lastWithLabel,
    lastWithText,
    type Element,
} from './find'

let running: Double | undefined
let lastTestEnded = 0

afterEach(async () => {
    await act(async () => {
        await forgetUser()
        useHeldInvite.setState(useHeldInvite.getInitialState())
        usePreferences.setState(usePreferences.getInitialState())
        useConnection.setState(useConnection.getInitialState())
        useSnackbar.setState(useSnackbar.getInitialState())
        useDelivery.setState(useDelivery.getInitialState())
        useInstallId.setState(useInstallId.getInitialState())
        useTapGuard.setState(useTapGuard.getInitialState())
    })
    // The cache's throttled save must finish, or it would never save again.
    if (running) await passTime(2000)
    lastTestEnded = Math.max(lastTestEnded, Date.now())
    await AsyncStorage.clear()
    await running?.close()
    running = undefined
})

/** An empty server; by default on Monday 2027-03-08 at 08:00. */
export async function startDouble(
    start = '2027-03-08T08:00',
    settings?: Partial<Settings>,
): Promise<Double> {
    jest.useFakeTimers()
    // The cache's throttle would wait for a clock that was set back.
    jest.setSystemTime(Math.max(Date.now(), lastTestEnded))
    running = await createDouble(start, settings)
    return running
}

export interface TestStore extends Workplace {
    readonly server: Double
    readonly worker: Worker
}

/** A server with one store, whose one member is Mina, on 10,000 won an hour. */
export async function startStore(start?: string): Promise<TestStore> {
    const server = await startDouble(start)
    const workplace = await openStore(await server.signIn('Sample Owner'))
    return {
        ...workplace,
        server,
        worker: await hire(workplace, await server.signIn('Mina')),
    }
}

/** Moves the app's timers on. The server's clock moves only with `moveTo`. */
export async function passTime(milliseconds: number): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds))
}

export async function openApp(
    person: Person | null,
    path = '/',
): Promise<void> {
    useSignIn.setState({ token: person?.token ?? null })
    renderRouter('./mobile/src/app', { initialUrl: path })
    await passTime(0)
}

/** Closes the app, and opens it again with only what it stored. */
export async function restartApp(path = '/'): Promise<void> {
    screen.unmount()
    // Rendering drops pending timers, so the cache's last save goes first.
    await passTime(2000)
    queryClient.clear()
    renderRouter('./mobile/src/app', { initialUrl: path })
    await passTime(0)
}

/** As a link within the app does. */
export async function go(path: string): Promise<void> {
    act(() => {
        router.navigate(path)
    })
    await passTime(0)
}

const textsOnScreen = (): string =>
    screen
        .queryAllByText(/[\p{L}\d]/u)
        .map((node) =>
            node.children.filter((child) => typeof child === 'string').join(''),
        )
        .join(' | ')

/** Waits for something on screen. A failure lists the screen's texts, which say more than its tree. */
async function topmost(
    what: string | RegExp,
    find: () => Element | undefined,
): Promise<Element> {
    for (let tries = 0; tries < 50; tries++) {
        const found = find()
        if (found) return found
        await passTime(100)
    }
    throw new Error(
        `${String(what)} is not there to use. On screen: ${textsOnScreen()}`,
    )
}

function takesPress(control: Element): boolean {
    for (let node: Element | null = control; node; node = node.parent) {
        const isGuarded =
            node.props.pointerEvents === 'none' && 'loading' in node.props
        if (node.props.disabled === true || isGuarded) return false
    }
    return true
}

/** Presses the topmost enabled control with this label or text, once it is there. */
export async function press(name: string | RegExp): Promise<void> {
    fireEvent.press(
        await topmost(name, () => {
            const found =
                lastEnabledButton(name) ??
                lastWithLabel(name) ??
                lastWithText(name)
            return found && takesPress(found) ? found : undefined
        }),
    )
    await passTime(0)
}

export async function type(label: string, text: string): Promise<void> {
    fireEvent.changeText(await topmost(label, () => lastWithLabel(label)), text)
    await passTime(0)
}

export async function expectText(text: string | RegExp): Promise<void> {
    await topmost(text, () => lastWithText(text))
}

export async function expectNoText(text: string | RegExp): Promise<void> {
    await waitFor(() => {
        if (screen.queryAllByText(text).length > 0)
            throw new Error(`${String(text)} is on screen`)
    })
}
