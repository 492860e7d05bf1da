import { SECOND } from '@staff/core/time/seoul'
import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { isInTouch, useConnection, useOffline } from '@/state/connection'
import { refreshEverything } from './changeFeed'
import { call } from './client'

const PROBE_EVERY = 3 * SECOND

/** Looks for the server while it is out of reach, and loads everything afresh when it or the app comes back. */
export function useReconnect(): void {
    const offline = useOffline()

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            const inBackground = state === 'background'

            useConnection.setState({ inBackground })
            focusManager.setFocused(!inBackground)
        })
        return () => {
            subscription.remove()
        }
    }, [])

    useEffect(
        () =>
            useConnection.subscribe((now, before) => {
                if (isInTouch(now) && !isInTouch(before))
                    void refreshEverything()
            }),
        [],
    )

    useEffect(() => {
        if (!offline) return
        const timer = setInterval(() => {
            call('signInOptions', {}).catch(() => undefined)
        }, PROBE_EVERY)
        return () => {
            clearInterval(timer)
        }
    }, [offline])
}
