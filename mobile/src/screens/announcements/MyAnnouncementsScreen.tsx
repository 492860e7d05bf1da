import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { Screen } from '@/components/Screen'
import { useMembership } from '@/context/me'
import { AnnouncementPages } from './AnnouncementPages'

export function MyAnnouncementsScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    return (
        <Screen title={t('nav.announcements')} header={<MembershipSwitcher />}>
            {membership?.state === 'active' ? (
                <AnnouncementPages
                    key={membership.id}
                    storeId={membership.storeId}
                    emptyText={t('announcements.empty')}
                />
            ) : (
                <EmptyState
                    icon="bullhorn-outline"
                    text={t('announcements.activeOnly')}
                />
            )}
        </Screen>
    )
}
