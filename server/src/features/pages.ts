import type { FastifyInstance } from 'fastify'
import type { Services } from '../services'

/** What the server answers outside the route table, for browsers and phones' systems. */
export const registerPages: (
    pages: FastifyInstance,
    services: Services,
) => Promise<void> = () => Promise.resolve()
