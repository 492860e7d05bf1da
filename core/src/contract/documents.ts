import type { RouteTable } from './route'

export const documentRoutes = {} as const satisfies RouteTable
