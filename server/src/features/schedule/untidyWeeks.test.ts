import { expect, test } from '@jest/globals'
import { fromWallTime, timeOf } from '@staff/core/time/seoul'
import { noticesOf } from '../../harness/clockSetUp'
import { hire, openStore, publishShift, type Worker } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

const reason = 'Sample'
const date = '2027-03-09'

async function planned() {
    const store = await testStore('2027-03-08T08:00')
    const { owner, storeId, worker } = store
    const jun = await hire(store, await store.server.signIn('Jun'))
    const typeAt = async (start: string, end: string, id = storeId) =>
        (
            await owner.call('createShiftType', {
                storeId: id,
                name: start,
                color: '#3f7fbf',
                start,
                end,
            })
        ).id
    const morning = await typeAt('09:00', '13:00')
    const assign = (
        { membershipId }: Worker,
        day = date,
        shiftTypeId = morning,
    ) => owner.attempt('assignShift', { membershipId, shiftTypeId, date: day })
    const shiftId = (await assign(worker)).reply?.id ?? ''
    await owner.call('publishWeek', { storeId, week: date })
    const weekOf = async (week: string) =>
        (await owner.call('schedule', { storeId, week })).shifts
    return { ...store, jun, typeAt, morning, assign, shiftId, weekOf }
}

test('a copy gives each shift to its first holder at its usual times, doubles nothing after changes, and is undone in one step', async () => {
    const { owner, worker, jun, storeId, shiftId, assign, typeAt, weekOf } =
        await planned()
    await owner.call('reassignShift', {
        shiftId,
        membershipId: jun.membershipId,
        cover: true,
    })
    await owner.call('retimeShift', {
        shiftId: (await assign(jun, '2027-03-10')).reply?.id ?? '',
        start: '10:00',
        end: '12:00',
    })
    const shiftTypeId = await typeAt('14:00', '18:00')
    await assign(jun, '2027-03-11', shiftTypeId)
    await owner.call('deleteShiftType', { shiftTypeId })

    const week = { storeId, week: '2027-03-15' }
    const { batch, byMember } = await owner.call('copyLastWeek', week)
    expect(byMember).toHaveLength(2)
    const copies = await weekOf(week.week)
    expect(
        copies.map((shift) => [shift.membershipId, timeOf(shift.start)]),
    ).toEqual([
        [worker.membershipId, '09:00'],
        [jun.membershipId, '09:00'],
    ])
    await owner.call('reassignShift', {
        shiftId: copies[0]?.id ?? '',
        membershipId: jun.membershipId,
    })
    await owner.call('retimeShift', {
        shiftId: copies[1]?.id ?? '',
        start: '15:00',
        end: '19:00',
    })
    expect((await owner.call('copyLastWeek', week)).copied).toBe(0)
    await owner.call('removeAddedDrafts', { ...week, batch })
    expect(await weekOf(week.week)).toEqual([])
})

test('a week is filled from the agreed weeks, once', async () => {
    const {
        owner,
        worker: { membershipId },
        storeId,
        weekOf,
    } = await planned()
    const agreedWeek = [2, 4].map((weekday) => ({
        weekday,
        start: '09:00',
        end: '13:00',
    }))
    await owner.call('setPayTerms', {
        membershipId,
        from: '2027-03-01',
        hourlyWage: 11_000,
        agreedWeek,
    })
    const fill = async () =>
        (await owner.call('fillFromAgreedWeeks', { storeId, week: date }))
            .copied
    expect([await fill(), await fill()]).toEqual([1, 0])
    expect((await weekOf(date)).map((shift) => shift.date)).toEqual([
        date,
        '2027-03-11',
    ])
})

