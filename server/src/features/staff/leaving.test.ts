import { expect, test } from '@jest/globals'
import { addWork } from '../../test/payrollMonth'
import { press } from '../../harness/clockSetUp'
import { draftFor, sendFor } from '../../harness/payrollSetUp'
import { samplePdf } from '../../harness/sampleFiles'
import { hire, publishShift } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

test('a former employee no longer reads announcements, or deletes the contract', async () => {
    const { server, owner, worker, storeId } =
        await testStore('2027-03-08T09:00')
    const { membershipId } = worker
    await owner.call('postAnnouncement', {
        storeId,
        title: 'Door code',
        body: '1234',
    })
    const { id: documentId } = await worker.call(
        'uploadDocument',
        { membershipId, type: 'contract' },
        { upload: samplePdf() },
    )
    await owner.call('endMembership', { membershipId, leftAt: '2027-03-08' })
    await server.moveTo('2027-03-09T09:00')
    expect(
        JSON.stringify([
            await worker.call('inbox', {}),
            await worker.call('unreadNotices', {}),
        ]),
    ).not.toContain('Door code')
    expect(
        (await worker.attempt('deleteDocument', { documentId })).error?.code,
    ).toBe('contractKept')
})

test('only a dated renewal ends the warning of an expired health certificate', async () => {
    const { owner, worker, storeId } = await testStore('2027-03-08T09:00')
    const file = (expiresOn?: string) =>
        worker.call(
            'uploadDocument',
            {
                membershipId: worker.membershipId,
                type: 'health_cert',
                expiresOn,
            },
            { upload: samplePdf() },
        )
    const warns = async () =>
        (await owner.call('listMembers', { storeId }))[0]?.healthCertExpired
    const { id: documentId } = await file('2027-03-01')
    await file()
    expect(await warns()).toBe(true)
    await worker.attempt('deleteDocument', { documentId })
    expect(await warns()).toBe(true)
    await file('2028-03-01')
    expect(await warns()).toBe(false)
})

test('an owner cannot delete their account while work is on no sent stub, and afterwards nobody clocks in', async () => {
    const store = await testStore('2027-03-08T18:00')
    const { owner, worker } = store
    await owner.call('updateMember', {
        membershipId: worker.membershipId,
        joinedAt: '2027-03-01',
    })
    await addWork(store, '2027-03-08', '09:00', '13:00')
    await owner.call('endMembership', {
        membershipId: worker.membershipId,
        leftAt: '2027-03-08',
    })
    expect((await owner.attempt('deleteAccount', {})).error?.message).toContain(
        'Mina has work at Sample Cafe in Mar 2027',
    )
    await sendFor(store, worker, '2027-03')
    await owner.call('deleteAccount', {})
    await expect(press(worker, 'in')).rejects.toThrow('clock: 4')
})

test('a deleted account can be neither scheduled nor named as a substitute', async () => {
    const store = await testStore('2027-03-08T09:00')
    const { owner, worker } = store
    const gone = await hire(store, await store.server.signIn('Jun'))
    await gone.call('deleteAccount', {})
    const morning = { date: '2027-03-10', start: '09:00', end: '13:00' }
    const { id: shiftId } = await publishShift(store, worker, morning)
    await expect(publishShift(store, gone, morning)).rejects.toThrow(
        'deleted their account',
    )
    expect(await owner.call('shiftColleagues', { shiftId })).toEqual([])
    expect((await draftFor(store, gone, '2027-03')).accountDeleted).toBe(true)
})

test('a hire who never started is removed, one who worked is not, and an applicant can withdraw', async () => {
    const store = await testStore('2027-03-08T18:00')
    const { server, owner, worker, storeId } = store
    const { membershipId } = await hire(store, await server.signIn('Jun'), {
        joinedAt: '2027-03-20',
    })
    await owner.call('removeMember', { membershipId })
    await addWork(store, '2027-03-08', '09:00', '13:00')
    expect((await owner.attempt('removeMember', worker)).error?.code).toBe(
        'hasStarted',
    )
    const applicant = await server.signIn('Sora')
    const { id } = await applicant.call('joinStore', {
        code: store.store.inviteCode,
    })
    await applicant.call('withdrawApplication', { membershipId: id })
    expect(await owner.call('listMembers', { storeId })).toMatchObject([
        { name: 'Mina' },
    ])
})

test('someone who rejoins shows under their legal name, with their earlier last day', async () => {
    const { owner, worker, store } = await testStore('2027-03-08T09:00')
    await owner.call('updateMember', {
        membershipId: worker.membershipId,
        legalName: 'Kim Mina',
    })
    await owner.call('endMembership', {
        membershipId: worker.membershipId,
        leftAt: '2027-01-31',
    })
    const { id: membershipId } = await worker.call('joinStore', {
        code: store.inviteCode,
    })
    expect(await owner.call('member', { membershipId })).toMatchObject({
        name: 'Kim Mina',
        workedUntil: '2027-01-31',
    })
})
