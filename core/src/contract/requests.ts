import type { RouteTable } from './route'

export const requestRoutes = {} as const satisfies RouteTable
