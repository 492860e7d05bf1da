import { expect, test } from '@jest/globals'
import { EARLIER_REQUESTS_PAGE } from '@staff/core/contract/requests'
import type { InputOf } from '@staff/core/contract/routes'
import type { Client } from '../../harness/client'
import { addWorkedSession, noticesOf, press } from '../../harness/clockSetUp'
import { hire, openStore, publishShift } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

const tuesday = { date: '2027-03-09', start: '09:00', end: '14:00' }

const holdersSeenBy = async (person: Client) =>
    (await person.call('schedule', {})).shifts.map(
        (shift) => shift.membershipId,
    )

/** Mina has a shift tomorrow, and Jun is free. */
async function withShift() {
    const place = await testStore()
    const { server, owner, worker } = place
    const jun = await hire(place, await server.signIn('Jun'))
    const { id: shiftId } = await publishShift(place, worker, tuesday)
    const ask = async (details: Partial<InputOf<'createRequest'>> = {}) => {
        const { id } = await worker.call('createRequest', {
            shiftId,
            type: 'day_off',
            reason: 'Exam',
            ...details,
        })
        return { requestId: id }
    }
    const refusalOf = async (approval: InputOf<'approveRequest'>) =>
        (await owner.attempt('approveRequest', approval)).error?.code
    const earlier = async () => (await owner.call('listRequests', {})).earlier
    const toJun = {
        type: 'substitute',
        substituteMembershipId: jun.membershipId,
    } as const
    return { ...place, jun, shiftId, ask, refusalOf, earlier, toJun }
}

test('acceptance check 6: an approved day off takes the shift off both schedules', async () => {
    const { owner, worker, ask } = await withShift()
    const request = await ask()
    expect(await noticesOf(owner, 'dayOffRequested')).toMatchObject([
        { title: 'Mina asks for a day off', opens: 'requests' },
    ])
    expect(await holdersSeenBy(worker)).toEqual([worker.membershipId])

    await owner.call('approveRequest', request)
    expect(await holdersSeenBy(owner)).toEqual([])
    expect(await holdersSeenBy(worker)).toEqual([])
    expect(
        (
            await worker.call('upcomingShifts', {
                membershipId: worker.membershipId,
            })
        ).shifts,
    ).toEqual([])
    expect(await noticesOf(worker, 'dayOffApproved')).toHaveLength(1)
    expect(
        await worker.call('memberRequests', {
            membershipId: worker.membershipId,
        }),
    ).toMatchObject({
        pending: [],
        earlier: [{ state: 'approved', date: tuesday.date, reason: 'Exam' }],
    })
})

test('the owner picks a substitute if none was named, and both workers are told', async () => {
    const { owner, worker, jun, ask, refusalOf, toJun } = await withShift()
    const request = await ask({ type: 'substitute' })
    expect(await refusalOf(request)).toBe('substituteNeeded')
    expect(
        await refusalOf({
            ...request,
            substituteMembershipId: worker.membershipId,
        }),
    ).toBe('ownShift')
    expect(
        await owner.call('approveRequest', { ...request, ...toJun }),
    ).toMatchObject({ state: 'approved', substituteName: 'Jun' })
    expect(await holdersSeenBy(worker)).toEqual([jun.membershipId])
    expect(await noticesOf(worker, 'substituteApproved')).toMatchObject([
        { title: 'Jun takes your shift' },
    ])
    expect(await noticesOf(jun, 'shiftGiven')).toHaveLength(1)
})

test('a clash or an inactive colleague refuses approval, and the request goes on waiting', async () => {
    const place = await withShift()
    const { server, owner, jun, ask, refusalOf, toJun } = place
    const request = await ask(toJun)
    const { id: shiftId } = await publishShift(place, jun, {
        ...tuesday,
        start: '13:00',
    })
    expect(await refusalOf(request)).toBe('shiftsOverlap')
    await owner.call('removeShift', { shiftId })
    await owner.call('endMembership', {
        membershipId: jun.membershipId,
        leftAt: tuesday.date,
    })
    await server.moveTo('2027-03-10T00:00')
    expect(await refusalOf(request)).toBe('colleagueInactive')
    expect((await owner.call('listRequests', {})).pending).toHaveLength(1)
})

test('an early clock-in for the shift refuses approval; an attempt from far away does not', async () => {
    const { server, worker, ask, refusalOf } = await withShift()
    await server.moveTo('2027-03-09T08:30')
    await press(worker, 'in', { distanceM: 2000 })
    const request = await ask()
    await press(worker, 'in')
    expect(await refusalOf(request)).toBe('shiftClockedIn')
})

