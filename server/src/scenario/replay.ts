import { spanOn } from '@staff/core/time/interval'
import { DAY, type Instant } from '@staff/core/time/seoul'
import type { Database } from '../db/database'
import { readingFrom } from '../harness/clockSetUp'
import { createHarness } from '../harness/server'
import { SIGN_IN_IDLE_LIMIT } from '../http/signIns'
import { clockSteps } from './clockSteps'
import { WallTime, type Scenario, type Step } from './format'
import { paySteps } from './paySteps'
import { setStage } from './setUp'
import type { Observation, Stage } from './step'

const runners = new Map(Object.entries({ ...clockSteps, ...paySteps }))

interface Event {
    readonly at: Instant
    /** Only a step has something to report. */
    readonly happen: (stage: Stage) => Promise<Observation | undefined>
}

/** Outs are listed first, so that one shift is closed as the next begins. */
const workedPresses = ({ shifts }: Scenario): Event[] =>
    (['out', 'in'] as const).flatMap((kind) =>
        shifts
            .filter(({ worked }) => worked)
            .map(({ date, start, end }) => ({
                at: spanOn(date, start, end)[kind === 'in' ? 'start' : 'end'],
                happen: async ({ worker }) => {
                    const { status } = await worker.call('clock', {
                        kind,
                        ...readingFrom(),
                    })
                    if (status === 'rejected')
                        throw new Error(
                            `The ${kind} of the shift on ${date} was refused`,
                        )
                    return undefined
                },
            })),
    )

const codeDrawings = ({ steps }: Scenario): Event[] =>
    steps
        .flatMap(({ qrFrom }) => WallTime.safeParse(qrFrom).data ?? [])
        .map((at) => ({
            at,
            happen: async ({ owner, storeId, drawnCodes }) => {
                drawnCodes.set(at, await owner.call('qrCodes', { storeId }))
                return undefined
            },
        }))

function stepEvent(step: Step, index: number, steps: Step[]): Event {
    const run = runners.get(step.do)
    if (!run)
        throw new Error(`Step ${index + 1} has an unknown "do": ${step.do}`)
    if (step.at < (steps[index - 1]?.at ?? step.at))
        throw new Error(`Step ${index + 1} is earlier than the step before it`)
    return { at: step.at, happen: (stage) => run(step, stage) }
}

/** Moves the clock. Both people open the app now and then, or they would be signed out. */
function timeKeeper({
    server,
    owner,
    worker,
}: Stage): (time: Instant) => Promise<void> {
    const visitEvery = SIGN_IN_IDLE_LIMIT / 2
    let visit = server.clock() + visitEvery
    return async (time) => {
        for (; visit <= time; visit += visitEvery) {
            await server.moveTo(visit)
            await owner.call('me', {})
            await worker.call('me', {})
        }
        await server.moveTo(time)
    }
}

/** Plays a scenario on an empty database, which it closes. Returns what each step observed. */
export async function replay(
    scenario: Scenario,
    database: Database,
): Promise<Observation[]> {
    // The sort keeps this order among events at one time.
    const events = [
        ...workedPresses(scenario),
        ...codeDrawings(scenario),
        ...scenario.steps.map(stepEvent),
    ].toSorted((a, b) => a.at - b.at)
    const firstTime = Math.min(
        events[0]?.at ?? Date.now(),
        ...scenario.shifts.map(
            ({ date, start, end }) => spanOn(date, start, end).start,
        ),
    )
    const server = await createHarness(database, firstTime - DAY)
    try {
        const stage = await setStage(server, scenario)
        const moveTo = timeKeeper(stage)
        await moveTo(server.clock())
        const observed = []
        for (const { at, happen } of events) {
            await moveTo(at)
            const observation = await happen(stage)
            if (observation) observed.push(observation)
        }
        return observed
    } finally {
        await server.close()
    }
}
