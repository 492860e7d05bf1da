import { router, type Href } from 'expo-router'
import { useMe, useStoreFilter } from '@/context/me'
import { useWorkspace } from '@/state/workspace'

/** Gives a store's name only while Home mixes stores. */
export function useStoreLabel(): (storeId: string) => string | undefined {
    const { stores } = useMe()
    const isCombined = useStoreFilter() === undefined
    return (storeId) =>
        isCombined ? stores.find(({ id }) => id === storeId)?.name : undefined
}

/** Most screens show one store, so the one that a row is about is chosen first. */
export function openAtStore(storeId: string, href: Href): void {
    useWorkspace.setState({ storeId })
    router.navigate(href)
}
