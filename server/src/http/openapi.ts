import {
    ErrorReply,
    FileReply,
    takesQuery,
    type Route,
} from '@staff/core/contract/route'
import { routeNames, routes } from '@staff/core/contract/routes'
import { z } from 'zod'
import { version } from '../../../package.json'
import { pathSchemaOf } from './input'

const jsonSchema = (
    schema: z.ZodType,
    io: 'input' | 'output',
): z.core.JSONSchema.BaseSchema =>
    z.toJSONSchema(schema, { io, unrepresentable: 'any' })

const json = (schema: z.ZodType, io: 'input' | 'output'): object => ({
    'application/json': { schema: jsonSchema(schema, io) },
})

const bytes = { 'application/octet-stream': {} }

function parameters(schema: z.ZodObject, place: 'path' | 'query'): object[] {
    const { properties = {}, required = [] } = jsonSchema(schema, 'input')
    return Object.entries(properties).map(([name, field]) => ({
        name,
        in: place,
        required: required.includes(name),
        schema: field,
    }))
}

function requestBody(route: Route): object | undefined {
    if (route.uploadLimit !== undefined)
        return { required: true, content: bytes }
    if (!route.input || takesQuery(route)) return undefined
    return { required: true, content: json(route.input, 'input') }
}

const operation = (name: string, route: Route): object => ({
    operationId: name,
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
        ...parameters(pathSchemaOf(route), 'path'),
        ...(route.input && takesQuery(route)
            ? parameters(route.input, 'query')
            : []),
    ],
    requestBody: requestBody(route),
    responses: {
        200: {
            description: 'Done',
            content:
                route.reply === FileReply ? bytes : json(route.reply, 'output'),
        },
        default: { $ref: '#/components/responses/Error' },
    },
})

export function openApiDocument(): object {
    const paths: Record<string, Record<string, object>> = {}
    for (const name of routeNames) {
        const route: Route = routes[name]
        const path = route.path.replace(/:(\w+)/g, '{$1}')
        paths[path] = {
            ...paths[path],
            [route.method.toLowerCase()]: operation(name, route),
        }
    }
    return {
        openapi: '3.1.0',
        info: { title: 'Part Time Staff', version },
        paths,
        components: {
            securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
            responses: {
                Error: {
                    description: 'Refused',
                    content: json(ErrorReply, 'output'),
                },
            },
        },
    }
}
