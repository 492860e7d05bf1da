import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { Chips, type Choice } from '../Chips'
import { layout } from '../layout'
import type { FieldProps } from './field'
import { FieldNote } from './FieldNote'

interface ChoiceFieldProps<
    Values extends FieldValues,
> extends FieldProps<Values> {
    readonly choices: readonly Choice<unknown>[]
}

/** One of a few choices; or any number of them, when the field's value is an array. */
export function ChoiceField<Values extends FieldValues>({
    control,
    name,
    label,
    hint,
    choices,
}: ChoiceFieldProps<Values>): ReactNode {
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name })
    const isMultiple = Array.isArray(value)
    const selected = [value as unknown].flat()
    const toggled = (choice: unknown): unknown[] =>
        selected.includes(choice)
            ? selected.filter((other) => other !== choice)
            : [...selected, choice]
    return (
        <View role="group" aria-label={label} style={layout.column}>
            <Text variant="labelLarge">{label}</Text>
            <Chips
                choices={choices}
                selected={selected}
                onPress={(choice) => {
                    onChange(isMultiple ? toggled(choice) : choice)
                }}
            />
            <FieldNote error={error?.message} hint={hint} />
        </View>
    )
}
