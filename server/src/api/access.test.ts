import { describe, expect, test } from '@jest/globals'
import type { Route } from '@staff/core/contract/route'
import { routeNames, routes, type RouteName } from '@staff/core/contract/routes'
import { hire } from '../harness/setUp'
import { prepareCall, type PreparedCall } from '../test/sampleCall'
import { samples } from '../test/samples/index'
import { testServer } from '../test/testServer'
import { idFieldsOf } from '../http/resourceOwners'

const routeOf = (name: RouteName): Route => routes[name]
const guarded = routeNames.filter((name) => routeOf(name).access !== 'public')

async function arrange(name: RouteName) {
    const server = await testServer()
    const rival = await prepareCall(server, name, 'Rival')
    const call = await prepareCall(server, name, 'Target')
    const stranger = await server.signIn('Stranger')
    const pending = await server.signIn('Pending')
    await pending.call('joinStore', { code: call.store.inviteCode })
    const former = await hire(call, await server.signIn('Former'))
    await call.owner.call('endMembership', {
        membershipId: former.membershipId,
        leftAt: '2026-12-31',
    })
    await call.worker.call('updateMe', { phone: '010-9876-5432' })
    return { server, call, rival, stranger, pending, former }
}

/** What nobody but the worker and their owner may read. */
const privateFacts = ({ worker }: PreparedCall) => [
    worker.userId,
    '01098765432',
    ':12345,',
    ':12345}',
]

const STORE_WIDE_IDS = ['storeId', 'shiftTypeId', 'announcementId']

test('every route has a sample, and so is walked below', () => {
    expect(new Set(Object.keys(samples))).toEqual(new Set(routeNames))
})

test('only signing in is public', () => {
    const open = routeNames.filter((name) => !guarded.includes(name))
    expect(
        open.filter((name) => !routeOf(name).path.startsWith('/auth/')),
    ).toEqual([])
})

describe.each(guarded)('%s', (name) => {
    const { access, input: schema } = routeOf(name)

    test('admits its rightful caller, and nobody else', async () => {
        const { server, call, rival, stranger, pending, former } =
            await arrange(name)
        const ids = idFieldsOf(call.input)
        const declaredIds = Object.keys(schema?.shape ?? {}).filter((field) =>
            /Ids?$/.test(field),
        )
        expect(Object.keys(call.input)).toEqual(
            expect.arrayContaining(declaredIds),
        )

        expect((await call.attemptAs(server.signedOut)).status).toBe(401)
        expect(
            (
                await call.attemptAs(server.signedOut, {
                    ...call.input,
                    storeId: 7,
                })
            ).status,
        ).toBe(401)

        const isStoreWide = ids.every((field) =>
            STORE_WIDE_IDS.includes(field.name),
        )
        const isForMembers = isStoreWide && access !== 'owner'
        const callers = [
            { who: 'stranger', person: stranger, mayCall: false },
            { who: 'other owner', person: rival.owner, mayCall: false },
            { who: 'pending', person: pending, mayCall: false },
            {
                who: 'former',
                person: former,
                mayCall: isForMembers && access !== 'staff',
            },
            { who: 'colleague', person: call.colleague, mayCall: isForMembers },
            ...(access === 'owner'
                ? [{ who: 'worker', person: call.worker, mayCall: false }]
                : []),
        ]
        const faults = []
        for (const { who, person, mayCall } of callers) {
            const outcome = await call.attemptAs(person)
            const isRefused = outcome.status === 403 || outcome.status === 404
            if (ids.length > 0 && !mayCall && !isRefused)
                faults.push(`${who} got ${outcome.status}`)
            if (outcome.status >= 500) faults.push(`${who} broke it`)
            const text = JSON.stringify(outcome)
            faults.push(
                ...privateFacts(call).filter(
                    (fact) => who !== 'worker' && text.includes(fact),
                ),
            )
        }
        expect(faults).toEqual([])

        const { qrSecret } = await server.database.read
            .selectFrom('stores')
            .select('qrSecret')
            .where('id', '=', call.storeId)
            .executeTakeFirstOrThrow()
        const outcome = await call.attemptAs(call.caller)
        expect(outcome.error).toBeUndefined()
        expect(JSON.stringify(outcome)).not.toContain(qrSecret)
    })

    test("does not find another store's object among the caller's own ids", async () => {
        const { call, rival } = await arrange(name)
        const foreignIds = idFieldsOf(call.input)
        const statuses = []
        for (const [index, own] of idFieldsOf(rival.input).entries()) {
            const mixed = JSON.stringify(rival.input).replace(
                own.id,
                foreignIds[index]?.id ?? '',
            )
            statuses.push(
                (
                    await rival.attemptAs(
                        rival.caller,
                        JSON.parse(mixed) as object,
                    )
                ).status,
            )
        }
        expect(statuses).toEqual(foreignIds.map(() => 404))
    })
})
