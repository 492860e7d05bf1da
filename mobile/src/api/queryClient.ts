import AsyncStorage from '@react-native-async-storage/async-storage'
import { SECOND } from '@staff/core/time/seoul'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { notifyManager, QueryClient } from '@tanstack/react-query'
import type {
    PersistedClient,
    PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import { version } from '../../package.json'

// Android cannot read back a stored value over 2 MB, and Hangul takes 3 bytes a character.
const MAX_STORED_CHARACTERS = 650_000

// So that screens hold a write's result before its caller moves on to one of them.
notifyManager.setScheduler(queueMicrotask)

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: 'always',
            retry: false,
            gcTime: Infinity,
            staleTime: 2 * SECOND,
        },
    },
})

/** Keeps the most recently loaded replies that fit. */
function serialize(client: PersistedClient): string {
    let room = MAX_STORED_CHARACTERS
    const newestFirst = [...client.clientState.queries]
    newestFirst.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    const queries = newestFirst
        .map((query) => ({
            ...query,
            state: {
                ...query.state,
                status: 'success',
                error: null,
                fetchFailureReason: null,
            },
        }))
        .filter((query) => {
            const size = JSON.stringify(query).length
            if (size > room) return false
            room -= size
            return true
        })
    return JSON.stringify({
        ...client,
        clientState: { queries, mutations: [] },
    })
}

export const queryPersister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'replies',
    serialize,
})

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
    persister: queryPersister,
    maxAge: Infinity,
    // Another version's replies may have another shape.
    buster: version,
    dehydrateOptions: {
        // The default would drop a reply as soon as its refresh failed.
        shouldDehydrateQuery: (query) =>
            query.state.data !== undefined && query.meta?.secret !== true,
    },
}
