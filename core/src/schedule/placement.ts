import { MAX_SHIFTS_PER_DAY, type ReleaseCause } from '../contract/schedule'
import { isEmployedOn, type Employment } from '../staff/employment'
import { overlaps, type Interval } from '../time/interval'
import { addDays, HOUR } from '../time/seoul'
import { slotOn, type ShiftTimes, type Slot } from '../time/shiftTimes'

export interface Commitments<Held> {
    /** At every store of the same owner, drafts included. */
    readonly shifts: readonly Held[]
    readonly released: readonly (Interval & { readonly cause: ReleaseCause })[]
}

export type Obstacle<Held> =
    | { readonly kind: 'notEmployed' | 'accountDeleted' | 'dayFull' | 'dayOff' }
    | { readonly kind: 'clash'; readonly held: Held }

type Dated = Pick<Slot, 'date' | 'start' | 'end'>

/** Why a member cannot take a shift; null if they can. Only a day off can be overruled. */
export function obstacleTo<Held extends Dated>(
    shift: Dated,
    member: Employment & { readonly accountDeleted: boolean },
    { shifts, released }: Commitments<Held>,
): Obstacle<Held> | null {
    if (!isEmployedOn(member, shift.date)) return { kind: 'notEmployed' }
    if (member.accountDeleted) return { kind: 'accountDeleted' }
    const held = shifts.find((other) => overlaps(other, shift))
    if (held) return { kind: 'clash', held }
    if (
        shifts.filter(({ date }) => date === shift.date).length >=
        MAX_SHIFTS_PER_DAY
    )
        return { kind: 'dayFull' }
    const isOff = released.some(
        (leave) =>
            (leave.cause === 'dayOff' || leave.cause === 'paidLeave') &&
            overlaps(leave, shift),
    )
    return isOff ? { kind: 'dayOff' } : null
}

/** A member who holds a released shift again, or one over all of its time, is no longer let off. */
export const undoesRelease = (
    shift: Interval & { readonly id: string },
    release: Interval & { readonly shiftId: string | null },
): boolean =>
    shift.id === release.shiftId ||
    (shift.start <= release.start && release.end <= shift.end)

const SAME_NIGHT_WITHIN = 6 * HOUR

/** A shift at new times. A start that moves a few hours across midnight stays in the same night. */
export const retimed = (shift: Slot, times: ShiftTimes): Slot =>
    [-1, 1]
        .map((days) => slotOn(addDays(shift.date, days), times))
        .find(
            ({ start }) => Math.abs(start - shift.start) <= SAME_NIGHT_WITHIN,
        ) ?? slotOn(shift.date, times)
