import { describe, expect, test } from '@jest/globals'
import { addDays, DAY } from '@staff/core/time/seoul'
import { openDatabase } from '../../storage/open'
import { createClient, inProcess } from '../../harness/client'
import { noticesOf, press, readingFrom } from '../../harness/clockSetUp'
import { createHarness, type Harness } from '../../harness/server'
import {
    hire,
    northOfStore,
    openStore,
    publishShift,
} from '../../harness/setUp'
import { createApp } from '../../api/app'
import { TEST_START } from '../../test/samples/sample'
import { newPostgresUrl, postgresUrl } from '../../test/testDatabase'
import { testStore } from '../../test/testServer'
import { drawCodes } from './qrCodes'

const MORNING = { date: '2027-03-08', start: '09:00', end: '14:00' }

const recordsOn = ({ database }: Harness) =>
    database.read.selectFrom('clockRecords').selectAll().orderBy('id').execute()

async function storeWithQr() {
    const store = await testStore()
    const { owner, storeId } = store
    await owner.call('setQrEnabled', { storeId, enabled: true })
    return { ...store, codes: await owner.call('qrCodes', { storeId }) }
}

describe('a press', () => {
    test('works with the shortest bodies, and a scan alternates', async () => {
        const { worker, storeId, codes } = await storeWithQr()
        const body = {
            method: 'gps',
            ...northOfStore(40),
            accuracyM: 10,
            mock: false,
        } as const
        const scan = { storeId, code: codes.live }
        expect([
            await worker.call('clock', { kind: 'in', ...body }),
            await worker.call('clockByQr', scan),
            await worker.call('clockByQr', scan),
        ]).toMatchObject(
            ['in', 'out', 'in'].map((kind) => ({
                kind,
                status: 'accepted',
                flagReason: null,
                marked: false,
            })),
        )
    })

    test('keeps the distance of a rejected attempt and not its coordinates, and erases the others after 90 days', async () => {
        const { server, worker } = await testStore()
        await press(worker, 'in', { distanceM: 2000 })
        await press(worker, 'in')
        await server.moveTo(server.clock() + 90 * DAY - 1)
        const far = {
            status: 'rejected',
            distanceM: 2000,
            lat: null,
            lng: null,
        }
        const near = { status: 'accepted', distanceM: 40, platform: 'android' }
        expect(await recordsOn(server)).toMatchObject([
            far,
            { ...near, ...northOfStore(40) },
        ])
        await server.moveTo(server.clock() + 1)
        expect(await recordsOn(server)).toMatchObject([
            far,
            { ...near, lat: null, lng: null },
        ])
    })

    test('from a browser is marked, but only outside local mode', async () => {
        const { server, worker } = await testStore()
        const fromBrowser = { ...readingFrom(), platform: 'web' } as const
        expect(
            await worker.call('clock', { kind: 'in', ...fromBrowser }),
        ).toMatchObject({ marked: false })

        await server.database.write((db) =>
            db
                .updateTable('users')
                .set({ identity: 'kakao:1' })
                .where('id', '=', worker.userId)
                .execute(),
        )
        const app = await createApp({
            ...server,
            settings: { ...server.settings, local: false },
        })
        const hosted = createClient(inProcess(app), worker.token)
        expect(
            await hosted.call('clock', { kind: 'out', ...fromBrowser }),
        ).toMatchObject({
            status: 'accepted',
            marked: true,
        })
        await app.close()
    })

    test('at two stores needs a store to go in, and goes out only where it went in', async () => {
        const { server, owner, worker, storeId } = await testStore()
        const second = await openStore(owner)
        await hire(second, worker)
        const refusal = async (kind: 'in' | 'out', at?: string) =>
            (
                await worker.attempt('clock', {
                    kind,
                    storeId: at,
                    ...readingFrom(),
                })
            ).error?.code
        expect(await refusal('in')).toBe('chooseStore')
        expect(await refusal('in', storeId)).toBeUndefined()
        expect(await refusal('in', second.storeId)).toBe('alreadyClockedIn')
        expect(await refusal('out', second.storeId)).toBe('clockedInElsewhere')
        expect(await refusal('out')).toBeUndefined()
        expect(await recordsOn(server)).toMatchObject([
            { storeId },
            { storeId },
        ])
    })

    test("tells the owner of a person's first flag of each day", async () => {
        const { server, owner, worker } = await testStore()
        await press(worker, 'in', { mock: true })
        await press(worker, 'out', { distanceM: null })
        expect(await noticesOf(owner, 'recordFlagged')).toHaveLength(1)
        await server.moveTo('2027-03-09T00:00')
        await press(worker, 'in', { mock: true })
        expect(await noticesOf(owner, 'recordFlagged')).toHaveLength(2)
    })
})

