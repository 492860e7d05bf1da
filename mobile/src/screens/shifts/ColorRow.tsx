import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'

export interface RowProps {
    /** For use inside a dialog or a card, which has its own margins. */
    readonly flush?: boolean
    /** A last line that needs a look. */
    readonly note?: string
    /** At the end of the row, to say what a press does. */
    readonly icon?: string
    readonly disabled?: boolean
    readonly onPress?: () => void
}

interface ColorRowProps extends RowProps {
    readonly color: string
    readonly title: string
    readonly detail: string
}

/** A shift or a shift type, beside a bar of its colour. */
export function ColorRow({
    color,
    title,
    detail,
    note,
    icon,
    flush = false,
    disabled = false,
    onPress,
}: ColorRowProps): ReactNode {
    const { colors } = useTheme()
    const quiet = colors.onSurfaceVariant
    const content = (
        <View style={[styles.row, !flush && styles.inset]}>
            <View style={[styles.bar, { backgroundColor: color }]} />
            <View style={layout.grow}>
                <Text variant="bodyLarge">{title}</Text>
                <Text
                    variant="bodyMedium"
                    style={[layout.figure, { color: quiet }]}
                >
                    {detail}
                </Text>
                {note !== undefined && (
                    <Text
                        variant="bodySmall"
                        style={{ color: colors.tertiary }}
                    >
                        {note}
                    </Text>
                )}
            </View>
            {icon !== undefined && (
                <Icon
                    source={icon}
                    size={22}
                    color={disabled ? colors.onSurfaceDisabled : quiet}
                />
            )}
        </View>
    )
    if (!onPress) return content
    return (
        <TouchableRipple
            accessibilityRole="button"
            disabled={disabled}
            onPress={onPress}
        >
            {content}
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 8,
    },
    inset: { paddingHorizontal: 16 },
    bar: { alignSelf: 'stretch', width: 6, borderRadius: 3 },
})
