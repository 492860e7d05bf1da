import type { Notice } from '@staff/core/contract/inbox'
import { dayOf } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useMe } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { openNotice, ways } from './openNotice'

interface NoticeRowProps {
    readonly notice: Notice
}

export function NoticeRow({ notice }: NoticeRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const format = useFormats()
    const me = useMe()
    const { title, body, storeId, createdAt, opens, read } = notice
    const storeName =
        me.stores.find(({ id }) => id === storeId)?.name ??
        me.memberships.find((spell) => spell.storeId === storeId)?.storeName
    const when = `${format.day(dayOf(createdAt))} ${format.time(createdAt)}`
    const quiet = { color: colors.onSurfaceVariant }

    return (
        <TouchableRipple
            accessibilityRole="button"
            onPress={() => {
                openNotice(notice, me)
            }}
        >
            <View style={styles.row}>
                <Avatar.Icon
                    icon={ways[opens].icon}
                    size={40}
                    color={read ? colors.onSurfaceVariant : colors.onPrimary}
                    style={read && { backgroundColor: colors.surfaceVariant }}
                />
                <View style={[layout.grow, styles.words]}>
                    <Text variant="titleMedium">{title}</Text>
                    <Text variant="bodyMedium" numberOfLines={3} style={quiet}>
                        {body}
                    </Text>
                    <Text variant="bodySmall" style={quiet}>
                        {[when, storeName].filter(Boolean).join(' · ')}
                    </Text>
                </View>
                {!read && (
                    <Text
                        variant="labelMedium"
                        style={{ color: colors.primary }}
                    >
                        {t('inbox.new')}
                    </Text>
                )}
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
    words: { gap: 2 },
})
