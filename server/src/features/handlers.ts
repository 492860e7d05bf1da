import type { Routes } from '@staff/core/contract/routes'
import type { Handlers } from '../http/handler'
import { accountHandlers } from './account/handlers'
import { announcementHandlers } from './announcements/handlers'
import { attendanceHandlers } from './attendance/handlers'
import { clockHandlers } from './clock/handlers'
import { documentHandlers } from './documents/handlers'
import { homeHandlers } from './home/handlers'
import { inboxHandlers } from './inbox/handlers'
import { payrollHandlers } from './payroll/handlers'
import { requestHandlers } from './requests/handlers'
import { salesHandlers } from './sales/handlers'
import { scheduleHandlers } from './schedule/handlers'
import { signInHandlers } from './signIn/handlers'
import { staffHandlers } from './staff/handlers'
import { storeHandlers } from './stores/handlers'
import { termHandlers } from './terms/handlers'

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
