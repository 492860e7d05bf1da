import type { clockRoutes } from '@staff/core/contract/clock'
import type { Handlers } from '../../http/handler'

export const clockHandlers: Handlers<typeof clockRoutes> = {}
