import type { Me, MyMembership } from '@staff/core/contract/account'
import type { Store } from '@staff/core/contract/stores'
import { createContext, use, useState } from 'react'
import { useWorkspace } from '@/state/workspace'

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

/** The store with which a form was opened. A notice can choose another while it is open. */
export function useStoreAtOpening(): Store {
    const current = useStore()
    const [id] = useState(current.id)
    return useMe().stores.find((store) => store.id === id) ?? current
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

const presentJobsOf = ({ memberships }: Me): string =>
    memberships
        .filter(({ state }) => state === 'active')
        .map(({ id }) => id)
        .join()

export function chooseMembership(me: Me, id: string): void {
    useWorkspace.setState({ membership: { id, among: presentJobsOf(me) } })
}

/** The membership that all of an employee's screens show. A choice lasts until a job begins or ends. */
export function useMembership(): MyMembership | undefined {
    const me = useMe()
    const employments = useEmployments()
    const chosen = useWorkspace(({ membership }) => membership)
    return (
        employments.find(
            ({ id }) => id === chosen?.id && chosen.among === presentJobsOf(me),
        ) ?? employments[0]
    )
}
