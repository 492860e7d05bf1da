import type { RouteTable } from './route'

export const payrollRoutes = {} as const satisfies RouteTable
