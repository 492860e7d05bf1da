import type { attendanceRoutes } from '@staff/core/contract/attendance'
import type { clockRoutes } from '@staff/core/contract/clock'
import type { homeRoutes } from '@staff/core/contract/home'
import type { Samples } from './sample'

export const clockSamples: Samples<
    typeof clockRoutes & typeof attendanceRoutes & typeof homeRoutes
> = {}
