import type { MyMembership } from '@staff/core/contract/account'
import type { ReplyOf } from '@staff/core/contract/routes'
import type { Shift } from '@staff/core/contract/schedule'
import { MINUTE } from '@staff/core/time/seoul'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRead } from '@/api/useRead'
import { useNow } from '@/state/useNow'

interface OwnShifts {
    readonly query: UseQueryResult<ReplyOf<'upcomingShifts'>>
    readonly isRequested: (shift: Shift) => boolean
    /** Whether the request form is offered for it. */
    readonly canAskAbout: (shift: Shift) => boolean
}

export function useOwnShifts({ id, state }: MyMembership): OwnShifts {
    const now = useNow(MINUTE)
    const query = useRead('upcomingShifts', { membershipId: id })
    const { data: requests } = useRead('memberRequests', { membershipId: id })
    const isRequested = (shift: Shift): boolean =>
        requests?.pending.some(({ shiftId }) => shiftId === shift.id) ?? false
    return {
        query,
        isRequested,
        canAskAbout: (shift) =>
            state === 'active' && shift.end > now && !isRequested(shift),
    }
}
