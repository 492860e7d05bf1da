import type { salesRoutes } from '@staff/core/contract/sales'
import type { Handlers } from '../../http/handler'

export const salesHandlers: Handlers<typeof salesRoutes> = {}
