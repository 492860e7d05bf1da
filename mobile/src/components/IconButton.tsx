import type { ReactNode } from 'react'
import {
    IconButton as PaperIconButton,
    type IconButtonProps,
} from 'react-native-paper'
import { layout } from './layout'

/** Paper's, at the size that a thumb needs. */
export function IconButton({
    style,
    ...props
}: Readonly<IconButtonProps>): ReactNode {
    return <PaperIconButton {...props} style={[layout.thumb, style]} />
}
