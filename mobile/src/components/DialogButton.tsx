import { useState, type ReactNode } from 'react'
import type { ButtonProps } from 'react-native-paper'
import { WriteButton } from './WriteButton'

interface DialogButtonProps extends Pick<ButtonProps, 'mode' | 'style'> {
    readonly label: string
    readonly children: (onClose: () => void) => ReactNode
}

/** A write that is asked for in a dialog. */
export function DialogButton({
    label,
    children,
    ...look
}: Readonly<DialogButtonProps>): ReactNode {
    const [isOpen, setOpen] = useState(false)
    return (
        <>
            <WriteButton
                {...look}
                onPress={() => {
                    setOpen(true)
                }}
            >
                {label}
            </WriteButton>
            {isOpen &&
                children(() => {
                    setOpen(false)
                })}
        </>
    )
}
