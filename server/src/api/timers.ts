import { SECOND } from '@staff/core/time/seoul'
import { clockJobs } from '../features/clock/jobs'
import { signInJobs } from '../features/signIn/jobs'
import { forgetOldKeys } from '../http/idempotency'
import type { Services, TimerJob } from '../http/services'

const INTERVAL = 15 * SECOND
const jobs: TimerJob[] = [...clockJobs, ...signInJobs, forgetOldKeys]

export async function runTimers(services: Services): Promise<void> {
    const failures = []
    for (const job of jobs) {
        try {
            await job(services)
        } catch (error) {
            failures.push(error)
        }
    }
    if (failures.length > 0)
        throw new AggregateError(failures, 'A timer job failed')
}

/** Runs the jobs now, to catch up after a restart, and then regularly. Returns how to stop. */
export function startTimers(
    services: Services,
    report: (error: unknown) => void,
): () => Promise<void> {
    let round: Promise<void> | undefined
    const tick = (): void => {
        round ??= runTimers(services)
            .catch(report)
            .finally(() => (round = undefined))
    }
    tick()
    const timer = setInterval(tick, INTERVAL)
    return async () => {
        clearInterval(timer)
        await round
    }
}
