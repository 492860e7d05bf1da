import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from '@jest/globals'
import { openTestDatabase } from '../test/testServer'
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
