import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { goHome } from '@/utils/goBack'

export function NotFoundScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen title={t('common.appName')}>
            <EmptyState
                icon="map-marker-question-outline"
                text={t('common.notFound')}
                action={{ label: t('common.goHome'), onPress: goHome }}
            />
        </Screen>
    )
}
