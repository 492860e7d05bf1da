import { expect, test } from '@jest/globals'
import { fromWallTime } from '@staff/core/time/seoul'
import { testServer } from '../test/testServer'
import { DEMO_OWNER } from './sampleStores'
import { seedDemo } from './seedDemo'

test('the demo has two stores at work, a paid month and things to decide', async () => {
    const server = await testServer()
    await seedDemo(server, fromWallTime('2027-03-01T11:00'))
    const owner = await server.signIn(DEMO_OWNER)
    const { stores } = await owner.call('me', {})
    expect(stores.map(({ name }) => name)).toEqual(['샘플 카페', '샘플 편의점'])

    const home = await owner.call('ownerHome', {})
    expect(home).toMatchObject({
        flagged: { total: 2 },
        requests: { total: 2 },
    })
    expect(home.roster.map(({ state }) => state)).toContain('working')
    const { stubs } = await owner.call('draftPayroll', {
        storeId: stores[0]?.id ?? '',
        month: '2027-01',
    })
    expect(stubs.map(({ state }) => state)).toEqual(Array(6).fill('sent'))
    const february = await owner.call('draftPayroll', {
        storeId: stores[0]?.id ?? '',
        month: '2027-02',
    })
    const kinds = []
    for (const { id: stubId } of february.stubs)
        kinds.push(
            ...(await owner.call('payStub', { stubId })).statement.lines.map(
                ({ kind }) => kind,
            ),
        )
    expect(kinds).toEqual(
        expect.arrayContaining(['allowance', 'paidLeave', 'partTimeOvertime']),
    )
    // Only the cover shift leaves a question.
    expect(
        february.stubs
            .flatMap(({ findings }) => findings)
            .filter(({ answer }) => answer === 'open'),
    ).toMatchObject([{ kind: 'weeklyHolidayExcess' }])
})
