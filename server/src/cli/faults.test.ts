import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { request, type IncomingMessage } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from '@jest/globals'
import { sql } from 'kysely'
import { sqliteFileIn } from '../storage/open'
import { isPostgres } from '../db/postgres'
import { openSqliteFile } from '../db/sqlite'
import { press, readingFrom } from '../harness/clockSetUp'
import { SAMPLE_STORE, type Worker } from '../harness/setUp'
import { installationAt, newFolder, newInstallation } from '../test/command'
import { crowdAt, via } from '../test/crowd'
import { testStore } from '../test/testServer'

const KILLS = Number(process.env.KILLS ?? 4)

/** A phone that clocks in and out, and repeats an unanswered press with its key. */
function phoneOf(worker: Worker) {
    const acknowledged: string[] = []
    async function pressNext(origin: string) {
        const kind = acknowledged.length % 2 === 0 ? 'in' : 'out'
        const headers = { 'idempotency-key': `press-${acknowledged.length}` }
        const outcome = await via(origin, worker)
            .attempt('clock', { kind, ...readingFrom() }, { headers })
            .catch(() => null)
        if (outcome?.error) throw new Error(outcome.error.message)
        if (outcome) acknowledged.push(outcome.reply.recordId)
        return outcome !== null
    }
    return { acknowledged, pressNext }
}

test(`killed ${KILLS} times under load, the server keeps every acknowledged press once, and retries finish the rest`, async () => {
    const installation = await newInstallation()
    let server = await installation.serve()
    const phones = (await crowdAt(server.origin, 12)).workers.map(phoneOf)

    for (let round = 0; round < KILLS; round++) {
        const running = server
        // At a different point of a batch each time.
        let answersLeft = 1 + ((round * 7) % 23)
        await Promise.all(
            phones.map(async (phone) => {
                while (await phone.pressNext(running.origin)) {
                    if (--answersLeft === 0)
                        setTimeout(
                            () => running.child.kill('SIGKILL'),
                            round % 5,
                        )
                }
            }),
        )
        await running.stop('SIGKILL')
        server = await installation.serve()
    }
    for (const phone of phones)
        expect(await phone.pressNext(server.origin)).toBe(true)

    const stored = await (
        await installation.open()
    ).read
        .selectFrom('clockRecords')
        .select('id')
        .execute()
    const acknowledged = phones.flatMap((phone) => phone.acknowledged)
    expect(acknowledged.length).toBeGreaterThan(KILLS * 10)
    expect(stored).toHaveLength(acknowledged.length)
    expect(new Set(stored.map(({ id }) => id))).toEqual(new Set(acknowledged))
}, 300_000)

test('SIGTERM lets a press that is under way finish, and the log holds no token or coordinate', async () => {
    const installation = await newInstallation()
    const server = await installation.serve()
    const { workers } = await crowdAt(server.origin, 1)
    const token = workers[0]?.token ?? ''
    const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
    }
    const sent = request(`${server.origin}/clock`, { method: 'POST', headers })
    await once(sent, 'continue')

    const exitCode = server.stop('SIGTERM')
    await sleep(200)
    sent.end(JSON.stringify({ kind: 'in', ...readingFrom() }))
    const [reply] = (await once(sent, 'response')) as [IncomingMessage]
    expect(JSON.parse((await reply.toArray()).join(''))).toMatchObject({
        status: 'accepted',
    })
    expect(await exitCode).toBe(0)
    expect(
        await (
            await installation.open()
        ).read
            .selectFrom('clockRecords')
            .select('id')
            .execute(),
    ).toHaveLength(1)
    expect(server.output()).not.toContain(token)
    expect(server.output()).not.toContain(String(SAMPLE_STORE.lng))
})

test('a full or disconnected database gives a retryable error, loses nothing, and recovers', async () => {
    const { server, owner, worker, storeId } = await testStore()
    const { read, write } = server.database
    const post = (index: number) =>
        owner.attempt(
            'postAnnouncement',
            { storeId, title: `Sample ${index}`, body: '가'.repeat(2000) },
            { headers: { 'idempotency-key': `post-${index}` } },
        )

    let outcomes
    if (isPostgres(read)) {
        // The posts wait on this lock, so their connections are cut in mid-transaction.
        const cut = await write(async (db) => {
            await sql`lock table announcements`.execute(db)
            const waiting = post(0)
            const victims = sql`select pg_terminate_backend(pid) from pg_locks where relation = 'announcements'::regclass and not granted`
            while ((await victims.execute(db)).rows.length === 0)
                await sleep(10)
            return waiting
        })
        outcomes = [cut]
    } else {
        await sql`pragma max_page_count = 1`.execute(read)
        outcomes = await Promise.all([0, 1, 2].map(post))
        // Reading still works.
        await worker.call('employeeHome', {})
        await sql`pragma max_page_count = 1000000`.execute(read)
    }
    expect(outcomes.map(({ status, error }) => [status, error?.code])).toEqual(
        outcomes.map(() => [503, 'unavailable']),
    )

    for (const index of outcomes.keys())
        expect((await post(index)).status).toBe(200)
    expect(
        await read.selectFrom('announcements').select('id').execute(),
    ).toHaveLength(outcomes.length)
    expect(await press(worker, 'in')).toMatchObject({ status: 'accepted' })
})

test('a database from a newer release is refused', async () => {
    const installation = await newInstallation()
    await (
        await installation.open()
    ).write((db) => sql`insert into formats values (999)`.execute(db))
    const { failed, output } = await installation.run(
        'serve',
        '--local',
        '--port',
        '0',
    )
    expect(failed).toBe(true)
    expect(output).toContain('format 999, from a newer release')
})

test("a newer release's file is left as it was, to the byte", async () => {
    const installation = installationAt(newFolder())
    const path = sqliteFileIn(installation.folder)
    openSqliteFile(path)
        .exec(
            'create table formats (version integer); insert into formats values (999)',
        )
        .close()
    const before = readFileSync(path)
    expect(
        (await installation.run('serve', '--local', '--port', '0')).failed,
    ).toBe(true)
    expect(readFileSync(path).equals(before)).toBe(true)
})
