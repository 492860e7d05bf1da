// Sets a scenario's store, member and shifts up through the API.
import type { Harness } from '../harness/server'
import { hire, openStore, publishShift } from '../harness/setUp'
import type { Scenario } from './format'
import type { Stage } from './step'

const USUAL_WAGE = 10_000

export async function setStage(
    server: Harness,
    { store, member, shifts }: Scenario,
): Promise<Stage> {
    const workplace = await openStore(await server.signIn('Owner'), store)
    const { owner, storeId } = workplace
    await owner.call('setQrEnabled', { storeId, enabled: true })

    const { joinedAt, deductionType, fixedWeekdays } = member
    const worker = await hire(workplace, await server.signIn('Worker'), {
        joinedAt,
        deductionType,
        fixedWeekdays,
        hourlyWage: USUAL_WAGE,
    })
    for (const [index, terms] of member.terms.entries()) {
        const isHourly = terms.payType === 'hourly'
        await owner.call('setPayTerms', {
            ...terms,
            membershipId: worker.membershipId,
            deductionType,
            // A salary with an hourly wage of 0 has none.
            hourlyWage: isHourly
                ? (terms.hourlyWage ?? USUAL_WAGE)
                : Number(terms.hourlyWage) || null,
            from: terms.from ?? joinedAt,
            replaces: index === 0 ? joinedAt : undefined,
        })
    }

    for (const { date, start, end, breakMin, dayOff } of shifts) {
        const planned = { date, start, end, breakMin }
        const shift = await publishShift(workplace, worker, planned)
        if (!dayOff) continue
        const request = await worker.call('createRequest', {
            type: 'day_off',
            shiftId: shift.id,
            reason: 'Scenario set-up',
        })
        await owner.call('approveRequest', { requestId: request.id })
    }

    return {
        ...workplace,
        server,
        worker,
        shiftDates: shifts.map(({ date }) => date),
        records: new Map(),
        drawnCodes: new Map(),
    }
}
