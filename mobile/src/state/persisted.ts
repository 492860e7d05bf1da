import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import {
    createJSONStorage,
    persist,
    type StateStorage,
} from 'zustand/middleware'

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
    readonly persist: { readonly rehydrate: () => Promise<void> | void }
}

/** A store that survives a restart, once it is listed in `restoreStores`. */
export const persistedStore = <State extends object>(
    name: string,
    initial: State,
    storage: StateStorage = AsyncStorage,
): PersistedStore<State> =>
    create<State>()(
        persist(() => initial, {
            name,
            storage: createJSONStorage(() => storage),
            skipHydration: true,
        }),
    )
