import type { Topic } from '@staff/core/contract/route'
import type { RouteName } from '@staff/core/contract/routes'

const OF_WORK: readonly RouteName[] = [
    'ownerHome',
    'employeeHome',
    'attendanceLog',
    'attendanceTotals',
    'myAttendance',
    'clockRecord',
    'correctionRequests',
]
const OF_PAY: readonly RouteName[] = [
    'draftPayroll',
    'reviewStub',
    'payStub',
    'sentStubs',
    'payEstimate',
    'monthTotals',
    'previewShiftRemoval',
    'severance',
    'member',
]

/** The reads whose replies a change can alter. A change to `store` can alter any. */
export const READS_OF_TOPIC: Readonly<
    Record<Exclude<Topic, 'store'>, readonly RouteName[]>
> = {
    schedule: [
        ...OF_WORK,
        ...OF_PAY,
        'schedule',
        'upcomingShifts',
        'listShiftTypes',
        'shiftColleagues',
        'listRequests',
        'memberRequests',
    ],
    attendance: [...OF_WORK, ...OF_PAY],
    payroll: OF_PAY,
    sales: ['sales', 'monthTotals'],
    announcements: ['announcements', 'employeeHome', 'inbox', 'unreadNotices'],
    documents: ['documents', 'listMembers'],
    inbox: ['inbox', 'unreadNotices'],
}
