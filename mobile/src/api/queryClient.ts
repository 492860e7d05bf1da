import AsyncStorage from '@react-native-async-storage/async-storage'
import { HOUR, MINUTE, SECOND } from '@staff/core/time/seoul'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
    notifyManager,
    QueryClient,
    type QueryState,
} from '@tanstack/react-query'
import type {
    PersistedClient,
    PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import { z } from 'zod'
import { serverNow } from '@/state/connection'
import { version } from '../../package.json'
import { isRefusal } from './apiError'

// Android cannot read back a stored value over 2 MB, and Hangul takes 3 bytes a character.
const MAX_STORED_CHARACTERS = 650_000

// So that screens hold a write's result before its caller moves on to one of them.
notifyManager.setScheduler(queueMicrotask)

const RETRY_AFTER = 10 * SECOND

const Expiring = z.object({ staleAt: z.number() })

/** A read is made again after a failure, and when its reply says that time alone changes it. */
function askAgainAfter({ data, error }: QueryState): number | false {
    if (error) return !isRefusal(error) && RETRY_AFTER
    const staleAt = Expiring.safeParse(data).data?.staleAt
    return (
        staleAt !== undefined &&
        Math.min(HOUR, Math.max(RETRY_AFTER, staleAt - serverNow() + SECOND))
    )
}

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: 'always',
            retry: false,
            gcTime: Infinity,
            // The change feed says when a reply is out of date; this is for what only time changes.
            staleTime: MINUTE,
            refetchOnWindowFocus: false,
            refetchInterval: ({ state }) => askAgainAfter(state),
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
