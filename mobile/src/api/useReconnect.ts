import { SECOND } from '@staff/core/time/seoul'
import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useOffline } from '@/state/connection'
import { call } from './client'
import { queryClient } from './queryClient'

const PROBE_EVERY = 3 * SECOND

/** Refreshes what is on screen when the app comes back to the front, or the server back in reach. */
export function useReconnect(): void {
    const offline = useOffline()

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            focusManager.setFocused(state === 'active')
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
            void queryClient.invalidateQueries()
        }
    }, [offline])
}