describe('QR codes', () => {
    test('match the published example', () => {
        const store = {
            id: '11111111-2222-4333-8444-555555555555',
            qrSecret: Buffer.from(
                Array.from({ length: 32 }, (_, byte) => byte),
            ).toString('hex'),
        }
        expect(drawCodes(store, 1_799_193_600_999)).toMatchObject({
            live: 'L.1799193600.HR8P8Jj7bmq3Glt_G80KGg',
            poster: 'P.skKOf9XZgKGvPgwHE9oKKQ',
        })
    })

    test('are rejected with the cause, and turning QR off ends them for good', async () => {
        const { server, owner, worker, storeId, codes } = await storeWithQr()
        const other = { storeId: (await openStore(owner)).storeId }
        await owner.call('setQrEnabled', { ...other, enabled: true })
        const causeFor = async (code: string) =>
            (await worker.call('clockByQr', { storeId, code })).rejectReason

        expect(
            await causeFor((await owner.call('qrCodes', other)).poster),
        ).toBe('qr_unknown')
        await server.moveTo(codes.liveUntil + 1)
        expect(await causeFor(codes.live)).toBe('qr_expired')
        const redated = codes.live.replace(
            /\d+/,
            String(codes.liveUntil / 1000),
        )
        expect(await causeFor(redated)).toBe('qr_unknown')
        await owner.call('setQrEnabled', { storeId, enabled: false })
        expect(await causeFor(codes.poster)).toBe('qr_off')
        await owner.call('setQrEnabled', { storeId, enabled: true })
        expect(await causeFor(codes.poster)).toBe('qr_unknown')
    })
})

describe('alerts', () => {
    test('none is raised for a shift published after its start', async () => {
        const store = await testStore('2027-03-08T09:01')
        await publishShift(store, store.worker, MORNING)
        await store.server.moveTo('2027-03-08T09:40')
        await press(store.worker, 'in')
        const { roster } = await store.owner.call('ownerHome', {})
        expect(roster).toMatchObject([{ state: 'late', lateMin: 40 }])
        expect(await noticesOf(store.owner, 'late', 'absent')).toEqual([])
    })

    test('the timer catches up on more absences than one batch holds, each once', async () => {
        const store = await testStore()
        const { server, owner } = store
        // Six start together each day, so some batches end among equal starts.
        for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) {
            const worker = await hire(store, await server.signIn(name))
            await publishShift(store, worker, MORNING)
        }
        await server.moveTo(TEST_START)
        await server.database.write(async (db) => {
            const rows = await db.selectFrom('shifts').selectAll().execute()
            const copies = rows.flatMap((row) =>
                Array.from({ length: 24 }, (_, index) => ({
                    ...row,
                    id: crypto.randomUUID(),
                    date: addDays(row.date, index + 1),
                    start: row.start + (index + 1) * DAY,
                    end: row.end + (index + 1) * DAY,
                })),
            )
            await db.insertInto('shifts').values(copies).execute()
        })
        await Promise.all(
            [1, 2, 3].map(() => server.moveTo('2027-04-08T08:00')),
        )
        expect(await noticesOf(owner, 'absent')).toHaveLength(150)
    })
})

/** On PostgreSQL each has a pool of its own, as two processes would. */
async function twoServers(): Promise<[Harness, Harness]> {
    const location = postgresUrl
        ? { url: await newPostgresUrl(postgresUrl) }
        : 'memory'
    const first = await openDatabase(location)
    const second = postgresUrl ? await openDatabase(location) : first
    return [
        await createHarness(first, TEST_START),
        await createHarness(second, TEST_START),
    ]
}

test.each([1, 2])(
    'twenty simultaneous presses at %i store(s) make one record',
    async (storeCount) => {
        const servers = await twoServers()
        const [first, second] = servers
        const owner = await first.signIn('Owner')
        const person = await first.signIn('Mina')
        const storeIds = []
        while (storeIds.length < storeCount) {
            const workplace = await openStore(owner)
            await hire(workplace, person)
            storeIds.push(workplace.storeId)
        }
        const presses = storeIds.flatMap((storeId) =>
            servers.flatMap(({ app }) =>
                Array.from({ length: 10 / storeCount }, () =>
                    createClient(inProcess(app), person.token).attempt(
                        'clock',
                        { kind: 'in', storeId, ...readingFrom() },
                    ),
                ),
            ),
        )
        const statuses = (await Promise.all(presses)).map(
            ({ status }) => status,
        )
        const records = await recordsOn(second)
        for (const server of servers) await server.close()

        expect(statuses.toSorted((a, b) => a - b)).toEqual([
            200,
            ...Array<number>(19).fill(409),
        ])
        expect(records).toHaveLength(1)
    },
)
