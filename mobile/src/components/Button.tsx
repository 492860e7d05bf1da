import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button as PaperButton, type ButtonProps } from 'react-native-paper'
import { ONE_LINE_TEXT_SCALE } from './layout'

/** Paper's, at the height that a thumb needs. */
export function Button({
    contentStyle,
    ...props
}: Readonly<ButtonProps>): ReactNode {
    return (
        <PaperButton
            maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
            {...props}
            contentStyle={[styles.content, contentStyle]}
        />
    )
}

const styles = StyleSheet.create({ content: { minHeight: 44, minWidth: 44 } })
