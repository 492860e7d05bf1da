import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Chip } from 'react-native-paper'
import { layout } from './layout'

export interface Choice<Value> {
    readonly value: Value
    readonly label: string
}

interface ChipsProps<Value> {
    readonly choices: readonly Choice<Value>[]
    readonly selected: readonly Value[]
    readonly onPress: (value: Value) => void
    /** One line that scrolls, as a filter above a list; otherwise they wrap, as in a form. */
    readonly strip?: boolean
}

export function Chips<Value>({
    choices,
    selected,
    onPress,
    strip = false,
}: ChipsProps<Value>): ReactNode {
    const chips = choices.map(({ value, label }) => {
        const isSelected = selected.includes(value)
        return (
            <Chip
                key={String(value)}
                mode={isSelected ? 'flat' : 'outlined'}
                selected={isSelected}
                accessibilityLabel={label}
                hitSlop={4}
                textStyle={styles.label}
                onPress={() => {
                    onPress(value)
                }}
            >
                {label}
            </Chip>
        )
    })
    if (!strip) return <View style={layout.wrap}>{chips}</View>
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.stripContent}
        >
            {chips}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    label: { marginVertical: 8, maxWidth: 220 },
    strip: { flexGrow: 0, flexShrink: 0 },
    stripContent: { gap: 8, paddingHorizontal: 16, paddingVertical: 6 },
})
