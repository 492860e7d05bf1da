import { Id, text } from '@staff/core/contract/fields'
import {
    pathParamsOf,
    takesQuery,
    type Route,
} from '@staff/core/contract/route'
import { describeIssue } from '@staff/core/i18n/problems'
import { translatorFor } from '@staff/core/i18n/translator'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import { InvalidInput, languageOf } from './errors'

const MAX_REPORTED_FIELDS = 20

export const pathSchemaOf = (route: Route): z.ZodObject =>
    z.object(
        Object.fromEntries(
            pathParamsOf(route).map((name) => [
                name,
                name.endsWith('Id') ? Id : text(100),
            ]),
        ),
    )

function parse(
    schema: z.ZodObject,
    value: unknown,
    request: FastifyRequest,
): object {
    const result = schema.safeParse(value, {
        error: (issue) =>
            describeIssue(issue, translatorFor(languageOf(request))),
    })
    if (result.success) return result.data
    const fields: Record<string, string> = {}
    for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
        fields[issue.path.join('.') || 'body'] ??= issue.message
    }
    throw new InvalidInput(fields)
}

/** Validates a request's path and its query or body, and joins them. */
export function inputReader(route: Route): (request: FastifyRequest) => object {
    const path = pathSchemaOf(route)
    const rest = route.input ?? z.object({})
    return (request) =>
        Object.assign(
            parse(
                rest,
                takesQuery(route) ? request.query : (request.body ?? {}),
                request,
            ),
            parse(path, request.params, request),
        )
}
