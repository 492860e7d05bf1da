import type { ShiftRequest } from '@staff/core/contract/requests'
import type { Shift, ShiftType } from '@staff/core/contract/schedule'
import type { Instant } from '@staff/core/time/seoul'

export interface ShiftTypeRow extends ShiftType {
    storeId: string
}

export interface ShiftRow extends Omit<Shift, 'published' | 'changeReason'> {
    /** May name a type that has since been deleted. */
    shiftTypeId: string | null
    /**
     * When its present holder was given it at its present start; null for a draft.
     * A shift for which this is after its start raises no alert.
     */
    publishedAt: Instant | null
    changeReason: string | null
}

/** Keeps a copy of its shift: approved requests count towards a week's agreed minutes. */
export type RequestRow = Omit<ShiftRequest, 'memberName' | 'substituteName'>

export interface ScheduleTables {
    shiftTypes: ShiftTypeRow
    shifts: ShiftRow
    requests: RequestRow
}
