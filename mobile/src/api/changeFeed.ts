import { CHANGES_WAIT } from '@staff/core/contract/changes'
import type { Topic } from '@staff/core/contract/route'
import type { RouteName } from '@staff/core/contract/routes'
import { SECOND } from '@staff/core/time/seoul'
import { getRandomBytes } from 'expo-crypto'
import { useEffect, useRef } from 'react'
import { isInTouch, useConnection } from '@/state/connection'
import { useToday } from '@/state/useNow'
import { call } from './client'
import { queryClient } from './queryClient'
import { READS_OF_TOPIC } from './readsOfTopic'
// Keeps what is on screen in step with the server, for as long as the app is in front.

/** Lets changes that come close together arrive as one. */
const REST_BETWEEN = 0.3 * SECOND
const RETRY_AFTER = { first: 2 * SECOND, most: 30 * SECOND }

const inboxListeners = new Set<() => void>()

/** Returns how to stop listening. */
export function onInboxChange(listener: () => void): () => void {
    inboxListeners.add(listener)
    return () => inboxListeners.delete(listener)
}

async function refresh(topics: readonly Topic[]): Promise<void> {
    if (topics.includes('inbox') || topics.includes('store'))
        for (const listener of inboxListeners) listener()
    await queryClient.invalidateQueries({
        predicate: ({ queryKey: [name] }) =>
            topics.some(
                (topic) =>
                    topic === 'store' ||
                    READS_OF_TOPIC[topic].includes(name as RouteName),
            ),
    })
}

/** Returns how to stop. Each refresh ends before the next poll, so a slow line is never asked for more than it can bring. */
function followChanges(): () => void {
    const following = new AbortController()
    const { signal } = following
    let timer: ReturnType<typeof setTimeout> | undefined
    let after: number | undefined
    let retryAfter = RETRY_AFTER.first

    async function poll(): Promise<number> {
        try {
            const { topics, cursor } = await call(
                'changes',
                { after },
                { signal, heldFor: CHANGES_WAIT },
            )
            // With no cursor yet, the server knows nothing of what was missed.
            const hasMissed =
                after === undefined && retryAfter > RETRY_AFTER.first
            after = cursor
            retryAfter = RETRY_AFTER.first
            await refresh(hasMissed ? ['store'] : topics)
            return REST_BETWEEN
        } catch {
            // At random, so that the apps of a restarted server do not all come back at once.
            const wait = retryAfter * (0.5 + (getRandomBytes(1)[0] ?? 0) / 512)
            retryAfter = Math.min(2 * retryAfter, RETRY_AFTER.most)
            return wait
        }
    }

    function next(): void {
        void poll().then((wait) => {
            if (!signal.aborted) timer = setTimeout(next, wait)
        })
    }
    next()
    return () => {
        following.abort()
        clearTimeout(timer)
    }
}

export const refreshEverything = (): Promise<void> => refresh(['store'])

export function useChangeFeed(): void {
    const isLive = useConnection(isInTouch)
    const today = useToday()
    const firstDay = useRef(today)
    useEffect(() => (isLive ? followChanges() : undefined), [isLive])
    // Employments begin and end, and certificates expire, with nobody doing anything.
    useEffect(() => {
        if (today !== firstDay.current) void refreshEverything()
    }, [today])
}
