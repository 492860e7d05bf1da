import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import {
    createJSONStorage,
    persist,
    type StateStorage,
} from 'zustand/middleware'

const restorers: (() => Promise<void> | void)[] = []

/** A store that survives a restart. Define it in a module that the root layout imports. */
export function persistedStore<State extends object>(
    name: string,
    initial: State,
    storage: StateStorage = AsyncStorage,
): UseBoundStore<StoreApi<State>> {
    const store = create<State>()(
        persist(() => initial, {
            name,
            storage: createJSONStorage(() => storage),
            skipHydration: true,
        }),
    )
    restorers.push(store.persist.rehydrate)
    return store
}

export async function restoreStores(): Promise<void> {
    for (const restore of restorers) await restore()
}
