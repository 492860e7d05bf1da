import type { WordedLine } from '@staff/core/pay/wording'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'

interface AmountRowProps extends Omit<WordedLine, 'working'> {
    readonly working?: string
    readonly weight?: 'quiet' | 'usual' | 'total'
    /** Shows what a press does. Its place is kept either way, so that amounts line up. */
    readonly icon?: string
}

export function AmountRow({
    name,
    working,
    amount,
    weight = 'usual',
    icon,
}: AmountRowProps): ReactNode {
    const { colors } = useTheme()
    const variant = weight === 'total' ? 'titleMedium' : 'bodyLarge'
    const color =
        weight === 'quiet' ? colors.onSurfaceVariant : colors.onSurface
    return (
        <View style={styles.row}>
            <View style={layout.grow}>
                <View style={styles.main}>
                    <Text variant={variant} style={[layout.grow, { color }]}>
                        {name}
                    </Text>
                    <Text variant={variant} style={[layout.figure, { color }]}>
                        {amount}
                    </Text>
                </View>
                {!!working && (
                    <Text
                        variant="bodySmall"
                        style={[
                            layout.figure,
                            { color: colors.onSurfaceVariant },
                        ]}
                    >
                        {working}
                    </Text>
                )}
            </View>
            <View style={styles.icon}>
                {icon && (
                    <Icon
                        source={icon}
                        size={20}
                        color={colors.onSurfaceVariant}
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: 4,
        minHeight: 44,
        paddingLeft: 16,
        paddingRight: 8,
        paddingVertical: 10,
    },
    main: { flexDirection: 'row', gap: 12 },
    icon: { width: 20, paddingTop: 2 },
})
