import type { requestRoutes } from '@staff/core/contract/requests'
import type { scheduleRoutes } from '@staff/core/contract/schedule'
import type { Samples } from './sample'

const OPEN = {
    name: 'Open',
    start: '09:00',
    end: '14:00',
    breakMin: 30,
    color: '#3f7fbf',
}

export const scheduleSamples: Samples<
    typeof scheduleRoutes & typeof requestRoutes
> = {
    createShiftType: ({ storeId }) => ({ input: { storeId, ...OPEN } }),
    assignShift: async ({ owner, storeId, worker: { membershipId } }) => {
        const type = await owner.call('createShiftType', { storeId, ...OPEN })
        return {
            input: { membershipId, shiftTypeId: type.id, date: '2027-03-09' },
        }
    },
    publishWeek: ({ storeId }) => ({ input: { storeId, week: '2027-03-08' } }),
}
