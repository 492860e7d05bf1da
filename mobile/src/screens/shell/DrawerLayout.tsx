import { Drawer } from 'expo-router/drawer'
import type { ReactNode } from 'react'
import type { Role } from '@/state/workspace'
import { DrawerMenu } from './DrawerMenu'

interface DrawerLayoutProps {
    readonly as: Role
}

export function DrawerLayout({ as: role }: DrawerLayoutProps): ReactNode {
    return (
        <Drawer
            drawerContent={({ navigation }) => (
                <DrawerMenu
                    as={role}
                    onChosen={() => {
                        navigation.closeDrawer()
                    }}
                />
            )}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                drawerStyle: { width: 300 },
            }}
        />
    )
}
