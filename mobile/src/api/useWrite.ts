import type { InputOf, ReplyOf, RouteName } from '@staff/core/contract/routes'
import { useRef } from 'react'
import { isRefusal } from './apiError'
import { call } from './client'
import { newIdempotencyKey } from './idempotencyKey'
import { queryClient } from './queryClient'

export type Write<Name extends RouteName> = (
    input: InputOf<Name>,
    upload?: Uint8Array,
) => Promise<ReplyOf<Name>>

/**
 * Sends a write at once or not at all: nothing is queued. It resolves when what is on
 * screen has been refreshed. Sending the same input again after no clear answer reuses
 * the idempotency key, so the write happens once.
 */
export function useWrite<Name extends RouteName>(name: Name): Write<Name> {
    const unanswered = useRef<{ request: string; key: string }>(null)
    return async (input, upload) => {
        const request = JSON.stringify([input, upload?.length])
        if (unanswered.current?.request !== request)
            unanswered.current = { request, key: newIdempotencyKey() }
        try {
            const reply = await call(name, input, {
                idempotencyKey: unanswered.current.key,
                upload,
            })
            unanswered.current = null
            await queryClient.invalidateQueries()
            return reply
        } catch (error) {
            if (isRefusal(error)) unanswered.current = null
            // A refusal often means a stale screen, and a timeout may have written all the same.
            void queryClient.invalidateQueries()
            throw error
        }
    }
}
