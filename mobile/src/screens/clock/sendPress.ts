import {
    ClockPlatform,
    type ClockKind,
    type PressReply,
} from '@staff/core/contract/clock'
import { Platform } from 'react-native'
import { ApiError } from '@/api/apiError'
import { call } from '@/api/client'
import { newIdempotencyKey } from '@/api/idempotencyKey'
import { queryClient } from '@/api/queryClient'
import type { Reading } from '@/services/location'

export const platform = ClockPlatform.safeParse(Platform.OS).data

export interface Intent {
    readonly kind: ClockKind
    readonly storeId: string
    /** The code that was scanned, if one was. */
    readonly code?: string
}

/** One press. Its key goes with it, so that sending it again can never make a second record. */
export interface Outgoing {
    readonly intent: Intent
    readonly reading: Reading | null
    readonly idempotencyKey: string
    readonly madeAt: number
}

export const newPress = (
    intent: Intent,
    reading: Reading | null,
): Outgoing => ({
    intent,
    reading,
    idempotencyKey: newIdempotencyKey(),
    madeAt: Date.now(),
})

function post({
    intent,
    reading,
    idempotencyKey,
}: Outgoing): Promise<PressReply> {
    const { code, ...where } = intent
    const body = { ...where, ...reading, platform }
    return code === undefined
        ? call('clock', { ...body, method: 'gps' }, { idempotencyKey })
        : call('clockByQr', { ...body, code }, { idempotencyKey })
}

/** Sends now or not at all. Whatever the answer, the screens then take their state from the server. */
export async function sendPress(press: Outgoing): Promise<PressReply> {
    try {
        const reply = await post(press).catch((error: unknown) => {
            if (error instanceof ApiError && error.kind === 'timeout')
                return post(press)
            throw error
        })
        await queryClient.invalidateQueries()
        return reply
    } catch (error) {
        void queryClient.invalidateQueries()
        throw error
    }
}
