import type { FastifyInstance } from 'fastify'
import { Refusal } from './refusal'

const isForwarding = (header: string): boolean =>
    ['forwarded', 'via', 'x-real-ip'].includes(header) ||
    header.startsWith('x-forwarded-')

/**
 * In local mode anyone can sign in as anyone. So a proxy, a tunnel or a web page
 * that rebinds its own name to this machine must not get an answer.
 */
export function guardLocalMode(app: FastifyInstance, host: string): void {
    const ownNames = new Set([
        'localhost',
        '127.0.0.1',
        '[::1]',
        host.toLowerCase(),
    ])
    app.addHook('onRequest', (request, _reply, done) => {
        const isDirect =
            ownNames.has(request.hostname.toLowerCase()) &&
            !Object.keys(request.headers).some(isForwarding)
        done(isDirect ? undefined : new Refusal(403, 'localOnly'))
    })
}
