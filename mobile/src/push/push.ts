// The port that the app runs on. Our own server's change feed drives it, since no push vendor is used.
import { randomUUID } from 'expo-crypto'
import { onInboxChange } from '@/api/changeFeed'
import { useDelivery } from '@/state/delivery'
import { startBackgroundPoll } from './backgroundPoll'
import { fetchNewNotices } from './newNotices'
import { askToNotify } from './notifications'
import type { PushPort } from './PushPort'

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
        // One after the other, or two fetches could announce the same notice.
        let rounds = Promise.resolve()
        function fetchNews(): void {
            rounds = rounds
                .then(fetchNewNotices)
                .then((notices) => {
                    for (const notice of notices) cb(notice)
                })
                // The offline banner says so, and the line's return tries again.
                .catch(() => undefined)
        }
        fetchNews()
        return onInboxChange(fetchNews)
    },
}
