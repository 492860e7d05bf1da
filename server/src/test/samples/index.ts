import type { Routes } from '@staff/core/contract/routes'
import { announcementSamples } from './announcements'
import { clockSamples } from './clock'
import { documentSamples } from './documents'
import { payrollSamples } from './payroll'
import { salesSamples } from './sales'
import type { Samples } from './sample'
import { scheduleSamples } from './schedule'
import { signInSamples } from './signIn'
import { staffSamples } from './staff'

/** One good call of every route, from which the access and bad-input tests work. */
export const samples: Samples<Routes> = {
    ...signInSamples,
    ...staffSamples,
    ...scheduleSamples,
    ...clockSamples,
    ...payrollSamples,
    ...salesSamples,
    ...announcementSamples,
    ...documentSamples,
}
