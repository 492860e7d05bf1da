import type { ReactNode } from 'react'
import { TabsLayout } from '@/screens/shell/TabsLayout'

export default function EmployeeTabsLayout(): ReactNode {
    return <TabsLayout as="employee" />
}
