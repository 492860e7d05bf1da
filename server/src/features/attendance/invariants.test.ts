import { expect, test } from '@jest/globals'
import { sessionState, spanOf } from '@staff/core/attendance/sessions'
import { overlaps } from '@staff/core/time/interval'
import { MINUTE } from '@staff/core/time/seoul'
import fc from 'fast-check'
import { noticesOf, readingFrom } from '../../harness/clockSetUp'
import { hire, openStore, publishShift } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

const KINDS = [
    'in',
    'in',
    'in',
    'out',
    'out',
    'retry',
    'forgot',
    'accept',
    'reject',
    'edit',
    'supply',
    'add',
    'undo',
    'askToAdd',
    'askToChange',
    'grant',
    'grant',
    'refuse',
] as const

const minutes = (max: number) => fc.nat(max).map((count) => count * MINUTE)

const action = fc.record({
    kind: fc.constantFrom(...KINDS),
    wait: fc.oneof(minutes(3), minutes(240)),
    ago: minutes(500),
    length: minutes(200),
    pick: fc.nat(1000),
    reading: fc.constantFrom(
        {},
        {},
        { mock: true },
        { distanceM: null },
        { distanceM: 900 },
    ),
})
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never

/** One worker with shifts at two stores. */
async function arrange() {
    const first = await testStore()
    const { server, owner, worker } = first
    const second = await openStore(owner)
    const posts = [
        { ...first, member: worker },
        { ...second, member: await hire(second, worker) },
    ] as const
    for (const date of ['2027-03-08', '2027-03-09']) {
        await publishShift(first, worker, {
            date,
            start: '09:00',
            end: '13:00',
        })
        await publishShift(first, worker, {
            date,
            start: '13:00',
            end: '17:00',
        })
        await publishShift(second, posts[1].member, {
            date,
            start: '22:00',
            end: '03:00',
        })
    }
    const db = server.database.read
    const records = () =>
        db.selectFrom('clockRecords').selectAll().orderBy('id').execute()
    let lastPress: (() => Promise<{ status: number }>) | undefined
    let lastAnswer: unknown

    async function act({
        kind,
        ago,
        length,
        pick,
        reading,
    }: Action): Promise<{ status: number } | undefined> {
        const { storeId, member } = posts[pick % 4 === 0 ? 1 : 0]
        const time = server.clock() - ago
        const reason = 'Sample'
        if (kind === 'in' || kind === 'out') {
            const headers = { 'idempotency-key': crypto.randomUUID() }
            lastPress = () =>
                worker.attempt(
                    'clock',
                    { kind, storeId, ...readingFrom(reading) },
                    { headers },
                )
            const answer = await lastPress()
            // A refusal wrote nothing, so sending it again is a new press.
            if (answer.status !== 200) lastPress = undefined
            lastAnswer = answer
            return answer
        }
        if (kind === 'forgot')
            return worker.attempt('reportClockOut', { leftAt: time })
        if (kind === 'add') {
            const { membershipId } = member
            return owner.attempt('addSession', {
                membershipId,
                start: time,
                end: time + length,
                reason,
            })
        }
        const before = await records()
        if (kind === 'retry') {
            if (lastPress) expect(await lastPress()).toEqual(lastAnswer)
            expect(await records()).toEqual(before)
            return undefined
        }
        const recordId = before[pick % before.length]?.id
        if (!recordId) return undefined
        if (kind === 'undo') return owner.attempt('undoDecision', { recordId })
        if (kind === 'accept')
            return owner.attempt('acceptRecord', { recordId })
        if (kind === 'reject')
            return owner.attempt('rejectRecord', { recordId, reason })
        return owner.attempt(
            kind === 'edit' ? 'editRecord' : 'addMissingRecord',
            { recordId, time, reason },
        )
    }
    async function ask({ kind, ago, length, pick }: Action) {
        const { membershipId } = posts[pick % 4 === 0 ? 1 : 0].member
        const [time, reason] = [server.clock() - ago, 'Sample']
        const before = await records()
        const recordId = before[pick % before.length]?.id
        const asked =
            kind === 'askToChange' && recordId
                ? await worker.attempt('askToChangeTime', {
                      recordId,
                      time,
                      reason,
                  })
                : await worker.attempt('askToAddWork', {
                      membershipId,
                      start: time,
                      end: time + length,
                      reason,
                  })
        expect(await records()).toEqual(before)
        return asked
    }

    async function decide({ kind, pick }: Action) {
        const { correctionRequests } = await owner.call('ownerHome', {})
        const correctionRequestId =
            correctionRequests[pick % correctionRequests.length]?.id
        const route =
            kind === 'grant'
                ? 'acceptCorrectionRequest'
                : 'rejectCorrectionRequest'
        return correctionRequestId === undefined
            ? undefined
            : owner.attempt(route, { correctionRequestId })
    }

    const ofRequests: Partial<Record<Action['kind'], typeof act>> = {
        askToAdd: ask,
        askToChange: ask,
        grant: decide,
        refuse: decide,
    }
    return {
        ...first,
        db,
        records,
        act: (next: Action) => (ofRequests[next.kind] ?? act)(next),
    }
}

