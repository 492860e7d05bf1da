import type { Control, FieldValues, Path } from 'react-hook-form'

export interface FieldProps<Values extends FieldValues> {
    readonly control: Control<Values>
    readonly name: Path<Values>
    readonly label: string
    readonly hint?: string
    /** Called when the user changes it, as well as the form being told. */
    readonly onEdited?: (text: string) => void
}
