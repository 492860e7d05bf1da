import { SECOND, type Instant } from '@staff/core/time/seoul'
import { create } from 'zustand'

interface Connection {
    /** The last request got no answer. */
    readonly offline: boolean
    readonly inBackground: boolean
    /** How far the server's clock is ahead of the device's. */
    readonly clockSkew: number
}

export const useConnection = create<Connection>(() => ({
    offline: false,
    inBackground: false,
    clockSkew: 0,
}))

export const useOffline = (): boolean => useConnection((state) => state.offline)

export const serverNow = (): Instant =>
    Date.now() + useConnection.getState().clockSkew

export function noteServerTime(time: Instant): void {
    // Smaller differences are the network's delay, and would redraw screens for nothing.
    if (Math.abs(time - serverNow()) > 2 * SECOND)
        useConnection.setState({ clockSkew: time - Date.now() })
}

export const isInTouch = ({ offline, inBackground }: Connection): boolean =>
    !offline && !inBackground
