import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { layout } from '../layout'
import type { FieldProps } from './field'
import { FieldNote } from './FieldNote'

export interface TextFieldProps<Values extends FieldValues>
    extends
        FieldProps<Values>,
        Pick<
            TextInputProps,
            | 'inputMode'
            | 'keyboardType'
            | 'multiline'
            | 'numberOfLines'
            | 'autoCapitalize'
            | 'autoCorrect'
            | 'placeholder'
            | 'onSubmitEditing'
            | 'right'
        > {
    /** Shown after the value: won, min. */
    readonly unit?: string
    /** Shows how many of this many characters are used. */
    readonly limit?: number
    readonly style?: StyleProp<ViewStyle>
}

export function TextField<Values extends FieldValues>({
    control,
    name,
    label,
    hint,
    unit,
    limit,
    onEdited,
    style,
    ...input
}: Readonly<TextFieldProps<Values>>): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name })
    const typed: string | number | null | undefined = value
    return (
        <View style={style}>
            <TextInput
                ref={ref}
                mode="outlined"
                label={label}
                // On the web, Paper's label is not the field's accessible name.
                accessibilityLabel={label}
                value={String(typed ?? '')}
                onChangeText={(text) => {
                    onChange(text)
                    onEdited?.(text)
                }}
                onBlur={onBlur}
                error={error !== undefined}
                right={
                    unit === undefined ? undefined : (
                        <TextInput.Affix text={unit} />
                    )
                }
                {...input}
            />
            <View style={styles.notes}>
                <View style={layout.grow}>
                    <FieldNote error={error?.message} hint={hint} />
                </View>
                {limit !== undefined && (
                    <FieldNote
                        hint={`${String(typed ?? '').length}/${limit}`}
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({ notes: { flexDirection: 'row' } })
