// The port that the app runs on. It polls our own server, since no push vendor is used.
import { SECOND } from '@staff/core/time/seoul'
import { randomUUID } from 'expo-crypto'
import { AppState } from 'react-native'
import { fetchNewNotices, useDelivery } from './delivery'
import { startBackgroundPoll } from './backgroundPoll'
import { askToNotify } from './notifications'
import type { PushPort } from './PushPort'

const POLL_EVERY = 3 * SECOND

export const push: PushPort = {
    register: async () => {
        // Neither is needed while the app is open, so neither may stop the registration.
        await Promise.allSettled([askToNotify(), startBackgroundPoll()])
        const pushToken =
            useDelivery.getState().pushToken ?? `poll:${randomUUID()}`
        useDelivery.setState({ pushToken })
        return pushToken
    },

    onMessage: (cb) => {
        let round: Promise<unknown> | undefined
        function poll(): void {
            if (AppState.currentState === 'background') return
            round ??= fetchNewNotices()
                .then((notices) => {
                    for (const notice of notices) cb(notice)
                })
                // The offline banner says so, and the next round tries again.
                .catch(() => undefined)
                .finally(() => (round = undefined))
        }
        poll()
        const timer = setInterval(poll, POLL_EVERY)
        const onReturn = AppState.addEventListener('change', poll)
        return () => {
            clearInterval(timer)
            onReturn.remove()
        }
    },
}
