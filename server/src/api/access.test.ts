import { expect, test } from '@jest/globals'
import { pathParamsOf, type Route } from '@staff/core/contract/route'
import { routeNames, routes, type RouteName } from '@staff/core/contract/routes'
import {
    createClient,
    inProcess,
    type Client,
    type Outcome,
} from '../harness/client'
import { hire, openStore } from '../harness/setUp'
import { idFieldsOf } from '../http/resourceOwners'
import { storeById } from '../queries/stores'
import {
    prepareCall,
    sharedServer,
    type PreparedCall,
} from '../test/sampleCall'
import { samples } from '../test/samples'
import { pairedDisplay } from '../test/samples/clock'
import { ROLES, whoMayCall, type Role } from '../test/whoMayCall'

const serverOf = sharedServer()

async function arrange(name: RouteName, label = 'Target') {
    const server = serverOf()
    const call = await prepareCall(server, name, label)
    const signIn = (role: string) => server.signIn(`${role} ${label} ${name}`)
    const pending = await signIn('Pending')
    await pending.call('joinStore', { code: call.store.inviteCode })
    const former = await hire(call, await signIn('Former'), {
        legalName: 'Former',
    })
    await call.owner.call('endMembership', {
        membershipId: former.membershipId,
        leftAt: '2026-12-31',
    })
    await call.worker.call('updateMe', { phone: '010-9876-5432' })
    const { owner: otherOwner } = await openStore(await signIn('Rival'))
    const callers: Record<Role, Client> = {
        owner: call.owner,
        worker: call.applicant ?? call.worker,
        colleague: call.colleague,
        former,
        pending,
        otherOwner,
        stranger: await signIn('Stranger'),
        display: createClient(
            inProcess(server.app),
            call.displayToken ?? (await pairedDisplay(call)),
        ),
        signedOut: server.signedOut,
    }
    return { call, callers }
}

/** What nobody but the worker and their owner may read. */
const privateFacts = ({ worker }: PreparedCall) => [
    worker.userId,
    '01098765432',
    ':12345,',
    ':12345}',
]

const isRefusal = ({ status, error }: Outcome<RouteName>) =>
    status === 403 ||
    (status === 404 && error.code === 'notFound') ||
    error?.code === 'signedOut'

test('every route has a sample and a line in the table, and so is walked below', () => {
    expect(new Set(Object.keys(samples))).toEqual(new Set(routeNames))
    expect(new Set(Object.keys(whoMayCall))).toEqual(new Set(routeNames))
})

test.each(routeNames)(
    '%s admits those whom the table lists, and nobody else',
    async (name) => {
        const { call, callers } = await arrange(name)
        const route: Route = routes[name]
        const declaredIds = Object.keys(route.input?.shape ?? {}).filter(
            (field) => /Ids?$/.test(field),
        )
        expect(Object.keys(call.input)).toEqual(
            expect.arrayContaining(declaredIds),
        )
        const { qrSecret } = await storeById(
            call.server.database.read,
            call.storeId,
        )
        const allowed = whoMayCall[name]
        const outcomes = new Map<Role, Outcome<RouteName>>()
        // Those who must be refused go first, while there is still something to change.
        for (const role of [
            ...ROLES.filter((each) => !allowed.includes(each)),
            ...allowed,
        ]) {
            // A deletion that one has made leaves the next nothing to be admitted to.
            const isSpent =
                route.method === 'DELETE' &&
                name !== 'deleteAccount' &&
                allowed.indexOf(role) > 0
            const own = isSpent ? await arrange(name, role) : { call, callers }
            outcomes.set(role, await own.call.attemptAs(own.callers[role]))
        }
        const admitted = [...outcomes]
            .filter(([, outcome]) => !isRefusal(outcome))
            .map(([role]) => role)
        expect(admitted).toEqual(allowed)
        const rightful = outcomes.get(allowed[0] ?? 'owner')
        // These two need a provider, which local mode has not.
        expect(rightful?.status).toBe(
            name === 'startBrowserSignIn' || name === 'redeemTicket'
                ? 401
                : 200,
        )
        const leaks = [...outcomes].flatMap(([role, outcome]) => {
            const secrets =
                role === 'owner' || role === 'worker'
                    ? [qrSecret]
                    : [qrSecret, ...privateFacts(call)]
            return [
                ...secrets.filter((secret) =>
                    JSON.stringify(outcome).includes(secret),
                ),
                ...(outcome.status >= 500 ? [`${role} broke it`] : []),
            ]
        })
        expect(leaks).toEqual([])
    },
)

const guarded = routeNames.filter(
    (name) => !whoMayCall[name].includes('signedOut'),
)

test('a signed-out caller learns nothing from validation', async () => {
    const statuses = []
    for (const name of guarded)
        statuses.push(
            (await serverOf().signedOut.attempt(name, { storeId: 7 })).status,
        )
    expect(statuses).toEqual(guarded.map(() => 401))
})

const takesId = (route: Route) =>
    [...pathParamsOf(route), ...Object.keys(route.input?.shape ?? {})].some(
        (field) => /Ids?$/.test(field),
    )

test.each(guarded.filter((name) => takesId(routes[name])))(
    "%s does not find another store's object among the caller's own ids",
    async (name) => {
        const foreignIds = idFieldsOf(
            (await prepareCall(serverOf(), name, 'Foreign')).input,
        )
        const call = await prepareCall(serverOf(), name, 'Own')
        const statuses = []
        for (const [index, own] of idFieldsOf(call.input).entries()) {
            const mixed = JSON.stringify(call.input).replace(
                own.id,
                foreignIds[index]?.id ?? '',
            )
            statuses.push(
                (await call.attemptAs(call.caller, JSON.parse(mixed) as object))
                    .status,
            )
        }
        expect(new Set(statuses)).toEqual(new Set([404]))
    },
)
