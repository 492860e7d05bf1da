import type { Instant } from '@staff/core/time/seoul'
import type { Database } from '../db/database'
import type { Settings } from '../settings'
import type { ChangeFeed } from './changeFeed'

/** All that the server takes from outside, so that tests can set each part. */
export interface Services {
    readonly database: Database
    readonly feed: ChangeFeed
    readonly clock: () => Instant
    readonly settings: Settings
}

/** Housekeeping that is safe to run at any time, on any number of processes at once. */
export type TimerJob = (services: Services) => Promise<unknown>
