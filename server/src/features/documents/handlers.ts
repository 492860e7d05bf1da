import type { documentRoutes } from '@staff/core/contract/documents'
import type { Handlers } from '../../http/handler'

export const documentHandlers: Handlers<typeof documentRoutes> = {}
