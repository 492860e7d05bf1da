import { copyFileSync } from 'node:fs'
import { expect, test } from '@jest/globals'
import { sqliteFileIn } from '../storage/open'
import { createHarness } from '../harness/server'
import { installationAt, newFolder, newInstallation } from '../test/command'
import { contentsOf } from '../test/contents'
import expected from '../test/fixtures/format-1.json'
import { newPostgresUrl, postgresUrl } from '../test/testServer'

/** Sample data as release 0.1.0 stored it. Never make this file anew: every later release must open it. */
function restoreFirstFormat(folder: string): string {
    copyFileSync(
        'server/src/test/fixtures/format-1.sqlite',
        sqliteFileIn(folder),
    )
    return folder
}

test('a database of the first format opens whole', async () => {
    const installation = await newInstallation()
    restoreFirstFormat(installation.folder)
    if (installation.url) await installation.run('move-to-postgres')
    const database = await installation.open()
    const rows = Object.entries(await contentsOf(database)).map(
        ([table, contents]) => [table, contents.size] as const,
    )
    expect({ ...Object.fromEntries(rows), formats: 1 }).toMatchObject(
        expected.rows,
    )

    const { app } = await createHarness(database, expected.now)
    for (const { url, token, reply } of expected.calls) {
        const answer = await app.inject({
            url,
            headers: {
                authorization: `Bearer ${token}`,
                'accept-language': 'en',
            },
        })
        expect(answer.json()).toMatchObject(reply)
    }
})

test('move-to-postgres says what it needs', async () => {
    const { failed, output } = await installationAt(
        restoreFirstFormat(newFolder()),
    ).run('move-to-postgres')
    expect(failed).toBe(true)
    expect(output).toContain('Set DATABASE_URL')
})

// Only `npm run test:postgres` has a cluster to move to.
for (const cluster of postgresUrl ? [postgresUrl] : []) {
    test('one command moves every row to PostgreSQL, once, and a backup brings every row back', async () => {
        const folder = restoreFirstFormat(newFolder())
        const original = await contentsOf(await installationAt(folder).open())
        const moved = installationAt(folder, await newPostgresUrl(cluster))
        expect(await moved.run('move-to-postgres')).toMatchObject({
            failed: false,
        })
        expect((await moved.run('move-to-postgres')).output).toContain(
            'already holds',
        )
        expect(await contentsOf(await moved.open())).toEqual(original)

        const restored = installationAt(newFolder())
        await moved.run('backup', sqliteFileIn(restored.folder))
        expect(await contentsOf(await restored.open())).toEqual(original)
    })
}
