import type { payrollRoutes } from '@staff/core/contract/payroll'
import type { Handlers } from '../../http/handler'

export const payrollHandlers: Handlers<typeof payrollRoutes> = {}
