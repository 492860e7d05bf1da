import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterEach, describe, expect, test } from '@jest/globals'
import type { StubReview } from '@staff/core/contract/payStub'
import { BaseLineKind } from '@staff/core/contract/payStatement'
import { HOUR } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import { postgresDatabase } from '../db/postgres'
import { openSqliteFile, sqliteDatabase } from '../db/sqlite'
import { createClient, inProcess } from '../harness/client'
import { addWorkedSession, noticesOf } from '../harness/clockSetUp'
import { createHarness } from '../harness/server'
import { contentsOf } from '../test/contents'
import { newPostgresUrl, postgresUrl } from '../test/testDatabase'
import { FORMAT, storedFormat } from './migrate'
import { openDatabase, sqliteFileIn, type DatabaseLocation } from './open'
import { runScript } from './runScript'
import { loadIntoPostgres } from './transfer'

interface Fixture {
    readonly now: number
    readonly rows: Record<string, number>
    readonly calls: {
        url: string
        token: string
        reply: Record<string, unknown>
    }[]
}

const cleanUps: (() => unknown)[] = []

afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp()
})

const fixtureOf = (name: string) =>
    JSON.parse(
        readFileSync(`server/src/test/fixtures/${name}.json`, 'utf8'),
    ) as Fixture

/** A stored database as its release left it, on the database under test. Never make these files anew. */
async function restore(name: string): Promise<DatabaseLocation> {
    const folder = mkdtempSync(join(tmpdir(), 'staff-test-'))
    cleanUps.push(() => {
        rmSync(folder, { recursive: true })
    })
    copyFileSync(
        `server/src/test/fixtures/${name}.sqlite`,
        sqliteFileIn(folder),
    )
    if (!postgresUrl) return { folder }
    const url = await newPostgresUrl(postgresUrl)
    const [file, postgres] = [
        openSqliteFile(sqliteFileIn(folder)),
        postgresDatabase(url),
    ]
    // Both databases read the same SQL, so the file's own schema serves.
    for (const statement of file
        .prepare<[], string>(
            'select sql from sqlite_schema where sql is not null order by rowid',
        )
        .pluck()
        .all())
        await runScript(postgres.read, statement)
    for (const table of file
        .prepare<[], string>(
            "select name from sqlite_schema where name = 'formats' or name like 'kysely%'",
        )
        .pluck()
        .all())
        for (const row of file
            .prepare<[], object>(`select * from ${table}`)
            .all())
            await sql`insert into ${sql.id(table)} values (${sql.join(Object.values(row))})`.execute(
                postgres.read,
            )
    await loadIntoPostgres(file, postgres)
    file.close()
    await postgres.close()
    return { url }
}

async function open(name: string) {
    const { now, calls } = fixtureOf(name)
    const server = await createHarness(
        await openDatabase(await restore(name)),
        now,
    )
    cleanUps.push(server.close)
    const owner = createClient(inProcess(server.app), calls[0]?.token)
    return { server, owner }
}

/** Format 1's release held work with no shift overdue after 16 hours. Now it is 12. */
const withEarlierOverdue = (
    reply: Record<string, unknown>,
): Record<string, unknown> =>
    JSON.parse(JSON.stringify(reply), (name, value: unknown) =>
        name === 'overdueAt' && typeof value === 'number'
            ? value - 4 * HOUR
            : value,
    ) as Record<string, unknown>

describe.each([
    ['format-1', withEarlierOverdue],
    ['format-1-payroll', withEarlierOverdue],
    ['format-2', (reply: Record<string, unknown>) => reply],
])('%s', (name, byTodaysRules) => {
    test('opens whole, and answers as its release did', async () => {
        const { rows, calls } = fixtureOf(name)
        const { server } = await open(name)
        const counts = Object.entries(await contentsOf(server.database)).map(
            ([table, contents]) => [table, contents.size] as const,
        )
        expect(Object.fromEntries(counts)).toMatchObject({
            ...rows,
            formats: FORMAT,
        })
        for (const { url, token, reply } of calls) {
            const answer = await server.app.inject({
                url,
                headers: {
                    authorization: `Bearer ${token}`,
                    'accept-language': 'en',
                },
            })
            expect(answer.json()).toMatchObject(byTodaysRules(reply))
        }
    })
})

