import { z } from 'zod'
import { breakFits, scheduledMinutes, slotOnAnyDay } from '../time/shiftTimes'
import { clearable, orBlank, problem, TimeField, wholeNumber } from './fields'

const onceRead = {
    when: ({ issues }: z.core.ParsePayload) => issues.length === 0,
}

/** An end that is not after the start falls on the next day. */
export const ShiftTimesInput = z
    .object({
        start: TimeField,
        end: TimeField,
        breakMin: orBlank(wholeNumber(0, 1439)).transform(
            (minutes) => minutes ?? 0,
        ),
        /** Without it the break lies in the middle. */
        breakStart: clearable(TimeField).optional(),
    })
    .refine((times) => scheduledMinutes(slotOnAnyDay(times)) > 0, {
        ...problem('breakTooLong', 'breakMin'),
        ...onceRead,
    })
    .refine((times) => breakFits(slotOnAnyDay(times)), {
        ...problem('breakOutside', 'breakStart'),
        ...onceRead,
    })

export const StoredTimes = z.object({
    start: z.string(),
    end: z.string(),
    breakMin: z.number(),
    breakStart: z.string().nullish(),
})
