import { useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Chip } from 'react-native-paper'
import { layout, ONE_LINE_TEXT_SCALE } from './layout'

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

/** Leaves the edge of the chip before it in view, to show that the line scrolls. */
const SCROLL_MARGIN = 48

export function Chips<Value>({
    choices,
    selected,
    onPress,
    strip = false,
}: ChipsProps<Value>): ReactNode {
    const line = useRef<ScrollView>(null)
    const chips = choices.map(({ value, label }) => {
        const isSelected = selected.includes(value)
        const chip = (
            <Chip
                key={String(value)}
                mode={isSelected ? 'flat' : 'outlined'}
                selected={isSelected}
                accessibilityLabel={label}
                textStyle={styles.label}
                maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
                onPress={() => {
                    onPress(value)
                }}
            >
                {label}
            </Chip>
        )
        if (!strip || !isSelected) return chip
        return (
            <View
                key={String(value)}
                onLayout={({ nativeEvent }) => {
                    line.current?.scrollTo({
                        x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
                        animated: false,
                    })
                }}
            >
                {chip}
            </View>
        )
    })
    if (!strip) return <View style={layout.wrap}>{chips}</View>
    return (
        <ScrollView
            ref={line}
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
    label: { marginVertical: 12, maxWidth: 220 },
    strip: { flexGrow: 0, flexShrink: 0 },
    stripContent: { gap: 8, paddingHorizontal: 16, paddingVertical: 4 },
})
