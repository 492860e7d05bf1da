import { expect, test } from '@jest/globals'
import { fromWallTime, HOUR, SECOND } from '@staff/core/time/seoul'
import type { Client } from '../../harness/client'
import {
    addWorkedSession,
    noticesOf,
    press,
    readingFrom,
} from '../../harness/clockSetUp'
import { hire, publishShift } from '../../harness/setUp'
import { contentsOf } from '../../test/contents'
import { addWork, review } from '../../test/payrollMonth'
import { testStore } from '../../test/testServer'

const reason = 'Sample'
const at = (time: string, date = '2027-03-08') =>
    fromWallTime(`${date}T${time}`)

test('work can start in the minute in which a clock-out is shown', async () => {
    const store = await testStore('2027-03-08T09:00')
    await press(store.worker, 'in')
    await store.server.moveTo(at('14:00') + 25 * SECOND)
    await press(store.worker, 'out')
    await store.server.moveTo(at('18:00'))
    await addWork(store, '2027-03-08', '14:00', '15:00')
    expect((await review(store)).workedMin).toBe(360)
})

test("a forgotten clock-out is no clock-in for the next day's shift", async () => {
    const store = await testStore('2027-03-08T09:00')
    const { server, owner, worker } = store
    await publishShift(store, worker, {
        date: '2027-03-08',
        start: '09:00',
        end: '13:00',
    })
    const { id: shiftId } = await publishShift(store, worker, {
        date: '2027-03-09',
        start: '09:00',
        end: '13:00',
    })
    await press(worker, 'in')
    const { id: requestId } = await worker.call('createRequest', {
        type: 'day_off',
        shiftId,
        reason,
    })
    await server.moveTo('2027-03-09T10:00')
    expect((await owner.call('approveRequest', { requestId })).state).toBe(
        'approved',
    )
})

test('an in and an out within one minute is no work, for attendance and payroll alike', async () => {
    const store = await testStore('2027-03-08T08:00')
    const { server, owner, worker } = store
    await publishShift(store, worker, {
        date: '2027-03-08',
        start: '09:00',
        end: '13:00',
    })
    await server.moveTo(at('09:00'))
    await press(worker, 'in')
    await press(worker, 'out')
    await server.moveTo(at('14:00'))
    expect((await owner.call('ownerHome', {})).roster).toMatchObject([
        { state: 'absent' },
    ])
    expect((await review(store)).waitsFor).toEqual(['missedShift'])
})

test("a leaver's last night is resumed after a break, and paid whole", async () => {
    const store = await testStore('2027-03-08T21:00')
    const { server, owner, worker } = store
    await publishShift(store, worker, {
        date: '2027-03-08',
        start: '22:00',
        end: '06:00',
        breakMin: 60,
    })
    await owner.call('endMembership', {
        membershipId: worker.membershipId,
        leftAt: '2027-03-08',
    })
    for (const [time, kind] of [
        ['08T22', 'in'],
        ['09T01', 'out'],
        ['09T02', 'in'],
        ['09T06', 'out'],
    ] as const) {
        await server.moveTo(`2027-03-${time}:00`)
        await press(worker, kind)
    }
    expect((await review(store)).workedMin).toBe(420)
})

test('a missed shift that is given to a colleague for later alerts again when they miss it too', async () => {
    const store = await testStore('2027-03-08T08:00')
    const { server, owner } = store
    const { membershipId } = await hire(store, await server.signIn('Jun'))
    const { id: shiftId } = await publishShift(store, store.worker, {
        date: '2027-03-08',
        start: '09:00',
        end: '18:00',
    })
    await server.moveTo(at('10:00'))
    await owner.call('retimeShift', {
        shiftId,
        start: '12:00',
        end: '18:00',
        reason,
    })
    await owner.call('reassignShift', { shiftId, membershipId })
    await server.moveTo(at('13:00'))
    expect(
        (await noticesOf(owner, 'absent')).map(({ title }) => title),
    ).toEqual(['Jun has not clocked in', 'Mina has not clocked in'])
})

test('a rejection can be undone after the next clock-in, and then shows no reason', async () => {
    const { server, owner, worker } = await testStore('2027-03-08T09:00')
    const { recordId } = await press(worker, 'in', { distanceM: null })
    await server.moveTo(at('12:00'))
    await press(worker, 'out')
    await owner.call('rejectRecord', { recordId, reason: 'Not seen' })
    await server.moveTo(at('13:00'))
    await press(worker, 'in')
    await owner.call('undoDecision', { recordId })
    expect(await owner.call('clockRecord', { recordId })).toMatchObject({
        status: 'flagged',
        editReason: null,
    })
    await owner.call('rejectRecord', { recordId, reason: 'Not seen' })
    await owner.call('acceptRecord', { recordId })
    expect(
        (await owner.call('clockRecord', { recordId })).editReason,
    ).toBeNull()
})

