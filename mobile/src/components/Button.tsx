import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button as PaperButton, type ButtonProps } from 'react-native-paper'

/** Paper's, at the height that a thumb needs. */
export function Button({
    contentStyle,
    ...props
}: Readonly<ButtonProps>): ReactNode {
    return (
        <PaperButton {...props} contentStyle={[styles.content, contentStyle]} />
    )
}

const styles = StyleSheet.create({ content: { minHeight: 44, minWidth: 44 } })
