import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useFormats } from '@/i18n/language'
import { ChoiceField } from './ChoiceField'
import type { FieldProps } from './field'

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

export function WeekdayField<Values extends FieldValues>(
    props: FieldProps<Values>,
): ReactNode {
    const format = useFormats()
    return (
        <ChoiceField
            {...props}
            choices={MONDAY_FIRST.map((value) => ({
                value,
                label: format.weekday(value),
            }))}
        />
    )
}
