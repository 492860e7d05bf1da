import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

/** Serves the exported app under `/app`, since the API's paths are unprefixed. */
export async function serveWebApp(
    pages: FastifyInstance,
    folder: string,
): Promise<void> {
    await pages.register(fastifyStatic, {
        root: folder,
        serve: false,
        preCompressed: true,
    })
    pages.get('/', (_request, reply) => reply.redirect('/app/'))
    pages.get('/app', (_request, reply) => reply.redirect('/app/'))
    pages.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
        const path = request.params['*']
        // These files carry their content's hash in their names.
        if (/^(_expo|assets)\//.test(path))
            return reply.sendFile(path, { immutable: true, maxAge: '1y' })
        return reply.sendFile(
            /^[\w-]+\.(ico|png|webmanifest)$/.test(path) ? path : 'index.html',
        )
    })
}
