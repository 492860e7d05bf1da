import { describe, expect, test } from '@jest/globals'
import { fromWallTime } from '@staff/core/time/seoul'
import { addWorkedSession, noticesOf, press } from '../../harness/clockSetUp'
import { hire, openStore, publishShift } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

const at = (time: string): number => fromWallTime(`2027-03-08T${time}`)
const MONDAY = { from: '2027-03-08', to: '2027-03-08' }

describe('the review', () => {
    test('every change is history that the worker is told of and can read', async () => {
        const { server, owner, worker } = await testStore('2027-03-08T09:20')
        const { recordId } = await press(worker, 'in')
        await server.moveTo(at('10:00'))
        await owner.call('editRecord', {
            recordId,
            time: at('09:00'),
            reason: 'Opened up first',
        })
        const bare = await owner.attempt('rejectRecord', { recordId })
        expect(bare.error?.code).toBe('reasonNeeded')
        await owner.call('rejectRecord', { recordId, reason: 'Wrong person' })
        await owner.call('acceptRecord', { recordId })

        expect(await worker.call('clockRecord', { recordId })).toMatchObject({
            serverTime: at('09:20'),
            time: at('09:00'),
            status: 'acceptedByOwner',
            history: [
                {
                    action: 'edited',
                    byName: 'Owner',
                    at: at('10:00'),
                    fromTime: at('09:20'),
                    toTime: at('09:00'),
                    reason: 'Opened up first',
                },
                { toStatus: 'rejectedByOwner', reason: 'Wrong person' },
                { fromStatus: 'rejectedByOwner', toStatus: 'acceptedByOwner' },
            ],
        })
        expect(
            await noticesOf(
                worker,
                'recordEdited',
                'recordRejected',
                'recordAccepted',
            ),
        ).toHaveLength(3)
    })

    test('the owner supplies the in of a lone out, and the out of an open in', async () => {
        const { server, owner, worker } = await testStore('2027-03-08T12:00')
        const supply = (recordId: string, time: string) =>
            owner.attempt('addMissingRecord', {
                recordId,
                time: at(time),
                reason: 'Forgot',
            })
        const out = await press(worker, 'out')
        const open = await press(worker, 'in')
        await server.moveTo(at('15:00'))
        expect((await supply(out.recordId, '12:01')).error?.code).toBe(
            'outBeforeIn',
        )
        expect((await supply(out.recordId, '09:00')).status).toBe(200)
        expect((await supply(out.recordId, '08:00')).error?.code).toBe(
            'nothingMissing',
        )
        expect((await supply(open.recordId, '14:00')).status).toBe(200)
        expect(await owner.call('attendanceLog', MONDAY)).toMatchObject([
            { workedMin: 300, entries: [{ state: 'paid' }, { state: 'paid' }] },
        ])
    })

    test('"Accept all" covers poor reception only, and no record that hides a second doubt', async () => {
        const { server, owner, worker } = await testStore()
        const noFix = { distanceM: null }
        const replies = [
            await press(worker, 'out', noFix),
            await press(worker, 'in', { accuracyM: 150 }),
            await press(worker, 'out', { mock: true }),
            await press(worker, 'in', noFix),
        ]
        await server.moveTo('2027-03-09T08:00')
        replies.push(await press(worker, 'out', noFix))
        const recordIds = replies.map(({ recordId }) => recordId)
        expect(await owner.call('acceptPoorReception', { recordIds })).toEqual({
            accepted: 2,
        })
        await owner.call('clearMarks', { recordIds })
        const { flagged } = await owner.call('ownerHome', {})
        expect(flagged.records.map(({ id }) => recordIds.indexOf(id))).toEqual([
            0, 2, 4,
        ])
    })

    test('added work cannot overlap work at another store', async () => {
        const store = await testStore('2027-03-08T18:00')
        const elsewhere = await openStore(
            await store.server.signIn('Other Owner'),
        )
        const sameWorker = await hire(elsewhere, store.worker)
        await addWorkedSession(
            store,
            store.worker,
            '2027-03-07T09:00',
            '2027-03-08T12:00',
        )
        const add = (from: string) =>
            addWorkedSession(
                elsewhere,
                sameWorker,
                `2027-03-08T${from}`,
                '2027-03-08T15:00',
            )
        await expect(add('11:59')).rejects.toThrow('409')
        await expect(add('12:00')).resolves.toBeDefined()
    })
})

describe('the log', () => {
    async function nightWorked() {
        const store = await testStore()
        const { server, worker } = store
        await publishShift(store, worker, {
            date: '2027-03-08',
            start: '22:00',
            end: '06:00',
            breakMin: 60,
        })
        await publishShift(store, worker, {
            date: '2027-03-09',
            start: '12:00',
            end: '13:00',
        })
        await server.moveTo(at('22:10:45'))
        await press(worker, 'in')
        await server.moveTo('2027-03-09T06:05')
        const { recordId } = await press(worker, 'out')
        await server.moveTo('2027-03-09T14:00')
        return { ...store, recordId }
    }

    test("counts a night whole on its first day, with payroll's minutes", async () => {
        const { worker, owner } = await nightWorked()
        const { membershipId } = worker
        const monday = await worker.call('myAttendance', {
            membershipId,
            ...MONDAY,
        })
        expect(monday).toMatchObject([
            {
                workedMin: 415,
                entries: [
                    { breakMin: 60, lateMin: 10, out: { status: 'accepted' } },
                ],
            },
        ])
        expect(
            await owner.call('attendanceLog', {
                from: '2027-03-09',
                to: '2027-03-09',
            }),
        ).toMatchObject([
            { workedMin: 0, entries: [], shifts: [{ status: 'absent' }] },
        ])
    })

    test('is exported for Korean Excel, with no formula left to run', async () => {
        const { owner, recordId } = await nightWorked()
        const time = fromWallTime('2027-03-09T06:00')
        await owner.call('editRecord', { recordId, time, reason: '정리, "끝"' })
        const { stores } = await owner.call('me', {})
        await owner.call('updateStore', {
            storeId: stores[0]?.id ?? '',
            name: '=1+1',
        })
        const { bytes } = await owner.call(
            'attendanceCsv',
            { from: '2027-03-01', to: '2027-03-31' },
            { headers: { 'accept-language': 'ko' } },
        )
        expect(Buffer.from(bytes).toString().split('\r\n')).toEqual([
            '\uFEFF근무일,매장,이름,근무,출근,출근 상태,퇴근,퇴근 상태,휴게(분),유급 근무(분),지각(분),비고',
            `2027-03-08,'=1+1,Mina,Sample,2027-03-08 22:10,정상,2027-03-09 06:00,사장님 인정,60,410,10,"최초 기록 3월 9일 06:05; 정리, ""끝"""`,
            "2027-03-09,'=1+1,Mina,Sample,,,,,,,,결근",
            '',
        ])
    })
})
