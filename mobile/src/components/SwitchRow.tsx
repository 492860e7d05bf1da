import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Switch, Text, useTheme } from 'react-native-paper'
import { layout } from './layout'

interface SwitchRowProps {
    readonly label: string
    readonly hint?: string
    readonly value: boolean
    readonly disabled?: boolean
    readonly onChange: (value: boolean) => void
}

export function SwitchRow({
    label,
    hint,
    value,
    disabled,
    onChange,
}: SwitchRowProps): ReactNode {
    const { colors } = useTheme()
    return (
        <View>
            {/* The whole line takes the tap, since a switch alone is smaller than a thumb. */}
            <Pressable
                accessible={false}
                disabled={disabled}
                style={[layout.row, styles.line]}
                onPress={() => {
                    onChange(!value)
                }}
            >
                <Text variant="bodyLarge" style={layout.grow}>
                    {label}
                </Text>
                <Switch
                    accessibilityLabel={label}
                    value={value}
                    disabled={disabled}
                    onValueChange={onChange}
                />
            </Pressable>
            {hint !== undefined && (
                <Text
                    variant="bodySmall"
                    style={{ color: colors.onSurfaceVariant }}
                >
                    {hint}
                </Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({ line: { minHeight: 44 } })