test('"Accept all" leaves the clock-out of rejected work, and notices say in or out', async () => {
    const { server, owner, worker } = await testStore('2027-03-08T09:00')
    const { recordId } = await press(worker, 'in', { mock: true })
    await server.moveTo(at('12:00'))
    const out = await press(worker, 'out', { distanceM: null })
    await owner.call('rejectRecord', { recordId })
    expect(
        await owner.call('acceptPoorReception', { recordIds: [out.recordId] }),
    ).toEqual({ accepted: 0 })
    expect(
        (await noticesOf(worker, 'recordAccepted', 'recordRejected')).map(
            ({ title }) => title,
        ),
    ).toEqual([expect.stringMatching(/^Your clock-in .* rejected$/)])
})

test('a server clock that steps back pays no hour twice', async () => {
    const store = await testStore('2027-03-08T09:00')
    for (const [time, kind] of [
        ['09:00', 'in'],
        ['13:00', 'out'],
        ['12:00', 'in'],
        ['15:00', 'out'],
    ] as const) {
        await store.server.moveTo(at(time))
        await press(store.worker, kind)
    }
    expect((await review(store)).workedMin).toBe(360)
})

test('work of more than 36 hours in one stretch is refused', async () => {
    const store = await testStore('2027-03-20T09:00')
    const add = (end: string) =>
        addWorkedSession(store, store.worker, '2027-03-08T09:00', end)
    await expect(add('2027-03-09T21:01')).rejects.toThrow(
        '36h 1m of work in one stretch',
    )
    await expect(add('2027-03-09T21:00')).resolves.toBeDefined()
})

test('a correction request changes nothing and holds the stub up, until the owner decides and the worker is told', async () => {
    const store = await testStore('2027-03-08T08:00')
    const { server, owner, worker } = store
    const { start, end } = await publishShift(store, worker, {
        date: '2027-03-08',
        start: '09:00',
        end: '13:00',
    })
    await server.moveTo(start)
    await press(worker, 'in', { distanceM: 900 })
    await server.moveTo(at('18:00'))
    const asked = await worker.call('askToAddWork', {
        membershipId: worker.membershipId,
        start,
        end,
        reason,
    })
    expect(
        (await owner.call('ownerHome', {})).correctionRequests,
    ).toMatchObject([
        { shift: { start }, attempts: [{ rejectReason: 'outside' }] },
    ])
    expect(await review(store)).toMatchObject({
        gross: 0,
        waitsFor: ['correctionRequest', 'missedShift'],
    })
    await owner.call('acceptCorrectionRequest', {
        ...asked,
        end: end - HOUR,
        reason,
    })
    expect(await review(store)).toMatchObject({ gross: 30_000, waitsFor: [] })
    expect(await noticesOf(worker, 'correctionChanged')).toHaveLength(1)
})

test('a shared phone names the colleague, and can be allowed from then on', async () => {
    const store = await testStore()
    const { owner, worker, server } = store
    const sibling = await hire(store, await server.signIn('Jun'))
    const pressAs = (person: Client, kind: 'in' | 'out') =>
        person.call('clock', { kind, phone: 'one phone', ...readingFrom() })
    await pressAs(worker, 'in')
    const { recordId } = await pressAs(sibling, 'in')
    expect(await owner.call('clockRecord', { recordId })).toMatchObject({
        flagReason: 'shared_phone',
        sharedWith: 'Mina',
        sameCauseCount: 1,
    })
    await owner.call('acceptRecord', { recordId, allowPhone: true })
    expect((await pressAs(sibling, 'out')).status).toBe('accepted')
    expect(
        JSON.stringify([
            ...Object.values(await contentsOf(server.database)).map((rows) => [
                ...rows,
            ]),
        ]),
    ).not.toContain('one phone')
})

test("a notice about a month's last night opens that month", async () => {
    const store = await testStore('2027-03-31T22:00')
    const { server, owner, worker } = store
    await press(worker, 'in')
    await server.moveTo('2027-04-01T07:00')
    const { recordId } = await press(worker, 'out')
    await owner.call('editRecord', {
        recordId,
        time: at('06:00', '2027-04-01'),
        reason,
    })
    expect(await noticesOf(worker, 'recordEdited')).toMatchObject([
        { subject: '2027-03-31' },
    ])
})
