import type { ErrorReply } from '@staff/core/contract/route'
import { pickLanguage, type Language } from '@staff/core/i18n/language'
import { translatorFor } from '@staff/core/i18n/translator'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { Refusal } from './refusal'

export const languageOf = (request: FastifyRequest): Language =>
    pickLanguage(request.headers['accept-language']?.split(',') ?? [])

/** Input that the route's schema refused, already in the caller's words. */
export class InvalidInput extends Refusal {
    constructor(readonly fields: Record<string, string>) {
        const [field = '', problem = ''] = Object.entries(fields)[0] ?? []
        super(400, 'invalidInput', { field, problem })
    }
}

// SQLite's codes, Node's socket errors, and PostgreSQL's classes 08, 53 and 57.
const DATABASE_TROUBLE =
    /^(SQLITE_(FULL|BUSY|IOERR)|E(CONN|PIPE|NOENT|TIMEDOUT)|08|53|57)/

// pg gives these no code.
const LOST_CONNECTION = /Connection terminated|not queryable|trying to connect/

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
    if (error instanceof Refusal) return error
    const status = error.statusCode ?? 500
    if (status === 413) {
        return new Refusal(413, 'tooLarge', {
            limitKb: request.routeOptions.bodyLimit / 1024,
        })
    }
    if (status === 429) return new Refusal(429, 'tooFast')
    if (status < 500)
        return new Refusal(status, 'malformedRequest', { cause: error.message })
    // Not the error whole: a driver's other fields can quote a row, coordinates included.
    request.log.error({
        route: request.routeOptions.url,
        code: error.code,
        stack: error.stack,
    })
    return DATABASE_TROUBLE.test(error.code) ||
        LOST_CONNECTION.test(error.message)
        ? new Refusal(503, 'unavailable')
        : new Refusal(500, 'unexpected')
}

export function replyWithError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const refusal = asRefusal(error, request)
    const { code, params, extras } = refusal
    const message = translatorFor(languageOf(request))(`errors.${code}`, params)
    const beside =
        extras.field === undefined ? undefined : { [extras.field]: message }
    const fields = refusal instanceof InvalidInput ? refusal.fields : beside
    const body: ErrorReply = {
        code,
        message,
        fields,
        details: extras.details,
        confirmable: extras.confirmable,
    }
    void reply.status(refusal.status).type('application/json').send(body)
}
