import { expect, test } from '@jest/globals'
import {
    MAX_SHIFT_TYPES,
    MAX_SHIFTS_PER_DAY,
} from '@staff/core/contract/schedule'
import { fromWallTime } from '@staff/core/time/seoul'
import { noticesOf } from '../../harness/clockSetUp'
import {
    hire,
    openStore,
    publishShift,
    type Workplace,
} from '../../harness/setUp'
import { testStore } from '../../test/testServer'
import { shiftById } from '../../queries/shifts'

const OPEN = { name: 'Open', start: '09:00', end: '14:00', color: '#3f7fbf' }
const NIGHT = { name: 'Night', start: '22:00', end: '09:30' }
const date = '2027-03-09'
const tuesday = { date, start: '09:00', end: '14:00' }

const addType = async ({ owner, storeId }: Workplace, type = {}) =>
    (await owner.call('createShiftType', { storeId, ...OPEN, ...type })).id

async function twoWorkers() {
    const place = await testStore()
    return {
        ...place,
        jun: await hire(place, await place.server.signIn('Jun')),
    }
}

test('an overnight shift ends the next day, and outlives changes to its type', async () => {
    const place = await testStore()
    const { owner, worker } = place
    const shiftTypeId = await addType(place, { ...NIGHT, breakMin: '６０' })
    const shift = await owner.call('assignShift', {
        membershipId: worker.membershipId,
        shiftTypeId,
        date,
    })
    expect(shift).toMatchObject({
        end: fromWallTime('2027-03-10T09:30'),
        breakMin: 60,
        published: false,
    })
    await owner.call('updateShiftType', { shiftTypeId, ...OPEN })
    await owner.call('deleteShiftType', { shiftTypeId })
    expect((await owner.call('schedule', {})).shifts).toEqual([shift])
})

test('a break is shorter than its shift, and a bad time blames only itself', async () => {
    const { owner, storeId } = await testStore()
    const fieldsOf = async (type: object) =>
        (await owner.attempt('createShiftType', { storeId, ...OPEN, ...type }))
            .error?.fields
    expect(await fieldsOf({ breakMin: 300 })).toEqual({
        breakMin: 'The break must be shorter than the shift.',
    })
    expect(await fieldsOf({ end: '25:00' })).toEqual({
        end: 'Enter a time, such as 09:30.',
    })
    expect(await fieldsOf({ end: '09:00', breakMin: 1439 })).toBeUndefined()
})

test('shift types, and the shifts of one day, are limited', async () => {
    const place = await testStore()
    const codes = []
    for (let index = 0; index < MAX_SHIFT_TYPES; index++) {
        const shiftTypeId = await addType(place, {
            start: `${index % 24}:00`,
            end: `${index % 24}:30`,
        })
        if (index > MAX_SHIFTS_PER_DAY) continue
        const input = {
            membershipId: place.worker.membershipId,
            shiftTypeId,
            date,
        }
        codes.push(
            (await place.owner.attempt('assignShift', input)).error?.code,
        )
    }
    expect(codes.indexOf('tooManyShifts')).toBe(MAX_SHIFTS_PER_DAY)
    await expect(addType(place)).rejects.toThrow('limit of 50')
})

test('an overlap is refused by name, also across midnight and at once; back to back is not one', async () => {
    const place = await testStore()
    const assign = (shiftTypeId: string, day = date) =>
        place.owner.attempt('assignShift', {
            membershipId: place.worker.membershipId,
            shiftTypeId,
            date: day,
        })
    const open = await addType(place)
    const twice = await Promise.all([assign(open), assign(open)])
    expect(twice.filter(({ reply }) => reply)).toHaveLength(1)
    const night = await addType(place, NIGHT)
    expect((await assign(night, '2027-03-08')).error?.message).toBe(
        'Mina already has Open on Tue, Mar 9, 09:00–14:00, which overlaps this shift.',
    )
    const middle = await addType(place, { start: '14:00', end: '22:00' })
    expect((await assign(middle)).status).toBe(200)
    expect((await assign(night)).status).toBe(200)
    expect((await assign(open, '2027-03-10')).error?.message).toContain('Night')
})

