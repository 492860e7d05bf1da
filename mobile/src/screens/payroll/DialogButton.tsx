import { useState, type ReactNode } from 'react'
import type { ButtonProps } from 'react-native-paper'
import { WriteButton } from '@/components/WriteButton'

interface DialogButtonProps {
    readonly label: string
    readonly mode?: ButtonProps['mode']
    readonly children: (onClose: () => void) => ReactNode
}

/** A write that is asked for in a dialog. */
export function DialogButton({
    label,
    mode,
    children,
}: DialogButtonProps): ReactNode {
    const [isOpen, setOpen] = useState(false)
    return (
        <>
            <WriteButton
                mode={mode}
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
