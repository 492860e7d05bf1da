import type { Detail } from '@staff/core/pay/wording'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'

interface DetailListProps {
    readonly details: readonly Detail[]
    readonly variant?: 'bodySmall' | 'bodyMedium'
}

export function DetailList({
    details,
    variant = 'bodyMedium',
}: DetailListProps): ReactNode {
    const { colors } = useTheme()
    return (
        <View style={styles.list}>
            {details.map(({ label, value, muted }) => (
                <View key={label} accessible style={styles.detail}>
                    <Text
                        variant={variant}
                        style={[
                            layout.figure,
                            styles.label,
                            { color: colors.onSurfaceVariant },
                        ]}
                    >
                        {label}
                    </Text>
                    <Text
                        variant={variant}
                        style={[
                            layout.figure,
                            styles.value,
                            muted && { color: colors.tertiary },
                        ]}
                    >
                        {value}
                    </Text>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    list: { gap: 6 },
    detail: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
    label: { flexShrink: 1 },
    value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
})
