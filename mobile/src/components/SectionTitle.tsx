import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { layout } from './layout'

interface SectionTitleProps {
    readonly title: string
    /** For use inside a padded column, which has its own margins. */
    readonly flush?: boolean
    /** A button at the end of the line. */
    readonly children?: ReactNode
}

export function SectionTitle({
    title,
    flush = false,
    children,
}: SectionTitleProps): ReactNode {
    return (
        <View style={[layout.row, styles.line, !flush && styles.inset]}>
            <Text
                role="heading"
                variant="titleSmall"
                style={[layout.grow, styles.title]}
            >
                {title}
            </Text>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    line: { minHeight: 36, marginTop: 8 },
    // Weight and not colour, which would make it look like the button beside it.
    title: { fontWeight: '700' },
    inset: { paddingLeft: 16, paddingRight: 8 },
})
