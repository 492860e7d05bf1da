import { expect, test } from '@jest/globals'
import { press } from '../../harness/clockSetUp'
import { draftFor } from '../../harness/payrollSetUp'
import { publishShift } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

test('someone still at work after coming late to the first of two shifts is not asked about as missing it', async () => {
    const store = await testStore()
    const { server, owner, worker } = store
    const date = '2027-03-08'
    await publishShift(store, worker, { date, start: '09:00', end: '13:00' })
    await publishShift(store, worker, { date, start: '13:00', end: '18:00' })
    await server.moveTo(`${date}T11:30`)
    const { recordId } = await press(worker, 'in')
    await server.moveTo(`${date}T14:00`)

    const { id: stubId } = await draftFor(store, worker, '2027-03')
    expect(await owner.call('reviewStub', { stubId })).toMatchObject({
        waitsFor: ['missedShift'],
        missedShifts: [],
        openIns: [{ id: recordId }],
    })
})
