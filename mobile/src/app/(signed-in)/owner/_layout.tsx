import type { ReactNode } from 'react'
import { RoleLayout } from '@/screens/shell/RoleLayout'

export default function OwnerRoleLayout(): ReactNode {
    return <RoleLayout as="owner" />
}
