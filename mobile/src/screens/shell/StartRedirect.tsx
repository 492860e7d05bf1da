import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useMe } from '@/context/me'
import { useHeldInvite } from '@/state/heldInvite'
import { useWorkspace } from '@/state/workspace'

/** Roles follow from relations; the last one used settles it for someone who has both. */
export function StartRedirect(): ReactNode {
    const { stores, memberships } = useMe()
    const { code } = useHeldInvite()
    const role = useWorkspace((workspace) => workspace.role)
    if (code) return <Redirect href="/join-store" />
    if (memberships.length > 0 && (role === 'employee' || stores.length === 0))
        return <Redirect href="/employee" />
    return <Redirect href={stores.length > 0 ? '/owner' : '/role'} />
}
