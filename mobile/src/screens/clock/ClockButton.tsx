import type { ClockKind } from '@staff/core/contract/clock'
import { SECOND } from '@staff/core/time/seoul'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { WriteButton } from '@/components/WriteButton'
import { KIND_ICONS } from '@/screens/attendance/recordLook'
import { useOffline } from '@/state/connection'
import type { ClockStep } from './useClockFlow'

const REST_AFTER_CHANGE = 1.5 * SECOND

interface ClockButtonProps {
    readonly kind: ClockKind
    readonly step: ClockStep
    readonly onPress: () => void
    /** The button is off, but the time of the try is worth keeping. */
    readonly onPressOffline: () => void
}

export function ClockButton({
    kind,
    step,
    onPress,
    onPressOffline,
}: ClockButtonProps): ReactNode {
    const { t } = useTranslation()
    const { colors, fonts } = useTheme()
    const offline = useOffline()
    // On a fast network, the second half of a double tap would undo the first.
    const [readyFor, setReadyFor] = useState(kind)
    useEffect(() => {
        const timer = setTimeout(() => {
            setReadyFor(kind)
        }, REST_AFTER_CHANGE)
        return () => {
            clearTimeout(timer)
        }
    }, [kind])

    const progress =
        step.name === 'locating' || step.name === 'sending' ? step.name : null
    const label = offline
        ? t(`clock.connect.${kind}`)
        : t(`clock.press.${kind}`)
    const isOut = kind === 'out'
    return (
        <View>
            <WriteButton
                mode="contained"
                icon={offline ? 'cloud-off-outline' : KIND_ICONS[kind]}
                disabled={readyFor !== kind}
                loading={progress !== null}
                buttonColor={isOut ? colors.error : colors.primary}
                textColor={isOut ? colors.onError : colors.onPrimary}
                // The off button says why it is off, so it has to stay readable.
                theme={{
                    colors: { onSurfaceDisabled: colors.onSurfaceVariant },
                }}
                style={styles.button}
                contentStyle={styles.content}
                labelStyle={
                    progress || offline
                        ? fonts.titleMedium
                        : fonts.headlineSmall
                }
                onPress={onPress}
            >
                {progress ? t(`clock.${progress}`) : label}
            </WriteButton>
            {offline && !progress && (
                <Pressable
                    role="button"
                    aria-label={t('clock.noteTime')}
                    style={StyleSheet.absoluteFill}
                    onPress={onPressOffline}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    button: { borderRadius: 24 },
    content: { minHeight: 76 },
})
