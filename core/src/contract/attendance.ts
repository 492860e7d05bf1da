import type { RouteTable } from './route'

export const attendanceRoutes = {} as const satisfies RouteTable
