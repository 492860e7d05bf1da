import { DayField, TimeField } from '@staff/core/contract/fields'
import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useToday } from '@/state/useNow'
import type { FieldProps } from './field'
import { PickerButton } from './PickerButton'
import { TextField } from './TextField'

interface WhenFieldProps<
    Values extends FieldValues,
> extends FieldProps<Values> {
    readonly mode: 'date' | 'time'
    readonly style?: StyleProp<ViewStyle>
}

/** A Seoul date or time of day, typed or picked. */
export function WhenField<Values extends FieldValues>({
    mode,
    style,
    ...props
}: WhenFieldProps<Values>): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const {
        field: { value, onChange },
    } = useController({ control: props.control, name: props.name })
    const [rule, example] =
        mode === 'date' ? [DayField, today] : [TimeField, '09:00']
    return (
        <View style={style}>
            <TextField {...props} inputMode="numeric" placeholder={example} />
            <View style={styles.picker}>
                <PickerButton
                    mode={mode}
                    label={t(
                        mode === 'date' ? 'common.pickDate' : 'common.pickTime',
                    )}
                    value={rule.safeParse(value).data ?? example}
                    onPick={(picked) => {
                        onChange(picked)
                        props.onEdited?.(picked)
                    }}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    picker: { position: 'absolute', top: 7, right: 0 },
})
