import type { Routes } from '@staff/core/contract/routes'
import { accountHandlers } from '../features/account/handlers'
import { announcementHandlers } from '../features/announcements/handlers'
import { correctionRequestHandlers } from '../features/attendance/correctionRequests'
import { attendanceHandlers } from '../features/attendance/handlers'
import { changeHandlers } from '../features/changes/handlers'
import { clockHandlers } from '../features/clock/handlers'
import { displayHandlers } from '../features/displays/handlers'
import { documentHandlers } from '../features/documents/handlers'
import { homeHandlers } from '../features/home/handlers'
import { inboxHandlers } from '../features/inbox/handlers'
import { payrollHandlers } from '../features/payroll/handlers'
import { severanceHandlers } from '../features/payroll/severance'
import { requestHandlers } from '../features/requests/handlers'
import { salesHandlers } from '../features/sales/handlers'
import { scheduleHandlers } from '../features/schedule/handlers'
import { signInHandlers } from '../features/signIn/handlers'
import { staffHandlers } from '../features/staff/handlers'
import { storeHandlers } from '../features/stores/handlers'
import { termHandlers } from '../features/terms/handlers'
import type { Handlers } from '../http/context'

export const handlers: Handlers<Routes> = {
    ...signInHandlers,
    ...accountHandlers,
    ...inboxHandlers,
    ...storeHandlers,
    ...staffHandlers,
    ...termHandlers,
    ...scheduleHandlers,
    ...requestHandlers,
    ...clockHandlers,
    ...attendanceHandlers,
    ...homeHandlers,
    ...changeHandlers,
    ...correctionRequestHandlers,
    ...displayHandlers,
    ...severanceHandlers,
    ...payrollHandlers,
    ...salesHandlers,
    ...announcementHandlers,
    ...documentHandlers,
}
