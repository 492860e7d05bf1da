import type { Announcement } from '@staff/core/contract/announcements'
import { dayOf } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Text, useTheme } from 'react-native-paper'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { useFormats } from '@/i18n/language'
import { useOffline } from '@/state/connection'

interface AnnouncementCardProps {
    readonly announcement: Announcement
    /** For the owner. */
    readonly onDelete?: (announcement: Announcement) => void
}

function AnnouncementCard({
    announcement,
    onDelete,
}: AnnouncementCardProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    const offline = useOffline()
    const { title, body, createdAt } = announcement
    return (
        <Card style={layout.card}>
            <Card.Content style={layout.column}>
                <View style={layout.row}>
                    <View style={layout.grow}>
                        <Text role="heading" variant="titleMedium">
                            {title}
                        </Text>
                        <Text
                            variant="bodySmall"
                            style={{ color: colors.onSurfaceVariant }}
                        >
                            {format.fullDay(dayOf(createdAt))}{' '}
                            {format.time(createdAt)}
                        </Text>
                    </View>
                    {onDelete && (
                        <IconButton
                            icon="delete-outline"
                            accessibilityLabel={t('announcements.deleteNamed', {
                                title,
                            })}
                            disabled={offline}
                            style={styles.delete}
                            onPress={() => {
                                onDelete(announcement)
                            }}
                        />
                    )}
                </View>
                <Text selectable variant="bodyMedium">
                    {body}
                </Text>
            </Card.Content>
        </Card>
    )
}

interface AnnouncementPagesProps extends Pick<
    AnnouncementCardProps,
    'onDelete'
> {
    readonly storeId: string
    readonly emptyText: string
    readonly before?: string
}

/** A page of announcements, followed on request by the older ones. Each page is a read of its own, so each is kept for offline use. */
export function AnnouncementPages({
    before,
    ...shared
}: AnnouncementPagesProps): ReactNode {
    const { t } = useTranslation()
    const page = useRead('announcements', { storeId: shared.storeId, before })
    const [continued, setContinued] = useState(false)
    return (
        <Loaded query={page}>
            {({ announcements, more }) => (
                <>
                    {announcements.length === 0 && before === undefined && (
                        <EmptyState
                            icon="bullhorn-outline"
                            text={shared.emptyText}
                        />
                    )}
                    {announcements.map((announcement) => (
                        <AnnouncementCard
                            key={announcement.id}
                            announcement={announcement}
                            onDelete={shared.onDelete}
                        />
                    ))}
                    {more && continued && (
                        <AnnouncementPages
                            {...shared}
                            before={announcements.at(-1)?.id}
                        />
                    )}
                    {more && !continued && (
                        <Button
                            onPress={() => {
                                setContinued(true)
                            }}
                        >
                            {t('common.showMore')}
                        </Button>
                    )}
                </>
            )}
        </Loaded>
    )
}

const styles = StyleSheet.create({
    delete: {
        marginRight: -8,
        alignSelf: 'flex-start',
    },
})
