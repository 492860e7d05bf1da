import { StyleSheet } from 'react-native'

/** For a label that Paper cuts off at one line. Other text grows freely, to over three times on an iPhone. */
export const ONE_LINE_TEXT_SCALE = 1.4

/** The few arrangements that most screens need. */
export const layout = StyleSheet.create({
    /** A column inside the screen's margins. */
    padded: { paddingHorizontal: 16, paddingVertical: 8, gap: 12 },
    column: { gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    wrap: {
        flexDirection: 'row',
        alignItems: 'center',
        flexWrap: 'wrap',
        gap: 8,
    },
    grow: { flex: 1 },
    /** Shares out what is left of a line that wraps. */
    spread: { flexGrow: 1 },
    card: { marginHorizontal: 16, marginVertical: 8 },
    /** A round control of 44 points. */
    thumb: { width: 44, height: 44, borderRadius: 22, margin: 2 },
    /** A row of buttons at the end of a card. */
    actions: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        flexWrap: 'wrap',
        gap: 8,
    },
    /** Seven columns across a small phone. */
    week: { flexDirection: 'row', gap: 2, paddingHorizontal: 4 },
    centered: { textAlign: 'center' },
    /** Digits of one width, so that amounts line up. */
    figure: { fontVariant: ['tabular-nums'] },
})
