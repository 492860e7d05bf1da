import type { RouteTable } from './route'

export const homeRoutes = {} as const satisfies RouteTable
