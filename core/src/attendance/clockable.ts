import { isEmployedOn, type Employment } from '../staff/employment'
import { DAY, dayOf, type Instant } from '../time/seoul'
import type { Slot } from '../time/shiftTimes'

/** Employment is judged by the work day, so a leaver's last night goes on past midnight. */
export const mayClockIn = (
    employment: Employment,
    slots: readonly Slot[],
    now: Instant,
): boolean =>
    isEmployedOn(employment, dayOf(now)) ||
    slots.some(
        (slot) =>
            slot.start <= now &&
            now < slot.end &&
            isEmployedOn(employment, slot.date),
    )

/** Whether `mayClockIn` depends on the shifts: only on the day after the last. */
export const leftYesterday = ({ leftAt }: Employment, now: Instant): boolean =>
    leftAt === dayOf(now - DAY)
