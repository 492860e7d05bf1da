import type { EmployeeHome } from '@staff/core/contract/home'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { List } from 'react-native-paper'
import { SectionTitle } from '@/components/SectionTitle'

interface LatestAnnouncementProps {
    readonly announcement: NonNullable<EmployeeHome['announcement']>
}

export function LatestAnnouncement({
    announcement: { title, body },
}: LatestAnnouncementProps): ReactNode {
    const { t } = useTranslation()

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
                    router.push('/employee/announcements')
                }}
            />
        </>
    )
}
