import { MAX_SHIFTS_PER_DAY } from '../contract/schedule'
import { isEmployedOn, type Employment } from '../staff/employment'
import { overlaps, type Interval } from '../time/interval'
import type { Day } from '../time/seoul'

interface Slot extends Interval {
    readonly date: Day
}

export type Obstacle<Held> =
    | { readonly kind: 'notEmployed' | 'dayFull' }
    | { readonly kind: 'clash'; readonly held: Held }

/** Why a member cannot take a shift beside those that they hold, drafts included; null if they can. */
export function obstacleTo<Held extends Slot>(
    shift: Slot,
    member: Employment,
    others: readonly Held[],
): Obstacle<Held> | null {
    if (!isEmployedOn(member, shift.date)) return { kind: 'notEmployed' }
    const held = others.find((other) => overlaps(other, shift))
    if (held) return { kind: 'clash', held }
    const sameDay = others.filter((other) => other.date === shift.date)
    return sameDay.length >= MAX_SHIFTS_PER_DAY ? { kind: 'dayFull' } : null
}
