import { copyFileSync } from 'node:fs'
import { expect, test } from '@jest/globals'
import { sqliteFileIn } from '../storage/open'
import { installationAt, newFolder } from '../test/command'
import { contentsOf } from '../test/contents'
import { newPostgresUrl, postgresUrl } from '../test/testDatabase'

/** Sample data as release 0.1.0 stored it. Never make this file anew: every later release must open it. */
function restoreFirstFormat(folder: string): string {
    copyFileSync(
        'server/src/test/fixtures/format-1.sqlite',
        sqliteFileIn(folder),
    )
    return folder
}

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
