import { expect, test } from '@jest/globals'
import { spanOn } from '@staff/core/time/interval'
import { noticesOf } from '../../harness/clockSetUp'
import { draftFor } from '../../harness/payrollSetUp'
import { hire, openStore } from '../../harness/setUp'
import { testServer } from '../../test/testServer'

const month = '2026-12'

/** Taken on today, 6 January, and then said to have started in December. */
async function hiredLate(start = '10:00', end = '14:00') {
    const server = await testServer('2027-01-06T12:00')
    const place = await openStore(await server.signIn('Owner'))
    const worker = await hire(place, await server.signIn('Mina'), {
        joinedAt: '2027-01-06',
        hourlyWage: 11_000,
    })
    const { membershipId } = worker
    await place.owner.call('updateMember', {
        membershipId,
        joinedAt: '2026-12-01',
    })
    for (const day of ['02', '09', '17', '23']) {
        const span = spanOn(`${month}-${day}`, start, end)
        await place.owner.call('addSession', {
            membershipId,
            ...span,
            reason: 'Sample',
        })
    }
    const wages = async () =>
        (await place.owner.call('member', { membershipId })).terms.map(
            ({ hourlyWage }) => hourlyWage,
        )
    return {
        ...place,
        server,
        worker,
        membershipId,
        wages,
        draft: () => draftFor(place, worker, month),
    }
}

test('a raise after a corrected hire date keeps the first wage for the work before it', async () => {
    const { owner, membershipId, wages, draft } = await hiredLate()
    await owner.call('setPayTerms', {
        membershipId,
        from: '2026-12-16',
        hourlyWage: 13_000,
    })
    expect(await wages()).toEqual([11_000, 13_000])
    expect((await draft()).gross).toBe(192_000)
})

test('five or more staff from before the store was created holds from that date, and goes on', async () => {
    const { owner, storeId, draft } = await hiredLate('22:00', '02:00')
    await owner.call('setStoreSize', {
        storeId,
        from: '2026-12-16',
        fivePlusStaff: true,
    })
    expect((await draft()).nightPay).toBe(44_000)
    expect((await owner.call('me', {})).stores).toMatchObject([
        { fivePlusStaff: true },
    ])
})

test('correcting the first entry leaves it first, and a later one as it was', async () => {
    const { owner, membershipId, wages, draft } = await hiredLate()
    await owner.call('setPayTerms', {
        membershipId,
        from: '2026-12-16',
        hourlyWage: 13_000,
    })
    const from =
        (await owner.call('member', { membershipId })).terms[0]?.from ?? ''
    await owner.call('setPayTerms', {
        membershipId,
        from,
        replaces: from,
        hourlyWage: 12_000,
    })
    expect(await wages()).toEqual([12_000, 13_000])
    expect((await draft()).gross).toBe(200_000)
})

test('a raise that names no agreed week, allowance or withholding carries them forward', async () => {
    const { owner, membershipId } = await hiredLate()
    const kept = {
        agreedWeek: [
            { weekday: 1, start: '09:00', end: '18:00', breakMin: 60 },
        ],
        allowances: [{ name: 'Meals', amount: 200_000, meal: true }],
        withholding: { dependants: 3 },
    }
    const salary = {
        membershipId,
        payType: 'monthly',
        deductionType: 'itemised',
    } as const
    await owner.call('setPayTerms', {
        ...salary,
        ...kept,
        from: '2027-01-01',
        monthlySalary: 2_300_000,
    })
    await owner.call('setPayTerms', {
        ...salary,
        from: '2027-02-01',
        monthlySalary: 2_400_000,
    })
    expect(
        (await owner.call('member', { membershipId })).terms.at(-1),
    ).toMatchObject({ ...kept, monthlySalary: 2_400_000 })
})

test('new terms start after the last sent stub, and an earlier date shows what it changes before anything is saved', async () => {
    const { owner, membershipId, wages, draft } = await hiredLate()
    await owner.call('sendStub', { stubId: (await draft()).id })
    expect((await owner.call('member', { membershipId })).newTermsFrom).toBe(
        '2027-01-01',
    )
    expect(
        await owner.call('previewPayTerms', {
            membershipId,
            from: '2026-12-16',
            hourlyWage: 13_000,
        }),
    ).toEqual([{ month, difference: 16_000 }])
    expect(await wages()).toEqual([11_000])
})

test('one call raises everyone below the minimum from 1 January, and December stays', async () => {
    const { owner, storeId, membershipId, wages, draft } = await hiredLate()
    await owner.call('setPayTerms', {
        membershipId,
        from: '2026-12-16',
        hourlyWage: 10_320,
    })
    const { gross } = await draft()
    const below = async () => (await owner.call('ownerHome', {})).belowMinimum
    expect(await below()).toEqual([
        { storeId, year: 2027, minimum: 10_700, names: ['Mina'] },
    ])
    expect(await owner.call('raiseToMinimum', { storeId, year: 2027 })).toEqual(
        { raised: 1 },
    )
    expect(await wages()).toEqual([11_000, 10_320, 10_700])
    expect([await below(), (await draft()).gross]).toEqual([[], gross])
})

test('the grace cannot be backdated, and staff are told of it', async () => {
    const { owner, worker, storeId } = await hiredLate()
    const grace = { storeId, graceBeforeMin: 10, graceAfterMin: 5 }
    expect(
        (await owner.attempt('setGrace', { ...grace, from: '2027-01-05' }))
            .error?.code,
    ).toBe('graceBackdated')
    await owner.call('setGrace', { ...grace, from: '2027-01-06' })
    expect(await noticesOf(worker, 'graceChanged')).toHaveLength(1)
})
