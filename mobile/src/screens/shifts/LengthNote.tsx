import { TimeField } from '@staff/core/contract/fields'
import { isOvernight, minutesIn } from '@staff/core/time/interval'
import { slotOnAnyDay } from '@staff/core/time/shiftTimes'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { FieldNote } from '@/components/form/FieldNote'

const Times = z.object({ start: TimeField, end: TimeField })

interface LengthNoteProps {
    /** As typed so far. */
    readonly times: unknown
}

/** How long it is from a start to an end, so that 6:00 for 18:00 shows. */
export function LengthNote({ times }: LengthNoteProps): ReactNode {
    const { t } = useTranslation()
    const typed = Times.safeParse(times).data
    const slot = typed && slotOnAnyDay({ ...typed, breakMin: 0 })
    if (!slot) return <FieldNote hint={t('schedule.times.overnight')} />
    const key = isOvernight(slot) ? 'lengthOvernight' : 'length'
    return (
        <FieldNote
            hint={t(`schedule.times.${key}`, { minutes: minutesIn(slot) })}
        />
    )
}
