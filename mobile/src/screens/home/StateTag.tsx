import type { RosterState } from '@staff/core/contract/home'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

const COLOR_ROLES = {
    notStarted: ['surfaceVariant', 'onSurfaceVariant'],
    working: ['primaryContainer', 'onPrimaryContainer'],
    late: ['tertiaryContainer', 'onTertiaryContainer'],
    absent: ['errorContainer', 'onErrorContainer'],
    done: ['secondaryContainer', 'onSecondaryContainer'],
} as const

interface StateTagProps {
    readonly look: RosterState
    readonly label: string
}

export function StateTag({ look, label }: StateTagProps): ReactNode {
    const { colors } = useTheme()
    const [ground, ink] = COLOR_ROLES[look]
    return (
        <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
            <Text variant="labelMedium" style={{ color: colors[ink] }}>
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    tag: {
        alignSelf: 'center',
        marginLeft: 8,
        borderRadius: 8,
        paddingHorizontal: 10,
        paddingVertical: 6,
    },
})
