import { SECOND } from '@staff/core/time/seoul'

export interface Reading {
    readonly lat: number
    readonly lng: number
    readonly accuracyM: number | null
    /** Only Android reports a faked location. */
    readonly mock: boolean
}

export type LocationResult =
    | { readonly outcome: 'read'; readonly reading: Reading }
    | { readonly outcome: 'refused' | 'approximate' | 'off' | 'noFix' }

/** Indoors, an iPhone hands over its best fix just after 10 seconds. */
export const WAIT_FOR_FIX = 12 * SECOND
