import type { z } from 'zod'
import { accountRoutes } from './account'
import { announcementRoutes } from './announcements'
import { attendanceRoutes } from './attendance'
import { clockRoutes } from './clock'
import { documentRoutes } from './documents'
import { homeRoutes } from './home'
import { inboxRoutes } from './inbox'
import { payrollRoutes } from './payroll'
import { requestRoutes } from './requests'
import type { RawInput } from './route'
import { salesRoutes } from './sales'
import { scheduleRoutes } from './schedule'
import { signInRoutes } from './signIn'
import { staffRoutes } from './staff'
import { storeRoutes } from './stores'
import { termRoutes } from './terms'

/** The whole API. Validation, access, reply filtering, OpenAPI and the app's types come from it. */
export const routes = {
    ...signInRoutes,
    ...accountRoutes,
    ...inboxRoutes,
    ...storeRoutes,
    ...staffRoutes,
    ...termRoutes,
    ...scheduleRoutes,
    ...requestRoutes,
    ...clockRoutes,
    ...attendanceRoutes,
    ...homeRoutes,
    ...payrollRoutes,
    ...salesRoutes,
    ...announcementRoutes,
    ...documentRoutes,
}

export type Routes = typeof routes
export type RouteName = keyof Routes
export type InputOf<Name extends RouteName> = RawInput<Routes[Name]>
export type ReplyOf<Name extends RouteName> = z.output<Routes[Name]['reply']>

export const routeNames = Object.keys(routes) as RouteName[]
