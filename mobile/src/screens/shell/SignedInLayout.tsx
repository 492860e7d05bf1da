import { useQuery } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { useChangeFeed } from '@/api/changeFeed'
import { call } from '@/api/client'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { MeContext } from '@/context/me'
import { PushListener } from '../inbox/PushListener'

export function SignedInLayout(): ReactNode {
    const { t } = useTranslation()
    const me = useQuery({ queryKey: ['me', {}], queryFn: () => call('me', {}) })
    useChangeFeed()
    if (!me.data) {
        return (
            <Screen kind="root" title={t('common.appName')}>
                <Loaded query={me}>{() => null}</Loaded>
            </Screen>
        )
    }
    return (
        <MeContext value={me.data}>
            {/* Here, so that dialogs can read who is signed in. */}
            <Portal.Host>
                <Stack screenOptions={{ headerShown: false }} />
            </Portal.Host>
            <PushListener />
        </MeContext>
    )
}
