import type { FastifyInstance } from 'fastify'
import { registerDisplayPage } from '../features/displays/page'
import { registerAppLinks } from '../features/invitations/appLinks'
import { registerLandingPage } from '../features/invitations/landingPage'
import { registerCallbacks } from '../features/signIn/browserFlow'
import { registerDisconnections } from '../features/signIn/disconnections'
import { registerUpdates } from '../features/updates/protocol'
import type { Services } from '../http/services'

/** What the server answers outside the route table, for browsers and phones' systems. */
export function registerPages(
    pages: FastifyInstance,
    services: Services,
): Promise<void> {
    registerCallbacks(pages, services)
    registerLandingPage(pages, services)
    registerAppLinks(pages, services.settings)
    registerUpdates(pages, services)
    registerDisplayPage(pages)
    return registerDisconnections(pages, services)
}
