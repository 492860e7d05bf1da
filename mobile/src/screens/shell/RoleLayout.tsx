import { Redirect, Stack, useIsFocused } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useMe } from '@/context/me'
import { useWorkspace, type Role } from '@/state/workspace'

interface RoleLayoutProps {
    readonly as: Role
}

/** Admits those who have the role, and remembers it for the next launch. */
export function RoleLayout({ as: role }: RoleLayoutProps): ReactNode {
    const { stores, memberships } = useMe()
    const isFocused = useIsFocused()
    const hasRole = (role === 'owner' ? stores : memberships).length > 0
    useEffect(() => {
        if (hasRole && isFocused) useWorkspace.setState({ role })
    }, [hasRole, isFocused, role])
    return hasRole ? (
        <Stack screenOptions={{ headerShown: false }} />
    ) : (
        <Redirect href="/" />
    )
}
