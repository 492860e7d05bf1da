import type { ReactNode } from 'react'
import type { ButtonProps } from 'react-native-paper'
import { useOffline } from '@/state/connection'
import { useTapGuard } from '@/state/tapGuard'
import { Button } from './Button'

/** A button that writes data, and so is off while offline or busy. */
export function WriteButton({
    disabled = false,
    loading = false,
    ...props
}: Readonly<ButtonProps>): ReactNode {
    const offline = useOffline()
    const isGuarded = useTapGuard(({ isOn }) => isOn)
    return (
        <Button
            {...props}
            loading={loading}
            disabled={disabled || loading || offline}
            pointerEvents={isGuarded ? 'none' : undefined}
        />
    )
}
