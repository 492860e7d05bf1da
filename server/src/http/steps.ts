// Long work is done in short steps that take turns, so that a press never waits behind more than one.
import { setTimeout as sleep } from 'node:timers/promises'
import { inChunks } from '@staff/core/utils/lists'

/** About 10 ms of payroll or of a month's attendance. */
export const MEMBERS_PER_STEP = 20

/** A press may be waiting for a lock that the long work holds. */
const LONGEST_YIELD_MS = 50

const waiting: (() => void)[] = []
const presses = new Set<Promise<unknown>>()

/** On PostgreSQL a press makes many round trips, and would otherwise wait behind a step at each. */
export async function aheadOfSteps<Result>(
    press: Promise<Result>,
): Promise<Result> {
    presses.add(press)
    try {
        return await press
    } finally {
        presses.delete(press)
    }
}

async function releaseOne(): Promise<void> {
    if (presses.size > 0)
        await Promise.race([
            Promise.allSettled(presses),
            sleep(LONGEST_YIELD_MS),
        ])
    waiting.shift()?.()
    if (waiting.length > 0) releaseSoon()
}

function releaseSoon(): void {
    setImmediate(() => void releaseOne())
}

/** Lets every request that has arrived go first, and then one step. */
export const nextStep = (): Promise<void> =>
    new Promise((resolve) => {
        if (waiting.push(resolve) === 1) releaseSoon()
    })

export async function inSteps<Item, Result>(
    items: readonly Item[],
    size: number,
    step: (some: Item[]) => Promise<Result[]> | Result[],
): Promise<Result[]> {
    const results: Result[] = []
    for (const some of inChunks(items, size)) {
        await nextStep()
        results.push(...(await step(some)))
    }
    return results
}