type World = Awaited<ReturnType<typeof arrange>>

async function expectSoundSessions({
    db,
    server,
    records,
}: World): Promise<void> {
    const byId = new Map((await records()).map((record) => [record.id, record]))
    const sessions = await db.selectFrom('workSessions').selectAll().execute()
    for (const session of sessions) {
        const first = byId.get(session.inRecordId)
        const last = byId.get(session.outRecordId ?? '')
        expect(session).toMatchObject({
            start: first?.time,
            end: last?.time ?? null,
            state: first && sessionState(first.status, last?.status ?? null),
        })
        expect(session.end ?? Infinity).toBeGreaterThanOrEqual(session.start)
        expect(session.end ?? session.start).toBeLessThanOrEqual(server.clock())
    }
    // Two open sessions would overlap too.
    const spans = sessions.filter(({ state }) => state !== 'void').map(spanOf)
    expect(
        spans.filter((a) => spans.some((b) => a !== b && overlaps(a, b))),
    ).toEqual([])
}

async function expectOneAlertEach({ owner }: World): Promise<void> {
    const alerts = await noticesOf(owner, 'late', 'absent')
    expect(new Set(alerts.map(({ body }) => body)).size).toBe(alerts.length)
    const days = await owner.call('attendanceLog', {
        from: '2027-03-08',
        to: '2027-03-09',
    })
    const missed = days
        .flatMap((day) => day.shifts)
        .filter(({ status }) => status === 'late' || status === 'absent')
    expect(alerts.length).toBeGreaterThanOrEqual(missed.length)
}

test('no run of presses, retries, decisions, edits and correction requests gives two open sessions, an overlap, a second alert or a lost time', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(action, { minLength: 15, maxLength: 40, size: 'max' }),
            async (actions) => {
                const world = await arrange()
                const { server, db } = world
                const firstSeen = new Map<
                    string,
                    { serverTime: number; time: number }
                >()
                for (const next of actions) {
                    await server.moveTo(server.clock() + next.wait)
                    expect([200, 409]).toContain(
                        (await world.act(next))?.status ?? 200,
                    )
                    await expectSoundSessions(world)
                    for (const { id, time } of await world.records())
                        if (!firstSeen.has(id))
                            firstSeen.set(id, {
                                serverTime: server.clock(),
                                time,
                            })
                }
                await expectOneAlertEach(world)
                const changes = await db
                    .selectFrom('recordChanges')
                    .selectAll()
                    .orderBy('id')
                    .execute()
                const kept = (await world.records()).map(
                    ({ id, serverTime, time }) => {
                        const change = changes.find(
                            ({ recordId }) => recordId === id,
                        )
                        return [
                            id,
                            {
                                serverTime,
                                time:
                                    change?.fromTime ?? change?.toTime ?? time,
                            },
                        ] as const
                    },
                )
                expect(new Map(kept)).toEqual(firstSeen)
            },
        ),
        { seed: 20_270_308, numRuns: 25, endOnFailure: true },
    )
})
