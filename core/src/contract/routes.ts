import type { z } from 'zod'
import { accountRoutes } from './account'
import { announcementRoutes } from './announcements'
import { attendanceRoutes } from './attendance'
import { changeRoutes } from './changes'
import { clockRoutes } from './clock'
import { correctionRequestRoutes } from './correctionRequests'
import { displayRoutes } from './displays'
import { documentRoutes } from './documents'
import { homeRoutes } from './home'
import { inboxRoutes } from './inbox'
import { payrollRoutes } from './payroll'
import { requestRoutes } from './requests'
import { changing, type RawInput } from './route'
import { salesRoutes } from './sales'
import { scheduleRoutes } from './schedule'
import { severanceRoutes } from './severance'
import { signInRoutes } from './signIn'
import { staffRoutes } from './staff'
import { storeRoutes } from './stores'
import { termRoutes } from './terms'

/** The whole API. Validation, access, reply filtering, OpenAPI and the app's types come from it. */
export const routes = {
    ...changing(null, signInRoutes),
    ...accountRoutes,
    ...changeRoutes,
    ...changing('inbox', inboxRoutes),
    ...storeRoutes,
    ...staffRoutes,
    ...termRoutes,
    ...changing('schedule', scheduleRoutes),
    ...changing('schedule', requestRoutes),
    ...changing('attendance', clockRoutes),
    ...changing('attendance', attendanceRoutes),
    ...changing('attendance', correctionRequestRoutes),
    ...displayRoutes,
    ...homeRoutes,
    ...changing('payroll', payrollRoutes),
    ...changing('payroll', severanceRoutes),
    ...changing('sales', salesRoutes),
    ...changing('announcements', announcementRoutes),
    ...changing('documents', documentRoutes),
}

export type Routes = typeof routes
export type RouteName = keyof Routes
export type InputOf<Name extends RouteName> = RawInput<Routes[Name]>
export type ReplyOf<Name extends RouteName> = z.output<Routes[Name]['reply']>

export const routeNames = Object.keys(routes) as RouteName[]
