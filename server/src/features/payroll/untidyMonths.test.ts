import { expect, test } from '@jest/globals'
import { stillToPay } from '@staff/core/pay/paidSoFar'
import { addDays, DAY, dayOf, lastDayOf, monthOf } from '@staff/core/time/seoul'
import { sumOf } from '@staff/core/utils/lists'
import fc from 'fast-check'
import { addWorkedSession } from '../../harness/clockSetUp'
import { draftFor } from '../../harness/payrollSetUp'
import type { Harness } from '../../harness/server'
import { hire, openStore, type Workplace } from '../../harness/setUp'
import { testServer } from '../../test/testServer'

const MONTHS = ['2027-01', '2027-02']
const HIRED = '2027-03-03'
const dayAt = (offset: number): string => addDays('2027-01-01', offset)

const action = fc.record({
    kind: fc.constantFrom(
        'work',
        'work',
        'work',
        'raise',
        'raise',
        'hireDate',
        'send',
        'send',
        'settle',
        'wait',
    ),
    who: fc.nat(1),
    offset: fc.nat(58),
    wage: fc.integer({ min: 11, max: 20 }).map((thousands) => thousands * 1000),
})
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never

/** One worker, with what a person with a notebook would have written down. */
async function notebookFor(
    place: Workplace & { server: Harness },
    name: string,
) {
    const { owner, server } = place
    const worker = await hire(place, await server.signIn(name), {
        joinedAt: HIRED,
        hourlyWage: 10_900,
    })
    const { membershipId } = worker
    let joinedAt = HIRED
    const raises = new Map<string, number>()
    const worked = new Set<string>()
    const transfers: { month: string; on: string; amount: number }[] = []
    const today = () => dayOf(server.clock())
    const paidFor = (month: string) =>
        sumOf(
            transfers.filter(
                (each) => each.month === month && each.on < today(),
            ),
            ({ amount }) => amount,
        )
    const wages = () => [...raises].toSorted(([a], [b]) => a.localeCompare(b))
    const owed = (month: string) =>
        sumOf(
            [...worked].filter((date) => date.startsWith(month)),
            (date) =>
                2 * (wages().findLast(([from]) => from <= date)?.[1] ?? 10_900),
        )
    const stubFor = async (month: string) =>
        joinedAt <= lastDayOf(month)
            ? draftFor(place, worker, month)
            : undefined

    async function send(month: string): Promise<void> {
        const stub = await stubFor(month)
        if (!stub) return
        const { id: stubId } =
            stub.state === 'sent'
                ? await owner.call('correctStub', { stubId: stub.id })
                : stub
        const { reply: sent, error } = await owner.attempt('sendStub', {
            stubId,
        })
        if (!sent) {
            expect(error.message).toContain('out-of-date stub')
            if (stubId !== stub.id)
                await owner.call('discardCorrection', { stubId })
            return
        }
        expect(sent.net).toBe(owed(month))
        expect(paidFor(month) + stillToPay(sent)).toBe(sent.net)
        // The new stub takes the place of one that was not paid yet.
        for (const each of transfers)
            if (each.month === month && each.on >= today()) each.amount = 0
        transfers.push({ month, on: sent.payDate, amount: stillToPay(sent) })
    }

    async function settle(month: string): Promise<void> {
        const stub = await stubFor(month)
        if (!stub || stub.outOfDateBy === null || stub.payDate >= today())
            return
        await owner.call('settleStub', { stubId: stub.id })
        transfers.push({ month, on: '', amount: owed(month) - paidFor(month) })
    }

    const acts: Record<
        Action['kind'],
        (date: string, wage: number) => Promise<unknown>
    > = {
        hireDate: async (date) => {
            if (
                (
                    await owner.attempt('updateMember', {
                        membershipId,
                        joinedAt: date,
                    })
                ).reply
            )
                joinedAt = date
        },
        work: async (date) => {
            if (date < joinedAt) await acts.hireDate(date, 0)
            if (worked.has(date)) return
            await addWorkedSession(
                place,
                worker,
                `${date}T10:00`,
                `${date}T12:00`,
            )
            worked.add(date)
        },
        raise: async (from, hourlyWage) => {
            await owner.call('setPayTerms', { membershipId, from, hourlyWage })
            raises.set(from, hourlyWage)
        },
        send: (date) => send(monthOf(date)),
        settle: (date) => settle(monthOf(date)),
        wait: () => server.moveTo(server.clock() + 12 * DAY),
    }

    async function check(): Promise<void> {
        const { terms } = await owner.call('member', { membershipId })
        expect(terms.map(({ hourlyWage }) => hourlyWage)).toEqual([
            10_900,
            ...wages().map(([, wage]) => wage),
        ])
        for (const month of MONTHS) {
            const stub = await stubFor(month)
            const now =
                (stub?.net ?? 0) + (stub?.outOfDateBy ?? stub?.settled ?? 0)
            expect(now).toBe(owed(month))
        }
    }
    return { acts, check }
}

test('no run of corrected hire dates, raises, late work, sends and corrections loses an entry, reprices earlier work or miscounts what was paid', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(action, { minLength: 15, maxLength: 30, size: 'max' }),
            async (actions) => {
                const server = await testServer(`${HIRED}T12:00`)
                const place = {
                    ...(await openStore(await server.signIn('Owner'))),
                    server,
                }
                const people = [
                    await notebookFor(place, 'Mina'),
                    await notebookFor(place, 'Jun'),
                ]
                for (const { kind, who, offset, wage } of actions) {
                    await people[who]?.acts[kind](dayAt(offset), wage)
                    await people[who]?.check()
                }
                expect(
                    await place.owner.call('listMembers', place),
                ).toHaveLength(2)
            },
        ),
        {
            seed: 20_270_303,
            numRuns: 12,
            endOnFailure: true,
        },
    )
})
