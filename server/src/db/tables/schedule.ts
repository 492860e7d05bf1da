import type { ShiftRequest } from '@staff/core/contract/requests'
import type {
    ReleasedShift,
    Shift,
    ShiftType,
} from '@staff/core/contract/schedule'
import type { Instant } from '@staff/core/time/seoul'
import type { Flag } from '../values'

export interface ShiftTypeRow extends ShiftType {
    storeId: string
}

export interface ShiftRow extends Omit<
    Shift,
    'published' | 'changeReason' | 'cover'
> {
    cover: Flag
    /** The shift or released shift that it is a copy of, and the copy or fill that added it. */
    copiedFrom: string | null
    batch: string | null
    /** May name a type that has since been deleted. Null for a shift made from an agreed day. */
    shiftTypeId: string | null
    /**
     * When its present holder was given it at its present start; null for a draft.
     * A shift for which this is after its start raises no alert.
     */
    publishedAt: Instant | null
    changeReason: string | null
}

export interface RequestRow extends Omit<
    ShiftRequest,
    'memberName' | 'substituteName' | 'paidLeave'
> {
    paidLeave: Flag
}

export interface ReleasedShiftRow extends ReleasedShift {
    storeId: string
    /** Null for an agreed day that had no shift. */
    shiftId: string | null
    shiftTypeId: string | null
    requestId: string | null
}

export interface ScheduleTables {
    shiftTypes: ShiftTypeRow
    shifts: ShiftRow
    requests: RequestRow
    releasedShifts: ReleasedShiftRow
}