test('a shift over an approved day off is refused until the owner confirms', async () => {
    const { owner, worker, storeId, shiftId, assign, morning } = await planned()
    const { id: requestId } = await worker.call('createRequest', {
        type: 'day_off',
        shiftId,
        reason,
    })
    expect(
        (await owner.call('schedule', { storeId, week: date }))
            .requestedShiftIds,
    ).toEqual([shiftId])
    await owner.call('approveRequest', { requestId })
    expect(
        (await owner.call('schedule', { storeId, week: date })).released,
    ).toMatchObject([{ cause: 'dayOff' }])
    expect(await assign(worker)).toMatchObject({
        status: 409,
        error: { code: 'overDayOff', confirmable: true },
    })
    await owner.call('assignShift', {
        membershipId: worker.membershipId,
        shiftTypeId: morning,
        date,
        confirmed: true,
    })
    await owner.call('publishWeek', { storeId, week: date })
    expect((await worker.call('memberRequests', worker)).earlier).toMatchObject(
        [{ state: 'cancelled', cancelledBy: 'schedule' }],
    )
})

test("a clash at the owner's other store is named, and one at a stranger's is not", async () => {
    const { server, owner, worker, assign, typeAt } = await planned()
    const second = await openStore(owner, { name: 'Second Cafe' })
    const clash = await assign(
        await hire(second, worker),
        date,
        await typeAt('12:00', '15:00', second.storeId),
    )
    expect(clash.error?.message).toContain('at Sample Cafe')
    const rival = await openStore(await server.signIn('Rival'))
    await expect(
        publishShift(rival, await hire(rival, worker), {
            date,
            start: '09:00',
            end: '13:00',
        }),
    ).resolves.toBeDefined()
})

test('the owner is told of a cancelled request, and a busy colleague cannot be named', async () => {
    const { owner, worker, jun, storeId, shiftId, assign } = await planned()
    const ask = () =>
        worker.attempt('createRequest', {
            type: 'substitute',
            shiftId,
            reason,
            substituteMembershipId: jun.membershipId,
        })
    expect(
        (
            await worker.call('cancelRequest', {
                requestId: (await ask()).reply?.id ?? '',
            })
        ).cancelledBy,
    ).toBe('employee')
    expect(await noticesOf(owner, 'requestCancelled')).toHaveLength(1)
    await assign(jun)
    await owner.call('publishWeek', { storeId, week: date })
    expect((await ask()).error?.code).toBe('colleagueBusy')
})

test('a night shift whose start moves past midnight stays in its night', async () => {
    const store = await testStore()
    const { id: shiftId } = await publishShift(store, store.worker, {
        date,
        start: '22:00',
        end: '06:00',
    })
    for (const start of ['24:00', '00:30'])
        expect(
            (
                await store.owner.call('retimeShift', {
                    shiftId,
                    start,
                    end: '06:00',
                    reason,
                })
            ).end,
        ).toBe(fromWallTime('2027-03-10T06:00'))
})

test('an overnight shift under way stays in the list when the week turns', async () => {
    const store = await testStore('2027-03-14T20:00')
    await publishShift(store, store.worker, {
        date: '2027-03-14',
        start: '22:00',
        end: '06:00',
    })
    await store.server.moveTo('2027-03-15T01:00')
    expect(
        (await store.worker.call('upcomingShifts', store.worker)).shifts,
    ).toHaveLength(1)
})

test('the reason for a time change is not shown to the colleague who takes the shift', async () => {
    const { owner, jun, shiftId } = await planned()
    await owner.call('retimeShift', {
        shiftId,
        start: '10:00',
        end: '13:00',
        reason: 'Hospital visit',
    })
    await owner.call('reassignShift', {
        shiftId,
        membershipId: jun.membershipId,
    })
    expect(
        JSON.stringify([
            await jun.call('upcomingShifts', jun),
            await jun.call('employeeHome', {}),
            await jun.call('schedule', {}),
        ]),
    ).not.toContain('Hospital')
})

test('two staff of one name are told apart in the grid, the pickers and payroll', async () => {
    const { owner, jun, storeId, shiftId } = await planned()
    await owner.call('updateMember', {
        membershipId: jun.membershipId,
        legalName: 'Mina',
    })
    const { members } = await owner.call('schedule', { storeId })
    const { stubs } = await owner.call('draftPayroll', {
        storeId,
        month: '2027-03',
    })
    const names = members.map(({ name }) => name)
    expect(new Set(names).size).toBe(2)
    expect(stubs.map(({ name }) => name)).toEqual(names)
    expect(await owner.call('shiftColleagues', { shiftId })).toMatchObject([
        { name: names[1] },
    ])
})
