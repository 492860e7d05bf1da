import type { ShiftRequest } from '@staff/core/contract/requests'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'
import { useShiftTimes } from '@/screens/shifts/useShiftTimes'

const STATE_TONES = {
    pending: 'tertiary',
    approved: 'secondary',
    rejected: 'error',
    cancelled: 'onSurfaceVariant',
} as const

interface RequestSummaryProps {
    readonly request: ShiftRequest
    /** Who asks, unless that is the reader. */
    readonly asker?: string
}

export function RequestSummary({
    request,
    asker,
}: RequestSummaryProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const timesOf = useShiftTimes()
    const { colors } = useTheme()
    const { type, state, substituteName: name } = request
    const quiet = { color: colors.onSurfaceVariant }
    return (
        <View style={styles.lines}>
            <View style={layout.row}>
                <Text variant="titleMedium" style={layout.grow}>
                    {[
                        asker,
                        request.paidLeave
                            ? t('schedule.causes.paidLeave')
                            : t(`requests.types.${type}`),
                    ]
                        .filter(Boolean)
                        .join(' · ')}
                </Text>
                <Text
                    variant="labelLarge"
                    style={{ color: colors[STATE_TONES[state]] }}
                >
                    {t(`requests.states.${state}`)}
                </Text>
            </View>
            <Text variant="bodyMedium">
                {`${format.day(request.date)} · ${request.shiftName}`}
            </Text>
            <Text variant="bodyMedium" style={[layout.figure, quiet]}>
                {timesOf(request)}
            </Text>
            {type === 'substitute' && (
                <Text variant="bodyMedium" style={quiet}>
                    {name === null
                        ? t('requests.nobodyNamed')
                        : t('requests.takenBy', { name })}
                </Text>
            )}
            {request.cancelledBy && (
                <Text variant="bodyMedium" style={quiet}>
                    {t(`requests.cancelledBy.${request.cancelledBy}`)}
                </Text>
            )}
            {request.reason !== '' && (
                <Text variant="bodyMedium">{`“${request.reason}”`}</Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({ lines: { gap: 2 } })
