import type { Shift, ShiftType } from '@staff/core/contract/schedule'
import type { Day, Instant } from '@staff/core/time/seoul'

export interface ShiftTypeRow extends ShiftType {
    storeId: string
}

export interface ShiftRow extends Omit<Shift, 'published'> {
    /** May name a type that has since been deleted. */
    shiftTypeId: string | null
    /**
     * When its present holder was given it at its present start; null for a draft.
     * A shift for which this is after its start raises no alert.
     */
    publishedAt: Instant | null
}

/** Keeps a copy of its shift: approved requests count towards a week's agreed minutes. */
export interface RequestRow {
    id: string
    storeId: string
    membershipId: string
    shiftId: string
    type: 'day_off' | 'substitute'
    substituteMembershipId: string | null
    reason: string
    state: 'pending' | 'approved' | 'rejected' | 'cancelled'
    shiftName: string
    date: Day
    start: Instant
    end: Instant
    breakMin: number
    createdAt: Instant
    decidedAt: Instant | null
}

export interface ScheduleTables {
    shiftTypes: ShiftTypeRow
    shifts: ShiftRow
    requests: RequestRow
}
