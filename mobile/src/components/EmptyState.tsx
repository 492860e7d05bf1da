import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { Button } from './Button'
import { layout } from './layout'

interface EmptyStateProps {
    readonly icon: string
    /** Says why there is nothing, and what to do next. */
    readonly text: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

export function EmptyState({ icon, text, action }: EmptyStateProps): ReactNode {
    const color = useTheme().colors.onSurfaceVariant
    return (
        <View style={styles.box}>
            <Icon source={icon} size={40} color={color} />
            <Text variant="bodyLarge" style={[layout.centered, { color }]}>
                {text}
            </Text>
            {action && (
                <Button mode="contained-tonal" onPress={action.onPress}>
                    {action.label}
                </Button>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    box: { alignItems: 'center', gap: 12, padding: 32 },
})
