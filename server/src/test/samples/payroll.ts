import type { payrollRoutes } from '@staff/core/contract/payroll'
import type { Samples } from './sample'

export const payrollSamples: Samples<typeof payrollRoutes> = {}
