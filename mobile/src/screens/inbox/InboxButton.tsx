import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Appbar } from 'react-native-paper'

export function InboxButton(): ReactNode {
    const { t } = useTranslation()
    return (
        <Appbar.Action
            icon="bell-outline"
            accessibilityLabel={t('inbox.title')}
            onPress={() => {
                router.push('/notifications')
            }}
        />
    )
}
