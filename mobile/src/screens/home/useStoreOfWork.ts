import { currentWork } from '@staff/core/attendance/currentWork'
import type { EmployeeHome } from '@staff/core/contract/home'
import type { Instant } from '@staff/core/time/seoul'
import { useEffect } from 'react'
import { chooseMembership, useEmployments, useMe } from '@/context/me'
import { useWorkspace } from '@/state/workspace'

/** Turns every screen to the store of the current work, once, so that the worker can still choose another. */
export function useStoreOfWork(
    home: EmployeeHome | undefined,
    now: Instant,
): void {
    const me = useMe()
    const work = home && currentWork(home, now)
    const membershipId = useEmployments().find(
        ({ storeId }) => storeId === work?.storeId,
    )?.id
    const key = work?.key
    useEffect(() => {
        if (!key || !membershipId || key === useWorkspace.getState().followed)
            return
        useWorkspace.setState({ followed: key })
        chooseMembership(me, membershipId)
    }, [key, membershipId, me])
}
