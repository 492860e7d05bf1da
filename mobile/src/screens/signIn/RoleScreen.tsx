import { Redirect, router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Appbar, Avatar, Card, Text } from 'react-native-paper'
import { layout } from '@/components/layout'
import { Screen } from '@/components/Screen'
import { useMe } from '@/context/me'

const CHOICES = [
    { role: 'owner', icon: 'store-outline', path: '/create-store' },
    {
        role: 'employee',
        icon: 'badge-account-horizontal-outline',
        path: '/join-store',
    },
] as const

export function RoleScreen(): ReactNode {
    const { t } = useTranslation()
    const { stores, memberships } = useMe()
    // The copy that led here can be older than a store or a membership.
    if (stores.length + memberships.length > 0) return <Redirect href="/" />
    return (
        <Screen
            kind="root"
            title={t('start.roleTitle')}
            actions={
                <Appbar.Action
                    style={layout.thumb}
                    icon="account-circle-outline"
                    accessibilityLabel={t('nav.profile')}
                    onPress={() => {
                        router.push('/profile')
                    }}
                />
            }
        >
            <View style={layout.padded}>
                <Text variant="titleMedium">{t('start.roleQuestion')}</Text>
                {CHOICES.map(({ role, icon, path }) => (
                    <Card
                        key={role}
                        accessibilityRole="button"
                        accessibilityLabel={t(`start.${role}Choice`)}
                        onPress={() => {
                            router.push(path)
                        }}
                    >
                        <Card.Content style={[layout.row, { gap: 16 }]}>
                            <Avatar.Icon icon={icon} size={48} />
                            <View style={layout.grow}>
                                <Text variant="titleMedium">
                                    {t(`start.${role}Choice`)}
                                </Text>
                                <Text variant="bodyMedium">
                                    {t(`start.${role}Hint`)}
                                </Text>
                            </View>
                        </Card.Content>
                    </Card>
                ))}
                <Text variant="bodySmall">{t('start.roleLater')}</Text>
            </View>
        </Screen>
    )
}
