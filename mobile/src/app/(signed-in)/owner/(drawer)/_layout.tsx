import type { ReactNode } from 'react'
import { DrawerLayout } from '@/screens/shell/DrawerLayout'

export default function OwnerDrawerLayout(): ReactNode {
    return <DrawerLayout as="owner" />
}
