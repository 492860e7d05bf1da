import { SECOND } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Portal, Snackbar, Text, useTheme } from 'react-native-paper'
import { useSnackbar } from '@/state/snackbar'

function dismiss(): void {
    useSnackbar.setState({ current: null })
}

export function SnackbarHost(): ReactNode {
    const { current, clearance } = useSnackbar()
    const { colors } = useTheme()
    if (!current) return null
    return (
        <Portal key={current.text}>
            <Snackbar
                visible
                action={
                    current.action && {
                        ...current.action,
                        contentStyle: styles.action,
                    }
                }
                contentStyle={styles.content}
                duration={(current.action ? 7 : 4) * SECOND}
                onDismiss={dismiss}
                wrapperStyle={[styles.wrapper, { bottom: clearance }]}
                // With nothing to press, it must not block the rows beneath it.
                style={[styles.bar, !current.action && styles.untouchable]}
            >
                <Text
                    variant="bodyMedium"
                    style={{ color: colors.inverseOnSurface }}
                >
                    {current.text}
                </Text>
            </Snackbar>
        </Portal>
    )
}

const styles = StyleSheet.create({
    wrapper: { alignItems: 'center' },
    // Without this, a long unbroken word is as wide as it likes, and pushes the action out.
    content: { minWidth: 0 },
    action: { minHeight: 44 },
    bar: { width: '94%', maxWidth: 560 },
    untouchable: { pointerEvents: 'none' },
})
