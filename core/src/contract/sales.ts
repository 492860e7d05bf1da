import type { RouteTable } from './route'

export const salesRoutes = {} as const satisfies RouteTable
