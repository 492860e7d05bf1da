import { expect, test } from '@jest/globals'
import { MAX_ANNOUNCEMENTS_A_DAY } from '@staff/core/contract/announcements'
import { MAX_STRAY_PRESSES_A_DAY } from '@staff/core/contract/clock'
import { MAX_WAITING_CORRECTIONS } from '@staff/core/contract/correctionRequests'
import { MAX_DISPLAYS } from '@staff/core/contract/displays'
import {
    MAX_DOCUMENT_BYTES,
    MAX_DOCUMENT_MB,
    MAX_DOCUMENT_MB_PER_OWNER,
    MAX_UPLOAD_MB_A_DAY,
} from '@staff/core/contract/documents'
import { MAX_REQUESTS_A_DAY } from '@staff/core/contract/requests'
import { MAX_JOINS_A_DAY } from '@staff/core/contract/staff'
import { MAX_STORES_PER_OWNER } from '@staff/core/contract/stores'
import { MAX_HISTORY_ENTRIES } from '@staff/core/contract/terms'
import { addDays, DAY, HOUR } from '@staff/core/time/seoul'
import { press, readingFrom } from '../harness/clockSetUp'
import { samplePdf } from '../harness/sampleFiles'
import { openStore, publishShift, SAMPLE_STORE } from '../harness/setUp'
import { MAX_HEAVY_CALLS_WAITING } from '../http/heavyCalls'
import { testStore, type TestStore } from '../test/testServer'

type Attempt = (count: number) => Promise<{ status: number }>
type Arrangement = (store: TestStore) => Attempt | Promise<Attempt>

const reason = 'Sample'

test.each<[string, number, number, Arrangement]>([
    [
        'refused presses in a day',
        MAX_STRAY_PRESSES_A_DAY,
        429,
        ({ worker }) =>
            () =>
                worker.attempt('clock', {
                    kind: 'in',
                    ...readingFrom({ distanceM: 900 }),
                }),
    ],
    [
        'announcements in a day',
        MAX_ANNOUNCEMENTS_A_DAY,
        429,
        ({ owner, storeId }) =>
            () =>
                owner.attempt('postAnnouncement', {
                    storeId,
                    title: reason,
                    body: reason,
                }),
    ],
    [
        'requests in a day',
        MAX_REQUESTS_A_DAY,
        429,
        async (store) => {
            const { id: shiftId } = await publishShift(store, store.worker, {
                date: '2027-03-20',
                start: '09:00',
                end: '13:00',
            })
            return async () => {
                const asked = await store.worker.attempt('createRequest', {
                    type: 'day_off',
                    shiftId,
                    reason,
                })
                if (asked.reply)
                    await store.worker.call('cancelRequest', {
                        requestId: asked.reply.id,
                    })
                return asked
            }
        },
    ],
    [
        'requests to join in a day',
        MAX_JOINS_A_DAY,
        429,
        async ({ server, store }) => {
            const person = await server.signIn('Jun')
            return async () => {
                const asked = await person.attempt('joinStore', {
                    code: store.inviteCode,
                })
                if (asked.reply)
                    await person.call('withdrawApplication', {
                        membershipId: asked.reply.id,
                    })
                return asked
            }
        },
    ],
    [
        'waiting corrections',
        MAX_WAITING_CORRECTIONS,
        409,
        ({ server, worker }) =>
            (count) => {
                const start = server.clock() - (count + 1) * DAY
                return worker.attempt('askToAddWork', {
                    membershipId: worker.membershipId,
                    start,
                    end: start + HOUR,
                    reason,
                })
            },
    ],
    [
        'displays',
        MAX_DISPLAYS,
        409,
        async ({ server, owner, storeId }) => {
            await owner.call('setQrEnabled', { storeId, enabled: true })
            return async () => {
                const started = await owner.attempt('startPairing', { storeId })
                if (started.reply)
                    await server.signedOut.call('pairDisplay', started.reply)
                return started
            }
        },
    ],
    [
        'further stores',
        MAX_STORES_PER_OWNER - 1,
        409,
        ({ owner }) =>
            () =>
                owner.attempt('createStore', SAMPLE_STORE),
    ],
    [
        'further pay terms',
        MAX_HISTORY_ENTRIES - 1,
        409,
        ({ owner, worker: { membershipId } }) =>
            (count) =>
                owner.attempt('setPayTerms', {
                    membershipId,
                    from: addDays('2027-01-01', count),
                    hourlyWage: 11_000,
                }),
    ],
    [
        'largest uploads in a day',
        MAX_UPLOAD_MB_A_DAY / MAX_DOCUMENT_MB,
        429,
        ({ owner, worker: { membershipId } }) =>
            async () => {
                const filed = await owner.attempt(
                    'uploadDocument',
                    { membershipId, type: 'other' },
                    { upload: samplePdf(MAX_DOCUMENT_BYTES) },
                )
                if (filed.reply)
                    await owner.call('deleteDocument', {
                        documentId: filed.reply.id,
                    })
                return filed
            },
    ],
])('%s stop at %i', async (_name, limit, refusal, arrange) => {
    const attempt = await arrange(await testStore())
    const statuses = []
    for (let count = 0; count <= limit; count++)
        statuses.push((await attempt(count)).status)
    expect(statuses).toEqual([...Array<number>(limit).fill(200), refusal])
})

test("a day's quota is there again after 24 hours, and never stops a good press", async () => {
    const { server, worker } = await testStore()
    const far = () =>
        worker.attempt('clock', {
            kind: 'in',
            ...readingFrom({ distanceM: 900 }),
        })
    for (let count = 0; count < MAX_STRAY_PRESSES_A_DAY; count++) await far()
    expect((await press(worker, 'in')).status).toBe('accepted')
    await press(worker, 'out')
    await server.moveTo(server.clock() + DAY)
    expect((await far()).status).toBe(200)
})

test("an owner's stores keep documents up to their quota", async () => {
    const {
        server,
        owner,
        worker: { membershipId },
    } = await testStore()
    const file = () =>
        owner.attempt(
            'uploadDocument',
            { membershipId, type: 'other' },
            { upload: samplePdf(64) },
        )
    for (let count = 0; count < 4; count++) await file()
    // As if those had been many large ones, with room left for one more.
    await server.database.write((db) =>
        db
            .updateTable('documents')
            .set({ size: (MAX_DOCUMENT_MB_PER_OWNER * 1024 * 1024 - 64) / 4 })
            .execute(),
    )
    expect([(await file()).status, (await file()).status]).toEqual([200, 409])
})

test("one user's heavy calls past those that may wait are refused, and another's go on", async () => {
    const { server, owner, storeId } = await testStore()
    const rival = await openStore(await server.signIn('Rival'))
    const month = '2027-03'
    const outcomes = await Promise.all([
        ...Array.from({ length: MAX_HEAVY_CALLS_WAITING + 5 }, () =>
            owner.attempt('payrollCsv', { storeId, month }),
        ),
        rival.owner.attempt('payrollCsv', { storeId: rival.storeId, month }),
    ])
    const statuses = outcomes.map(({ status }) => status)
    expect(statuses).toContain(429)
    expect(statuses.filter((status) => status === 200).length).toBeGreaterThan(
        MAX_HEAVY_CALLS_WAITING,
    )
    expect(statuses.at(-1)).toBe(200)
})
