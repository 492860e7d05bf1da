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
            <View style={layout.row}>
                {/* The label takes a tap too, since a switch alone is smaller than a thumb. */}
                <Pressable
                    accessible={false}
                    focusable={false}
                    disabled={disabled}
                    style={styles.line}
                    onPress={() => {
                        onChange(!value)
                    }}
                >
                    <Text variant="bodyLarge">{label}</Text>
                </Pressable>
                <Switch
                    accessibilityLabel={label}
                    value={value}
                    disabled={disabled}
                    onValueChange={onChange}
                />
            </View>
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

const styles = StyleSheet.create({
    line: { flex: 1, minHeight: 44, justifyContent: 'center' },
})
