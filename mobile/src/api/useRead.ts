import type { InputOf, ReplyOf, RouteName } from '@staff/core/contract/routes'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { call } from './client'

export interface ReadOptions {
    readonly enabled?: boolean
    /** For a reply that expires by itself: asks again this often, in milliseconds. */
    readonly pollEvery?: number
    /** Never stored on the device, and forgotten as soon as it leaves the screen. */
    readonly secret?: boolean
}

/** A route's reply: cached for offline use, and refreshed whenever it may have changed. */
export function useRead<Name extends RouteName>(
    name: Name,
    input: InputOf<Name>,
    { enabled = true, pollEvery, secret = false }: ReadOptions = {},
): UseQueryResult<ReplyOf<Name>> {
    const isFocused = useIsFocused()
    return useQuery({
        queryKey: [name, input],
        queryFn: () => call(name, input),
        enabled: enabled && isFocused,
        ...(pollEvery && { refetchInterval: pollEvery }),
        gcTime: secret ? 0 : Infinity,
        meta: { secret },
    })
}
