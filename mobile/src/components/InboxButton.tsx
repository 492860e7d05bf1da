import { MAX_UNREAD } from '@staff/core/contract/inbox'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Appbar, Badge } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { layout } from './layout'

export function InboxButton(): ReactNode {
    const { t } = useTranslation()
    const count = useRead('unreadNotices', {}).data?.length ?? 0
    const unread = count < MAX_UNREAD ? String(count) : `${MAX_UNREAD - 1}+`
    return (
        <View>
            <Appbar.Action
                style={layout.thumb}
                icon={count > 0 ? 'bell' : 'bell-outline'}
                accessibilityLabel={
                    count > 0 ? t('inbox.bell', { unread }) : t('inbox.title')
                }
                onPress={() => {
                    router.push('/notifications')
                }}
            />
            {count > 0 && (
                <Badge aria-hidden size={18} style={styles.badge}>
                    {unread}
                </Badge>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    badge: { position: 'absolute', top: 6, right: 6, pointerEvents: 'none' },
})
