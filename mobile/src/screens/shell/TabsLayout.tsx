import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomNavigation } from 'react-native-paper'
import type { Role } from '@/state/workspace'
import { tabs } from './places'

interface TabsLayoutProps {
    readonly as: Role
}

export function TabsLayout({ as: role }: TabsLayoutProps): ReactNode {
    const { t } = useTranslation()
    const routes = tabs[role].map(({ path, label, icon }) => ({
        key: path,
        title: t(`nav.${label}`),
        accessibilityLabel: t(`nav.${label}`),
        focusedIcon: icon,
    }))
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={({ state, navigation, insets }) => (
                <BottomNavigation.Bar
                    navigationState={{ index: state.index, routes }}
                    safeAreaInsets={insets}
                    onTabPress={({ route }) => {
                        navigation.navigate(route.key)
                    }}
                />
            )}
        >
            {routes.map(({ key }) => (
                <Tabs.Screen key={key} name={key} />
            ))}
        </Tabs>
    )
}
