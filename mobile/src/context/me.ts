import type { Me, MyMembership } from '@staff/core/contract/account'
import type { Store } from '@staff/core/contract/stores'
import { createContext, use } from 'react'
import { useWorkspace } from '@/state/workspace'

/** Paper's Portal leaves this context behind: call these hooks outside a dialog, not in its children. */
export const MeContext = createContext<Me | null>(null)

export function useMe(): Me {
    const me = use(MeContext)
    if (!me) throw new Error('useMe needs a signed-in screen')
    return me
}

/** The store that an owner's screen shows. */
export function useStore(): Store {
    const { stores } = useMe()
    const storeId = useWorkspace((workspace) => workspace.storeId)
    const store = stores.find(({ id }) => id === storeId) ?? stores[0]
    if (!store) throw new Error("useStore needs an owner's screen")
    return store
}

/** For the screens that can combine stores: the chosen store's id, or none for all of them. */
export function useStoreFilter(): string | undefined {
    const { stores } = useMe()
    const { id } = useStore()
    const allStores = useWorkspace((workspace) => workspace.allStores)
    return allStores && stores.length > 1 ? undefined : id
}

/** Present and former memberships, present ones first. */
export function useEmployments(): MyMembership[] {
    const { memberships } = useMe()
    return ['active', 'left'].flatMap((state) =>
        memberships.filter((membership) => membership.state === state),
    )
}

/** The membership that an employee's screen shows; none until an owner has taken them on. */
export function useMembership(): MyMembership | undefined {
    const employments = useEmployments()
    const membershipId = useWorkspace((workspace) => workspace.membershipId)
    return employments.find(({ id }) => id === membershipId) ?? employments[0]
}
