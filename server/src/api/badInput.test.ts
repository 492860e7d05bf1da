import { expect, test } from '@jest/globals'
import {
    pathParamsOf,
    toHttpRequest,
    type Route,
} from '@staff/core/contract/route'
import { routeNames, routes } from '@staff/core/contract/routes'
import fc from 'fast-check'
import { z } from 'zod'
import { prepareCall, sharedServer } from '../test/sampleCall'

type JsonSchema = z.core.JSONSchema.BaseSchema

const oddText = fc.constantFrom(
    ...[
        '',
        ' ',
        '\0',
        '%',
        '%00',
        '../..',
        "'; drop table users; --",
        '<b>=1+1"',
        '{{name}}',
        '$t(errors.notFound)',
        '__proto__',
        '𠜎'.repeat(40),
        'x'.repeat(5000),
    ],
    ...[
        '2027-02-30',
        '0000-00-00',
        '9999-12-31',
        '2099-12-31',
        '1990-01-01',
        '2027-13',
        '2099-12',
        '1990-01',
        '24:00',
        '00:00',
        '-1',
        '1e400',
        'NaN',
    ],
)
const oddNumber = fc.constantFrom(
    0,
    -0,
    -1,
    0.5,
    1e-320,
    2 ** 31,
    2 ** 53,
    -(2 ** 53),
    1e308,
)
const anything = fc.oneof(
    oddText,
    oddNumber,
    fc.jsonValue({ maxDepth: 2 }),
    fc.constant(undefined),
)

/** The values at the edges of what the contract allows, which get past validation and reach the handler. */
function edgesOf(schema: JsonSchema): unknown[] {
    const {
        minimum,
        maximum,
        maxLength,
        anyOf = [],
        enum: choices = [],
    } = schema
    return [
        minimum,
        maximum,
        maxLength && '가'.repeat(maxLength),
        ...choices,
        ...anyOf.flatMap(edgesOf),
    ]
}

/** The sample, with any part of it, however deep, now and then replaced. */
function mutated(value: unknown, edges: unknown[] = []): fc.Arbitrary<unknown> {
    let kept = fc.constant(value)
    if (Array.isArray(value))
        kept = fc.array(mutated(value[0]), { maxLength: 3 })
    else if (typeof value === 'object' && value !== null) {
        kept = fc.record(
            Object.fromEntries(
                Object.entries(value).map(([key, item]) => [
                    key,
                    mutated(item),
                ]),
            ),
        )
    }
    return fc.oneof(
        { weight: 6, arbitrary: kept },
        { weight: 2, arbitrary: anything },
        { weight: 1, arbitrary: fc.constantFrom(null, ...edges) },
    )
}

function inputsFor(route: Route, sample: Record<string, unknown>) {
    const { properties = {} } = z.toJSONSchema(route.input ?? z.object({}), {
        unrepresentable: 'any',
    })
    const fields = [...pathParamsOf(route), ...Object.keys(properties)]
    return fc.record(
        Object.fromEntries(
            fields.map((field) => [
                field,
                mutated(
                    sample[field],
                    edgesOf((properties[field] ?? {}) as JsonSchema),
                ),
            ]),
        ),
    )
}

const BROKEN_BODIES = [
    '',
    '{',
    'null',
    '[]',
    '"text"',
    '{"__proto__":{"a":1}}',
    '{"name":"\\ud800"}',
    '['.repeat(30_000) + ']'.repeat(30_000),
]

const serverOf = sharedServer()

test.each(routeNames)(
    '%s gives no 5xx for malformed or oversized input',
    async (name) => {
        const route: Route = routes[name]
        const server = serverOf()
        const call = await prepareCall(server, name, 'Sample')
        const { method, url } = toHttpRequest(route, call.input)
        const send = (payload: string | Buffer, type = 'application/json') =>
            server.app.inject({
                method,
                url,
                payload,
                headers: {
                    authorization: `Bearer ${call.token}`,
                    'content-type': type,
                },
            })

        const oversized = await send(
            Buffer.alloc((route.uploadLimit ?? 64 * 1024) + 1, ' '),
        )
        // A GET's body is never read.
        expect(oversized.statusCode).toBe(method === 'GET' ? 200 : 413)
        for (const body of BROKEN_BODIES)
            expect((await send(body)).statusCode).toBeLessThan(500)
        expect((await send('a=1', 'text/plain')).statusCode).toBeLessThan(500)

        await fc.assert(
            fc.asyncProperty(
                // With a cursor that is up to date, the feed would wait.
                inputsFor(route, { ...call.input }).filter(
                    (input) =>
                        !(name === 'changes' && Number(input.after) > 1e12),
                ),
                async (input) => {
                    const { status, error } = await call.attemptAs(
                        call.caller,
                        input,
                    )
                    expect(status).toBeLessThan(500)
                    expect(error?.message ?? 'accepted').toMatch(/\w/)
                },
            ),
            { seed: 7, numRuns: 60 },
        )
    },
)
