// All that a member's pay depends on, other than the rules and the rates.
// A sent stub stores this as JSON, so a released field never changes its meaning.
import type { PaidSession } from '../attendance/workedTime'
import type { SlotAnswer } from '../contract/payDraft'
import type { ReleaseCause } from '../contract/schedule'
import type { Grace, StoreSize } from '../contract/terms'
import type { Contract } from '../staff/agreedWeek'
import type { Day, Instant } from '../time/seoul'
import type { Slot } from '../time/shiftTimes'

export interface PublishedSlot extends Slot {
    readonly cover?: boolean
}

export interface ReleasedSlot extends Slot {
    readonly cause: ReleaseCause
}

export interface Conditions extends Contract {
    readonly fixedWeekdays: readonly number[]
    /** Oldest first, as are the graces. */
    readonly sizes: readonly StoreSize[]
    readonly graces: readonly Grace[]
    /** Those that the operator added to the official calendar. */
    readonly addedHolidays: readonly Day[]
}

/** Its lists are in start order. */
export interface Work {
    readonly weekStartDay: number
    readonly shifts: readonly PublishedSlot[]
    readonly sessions: readonly PaidSession[]
    readonly released: readonly ReleasedSlot[]
    /** By the start of the shift or agreed day. */
    readonly answers: readonly {
        readonly start: Instant
        readonly answer: SlotAnswer
    }[]
}

export interface PayFacts extends Conditions, Work {}
