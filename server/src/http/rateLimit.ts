import { MINUTE } from '@staff/core/time/seoul'
import type { RouteShorthandOptions } from 'fastify'
import type { Settings } from '../settings'

/** The plugin's options for so many calls a minute. Without a key of its own it counts by address, and IPv6 by /64. */
export const callsAMinute = (
    calls: number,
    { rateLimitFactor = 1 }: Settings,
): { max: number; timeWindow: number } => ({
    max: Math.ceil(calls * rateLimitFactor),
    timeWindow: MINUTE,
})

/** Limits a page's calls from one address. */
export const perMinute = (
    calls: number,
    settings: Settings,
): RouteShorthandOptions => ({
    config: { rateLimit: callsAMinute(calls, settings) },
})
