import type { DayRange } from '../time/interval'
import { earlierOf, type Day } from '../time/seoul'

/** `joinedAt` is the first day employed and `leftAt` the last. A pending member has neither. */
export interface Employment {
    readonly joinedAt: Day | null
    readonly leftAt: Day | null
}

export type MembershipState = 'pending' | 'active' | 'left'

/** Derived from the dates, so that a notice period ends with no timer. */
export function stateOn(
    { joinedAt, leftAt }: Employment,
    today: Day,
): MembershipState {
    if (joinedAt === null) return 'pending'
    return leftAt !== null && leftAt < today ? 'left' : 'active'
}

export const isEmployedOn = (employment: Employment, day: Day): boolean =>
    employment.joinedAt !== null &&
    employment.joinedAt <= day &&
    stateOn(employment, day) === 'active'

export const wasEmployedIn = (
    { joinedAt, leftAt }: Employment,
    { first, last }: DayRange,
): boolean =>
    joinedAt !== null &&
    joinedAt <= last &&
    (leftAt === null || leftAt >= first)

/** That day, or the last one employed if it came earlier. */
export const lastEmployedBy = ({ leftAt }: Employment, day: Day): Day =>
    earlierOf(leftAt ?? day, day)
