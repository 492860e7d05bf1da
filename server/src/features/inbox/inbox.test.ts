import { expect, test } from '@jest/globals'
import { MAX } from 'uuid'
import { noticesOf } from '../../harness/clockSetUp'
import { testStore } from '../../test/testServer'
import { notify } from './notify'

test("an inbox is paged, read up to a notice, and its user's own", async () => {
    const { server, owner, worker, storeId } = await testStore()
    await server.database.write(async (db) => {
        for (let turn = 0; turn < 120; turn++) {
            await notify(
                { db, now: server.clock(), changed: [] },
                {
                    userId: worker.userId,
                    storeId,
                    kind: 'declined',
                    opens: 'employeeHome',
                    key: `event ${turn % 60}`,
                },
            )
        }
    })
    const all = await noticesOf(worker, 'declined')
    expect(all).toHaveLength(60)
    expect(await worker.call('unreadNotices', {})).toEqual(all.slice(0, 10))

    await owner.call('markInboxRead', { upTo: MAX })
    await worker.call('markInboxRead', { upTo: all[2]?.id ?? '' })
    expect(await worker.call('unreadNotices', {})).toEqual(all.slice(0, 2))
    expect(await owner.call('unreadNotices', {})).toEqual([])
})
