import { expect, test } from '@jest/globals'
import { hire, publishShift } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

test('joining takes a code as typed, tells the owner, and activating numbers the member', async () => {
    const { server, owner, store } = await testStore()
    const jun = await server.signIn('Jun')
    const code = ` ${store.inviteCode.toLowerCase().replace(/^..../, '$& ')}`
    expect(await jun.call('findInvitation', { code })).toMatchObject({
        storeName: 'Sample Cafe',
    })
    const { id: membershipId, state } = await jun.call('joinStore', { code })
    expect(state).toBe('pending')
    expect((await jun.attempt('joinStore', { code })).error?.code).toBe(
        'alreadyMember',
    )
    expect((await owner.call('inbox', {})).notices[0]).toMatchObject({
        title: 'Jun asked to join',
        subject: membershipId,
    })

    const member = await owner.call('activateMember', {
        membershipId,
        legalName: '김준',
        joinedAt: '2027-03-01',
        hourlyWage: '10,700원',
    })
    expect(member).toMatchObject({
        state: 'active',
        staffNumber: 2,
        name: '김준',
        terms: [{ from: '2027-03-01', hourlyWage: 10_700 }],
    })
})

test('a renewed store code ends the old one', async () => {
    const { owner, worker, store, storeId } = await testStore()
    await owner.call('renewInviteCode', { storeId })
    expect(
        (await worker.attempt('findInvitation', { code: store.inviteCode }))
            .status,
    ).toBe(404)
})

test('a leaver loses later shifts, and rejoins after their last day with the same number', async () => {
    const place = await testStore()
    const { server, owner, worker } = place
    const { membershipId } = worker
    const kept = await publishShift(place, worker, {
        date: '2027-03-09',
        start: '22:00',
        end: '02:00',
    })
    await publishShift(place, worker, {
        date: '2027-03-10',
        start: '09:00',
        end: '14:00',
    })
    expect(
        await owner.call('endMembership', {
            membershipId,
            leftAt: '2027-03-09',
        }),
    ).toMatchObject({ state: 'active' })
    expect(
        await server.database.read.selectFrom('shifts').select('id').execute(),
    ).toEqual([{ id: kept.id }])

    await server.moveTo('2027-03-10T00:00')
    expect(await worker.call('member', { membershipId })).toMatchObject({
        state: 'left',
    })
    await expect(
        hire(place, worker, { joinedAt: '2027-03-09' }),
    ).rejects.toThrow('overlaps')
    const pending = (await worker.call('me', {})).memberships[1]
    const again = await owner.call('activateMember', {
        membershipId: pending?.id ?? '',
        legalName: 'Mina',
        joinedAt: '2027-03-10',
        hourlyWage: 11_000,
    })
    expect(again.staffNumber).toBe(1)
})

test('a last day can be taken back, until the person asks to rejoin', async () => {
    const { owner, worker, store } = await testStore()
    const { membershipId } = worker
    const end = () =>
        owner.call('endMembership', { membershipId, leftAt: '2027-03-01' })
    await end()
    expect(
        await owner.call('resumeMembership', { membershipId }),
    ).toMatchObject({ state: 'active', leftAt: null })
    await end()
    await worker.call('joinStore', { code: store.inviteCode })
    expect(
        (await owner.attempt('resumeMembership', { membershipId })).error?.code,
    ).toBe('alreadyRejoined')
})

test('a declined applicant is told, and may ask again', async () => {
    const { server, owner, store, worker } = await testStore()
    const jun = await server.signIn('Jun')
    const code = store.inviteCode
    await owner.call('declineMember', {
        membershipId: (await jun.call('joinStore', { code })).id,
    })
    expect((await jun.call('inbox', {})).notices).toMatchObject([
        { kind: 'declined' },
    ])
    expect(await jun.call('joinStore', { code })).toMatchObject({
        state: 'pending',
    })
    expect(
        (
            await owner.attempt('declineMember', {
                membershipId: worker.membershipId,
            })
        ).error?.code,
    ).toBe('notPending')
})

test('a hire date cannot move past a shift', async () => {
    const place = await testStore()
    await publishShift(place, place.worker, {
        date: '2027-03-09',
        start: '09:00',
        end: '14:00',
    })
    const { error } = await place.owner.attempt('updateMember', {
        membershipId: place.worker.membershipId,
        joinedAt: '2027-03-10',
    })
    expect(error?.fields?.joinedAt).toContain('Mar 9, 2027')
})

test('pay terms are added, moved and deleted, but the last one stays', async () => {
    const { owner, worker } = await testStore()
    const { membershipId } = worker
    await owner.call('setPayTerms', {
        membershipId,
        from: '2027-04-01',
        hourlyWage: 110_000,
    })
    await owner.call('setPayTerms', {
        membershipId,
        from: '2027-04-16',
        replaces: '2027-04-01',
        hourlyWage: 11_000,
    })
    await owner.call('deletePayTerms', { membershipId, from: '2020-01-01' })
    expect(
        (
            await owner.attempt('deletePayTerms', {
                membershipId,
                from: '2027-04-16',
            })
        ).error?.code,
    ).toBe('lastEntry')
    expect((await worker.call('member', { membershipId })).terms).toMatchObject(
        [{ from: '2027-04-16', hourlyWage: 11_000 }],
    )
})

test('the five-or-more setting holds from its date', async () => {
    const { server, owner, storeId } = await testStore()
    await owner.call('setStoreSize', {
        storeId,
        from: '2027-04-01',
        fivePlusStaff: true,
    })
    expect((await owner.call('me', {})).stores[0]?.fivePlusStaff).toBe(false)
    await server.moveTo('2027-04-01T00:00')
    expect((await owner.call('me', {})).stores[0]?.fivePlusStaff).toBe(true)
})

test('a change to the profile leaves the fields that it does not name', async () => {
    const { worker } = await testStore()
    await worker.call('updateMe', { phone: '010 1234-5678' })
    expect(
        await worker.call('updateMe', { pushToken: 'sample' }),
    ).toMatchObject({ displayName: 'Mina', phone: '01012345678' })
    expect(await worker.call('updateMe', { phone: '' })).toMatchObject({
        phone: null,
    })
})
