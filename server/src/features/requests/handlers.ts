import type { requestRoutes } from '@staff/core/contract/requests'
import type { Handlers } from '../../http/handler'

export const requestHandlers: Handlers<typeof requestRoutes> = {}
