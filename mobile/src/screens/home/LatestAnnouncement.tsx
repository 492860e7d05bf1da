import type { EmployeeHome } from '@staff/core/contract/home'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { List } from 'react-native-paper'
import { SectionTitle } from '@/components/SectionTitle'
import { useEmployments } from '@/context/me'
import { useWorkspace } from '@/state/workspace'

interface LatestAnnouncementProps {
    readonly announcement: NonNullable<EmployeeHome['announcement']>
}

export function LatestAnnouncement({
    announcement: { storeId, title, body },
}: LatestAnnouncementProps): ReactNode {
    const { t } = useTranslation()
    const membership = useEmployments().find((each) => each.storeId === storeId)
    return (
        <>
            <SectionTitle title={t('home.latestAnnouncement')} />
            <List.Item
                role="button"
                title={title}
                titleNumberOfLines={2}
                description={body}
                left={(props) => (
                    <List.Icon {...props} icon="bullhorn-outline" />
                )}
                onPress={() => {
                    if (membership)
                        useWorkspace.setState({ membershipId: membership.id })
                    router.push('/employee/announcements')
                }}
            />
        </>
    )
}
