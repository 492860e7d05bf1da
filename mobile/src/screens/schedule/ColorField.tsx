import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import type { FieldProps } from '@/components/form/field'
import { layout } from '@/components/layout'

/** Mid tones, which show on both the light and the dark background. */
export const SHIFT_COLORS = [
    { name: 'blue', value: '#3f7fbf' },
    { name: 'orange', value: '#d9701e' },
    { name: 'purple', value: '#8a63c9' },
    { name: 'green', value: '#43964f' },
    { name: 'red', value: '#d1495b' },
    { name: 'teal', value: '#1a9a9a' },
    { name: 'yellow', value: '#b38f00' },
    { name: 'grey', value: '#7b8494' },
] as const

export function ColorField<Values extends FieldValues>({
    control,
    name,
    label,
}: FieldProps<Values>): ReactNode {
    const { t } = useTranslation()
    const {
        field: { value: chosen, onChange },
    } = useController({ control, name })
    return (
        <View style={layout.column}>
            <Text variant="labelLarge">{label}</Text>
            <View
                role="radiogroup"
                aria-label={label}
                style={[layout.wrap, styles.twoRows]}
            >
                {SHIFT_COLORS.map(({ name: color, value }) => (
                    <TouchableRipple
                        key={value}
                        borderless
                        role="radio"
                        aria-label={t(`schedule.colors.${color}`)}
                        aria-checked={value === chosen}
                        style={[styles.swatch, { backgroundColor: value }]}
                        onPress={() => {
                            onChange(value)
                        }}
                    >
                        <View>
                            {value === chosen && (
                                <Icon source="check" size={24} color="white" />
                            )}
                        </View>
                    </TouchableRipple>
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    twoRows: { maxWidth: 200 },
    swatch: {
        width: 44,
        height: 44,
        borderRadius: 22,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