test('a session that runs into the shift counts as its clock-in; one that stops at its start does not', async () => {
    const place = await withShift()
    const { server, worker, ask, refusalOf } = place
    const next = await publishShift(place, worker, {
        ...tuesday,
        date: '2027-03-10',
    })
    const untouched = await ask()
    const worked = await ask({ shiftId: next.id })
    await server.moveTo('2027-03-11T00:00')
    await addWorkedSession(
        place,
        worker,
        '2027-03-09T05:00',
        '2027-03-09T09:00',
    )
    await addWorkedSession(
        place,
        worker,
        '2027-03-10T05:00',
        '2027-03-10T09:01',
    )
    expect(await refusalOf(untouched)).toBeUndefined()
    expect(await refusalOf(worked)).toBe('shiftClockedIn')
})

test('asking or deciding several times at once does so once', async () => {
    const { owner, worker, ask } = await withShift()
    const asked = await Promise.allSettled([ask(), ask(), ask()])
    const made = asked.filter((result) => result.status === 'fulfilled')
    expect(made).toHaveLength(1)
    const request = { requestId: made[0]?.value.requestId ?? '' }
    const outcomes = await Promise.all([
        owner.attempt('approveRequest', request),
        owner.attempt('approveRequest', request),
        owner.attempt('rejectRequest', request),
        worker.attempt('cancelRequest', request),
    ])
    expect(outcomes.flatMap(({ error }) => error?.code ?? [])).toEqual(
        Array(3).fill('requestClosed'),
    )
    const state = outcomes.find(({ reply }) => reply)?.reply?.state
    expect(await holdersSeenBy(owner)).toHaveLength(
        state === 'approved' ? 0 : 1,
    )
})

test('a rejected or cancelled request leaves the shift, and can be made again', async () => {
    const { owner, worker, ask, earlier } = await withShift()
    await owner.call('rejectRequest', await ask())
    await worker.call('cancelRequest', await ask())
    expect(await earlier()).toMatchObject([
        { state: 'cancelled' },
        { state: 'rejected' },
    ])
    expect(await noticesOf(worker, 'requestRejected')).toHaveLength(1)
    expect(await holdersSeenBy(worker)).toHaveLength(1)
})

test('a pending request follows a retimed shift, and ends with a moved or removed one', async () => {
    const { owner, worker, jun, shiftId, ask, earlier } = await withShift()
    await ask()
    const { end } = await owner.call('retimeShift', {
        shiftId,
        start: '09:00',
        end: '18:00',
        breakMin: 60,
        reason: 'Busy day',
    })
    expect((await owner.call('listRequests', {})).pending).toMatchObject([
        { end, breakMin: 60 },
    ])
    await owner.call('reassignShift', {
        membershipId: jun.membershipId,
        shiftId,
    })
    await owner.call('reassignShift', {
        membershipId: worker.membershipId,
        shiftId,
    })
    await ask()
    await owner.call('removeShift', { shiftId })
    expect(await earlier()).toMatchObject([
        { state: 'cancelled' },
        { state: 'cancelled' },
    ])
})

test('leave that the owner undoes is cancelled, so its minutes are not agreed twice', async () => {
    const place = await withShift()
    const { owner, worker, shiftId, ask, earlier, toJun } = place
    const states = async () => (await earlier()).map(({ state }) => state)
    await owner.call('approveRequest', await ask(toJun))
    await owner.call('reassignShift', {
        membershipId: worker.membershipId,
        shiftId,
    })
    expect(await states()).toEqual(['cancelled'])

    await owner.call('approveRequest', await ask())
    const part = await publishShift(place, worker, { ...tuesday, end: '10:00' })
    expect(await states()).toEqual(['approved', 'cancelled'])
    await owner.call('removeShift', { shiftId: part.id })
    await publishShift(place, worker, tuesday)
    expect(await states()).toEqual(['cancelled', 'cancelled'])
})

test('a former member can read their requests, but neither ask nor list colleagues', async () => {
    const { server, owner, worker, shiftId, ask } = await withShift()
    await worker.call('cancelRequest', await ask())
    await owner.call('endMembership', {
        membershipId: worker.membershipId,
        leftAt: tuesday.date,
    })
    await server.moveTo('2027-03-10T00:00')
    await expect(ask()).rejects.toThrow('403')
    expect((await worker.attempt('shiftColleagues', { shiftId })).status).toBe(
        403,
    )
    expect(
        (
            await worker.call('memberRequests', {
                membershipId: worker.membershipId,
            })
        ).earlier,
    ).toHaveLength(1)
})

test('earlier requests come in pages, for one store or all', async () => {
    const { owner, worker, ask } = await withShift()
    for (let count = 0; count <= EARLIER_REQUESTS_PAGE; count++)
        await worker.call('cancelRequest', await ask({ reason: String(count) }))
    await ask()
    const { storeId } = await openStore(owner)
    expect((await owner.call('listRequests', { storeId })).pending).toEqual([])
    const first = await owner.call('listRequests', {})
    expect(first).toMatchObject({
        pending: [{ memberName: 'Mina' }],
        more: true,
    })
    expect(
        await owner.call('listRequests', { before: first.earlier.at(-1)?.id }),
    ).toMatchObject({ pending: [], earlier: [{ reason: '0' }], more: false })
})
