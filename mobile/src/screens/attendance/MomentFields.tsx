import { DayField, TimeField } from '@staff/core/contract/fields'
import { dayOf, timeOf, type Instant } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { WhenField } from '@/components/form/WhenField'

export const MomentInput = z.object({ date: DayField, time: TimeField })
type Moment = z.input<typeof MomentInput>

export const momentOf = (instant: Instant): Moment => ({
    date: dayOf(instant),
    time: timeOf(instant),
})

interface MomentFieldsProps<Values extends FieldValues> {
    readonly control: Control<Values>
}

/** A date and a time: a night's clock-out falls on another day than its clock-in. */
export function MomentFields<Values extends Moment>({
    control,
}: MomentFieldsProps<Values>): ReactNode {
    const { t } = useTranslation()
    return (['date', 'time'] as const).map((name) => (
        <WhenField
            key={name}
            control={control}
            name={name as Path<Values>}
            mode={name}
            label={t(`attendance.${name}`)}
        />
    ))
}
