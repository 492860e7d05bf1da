import {
    ClockPlatform,
    type ClockKind,
    type PressReply,
} from '@staff/core/contract/clock'
import { HOUR, type Instant } from '@staff/core/time/seoul'
import { Platform } from 'react-native'
import { isLost } from '@/api/apiError'
import { call } from '@/api/client'
import { newIdempotencyKey } from '@/api/idempotencyKey'
import { queryClient } from '@/api/queryClient'
import type { Reading } from '@/services/reading'
import { installId } from '@/state/install'
import { useWorkspace } from '@/state/workspace'

export const platform = ClockPlatform.safeParse(Platform.OS).data

export interface Intent {
    readonly kind: ClockKind
    readonly storeId: string
    /** The code that was scanned, if one was. */
    readonly code?: string
}

/** A reading, or why there is none. */
export type Place = Reading | { readonly withheld: boolean }

/** One press. Its key goes with it, so that sending it again can never make a second record. */
export interface Outgoing {
    readonly intent: Intent
    readonly place: Place
    readonly idempotencyKey: string
    readonly madeAt: number
}

export const newPress = (intent: Intent, place: Place): Outgoing => ({
    intent,
    place,
    idempotencyKey: newIdempotencyKey(),
    madeAt: Date.now(),
})

function post({
    intent,
    place,
    idempotencyKey,
}: Outgoing): Promise<PressReply> {
    const { code, ...where } = intent
    const body = { ...where, ...place, platform, phone: installId() }
    return code === undefined
        ? call('clock', { ...body, method: 'gps' }, { idempotencyKey })
        : call('clockByQr', { ...body, code }, { idempotencyKey })
}

/** Sends now or not at all. Whatever the answer, the screens then take their state from the server. */
export async function sendPress(press: Outgoing): Promise<PressReply> {
    try {
        const reply = await post(press).catch((error: unknown) => {
            // It may have been recorded with only the answer lost, and the key makes asking again safe.
            if (isLost(error)) return post(press)
            throw error
        })
        // The button waits for the new state, and for nothing else.
        void queryClient.invalidateQueries()
        await queryClient.refetchQueries(
            { queryKey: ['employeeHome'], type: 'active' },
            { cancelRefetch: false },
        )
        return reply
    } catch (error) {
        void queryClient.invalidateQueries()
        throw error
    }
}

/** Keeps the first of several tries, which is when the worker came or left. */
export function noteFailedPress(
    { kind, storeId }: Intent,
    time: Instant,
): void {
    const earlier = useWorkspace.getState().failedPress
    const isRepeat =
        earlier?.kind === kind &&
        earlier.storeId === storeId &&
        time - earlier.time < HOUR
    if (!isRepeat)
        useWorkspace.setState({ failedPress: { kind, storeId, time } })
}
