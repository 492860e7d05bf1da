import type { RouteTable } from './route'

export const clockRoutes = {} as const satisfies RouteTable
