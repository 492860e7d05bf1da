// Sets a scenario's store, member and shifts up through the API.
import { earlierOf } from '@staff/core/time/seoul'
import type { Harness } from '../harness/server'
import { hire, openStore, publishShift, type Worker } from '../harness/setUp'
import type { Scenario } from './format'
import type { Stage } from './step'

const USUAL_WAGE = 10_000

const reason = 'Scenario set-up'

/** Each entry of the list stands whole: it carries nothing forward from the one before. */
function payOf(
    { deductionType, withholding }: Scenario['member'],
    terms: Partial<Scenario['member']['terms'][number]> = {},
) {
    const {
        payType = 'hourly',
        hourlyWage,
        monthlySalary,
        agreedWeek,
        allowances,
    } = terms
    return {
        payType,
        deductionType,
        withholding,
        monthlySalary,
        // A salary with an hourly wage of 0 has none.
        hourlyWage:
            payType === 'hourly'
                ? (hourlyWage ?? USUAL_WAGE)
                : Number(hourlyWage) || null,
        agreedWeek: agreedWeek ?? null,
        allowances: allowances ?? [],
    }
}

async function setUpShift(
    stage: Stage,
    {
        cover,
        dayOff,
        paidLeave,
        closed,
        ...planned
    }: Scenario['shifts'][number],
): Promise<void> {
    const { owner, worker } = stage
    const holder = cover ? await stage.colleague() : worker
    const { id: shiftId } = await publishShift(stage, holder, planned)
    if (cover) {
        const request = await holder.call('createRequest', {
            type: 'substitute',
            shiftId,
            substituteMembershipId: worker.membershipId,
            reason,
        })
        await owner.call('approveRequest', { requestId: request.id })
    }
    if (dayOff || paidLeave) {
        const request = await worker.call('createRequest', {
            type: 'day_off',
            shiftId,
            paidLeave,
            reason,
        })
        await owner.call('approveRequest', { requestId: request.id })
    } else if (closed)
        await owner.call('removeShift', { shiftId, cause: 'closed' })
}

export async function setStage(
    server: Harness,
    { store, member, shifts }: Scenario,
): Promise<Stage> {
    const workplace = await openStore(await server.signIn('Owner'), store)
    const { owner, storeId } = workplace
    await owner.call('setQrEnabled', { storeId, enabled: true })
    const { joinedAt, fixedWeekdays } = member
    const [first, ...later] = member.terms
    const worker = await hire(workplace, await server.signIn('Worker'), {
        joinedAt,
        fixedWeekdays,
        ...payOf(member, first),
    })
    for (const terms of later)
        await owner.call('setPayTerms', {
            membershipId: worker.membershipId,
            from: terms.from ?? joinedAt,
            ...payOf(member, terms),
        })
    let colleague: Worker | undefined
    const stage: Stage = {
        ...workplace,
        server,
        worker,
        colleague: async () => {
            const person = await server.signIn('Colleague')
            colleague ??= await hire(workplace, person, {
                joinedAt: earlierOf(joinedAt, '2020-01-01'),
            })
            return { ...colleague, ...person }
        },
        shiftDates: shifts.map(({ date }) => date),
        records: new Map(),
        drawnCodes: new Map(),
    }
    for (const shift of shifts) await setUpShift(stage, shift)
    return stage
}
