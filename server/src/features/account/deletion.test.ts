import { expect, test } from '@jest/globals'
import { addWorkedSession, noticesOf, press } from '../../harness/clockSetUp'
import { sendFor } from '../../harness/payrollSetUp'
import { testStore } from '../../test/testServer'

const upload = Buffer.from('%PDF-1.4 sample')

test("an employee's deletion removes the person, and leaves the store its labour records", async () => {
    const { server, owner, worker } = await testStore()
    const { membershipId } = worker
    await worker.call('updateMe', { phone: '010-0000-0000', pushToken: 'a' })
    for (const type of ['contract', 'health_cert'] as const)
        await worker.call('uploadDocument', { membershipId, type }, { upload })
    await press(worker, 'in')
    await server.moveTo('2027-03-08T12:00')
    await press(worker, 'out')

    await worker.call('deleteAccount', {})

    const db = server.database.read
    expect((await worker.attempt('me', {})).status).toBe(401)
    expect(await owner.call('member', { membershipId })).toMatchObject({
        name: 'Mina',
        phone: null,
        leftAt: null,
    })
    expect(await owner.call('documents', { membershipId })).toMatchObject([
        { type: 'contract' },
    ])
    expect(
        await db.selectFrom('documentFiles').selectAll().execute(),
    ).toHaveLength(1)
    expect(
        await db.selectFrom('clockRecords').selectAll().execute(),
    ).toMatchObject(Array(2).fill({ status: 'accepted', lat: null, lng: null }))
    expect(
        await db
            .selectFrom('users')
            .selectAll()
            .where('id', '=', worker.userId)
            .execute(),
    ).toMatchObject([{ displayName: '', pushToken: null }])
    expect(await noticesOf(owner, 'accountDeleted')).toMatchObject([
        { title: 'Mina deleted their account', subject: membershipId },
    ])
    const again = await server.signIn('Mina')
    expect((await again.call('me', {})).memberships).toEqual([])
})

test('a request to join goes with the account, and so does the notice of it', async () => {
    const { server, owner, store, storeId } = await testStore()
    const jun = await server.signIn('Jun')
    await jun.call('joinStore', { code: store.inviteCode })
    await jun.call('deleteAccount', {})
    expect(await owner.call('listMembers', { storeId })).toHaveLength(1)
    expect(JSON.stringify(await noticesOf(owner))).not.toContain('Jun')
})

test('an owner can go once nobody is employed; the store closes, and former staff keep what is theirs', async () => {
    const workplace = await testStore()
    const { server, owner, worker, store } = workplace
    const { membershipId } = worker
    await addWorkedSession(
        workplace,
        worker,
        '2027-02-02T09:00',
        '2027-02-02T13:00',
    )
    const { id: stubId } = await sendFor(workplace, worker, '2027-02')
    const stub = await worker.call('payStub', { stubId })
    const code = { code: store.inviteCode }
    const jun = await server.signIn('Jun')
    await jun.call('joinStore', code)
    expect((await owner.attempt('deleteAccount', {})).error?.message).toMatch(
        /People still work at Sample Cafe/,
    )
    expect((await jun.call('me', {})).memberships).toHaveLength(1)

    await owner.call('endMembership', { membershipId, leftAt: '2027-03-08' })
    await owner.call('deleteAccount', {})

    await server.moveTo('2027-03-09T08:00')
    expect((await jun.call('me', {})).memberships).toEqual([])
    expect((await jun.attempt('joinStore', code)).status).toBe(404)
    expect(await worker.call('payStub', { stubId })).toEqual(stub)
    const february = { membershipId, from: '2027-02-01', to: '2027-02-28' }
    expect((await worker.attempt('myAttendance', february)).status).toBe(200)
})
