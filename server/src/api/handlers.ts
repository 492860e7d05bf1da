import type { Routes } from '@staff/core/contract/routes'
import type { Handlers } from '../http/context'
import { accountHandlers } from '../features/account/handlers'
import { announcementHandlers } from '../features/announcements/handlers'
import { attendanceHandlers } from '../features/attendance/handlers'
import { clockHandlers } from '../features/clock/handlers'
import { documentHandlers } from '../features/documents/handlers'
import { homeHandlers } from '../features/home/handlers'
import { inboxHandlers } from '../features/inbox/handlers'
import { payrollHandlers } from '../features/payroll/handlers'
import { requestHandlers } from '../features/requests/handlers'
import { salesHandlers } from '../features/sales/handlers'
import { scheduleHandlers } from '../features/schedule/handlers'
import { signInHandlers } from '../features/signIn/handlers'
import { staffHandlers } from '../features/staff/handlers'
import { storeHandlers } from '../features/stores/handlers'
import { termHandlers } from '../features/terms/handlers'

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
    ...payrollHandlers,
    ...salesHandlers,
    ...announcementHandlers,
    ...documentHandlers,
}
