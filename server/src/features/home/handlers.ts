import type { homeRoutes } from '@staff/core/contract/home'
import type { Handlers } from '../../http/context'
import { employeeHome } from './employeeHome'
import { ownerHome } from './ownerHome'

export const homeHandlers: Handlers<typeof homeRoutes> = {
    ownerHome: (_filter, context) => ownerHome(context),
    employeeHome: (_input, context) => employeeHome(context),
}
