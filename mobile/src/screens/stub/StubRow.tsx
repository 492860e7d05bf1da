import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import type { Tone } from '@/components/SummaryCard'
import { useFormats } from '@/i18n/language'

export interface StubLook {
    readonly icon: string
    readonly tone: Tone
    readonly status: string
}

interface StubRowProps extends StubLook {
    readonly title: string
    readonly net: number
    readonly onPress: () => void
}

export function StubRow({
    title,
    net,
    icon,
    tone,
    status,
    onPress,
}: StubRowProps): ReactNode {
    const { colors } = useTheme()
    const format = useFormats()
    return (
        <TouchableRipple role="button" onPress={onPress}>
            <View style={styles.row}>
                <Icon source={icon} size={24} color={colors[tone]} />
                <View style={layout.grow}>
                    <View style={layout.row}>
                        <Text
                            variant="bodyLarge"
                            numberOfLines={1}
                            style={layout.grow}
                        >
                            {title}
                        </Text>
                        <Text variant="titleMedium" style={layout.figure}>
                            {format.won(net)}
                        </Text>
                    </View>
                    <Text variant="bodyMedium" style={{ color: colors[tone] }}>
                        {status}
                    </Text>
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 16,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
})
