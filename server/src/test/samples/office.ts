import type { announcementRoutes } from '@staff/core/contract/announcements'
import type { documentRoutes } from '@staff/core/contract/documents'
import type { salesRoutes } from '@staff/core/contract/sales'
import type { Samples } from './sample'

export const officeSamples: Samples<
    typeof salesRoutes & typeof announcementRoutes & typeof documentRoutes
> = {}