describe("format 1's payroll", () => {
    async function march() {
        const { server, owner } = await open('format-1-payroll')
        const storeId = (await owner.call('me', {})).stores[0]?.id ?? ''
        const stubOf = async (name: string, month = '2027-03') => {
            const { stubs } = await owner.call('draftPayroll', {
                storeId,
                month,
            })
            return owner.call('reviewStub', {
                stubId:
                    stubs.find((stub) => stub.name === `Sample ${name}`)?.id ??
                    '',
            })
        }
        return { server, owner, storeId, stubOf }
    }

    test('the new rules reopen no sent stub, even when later work shares its last week', async () => {
        const { owner, stubOf } = await march()
        for (const name of ['Long days', 'Cover', 'Salaried', 'Giver']) {
            await addWorkedSession(
                { owner },
                await stubOf(name),
                '2027-04-02T09:00',
                '2027-04-02T10:00',
            )
            expect((await stubOf(name)).outOfDateBy).toBeNull()
            expect((await stubOf(name, '2027-04')).waitsFor).not.toContain(
                'earlierStubOutOfDate',
            )
        }
    })

    test('a change of facts still does, and one that was out of date holds up the next month until it is settled', async () => {
        const { owner, stubOf } = await march()
        await addWorkedSession(
            { owner },
            await stubOf('Giver'),
            '2027-03-23T09:00',
            '2027-03-23T10:00',
        )
        expect((await stubOf('Giver')).outOfDateBy).not.toBeNull()
        expect((await stubOf('Out of date', '2027-04')).waitsFor).toContain(
            'earlierStubOutOfDate',
        )
        await owner.call('settleStub', {
            stubId: (await stubOf('Out of date')).id,
        })
        expect((await stubOf('Out of date', '2027-04')).waitsFor).not.toContain(
            'earlierStubOutOfDate',
        )
    })

    test('staff keep their five lines, their absences, their cover and what was settled elsewhere', async () => {
        const { owner, stubOf } = await march()
        const corrections = new Map<string, StubReview>()
        for (const name of [
            'Long days',
            'Cover',
            'Giver',
            'Salaried',
            'Leaver',
            'Settled',
        ]) {
            const sent = await stubOf(name)
            const correction = await owner.call('correctStub', {
                stubId: sent.id,
            })
            corrections.set(name, correction)
            const lines = (stub: StubReview) =>
                BaseLineKind.options.map((kind) => stub[kind])
            expect(lines(correction)).toEqual(
                name === 'Settled' ? [88_000, 0, 0, 0, 0] : lines(sent),
            )
        }
        expect(corrections.get('Salaried')?.missedShifts).toMatchObject([
            { date: '2027-03-10', absent: true },
        ])
        expect(corrections.get('Cover')?.findings).toMatchObject([
            { kind: 'weeklyHolidayExcess', amount: -46_200 },
            { kind: 'partTimeOvertime', amount: 38_500 },
        ])
        expect(corrections.get('Settled')).toMatchObject({
            net: 88_000,
            paidSoFar: 88_000,
        })
    })

    test('staff are offered an agreed week from their recent schedule', async () => {
        const { server, owner, stubOf } = await march()
        const { membershipId } = await stubOf('Long days')
        await server.moveTo('2027-04-06T12:00')
        expect(
            (await owner.call('member', { membershipId })).proposedWeek,
        ).toMatchObject(
            [0, 6].map((weekday) => ({
                weekday,
                start: '09:00',
                end: '22:00',
                breakMin: 60,
            })),
        )
    })

    test('an alert that was given is not given again', async () => {
        const { server, owner, stubOf } = await march()
        const before = await noticesOf(owner, 'late', 'absent')
        const { membershipId } = await stubOf('Salaried')
        await addWorkedSession(
            { owner },
            { membershipId },
            '2027-03-10T20:00',
            '2027-03-10T21:00',
        )
        await server.moveTo(server.clock())
        expect(before.length).toBeGreaterThan(0)
        expect(await noticesOf(owner, 'late', 'absent')).toEqual(before)
    })
})

test('a migration that fails changes nothing', async () => {
    const location = await restore('format-1')
    const connect = () =>
        'url' in location
            ? postgresDatabase(location.url)
            : sqliteDatabase(openSqliteFile(sqliteFileIn(location.folder)))
    const database = connect()
    cleanUps.push(database.close)
    // The last table that format 2 makes.
    await runScript(database.read, 'create table usage (id text)')
    await expect(openDatabase(location)).rejects.toThrow('Nothing was changed')
    expect(await storedFormat(database.read)).toBe(1)
    await runScript(database.read, 'drop table usage')
    await (await openDatabase(location)).close()
    expect(await storedFormat(database.read)).toBe(FORMAT)
})
