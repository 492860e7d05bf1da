import type { Notice } from '@staff/core/contract/inbox'
import { usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { call } from '@/api/client'
import { useMe } from '@/context/me'
import { notificationOf, type TapTarget } from '@/push/localNotification'
import { onNotificationTap, showNotification } from '@/push/notifications'
import { push } from '@/push/push'
import { report } from '@/state/snackbar'
import { openNotice } from './openNotice'

/** While someone is signed in, each message is announced. */
export function PushListener(): null {
    const { t } = useTranslation()
    const me = useMe()
    const hasStore = me.stores.length + me.memberships.length > 0

    const open = useEffectEvent((target: TapTarget) => {
        openNotice(target, me)
        // If this fails, the notice only stays unread.
        if (target.id)
            call('markNoticeRead', { notice: target.id }).catch(() => undefined)
    })

    const receive = useEffectEvent((notice: Notice) => {
        if (AppState.currentState === 'background') {
            showNotification(notificationOf(notice)).catch(() => undefined)
            return
        }
        report(notice.title, {
            label: t('inbox.view'),
            onPress: () => {
                open(notice)
            },
        })
    })

    useEffect(() => push.onMessage(receive), [])

    // The tap that launched the app waits, or the redirect to Home would replace its screen.
    const isStarting = usePathname() === '/'
    useEffect(
        () => (isStarting ? undefined : onNotificationTap(open)),
        [isStarting],
    )

    // The system's prompt waits until there is a store to hear from.
    useEffect(() => {
        if (!hasStore) return
        push.register()
            .then((pushToken) => call('updateMe', { pushToken }))
            // Polling needs no token, and the next launch sends it again.
            .catch(() => undefined)
    }, [hasStore])

    return null
}
