import type { FastifyInstance } from 'fastify'
import type { Services } from '../services'
import { registerAppLinks } from './invitations/appLinks'
import { registerLandingPage } from './invitations/landingPage'
import { registerCallbacks } from './signIn/browserFlow'
import { registerUpdates } from './updates/protocol'

/** What the server answers outside the route table, for browsers and phones' systems. */
export function registerPages(
    pages: FastifyInstance,
    services: Services,
): Promise<void> {
    registerCallbacks(pages, services)
    registerLandingPage(pages, services)
    registerAppLinks(pages, services.settings)
    registerUpdates(pages, services)
    return Promise.resolve()
}
