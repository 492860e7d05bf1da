import type { PayInput } from '@staff/core/contract/terms'
import { slotOnAnyDay } from '@staff/core/time/shiftTimes'
import type { TFunction } from 'i18next'
import type { z } from 'zod'
import type { ApiForm, Doubts } from '@/api/useApiForm'
import { lengthDoubt } from '@/screens/shifts/lengthDoubt'

export type PayValues = z.input<typeof PayInput> & { from?: string }

/** The part of a form that holds the fields of `PayInput`. */
export type PayForm = Pick<ApiForm<PayValues>, 'control' | 'setValue'>

export const weekDoubts = (
    { agreedWeek }: z.output<typeof PayInput>,
    t: TFunction,
): Doubts => [
    ...new Set(agreedWeek?.map((day) => lengthDoubt(slotOnAnyDay(day), t))),
]
