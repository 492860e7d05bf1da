import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { SwitchRow } from '../SwitchRow'
import type { FieldProps } from './field'

export function SwitchField<Values extends FieldValues>({
    control,
    name,
    label,
    hint,
}: FieldProps<Values>): ReactNode {
    const {
        field: { value, onChange },
    } = useController({ control, name })
    return (
        <SwitchRow
            label={label}
            hint={hint}
            value={value === true}
            onChange={onChange}
        />
    )
}