test('a shift lies within the employment', async () => {
    const place = await testStore()
    const { server, owner, store } = place
    const jun = await hire(place, await server.signIn('Jun'), {
        joinedAt: date,
    })
    await owner.call('endMembership', {
        membershipId: jun.membershipId,
        leftAt: date,
    })
    const shiftTypeId = await addType(place)
    const codeFor = async (membershipId: string, day: string) =>
        (
            await owner.attempt('assignShift', {
                membershipId,
                shiftTypeId,
                date: day,
            })
        ).error?.code
    const applicant = await server.signIn('Applicant')
    const { id } = await applicant.call('joinStore', { code: store.inviteCode })
    expect(await codeFor(id, date)).toBe('shiftOutsideEmployment')
    for (const day of ['2027-03-08', '2027-03-10'])
        expect(await codeFor(jun.membershipId, day)).toBe(
            'shiftOutsideEmployment',
        )
    expect(await codeFor(jun.membershipId, date)).toBeUndefined()
    expect((await owner.call('schedule', {})).members).toMatchObject([
        { name: 'Jun', employedDays: [date] },
        { name: 'Mina' },
    ])
})

test('staff learn nothing of a draft; publishing tells each holder once', async () => {
    const place = await twoWorkers()
    const { owner, worker, jun, storeId } = place
    const shiftTypeId = await addType(place)
    const assign = (day: string) =>
        owner.call('assignShift', {
            membershipId: worker.membershipId,
            shiftTypeId,
            date: day,
        })
    const { id: shiftId } = await assign(date)
    await assign('2027-03-14')
    await assign('2027-03-15')
    await owner.call('retimeShift', { shiftId, start: '8', end: '14' })
    await owner.call('removeShift', {
        shiftId: (await assign('2027-03-10')).id,
    })
    expect(await worker.call('schedule', {})).toMatchObject({
        members: [],
        shifts: [],
    })
    expect(
        (
            await worker.call('upcomingShifts', {
                membershipId: worker.membershipId,
            })
        ).shifts,
    ).toEqual([])
    expect((await worker.attempt('shiftColleagues', { shiftId })).status).toBe(
        404,
    )

    const week = { storeId, week: '2027-03-14' }
    expect(await owner.call('publishWeek', week)).toEqual({ published: 2 })
    expect(await owner.call('publishWeek', week)).toEqual({ published: 0 })
    expect(
        await noticesOf(
            worker,
            'schedulePublished',
            'shiftRetimed',
            'shiftTaken',
        ),
    ).toMatchObject([{ body: 'Mar 8 – Mar 14', subject: '2027-03-08' }])
    expect(await noticesOf(jun, 'schedulePublished')).toEqual([])
    const seen = await jun.call('schedule', { week: date })
    expect(seen.shifts).toHaveLength(2)
    expect(seen.members).toEqual([
        { id: worker.membershipId, name: 'Mina', employedDays: [] },
    ])
})

test('the store need be named only by someone with several', async () => {
    const { server, worker, storeId } = await testStore()
    const stranger = await server.signIn('Stranger')
    expect((await stranger.attempt('schedule', {})).status).toBe(404)
    const own = await openStore(worker, { weekStartDay: 0 })
    expect((await worker.attempt('schedule', {})).error?.code).toBe(
        'whichSchedule',
    )
    expect((await worker.call('schedule', { storeId })).week).toBe('2027-03-08')
    expect((await worker.call('schedule', { storeId: own.storeId })).week).toBe(
        '2027-03-07',
    )
})

