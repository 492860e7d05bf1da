import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from '@jest/globals'
import { dayOf, HOUR, MINUTE, monthOf, timeOf } from '@staff/core/time/seoul'
import { noticesOf, readingFrom } from '../harness/clockSetUp'
import { publishShift } from '../harness/setUp'
import { newInstallation } from '../test/command'
import { crowdAt, via } from '../test/crowd'
import { postgresUrl } from '../test/testDatabase'

test('three processes on one database make one record for a press and one alert for a shift, and answer alike', async () => {
    const installation = await newInstallation()
    const first = await installation.serve()
    const crowd = await crowdAt(first.origin, 6)
    const { owner, storeId, workers } = crowd
    const start = Date.now() - 40 * MINUTE
    for (const worker of workers) {
        await publishShift(crowd, worker, {
            date: dayOf(start),
            start: timeOf(start),
            end: timeOf(start + 5 * HOUR),
        })
    }
    await first.stop()
    // As if the shifts had been published in good time, and no server had run since.
    await (
        await installation.open()
    ).write(async (db) => {
        await db
            .updateTable('shifts')
            .set({ publishedAt: start - HOUR })
            .execute()
        await db
            .updateTable('timerProgress')
            .set({ doneUntil: start - HOUR })
            .execute()
    })

    const origins = (
        await Promise.all([1, 2, 3].map(() => installation.serve()))
    ).map(({ origin }) => origin)
    const latecomers = workers.slice(0, 3)
    for (const worker of latecomers) {
        const presses = Array.from({ length: 7 }).flatMap(() =>
            origins.map((origin) =>
                via(origin, worker).attempt('clock', {
                    kind: 'in',
                    ...readingFrom(),
                }),
            ),
        )
        const statuses = (await Promise.all(presses)).map(
            ({ status }) => status,
        )
        expect(statuses.filter((status) => status !== 409)).toEqual([200])
    }

    const owners = origins.map((origin) => via(origin, owner))
    for (const client of owners) {
        while (
            (await noticesOf(client, 'late', 'absent')).length < workers.length
        )
            await sleep(50)
        expect(await noticesOf(client, 'late', 'absent')).toHaveLength(
            workers.length,
        )
    }
    const day = dayOf(start)
    const month = monthOf(day)
    const answers = await Promise.all(
        owners.map(async (client) => [
            await client.call('attendanceLog', { storeId, from: day, to: day }),
            await client.call('schedule', { storeId, week: day }),
            await client.call('draftPayroll', { storeId, month }),
        ]),
    )
    expect(answers).toEqual([answers[0], answers[0], answers[0]])
})

// Several processes share a feed only on PostgreSQL.
if (postgresUrl)
    test('a change made on one process reaches an app that waits on another', async () => {
        const installation = await newInstallation()
        const [first, second] = [
            await installation.serve(),
            await installation.serve(),
        ]
        const { owner, storeId } = await crowdAt(first.origin, 0)
        const elsewhere = via(second.origin, owner)
        const { cursor: after } = await elsewhere.call('changes', {})
        const waiting = elsewhere.call('changes', { after })
        await owner.call('saveSales', {
            storeId,
            date: '2026-01-01',
            gross: 1000,
        })
        expect((await waiting).topics).toContain('sales')
    })
