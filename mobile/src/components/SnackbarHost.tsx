import { SECOND } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Portal, Snackbar } from 'react-native-paper'
import { useSnackbar } from '@/state/snackbar'

function dismiss(): void {
    useSnackbar.setState({ current: null })
}

export function SnackbarHost(): ReactNode {
    const { current } = useSnackbar()
    if (!current) return null
    return (
        <Portal key={current.text}>
            <Snackbar
                visible
                action={current.action}
                duration={(current.action ? 7 : 4) * SECOND}
                onDismiss={dismiss}
                wrapperStyle={styles.wrapper}
                // With nothing to press, it must not block the button beneath it.
                style={[styles.bar, !current.action && styles.untouchable]}
            >
                {current.text}
            </Snackbar>
        </Portal>
    )
}

const styles = StyleSheet.create({
    // Clear of the bottom bar, and of a page's main button.
    wrapper: { bottom: 76, alignItems: 'center' },
    bar: { width: '94%', maxWidth: 560 },
    untouchable: { pointerEvents: 'none' },
})
