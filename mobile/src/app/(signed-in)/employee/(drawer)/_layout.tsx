import type { ReactNode } from 'react'
import { DrawerLayout } from '@/screens/shell/DrawerLayout'

export default function EmployeeDrawerLayout(): ReactNode {
    return <DrawerLayout as="employee" />
}