test('retiming needs a reason, which is kept and told to the holder alone', async () => {
    const place = await twoWorkers()
    const { server, owner, worker, jun } = place
    const { id: shiftId } = await publishShift(place, worker, {
        ...tuesday,
        breakMin: 30,
    })
    await publishShift(place, worker, { date, start: '18:00', end: '22:00' })
    const times = { shiftId, start: '09:00', end: '14:00', breakMin: 0 }
    expect(
        (await owner.attempt('retimeShift', times)).error?.fields,
    ).toHaveProperty('reason')
    const change = { ...times, reason: 'Worked alone' }
    expect(
        (await owner.attempt('retimeShift', { ...change, end: '18:01' })).error
            ?.code,
    ).toBe('shiftsOverlap')

    const publishedAt = async () =>
        (await shiftById(server.database.read, shiftId)).publishedAt
    const first = await publishedAt()
    await server.moveTo('2027-03-09T08:00')
    await owner.call('retimeShift', change)
    await owner.call('retimeShift', change)
    expect(await noticesOf(worker, 'shiftRetimed')).toMatchObject([
        {
            body: 'Tue, Mar 9 09:00–14:00 · Sample, with a break of 0m. Reason: Worked alone',
        },
    ])
    expect((await worker.call('schedule', {})).shifts[0]?.changeReason).toBe(
        'Worked alone',
    )
    expect((await jun.call('schedule', {})).shifts[0]?.changeReason).toBeNull()
    expect(await publishedAt()).toBe(first)
    await owner.call('retimeShift', { ...change, start: '07:00' })
    expect(await publishedAt()).toBe(server.clock())
})

test('a past shift can be added, moved to someone who has since left, and removed', async () => {
    const place = await twoWorkers()
    const { server, owner, worker, jun } = place
    await owner.call('endMembership', {
        membershipId: jun.membershipId,
        leftAt: '2027-03-02',
    })
    const { id: shiftId } = await publishShift(place, worker, {
        ...tuesday,
        date: '2027-03-02',
    })
    expect(await owner.call('shiftColleagues', { shiftId })).toEqual([
        { id: jun.membershipId, name: 'Jun', busy: false },
    ])
    expect(await worker.call('shiftColleagues', { shiftId })).toEqual([])
    expect(
        (
            await owner.attempt('reassignShift', {
                membershipId: worker.membershipId,
                shiftId,
            })
        ).error?.code,
    ).toBe('ownShift')

    await server.moveTo('2027-03-08T09:00')
    await owner.call('reassignShift', {
        membershipId: jun.membershipId,
        shiftId,
    })
    expect(await shiftById(server.database.read, shiftId)).toMatchObject({
        membershipId: jun.membershipId,
        publishedAt: server.clock(),
    })
    expect(await noticesOf(worker, 'shiftTaken')).toHaveLength(1)
    await owner.call('removeShift', { shiftId })
    expect(await noticesOf(jun, 'shiftGiven', 'shiftTaken')).toHaveLength(2)
    expect(
        (await owner.call('schedule', { week: '2027-03-02' })).shifts,
    ).toEqual([])
})

test('copying last week skips leavers, clashes and days off, and twice adds nothing', async () => {
    const place = await twoWorkers()
    const { owner, worker, jun, storeId } = place
    const plan = async (day: string, times = {}, holder = worker) => {
        const { id: shiftTypeId } = await owner.call('createShiftType', {
            storeId,
            name: 'Sample',
            color: '#3f7fbf',
            ...tuesday,
            ...times,
        })
        const shift = await owner.call('assignShift', {
            membershipId: holder.membershipId,
            shiftTypeId,
            date: day,
        })
        await owner.call('publishWeek', { storeId, week: day })
        return shift
    }
    await plan('2027-03-01')
    await plan('2027-03-02', { breakMin: 30 })
    await plan('2027-03-03')
    await plan('2027-03-07', NIGHT)
    await plan('2027-03-02', {}, jun)
    await plan('2027-03-03', {}, jun)
    await owner.call('endMembership', {
        membershipId: jun.membershipId,
        leftAt: date,
    })
    const request = await worker.call('createRequest', {
        shiftId: (await plan('2027-03-10')).id,
        type: 'day_off',
        reason: 'Exam',
    })
    await owner.call('approveRequest', { requestId: request.id })

    const week = { storeId, week: date }
    expect(await owner.call('copyLastWeek', week)).toMatchObject({
        copied: 3,
        skipped: 3,
    })
    expect(await owner.call('copyLastWeek', week)).toMatchObject({
        copied: 0,
        skipped: 6,
    })
    expect((await owner.call('schedule', week)).shifts).toMatchObject([
        {
            date,
            membershipId: worker.membershipId,
            breakMin: 30,
            published: false,
        },
        { date, membershipId: jun.membershipId },
        { date: '2027-03-14', end: fromWallTime('2027-03-15T09:30') },
    ])
})
