import type { Shift } from '@staff/core/contract/schedule'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'

interface GridCellProps {
    /** Whose day it is, for screen readers. */
    readonly label: string
    readonly shifts: readonly Shift[]
    readonly onPress?: () => void
}

// A quarter opaque, so that the theme's text stays readable over any colour.
const TINT = '40'
// Seven columns leave no room for more; a screen reader gets the whole label.
const MAX_TEXT_SCALE = 1.2

export function GridCell({ label, shifts, onPress }: GridCellProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    const described = shifts.map((shift) => {
        const text = `${shift.name} ${format.span(shift)}`
        return shift.published ? text : `${text} (${t('schedule.draft')})`
    })
    const name = [label, ...described].join(', ')
    const content = shifts.map(({ id, color, published, ...shift }) => (
        <View
            key={id}
            style={[
                styles.shift,
                { borderColor: color },
                published ? { backgroundColor: color + TINT } : styles.draft,
            ]}
        >
            <Text
                variant="labelSmall"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={layout.centered}
            >
                {shift.name}
            </Text>
            <Text
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={[layout.centered, layout.figure, styles.times]}
            >
                {`${format.time(shift.start)}\n${format.time(shift.end)}`}
            </Text>
        </View>
    ))

    if (!onPress) {
        const hasShifts = shifts.length > 0
        return (
            <View
                accessible={hasShifts}
                aria-label={hasShifts ? name : undefined}
                style={[styles.cell, styles.stack]}
            >
                {content}
            </View>
        )
    }
    return (
        <TouchableRipple
            borderless
            accessibilityRole="button"
            accessibilityLabel={name}
            style={[
                styles.cell,
                shifts.length === 0 && {
                    backgroundColor: colors.elevation.level2,
                },
            ]}
            onPress={onPress}
        >
            <View style={styles.stack}>{content}</View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    cell: { flex: 1, minWidth: 0, minHeight: 48, borderRadius: 6 },
    stack: { gap: 2 },
    shift: { borderWidth: 1, borderRadius: 6, paddingVertical: 2 },
    draft: { borderStyle: 'dashed' },
    times: { fontSize: 11, lineHeight: 13 },
})
