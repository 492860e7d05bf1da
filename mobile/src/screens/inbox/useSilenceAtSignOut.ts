import { useEffect } from 'react'
import { stopBackgroundPoll } from '@/push/backgroundPoll'
import { withdrawAllNotifications } from '@/push/notifications'
import { useDelivery } from '@/state/delivery'

/** Whoever uses the phone next must not see the last user's notices or reminders. */
export function useSilenceAtSignOut(signedIn: boolean): void {
    useEffect(() => {
        if (signedIn) return
        useDelivery.setState(useDelivery.getInitialState())
        void Promise.allSettled([
            stopBackgroundPoll(),
            withdrawAllNotifications(),
        ])
    }, [signedIn])
}
