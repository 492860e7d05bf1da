import type { Shift } from '@staff/core/contract/schedule'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormats } from '@/i18n/language'
import { ColorRow, type RowProps } from './ColorRow'
import { useShiftTimes } from './useShiftTimes'

interface ShiftRowProps extends RowProps {
    readonly shift: Shift
    /** By default, its date and name. */
    readonly title?: string
}

export function ShiftRow({
    shift,
    title,
    note,
    ...row
}: ShiftRowProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const timesOf = useShiftTimes()
    const reason = shift.changeReason
    const notes = [
        note,
        shift.cover && t('schedule.marks.cover'),
        !shift.published && t('schedule.draft'),
        reason && t('schedule.changed', { reason }),
    ].filter(Boolean)
    return (
        <ColorRow
            {...row}
            color={shift.color}
            title={title ?? `${format.day(shift.date)} · ${shift.name}`}
            detail={timesOf(shift)}
            note={notes.length > 0 ? notes.join(' · ') : undefined}
        />
    )
}
