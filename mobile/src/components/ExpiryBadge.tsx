import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

interface ExpiryBadgeProps {
    readonly text: string
}

export function ExpiryBadge({ text }: ExpiryBadgeProps): ReactNode {
    const { errorContainer, onErrorContainer: color } = useTheme().colors
    return (
        <View style={[styles.badge, { backgroundColor: errorContainer }]}>
            <Icon source="alert-outline" size={14} color={color} />
            <Text variant="labelMedium" style={[styles.text, { color }]}>
                {text}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 8,
    },
    text: { flexShrink: 1 },
})
