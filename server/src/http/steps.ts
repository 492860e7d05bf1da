// Long work is done in short steps that take turns, so that a press never waits behind more than one.
import { inChunks } from '@staff/core/utils/lists'

/** About 10 ms of payroll or of a month's attendance. */
export const MEMBERS_PER_STEP = 20

const waiting: (() => void)[] = []

function releaseOne(): void {
    waiting.shift()?.()
    if (waiting.length > 0) setImmediate(releaseOne)
}

/** Lets every request that has arrived go first, and then one step. */
export const nextStep = (): Promise<void> =>
    new Promise((resolve) => {
        if (waiting.push(resolve) === 1) setImmediate(releaseOne)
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
