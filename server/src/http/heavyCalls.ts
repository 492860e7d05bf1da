import pLimit from 'p-limit'
import { Refusal } from './refusal'

/** Each holds a large reply in memory and, on PostgreSQL, one of the ten connections. */
const AT_ONCE = 4
/** Of one user. They run one at a time, so that nobody takes every turn. */
export const MAX_HEAVY_CALLS_WAITING = 10

export type HeavyCalls = <Result>(
    userId: string,
    work: () => Promise<Result>,
) => Promise<Result>

export function limitHeavyCalls(): HeavyCalls {
    const everyone = pLimit(AT_ONCE)
    const users = new Map<
        string,
        { calls: number; readonly queue: pLimit.Limit }
    >()
    return async (userId, work) => {
        const user = users.get(userId) ?? { calls: 0, queue: pLimit(1) }
        if (user.calls >= MAX_HEAVY_CALLS_WAITING)
            throw new Refusal(429, 'tooManyAtOnce')
        users.set(userId, user)
        user.calls++
        try {
            return await user.queue(() => everyone(work))
        } finally {
            if (--user.calls === 0) users.delete(userId)
        }
    }
}
