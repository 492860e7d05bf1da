import { join } from 'node:path'
import { expect, test } from '@jest/globals'
import { sqliteFileIn } from '../storage/open'
import { press } from '../harness/clockSetUp'
import { samplePdf } from '../harness/sampleFiles'
import { installationAt, newFolder, newInstallation } from '../test/command'
import { crowdAt, via } from '../test/crowd'

test('a backup taken during writes restores, with every press acknowledged before it', async () => {
    const installation = await newInstallation()
    const { owner, workers } = await crowdAt(
        (await installation.serve()).origin,
        4,
    )
    const membershipId = workers[0]?.membershipId ?? ''
    const { id: documentId } = await owner.call(
        'uploadDocument',
        { membershipId, type: 'contract' },
        { upload: samplePdf() },
    )
    const earlier = await Promise.all(
        workers.map((worker) => press(worker, 'in')),
    )

    const finished = new AbortController()
    const load = workers.map(async (worker) => {
        while (!finished.signal.aborted) {
            await press(worker, 'out')
            await press(worker, 'in')
        }
    })
    const restored = installationAt(newFolder())
    const backup = await installation.run(
        'backup',
        sqliteFileIn(restored.folder),
    )
    finished.abort()
    await Promise.all(load)
    expect(backup).toMatchObject({ failed: false })

    const ownerThere = via((await restored.serve()).origin, owner)
    for (const { recordId, time } of earlier)
        expect(
            await ownerThere.call('clockRecord', { recordId }),
        ).toMatchObject({ time })
    expect(
        (await ownerThere.call('documentFile', { documentId })).bytes,
    ).toEqual(samplePdf())
    // One snapshot: each record has its session, and each session its records.
    const { read } = await restored.open()
    const sessions = await read.selectFrom('workSessions').selectAll().execute()
    const records = await read.selectFrom('clockRecords').select('id').execute()
    expect(records.length).toBeGreaterThan(earlier.length)
    expect(
        new Set(
            sessions.flatMap(({ inRecordId, outRecordId }) =>
                outRecordId ? [inRecordId, outRecordId] : [inRecordId],
            ),
        ),
    ).toEqual(new Set(records.map(({ id }) => id)))
})

test('a backup never overwrites a file, and says when there is no database', async () => {
    const installation = installationAt(newFolder())
    const target = join(installation.folder, 'backup.sqlite')
    expect((await installation.run('backup', target)).output).toContain(
        'There is no database at',
    )
    await installation.open()
    expect((await installation.run('backup', target)).failed).toBe(false)
    expect((await installation.run('backup', target)).output).toContain(
        'already exists',
    )
})
