import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

interface FactProps {
    readonly label: string
    readonly value: string
}

/** A label and its value, on one line where they fit. */
export function Fact({ label, value }: FactProps): ReactNode {
    const { colors } = useTheme()
    return (
        <View style={styles.line}>
            <Text
                variant="bodyMedium"
                style={[styles.label, { color: colors.onSurfaceVariant }]}
            >
                {label}
            </Text>
            <Text selectable variant="bodyMedium" style={styles.value}>
                {value}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 6,
    },
    label: { width: 112 },
    value: { flex: 1 },
})
