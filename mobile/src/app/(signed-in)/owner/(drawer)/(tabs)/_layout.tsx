import type { ReactNode } from 'react'
import { TabsLayout } from '@/screens/shell/TabsLayout'

export default function OwnerTabsLayout(): ReactNode {
    return <TabsLayout as="owner" />
}
