import type { announcementRoutes } from '@staff/core/contract/announcements'
import type { Handlers } from '../../http/handler'

export const announcementHandlers: Handlers<typeof announcementRoutes> = {}
