import type { ReactNode } from 'react'
import { Button, type ButtonProps } from 'react-native-paper'
import { useOffline } from '@/state/connection'

/** A button that writes data, and so is off while offline or busy. */
export function WriteButton({
    disabled = false,
    loading = false,
    ...props
}: Readonly<ButtonProps>): ReactNode {
    const offline = useOffline()
    return (
        <Button
            {...props}
            loading={loading}
            disabled={disabled || loading || offline}
        />
    )
}
