import type { RouteTable } from './route'

export const announcementRoutes = {} as const satisfies RouteTable
