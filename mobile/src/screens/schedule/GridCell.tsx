import type { ReleasedShift, Shift } from '@staff/core/contract/schedule'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, Text } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useFormats } from '@/i18n/language'

interface GridCellProps {
    /** Whose day it is, for screen readers. */
    readonly label: string
    readonly shifts: readonly Shift[]
    readonly released: readonly ReleasedShift[]
    readonly requestedShiftIds: readonly string[]
    readonly onPress?: () => void
}

// A quarter opaque, so that the theme's text stays readable over any colour.
const TINT = '40'
// Seven columns leave no room for more; a screen reader gets the whole label.
const MAX_TEXT_SCALE = 1.2

/** A hundred staff make seven hundred of these, so it is built of the plainest parts. */
export function GridCell({
    label,
    shifts,
    released,
    requestedShiftIds,
    onPress,
}: GridCellProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    const marksOf = ({ id, cover }: Shift): string[] => [
        ...(cover ? [t('schedule.marks.cover')] : []),
        ...(requestedShiftIds.includes(id)
            ? [t('schedule.marks.requested')]
            : []),
    ]
    const described = shifts.map((shift) => {
        const notes = [
            ...marksOf(shift),
            ...(shift.published ? [] : [t('schedule.draft')]),
        ]
        return [
            shift.name,
            format.span(shift),
            ...notes.map((note) => `(${note})`),
        ].join(' ')
    })
    const isEmpty = shifts.length + released.length === 0
    return (
        <Pressable
            accessible={onPress !== undefined || !isEmpty}
            role={onPress && 'button'}
            aria-label={[
                label,
                ...described,
                ...released.map(({ cause }) => t(`schedule.causes.${cause}`)),
            ].join(', ')}
            focusable={onPress !== undefined}
            style={({ pressed }) => [
                styles.cell,
                onPress &&
                    isEmpty && { backgroundColor: colors.elevation.level2 },
                onPress && pressed && styles.pressed,
            ]}
            onPress={onPress}
        >
            {shifts.map((shift) => (
                <Text
                    key={shift.id}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={[
                        styles.shift,
                        { color: colors.onSurface, borderColor: shift.color },
                        shift.published
                            ? { backgroundColor: shift.color + TINT }
                            : styles.draft,
                    ]}
                >
                    {[
                        shift.name,
                        format.time(shift.start),
                        format.time(shift.end),
                        ...marksOf(shift),
                    ].join('\n')}
                </Text>
            ))}
            {released.map(({ id, cause }) => (
                <Text
                    key={id}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={[
                        styles.shift,
                        styles.released,
                        {
                            color: colors.onSurfaceVariant,
                            borderColor: colors.outlineVariant,
                        },
                    ]}
                >
                    {t(`schedule.marks.${cause}`)}
                </Text>
            ))}
        </Pressable>
    )
}

const styles = StyleSheet.create({
    cell: { flex: 1, minWidth: 0, minHeight: 48, borderRadius: 6, gap: 2 },
    pressed: { opacity: 0.6 },
    shift: {
        borderWidth: 1,
        borderRadius: 6,
        overflow: 'hidden',
        paddingVertical: 2,
        fontSize: 11,
        lineHeight: 14,
        textAlign: 'center',
        fontVariant: ['tabular-nums'],
    },
    draft: { borderStyle: 'dashed' },
    released: { paddingVertical: 8 },
})
