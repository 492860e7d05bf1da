import type { attendanceRoutes } from '@staff/core/contract/attendance'
import type { Handlers } from '../../http/handler'

export const attendanceHandlers: Handlers<typeof attendanceRoutes> = {}
