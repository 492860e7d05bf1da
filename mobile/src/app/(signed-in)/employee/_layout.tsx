import type { ReactNode } from 'react'
import { RoleLayout } from '@/screens/shell/RoleLayout'

export default function EmployeeRoleLayout(): ReactNode {
    return <RoleLayout as="employee" />
}
