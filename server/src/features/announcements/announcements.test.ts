import { expect, test } from '@jest/globals'
import { ANNOUNCEMENT_PAGE } from '@staff/core/contract/announcements'
import type { Person } from '../../harness/client'
import { hire, openStore } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

const pushedTo = async (person: Person) =>
    (await person.call('inbox', {})).notices.filter(
        ({ kind }) => kind === 'announcement',
    )

test('an announcement is pushed once to each active member, as text, and to nobody else', async () => {
    const place = await testStore()
    const { server, owner, worker, store, storeId } = place
    const pending = await server.signIn('Pending')
    await pending.call('joinStore', { code: store.inviteCode })
    const former = await hire(place, await server.signIn('Former'))
    await owner.call('endMembership', {
        membershipId: former.membershipId,
        leftAt: '2027-03-07',
    })
    const elsewhere = await hire(
        await openStore(owner),
        await server.signIn('Elsewhere'),
    )

    const title = '<b>=1+1" {{opening}} $t(errors.notFound)'
    await owner.call('postAnnouncement', {
        storeId,
        title,
        body: '😀'.repeat(101),
    })

    expect(await pushedTo(worker)).toMatchObject([
        {
            title: `Announcement: ${title}`,
            body: `${'😀'.repeat(100)}…`,
            opens: 'announcements',
        },
    ])
    for (const person of [pending, former, elsewhere, owner])
        expect(await pushedTo(person)).toEqual([])
})

test('announcements come in pages, newest first, without those taken down', async () => {
    const { owner, worker, storeId } = await testStore()
    const post = (title: string) =>
        owner.call('postAnnouncement', { storeId, title, body: 'Sample' })
    for (let index = 0; index <= ANNOUNCEMENT_PAGE; index++)
        await post(`No. ${index}`)
    await owner.call('deleteAnnouncement', {
        announcementId: (await post('Mistake')).id,
    })

    const first = await worker.call('announcements', { storeId })
    expect(first.announcements[0]?.title).toBe(`No. ${ANNOUNCEMENT_PAGE}`)
    expect(first.more).toBe(true)
    expect(
        await worker.call('announcements', {
            storeId,
            before: first.announcements.at(-1)?.id,
        }),
    ).toMatchObject({ announcements: [{ title: 'No. 0' }], more: false })
})

test('a title has at most 60 characters and a body 2,000', async () => {
    const { owner, storeId } = await testStore()
    const post = (extra: number) =>
        owner.attempt('postAnnouncement', {
            storeId,
            title: '가'.repeat(60 + extra),
            body: '가'.repeat(2000 + extra),
        })
    expect((await post(0)).status).toBe(200)
    expect((await post(1)).error?.fields).toEqual({
        title: 'Use at most 60 characters.',
        body: 'Use at most 2,000 characters.',
    })
})
