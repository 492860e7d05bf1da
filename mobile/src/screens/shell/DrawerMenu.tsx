import { router } from 'expo-router'
import { DrawerContentScrollView, useDrawerStatus } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Drawer, Text } from 'react-native-paper'
import { ONE_LINE_TEXT_SCALE } from '@/components/layout'
import { useMe } from '@/context/me'
import type { Role } from '@/state/workspace'
import { accountPlaces, drawerPlaces, type Place } from './places'

interface DrawerMenuProps {
    readonly as: Role
    readonly onChosen: () => void
}

export function DrawerMenu({ as: role, onChosen }: DrawerMenuProps): ReactNode {
    const { t } = useTranslation()
    const { user } = useMe()
    const isClosed = useDrawerStatus() === 'closed'
    const item = ({ path, label, icon }: Place): ReactNode => (
        <Drawer.Item
            key={path}
            icon={icon}
            label={t(`nav.${label}`)}
            accessibilityLabel={t(`nav.${label}`)}
            labelMaxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
            style={styles.item}
            onPress={() => {
                onChosen()
                router.push(path)
            }}
        />
    )
    return (
        <DrawerContentScrollView aria-hidden={isClosed}>
            <View style={styles.heading}>
                <Text variant="titleLarge" numberOfLines={1}>
                    {user.displayName}
                </Text>
                <Text variant="bodyMedium">{t(`nav.${role}`)}</Text>
            </View>
            <Drawer.Section>{drawerPlaces[role].map(item)}</Drawer.Section>
            <Drawer.Section showDivider={false}>
                {accountPlaces.map(item)}
            </Drawer.Section>
        </DrawerContentScrollView>
    )
}

const styles = StyleSheet.create({
    heading: { padding: 16 },
    item: { marginLeft: 0, marginRight: 0, height: 48 },
})
