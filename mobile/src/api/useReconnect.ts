import { SECOND } from '@staff/core/time/seoul'
import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useConnection, useOffline } from '@/state/connection'
import { call } from './client'
import { queryClient } from './queryClient'

const PROBE_EVERY = 3 * SECOND

/** Notes when the app leaves the front, and looks for the server while it is out of reach. */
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

    useEffect(() => {
        if (!offline) return
        const timer = setInterval(() => {
            call('signInOptions', {}).catch(() => undefined)
        }, PROBE_EVERY)
        return () => {
            clearInterval(timer)
            // The change feed refreshes the rest, but only for someone who is signed in.
            void queryClient.invalidateQueries({ queryKey: ['signInOptions'] })
        }
    }, [offline])
}
