import { expect, test } from '@jest/globals'
import { openStore } from '../../harness/setUp'
import { testStore } from '../../test/testServer'

const date = '2027-03-07'
const month = '2027-03'

test('acceptance check 10: the combined net of all stores is the sum of the two', async () => {
    const { server, owner, storeId } = await testStore()
    const branch = await openStore(owner, { name: 'Sample Branch' })
    const rival = await openStore(await server.signIn('Rival'))
    await owner.call('saveSales', {
        storeId,
        date,
        gross: 500_000,
        refunds: 20_000,
        card: 480_000,
    })
    await owner.call('saveSales', {
        storeId: branch.storeId,
        date,
        gross: 300_000,
        refunds: 5000,
        cash: 295_000,
    })
    await rival.owner.call('saveSales', {
        storeId: rival.storeId,
        date,
        gross: 7,
    })

    const all = await owner.call('sales', { month })
    const total = {
        gross: 800_000,
        refunds: 25_000,
        card: 480_000,
        cash: 295_000,
        net: 775_000,
    }
    expect(all.total).toEqual(total)
    expect(all.byDate).toEqual([{ date, ...total }])
    expect(all.byStore).toMatchObject([
        { name: 'Sample Cafe', net: 480_000 },
        { name: 'Sample Branch', net: 295_000 },
    ])
    expect((await owner.call('sales', { month, storeId })).total.net).toBe(
        480_000,
    )
})

test('a store has one entry for a date, however many saves race, and it can be deleted', async () => {
    const { owner, storeId } = await testStore()
    await Promise.all(
        [1, 2, 3].map((gross) =>
            owner.call('saveSales', { storeId, date, gross, cash: 1 }),
        ),
    )
    await owner.call('saveSales', {
        storeId,
        date,
        gross: '3,000,000,000원',
        refunds: '',
    })
    expect((await owner.call('sales', { month })).entries).toEqual([
        {
            storeId,
            date,
            gross: 3_000_000_000,
            refunds: 0,
            card: 0,
            cash: 0,
            net: 3_000_000_000,
        },
    ])
    await owner.call('deleteSales', { storeId, date })
    expect((await owner.call('sales', { month })).entries).toEqual([])
})

test('a month holds its own first and last days, and a net may be below zero', async () => {
    const { owner, worker, storeId } = await testStore()
    for (const day of ['2027-03-01', '2027-02-28', '2027-02-01', '2027-01-31'])
        await owner.call('saveSales', {
            storeId,
            date: day,
            gross: 0,
            refunds: 4500,
        })
    expect(
        (await owner.call('sales', { month: '2027-02' })).byDate,
    ).toMatchObject([
        { date: '2027-02-01', net: -4500 },
        { date: '2027-02-28', net: -4500 },
    ])
    expect((await worker.call('sales', { month: '2027-02' })).entries).toEqual(
        [],
    )
})

test.each([
    [{ gross: -1 }, { gross: 'Enter 0 or more.' }],
    [{ gross: '' }, { gross: 'Fill this in.' }],
    [{ card: '1.5' }, { card: 'Enter a whole number.' }],
    [{ cash: 'many' }, { cash: 'Enter a number, such as 10,320.' }],
    [
        { date: '2027-03-09' },
        { date: 'Sales cannot be entered for a date that has not come.' },
    ],
])('sales of %j are refused beside the field', async (fault, fields) => {
    const { owner, storeId } = await testStore('2027-03-08T23:59')
    const { error } = await owner.attempt('saveSales', {
        storeId,
        date,
        gross: 1,
        ...fault,
    })
    expect(error?.fields).toEqual(fields)
})

test('a form that began from older figures does not overwrite newer ones', async () => {
    const { owner, storeId } = await testStore()
    const entry = { storeId, date: '2027-03-01' }
    await owner.call('saveSales', { ...entry, gross: 1000, seen: null })
    for (const seen of [null, { gross: 900 }])
        expect(
            (await owner.attempt('saveSales', { ...entry, gross: 2000, seen }))
                .error?.code,
        ).toBe('salesChanged')
    expect(
        (
            await owner.call('saveSales', {
                ...entry,
                gross: 2000,
                seen: { gross: 1000 },
            })
        ).net,
    ).toBe(2000)
})
