import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from '@jest/globals'
import { openTestDatabase } from '../test/testDatabase'
import { readScenarios } from './format'
import { replay } from './replay'

const folder = join(__dirname, '../../scenarios')
const files = readdirSync(folder).filter((name) => name.endsWith('.json'))

describe.each(files)('%s', (file) => {
    const scenarios = readScenarios(readFileSync(join(folder, file), 'utf8'))

    test.each(scenarios.map((each) => [each.name, each] as const))(
        '%s',
        async (_name, scenario) => {
            const observed = await replay(scenario, await openTestDatabase())
            const compared = scenario.steps.map((step, index) =>
                Object.fromEntries(
                    Object.keys(step.expect).map((key) => [
                        key,
                        observed[index]?.[key],
                    ]),
                ),
            )
            expect(compared).toEqual(scenario.steps.map((step) => step.expect))
        },
    )
})

test.each([
    [
        'a refused set-up call',
        {
            shifts: [1, 2].map(() => ({
                date: '2027-03-08',
                start: '09:00',
                end: '13:00',
            })),
        },
        'assignShift: 409',
    ],
    [
        'a missing stub',
        { member: { joinedAt: '2027-04-01' } },
        'not employed in 2027-03',
    ],
])('the runner fails on %s', async (_name, setUp, message) => {
    const steps = [{ at: '2027-04-02T09:00', do: 'draft', month: '2027-03' }]
    const replays = readScenarios(JSON.stringify([{ ...setUp, steps }])).map(
        async (scenario) => replay(scenario, await openTestDatabase()),
    )
    await expect(Promise.all(replays)).rejects.toThrow(message)
})
