import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { layout } from './layout'

interface CalloutProps {
    readonly tone: 'info' | 'warning' | 'error'
    readonly text: string
    /** Screen readers read it out at once, as they do an error. */
    readonly urgent?: boolean
    /** Buttons that settle it. */
    readonly children?: ReactNode
}

export function Callout({
    tone,
    text,
    urgent = tone === 'error',
    children,
}: CalloutProps): ReactNode {
    const { colors } = useTheme()
    const { icon, backgroundColor, color } = {
        info: {
            icon: 'information-outline',
            backgroundColor: colors.primaryContainer,
            color: colors.onPrimaryContainer,
        },
        warning: {
            icon: 'alert-outline',
            backgroundColor: colors.tertiaryContainer,
            color: colors.onTertiaryContainer,
        },
        error: {
            icon: 'alert-circle-outline',
            backgroundColor: colors.errorContainer,
            color: colors.onErrorContainer,
        },
    }[tone]
    return (
        <View
            role={urgent ? 'alert' : undefined}
            style={[styles.box, { backgroundColor }]}
        >
            <View style={layout.row}>
                <Icon source={icon} size={20} color={color} />
                <Text variant="bodyMedium" style={[layout.grow, { color }]}>
                    {text}
                </Text>
            </View>
            {children && <View style={layout.actions}>{children}</View>}
        </View>
    )
}

const styles = StyleSheet.create({
    box: { borderRadius: 12, padding: 12, gap: 4 },
})
