import type { homeRoutes } from '@staff/core/contract/home'
import type { Handlers } from '../../http/handler'

export const homeHandlers: Handlers<typeof homeRoutes> = {}
