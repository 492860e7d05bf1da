import { setImmediate as tick } from 'node:timers/promises'
import { expect, test } from '@jest/globals'
import { aheadOfSteps, nextStep } from './steps'

function heldPress() {
    let finish = (): void => undefined
    const press = aheadOfSteps(
        new Promise<void>((resolve) => (finish = resolve)),
    )
    return { press, finish }
}

test('a step waits for a press that is under way', async () => {
    const order: string[] = []
    const { press, finish } = heldPress()
    const step = nextStep().then(() => order.push('step'))
    await tick()
    order.push('press')
    finish()
    await Promise.all([press, step])
    expect(order).toEqual(['press', 'step'])
})

test('a press that is stuck does not stop the steps', async () => {
    const { press, finish } = heldPress()
    await expect(nextStep()).resolves.toBeUndefined()
    finish()
    await press
})
